"""Holds a transaction open against a request, to test a race without timing."""

import asyncio
from collections.abc import Awaitable, Callable

from sqlalchemy import text

from karatline.auth.dependencies import SELECT_SESSION_USER, AuthenticatedUser
from karatline.database import Database, execute_statement
from tests.support.users import SignedInUser

TIMEOUT_SECONDS = 20
RETRY_INTERVAL_SECONDS = 0.01


async def wait_until(check_condition: Callable[[], Awaitable[object]]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)


async def count_connections(database: Database, condition: str) -> int:
    """Count the other connections to the test database whose pg_stat_activity row matches."""
    statement = text(f"""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND {condition}
    """)
    async with database.open_read_session() as session:
        return int((await execute_statement(session, statement)).scalar_one())


async def wait_for_blocked_request(database: Database) -> None:
    await wait_until(lambda: count_connections(database, "wait_event_type = 'Lock'"))


async def load_caller(database: Database, user: SignedInUser) -> AuthenticatedUser:
    """Return what a route receives for `user`, to call a service in the test's transaction."""
    async with database.open_read_session() as session:
        rows = await execute_statement(
            session, SELECT_SESSION_USER, {"session_id": user.session_id}
        )
        return AuthenticatedUser(*rows.one())
