import csv
import io
from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from openpyxl import Workbook

from tests.support.users import SignedInUser

RING = {
    "designNo": "R-101",
    "name": "Classic Court Band",
    "collections": "Everyday Gold",
    "category": "ring",
    "purity": "22K",
    "grossWeight": "4.250",
    "netWeight": "4.000",
    "stoneDetails": "",
    "makingCharge": "500",
    "makingType": "perGram",
    "sizes": "12|14",
    "isNewArrival": "true",
}


def build_csv(*rows: Mapping[str, str], delimiter: str = ",", encoding: str = "utf-8") -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, list(rows[0]), delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(rows: Iterable[Sequence[object]]) -> Workbook:
    workbook = Workbook()
    for row in rows:
        workbook.worksheets[0].append(list(row))
    return workbook


def save_workbook(workbook: Workbook) -> bytes:
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def list_designs(admin: SignedInUser) -> Any:
    return (await admin.client.get("/designs")).json()["items"]
