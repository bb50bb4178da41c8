from datetime import timedelta

from httpx import AsyncClient
from sqlmodel import select, update

from karatline.auth.models import AuthSession, PasswordResetCode, ThrottledAttempt
from karatline.auth.retention import purge_expired_records
from karatline.database import Database, get_current_time
from tests.support.users import SignedInUser, get_bearer_header, log_in


async def test_list_shows_own_devices_with_the_current_one_first(
    client: AsyncClient, buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    await log_in(client, buyer.user.email, device_name="Pixel 8")

    devices = (await buyer.client.get("/me/sessions")).json()

    assert [(item["deviceName"], item["isCurrent"]) for item in devices] == [
        ("Test phone", True),
        ("Pixel 8", False),
    ]


async def test_revoked_device_is_refused_on_its_next_call(
    client: AsyncClient, buyer: SignedInUser
) -> None:
    headers = get_bearer_header(await log_in(client, buyer.user.email))

    await client.delete(f"/me/sessions/{buyer.session_id}", headers=headers)

    assert (await buyer.client.get("/me")).status_code == 401
    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_revoking_the_others_keeps_only_the_current_session(
    client: AsyncClient, buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    await log_in(client, buyer.user.email)
    await log_in(client, buyer.user.email)

    await buyer.client.delete("/me/sessions")

    assert [item["isCurrent"] for item in (await buyer.client.get("/me/sessions")).json()] == [True]
    assert (await other_buyer.client.get("/me")).status_code == 200


async def test_session_of_another_user_is_not_found(
    buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    response = await buyer.client.delete(f"/me/sessions/{other_buyer.session_id}")

    assert response.status_code == 404
    assert (await other_buyer.client.get("/me")).status_code == 200


async def test_logout_clears_the_push_token(client: AsyncClient, buyer: SignedInUser) -> None:
    saved = await buyer.client.patch("/me", json={"pushToken": "token-1"})

    await buyer.client.post("/auth/logout")

    assert saved.json()["pushToken"] == "token-1"
    assert (await log_in(client, buyer.user.email)).json()["user"]["pushToken"] is None


async def test_purge_deletes_only_expired_records(
    client: AsyncClient, buyer: SignedInUser, database: Database
) -> None:
    await client.post("/auth/forgot", json={"email": buyer.user.email})
    past = get_current_time() - timedelta(days=61)
    async with database.begin_transaction() as session:
        await session.exec(update(AuthSession).values(last_seen_at=past))
        await session.exec(update(PasswordResetCode).values(expires_at=past))
        await session.exec(update(ThrottledAttempt).values(created_at=past))
    await log_in(client, buyer.user.email)
    await client.post("/auth/forgot", json={"email": buyer.user.email})

    await purge_expired_records(database)

    async with database.open_read_session() as session:
        for model in (AuthSession, PasswordResetCode, ThrottledAttempt):
            assert len((await session.exec(select(model))).all()) == 1
