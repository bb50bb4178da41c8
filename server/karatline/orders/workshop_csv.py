"""An order's lines as a spreadsheet for the workshop, which needs no prices."""

import csv
import re
from io import StringIO

from karatline.orders.schemas import OrderPublic

HEADER = (
    "Order",
    "Design number",
    "Name",
    "Purity",
    "Size",
    "Pieces",
    "Gross weight each (g)",
    "Net weight each (g)",
    "Net weight total (g)",
    "Remark",
)
# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# A spreadsheet that splits on semicolons or tabs also starts a cell after those and line breaks.
FORMULA_START = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])')


def escape_formulas(value: object) -> str:
    return FORMULA_START.sub(r"\1'", str(value))


def build_workshop_csv(order: OrderPublic) -> str:
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    for line in order.lines:
        cells = (
            order.order_no,
            line.design_no,
            line.name,
            line.purity,
            line.size or "",
            line.qty,
            line.gross_weight,
            line.net_weight,
            line.qty * line.net_weight,
            line.remark,
        )
        writer.writerow(map(escape_formulas, cells))
    return BYTE_ORDER_MARK + output.getvalue()
