import pytest

from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


async def test_get_me_returns_the_profile_in_one_query(
    buyer: SignedInUser, record_queries: RecordQueries
) -> None:
    with record_queries() as statements:
        response = await buyer.client.get("/me")

    assert response.json()["email"] == buyer.user.email
    assert "passwordHash" not in response.json()
    assert len(statements) == 1


async def test_update_changes_only_the_given_fields(buyer: SignedInUser) -> None:
    await buyer.client.patch("/me", json={"contactName": " प्रिया शाह ", "taxId": "27aapfu0939f1zv"})

    profile = (await buyer.client.get("/me")).json()
    assert profile["contactName"] == "प्रिया शाह"
    assert profile["taxId"] == "27AAPFU0939F1ZV"
    assert profile["businessName"] == buyer.user.business_name


async def test_update_never_writes_role_active_or_email(buyer: SignedInUser) -> None:
    expected = (await buyer.client.get("/me")).json()

    await buyer.client.patch(
        "/me",
        json={"role": "admin", "active": False, "email": "a@b.com", "mustChangePassword": True},
    )

    assert (await buyer.client.get("/me")).json() == expected


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("9820012345", "+91 98200 12345"),
        ("098200 12345", "+91 98200 12345"),
        ("+91 98200-12345", "+91 98200 12345"),
        ("९८२००१२३४५", "+91 98200 12345"),
        ("+971 50 123 4567", "+971 50 123 4567"),
        ("", ""),
    ],
)
async def test_phone_is_normalized(buyer: SignedInUser, typed: str, expected: str) -> None:
    response = await buyer.client.patch("/me", json={"phone": typed})

    assert response.json()["phone"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "12345"),
        ("phone", "call me"),
        ("businessName", "  "),
        ("businessName", None),
        ("contactName", "a\x00b"),
        ("deliveryAddress", "x" * 501),
    ],
)
async def test_invalid_field_is_named_and_nothing_changes(
    buyer: SignedInUser, field: str, value: str | None
) -> None:
    response = await buyer.client.patch("/me", json={"taxId": "NEW", field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
    assert (await buyer.client.get("/me")).json()["taxId"] == ""
