"""bcrypt is slow, so a request that waits for it must not delay other requests."""

import asyncio
import threading
from collections.abc import AsyncIterator, Callable
from typing import Any

import bcrypt
import pytest
from anyio import to_thread
from httpx import AsyncClient, Response

from karatline.database import Database
from tests.support.concurrency import TIMEOUT_SECONDS, count_connections
from tests.support.recorders import RecordingMailer
from tests.support.users import PASSWORD, SignedInUser, log_in, request_reset_code

NEW_PASSWORD = "a new password"
TEMPORARY_PASSWORD = "a temporary password"
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


class BlockedHashing:
    """Blocks the next call of bcrypt until `finish_request`."""

    def __init__(self, monkeypatch: pytest.MonkeyPatch) -> None:
        self._release_event = threading.Event()
        self._start_event = threading.Event()
        for name in ("hashpw", "checkpw"):
            monkeypatch.setattr(bcrypt, name, self._wrap_function(getattr(bcrypt, name)))

    def _wrap_function(self, function: Callable[..., Any]) -> Callable[..., Any]:
        def call_after_release(*arguments: bytes) -> Any:
            if not self._start_event.is_set():
                self._start_event.set()
                self._release_event.wait()
            return function(*arguments)

        return call_after_release

    async def start_request(self, client: AsyncClient, method: str, path: str, body: Any) -> None:
        self._request = asyncio.create_task(client.request(method, path, json=body))
        assert await asyncio.to_thread(self._start_event.wait, TIMEOUT_SECONDS)

    async def finish_request(self) -> Response:
        self._release_event.set()
        return await self._request


@pytest.fixture
async def hashing(
    monkeypatch: pytest.MonkeyPatch, buyer: SignedInUser, admin: SignedInUser
) -> AsyncIterator[BlockedHashing]:
    """It follows the users' fixtures, which hash their passwords."""
    hashing = BlockedHashing(monkeypatch)
    yield hashing
    await hashing.finish_request()


async def assert_no_transaction_is_open(database: Database, hashing: BlockedHashing) -> None:
    transaction_count = await count_connections(
        database, "state = 'idle in transaction' AND query NOT LIKE '%image_index_jobs%'"
    )
    assert (await hashing.finish_request()).is_success
    assert transaction_count == 0


@pytest.mark.parametrize(
    ("path", "body"), [("/me/password", PASSWORD_CHANGE), ("/me/deletion", {"password": PASSWORD})]
)
async def test_confirming_a_password_holds_no_transaction(
    database: Database, buyer: SignedInUser, hashing: BlockedHashing, path: str, body: Any
) -> None:
    await hashing.start_request(buyer.client, "POST", path, body)

    await assert_no_transaction_is_open(database, hashing)


async def test_creating_a_buyer_holds_no_transaction(
    database: Database, admin: SignedInUser, hashing: BlockedHashing
) -> None:
    body = {"businessName": "A", "contactName": "B", "email": "new@example.com"}
    await hashing.start_request(
        admin.client, "POST", "/buyers", body | {"temporaryPassword": TEMPORARY_PASSWORD}
    )

    await assert_no_transaction_is_open(database, hashing)


async def test_setting_a_temporary_password_holds_no_transaction(
    database: Database, admin: SignedInUser, buyer: SignedInUser, hashing: BlockedHashing
) -> None:
    body = {"temporaryPassword": TEMPORARY_PASSWORD}
    await hashing.start_request(admin.client, "PATCH", f"/buyers/{buyer.id}", body)

    await assert_no_transaction_is_open(database, hashing)


async def test_reset_holds_no_transaction(
    database: Database,
    client: AsyncClient,
    mailer: RecordingMailer,
    buyer: SignedInUser,
    hashing: BlockedHashing,
) -> None:
    code = await request_reset_code(client, mailer, buyer.user.email)
    body = {"code": code, "newPassword": NEW_PASSWORD}
    await hashing.start_request(client, "POST", "/auth/reset", body)

    await assert_no_transaction_is_open(database, hashing)


@pytest.mark.parametrize(
    ("path", "body"), [("/me/password", PASSWORD_CHANGE), ("/me/deletion", {"password": PASSWORD})]
)
async def test_request_fails_if_its_session_is_revoked_during_hashing(
    client: AsyncClient,
    admin: SignedInUser,
    buyer: SignedInUser,
    hashing: BlockedHashing,
    path: str,
    body: Any,
) -> None:
    await hashing.start_request(buyer.client, "POST", path, body)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        await admin.client.patch(
            f"/buyers/{buyer.id}", json={"temporaryPassword": TEMPORARY_PASSWORD}
        )

    assert (await hashing.finish_request()).status_code == 401
    assert (await log_in(client, buyer.user.email, TEMPORARY_PASSWORD)).status_code == 200


async def test_hashing_uses_none_of_the_threads_that_serve_images(
    client: AsyncClient, buyer: SignedInUser, hashing: BlockedHashing
) -> None:
    body = {"email": buyer.user.email, "password": PASSWORD}
    await hashing.start_request(client, "POST", "/auth/login", body)

    busy_thread_count = to_thread.current_default_thread_limiter().borrowed_tokens

    assert (await hashing.finish_request()).is_success
    assert busy_thread_count == 0
