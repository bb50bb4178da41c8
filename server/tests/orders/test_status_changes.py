import asyncio
from uuid import UUID

import pytest

from karatline.database import Database
from karatline.order_status import OrderStatus
from karatline.orders.schemas import OrderStatusUpdate
from karatline.orders.status_changes import change_order_status
from tests.support.concurrency import load_caller, wait_for_blocked_request
from tests.support.ordering import Json, change_status, read_json
from tests.support.users import SignedInUser

STEPS = ["Placed", "Confirmed", "InProduction", "Dispatched", "Delivered"]
ALLOWED_CHANGES = {
    ("buyer", "Placed", "Cancelled"),
    ("admin", "Placed", "Confirmed"),
    ("admin", "Confirmed", "InProduction"),
    ("admin", "Confirmed", "Cancelled"),
    ("admin", "InProduction", "Dispatched"),
    ("admin", "Dispatched", "Delivered"),
}


async def get_order(user: SignedInUser, order: Json) -> Json:
    return read_json(await user.client.get(f"/orders/{order['id']}"))


async def test_history_records_each_change_with_its_author(
    buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    await change_status(admin, order, "Confirmed", remark="Ready in two weeks")

    history = (await get_order(buyer, order))["statusHistory"]

    assert [(row["status"], row["by"], row["byRole"], row["remark"]) for row in history] == [
        ("Placed", "Priya Shah", "buyer", ""),
        ("Confirmed", "Arjun Mehta", "admin", "Ready in two weeks"),
    ]


@pytest.mark.parametrize("current_status", [*STEPS, "Cancelled"])
async def test_only_the_allowed_statuses_are_offered_and_accepted(
    buyer: SignedInUser, admin: SignedInUser, order: Json, current_status: str
) -> None:
    if current_status == "Cancelled":
        read_json(await change_status(buyer, order, "Cancelled"))
    else:
        for status in STEPS[1 : STEPS.index(current_status) + 1]:
            read_json(await change_status(admin, order, status))

    for user in (buyer, admin):
        expected = [
            s for s in OrderStatus if (user.user.role, current_status, s) in ALLOWED_CHANGES
        ]
        assert (await get_order(user, order))["allowedStatuses"] == expected
        for status in set(OrderStatus) - set(expected):
            response = await change_status(user, order, status, remark="A reason")
            assert response.status_code == 409
            assert response.json()["code"] == "status_transition_invalid"


async def test_admin_cancels_only_with_a_remark(admin: SignedInUser, order: Json) -> None:
    await change_status(admin, order, "Confirmed")

    refusal = await change_status(admin, order, "Cancelled", remark="  ")
    cancelled = read_json(await change_status(admin, order, "Cancelled", remark="No stones"))

    assert (refusal.status_code, list(refusal.json()["fields"])) == (422, ["remark"])
    assert cancelled["status"] == "Cancelled"


@pytest.mark.parametrize("is_buyer_first", [True, False])
async def test_cancel_racing_a_confirm_has_one_winner(
    buyer: SignedInUser, admin: SignedInUser, database: Database, order: Json, is_buyer_first: bool
) -> None:
    changes = [(buyer, OrderStatus.CANCELLED), (admin, OrderStatus.CONFIRMED)]
    (winner, winning_status), (loser, losing_status) = changes if is_buyer_first else changes[::-1]

    caller = await load_caller(database, winner)
    async with database.begin_transaction() as session:
        body = OrderStatusUpdate(status=winning_status)
        await change_order_status(session, caller, UUID(order["id"]), body)
        losing_request = asyncio.create_task(change_status(loser, order, losing_status))
        await wait_for_blocked_request(database)

    assert (await losing_request).json()["code"] == "status_transition_invalid"
    history = (await get_order(buyer, order))["statusHistory"]
    assert [entry["status"] for entry in history] == ["Placed", winning_status]


async def test_another_buyer_cannot_cancel(other_buyer: SignedInUser, order: Json) -> None:
    assert (await change_status(other_buyer, order, "Cancelled")).status_code == 404
