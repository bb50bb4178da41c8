import asyncio

import pytest

from karatline.database import Database
from karatline.orders import placement
from karatline.orders.schemas import OrderCreate
from tests.support.concurrency import load_caller, wait_for_blocked_request
from tests.support.ordering import (
    build_edit,
    create_design,
    edit_cart,
    get_cart,
    get_rejection_codes,
    insert_numbered_designs,
    list_order_nos,
    place_order,
    read_json,
    set_rate,
    submit_order,
    update_design,
)
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser

KEY = "the idempotency key"


@pytest.fixture
async def revision(buyer: SignedInUser, design_id: str) -> str:
    """The revision of a cart with 2 x R-101."""
    cart = await edit_cart(buyer, build_edit(design_id, qty=2, remark="Matte finish"))
    return str(cart["revision"])


async def test_order_holds_the_cart_and_empties_it(
    buyer: SignedInUser, design_id: str, revision: str
) -> None:
    response = await submit_order(buyer, revision, note="Needed before Diwali")

    order = response.json()
    assert response.status_code == 201
    assert (order["orderNo"], order["status"]) == ("KL-00001", "Placed")
    assert (order["totalPieces"], order["totalNet"], order["totalAmount"]) == (2, 8, 52000)
    assert order["note"] == "Needed before Diwali"
    assert order["lines"] == [
        {
            "designId": design_id,
            "designNo": "R-101",
            "name": "Classic Band",
            "thumbnailUrl": None,
            "purity": "22K",
            "size": None,
            "qty": 2,
            "remark": "Matte finish",
            "grossWeight": 4.25,
            "netWeight": 4,
            "rateUsed": 6000,
            "makingCharge": 500,
            "makingType": "perGram",
            "lineAmount": 52000,
        }
    ]
    assert (await get_cart(buyer))["lines"] == []


