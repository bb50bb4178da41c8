"""Wakes waiting polls when any server process commits a notification."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

CHANNEL = "notification_created"
RECONNECT_DELAY_SECONDS = 0.5
# Detects a database host that vanished without closing the connection.
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


class NotificationListener:
    """Holds the process's one LISTEN connection, outside the connection pool.

    A wake-up is only a hint to read the table. A missed one delays a notification until the
    poll's timeout and never loses it.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever `user_id` may have a new notification."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Anything committed while there was no connection was announced to nobody.
            for user_id in self._events_by_user_id:
                self._wake_subscribers(user_id)
            async for message in connection.notifies():
                self._wake_subscribers(message.payload)

    def _wake_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
