import asyncio
from uuid import uuid4

import pytest

from karatline.database import Database
from tests.catalogue.support import DESIGN_BODY
from tests.support.catalogue import build_design, insert_collection, insert_design, insert_designs
from tests.support.images import upload_image
from tests.support.users import SignedInUser


async def get_design_counts(user: SignedInUser) -> dict[str, int]:
    collections = (await user.client.get("/collections")).json()
    return {collection["name"]: collection["designCount"] for collection in collections}


async def list_names(user: SignedInUser) -> list[str]:
    return list(await get_design_counts(user))


async def test_new_collection_comes_last(admin: SignedInUser) -> None:
    for name in ("Temple Gold", "Bridal Heritage"):
        await admin.client.post("/collections", json={"name": name})

    assert await list_names(admin) == ["Temple Gold", "Bridal Heritage"]


async def test_name_is_unique_in_any_letter_case(admin: SignedInUser, database: Database) -> None:
    await insert_collection(database, "Temple Gold")

    response = await admin.client.post("/collections", json={"name": "temple gold"})

    assert (response.status_code, list(response.json()["fields"])) == (409, ["name"])


async def test_cover_has_a_thumbnail_and_can_be_removed(admin: SignedInUser) -> None:
    body = {"name": "Temple Gold", "coverImageUrl": await upload_image(admin.client)}
    collection = (await admin.client.post("/collections", json=body)).json()
    assert (await admin.client.get(collection["coverThumbnailUrl"])).status_code == 200

    response = await admin.client.patch(
        f"/collections/{collection['id']}", json={"coverImageUrl": None}
    )

    assert response.json() == collection | {"coverImageUrl": None, "coverThumbnailUrl": None}


async def test_cover_must_be_an_uploaded_image(admin: SignedInUser) -> None:
    body = {"name": "Temple Gold", "coverImageUrl": f"/media/{'0' * 32}.jpg"}

    response = await admin.client.post("/collections", json=body)

    assert list(response.json()["fields"]) == ["coverImageUrl"]


@pytest.mark.parametrize("body", [{}, {"active": False}])
async def test_update_of_unknown_collection_is_not_found(
    admin: SignedInUser, body: dict[str, bool]
) -> None:
    assert (await admin.client.patch(f"/collections/{uuid4()}", json=body)).status_code == 404


async def test_inactive_collection_is_listed_only_for_admins(
    admin: SignedInUser, buyer: SignedInUser, database: Database
) -> None:
    collection = await insert_collection(database, "Temple Gold")

    await admin.client.patch(f"/collections/{collection.id}", json={"active": False})

    assert (await list_names(buyer), await list_names(admin)) == ([], ["Temple Gold"])


async def test_reordering_changes_what_buyers_see(
    admin: SignedInUser, buyer: SignedInUser, database: Database
) -> None:
    ids = [str((await insert_collection(database, name)).id) for name in "ABC"]

    await admin.client.put("/collection-order", json={"collectionIds": [ids[2], ids[0], ids[1]]})

    assert await list_names(buyer) == ["C", "A", "B"]


async def test_reordering_an_outdated_list_is_refused(
    admin: SignedInUser, database: Database
) -> None:
    ids = [str((await insert_collection(database, name)).id) for name in "AB"]

    response = await admin.client.put("/collection-order", json={"collectionIds": ids[1:]})

    assert response.json()["code"] == "collections_changed"


async def test_design_count_excludes_inactive_designs(
    admin: SignedInUser, database: Database
) -> None:
    ids = [(await insert_collection(database, "A")).id]
    design, *_ = await insert_designs(
        database,
        [build_design(f"R-{index}", collection_ids=ids, active=index < 2) for index in range(3)],
    )
    assert await get_design_counts(admin) == {"A": 2}

    await admin.client.patch(f"/designs/{design.id}", json={"active": False})

    assert await get_design_counts(admin) == {"A": 1}


async def test_design_count_survives_an_unrelated_edit(
    admin: SignedInUser, database: Database
) -> None:
    design = await insert_design(
        database, collection_ids=[(await insert_collection(database, "A")).id]
    )

    await admin.client.patch(f"/designs/{design.id}", json={"makingCharge": 550})

    assert await get_design_counts(admin) == {"A": 1}


async def test_design_count_follows_a_move(admin: SignedInUser, database: Database) -> None:
    source, target = [await insert_collection(database, name) for name in "AB"]
    design = await insert_design(database, collection_ids=[source.id])

    await admin.client.patch(f"/designs/{design.id}", json={"collectionIds": [str(target.id)]})

    assert await get_design_counts(admin) == {"A": 0, "B": 1}


async def test_design_count_is_exact_after_concurrent_writes(
    admin: SignedInUser, database: Database
) -> None:
    ids = [str((await insert_collection(database, name)).id) for name in "AB"]
    bodies = [DESIGN_BODY | {"designNo": f"R-{index}", "collectionIds": ids} for index in range(12)]

    await asyncio.gather(*(admin.client.post("/designs", json=body) for body in bodies))

    assert await get_design_counts(admin) == {"A": 12, "B": 12}
