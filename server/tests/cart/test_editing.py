import asyncio
from typing import Any
from uuid import uuid4

import pytest

from karatline.database import Database
from tests.support.ordering import (
    Json,
    build_edit,
    create_design,
    edit_cart,
    get_cart,
    get_rejection_codes,
    insert_numbered_designs,
    place_order,
    send_edits,
    update_design,
)
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


def get_quantities(cart: Json) -> list[int]:
    return [line["qty"] for line in cart["lines"]]


async def test_lines_stay_in_the_order_first_added(
    buyer: SignedInUser, admin: SignedInUser
) -> None:
    design_id = await create_design(admin, sizes=["12", "14", "16"])
    await edit_cart(buyer, *(build_edit(design_id, size=s, qty=1) for s in ("16", "12", "14")))
    await edit_cart(buyer, build_edit(design_id, size="16", isRemoved=True))

    cart = await edit_cart(
        buyer, build_edit(design_id, size="16", qty=1), build_edit(design_id, size="12", qty=5)
    )

    assert [line["size"] for line in cart["lines"]] == ["12", "14", "16"]


async def test_omitted_remark_is_kept(buyer: SignedInUser, design_id: str) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1, remark="Matte"))

    cart = await edit_cart(buyer, build_edit(design_id, qty=2))

    assert cart["lines"][0]["remark"] == "Matte"


async def test_removal_forgets_the_remark(buyer: SignedInUser, design_id: str) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1, remark="Matte"))
    await edit_cart(buyer, build_edit(design_id, isRemoved=True))

    cart = await edit_cart(buyer, build_edit(design_id, qty=2))

    assert cart["lines"][0]["remark"] == ""


async def test_older_edit_is_superseded(buyer: SignedInUser, design_id: str) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=5))
    older_edit = build_edit(design_id, qty=2, age_seconds=600)

    cart = await edit_cart(buyer, older_edit)

    assert get_quantities(cart) == [5]
    assert cart["rejectedEdits"] == [{"editId": older_edit["editId"], "code": "superseded"}]


async def test_older_edit_cannot_restore_a_removed_line(
    buyer: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, isRemoved=True))

    cart = await edit_cart(buyer, build_edit(design_id, qty=2, age_seconds=600))

    assert cart["lines"] == []


async def test_edit_dated_in_the_future_does_not_block_later_edits(
    buyer: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=5, age_seconds=-86400))

    assert get_quantities(await edit_cart(buyer, build_edit(design_id, qty=2))) == [2]


async def test_later_edit_in_the_batch_wins_a_tie(buyer: SignedInUser, design_id: str) -> None:
    cart = await edit_cart(buyer, build_edit(design_id, qty=5), build_edit(design_id, qty=2))

    assert get_quantities(cart) == [2]
    assert cart["rejectedEdits"] == []


async def test_edit_replaces_the_edit_that_it_follows(buyer: SignedInUser, design_id: str) -> None:
    slow_edit = build_edit(design_id, qty=5)
    await edit_cart(buyer, slow_edit)

    cart = await edit_cart(
        buyer, build_edit(design_id, qty=2, age_seconds=600, followsEditId=slow_edit["editId"])
    )

    assert get_quantities(cart) == [2]


async def test_following_an_edit_does_not_defeat_another_phone(
    buyer: SignedInUser, design_id: str
) -> None:
    first_edit = build_edit(design_id, qty=5)
    await edit_cart(buyer, first_edit)
    await edit_cart(buyer, build_edit(design_id, qty=7))

    cart = await edit_cart(
        buyer, build_edit(design_id, qty=2, age_seconds=600, followsEditId=first_edit["editId"])
    )

    assert get_quantities(cart) == [7]


async def test_repeated_edit_is_not_applied_again(buyer: SignedInUser, design_id: str) -> None:
    edit = build_edit(design_id, qty=5)
    await edit_cart(buyer, edit)
    await edit_cart(buyer, build_edit(design_id, qty=2))

    cart = await edit_cart(buyer, edit, edit)

    assert get_quantities(cart) == [2]
    assert cart["rejectedEdits"] == []


async def test_repeated_edit_is_reported_as_rejected_again(
    buyer: SignedInUser, admin: SignedInUser
) -> None:
    design_id = await create_design(admin, active=False)
    edit = build_edit(design_id, qty=1)
    await edit_cart(buyer, edit)
    await update_design(admin, design_id, active=True)

    cart = await edit_cart(buyer, edit)

    assert cart["lines"] == []
    assert get_rejection_codes(cart) == ["design_inactive"]


async def test_catalogue_rejects_single_edits_and_the_others_apply(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    sized_id = await create_design(admin, designNo="R-102", sizes=["12"])

    cart = await edit_cart(
        buyer,
        build_edit(uuid4(), qty=1),
        build_edit(sized_id, qty=1),
        build_edit(sized_id, size="13", qty=1),
        build_edit(design_id, size="12", qty=1),
        build_edit(sized_id, size="12", qty=9),
    )

    assert get_quantities(cart) == [9]
    assert get_rejection_codes(cart) == [
        "design_not_found",
        "size_required",
        "size_unavailable",
        "size_unavailable",
    ]


async def test_catalogue_never_blocks_a_removal(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1))
    await update_design(admin, design_id, active=False, sizes=["12"])

    cart = await edit_cart(
        buyer, build_edit(design_id, isRemoved=True), build_edit(uuid4(), isRemoved=True)
    )

    assert (cart["lines"], cart["rejectedEdits"]) == ([], [])


