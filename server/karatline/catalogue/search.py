"""Text search, in tiers of falling relevance that are read in turn until the page is full.

1. Design numbers that start with the query, shortest first: R-101 comes before R-1010.
2. Design numbers that contain the query.
3. Names in which each word of the query starts a word, newest first.

Only when all three are empty are names matched with one typing error per word. The tiers are
disjoint and each has its own index, so a cursor is a tier and a keyset position inside it.
"""

from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Row,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.models import MAX_SEARCH_KEY_LENGTH, Design
from karatline.catalogue.queries import DESIGNS, SELECT_DESIGNS, DesignFilters
from karatline.catalogue.schemas import DesignPage
from karatline.catalogue.spelling import find_corrections
from karatline.database import execute_statement
from karatline.errors import InvalidFieldsError
from karatline.pagination import Keyset, PageRequest, decode_cursor, encode_cursor

MAX_WORD_COUNT = 12
# The trigram index needs three characters. Shorter digits match so often that they need no index.
MIN_SUBSTRING_LENGTH = 3
LAST_CHARACTER = "\U0010ffff"

SEARCH_KEY = DESIGNS.c.search_key
KEY_LENGTH = func.length(SEARCH_KEY).label("key_length")
# Listing the lengths turns the scan of the (length, key) index into one short range per length.
HAS_ANY_LENGTH = func.length(SEARCH_KEY) == any_(
    literal(list(range(1, MAX_SEARCH_KEY_LENGTH + 1)), ARRAY(Integer))
)
BY_NUMBER = Keyset((KEY_LENGTH, int), (SEARCH_KEY, str), (DESIGNS.c.id, UUID))
BY_NEWEST = Keyset((DESIGNS.c.created_at, datetime), (DESIGNS.c.id, UUID), is_descending=True)
SELECT_MATCHES = SELECT_DESIGNS.add_columns(KEY_LENGTH, SEARCH_KEY)
SELECT_WORDS = select(func.split_search_words(bindparam("query", type_=Text)))


class Rank(IntEnum):
    NUMBER_PREFIX = 0
    NUMBER_SUBSTRING = 1
    NAME = 2
    CORRECTED_NAME = 3


@dataclass(frozen=True)
class Tier:
    rank: Rank
    condition: ColumnElement[bool]
    keyset: Keyset


async def search_designs(
    session: AsyncSession, query: str, filters: DesignFilters, page: PageRequest
) -> DesignPage:
    rank, tier_cursor = decode_cursor(page.cursor, int, str) if page.cursor else (0, "")
    if rank > max(Rank):
        raise InvalidFieldsError({"cursor": "Not a cursor of this list"})
    result = await execute_statement(session, SELECT_WORDS, {"query": query})
    words = result.scalar_one()[:MAX_WORD_COUNT]
    if not words:
        return DesignPage(items=[], next_cursor=None)

    tier_page = PageRequest(tier_cursor, page.limit)
    tiers = [tier for tier in build_exact_tiers(words) if tier.rank >= rank]
    matches = await read_tiers(session, tiers, filters, tier_page)
    if rank == Rank.CORRECTED_NAME or not (matches.items or page.cursor):
        tiers = await build_corrected_tiers(session, words)
        matches = await read_tiers(session, tiers, filters, tier_page)
    return matches


async def read_tiers(
    session: AsyncSession, tiers: list[Tier], filters: DesignFilters, page: PageRequest
) -> DesignPage:
    """Fill a page from `tiers`. `page.cursor` is a position in the first of them."""
    statement = SELECT_MATCHES.where(*filters.build_conditions(Design))
    items: list[Row[Any]] = []
    next_cursor = None
    for tier in tiers:
        tier_statement = tier.keyset.paginate(statement.where(tier.condition), page)
        rows = (await execute_statement(session, tier_statement)).all()
        if rows and page.limit == 0:
            next_cursor = encode_cursor(tier.rank, "")
            break
        page_rows, tier_cursor = tier.keyset.split_page(rows, page)
        items += page_rows
        if tier_cursor:
            next_cursor = encode_cursor(tier.rank, tier_cursor)
            break
        page = PageRequest(limit=page.limit - len(page_rows))
    return DesignPage.model_validate({"items": items, "next_cursor": next_cursor})


def build_exact_tiers(words: list[str]) -> list[Tier]:
    key = "".join(words)
    has_prefix = and_(DESIGNS.c.search_key >= key, DESIGNS.c.search_key < key + LAST_CHARACTER)
    tiers = [Tier(Rank.NUMBER_PREFIX, HAS_ANY_LENGTH & has_prefix, BY_NUMBER)]

    matches_number: ColumnElement[bool] = has_prefix
    if len(key) >= MIN_SUBSTRING_LENGTH or key.isdigit():
        matches_number = SEARCH_KEY.like(f"%{key}%")
        tiers.append(Tier(Rank.NUMBER_SUBSTRING, matches_number & ~has_prefix, BY_NUMBER))

    matches_name = build_name_condition([[f"'{word}':*"] for word in words])
    return [*tiers, Tier(Rank.NAME, matches_name & ~matches_number, BY_NEWEST)]


async def build_corrected_tiers(session: AsyncSession, words: list[str]) -> list[Tier]:
    corrections = [await find_corrections(session, word) for word in words]
    if not any(corrections):
        return []
    terms = [
        [f"'{word}':*", *(f"'{correction}'" for correction in word_corrections)]
        for word, word_corrections in zip(words, corrections, strict=True)
    ]
    return [Tier(Rank.CORRECTED_NAME, build_name_condition(terms), BY_NEWEST)]


def build_name_condition(terms: list[list[str]]) -> ColumnElement[bool]:
    """Match names that hold one tsquery term of each list in `terms`.

    Words come from split_search_words, so they hold no quote, backslash or LIKE wildcard.
    """
    query = " & ".join(f"({' | '.join(alternatives)})" for alternatives in terms)
    return DESIGNS.c.name_vector.bool_op("@@")(cast(query, TSQUERY))
