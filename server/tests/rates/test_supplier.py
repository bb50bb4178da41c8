import pytest

from tests.support.users import SignedInUser

DEFAULTS = {"name": "", "phone": "", "currency": "INR", "defaultMakingType": "perGram"}


async def test_installation_starts_with_rupees_and_making_per_gram(buyer: SignedInUser) -> None:
    assert (await buyer.client.get("/supplier")).json() == DEFAULTS


async def test_updates_keep_the_other_fields(admin: SignedInUser, buyer: SignedInUser) -> None:
    for body in ({"name": "Mehta Gold"}, {}, {"phone": "98200 12345", "currency": "AED"}):
        await admin.client.patch("/supplier", json=body)

    expected = DEFAULTS | {"name": "Mehta Gold", "phone": "+91 98200 12345", "currency": "AED"}
    assert (await buyer.client.get("/supplier")).json() == expected


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", ""), ("phone", "12"), ("currency", "rupee"), ("defaultMakingType", None)],
)
async def test_invalid_field_is_named(admin: SignedInUser, field_name: str, value: object) -> None:
    response = await admin.client.patch("/supplier", json={field_name: value})

    assert list(response.json()["fields"]) == [field_name]
