"""Convert one cell to the value of its design field."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

from karatline.catalogue.models import Category
from karatline.catalogue_import.columns import Column, normalise_keyword
from karatline.catalogue_import.decimals import parse_charge, parse_weight
from karatline.catalogue_import.errors import CellError, quote_text
from karatline.catalogue_import.files import Cell
from karatline.rates.models import MakingType, Purity

Choice = TypeVar("Choice")

CATEGORIES = {
    f"{category}{plural_suffix}": category for category in Category for plural_suffix in ("", "s")
}
PURITIES = {
    keyword: Purity(purity)
    for purity, keywords in {
        "22K": ("22", "22k", "22kt", "22ct", "22karat", "22carat", "916"),
        "18K": ("18", "18k", "18kt", "18ct", "18karat", "18carat", "750"),
        "14K": ("14", "14k", "14kt", "14ct", "14karat", "14carat", "585"),
        "925": ("925", "925silver", "silver925"),
    }.items()
    for keyword in keywords
}
MAKING_TYPES = {
    f"{prefix}{unit}": MakingType(making_type)
    for making_type, units in {"perGram": ("gram", "gm", "g"), "perPiece": ("piece", "pc")}.items()
    for unit in units
    for prefix in ("per", "")
}
BOOLEANS = dict.fromkeys(("true", "yes", "y", "1"), True) | dict.fromkeys(
    ("false", "no", "n", "0"), False
)

FORMULA_ERROR = re.compile(r"#(N/A|DIV/0!|NAME\?|NULL!|NUM!|REF!|VALUE!|SPILL!|CALC!|#+)")
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]\d+E\+\d+|\dE\+\d+", re.IGNORECASE)
WORKBOOK_SIGNIFICANT_DIGITS = 15


@dataclass(frozen=True)
class NumberFormat:
    decimal_mark: str | None
    has_zero_padded_numbers: bool


def parse_cell(column: Column, cell: Cell, number_format: NumberFormat) -> object:
    """Return the field's value, or None if an empty cell leaves the field as it is."""
    text = convert_to_text(cell)
    match column:
        case Column.DESIGN_NO:
            return parse_design_no(text, cell, number_format)
        case Column.STONE_DETAILS:
            return text
        case Column.COLLECTIONS:
            return split_list(text, r"\|")
        case Column.SIZES:
            return parse_sizes(text, number_format.decimal_mark)
        case _ if not text:
            return None
        case Column.NAME:
            return text
        case Column.CATEGORY:
            return parse_choice(text, CATEGORIES, ", ".join(Category))
        case Column.PURITY:
            return parse_choice(text, PURITIES, ", ".join(Purity))
        case Column.MAKING_TYPE:
            return parse_choice(text, MAKING_TYPES, "per gram, per piece")
        case Column.IS_NEW_ARRIVAL | Column.ACTIVE:
            return parse_choice(text, BOOLEANS, "yes, no")
        case _ if isinstance(cell, float | int):
            # A formula's binary rounding error must not count as decimal places.
            return Decimal(f"{cell:.12g}")
        case Column.MAKING_CHARGE:
            return parse_charge(text, number_format.decimal_mark)
        case Column.GROSS_WEIGHT | Column.NET_WEIGHT:
            return parse_weight(text, number_format.decimal_mark)


def convert_to_text(cell: Cell) -> str:
    if cell is None:
        raise CellError(
            "The spreadsheet turned this cell into a date. Format it as Text and type it again."
        )
    if not isinstance(cell, str):
        return f"{cell:.{WORKBOOK_SIGNIFICANT_DIGITS}g}"
    text = " ".join(unicodedata.normalize("NFC", cell).split())
    if FORMULA_ERROR.fullmatch(text):
        raise CellError(f"This cell holds the spreadsheet error {text}.")
    return text


def parse_design_no(text: str, cell: Cell, number_format: NumberFormat) -> str:
    if not text:
        raise CellError("Enter a design number.")
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(
            f"The spreadsheet shortened this number to {text}. "
            "Format the column as Text and type it again."
        )
    if number_format.has_zero_padded_numbers and not isinstance(cell, str):
        raise CellError(
            f"This is stored as the number {text}, but may be shown with leading zeros. "
            "Save the sheet as CSV, which keeps the zeros."
        )
    return text.upper()


def parse_choice(text: str, choices: Mapping[str, Choice], description: str) -> Choice:
    # A spreadsheet's number format can write 925 as 925.00.
    keyword = normalise_keyword(re.sub(r"[.,]0+$", "", text))
    if keyword not in choices:
        raise CellError(f"{quote_text(text)} is not one of: {description}.")
    return choices[keyword]


def split_list(text: str, separator_pattern: str) -> list[str]:
    items = (item.strip() for item in re.split(separator_pattern, text))
    return list(dict.fromkeys(item for item in items if item))


def parse_sizes(text: str, decimal_mark: str | None) -> list[str]:
    if decimal_mark == ",":
        # Bangle sizes must keep one spelling, or cart lines for 2.4 would lose their size.
        text = re.sub(r"(?<![\d,])(\d+),(\d)(?![\d,])", r"\1.\2", text)
    sizes = split_list(text, r"[|;]|, ")
    if any("," in size for size in sizes):
        raise CellError(
            f"{quote_text(text)} could be one size or several. Put | between sizes: 12|14|16."
        )
    return sizes
