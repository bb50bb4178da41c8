import asyncio
from collections.abc import AsyncIterator

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from karatline import database as database_module
from karatline.database import Database
from karatline.settings import Settings


@pytest.fixture
async def database(settings: Settings) -> AsyncIterator[Database]:
    database = Database(settings.model_copy(update={"database_pool_size": 1}))
    yield database
    await database.close()


async def use_connection(database: Database, name: str, served_names: list[str]) -> None:
    async with database.open_read_session() as session:
        await database.acquire_connection(session)
        served_names.append(name)


async def test_new_request_does_not_overtake_a_waiting_one(database: Database) -> None:
    served_names: list[str] = []
    session = database.open_read_session()
    await database.acquire_connection(session)
    waiting_request = asyncio.create_task(use_connection(database, "waiting", served_names))
    await asyncio.sleep(0)

    await session.close()
    await use_connection(database, "new", served_names)

    await waiting_request
    assert served_names == ["waiting", "new"]


async def test_queue_times_out_and_then_serves_the_next_request(
    monkeypatch: pytest.MonkeyPatch, database: Database
) -> None:
    monkeypatch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0)
    served_names: list[str] = []

    async with database.open_read_session() as session:
        await database.acquire_connection(session)
        first_request = asyncio.create_task(use_connection(database, "first", served_names))
        await asyncio.sleep(0)
        with pytest.raises(PoolTimeoutError):
            await use_connection(database, "expired", served_names)

    await first_request
    await use_connection(database, "next", served_names)
    assert served_names == ["first", "next"]
