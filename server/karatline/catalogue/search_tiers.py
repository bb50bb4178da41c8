"""The tiers of a text search, in order of falling relevance. No design is in two of them."""

from datetime import datetime, timedelta
from enum import IntEnum
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from karatline.catalogue.models import MAX_SEARCH_KEY_LENGTH
from karatline.catalogue.queries import DESIGNS, SELECT_DESIGNS
from karatline.catalogue.schemas import DesignPublic
from karatline.catalogue.search_query import SearchQuery
from karatline.database import get_response_columns, prepare_statement
from karatline.pagination import Keyset

RECENT_DESIGN_COUNT = 3000


class Rank(IntEnum):
    NUMBER_PREFIX = 0
    NUMBER_SUBSTRING = 1
    NAME = 2
    CORRECTED_NAME = 3


class Scan(NamedTuple):
    source: FromClause
    statement: Select[Any]
    keyset: Keyset

    def prepare(self) -> "Scan":
        return self._replace(statement=prepare_statement(self.statement))


class Tier(NamedTuple):
    """The last of `scans` finds all matches. An earlier one finds only the first of them."""

    rank: Rank
    scans: list[Scan]
    parameters: dict[str, str]


def build_number_scan(length: ColumnElement[int], *conditions: ColumnElement[bool]) -> Scan:
    key_length = length.label("key_length")
    statement = SELECT_DESIGNS.add_columns(key_length, DESIGNS.c.search_key).where(*conditions)
    keyset = Keyset((key_length, int), (DESIGNS.c.search_key, str), (DESIGNS.c.id, UUID))
    return Scan(DESIGNS, statement, keyset)


def build_name_scan(source: FromClause, created_at: ColumnElement[datetime]) -> Scan:
    sort_time = created_at.label("sort_time")
    statement = select(*get_response_columns(source, DesignPublic.model_fields), sort_time).where(
        source.c.name_vector.bool_op("@@")(cast(bindparam("name_query", type_=Text), TSQUERY)),
        source.c.search_key.not_like(bindparam("key_pattern")),
    )
    keyset = Keyset((sort_time, datetime), (source.c.id, UUID), is_descending=True)
    return Scan(source, statement, keyset)


KEY_LENGTH = func.length(DESIGNS.c.search_key)
HAS_PREFIX = (DESIGNS.c.search_key >= bindparam("key")) & (
    DESIGNS.c.search_key < bindparam("key_end")
)
# Listing the lengths turns the scan of the (length, key) index into one short range per length.
HAS_ANY_LENGTH = KEY_LENGTH.in_(
    [literal_column(str(length)) for length in range(1, MAX_SEARCH_KEY_LENGTH + 1)]
)
HAS_SUBSTRING = DESIGNS.c.search_key.like(bindparam("key_pattern")) & ~HAS_PREFIX
PREFIX_SCAN = build_number_scan(KEY_LENGTH, HAS_ANY_LENGTH, HAS_PREFIX).prepare()
COMMON_SUBSTRING_SCAN = build_number_scan(KEY_LENGTH, HAS_SUBSTRING)
# Adding zero hides a sort column from the planner, which then cannot read in index order.
RARE_SUBSTRING_SCAN = build_number_scan(KEY_LENGTH + 0, HAS_SUBSTRING)

RECENT_DESIGNS = (
    select(DESIGNS)
    .order_by(DESIGNS.c.created_at.desc(), DESIGNS.c.id.desc())
    .limit(RECENT_DESIGN_COUNT)
    .subquery()
)
# Common words fill a page from the recent designs; rare ones are few enough to sort. Left to
# choose, the planner reads every design for two common words that never occur together.
NAME_SCANS = [
    build_name_scan(RECENT_DESIGNS, RECENT_DESIGNS.c.created_at).prepare(),
    build_name_scan(DESIGNS, DESIGNS.c.created_at + timedelta(0)),
]


def build_number_tiers(query: SearchQuery, cursor_rank: int | None) -> list[Tier]:
    """Leave out a tier that is known to be empty, unless the cursor is a position in it."""
    if query.matching_keys is None:
        substring_scan = COMMON_SUBSTRING_SCAN
        ranks = {Rank.NUMBER_PREFIX}
        if query.matches_number_substrings:
            ranks.add(Rank.NUMBER_SUBSTRING)
    else:
        substring_scan = RARE_SUBSTRING_SCAN
        ranks = {
            Rank.NUMBER_PREFIX if key.startswith(query.key) else Rank.NUMBER_SUBSTRING
            for key in query.matching_keys
        }
    scans = {Rank.NUMBER_PREFIX: PREFIX_SCAN, Rank.NUMBER_SUBSTRING: substring_scan}
    return [
        Tier(rank, [scan], query.build_number_parameters())
        for rank, scan in scans.items()
        if rank in ranks or rank == cursor_rank
    ]


def build_name_tiers(query: SearchQuery, corrections_by_word: dict[str, list[str]]) -> list[Tier]:
    """Return the tier of the names, or none if no name can match."""
    name_query = query.build_name_query(corrections_by_word)
    if name_query is None:
        return []
    rank = Rank.CORRECTED_NAME if corrections_by_word else Rank.NAME
    return [Tier(rank, NAME_SCANS, query.build_number_parameters() | {"name_query": name_query})]
