"""The tiers of a text search, in order of falling relevance. No design is in two of them.

Words come from the SQL function split_search_words, so they hold no quote, backslash or LIKE
wildcard. They still reach PostgreSQL only as bound parameters.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import IntEnum
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, any_, cast, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY

from karatline.catalogue.models import MAX_SEARCH_KEY_LENGTH
from karatline.catalogue.queries import DESIGNS, SELECT_DESIGNS
from karatline.pagination import Keyset

# The trigram index needs three characters. Shorter digits match so often that they need no index.
MIN_SUBSTRING_LENGTH = 3
RECENT_DESIGN_COUNT = 3000
LAST_CHARACTER = "\U0010ffff"

KEY_LENGTH = func.length(DESIGNS.c.search_key).label("key_length")
# Adding zero hides the column from the planner, which then cannot read in index order.
UNINDEXED_TIME = (DESIGNS.c.created_at + timedelta(0)).label("unindexed_time")
SELECT_MATCHES = SELECT_DESIGNS.add_columns(KEY_LENGTH, DESIGNS.c.search_key, UNINDEXED_TIME)

BY_NUMBER = Keyset((KEY_LENGTH, int), (DESIGNS.c.search_key, str), (DESIGNS.c.id, UUID))
BY_NEWEST = Keyset((DESIGNS.c.created_at, datetime), (DESIGNS.c.id, UUID), is_descending=True)
BY_NEWEST_UNINDEXED = Keyset((UNINDEXED_TIME, datetime), (DESIGNS.c.id, UUID), is_descending=True)

# Listing the lengths turns the scan of the (length, key) index into one short range per length.
HAS_ANY_LENGTH = func.length(DESIGNS.c.search_key) == any_(
    literal(list(range(1, MAX_SEARCH_KEY_LENGTH + 1)), ARRAY(Integer))
)
# False for every design while the catalogue is smaller than RECENT_DESIGN_COUNT.
IS_RECENT = tuple_(DESIGNS.c.created_at, DESIGNS.c.id) > (
    select(DESIGNS.c.created_at, DESIGNS.c.id)
    .order_by(DESIGNS.c.created_at.desc(), DESIGNS.c.id.desc())
    .offset(RECENT_DESIGN_COUNT)
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)


class Rank(IntEnum):
    NUMBER_PREFIX = 0
    NUMBER_SUBSTRING = 1
    NAME = 2
    CORRECTED_NAME = 3


@dataclass(frozen=True)
class Scan:
    condition: ColumnElement[bool]
    keyset: Keyset


@dataclass(frozen=True)
class Tier:
    """`scan` finds all matches. `quick_scan` finds the first of them, which may fill a page."""

    rank: Rank
    scan: Scan
    quick_scan: Scan | None = None


def build_exact_tiers(words: list[str]) -> list[Tier]:
    key = "".join(words)
    has_prefix = (DESIGNS.c.search_key >= key) & (DESIGNS.c.search_key < key + LAST_CHARACTER)
    tiers = [Tier(Rank.NUMBER_PREFIX, Scan(HAS_ANY_LENGTH & has_prefix, BY_NUMBER))]

    matches_number: ColumnElement[bool] = has_prefix
    if len(key) >= MIN_SUBSTRING_LENGTH or key.isdigit():
        matches_number = DESIGNS.c.search_key.like(f"%{key}%")
        tiers.append(Tier(Rank.NUMBER_SUBSTRING, Scan(matches_number & ~has_prefix, BY_NUMBER)))

    matches_name = build_name_condition({word: [] for word in words})
    return [*tiers, build_name_tier(Rank.NAME, matches_name & ~matches_number)]


def build_corrected_tier(corrections_by_word: dict[str, list[str]]) -> Tier:
    return build_name_tier(Rank.CORRECTED_NAME, build_name_condition(corrections_by_word))


def build_name_tier(rank: Rank, condition: ColumnElement[bool]) -> Tier:
    """Common words fill a page from the recent designs; rare ones are few enough to sort.

    Left to choose, the planner reads every design for two common words that never occur together.
    """
    return Tier(
        rank,
        scan=Scan(condition, BY_NEWEST_UNINDEXED),
        quick_scan=Scan(condition & IS_RECENT, BY_NEWEST),
    )


def build_name_condition(corrections_by_word: dict[str, list[str]]) -> ColumnElement[bool]:
    """Match names that hold, for each word, a word that starts with it or is a correction of it."""
    terms = (
        " | ".join([f"'{word}':*", *(f"'{correction}'" for correction in corrections)])
        for word, corrections in corrections_by_word.items()
    )
    query = " & ".join(f"({term})" for term in terms)
    return DESIGNS.c.name_vector.bool_op("@@")(cast(query, TSQUERY))
