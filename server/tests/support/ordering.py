"""Drives the cart, the wishlist and orders through the HTTP API."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from httpx import Response

from karatline.database import Database
from tests.support.catalogue import build_design, insert_designs
from tests.support.users import SignedInUser

Json = dict[str, Any]

# A phone's clock, which is years away from the server's.
PHONE_TIME = datetime(2001, 2, 3, tzinfo=UTC)
DEFAULT_DESIGN: Json = {
    "designNo": "R-101",
    "name": "Classic Band",
    "category": "ring",
    "purity": "22K",
    "grossWeight": 4.25,
    "netWeight": 4,
    "makingCharge": 500,
    "makingType": "perGram",
}


async def create_design(admin: SignedInUser, **fields: Any) -> str:
    """Return the id of a new design, by default R-101 of the specification."""
    response = await admin.client.post("/designs", json=DEFAULT_DESIGN | fields)
    return str(read_json(response)["id"])


async def update_design(admin: SignedInUser, design_id: str, **fields: Any) -> None:
    read_json(await admin.client.patch(f"/designs/{design_id}", json=fields))


async def insert_numbered_designs(database: Database, count: int) -> list[str]:
    designs = await insert_designs(database, [build_design(f"N-{index}") for index in range(count)])
    return [str(design.id) for design in designs]


async def set_rate(admin: SignedInUser, rate_per_gram: float, purity: str = "22K") -> None:
    read_json(await admin.client.put(f"/rates/{purity}", json={"ratePerGram": rate_per_gram}))


def build_edit(design_id: object, *, age_seconds: float = 0, **fields: Any) -> Json:
    """Return an edit that was made `age_seconds` before `send_edits` sends it."""
    edited_at = PHONE_TIME - timedelta(seconds=age_seconds)
    return {
        "editId": str(uuid4()),
        "designId": str(design_id),
        "editedAt": edited_at.isoformat(),
        **fields,
    }


async def send_edits(user: SignedInUser, path: str, *edits: Json) -> Response:
    return await user.client.patch(path, json={"sentAt": PHONE_TIME.isoformat(), "edits": edits})


def read_json(response: Response) -> Json:
    assert response.is_success, response.text
    body: Json = response.json()
    return body


async def edit_cart(buyer: SignedInUser, *edits: Json) -> Json:
    return read_json(await send_edits(buyer, "/cart", *edits))


async def get_cart(buyer: SignedInUser) -> Json:
    return read_json(await buyer.client.get("/cart"))


def get_rejection_codes(response_body: Json) -> list[str]:
    return [edit["code"] for edit in response_body["rejectedEdits"]]


async def submit_order(
    buyer: SignedInUser, revision: str, key: str | None = None, **fields: Any
) -> Response:
    return await buyer.client.post(
        "/orders",
        json={"revision": revision, **fields},
        headers={"Idempotency-Key": key or str(uuid4())},
    )


async def place_order(buyer: SignedInUser, design_id: object, **edit_fields: Any) -> Json:
    cart = await edit_cart(buyer, build_edit(design_id, **{"qty": 2} | edit_fields))
    return read_json(await submit_order(buyer, cart["revision"]))


async def change_status(user: SignedInUser, order: Json, status: str, **fields: Any) -> Response:
    return await user.client.patch(
        f"/orders/{order['id']}/status", json={"status": status, **fields}
    )


async def list_order_nos(user: SignedInUser, **parameters: Any) -> list[str]:
    page = read_json(await user.client.get("/orders", params=parameters))
    return [order["orderNo"] for order in page["items"]]


async def poll_notifications(user: SignedInUser, **parameters: Any) -> Json:
    return read_json(await user.client.get("/notifications", params=parameters))
