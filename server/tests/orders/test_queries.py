import pytest
from sqlalchemy import text

from karatline.database import Database, execute_statement
from karatline.orders import queries
from tests.support.ordering import Json, change_status, list_order_nos, place_order, read_json
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


@pytest.fixture
async def orders(
    buyer: SignedInUser, other_buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> list[Json]:
    """KL-00001 (confirmed) and KL-00002 of Shah Jewellers, and KL-00003 of Kapoor & Sons."""
    orders = [await place_order(user, design_id) for user in (buyer, buyer, other_buyer)]
    await change_status(admin, orders[0], "Confirmed")
    return orders


async def get_nonzero_counts(user: SignedInUser, **parameters: str) -> dict[str, int]:
    response = await user.client.get("/orders/counts", params=parameters)
    return {item["status"]: item["count"] for item in response.json() if item["count"]}


@pytest.mark.usefixtures("orders")
async def test_buyer_lists_only_their_orders(
    buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    assert await list_order_nos(buyer) == ["KL-00002", "KL-00001"]
    assert await list_order_nos(buyer, buyerId=str(other_buyer.id)) == []
    assert await list_order_nos(buyer, q="KL-00003") == []


@pytest.mark.usefixtures("orders")
async def test_admin_filters_all_orders(admin: SignedInUser, buyer: SignedInUser) -> None:
    assert await list_order_nos(admin, status="Placed") == ["KL-00003", "KL-00002"]
    assert await list_order_nos(admin, status="Placed", buyerId=str(buyer.id)) == ["KL-00002"]


@pytest.mark.usefixtures("orders")
@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ("KL-00002", [2]),
        ("kl 2", [2]),
        ("2", [2]),
        ("kl-000", [3, 2, 1]),
        ("oor & s", [3]),
        ("priya", [2, 1]),
        ("%", []),
        ("_", []),
        ("\\", []),
        ("-", []),
        ("9" * 30, []),
    ],
)
async def test_search_matches_the_number_or_the_buyer(
    admin: SignedInUser, query: str, expected_numbers: list[int]
) -> None:
    assert await list_order_nos(admin, q=query) == [f"KL-{n:05}" for n in expected_numbers]


@pytest.mark.usefixtures("orders")
async def test_new_order_between_pages_repeats_nothing(
    admin: SignedInUser, buyer: SignedInUser, design_id: str
) -> None:
    first_page = read_json(await admin.client.get("/orders", params={"limit": 2}))
    await place_order(buyer, design_id)

    assert await list_order_nos(admin, cursor=first_page["nextCursor"]) == ["KL-00001"]


async def test_order_no_grows_past_five_digits(
    buyer: SignedInUser, database: Database, design_id: str
) -> None:
    async with database.begin_transaction() as session:
        await execute_statement(session, text("SELECT setval('orders_number_seq', 99999)"))

    assert (await place_order(buyer, design_id))["orderNo"] == "KL-100000"


@pytest.mark.usefixtures("orders")
async def test_counts_follow_the_filters_and_the_caller(
    admin: SignedInUser, other_buyer: SignedInUser
) -> None:
    assert await get_nonzero_counts(admin) == {"Placed": 2, "Confirmed": 1}
    assert await get_nonzero_counts(admin, q="shah") == {"Placed": 1, "Confirmed": 1}
    assert await get_nonzero_counts(admin, buyerId=str(other_buyer.id)) == {"Placed": 1}
    assert await get_nonzero_counts(other_buyer) == {"Placed": 1}


@pytest.mark.usefixtures("orders")
async def test_counting_stops_at_the_limit(
    admin: SignedInUser, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(queries, "MAX_COUNTED_ORDERS", 1)

    assert await get_nonzero_counts(admin) == {"Placed": 1, "Confirmed": 1}


async def test_another_buyers_order_is_not_found(other_buyer: SignedInUser, order: Json) -> None:
    assert (await other_buyer.client.get(f"/orders/{order['id']}")).status_code == 404


@pytest.mark.usefixtures("orders")
@pytest.mark.parametrize("path", ["/orders", "/orders/counts"])
async def test_list_takes_one_query_after_authentication(
    admin: SignedInUser, record_queries: RecordQueries, path: str
) -> None:
    with record_queries() as statements:
        await admin.client.get(path)

    assert len(statements) == 2
