"""Text search, in tiers that are read in turn until the page is full.

1. Design numbers that start with the query, shortest first: R-101 comes before R-1010.
2. Design numbers that contain the query.
3. Names in which each word of the query starts a word, newest first.

Only when all three are empty are names matched with one typing error per word. A cursor is the
rank of a tier and a keyset position inside it.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, Text, bindparam, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.models import Design
from karatline.catalogue.queries import DESIGNS, DesignFilters, build_design_page
from karatline.catalogue.schemas import DesignPage
from karatline.catalogue.search_tiers import (
    MIN_SUBSTRING_LENGTH,
    SELECT_MATCHES,
    Rank,
    Scan,
    Tier,
    build_corrected_tier,
    build_exact_tiers,
)
from karatline.catalogue.spelling import find_corrections
from karatline.database import execute_statement
from karatline.errors import InvalidFieldsError
from karatline.pagination import PageRequest, decode_cursor, encode_cursor

MAX_WORD_COUNT = 12

QUERY = bindparam("query", type_=Text)
QUERY_KEY = func.make_search_key(QUERY, type_=Text)
# The second column spares a search by name the two statements of the number tiers.
ANALYZE_QUERY = select(
    func.split_search_words(QUERY),
    (func.length(QUERY_KEY) < MIN_SUBSTRING_LENGTH)
    | exists().where(DESIGNS.c.search_key.contains(QUERY_KEY)),
)


async def search_designs(
    session: AsyncSession, query: str, filters: DesignFilters, page: PageRequest
) -> DesignPage:
    rank, tier_cursor = decode_cursor(page.cursor, int, str) if page.cursor else (0, "")
    if rank > max(Rank):
        raise InvalidFieldsError({"cursor": "Not a cursor of this list"})
    result = await execute_statement(session, ANALYZE_QUERY, {"query": query})
    all_words, may_match_number = result.one()
    words = all_words[:MAX_WORD_COUNT]
    if not words:
        return build_design_page([], None)
    if not (may_match_number or page.cursor):
        rank = Rank.NAME

    statement = SELECT_MATCHES.where(*filters.build_conditions(Design))
    tier_page = PageRequest(tier_cursor, page.limit)
    tiers = [tier for tier in build_exact_tiers(words) if tier.rank >= rank]
    matches = await read_tiers(session, statement, tiers, tier_page)
    if matches.items or (page.cursor and rank != Rank.CORRECTED_NAME):
        return matches

    corrections_by_word = {word: await find_corrections(session, word) for word in words}
    if not any(corrections_by_word.values()):
        return matches
    return await read_tiers(
        session, statement, [build_corrected_tier(corrections_by_word)], tier_page
    )


async def read_tiers(
    session: AsyncSession, statement: Select[Any], tiers: list[Tier], page: PageRequest
) -> DesignPage:
    """Fill a page from `tiers`. `page.cursor` is a position in the first of them."""
    items: list[Row[Any]] = []
    for tier in tiers:
        rows = await read_tier(session, statement, tier, page)
        if rows and page.limit == 0:
            return build_design_page(items, encode_cursor(tier.rank, ""))
        page_rows, tier_cursor = tier.scan.keyset.split_page(rows, page)
        items += page_rows
        if tier_cursor:
            return build_design_page(items, encode_cursor(tier.rank, tier_cursor))
        page = PageRequest(limit=page.limit - len(page_rows))
    return build_design_page(items, None)


async def read_tier(
    session: AsyncSession, statement: Select[Any], tier: Tier, page: PageRequest
) -> Sequence[Row[Any]]:
    """Return the rows of `page`, and one more if the tier continues."""

    async def run_scan(scan: Scan) -> Sequence[Row[Any]]:
        paged_statement = scan.keyset.paginate(statement.where(scan.condition), page)
        return (await execute_statement(session, paged_statement)).all()

    rows = await run_scan(tier.quick_scan) if tier.quick_scan else []
    return rows if len(rows) > page.limit else await run_scan(tier.scan)
