"""The connection pool, the request's transaction and helpers shared by the table models."""

import asyncio
import pkgutil
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from enum import StrEnum
from importlib import import_module
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Request
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    CursorResult,
    Enum,
    Executable,
    FromClause,
    MetaData,
    event,
    make_url,
    type_coerce,
)
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlalchemy.types import NullType
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

import karatline
from karatline.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# A frozen or unreachable process keeps its row locks, and each request that waits for one keeps
# a pooled connection. These end the waits, and then the abandoned transaction.
LOCK_TIMEOUT = "10s"
IDLE_TRANSACTION_TIMEOUT = "60s"
# Building a statement and its SQLAlchemy cache key costs more than running most of ours, so a
# function that builds one for a hot path keeps this many.
STATEMENT_CACHE_SIZE = 256

Record = dict[str, Any]
StatementT = TypeVar("StatementT", bound=Executable)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def prepare_statement(statement: StatementT) -> StatementT:
    """Let each connection parse `statement` once, and keep one plan for all parameter values.

    This suits a lookup by key. It does not suit a search, whose best plan depends on the text,
    or an array of keys, for which a plan made while the table was small is quadratic.
    """
    return statement.execution_options(is_prepared=True)


def execute_on_cursor(cursor: Any, sql: str, parameters: Any, context: Any) -> bool:
    """Handle SQLAlchemy's `do_execute` event. psycopg would prepare every repeated statement."""
    cursor.execute(sql, parameters, prepare=context.execution_options.get("is_prepared", False))
    return True


class Database:
    """A connection pool. A lost connection fails its request and replaces the whole pool."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._checkout_lock = asyncio.Lock()
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            # Most requests only read, so it is the transactions that pay for changing the level.
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            # Bound values include contact details, which must stay out of logged exceptions.
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": f"-c lock_timeout={LOCK_TIMEOUT} "
                f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT}",
            },
        )
        event.listen(self.engine.sync_engine, "do_execute", execute_on_cursor)
        self._transaction_engine = self.engine.execution_options(isolation_level="READ COMMITTED")

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit, or rolls back on an exception."""
        async with AsyncSession(self._transaction_engine, expire_on_commit=False) as session:
            yield session
            await session.commit()

    def open_read_session(self) -> AsyncSession:
        """Return a session that sends no BEGIN or COMMIT.

        Under READ COMMITTED each statement has its own snapshot, so a transaction would add two
        round trips to a read and no consistency.
        """
        return AsyncSession(self.engine, autoflush=False)

    async def acquire_connection(self, session: AsyncSession) -> None:
        """Give `session` its connection, in the order of the calls.

        The pool lets a new caller overtake those that wait, so under load some wait until they
        time out. A session that skips this queue, such as a poll's, is served first.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._checkout_lock.acquire()
        except TimeoutError:
            raise PoolTimeoutError(f"No connection within {POOL_TIMEOUT_SECONDS} s") from None
        try:
            await session.connection()
        finally:
            self._checkout_lock.release()

    async def close(self) -> None:
        await self.engine.dispose()


@asynccontextmanager
async def begin_command_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Yield the one transaction of a command, on a pool of its own."""
    database = Database(settings)
    try:
        async with database.begin_transaction() as session:
            yield session
    finally:
        await database.close()


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = await get_database(request)
    is_read = request.method in ("GET", "HEAD")
    async with database.open_read_session() if is_read else database.begin_transaction() as session:
        yield session


DatabaseDep = Annotated[Database, Depends(get_database)]
# The "function" scope commits before the response is sent, so a failed commit is never a 2xx.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def execute_statement(
    session: AsyncSession,
    statement: Executable,
    parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]] | None = None,
) -> CursorResult[Any]:
    """Run `statement` in the session's transaction, without ORM loading or autoflush."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def fetch_records(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[Record]:
    """Return the rows as dicts, which pydantic validates over ten times faster than a Row."""
    result = await execute_statement(session, statement, parameters)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def get_response_columns(source: FromClause, names: Iterable[str]) -> list[ColumnElement[Any]]:
    """Return the columns without SQLAlchemy's conversion of enums and arrays.

    An enum then arrives as a string, which the response schema converts in less time.
    """
    return [
        type_coerce(column, NullType()).label(column.name)
        if isinstance(column.type, Enum | ARRAY)
        else column
        for column in (source.c[name] for name in names)
    ]


def build_enum_type(enum_class: type[StrEnum], name: str) -> Any:
    """Return an `sa_type` that stores the members' values in the PostgreSQL enum `name`."""
    return Enum(enum_class, name=name, values_callable=lambda members: [m.value for m in members])


def get_current_time() -> datetime:
    return datetime.now(UTC)


def load_metadata() -> MetaData:
    """Import the `models` module of every domain and return the metadata of all tables."""
    for module in pkgutil.walk_packages(karatline.__path__, prefix="karatline."):
        if module.name.endswith(".models"):
            import_module(module.name)
    return SQLModel.metadata
