import asyncio
from datetime import timedelta

from httpx import AsyncClient, Response
from sqlmodel import select, update

from karatline.auth.models import PasswordResetCode
from karatline.database import Database, get_current_time
from tests.support.recorders import RecordingMailer
from tests.support.users import CreateUser, SignedInUser, log_in, request_reset_code

NEW_PASSWORD = "a new password"


async def reset(client: AsyncClient, code: str, password: str = NEW_PASSWORD) -> Response:
    return await client.post("/auth/reset", json={"code": code, "newPassword": password})


async def test_reset_sets_the_password_and_revokes_all_sessions(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser
) -> None:
    code = await request_reset_code(client, mailer, f"{buyer.user.email.upper()} ")

    await reset(client, code)

    assert mailer.mails[0].recipient == buyer.user.email
    assert (await buyer.client.get("/me")).status_code == 401
    assert (await log_in(client, buyer.user.email, NEW_PASSWORD)).status_code == 200


async def test_response_is_the_same_whether_or_not_a_mail_is_sent(
    client: AsyncClient, mailer: RecordingMailer, create_user: CreateUser
) -> None:
    await create_user(email="active@example.com")
    await create_user(email="disabled@example.com", active=False)

    responses = [
        await client.post("/auth/forgot", json={"email": f"{name}@example.com"})
        for name in ("active", "disabled", "unknown")
    ]

    assert {(response.status_code, response.content) for response in responses} == {(202, b"")}
    assert [mail.recipient for mail in mailer.mails] == ["active@example.com"]


async def test_code_works_once_among_parallel_requests(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser
) -> None:
    code = await request_reset_code(client, mailer, buyer.user.email)

    responses = await asyncio.gather(*(reset(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422]


async def test_code_is_stored_hashed_and_expires_after_30_minutes(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser, database: Database
) -> None:
    code = await request_reset_code(client, mailer, buyer.user.email)
    async with database.begin_transaction() as session:
        stored = (await session.exec(select(PasswordResetCode))).one()
        expires_at = stored.expires_at - timedelta(minutes=30)
        await session.exec(update(PasswordResetCode).values(expires_at=expires_at))

    assert code not in stored.code_digest
    assert expires_at < get_current_time()
    assert (await reset(client, code)).json()["code"] == "reset_code_invalid"


async def test_refused_password_does_not_use_the_code(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser
) -> None:
    code = await request_reset_code(client, mailer, buyer.user.email)

    refusal = await reset(client, code, "x" * 80)

    assert "Too long" in refusal.json()["fields"]["newPassword"]
    assert (await reset(client, code)).status_code == 204


async def test_email_change_revokes_the_code(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser, admin: SignedInUser
) -> None:
    code = await request_reset_code(client, mailer, buyer.user.email)

    await admin.client.patch(f"/buyers/{buyer.id}", json={"email": "new@example.com"})

    assert (await reset(client, code)).status_code == 422


async def test_requests_are_throttled(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser
) -> None:
    body = {"email": buyer.user.email}

    status_codes = [(await client.post("/auth/forgot", json=body)).status_code for _ in range(6)]

    assert status_codes == [202] * 5 + [429]
    assert len(mailer.mails) == 5


async def test_reset_lifts_the_login_limit(
    client: AsyncClient, mailer: RecordingMailer, buyer: SignedInUser
) -> None:
    for _ in range(10):
        await log_in(client, buyer.user.email, "wrong")

    await reset(client, await request_reset_code(client, mailer, buyer.user.email))

    assert (await log_in(client, buyer.user.email, NEW_PASSWORD)).status_code == 200
