import datetime
import io
import sys
import zipfile
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from karatline.body_limit import MAX_FILE_BYTES
from karatline.catalogue_import.columns import Column
from karatline.catalogue_import.errors import FileError
from karatline.catalogue_import.files import MAX_EXPANDED_BYTES
from karatline.catalogue_import.rows import MAX_ROW_COUNT, parse_file
from tests.catalogue_import.support import RING, build_csv, build_workbook, save_workbook


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_encodings_and_delimiters_give_the_same_values(encoding: str, delimiter: str) -> None:
    ring = RING | {"name": "Rivière “Café”; plain, 2"}

    [row] = parse_file(build_csv(ring, delimiter=delimiter, encoding=encoding)).rows

    assert row.values == parse_file(build_csv(ring)).rows[0].values
    assert row.values[Column.NAME] == "Rivière “Café”; plain, 2"


@pytest.mark.parametrize(
    ("name", "encoding"), [("Кольцо", "cp1251"), ("Δαχτυλίδι", "cp1253"), ("خاتم", "cp1256")]
)
def test_another_scripts_code_page_is_refused_with_its_cause(name: str, encoding: str) -> None:
    with pytest.raises(FileError, match="Save it as CSV UTF-8"):
        parse_file(build_csv(RING | {"name": name}, encoding=encoding))


@pytest.mark.parametrize("name", ["绩盗苯犊绩盗苯犊", "सोने की अंगूठी", "Zoë"])
def test_utf_8_without_a_byte_order_mark_is_never_read_as_a_code_page(name: str) -> None:
    [row] = parse_file(build_csv(RING | {"name": name})).rows

    assert row.values[Column.NAME] == name


def test_rows_below_a_title_and_empty_rows_keep_their_spreadsheet_numbers() -> None:
    content = b"Design numbers, January\n\nDesign No.; NET WT (g) \n;\nR-1;4,5\n\nR-2;5\n"

    rows = parse_file(content).rows

    assert [(row.number, row.values[Column.NET_WEIGHT]) for row in rows] == [
        (5, Decimal("4.5")),
        (7, Decimal(5)),
    ]


def test_a_repeated_header_is_skipped() -> None:
    assert len(parse_file(b"designNo,name\nR-1,A\ndesignNo,name\nR-2,B\n").rows) == 2


def test_unknown_columns_are_reported_as_ignored() -> None:
    table = parse_file(b"designNo,Karigar,Net weight (oz),\nR-1,Raju,1,\n")

    assert table.ignored_columns == ["Karigar", "Net weight (oz)"]


def test_an_unquoted_delimiter_is_a_row_error() -> None:
    [row] = parse_file(b"designNo,name\nR-1,Ring, plain\n").rows

    assert "more values than there are headings" in row.errors[0].message


def test_a_repeated_design_number_names_its_first_row() -> None:
    rows = parse_file(b"designNo\nR-1\nr-1\n").rows

    assert [error.message for error in rows[1].errors] == ["R-1 is also in row 2."]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "No heading row"),
        (b"sku,title\n1,Ring\n", "No heading row"),
        (b"designNo,name\n", "no designs"),
        (b"designNo,name,Design name\nR-1,A,B\n", "two columns for name"),
        (b'designNo,name\nR-1,A\nR-2,"Ring\nR-3,B\n', "Row 3 has a quotation mark"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00\x00", "cannot be read"),
        (b"PK\x03\x04 truncated", "cannot be read"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(content: bytes, expected_message: str) -> None:
    with pytest.raises(FileError, match=expected_message):
        parse_file(content)


@pytest.mark.parametrize(
    ("repeated_bytes", "repeat_count", "expected_message"),
    [
        (b"R\n", MAX_ROW_COUNT + 1, "more than 50,000 rows"),
        (b",", 100_000, "longer than 20,000 characters"),
        (b"R", MAX_FILE_BYTES, "larger than 20 MB"),
    ],
)
def test_a_file_past_a_limit_is_refused(
    repeated_bytes: bytes, repeat_count: int, expected_message: str
) -> None:
    with pytest.raises(FileError, match=expected_message):
        parse_file(b"designNo\n" + repeated_bytes * repeat_count)


@settings(max_examples=100, derandomize=True, deadline=None)
@given(
    st.lists(
        st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=12),
        min_size=len(RING),
        max_size=len(RING),
    )
)
def test_arbitrary_cells_give_values_or_errors(cells: list[str]) -> None:
    content = build_csv(RING, dict(zip(RING, cells, strict=True)))

    rows = parse_file(content).rows

    assert all(row.errors or Column.DESIGN_NO in row.values for row in rows)


def test_a_workbook_gives_the_same_values_as_csv() -> None:
    typed_cells = {"grossWeight": 4.25, "netWeight": 4.1 - 0.1, "isNewArrival": True}
    workbook = build_workbook([["Title"], [], list(RING), list((RING | typed_cells).values())])

    [row] = parse_file(save_workbook(workbook)).rows

    assert row.number == 4
    assert row.values == parse_file(build_csv(RING)).rows[0].values


def test_the_sheet_with_designs_is_found_behind_a_cover_sheet() -> None:
    workbook = build_workbook([["designNo", "purity"], [123, 925]])
    workbook.create_sheet("Notes", 0)["A1"] = "Price list"

    [row] = parse_file(save_workbook(workbook)).rows

    assert row.values == {Column.DESIGN_NO: "123", Column.PURITY: "925"}


def test_designs_on_two_sheets_are_refused() -> None:
    workbook = build_workbook([["designNo", "name"], ["R-1", "Ring"]])
    workbook.copy_worksheet(workbook.worksheets[0]).title = "Bangles"

    with pytest.raises(FileError, match=r"more than one sheet \(Sheet, Bangles\)"):
        parse_file(save_workbook(workbook))


def test_a_design_number_padded_by_its_cell_format_is_an_error() -> None:
    workbook = build_workbook([["designNo", "name"], [123, "Ring"]])
    workbook.worksheets[0]["A2"].number_format = "00000"

    [row] = parse_file(save_workbook(workbook)).rows

    assert "leading zeros" in row.errors[0].message


def test_a_currency_format_is_not_taken_for_zero_padding() -> None:
    workbook = build_workbook([["designNo", "makingCharge"], [123, 500]])
    workbook.worksheets[0]["B2"].number_format = "[$₹-4009] #,##0.00"

    assert parse_file(save_workbook(workbook)).list_design_nos() == ["123"]


def test_a_workbook_may_hold_only_design_numbers() -> None:
    workbook = build_workbook([["designNo"], ["R-1"]])

    assert parse_file(save_workbook(workbook)).list_design_nos() == ["R-1"]


def test_dates_and_formula_errors_are_cell_errors() -> None:
    workbook = build_workbook(
        [["designNo", "name", "sizes"], ["R-1", "#REF!", datetime.date(2026, 12, 14)]]
    )

    [row] = parse_file(save_workbook(workbook)).rows

    assert [error.column for error in row.errors] == [Column.NAME, Column.SIZES]


def test_an_archive_that_expands_past_the_limit_is_refused() -> None:
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_EXPANDED_BYTES + 1))

    with pytest.raises(FileError, match="too large"):
        parse_file(content.getvalue())


@pytest.mark.skipif(sys.platform != "linux", reason="The memory limit applies on Linux only")
def test_a_small_workbook_with_a_distant_cell_is_refused() -> None:
    workbook = build_workbook([["designNo", "name"]])
    workbook.worksheets[0]["XFD5000"] = "x"

    with pytest.raises(FileError, match="too large"):
        parse_file(save_workbook(workbook))
