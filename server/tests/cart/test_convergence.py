"""Two phones edit one cart while requests are delayed and responses are lost."""

from dataclasses import dataclass, field
from random import Random

import pytest

from tests.support.ordering import Json, build_edit, create_design, edit_cart
from tests.support.users import SignedInUser

SIZES = ["12", "14", "16"]
EDIT_COUNT = 16
# The edits lie an hour apart, so the time that the test itself takes cannot reorder them.
SECONDS_BETWEEN_EDITS = 3600


@dataclass
class Phone:
    queue: list[Json] = field(default_factory=list)
    last_edit_id_by_size: dict[str, str] = field(default_factory=dict)

    def enqueue_edit(self, design_id: str, size: str, qty: int, age_seconds: int) -> None:
        edit = build_edit(
            design_id,
            size=size,
            age_seconds=age_seconds,
            followsEditId=self.last_edit_id_by_size.get(size),
            **({"qty": qty} if qty else {"isRemoved": True}),
        )
        self.last_edit_id_by_size[size] = edit["editId"]
        self.queue.append(edit)


def get_qty_by_size(cart: Json) -> dict[str, int]:
    return {line["size"]: line["qty"] for line in cart["lines"]}


@pytest.mark.parametrize("seed", range(12))
async def test_phones_converge_on_the_latest_edit_of_each_line(
    buyer: SignedInUser, admin: SignedInUser, seed: int
) -> None:
    random = Random(seed)
    design_id = await create_design(admin, sizes=SIZES)
    phones = [Phone(), Phone()]
    delayed_batches: list[list[Json]] = []
    latest_qty_by_size: dict[str, int] = {}

    for index in range(EDIT_COUNT):
        size, qty = random.choice(SIZES), random.choice([0, index + 1, index + 1])
        age_seconds = (EDIT_COUNT - index) * SECONDS_BETWEEN_EDITS
        random.choice(phones).enqueue_edit(design_id, size, qty, age_seconds)
        latest_qty_by_size[size] = qty

        phone = random.choice(phones)
        outcome = random.choice(["offline", "request_delayed", "response_lost", "acknowledged"])
        if outcome == "request_delayed":
            delayed_batches.append(list(phone.queue))
        elif outcome != "offline":
            await edit_cart(buyer, *phone.queue)
        if outcome == "acknowledged":
            phone.queue.clear()

    remaining_batches = delayed_batches + [phone.queue for phone in phones]
    random.shuffle(remaining_batches)
    for batch in remaining_batches:
        await edit_cart(buyer, *batch)

    expected = {size: qty for size, qty in latest_qty_by_size.items() if qty}
    for phone in phones:
        assert get_qty_by_size(await edit_cart(buyer, *phone.queue)) == expected
