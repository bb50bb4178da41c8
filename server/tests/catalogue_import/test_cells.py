from decimal import Decimal

import pytest

from karatline.catalogue_import.columns import Column
from karatline.catalogue_import.rows import DesignRow, parse_file
from tests.catalogue_import.support import RING, build_csv

DECIMAL_COMMA_RING = RING | {"grossWeight": "4,250", "netWeight": "4,000"}


def parse_point_row(column: Column, text: str) -> DesignRow:
    return parse_file(build_csv(RING | {column: text}, RING | {"designNo": "R-2"})).rows[0]


def parse_comma_row(column: Column, text: str) -> DesignRow:
    other_ring = DECIMAL_COMMA_RING | {"designNo": "R-2"}
    content = build_csv(DECIMAL_COMMA_RING | {column: text}, other_ring, delimiter=";")
    return parse_file(content).rows[0]


@pytest.mark.parametrize(
    ("column", "text", "expected_value"),
    [
        (Column.DESIGN_NO, " r-101\u00a0", "R-101"),
        (Column.DESIGN_NO, "00123", "00123"),
        (Column.COLLECTIONS, "Cafe\u0301|Caf\u00e9", ["Caf\u00e9"]),
        (Column.CATEGORY, "Earrings", "earring"),
        (Column.PURITY, "22k", "22K"),
        (Column.PURITY, "18 KT", "18K"),
        (Column.PURITY, "925.00", "925"),
        (Column.MAKING_TYPE, "Per gram", "perGram"),
        (Column.MAKING_TYPE, "per_piece", "perPiece"),
        (Column.IS_NEW_ARRIVAL, "No", False),
        (Column.NET_WEIGHT, "3.420 g", Decimal("3.42")),
        (Column.NET_WEIGHT, "0,860", Decimal("0.86")),
        (Column.NET_WEIGHT, "1,250.500", Decimal("1250.5")),
        (Column.MAKING_CHARGE, "6,500", Decimal(6500)),
        (Column.MAKING_CHARGE, "₹ 1,25,000.50", Decimal("125000.50")),
        (Column.MAKING_CHARGE, "Rs. 500/-", Decimal(500)),
        (Column.SIZES, "16 in | 18 in|", ["16 in", "18 in"]),
        (Column.SIZES, "12, 14, 14", ["12", "14"]),
        (Column.SIZES, "", []),
    ],
)
def test_cells_of_a_decimal_point_file(column: Column, text: str, expected_value: object) -> None:
    assert parse_point_row(column, text).values[column] == expected_value


@pytest.mark.parametrize(
    ("column", "text", "expected_value"),
    [
        (Column.NET_WEIGHT, "3,420", Decimal("3.42")),
        (Column.MAKING_CHARGE, "6.500", Decimal(6500)),
        (Column.MAKING_CHARGE, "6\u202f500,75", Decimal("6500.75")),
        (Column.SIZES, "2,4|2,6", ["2.4", "2.6"]),
    ],
)
def test_cells_of_a_decimal_comma_file(column: Column, text: str, expected_value: object) -> None:
    assert parse_comma_row(column, text).values[column] == expected_value


@pytest.mark.parametrize(
    ("column", "text", "expected_message"),
    [
        (Column.DESIGN_NO, "", "Enter a design number"),
        (Column.DESIGN_NO, "1.23457E+11", "shortened this number"),
        (Column.NAME, "#N/A", "spreadsheet error #N/A"),
        (Column.PURITY, "24K", "not one of: 22K, 18K, 14K, 925"),
        (Column.NET_WEIGHT, "1,250", "could mean 1.25 or 1250"),
        (Column.NET_WEIGHT, "4 oz", "not a number"),
        (Column.NET_WEIGHT, "NaN", "not a number"),
        (Column.MAKING_CHARGE, "6.500", "could mean 6.5 or 6500"),
        (Column.MAKING_CHARGE, "12%", "not a number"),
        (Column.MAKING_CHARGE, "-500", "not a number of 0 or more"),
        (Column.SIZES, "12,14", "could be one size or several"),
    ],
)
def test_an_unreadable_cell_names_its_cause(
    column: Column, text: str, expected_message: str
) -> None:
    [error] = parse_point_row(column, text).errors

    assert (error.row, error.column) == (2, column)
    assert expected_message in error.message


def test_a_separator_is_ambiguous_when_no_other_number_shows_the_decimal_mark() -> None:
    [row] = parse_file(b"designNo;makingCharge\nR-1;1.250\n").rows

    assert "could mean 1.25 or 1250" in row.errors[0].message
