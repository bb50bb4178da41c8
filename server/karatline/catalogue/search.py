"""Text search, in tiers that are read in turn until the page is full.

1. Design numbers that start with the query, shortest first: R-101 comes before R-1010.
2. Design numbers that contain the query.
3. Names in which each word of the query starts a word, newest first.

Only when all three are empty are names matched with one typing error per word. A cursor is the
rank of a tier and a keyset position inside it.
"""

from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.queries import DesignFilters, apply_filters
from karatline.catalogue.schemas import DesignPage
from karatline.catalogue.search_query import analyze_query
from karatline.catalogue.search_tiers import Rank, Tier, build_name_tiers, build_number_tiers
from karatline.catalogue.spelling import find_corrections
from karatline.database import Record
from karatline.errors import InvalidFieldsError
from karatline.pagination import PageRequest, decode_cursor, encode_cursor


async def search_designs(
    session: AsyncSession, typed_text: str, filters: DesignFilters, page: PageRequest
) -> DesignPage:
    rank, tier_cursor = decode_cursor(page.cursor, int, str) if page.cursor else (0, "")
    if rank > max(Rank):
        raise InvalidFieldsError({"cursor": "Not a cursor of this list"})
    query = await analyze_query(session, typed_text)
    if query is None:
        return DesignPage(items=[], next_cursor=None)

    tier_page = PageRequest(tier_cursor, page.limit)
    number_tiers = build_number_tiers(query, rank if page.cursor else None)
    exact_tiers = [*number_tiers, *build_name_tiers(query, {})]
    remaining_tiers = [tier for tier in exact_tiers if tier.rank >= rank]
    matches = await read_tiers(session, remaining_tiers, filters, tier_page)
    if matches.items or (page.cursor and rank != Rank.CORRECTED_NAME):
        return matches

    corrections_by_word = {
        word: await find_corrections(session, word) for word in query.completions_by_word
    }
    if not any(corrections_by_word.values()):
        return matches
    corrected_tiers = build_name_tiers(query, corrections_by_word)
    return await read_tiers(session, corrected_tiers, filters, tier_page)


async def read_tiers(
    session: AsyncSession, tiers: list[Tier], filters: DesignFilters, page: PageRequest
) -> DesignPage:
    """Fill a page from `tiers`. `page.cursor` is a position in the first of them."""
    items: list[Record] = []
    for tier in tiers:
        rows = await read_tier(session, tier, filters, page)
        if rows and page.limit == 0:
            return DesignPage(items=items, next_cursor=encode_cursor(tier.rank, ""))
        page_rows, tier_cursor = tier.scans[-1].keyset.split_page(rows, page)
        items += page_rows
        if tier_cursor:
            return DesignPage(items=items, next_cursor=encode_cursor(tier.rank, tier_cursor))
        page = PageRequest(limit=page.limit - len(page_rows))
    return DesignPage(items=items, next_cursor=None)


async def read_tier(
    session: AsyncSession, tier: Tier, filters: DesignFilters, page: PageRequest
) -> list[Record]:
    """Return the rows of `page`, and one more if the tier continues."""
    for scan in tier.scans:
        statement = apply_filters(scan.statement, scan.source, filters)
        rows = await scan.keyset.fetch_rows(session, statement, page, tier.parameters)
        if len(rows) > page.limit:
            break
    return rows
