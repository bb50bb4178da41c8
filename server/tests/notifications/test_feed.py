import asyncio
from typing import Any
from uuid import UUID

import pytest

from karatline.database import Database
from karatline.notifications import feed
from karatline.order_status import OrderStatus
from karatline.orders.schemas import OrderStatusUpdate
from karatline.orders.status_changes import change_order_status
from tests.support.concurrency import load_caller
from tests.support.ordering import Json, change_status, place_order, poll_notifications
from tests.support.users import SignedInUser


def list_events(feed_body: Json) -> list[tuple[str, str]]:
    return [(item["orderNo"], item["status"]) for item in feed_body["items"]]


async def test_placement_notifies_only_the_admins(
    buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    (item,) = (await poll_notifications(admin))["items"]

    assert (item["orderId"], item["status"]) == (order["id"], "Placed")
    assert (item["businessName"], item["isRead"]) == ("Shah Jewellers", False)
    assert (await poll_notifications(buyer))["items"] == []


async def test_admins_change_notifies_only_the_buyer(
    buyer: SignedInUser, other_buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    await change_status(admin, order, "Confirmed", remark="Two weeks")

    (item,) = (await poll_notifications(buyer))["items"]
    assert (item["status"], item["remark"], item["businessName"]) == (
        "Confirmed",
        "Two weeks",
        None,
    )
    assert list_events(await poll_notifications(admin)) == [("KL-00001", "Placed")]
    assert (await poll_notifications(other_buyer))["items"] == []


async def test_buyers_cancel_is_unread_only_for_the_admins(
    buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    await change_status(buyer, order, "Cancelled")

    admin_feed, buyer_feed = await poll_notifications(admin), await poll_notifications(buyer)

    assert list_events(admin_feed) == [("KL-00001", "Cancelled"), ("KL-00001", "Placed")]
    assert list_events(buyer_feed) == [("KL-00001", "Cancelled")]
    assert (admin_feed["unreadCount"], buyer_feed["unreadCount"]) == (2, 0)


async def test_late_commit_is_delivered_once_and_delays_nothing(
    buyer: SignedInUser, admin: SignedInUser, database: Database, design_id: str
) -> None:
    order_a, order_b = [await place_order(buyer, design_id) for _ in range(2)]
    cursor = (await poll_notifications(buyer))["cursor"]
    caller = await load_caller(database, admin)

    async with database.begin_transaction() as session:
        body = OrderStatusUpdate(status=OrderStatus.CONFIRMED)
        await change_order_status(session, caller, UUID(order_a["id"]), body)
        await change_status(admin, order_b, "Confirmed")
        first = await poll_notifications(buyer, since=cursor)
    second = await poll_notifications(buyer, since=first["cursor"])
    third = await poll_notifications(buyer, since=second["cursor"])

    assert list_events(first) == [("KL-00002", "Confirmed")]
    assert list_events(second) == [("KL-00001", "Confirmed")]
    assert list_events(third) == []


async def test_concurrent_polls_each_get_every_notification_once(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    orders = [await place_order(buyer, design_id) for _ in range(8)]
    first_cursor = (await poll_notifications(buyer))["cursor"]

    async def collect_order_nos() -> list[str]:
        cursor = first_cursor
        order_nos: list[str] = []
        while len(order_nos) < len(orders):
            body = await poll_notifications(buyer, since=cursor, timeoutSeconds=10)
            assert body["items"]
            order_nos += [item["orderNo"] for item in body["items"]]
            cursor = body["cursor"]
        return sorted(order_nos)

    polls = asyncio.gather(*(collect_order_nos() for _ in range(3)))
    await asyncio.gather(*(change_status(admin, order, "Confirmed") for order in orders))

    assert await polls == [[order["orderNo"] for order in orders]] * 3


async def test_backlog_arrives_in_pages_and_the_list_holds_the_latest(
    buyer: SignedInUser, admin: SignedInUser, design_id: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(feed, "MAX_ITEM_COUNT", 2)
    cursor = (await poll_notifications(admin))["cursor"]
    for _ in range(3):
        await place_order(buyer, design_id)

    first = await poll_notifications(admin, since=cursor)
    second = await poll_notifications(admin, since=first["cursor"])
    latest = await poll_notifications(admin)

    assert [[item["orderNo"] for item in body["items"]] for body in (first, second, latest)] == [
        ["KL-00001", "KL-00002"],
        ["KL-00003"],
        ["KL-00003", "KL-00002"],
    ]


async def test_cursor_ahead_of_the_feed_recovers(
    buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    cursor = (await poll_notifications(buyer, since="50"))["cursor"]

    await change_status(admin, order, "Confirmed")

    assert list_events(await poll_notifications(buyer, since=cursor)) == [("KL-00001", "Confirmed")]


async def test_marking_up_to_a_cursor_leaves_newer_items_unread(
    buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    await change_status(admin, order, "Confirmed")
    cursor = (await poll_notifications(buyer))["cursor"]
    await change_status(admin, order, "InProduction")

    await buyer.client.post("/notifications/read", json={"cursor": cursor})

    body = await poll_notifications(buyer)
    assert [item["isRead"] for item in body["items"]] == [False, True]
    assert body["unreadCount"] == 1


async def test_marking_an_order_affects_only_that_order_and_caller(
    buyer: SignedInUser, admin: SignedInUser, design_id: str, order: Json
) -> None:
    await place_order(buyer, design_id)
    await change_status(admin, order, "Confirmed")

    await admin.client.post("/notifications/read", json={"orderId": order["id"]})

    assert [item["isRead"] for item in (await poll_notifications(admin))["items"]] == [False, True]
    assert (await poll_notifications(buyer))["unreadCount"] == 1


@pytest.mark.parametrize("parameters", [{"since": "not a cursor"}, {"timeoutSeconds": 11}])
async def test_invalid_parameter_is_named(buyer: SignedInUser, parameters: dict[str, Any]) -> None:
    response = await buyer.client.get("/notifications", params=parameters)

    assert response.status_code == 422
    assert response.json()["fields"].keys() == parameters.keys()