async def test_later_changes_leave_the_order_frozen(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    order = await place_order(buyer, design_id)

    await set_rate(admin, 7000)
    await update_design(admin, design_id, name="Renamed", netWeight=3, active=False)
    await admin.client.patch("/supplier", json={"currency": "AED"})
    await buyer.client.patch("/me", json={"businessName": "Renamed", "deliveryAddress": "Moved"})

    assert read_json(await buyer.client.get(f"/orders/{order['id']}")) == order


async def test_large_amount_is_stored_exactly(buyer: SignedInUser, design_id: str) -> None:
    assert (await place_order(buyer, design_id, qty=999))["totalAmount"] == 25_974_000


async def test_rate_change_needs_a_new_confirmation_and_keeps_the_key_usable(
    buyer: SignedInUser, admin: SignedInUser, revision: str
) -> None:
    await set_rate(admin, 6100)

    refusal = await submit_order(buyer, revision, KEY)
    assert (refusal.status_code, refusal.json()["code"]) == (409, "cart_changed")
    assert await list_order_nos(buyer) == []

    order = read_json(await submit_order(buyer, (await get_cart(buyer))["revision"], KEY))
    assert order["totalAmount"] == 52800


async def test_empty_cart_is_refused(buyer: SignedInUser) -> None:
    response = await submit_order(buyer, (await get_cart(buyer))["revision"])

    assert (response.status_code, response.json()["code"]) == (409, "cart_empty")


async def test_inactive_design_blocks_the_order(
    buyer: SignedInUser, admin: SignedInUser, design_id: str, revision: str
) -> None:
    await update_design(admin, design_id, active=False)

    response = await submit_order(buyer, revision)

    assert (response.status_code, response.json()["code"]) == (409, "cart_lines_invalid")
    assert len((await get_cart(buyer))["lines"]) == 1


async def test_missing_rate_blocks_the_order(buyer: SignedInUser, admin: SignedInUser) -> None:
    cart = await edit_cart(buyer, build_edit(await create_design(admin), qty=1))

    assert (await submit_order(buyer, cart["revision"])).json()["code"] == "cart_lines_invalid"


async def test_repeat_returns_the_same_order_and_leaves_the_new_cart(
    buyer: SignedInUser, design_id: str, revision: str
) -> None:
    order = read_json(await submit_order(buyer, revision, KEY))
    await edit_cart(buyer, build_edit(design_id, qty=2, remark="Matte finish"))

    assert read_json(await submit_order(buyer, revision, KEY)) == order
    assert len((await get_cart(buyer))["lines"]) == 1


async def test_key_with_another_body_names_the_order(buyer: SignedInUser, revision: str) -> None:
    await submit_order(buyer, revision, KEY)

    response = await submit_order(buyer, revision, KEY, note="Another note")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")
    assert "KL-00001" in response.json()["message"]


async def test_key_belongs_to_one_buyer(
    buyer: SignedInUser, other_buyer: SignedInUser, design_id: str, revision: str
) -> None:
    await submit_order(buyer, revision, KEY)
    assert await list_order_nos(other_buyer, idempotencyKey=KEY) == []
    cart = await edit_cart(other_buyer, build_edit(design_id, qty=1))

    order = read_json(await submit_order(other_buyer, cart["revision"], KEY))

    assert order["orderNo"] == "KL-00002"


async def test_concurrent_requests_with_one_key_give_one_order(
    buyer: SignedInUser, revision: str
) -> None:
    responses = await asyncio.gather(*(submit_order(buyer, revision, KEY) for _ in range(8)))

    assert {read_json(response)["orderNo"] for response in responses} == {"KL-00001"}
    assert await list_order_nos(buyer) == ["KL-00001"]


async def test_concurrent_requests_with_different_keys_give_one_order(
    buyer: SignedInUser, revision: str
) -> None:
    responses = await asyncio.gather(*(submit_order(buyer, revision) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [201, *[409] * 7]


async def test_lookup_by_key_waits_for_a_placement_in_flight(
    buyer: SignedInUser, database: Database, revision: str
) -> None:
    caller = await load_caller(database, buyer)
    async with database.begin_transaction() as session:
        await placement.place_order(session, caller, KEY, OrderCreate(revision=revision))
        lookup = asyncio.create_task(list_order_nos(buyer, idempotencyKey=KEY))
        await wait_for_blocked_request(database)

    assert await lookup == ["KL-00001"]


async def test_addition_during_a_placement_stays_in_the_cart(
    buyer: SignedInUser, admin: SignedInUser, database: Database, revision: str
) -> None:
    edit = build_edit(await create_design(admin, designNo="R-102"), qty=1)
    caller = await load_caller(database, buyer)
    async with database.begin_transaction() as session:
        await placement.place_order(session, caller, KEY, OrderCreate(revision=revision))
        addition = asyncio.create_task(edit_cart(buyer, edit))
        await wait_for_blocked_request(database)

    cart = await addition
    assert [line["design"]["designNo"] for line in cart["lines"]] == ["R-102"]
    assert get_rejection_codes(cart) == []


async def test_rolled_back_placement_keeps_the_cart(
    buyer: SignedInUser, admin: SignedInUser, database: Database, revision: str
) -> None:
    caller = await load_caller(database, buyer)
    async with database.begin_transaction() as session:
        await placement.place_order(session, caller, KEY, OrderCreate(revision=revision))
        await session.rollback()

    assert (await get_cart(buyer))["revision"] == revision
    assert await list_order_nos(buyer) == []
    assert read_json(await admin.client.get("/notifications"))["items"] == []


async def test_invalid_input_names_the_field(buyer: SignedInUser, revision: str) -> None:
    without_key = await buyer.client.post("/orders", json={"revision": revision})
    long_note = await submit_order(buyer, revision, note="x" * 501)

    assert list(without_key.json()["fields"]) == ["Idempotency-Key"]
    assert list(long_note.json()["fields"]) == ["note"]


@pytest.mark.parametrize("line_count", [1, 50])
async def test_query_count_does_not_grow_with_the_lines(
    buyer: SignedInUser,
    admin: SignedInUser,
    database: Database,
    record_queries: RecordQueries,
    line_count: int,
) -> None:
    await set_rate(admin, 6000)
    design_ids = await insert_numbered_designs(database, line_count)
    cart = await edit_cart(buyer, *(build_edit(design_id, qty=1) for design_id in design_ids))

    with record_queries() as statements:
        order = read_json(await submit_order(buyer, cart["revision"]))

    assert [line["designId"] for line in order["lines"]] == design_ids
    assert len(statements) == 12
