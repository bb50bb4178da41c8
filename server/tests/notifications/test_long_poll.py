"""A poll that is not woken returns no items at its timeout, so no test here measures time."""

import asyncio
from collections.abc import AsyncIterator

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from karatline.application import create_app
from karatline.database import Database, execute_statement
from karatline.notifications import feed
from karatline.settings import Settings
from tests.support.concurrency import count_connections, wait_until
from tests.support.ordering import Json, change_status, poll_notifications
from tests.support.recorders import RecordingMailer
from tests.support.users import SignedInUser

IS_LISTENER = "query LIKE 'LISTEN %'"


class Polls:
    """Starts polls, and returns once they have read the feed and are waiting."""

    def __init__(self, monkeypatch: pytest.MonkeyPatch) -> None:
        self._wait_starts = asyncio.Semaphore(0)
        wait_for_event = feed.wait_for_event

        async def record_wait(event: asyncio.Event, deadline: float) -> bool:
            self._wait_starts.release()
            return await wait_for_event(event, deadline)

        monkeypatch.setattr(feed, "wait_for_event", record_wait)

    async def start(
        self, user: SignedInUser, count: int = 1, **parameters: str
    ) -> "asyncio.Future[list[Json]]":
        polls = asyncio.gather(
            *(poll_notifications(user, timeoutSeconds=10, **parameters) for _ in range(count))
        )
        for _ in range(count):
            await self._wait_starts.acquire()
        return polls


@pytest.fixture
async def polls(monkeypatch: pytest.MonkeyPatch, database: Database) -> Polls:
    await wait_until(lambda: count_connections(database, IS_LISTENER))
    return Polls(monkeypatch)


@pytest.fixture
async def remote_admin(settings: Settings, admin: SignedInUser) -> AsyncIterator[SignedInUser]:
    """The admin, using a second app that shares only the database with the first."""
    app = create_app(settings, RecordingMailer())
    async with app.router.lifespan_context(app):
        client = AsyncClient(
            transport=ASGITransport(app),
            base_url=admin.client.base_url,
            headers=admin.client.headers,
        )
        yield SignedInUser(admin.user, admin.session_id, client)


async def test_poll_without_news_returns_its_cursor(buyer: SignedInUser) -> None:
    cursor = (await poll_notifications(buyer))["cursor"]

    body = await poll_notifications(buyer, since=cursor, timeoutSeconds=0.05)

    assert body == {"items": [], "cursor": cursor, "unreadCount": 0}


async def test_change_through_another_app_wakes_the_poll(
    buyer: SignedInUser, remote_admin: SignedInUser, order: Json, polls: Polls
) -> None:
    waiting_polls = await polls.start(buyer)

    await change_status(remote_admin, order, "Confirmed")

    (body,) = await waiting_polls
    assert [item["status"] for item in body["items"]] == ["Confirmed"]


async def test_waiting_polls_hold_no_pooled_connection(
    buyer: SignedInUser, admin: SignedInUser, settings: Settings, order: Json, polls: Polls
) -> None:
    waiting_polls = await polls.start(buyer, count=settings.database_pool_size * 3)

    await change_status(admin, order, "Confirmed")

    assert {len(body["items"]) for body in await waiting_polls} == {1}


async def test_poll_is_woken_after_the_listener_lost_its_connection(
    buyer: SignedInUser, admin: SignedInUser, database: Database, order: Json, polls: Polls
) -> None:
    waiting_polls = await polls.start(buyer)
    terminate_listener = text(f"""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND {IS_LISTENER}
    """)
    async with database.open_read_session() as session:
        assert (await execute_statement(session, terminate_listener)).scalar_one()

    await change_status(admin, order, "Confirmed")

    (body,) = await waiting_polls
    assert [item["status"] for item in body["items"]] == ["Confirmed"]


async def test_poll_with_a_cursor_from_before_a_restore_gets_the_next_notification(
    polls: Polls, buyer: SignedInUser, admin: SignedInUser, order: Json
) -> None:
    waiting_polls = await polls.start(buyer, since="7")

    await change_status(admin, order, "Confirmed")

    [result] = await waiting_polls
    assert [item["status"] for item in result["items"]] == ["Confirmed"]


async def test_poll_does_not_wait_in_the_queue_for_connections(
    database: Database, admin: SignedInUser, order: Json
) -> None:
    async with database._checkout_lock:
        result = await poll_notifications(admin)

    assert [item["status"] for item in result["items"]] == ["Placed"]
