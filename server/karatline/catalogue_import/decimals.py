"""Read weights and charges as they are typed with decimal points or decimal commas."""

import re
from collections import Counter
from collections.abc import Iterable
from decimal import Decimal

from karatline.catalogue_import.errors import CellError, quote_text

WEIGHT_UNIT = re.compile(r"\s*(g|gms?|grams?)\.?$", re.IGNORECASE)
CURRENCY_SIGN = re.compile(r"^(₹|rs\.?|inr|[$€£])\s*|\s*(₹|inr|[$€£]|/-)$", re.IGNORECASE)

# 1,250 and 1.250 are either a fraction or a whole number with a thousands separator.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}(?P<separator>[.,])\d{3}")
UNGROUPED_NUMBER = re.compile(r"(?=.*\d)(?P<integer>\d*)(?:(?P<mark>[.,])(?P<fraction>\d*))?")
# Groups of two digits are Indian grouping: 1,25,000.50.
GROUPED_NUMBER = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<group>[., '\u2019])(?:\d{2,3}(?P=group))*\d{3})"
    r"(?:(?!(?P=group))(?P<mark>[.,])(?P<fraction>\d+))?"
)


def detect_decimal_mark(
    weights: Iterable[str], charges: Iterable[str], delimiter: str | None
) -> str | None:
    """Return the decimal mark that most numbers of the file use, or None if none shows it."""
    marks: Counter[str] = Counter()
    for text in (WEIGHT_UNIT.sub("", weight) for weight in weights):
        # Weights have three decimals, so 4,250 counts as a fraction, except in a
        # comma-separated file, which programs write for locales with a decimal point.
        if not (delimiter == "," and "," in text and AMBIGUOUS_NUMBER.fullmatch(text)):
            marks.update(find_decimal_mark(text))
    for text in (CURRENCY_SIGN.sub("", charge) for charge in charges):
        if not AMBIGUOUS_NUMBER.fullmatch(text):
            marks.update(find_decimal_mark(text))
    if marks["."] != marks[","]:
        return "." if marks["."] > marks[","] else ","
    return "." if delimiter == "," else None


def match_number(text: str) -> re.Match[str] | None:
    return UNGROUPED_NUMBER.fullmatch(text) or GROUPED_NUMBER.fullmatch(text)


def find_decimal_mark(text: str) -> str:
    match = match_number(text)
    return (match and match["mark"]) or ""


def parse_weight(text: str, decimal_mark: str | None) -> Decimal:
    text = WEIGHT_UNIT.sub("", text)
    ambiguous_match = AMBIGUOUS_NUMBER.fullmatch(text)
    if ambiguous_match and ambiguous_match["separator"] != decimal_mark:
        raise create_ambiguity_error(text)
    return parse_decimal(text)


def parse_charge(text: str, decimal_mark: str | None) -> Decimal:
    text = CURRENCY_SIGN.sub("", text)
    ambiguous_match = AMBIGUOUS_NUMBER.fullmatch(text)
    if not ambiguous_match:
        return parse_decimal(text)
    if decimal_mark in (None, ambiguous_match["separator"]):
        raise create_ambiguity_error(text)
    return Decimal(text.replace(ambiguous_match["separator"], ""))


def parse_decimal(text: str) -> Decimal:
    match = match_number(text)
    if match is None:
        raise CellError(f"{quote_text(text)} is not a number of 0 or more.")
    integer = re.sub(r"\D", "", match["integer"])
    return Decimal(f"0{integer}.{match['fraction'] or ''}")


def create_ambiguity_error(text: str) -> CellError:
    integer, fraction = re.split("[.,]", text)
    smaller = f"{integer}.{fraction}".rstrip("0").rstrip(".")
    return CellError(
        f"“{text}” could mean {smaller} or {integer}{fraction}. Write it without a thousands "
        "separator, and use one decimal mark throughout the file."
    )
