"""Find a sheet's header and parse the rows below it."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import lru_cache, partial
from itertools import islice

from karatline.catalogue_import.cells import NumberFormat, parse_cell
from karatline.catalogue_import.columns import Column, match_column
from karatline.catalogue_import.decimals import detect_decimal_mark
from karatline.catalogue_import.errors import CellError, FileError
from karatline.catalogue_import.files import HEADER_SEARCH_ROW_COUNT, Cell, Sheet, read_sheet
from karatline.catalogue_import.schemas import MAX_REPORTED_ERROR_COUNT, RowError

MAX_ROW_COUNT = 50_000
CELL_CACHE_SIZE = 10_000

NumberedRows = Iterator[tuple[int, Sequence[Cell]]]


@dataclass(frozen=True)
class Header:
    cells: Sequence[Cell]
    column_indexes: dict[Column, int]


@dataclass(slots=True)
class DesignRow:
    number: int
    values: dict[Column, object] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    @property
    def design_no(self) -> str:
        """Empty if the cell could not be read."""
        return str(self.values.get(Column.DESIGN_NO, ""))

    def add_error(self, column: Column | None, message: str) -> None:
        self.errors.append(RowError(row=self.number, column=column, message=message))


@dataclass(frozen=True)
class DesignTable:
    rows: list[DesignRow]
    ignored_columns: list[str]

    def list_design_nos(self) -> list[str]:
        return [row.design_no for row in self.rows if row.design_no]


def parse_file(content: bytes) -> DesignTable:
    """Parse a CSV or XLSX file. Row numbers are those that a spreadsheet shows.

    The table ends early once it has more errors than a report lists.
    """
    sheet = read_sheet(content)
    numbered_rows = (
        (number, cells) for number, cells in enumerate(sheet.rows, start=1) if has_content(cells)
    )
    header = find_header(numbered_rows)
    rows, cells_by_row = collect_rows(numbered_rows, header, sheet)
    number_format = detect_number_format(cells_by_row, sheet)
    # Most cells repeat one above them: a purity, a category, a list of sizes.
    parse_value = lru_cache(CELL_CACHE_SIZE)(partial(parse_cell, number_format=number_format))
    error_count = 0
    for index, row in enumerate(rows):
        if not row.errors:
            parse_row(row, cells_by_row[index], parse_value)
        error_count += len(row.errors)
        if error_count > MAX_REPORTED_ERROR_COUNT:
            rows = rows[: index + 1]
            break
    flag_repeated_design_nos(rows)
    return DesignTable(rows, list_ignored_columns(header))


def has_content(cells: Sequence[Cell]) -> bool:
    return any(not isinstance(cell, str) or cell.strip() for cell in set(cells))


def find_header(numbered_rows: NumberedRows) -> Header:
    for _, cells in islice(numbered_rows, HEADER_SEARCH_ROW_COUNT):
        columns = [match_column(cell) for cell in cells]
        if Column.DESIGN_NO not in columns:
            continue
        for column in Column:
            if columns.count(column) > 1:
                raise FileError(f"The heading row has two columns for {column.label}. Remove one.")
        return Header(cells, {column: index for index, column in enumerate(columns) if column})
    raise FileError(
        "No heading row was found. It needs a “Design no” column, as in the import template."
    )


def collect_rows(
    numbered_rows: NumberedRows, header: Header, sheet: Sheet
) -> tuple[list[DesignRow], list[dict[Column, Cell]]]:
    """Keep only the cells of known columns, so that wide files take no more memory."""
    rows: list[DesignRow] = []
    cells_by_row: list[dict[Column, Cell]] = []
    header_width = max(index for index, cell in enumerate(header.cells) if cell != "") + 1
    for number, cells in numbered_rows:
        if cells == header.cells:  # Printed reports repeat the header on each page.
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise FileError(
                f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
            )
        row = DesignRow(number)
        if sheet.delimiter and has_content(cells[header_width:]):
            row.add_error(
                None,
                "This row has more values than there are headings. Put quotation marks "
                f"around any text that contains “{sheet.delimiter}”.",
            )
        rows.append(row)
        cells_by_row.append(
            {
                column: cells[index] if index < len(cells) else ""
                for column, index in header.column_indexes.items()
            }
        )
    if not rows:
        raise FileError("This file has headings but no designs.")
    return rows, cells_by_row


def detect_number_format(cells_by_row: list[dict[Column, Cell]], sheet: Sheet) -> NumberFormat:
    def list_distinct_texts(*columns: Column) -> list[str]:
        distinct_cells = {cells.get(column) for cells in cells_by_row for column in columns}
        return [" ".join(cell.split()) for cell in distinct_cells if isinstance(cell, str)]

    decimal_mark = detect_decimal_mark(
        list_distinct_texts(Column.GROSS_WEIGHT, Column.NET_WEIGHT),
        list_distinct_texts(Column.MAKING_CHARGE),
        sheet.delimiter,
    )
    return NumberFormat(decimal_mark, sheet.has_zero_padded_numbers)


def parse_row(
    row: DesignRow, cells: dict[Column, Cell], parse_value: Callable[[Column, Cell], object]
) -> None:
    for column, cell in cells.items():
        try:
            value = parse_value(column, cell)
        except CellError as error:
            row.add_error(column, str(error))
        else:
            if value is not None:
                row.values[column] = value


def flag_repeated_design_nos(rows: list[DesignRow]) -> None:
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        if design_no := row.design_no:
            first_row_number = first_row_numbers.setdefault(design_no, row.number)
            if first_row_number != row.number:
                row.add_error(Column.DESIGN_NO, f"{design_no} is also in row {first_row_number}.")


def list_ignored_columns(header: Header) -> list[str]:
    names = (str(cell).strip() for cell in header.cells if cell and not match_column(cell))
    return [name for name in names if name]
