"""A script that converts the XLSX workbook on standard input to JSON on standard output.

Calamine allocates a sheet's whole bounding box and aborts when that fails, so a 5 kB
workbook with one distant cell could end the API process. It therefore runs here, under a
memory limit. The script imports nothing from the package, which keeps its start short.
"""

import io
import json
import sys

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_MEMORY_BYTES = 400 * 1024 * 1024
MAX_OUTPUT_CHARACTERS = 30_000_000
EXIT_UNREADABLE = 3
EXIT_TOO_LARGE = 4


def convert_cell(cell: object) -> str | float | None:
    """Return text, a number, or None for a date or time, which no column accepts."""
    if isinstance(cell, CellError):
        return cell.value
    if isinstance(cell, bool):
        return str(cell)
    return cell if isinstance(cell, str | int | float) else None


def convert_workbook(content: bytes) -> str:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets = {}
    for metadata in workbook.sheets_metadata:
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible:
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
            sheets[metadata.name] = [[convert_cell(cell) for cell in row] for row in rows]
    return json.dumps(sheets, ensure_ascii=False)


def main() -> None:
    if sys.platform == "linux":  # Other kernels do not enforce RLIMIT_AS.
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        output = convert_workbook(sys.stdin.buffer.read())
    except CalamineError:
        sys.exit(EXIT_UNREADABLE)
    if len(output) > MAX_OUTPUT_CHARACTERS:
        sys.exit(EXIT_TOO_LARGE)
    sys.stdout.buffer.write(output.encode())


if __name__ == "__main__":
    main()
