from karatline.database import Database
from karatline.overview.service import COUNT_LIMIT
from karatline.rates.models import Purity
from tests.support.catalogue import insert_collection, insert_design, store_rate
from tests.support.ordering import Json, change_status, place_order, read_json
from tests.support.recorders import RecordQueries
from tests.support.users import CreateUser, SignedInUser


async def get_overview(admin: SignedInUser) -> Json:
    return read_json(await admin.client.get("/overview"))


async def test_an_empty_installation_has_nothing_to_count(admin: SignedInUser) -> None:
    overview = await get_overview(admin)

    assert {entry["count"] for entry in overview.pop("orderCounts")} == {0}
    assert overview == {
        "waitingOrders": [],
        "designCount": 0,
        "collectionCount": 0,
        "buyerCount": 0,
        "countLimit": COUNT_LIMIT,
        "ratesUpdatedAt": None,
        "unpricedPurities": [],
    }


async def test_only_active_rows_are_counted(
    admin: SignedInUser, database: Database, create_user: CreateUser
) -> None:
    for index, active in enumerate((True, True, False)):
        await insert_design(database, f"R-{index}", active=active)
        await insert_collection(database, f"Collection {index}", active=active)
        await create_user(active=active)

    overview = await get_overview(admin)

    assert [overview[name] for name in ("designCount", "collectionCount", "buyerCount")] == [2] * 3


async def test_a_purity_is_unpriced_when_an_active_design_has_no_rate(
    admin: SignedInUser, database: Database
) -> None:
    await store_rate(database, purity=Purity.GOLD_22K)
    await insert_design(database, "R-1", purity=Purity.GOLD_22K)
    await insert_design(database, "R-2", purity=Purity.GOLD_18K)
    await insert_design(database, "R-3", purity=Purity.GOLD_14K, active=False)

    assert (await get_overview(admin))["unpricedPurities"] == ["18K"]


async def test_waiting_orders_are_sorted_by_status_and_then_by_age(
    admin: SignedInUser, buyer: SignedInUser, design_id: str
) -> None:
    orders = [await place_order(buyer, design_id) for _ in range(4)]
    await change_status(buyer, orders[0], "Cancelled")
    await change_status(admin, orders[1], "Confirmed")

    waiting_orders = (await get_overview(admin))["waitingOrders"]

    assert [(order["orderNo"], order["allowedStatuses"][0]) for order in waiting_orders] == [
        ("KL-00003", "Confirmed"),
        ("KL-00004", "Confirmed"),
        ("KL-00002", "InProduction"),
    ]


async def test_the_overview_takes_four_statements(
    admin: SignedInUser, order: Json, record_queries: RecordQueries
) -> None:
    with record_queries() as statements:
        await get_overview(admin)

    assert len(statements) == 4
