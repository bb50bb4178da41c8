import csv
from io import StringIO

import pytest

from karatline.orders.workshop_csv import escape_formulas
from tests.support.ordering import place_order, update_design
from tests.support.users import SignedInUser


async def test_export_lists_the_lines_without_prices(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    await update_design(admin, design_id, name='कंगन, "plain"', sizes=["2.4"])
    order = await place_order(buyer, design_id, size="2.4", remark="=1+1")

    response = await admin.client.get(f"/orders/{order['id']}/export")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert list(csv.DictReader(StringIO(response.content.decode("utf-8-sig")))) == [
        {
            "Order": "KL-00001",
            "Design number": "R-101",
            "Name": 'कंगन, "plain"',
            "Purity": "22K",
            "Size": "2.4",
            "Pieces": "2",
            "Gross weight each (g)": "4.250",
            "Net weight each (g)": "4.000",
            "Net weight total (g)": "8.000",
            "Remark": "'=1+1",
        }
    ]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1", "' =1"),
        ("\uff1d1", "'\uff1d1"),
        ("matte;=1", "matte;'=1"),
        ("matte\n=1", "matte\n'=1"),
        ("R-101; 2 + 2", "R-101; 2 + 2"),
    ],
)
def test_no_cell_starts_a_formula(cell: str, expected: str) -> None:
    assert escape_formulas(cell) == expected
