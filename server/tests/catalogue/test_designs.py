import asyncio
from decimal import Decimal
from typing import Any
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlalchemy.exc import IntegrityError

from karatline.database import Database
from tests.catalogue.support import DESIGN_BODY, list_design_numbers
from tests.support.catalogue import insert_collection, insert_design
from tests.support.images import upload_image
from tests.support.users import SignedInUser

UNKNOWN_IMAGE_URL = f"/media/{'0' * 32}.jpg"


async def test_new_design_is_an_active_new_arrival(admin: SignedInUser) -> None:
    response = await admin.client.post("/designs", json=DESIGN_BODY)

    assert response.status_code == 201
    expected = DESIGN_BODY | {"active": True, "isNewArrival": True, "thumbnailUrl": None}
    assert expected.items() <= response.json().items()


async def test_design_number_is_trimmed_and_uppercased(admin: SignedInUser) -> None:
    response = await admin.client.post("/designs", json=DESIGN_BODY | {"designNo": " r-101 "})

    assert response.json()["designNo"] == "R-101"


async def test_repeated_sizes_and_collections_are_stored_once(
    admin: SignedInUser, database: Database
) -> None:
    collection_id = str((await insert_collection(database)).id)
    body = DESIGN_BODY | {"sizes": ["14", " 12", "14"], "collectionIds": [collection_id] * 2}

    design = (await admin.client.post("/designs", json=body)).json()

    assert (design["sizes"], design["collectionIds"]) == (["14", "12"], [collection_id])


async def test_concurrent_creations_of_one_number_store_one_design(admin: SignedInUser) -> None:
    responses = await asyncio.gather(
        *(admin.client.post("/designs", json=DESIGN_BODY) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_renumbering_to_a_used_number_is_refused(
    admin: SignedInUser, database: Database
) -> None:
    await insert_design(database, "R-101")
    design = await insert_design(database, "R-102")

    response = await admin.client.patch(f"/designs/{design.id}", json={"designNo": "r-101"})

    assert response.status_code == 409
    assert response.json()["code"] == "design_no_exists"
    assert "designNo" in response.json()["fields"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("designNo", "---"),
        ("designNo", "R\n1"),
        ("designNo", "ß" * 30),
        ("name", "  "),
        ("name", "a\x00b"),
        ("category", "watch"),
        ("netWeight", 0),
        ("netWeight", 4.201),
        ("netWeight", 1.0005),
        ("grossWeight", 50_001),
        ("makingCharge", -1),
        ("makingCharge", 10_000_001),
        ("collectionIds", [str(uuid4())]),
        ("imageUrls", [UNKNOWN_IMAGE_URL]),
        ("imageUrls", [f"/media/{index:032}.jpg" for index in range(9)]),
    ],
)
async def test_invalid_field_is_named_and_stores_nothing(
    admin: SignedInUser, field_name: str, value: Any
) -> None:
    response = await admin.client.post("/designs", json=DESIGN_BODY | {field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]
    assert await list_design_numbers(admin.client) == []


async def test_surplus_zeros_of_a_number_are_dropped(admin: SignedInUser) -> None:
    body = DESIGN_BODY | {"makingCharge": "1." + "0" * 20_000}

    assert (await admin.client.post("/designs", json=body)).json()["makingCharge"] == 1


async def test_image_of_another_server_is_refused(admin: SignedInUser) -> None:
    body = DESIGN_BODY | {"imageUrls": ["https://example.com/ring.jpg"]}

    response = await admin.client.post("/designs", json=body)

    assert list(response.json()["fields"]) == ["imageUrls.0"]


async def test_update_changes_only_the_given_fields(admin: SignedInUser) -> None:
    design = (await admin.client.post("/designs", json=DESIGN_BODY)).json()

    response = await admin.client.patch(f"/designs/{design['id']}", json={"name": "Slim Band"})

    assert response.json() == design | {"name": "Slim Band"}


async def test_gross_weight_cannot_drop_below_the_stored_net_weight(
    admin: SignedInUser, database: Database
) -> None:
    design = await insert_design(database)

    response = await admin.client.patch(f"/designs/{design.id}", json={"grossWeight": 3.999})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["netWeight"]


@pytest.mark.parametrize("body", [{}, {"name": "Slim Band"}])
async def test_update_of_unknown_design_is_not_found(
    admin: SignedInUser, body: dict[str, str]
) -> None:
    response = await admin.client.patch(f"/designs/{uuid4()}", json=body)

    assert response.status_code == 404


async def test_thumbnail_follows_the_first_image(admin: SignedInUser, client: AsyncClient) -> None:
    urls = [await upload_image(admin.client, color) for color in ("gold", "silver")]
    design = (await admin.client.post("/designs", json=DESIGN_BODY | {"imageUrls": urls})).json()

    response = await admin.client.patch(f"/designs/{design['id']}", json={"imageUrls": urls[::-1]})

    thumbnail_url = response.json()["thumbnailUrl"]
    assert thumbnail_url == urls[1].replace("/media/", "/media/thumbnails/")
    assert (await client.get(thumbnail_url)).status_code == 200


async def test_inactive_design_is_visible_only_to_admins(
    admin: SignedInUser, buyer: SignedInUser, database: Database
) -> None:
    design = await insert_design(database, active=False)

    assert (await buyer.client.get(f"/designs/{design.id}")).status_code == 404
    assert (await admin.client.get(f"/designs/{design.id}")).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"design_no": "r-101"},
        {"net_weight": Decimal(0)},
        {"gross_weight": Decimal(1)},
        {"making_charge": Decimal(-1)},
        {"image_urls": [UNKNOWN_IMAGE_URL] * 9},
        {"collection_ids": [uuid4()]},
    ],
)
async def test_database_refuses_an_invalid_design(
    database: Database, fields: dict[str, Any]
) -> None:
    with pytest.raises(IntegrityError):
        await insert_design(database, **fields)
