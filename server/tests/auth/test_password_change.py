import pytest
from httpx import AsyncClient, Response

from tests.support.users import PASSWORD, CreateUser, SignedInUser, get_bearer_header, log_in

NEW_PASSWORD = "a new password"


async def change_password(
    user: SignedInUser, current_password: str | None = PASSWORD, new_password: str = NEW_PASSWORD
) -> Response:
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await user.client.post("/me/password", json=body)


async def test_change_replaces_a_temporary_password(
    client: AsyncClient, create_user: CreateUser
) -> None:
    buyer = await create_user(must_change_password=True)

    await change_password(buyer, current_password=None)

    assert (await log_in(client, buyer.user.email)).status_code == 401
    login = await log_in(client, buyer.user.email, NEW_PASSWORD)
    assert login.json()["user"]["mustChangePassword"] is False


async def test_change_revokes_only_the_other_sessions(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    other_device = get_bearer_header(await log_in(client, buyer.user.email))

    await change_password(buyer)

    assert (await client.get("/me", headers=other_device)).status_code == 401
    assert (await buyer.client.get("/me")).status_code == 200


@pytest.mark.parametrize("current_password", ["wrong", None])
async def test_wrong_or_missing_current_password_is_a_field_error(
    buyer: SignedInUser, current_password: str | None
) -> None:
    response = await change_password(buyer, current_password)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["currentPassword"]


async def test_unchanged_password_is_refused(buyer: SignedInUser) -> None:
    response = await change_password(buyer, new_password=PASSWORD)

    assert list(response.json()["fields"]) == ["newPassword"]


async def test_guessing_the_current_password_is_throttled(buyer: SignedInUser) -> None:
    for _ in range(10):
        await change_password(buyer, current_password="wrong")

    assert (await change_password(buyer)).status_code == 429
