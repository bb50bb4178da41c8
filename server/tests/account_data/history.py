"""A buyer's history, in which every personal value is unique and so can be searched for."""

from httpx import AsyncClient

from tests.support import ordering
from tests.support.ordering import build_edit, change_status, edit_cart, read_json
from tests.support.users import SignedInUser, log_in

CONTACT_FIELDS = {
    "email": "zubin@example.com",
    "contact_name": "Zubin Wadia",
    "phone": "+91 98765 43210",
    "delivery_address": "7 Cuffe Parade",
    "push_token": "push-token-of-zubin",
}
DEVICE_NAME = "Counter tablet"
CART_REMARK = "Matte finish"
LINE_REMARK = "Engrave ZW"
ORDER_NOTE = "Before Diwali"
CANCELLATION_REMARK = "Customer changed her mind"
STAFF_REMARK = "Handed to his brother Cyrus"
PERSONAL_VALUES = [
    *CONTACT_FIELDS.values(),
    DEVICE_NAME,
    CART_REMARK,
    LINE_REMARK,
    ORDER_NOTE,
    CANCELLATION_REMARK,
    STAFF_REMARK,
]


async def create_history(
    client: AsyncClient, buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    cart = await edit_cart(buyer, build_edit(design_id, qty=2, remark=LINE_REMARK))
    delivered = read_json(await ordering.submit_order(buyer, cart["revision"], note=ORDER_NOTE))
    for status in ("Confirmed", "InProduction", "Dispatched", "Delivered"):
        read_json(await change_status(admin, delivered, status, remark=STAFF_REMARK))
    cancelled = await ordering.place_order(buyer, design_id)
    read_json(await change_status(buyer, cancelled, "Cancelled", remark=CANCELLATION_REMARK))

    await edit_cart(buyer, build_edit(design_id, qty=1, remark=CART_REMARK))
    read_json(await ordering.send_edits(buyer, "/wishlist", build_edit(design_id)))
    await log_in(client, buyer.user.email, device_name=DEVICE_NAME)
    await log_in(client, buyer.user.email, "wrong")
    await client.post("/auth/forgot", json={"email": buyer.user.email})
