import re
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from httpx import AsyncClient, Response

from karatline.accounts.models import Role, User
from karatline.auth.models import AuthSession
from karatline.auth.passwords import hash_password
from karatline.auth.tokens import create_access_token
from karatline.database import Database
from karatline.settings import Settings
from tests.support.recorders import RecordingMailer

PASSWORD = "correct horse battery"


@dataclass
class SignedInUser:
    """A stored user, and a client that sends their access token."""

    user: User
    session_id: UUID
    client: AsyncClient

    @property
    def id(self) -> UUID:
        return self.user.id


CreateUser = Callable[..., Awaitable[SignedInUser]]


async def insert_signed_in_user(
    database: Database, settings: Settings, client: AsyncClient, role: Role, **fields: Any
) -> SignedInUser:
    defaults: dict[str, Any] = {
        "email": f"{role}-{uuid4().hex[:8]}@example.com",
        "password_hash": await hash_password(PASSWORD),
        "business_name": "Shah Jewellers" if role is Role.BUYER else "Mehta Gold",
        "contact_name": "Priya Shah" if role is Role.BUYER else "Arjun Mehta",
    }
    user = User(role=role, **defaults | fields)
    auth_session = AuthSession(user_id=user.id, device_name="Test phone")
    async with database.begin_transaction() as session:
        session.add(user)
        await session.flush()
        session.add(auth_session)
    client.headers["Authorization"] = f"Bearer {create_access_token(settings, auth_session)}"
    return SignedInUser(user, auth_session.id, client)


async def log_in(
    client: AsyncClient, email: str, password: str = PASSWORD, device_name: str | None = None
) -> Response:
    body = {"email": email, "password": password, "deviceName": device_name}
    return await client.post("/auth/login", json=body)


def get_bearer_header(token_response: Response) -> dict[str, str]:
    return {"Authorization": f"Bearer {token_response.json()['accessToken']}"}


async def request_reset_code(client: AsyncClient, mailer: RecordingMailer, email: str) -> str:
    await client.post("/auth/forgot", json={"email": email})
    pattern = r"https://karatline\.test/reset-password#code=(\S+)"
    return str(re.findall(pattern, mailer.mails[-1].text)[0])
