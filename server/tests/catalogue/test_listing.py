from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

import pytest

from karatline.catalogue.models import Category, Collection
from karatline.database import Database
from karatline.rates.models import Purity
from tests.catalogue.support import list_design_numbers
from tests.support.catalogue import build_design, insert_collection, insert_design, insert_designs
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser

CREATED_AT = datetime(2026, 1, 1, tzinfo=UTC)


@pytest.fixture
async def collection(database: Database) -> Collection:
    return await insert_collection(database)


@pytest.fixture(params=["catalogue", "collection"])
def scope(request: pytest.FixtureRequest, collection: Collection) -> dict[str, str]:
    """The whole catalogue and a collection are read from different tables."""
    return {"collectionId": str(collection.id)} if request.param == "collection" else {}


@pytest.fixture
async def designs(database: Database, collection: Collection) -> None:
    fields_by_number: dict[str, dict[str, Any]] = {
        "R-1": {"net_weight": Decimal(5), "is_new_arrival": False},
        "B-2": {"net_weight": Decimal(20), "category": Category.BANGLE},
        "R-3": {"net_weight": Decimal(2), "purity": Purity.GOLD_18K},
        "R-4": {"net_weight": Decimal(9), "active": False},
    }
    for design_no, fields in fields_by_number.items():
        await insert_design(database, design_no, collection_ids=[collection.id], **fields)


@pytest.mark.usefixtures("designs")
@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["R-3", "B-2", "R-1"]),
        ({"sort": "weightAsc"}, ["R-3", "R-1", "B-2"]),
        ({"sort": "weightDesc"}, ["B-2", "R-1", "R-3"]),
        ({"category": "ring"}, ["R-3", "R-1"]),
        ({"category": "ring", "purity": "22K"}, ["R-1"]),
        ({"isNewArrival": True}, ["R-3", "B-2"]),
        ({"active": False}, []),
    ],
)
async def test_buyer_filters_and_sorts_active_designs(
    buyer: SignedInUser, scope: dict[str, str], parameters: dict[str, Any], expected: list[str]
) -> None:
    assert await list_design_numbers(buyer.client, limit=2, **scope, **parameters) == expected


@pytest.mark.usefixtures("designs")
async def test_admin_filters_by_active(admin: SignedInUser, scope: dict[str, str]) -> None:
    assert len(await list_design_numbers(admin.client, **scope)) == 4
    assert await list_design_numbers(admin.client, active=False, **scope) == ["R-4"]


@pytest.mark.parametrize("sort", ["newest", "weightAsc", "weightDesc"])
async def test_design_added_between_pages_neither_repeats_nor_hides_another(
    buyer: SignedInUser,
    database: Database,
    collection: Collection,
    scope: dict[str, str],
    sort: str,
) -> None:
    expected = [f"R-{index}" for index in range(45)]
    await insert_designs(
        database,
        [
            build_design(design_no, collection_ids=[collection.id], created_at=CREATED_AT)
            for design_no in expected
        ],
    )
    parameters: dict[str, Any] = {"sort": sort, "limit": 20, **scope}
    first_page = (await buyer.client.get("/designs", params=parameters)).json()
    await insert_design(database, "NEW-1", collection_ids=[collection.id])

    listed = [design["designNo"] for design in first_page["items"]]
    listed += await list_design_numbers(buyer.client, cursor=first_page["nextCursor"], **parameters)

    assert sorted(number for number in listed if number != "NEW-1") == sorted(expected)


async def test_collection_lists_a_design_by_its_edited_values(
    admin: SignedInUser, database: Database, collection: Collection
) -> None:
    other_collection = await insert_collection(database, "Temple Gold")
    design = await insert_design(database, collection_ids=[collection.id])
    changes = {"collectionIds": [str(other_collection.id)], "purity": "18K"}

    await admin.client.patch(f"/designs/{design.id}", json=changes)

    assert await list_design_numbers(admin.client, collectionId=collection.id) == []
    assert await list_design_numbers(
        admin.client, collectionId=other_collection.id, purity="18K"
    ) == ["R-101"]


@pytest.mark.usefixtures("designs")
@pytest.mark.parametrize(
    ("changes", "parameters", "expected"),
    [
        ({"name": "Slim Band"}, {}, ["R-3", "B-2", "R-1"]),
        ({"netWeight": 1}, {"sort": "weightAsc"}, ["B-2", "R-3", "R-1"]),
        ({"category": "chain"}, {"category": "chain"}, ["B-2"]),
        ({"purity": "925"}, {"purity": "925"}, ["B-2"]),
        ({"isNewArrival": False}, {"isNewArrival": True}, ["R-3"]),
    ],
)
async def test_collection_follows_each_edited_column(
    admin: SignedInUser,
    collection: Collection,
    changes: dict[str, Any],
    parameters: dict[str, Any],
    expected: list[str],
) -> None:
    (design,) = (await admin.client.get("/designs", params={"q": "B-2"})).json()["items"]

    await admin.client.patch(f"/designs/{design['id']}", json=changes)

    assert expected == await list_design_numbers(
        admin.client, collectionId=collection.id, active=True, **parameters
    )


@pytest.mark.parametrize("query", ["", "r101"])
async def test_inactive_collection_is_empty_for_buyers(
    admin: SignedInUser, buyer: SignedInUser, database: Database, query: str
) -> None:
    collection = await insert_collection(database, active=False)
    await insert_design(database, collection_ids=[collection.id])

    assert await list_design_numbers(buyer.client, collectionId=collection.id, q=query) == []
    assert await list_design_numbers(admin.client, collectionId=collection.id, q=query) == ["R-101"]


@pytest.mark.usefixtures("designs")
async def test_cursor_of_another_sort_is_refused(buyer: SignedInUser) -> None:
    cursor = (await buyer.client.get("/designs", params={"limit": 1})).json()["nextCursor"]

    response = await buyer.client.get("/designs", params={"sort": "weightAsc", "cursor": cursor})

    assert list(response.json()["fields"]) == ["cursor"]


@pytest.mark.usefixtures("designs")
async def test_page_takes_one_query_after_authentication(
    buyer: SignedInUser, scope: dict[str, str], record_queries: RecordQueries
) -> None:
    with record_queries() as statements:
        await buyer.client.get("/designs", params=scope)

    assert len(statements) == 2
