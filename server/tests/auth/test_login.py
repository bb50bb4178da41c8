import asyncio
from datetime import timedelta
from unittest.mock import Mock

import bcrypt
import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlmodel import update

from karatline.application import create_app
from karatline.auth.models import ThrottledAttempt
from karatline.database import Database, get_current_time
from karatline.settings import Settings
from tests.support.recorders import RecordingMailer
from tests.support.users import CreateUser, SignedInUser, get_bearer_header, log_in


def create_client_at(app: FastAPI, address: str) -> AsyncClient:
    return AsyncClient(transport=ASGITransport(app, client=(address, 1)), base_url="http://test")


async def fail_logins(client: AsyncClient, email: str, count: int) -> list[int]:
    responses = await asyncio.gather(*(log_in(client, email, "wrong") for _ in range(count)))
    return sorted(response.status_code for response in responses)


async def test_login_ignores_case_and_spaces_in_the_email(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    response = await log_in(client, f" {buyer.user.email.upper()} ")

    profile = await client.get("/me", headers=get_bearer_header(response))
    assert profile.json()["id"] == str(buyer.id)


async def test_unknown_email_and_wrong_password_give_the_same_response(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    unknown = await log_in(client, "nobody@example.com")
    wrong = await log_in(client, buyer.user.email, "wrong")

    assert (unknown.status_code, wrong.status_code) == (401, 401)
    assert (unknown.content, unknown.headers) == (wrong.content, wrong.headers)


async def test_unknown_email_costs_one_hash_like_a_known_one(
    client: AsyncClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    hashpw = Mock(wraps=bcrypt.hashpw)
    monkeypatch.setattr(bcrypt, "hashpw", hashpw)

    await log_in(client, "nobody@example.com")

    assert hashpw.call_count == 1


async def test_password_of_80_bytes_is_a_failed_login(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    response = await log_in(client, buyer.user.email, "x" * 80)

    assert response.json()["code"] == "invalid_credentials"


async def test_disabled_account_is_revealed_only_to_its_owner(
    client: AsyncClient, create_user: CreateUser
) -> None:
    email = (await create_user(active=False)).user.email

    assert (await log_in(client, email, "wrong")).json()["code"] == "invalid_credentials"
    assert (await log_in(client, email)).json()["code"] == "account_disabled"


@pytest.mark.parametrize("email", ["priya@example.com", "nobody@example.com"])
async def test_only_ten_of_many_parallel_attempts_are_evaluated(
    client: AsyncClient, create_user: CreateUser, email: str
) -> None:
    await create_user(email="priya@example.com")

    assert await fail_logins(client, email, 14) == [401] * 10 + [429] * 4


async def test_limit_holds_across_processes(
    client: AsyncClient, buyer: SignedInUser, settings: Settings
) -> None:
    await fail_logins(client, buyer.user.email, 10)
    other_app = create_app(settings, RecordingMailer())

    response = await log_in(create_client_at(other_app, "127.0.0.1"), buyer.user.email)
    await other_app.state.database.close()

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_limit_ends_after_15_minutes(
    client: AsyncClient, buyer: SignedInUser, database: Database
) -> None:
    await fail_logins(client, buyer.user.email, 10)
    async with database.begin_transaction() as session:
        past = get_current_time() - timedelta(minutes=15)
        await session.exec(update(ThrottledAttempt).values(created_at=past))

    assert (await log_in(client, buyer.user.email)).status_code == 200


async def test_stranger_does_not_lock_the_owner_out(
    app: FastAPI, client: AsyncClient, buyer: SignedInUser
) -> None:
    await fail_logins(create_client_at(app, "192.0.2.1"), buyer.user.email, 60)

    assert (await log_in(client, buyer.user.email)).status_code == 200


async def test_attempts_from_many_addresses_are_limited_together(app: FastAPI) -> None:
    for index in range(5):
        await fail_logins(create_client_at(app, f"192.0.2.{index}"), "priya@example.com", 10)

    assert await fail_logins(create_client_at(app, "192.0.2.9"), "priya@example.com", 1) == [429]


async def test_successful_logins_are_not_counted(client: AsyncClient, buyer: SignedInUser) -> None:
    status_codes = {(await log_in(client, buyer.user.email)).status_code for _ in range(11)}

    assert status_codes == {200}
