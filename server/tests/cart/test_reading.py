from typing import Any

import pytest

from tests.support.ordering import (
    build_edit,
    create_design,
    edit_cart,
    get_cart,
    set_rate,
    update_design,
)
from tests.support.users import SignedInUser

TOTAL_FIELDS = ("totalPieces", "totalGross", "totalNet", "totalAmount")


async def test_empty_cart_has_zero_totals(buyer: SignedInUser) -> None:
    cart = await get_cart(buyer)

    assert cart["lines"] == []
    assert [cart[name] for name in TOTAL_FIELDS] == [0, 0, 0, 0]


async def test_cart_is_priced_at_the_current_rate(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=2))
    await set_rate(admin, 6100)

    cart = await get_cart(buyer)

    assert [cart[name] for name in TOTAL_FIELDS] == [2, 8.5, 8, 52800]
    assert cart["lines"][0]["design"]["designNo"] == "R-101"


async def test_total_is_the_sum_of_rounded_lines(buyer: SignedInUser, admin: SignedInUser) -> None:
    await set_rate(admin, 6001)
    design_id = await create_design(admin, netWeight=1.005, sizes=["12", "14"])

    cart = await edit_cart(
        buyer, build_edit(design_id, size="12", qty=1), build_edit(design_id, size="14", qty=1)
    )

    assert [line["lineAmount"] for line in cart["lines"]] == [6533.51, 6533.51]
    assert cart["totalAmount"] == 13067.02


async def test_line_without_a_rate_has_no_amount(buyer: SignedInUser, admin: SignedInUser) -> None:
    cart = await edit_cart(buyer, build_edit(await create_design(admin), qty=1))

    assert cart["lines"][0]["errorCode"] == "rate_missing"
    assert cart["lines"][0]["lineAmount"] is None
    assert cart["totalAmount"] is None


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"active": False}, "design_inactive"), ({"sizes": ["12"]}, "size_unavailable")],
)
async def test_line_is_flagged_after_a_catalogue_change(
    buyer: SignedInUser,
    admin: SignedInUser,
    design_id: str,
    changes: dict[str, Any],
    expected_code: str,
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1))
    await update_design(admin, design_id, **changes)

    assert (await get_cart(buyer))["lines"][0]["errorCode"] == expected_code


@pytest.mark.parametrize(
    "changes",
    [
        {"netWeight": 4.001},
        {"grossWeight": 5},
        {"makingCharge": 501},
        {"makingType": "perPiece"},
        {"purity": "18K"},
        {"designNo": "R-102"},
    ],
)
async def test_revision_covers_the_design(
    buyer: SignedInUser, admin: SignedInUser, design_id: str, changes: dict[str, Any]
) -> None:
    await set_rate(admin, 6000, purity="18K")
    cart = await edit_cart(buyer, build_edit(design_id, qty=1))

    await update_design(admin, design_id, **changes)

    assert (await get_cart(buyer))["revision"] != cart["revision"]


async def test_revision_covers_the_remark_the_address_and_the_currency(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    carts = [await edit_cart(buyer, build_edit(design_id, qty=1))]
    carts.append(await edit_cart(buyer, build_edit(design_id, qty=1, remark="Matte")))
    await buyer.client.patch("/me", json={"deliveryAddress": "14 Station Road"})
    carts.append(await get_cart(buyer))
    await admin.client.patch("/supplier", json={"currency": "AED"})
    carts.append(await get_cart(buyer))

    assert len({cart["revision"] for cart in carts}) == 4


async def test_revision_ignores_a_rate_that_no_line_uses(
    buyer: SignedInUser, admin: SignedInUser, design_id: str
) -> None:
    edited_cart = await edit_cart(buyer, build_edit(design_id, qty=1))

    await set_rate(admin, 92.5, purity="925")

    cart = await get_cart(buyer)
    assert cart["revision"] == edited_cart["revision"]
    assert len(cart["rates"]) == 2


async def test_buyers_have_separate_carts(
    buyer: SignedInUser, other_buyer: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1))

    assert (await get_cart(other_buyer))["lines"] == []
