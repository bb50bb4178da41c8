from uuid import uuid4

import pytest

from karatline.database import Database
from karatline.wishlist.models import MAX_ITEM_COUNT
from tests.support.ordering import (
    Json,
    build_edit,
    create_design,
    get_rejection_codes,
    insert_numbered_designs,
    read_json,
    send_edits,
    update_design,
)
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


async def edit_wishlist(buyer: SignedInUser, *edits: Json) -> Json:
    return read_json(await send_edits(buyer, "/wishlist", *edits))


async def list_items(buyer: SignedInUser) -> list[Json]:
    items: list[Json] = read_json(await buyer.client.get("/wishlist"))["items"]
    return items


async def test_items_are_listed_newest_first(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    newer_id = await create_design(admin, designNo="R-102")

    await edit_wishlist(buyer, build_edit(newer_id), build_edit(design_id, age_seconds=600))

    assert [item["design"]["designNo"] for item in await list_items(buyer)] == ["R-102", "R-101"]


async def test_adding_again_keeps_the_first_time(buyer: SignedInUser, design_id: str) -> None:
    first = await edit_wishlist(buyer, build_edit(design_id))

    assert (await edit_wishlist(buyer, build_edit(design_id)))["items"] == first["items"]


async def test_older_edit_cannot_restore_a_removed_item(
    buyer: SignedInUser, design_id: str
) -> None:
    await edit_wishlist(buyer, build_edit(design_id, isRemoved=True))

    wishlist = await edit_wishlist(buyer, build_edit(design_id, age_seconds=600))

    assert wishlist["items"] == []
    assert get_rejection_codes(wishlist) == ["superseded"]


async def test_edit_replaces_the_edit_that_it_follows(buyer: SignedInUser, design_id: str) -> None:
    slow_edit = build_edit(design_id)
    await edit_wishlist(buyer, slow_edit)

    await edit_wishlist(
        buyer,
        build_edit(design_id, isRemoved=True, age_seconds=600, followsEditId=slow_edit["editId"]),
    )

    assert await list_items(buyer) == []


async def test_repeated_edit_is_not_applied_again(buyer: SignedInUser, design_id: str) -> None:
    edit = build_edit(design_id)
    await edit_wishlist(buyer, edit, build_edit(design_id, isRemoved=True))

    assert await edit_wishlist(buyer, edit) == {"items": [], "rejectedEdits": []}


async def test_unknown_and_inactive_designs_are_rejected(
    buyer: SignedInUser, admin: SignedInUser
) -> None:
    inactive_id = await create_design(admin, active=False)

    wishlist = await edit_wishlist(buyer, build_edit(uuid4()), build_edit(inactive_id))

    assert get_rejection_codes(wishlist) == ["design_not_found", "design_inactive"]


async def test_deactivated_design_stays_until_it_is_removed(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    await edit_wishlist(buyer, build_edit(design_id))
    await update_design(admin, design_id, active=False)
    assert [item["design"]["active"] for item in await list_items(buyer)] == [False]

    await edit_wishlist(buyer, build_edit(design_id, isRemoved=True))

    assert await list_items(buyer) == []


async def test_buyers_have_separate_wishlists(
    buyer: SignedInUser, other_buyer: SignedInUser, design_id: str
) -> None:
    await edit_wishlist(buyer, build_edit(design_id))

    assert await list_items(other_buyer) == []


@pytest.mark.parametrize("item_count", [1, 50])
async def test_query_count_does_not_grow_with_the_items(
    buyer: SignedInUser, database: Database, record_queries: RecordQueries, item_count: int
) -> None:
    design_ids = await insert_numbered_designs(database, item_count)

    with record_queries() as statements:
        await edit_wishlist(buyer, *map(build_edit, design_ids))

    assert len(statements) == 6


async def test_full_wishlist_takes_a_design_only_after_a_removal(
    buyer: SignedInUser, database: Database
) -> None:
    *saved_ids, refused_id, accepted_id = await insert_numbered_designs(
        database, MAX_ITEM_COUNT + 2
    )
    await edit_wishlist(buyer, *map(build_edit, saved_ids))

    wishlist = await edit_wishlist(
        buyer,
        build_edit(refused_id),
        build_edit(saved_ids[0], isRemoved=True),
        build_edit(accepted_id),
    )

    assert get_rejection_codes(wishlist) == ["wishlist_full"]
    assert {item["designId"] for item in wishlist["items"]} == {*saved_ids[1:], accepted_id}
