import asyncio
from datetime import timedelta

import pytest
from httpx import AsyncClient, Response

from karatline.auth import tokens
from karatline.database import get_current_time
from tests.support.users import SignedInUser, get_bearer_header, log_in


async def refresh(client: AsyncClient, token_response: Response) -> Response:
    body = {"refreshToken": token_response.json()["refreshToken"]}
    return await client.post("/auth/refresh", json=body)


async def test_refresh_issues_a_working_access_token(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    response = await refresh(client, await log_in(client, buyer.user.email))

    assert (await client.get("/me", headers=get_bearer_header(response))).status_code == 200


async def test_lost_refresh_response_signs_nobody_out(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    login = await log_in(client, buyer.user.email)
    await refresh(client, login)

    retry = await refresh(client, login)

    assert (await refresh(client, retry)).status_code == 200


async def test_parallel_refreshes_all_succeed(client: AsyncClient, buyer: SignedInUser) -> None:
    login = await log_in(client, buyer.user.email)

    responses = await asyncio.gather(*(refresh(client, login) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}


async def test_refresh_token_expires_once_its_successor_is_used(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    login = await log_in(client, buyer.user.email)
    await refresh(client, await refresh(client, login))

    assert (await refresh(client, login)).status_code == 401


async def test_tokens_are_not_interchangeable(client: AsyncClient, buyer: SignedInUser) -> None:
    login = (await log_in(client, buyer.user.email)).json()

    as_access = await client.get(
        "/me", headers={"Authorization": f"Bearer {login['refreshToken']}"}
    )
    as_refresh = await client.post("/auth/refresh", json={"refreshToken": login["accessToken"]})

    assert (as_access.status_code, as_refresh.status_code) == (401, 401)


async def test_expired_access_token_is_refused(
    client: AsyncClient, buyer: SignedInUser, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))
    login = await log_in(client, buyer.user.email)

    assert (await client.get("/me", headers=get_bearer_header(login))).status_code == 401


async def test_access_token_expires_after_it_was_accepted(
    buyer: SignedInUser, monkeypatch: pytest.MonkeyPatch
) -> None:
    assert (await buyer.client.get("/me")).status_code == 200
    expiry_time = get_current_time() + tokens.ACCESS_TOKEN_LIFETIME

    monkeypatch.setattr(tokens, "get_current_time", lambda: expiry_time)

    assert (await buyer.client.get("/me")).status_code == 401


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic abc"])
async def test_malformed_authorization_is_refused(client: AsyncClient, header: bytes) -> None:
    response = await client.get("/me", headers={b"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_disabled_account_gets_403_on_refresh_and_on_calls(
    client: AsyncClient, buyer: SignedInUser, admin: SignedInUser
) -> None:
    login = await log_in(client, buyer.user.email)

    await admin.client.patch(f"/buyers/{buyer.id}", json={"active": False})

    for response in (await refresh(client, login), await buyer.client.get("/me")):
        assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_logout_revokes_both_tokens_of_one_session(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    login = await log_in(client, buyer.user.email)

    await client.post("/auth/logout", headers=get_bearer_header(login))

    assert (await client.get("/me", headers=get_bearer_header(login))).status_code == 401
    assert (await refresh(client, login)).status_code == 401
    assert (await buyer.client.get("/me")).status_code == 200