async def test_full_cart_takes_a_line_only_after_a_removal(
    buyer: SignedInUser, database: Database
) -> None:
    *design_ids, refused_id, added_id = await insert_numbered_designs(database, 502)
    await edit_cart(buyer, *(build_edit(design_id, qty=1) for design_id in design_ids))

    cart = await edit_cart(
        buyer,
        build_edit(refused_id, qty=1),
        build_edit(design_ids[0], qty=2),
        build_edit(design_ids[1], isRemoved=True),
        build_edit(added_id, qty=3),
    )

    assert get_rejection_codes(cart) == ["cart_full"]
    assert get_quantities(cart) == [2, *[1] * 498, 3]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"qty": 0},
        {"qty": 1000},
        {"qty": 1.5},
        {"qty": True},
        {"qty": 1, "isRemoved": True},
        {"qty": 1, "size": ""},
        {"qty": 1, "remark": "x" * 201},
        {"qty": 1, "remark": "\x00"},
        {"qty": 1, "editedAt": "2027-01-01T00:00:00"},
    ],
)
async def test_malformed_batch_changes_nothing(
    buyer: SignedInUser, design_id: str, fields: dict[str, Any]
) -> None:
    response = await send_edits(
        buyer, "/cart", build_edit(design_id, qty=1), build_edit(design_id, **fields)
    )

    assert response.status_code == 422
    assert all(name.startswith("edits.1") for name in response.json()["fields"])
    assert (await get_cart(buyer))["lines"] == []


async def test_batch_over_the_limit_names_it(buyer: SignedInUser) -> None:
    response = await send_edits(buyer, "/cart", *(build_edit(uuid4(), qty=1) for _ in range(501)))

    assert response.status_code == 422
    assert "500" in response.json()["fields"]["edits"]


async def test_edit_with_the_largest_age_applies(buyer: SignedInUser, design_id: str) -> None:
    edit = build_edit(design_id, qty=1, editedAt="1900-01-02T00:00:00Z")

    await buyer.client.patch("/cart", json={"sentAt": "8999-01-01T00:00:00Z", "edits": [edit]})

    assert get_quantities(await get_cart(buyer)) == [1]


async def test_twenty_concurrent_additions_give_twenty_lines(
    buyer: SignedInUser, database: Database
) -> None:
    edits = [
        build_edit(design_id, qty=1) for design_id in await insert_numbered_designs(database, 20)
    ]

    await asyncio.gather(*(edit_cart(buyer, edit) for edit in edits))

    assert len((await get_cart(buyer))["lines"]) == 20


async def test_offline_phone_cannot_restore_an_ordered_line(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    first_edit = build_edit(design_id, qty=1, age_seconds=900)
    await edit_cart(buyer, first_edit)
    offline_edit = build_edit(design_id, qty=3, age_seconds=600, followsEditId=first_edit["editId"])
    await place_order(buyer, design_id, age_seconds=800)
    await edit_cart(buyer, build_edit(await create_design(admin, designNo="R-102"), qty=1))

    cart = await edit_cart(buyer, offline_edit)

    assert [line["design"]["designNo"] for line in cart["lines"]] == ["R-102"]
    assert get_rejection_codes(cart) == ["superseded"]


async def test_stale_phone_cannot_restore_an_ordered_line_with_a_newer_edit(
    buyer: SignedInUser, design_id: str
) -> None:
    await place_order(buyer, design_id)

    cart = await edit_cart(
        buyer,
        build_edit(design_id, isRemoved=True, isExistingLine=True),
        build_edit(design_id, qty=3, isExistingLine=True),
    )

    assert cart["lines"] == []
    assert get_rejection_codes(cart) == ["superseded"]


async def test_ordered_design_can_be_added_and_edited_again(
    buyer: SignedInUser, design_id: str
) -> None:
    await place_order(buyer, design_id)
    await edit_cart(buyer, build_edit(design_id, qty=1))

    cart = await edit_cart(buyer, build_edit(design_id, qty=3, isExistingLine=True))

    assert get_quantities(cart) == [3]


@pytest.mark.parametrize("line_count", [1, 50])
async def test_query_counts_do_not_grow_with_the_lines(
    buyer: SignedInUser, database: Database, record_queries: RecordQueries, line_count: int
) -> None:
    design_ids = await insert_numbered_designs(database, line_count)

    with record_queries() as edit_statements:
        await edit_cart(buyer, *(build_edit(design_id, qty=1) for design_id in design_ids))
    with record_queries() as read_statements:
        await get_cart(buyer)

    assert (len(edit_statements), len(read_statements)) == (6, 2)
