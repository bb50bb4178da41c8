"""Read the bytes of a CSV or XLSX file into rows of cells."""

import csv
import io
import json
import re
import subprocess
import sys
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from karatline.body_limit import MAX_FILE_BYTES, MEGABYTE
from karatline.catalogue_import import workbook_worker
from karatline.catalogue_import.columns import count_known_columns
from karatline.catalogue_import.errors import FileError

MAX_EXPANDED_BYTES = 100 * MEGABYTE
MAX_LINE_LENGTH = 20_000
MAX_LINE_COUNT = 1_048_576  # The height of an Excel sheet, which its CSV export can reach.
HEADER_SEARCH_ROW_COUNT = 50
WORKBOOK_TIMEOUT_SECONDS = 30

# Guessing among single-byte code pages garbles names silently, so only one is a candidate.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Cyrillic, Greek, Arabic, Hebrew and Thai words, read as Windows-1252, become accented letters.
MISREAD_WORD = re.compile("[\u00bf-\u00ff]{4,}")
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# 00000, also after literal text: "R-"000.
ZERO_PADDING_FORMAT = re.compile(rb'formatCode="(?:&quot;[^&"]*&quot;|\\.)*00[^".]*"')

UNREADABLE_MESSAGE = (
    "This file cannot be read. Save it as CSV UTF-8 or as an Excel workbook (.xlsx) "
    "without a password."
)
WORKBOOK_TOO_LARGE_MESSAGE = (
    "This workbook is too large to open. Copy only the designs into a new one, "
    "or save their sheet as CSV."
)

# Text, a workbook's number, or None for a workbook's date or time.
Cell = str | float | None


@dataclass(frozen=True)
class Sheet:
    rows: Iterable[Sequence[Cell]]
    delimiter: str | None = None
    # A workbook can display the number 123 as 00123, and calamine returns only the number.
    has_zero_padded_numbers: bool = False


def read_sheet(content: bytes) -> Sheet:
    """Choose the format by content, because phones often lose a shared file's extension."""
    if len(content) > MAX_FILE_BYTES:
        raise FileError(
            f"This file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into parts."
        )
    return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)


def read_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    # Most UTF-8 also decodes as Windows-1252, and can score better as such.
    match = max(matches, key=lambda match: match.encoding.startswith("utf"), default=None)
    text = str(match)
    if match is None or "\0" in text:
        raise FileError(UNREADABLE_MESSAGE)
    if match.encoding == "cp1252" and (word := MISREAD_WORD.search(text)):
        raise FileError(
            f"This file's encoding turns some words into “{word[0][:20]}”. Save it as CSV UTF-8."
        )
    delimiter = detect_delimiter(text)
    return Sheet(iterate_csv_rows(text, delimiter), delimiter)


def iterate_lines(text: str) -> Iterator[str]:
    for line_number, match in enumerate(re.finditer(r"[^\r\n]*(?:\r\n?|\n)|.+", text), start=1):
        if len(match[0]) > MAX_LINE_LENGTH:
            raise FileError(f"Line {line_number} is longer than {MAX_LINE_LENGTH:,} characters.")
        if line_number > MAX_LINE_COUNT:
            raise FileError(f"This file has more than {MAX_LINE_COUNT:,} lines.")
        yield match[0]


def detect_delimiter(text: str) -> str:
    """Sniff the header line alone: titles, decimal commas and `|` lists mislead the sniffer."""
    header_line = max(
        islice(iterate_lines(text), HEADER_SEARCH_ROW_COUNT),
        key=lambda line: count_known_columns(re.split(f"[{DELIMITERS}]", line)),
        default="",
    )
    try:
        return csv.Sniffer().sniff(header_line.replace('"', "")[:1000], DELIMITERS).delimiter
    except csv.Error:  # A header with one column has no delimiter.
        return ","


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(
        iterate_lines(text), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for row in reader:
            yield row
            row_number += 1
    except csv.Error as error:
        raise FileError(
            f'Row {row_number} has a quotation mark (") that is not closed or is out of place.'
        ) from error


def read_workbook(content: bytes) -> Sheet:
    styles = read_workbook_styles(content)
    sheets = select_design_sheets(run_workbook_worker(content))
    if len(sheets) > 1:
        raise FileError(
            f"Designs are on more than one sheet ({', '.join(sheets)}). "
            "Put them on one sheet, or hide the others."
        )
    return Sheet(
        rows=next(iter(sheets.values()), []),
        has_zero_padded_numbers=bool(ZERO_PADDING_FORMAT.search(styles)),
    )


def select_design_sheets(sheets: dict[str, list[list[Cell]]]) -> dict[str, list[list[Cell]]]:
    """A sheet with one known header counts only if no sheet has more: notes can name a column."""
    header_counts = {
        name: max(map(count_known_columns, rows[:HEADER_SEARCH_ROW_COUNT]), default=0)
        for name, rows in sheets.items()
    }
    min_header_count = 2 if max(header_counts.values(), default=0) > 1 else 1
    return {name: rows for name, rows in sheets.items() if header_counts[name] >= min_header_count}


def read_workbook_styles(content: bytes) -> bytes:
    """Return the workbook's style sheet, after refusing an archive that expands too far."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
                raise FileError(WORKBOOK_TOO_LARGE_MESSAGE)
            if "xl/styles.xml" not in archive.namelist():
                return b""
            with archive.open("xl/styles.xml") as styles:
                return styles.read(MEGABYTE)  # Number formats come first.
    except FileError:
        raise
    except Exception as error:  # zipfile reports damage with eight unrelated exception types.
        raise FileError(UNREADABLE_MESSAGE) from error


def run_workbook_worker(content: bytes) -> dict[str, list[list[Cell]]]:
    try:
        process = subprocess.run(
            [sys.executable, "-P", workbook_worker.__file__],
            input=content,
            capture_output=True,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        raise FileError(WORKBOOK_TOO_LARGE_MESSAGE) from error
    if process.returncode == workbook_worker.EXIT_UNREADABLE:
        raise FileError(UNREADABLE_MESSAGE)
    if process.returncode != 0:
        raise FileError(WORKBOOK_TOO_LARGE_MESSAGE)
    sheets: dict[str, list[list[Cell]]] = json.loads(process.stdout)
    return sheets
