"""The columns of an import file and the header spellings that select them."""

import re
from collections.abc import Iterable
from enum import StrEnum


class Column(StrEnum):
    DESIGN_NO = "designNo"
    NAME = "name"
    COLLECTIONS = "collections"
    CATEGORY = "category"
    PURITY = "purity"
    GROSS_WEIGHT = "grossWeight"
    NET_WEIGHT = "netWeight"
    STONE_DETAILS = "stoneDetails"
    MAKING_CHARGE = "makingCharge"
    MAKING_TYPE = "makingType"
    SIZES = "sizes"
    IS_NEW_ARRIVAL = "isNewArrival"
    ACTIVE = "active"

    @property
    def label(self) -> str:
        """The header in words, for messages: "net weight"."""
        return self.name.lower().replace("_", " ")


HEADER_ALIASES = {
    Column.DESIGN_NO: ("design number", "design code"),
    Column.NAME: ("design name",),
    Column.COLLECTIONS: ("collection",),
    Column.GROSS_WEIGHT: ("gross wt",),
    Column.NET_WEIGHT: ("net wt",),
    Column.STONE_DETAILS: ("stones",),
    Column.MAKING_CHARGE: ("making charges",),
    Column.MAKING_TYPE: ("making charge type",),
    Column.SIZES: ("size",),
    Column.IS_NEW_ARRIVAL: ("new arrival",),
}

# Only the units that the catalogue uses: "Net weight (oz)" must not be read as grams.
UNIT_SUFFIX = re.compile(r"\((g|gms?|grams?|₹|rs\.?|inr)\)\s*$")


def normalise_keyword(text: str) -> str:
    """Reduce `text` to its lowercase letters and digits, so "Per gram" equals "perGram"."""
    return re.sub(r"[\W_]", "", text.casefold())


COLUMNS_BY_KEYWORD = {
    normalise_keyword(header): column
    for column in Column
    for header in (column, *HEADER_ALIASES.get(column, ()))
}


def match_column(header: object) -> Column | None:
    return COLUMNS_BY_KEYWORD.get(normalise_keyword(UNIT_SUFFIX.sub("", str(header).casefold())))


def count_known_columns(headers: Iterable[object]) -> int:
    return sum(match_column(header) is not None for header in headers)
