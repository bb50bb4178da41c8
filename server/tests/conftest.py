"""Each test gets its own app and an empty database. Requests commit for real and can overlap."""

from collections.abc import AsyncIterator, Iterator
from functools import partial
from pathlib import Path
from typing import Any

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from karatline.accounts.models import Role
from karatline.application import create_app
from karatline.auth import passwords
from karatline.database import Database
from karatline.settings import Settings
from tests.support.databases import CLEAR_DATABASE, create_migrated_database, execute_sql
from tests.support.ordering import Json, create_design, place_order, set_rate
from tests.support.recorders import RecordingMailer, RecordQueries, record_statements
from tests.support.users import CreateUser, SignedInUser, insert_signed_in_user

BASE_URL = "https://karatline.test"


@pytest.fixture(autouse=True)
def reduce_bcrypt_cost(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)


@pytest.fixture(scope="session")
def migrated_database_url() -> Iterator[str]:
    with create_migrated_database() as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url: str) -> str:
    execute_sql(migrated_database_url, CLEAR_DATABASE)
    return migrated_database_url


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        jwt_secret="a secret that only the tests use: 0123456789",
        media_directory=tmp_path / "media",
        public_url=BASE_URL,
    )


@pytest.fixture
def mailer() -> RecordingMailer:
    return RecordingMailer()


@pytest.fixture
async def app(settings: Settings, mailer: RecordingMailer) -> AsyncIterator[FastAPI]:
    app = create_app(settings, mailer)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def database(app: FastAPI) -> Database:
    """For arranging and inspecting rows: `async with database.begin_transaction() as session`."""
    database: Database = app.state.database
    return database


@pytest.fixture
def client(app: FastAPI) -> AsyncClient:
    """A client without a token."""
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def create_user(app: FastAPI, database: Database, settings: Settings) -> CreateUser:
    async def create(role: Role = Role.BUYER, **fields: Any) -> SignedInUser:
        client = AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)
        return await insert_signed_in_user(database, settings, client, role, **fields)

    return create


@pytest.fixture
async def buyer(create_user: CreateUser) -> SignedInUser:
    return await create_user()


@pytest.fixture
async def other_buyer(create_user: CreateUser) -> SignedInUser:
    return await create_user(business_name="Kapoor & Sons", contact_name="Rohan Kapoor")


@pytest.fixture
async def admin(create_user: CreateUser) -> SignedInUser:
    return await create_user(Role.ADMIN)


@pytest.fixture
def record_queries(database: Database) -> RecordQueries:
    """`with record_queries() as statements: ...`, then assert on `len(statements)`."""
    return partial(record_statements, database)


@pytest.fixture
async def design_id(admin: SignedInUser) -> str:
    """The id of R-101, which costs 26,000.00 at the 22K rate that this also sets."""
    await set_rate(admin, 6000)
    return await create_design(admin)


@pytest.fixture
async def order(buyer: SignedInUser, design_id: str) -> Json:
    """KL-00001: two pieces of R-101, placed by `buyer`."""
    return await place_order(buyer, design_id)
