from uuid import uuid4

import pytest
from httpx import AsyncClient

from tests.support.users import CreateUser, SignedInUser, log_in

NEW_BUYER = {
    "businessName": "Verma Ornaments",
    "contactName": "Anil Verma",
    "email": "Buyer@Example.com",
    "temporaryPassword": "temporary-1234",
}


async def test_new_buyer_signs_in_and_must_change_the_password(
    admin: SignedInUser, client: AsyncClient
) -> None:
    created = await admin.client.post("/buyers", json=NEW_BUYER)

    user = (await log_in(client, "buyer@example.com ", "temporary-1234")).json()["user"]

    assert created.status_code == 201
    assert user["id"] == created.json()["id"]
    assert (user["role"], user["mustChangePassword"]) == ("buyer", True)


async def test_email_in_another_letter_case_is_refused(admin: SignedInUser) -> None:
    await admin.client.post("/buyers", json=NEW_BUYER)

    response = await admin.client.post("/buyers", json=NEW_BUYER | {"email": "BUYER@example.com"})

    assert (response.status_code, response.json()["code"]) == (409, "email_exists")
    assert "email" in response.json()["fields"]


async def test_password_of_80_bytes_is_refused_for_its_length(admin: SignedInUser) -> None:
    response = await admin.client.post("/buyers", json=NEW_BUYER | {"temporaryPassword": "é" * 40})

    assert response.status_code == 422
    assert "72 bytes" in response.json()["fields"]["temporaryPassword"]


async def test_pages_list_each_buyer_once_by_name(
    admin: SignedInUser, create_user: CreateUser
) -> None:
    for name in ["b", "A", "C", "b", "b"]:
        await create_user(business_name=name)

    first_page = (await admin.client.get("/buyers", params={"limit": 3})).json()
    last_page = (
        await admin.client.get("/buyers", params={"limit": 3, "cursor": first_page["nextCursor"]})
    ).json()

    items = first_page["items"] + last_page["items"]
    assert [item["businessName"] for item in items] == ["A", "b", "b", "b", "C"]
    assert len({item["id"] for item in items}) == 5
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("verma", 1), ("ANIL@", 1), ("9820012345", 1), ("98200 12", 1), ("%", 0), ("_", 0), ("\\", 0)],
)
async def test_search_matches_text_literally(
    admin: SignedInUser, create_user: CreateUser, query: str, expected_count: int
) -> None:
    await create_user(business_name="Verma", email="anil@example.com", phone="+91 98200 12345")
    await create_user(email="priya@example.com")

    response = await admin.client.get("/buyers", params={"q": query})

    assert len(response.json()["items"]) == expected_count


async def test_admin_and_unknown_ids_are_not_buyers(admin: SignedInUser) -> None:
    assert (await admin.client.get(f"/buyers/{uuid4()}")).status_code == 404
    assert (await admin.client.patch(f"/buyers/{admin.id}", json={})).status_code == 404


@pytest.mark.parametrize(
    "change", [{"email": "new@example.com"}, {"temporaryPassword": "temporary-1234"}]
)
async def test_new_email_or_password_revokes_sessions(
    admin: SignedInUser, buyer: SignedInUser, change: dict[str, str]
) -> None:
    await admin.client.patch(f"/buyers/{buyer.id}", json=change)

    assert (await buyer.client.get("/me")).status_code == 401


async def test_resending_the_same_email_keeps_sessions(
    admin: SignedInUser, buyer: SignedInUser
) -> None:
    body = {"email": buyer.user.email.upper(), "contactName": "Nita Shah"}

    await admin.client.patch(f"/buyers/{buyer.id}", json=body)

    assert (await buyer.client.get("/me")).json()["contactName"] == "Nita Shah"


async def test_taken_email_changes_nothing(
    admin: SignedInUser, buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    response = await admin.client.patch(
        f"/buyers/{buyer.id}", json={"email": other_buyer.user.email}
    )

    assert response.json()["code"] == "email_exists"
    assert (await buyer.client.get("/me")).json()["email"] == buyer.user.email


async def test_generated_passwords_differ_and_are_accepted(admin: SignedInUser) -> None:
    first = (await admin.client.post("/buyers/temporary-password")).json()
    second = (await admin.client.post("/buyers/temporary-password")).json()

    assert first != second
    assert (await admin.client.post("/buyers", json=NEW_BUYER | first)).status_code == 201
