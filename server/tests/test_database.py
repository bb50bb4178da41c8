import pytest
from alembic import command
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from karatline.application import create_app
from karatline.database import Database, SessionDep, execute_statement, prepare_statement
from karatline.settings import Settings
from tests.support.databases import (
    build_alembic_config,
    create_empty_database,
    create_migrated_database,
    execute_sql,
)
from tests.support.recorders import RecordingMailer

TERMINATE_OTHER_CONNECTIONS = """
SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user
"""


def test_models_match_the_migrations(migrated_database_url: str) -> None:
    command.check(build_alembic_config(migrated_database_url))


def test_migrations_can_be_reverted_and_applied_again() -> None:
    with create_migrated_database() as database_url:
        config = build_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)


async def test_lost_connection_is_a_503_and_the_pool_recovers(
    client: AsyncClient, database_url: str
) -> None:
    await client.get("/health")
    execute_sql(database_url, TERMINATE_OTHER_CONNECTIONS)

    failure = await client.get("/health")

    assert (failure.status_code, failure.json()["code"]) == (503, "service_unavailable")
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_fails_without_its_database(settings: Settings) -> None:
    with create_empty_database() as dropped_url:
        app = create_app(
            settings.model_copy(update={"database_url": dropped_url}), RecordingMailer()
        )
    client = AsyncClient(transport=ASGITransport(app), base_url="http://test")

    assert (await client.get("/health")).status_code == 503


async def test_failed_commit_is_not_a_success(app: FastAPI) -> None:
    @app.post("/deferred-violation")
    async def violate_deferred_constraint(session: SessionDep) -> None:
        create_table = "CREATE TEMP TABLE t (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)"
        await execute_statement(session, text(create_table))
        await execute_statement(session, text("INSERT INTO t VALUES (1), (1)"))

    transport = ASGITransport(app, raise_app_exceptions=False)
    response = await AsyncClient(transport=transport).post("http://test/deferred-violation")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


@pytest.mark.parametrize(("method", "is_shared"), [("GET", False), ("POST", True)])
async def test_only_writes_open_a_transaction(
    app: FastAPI, client: AsyncClient, method: str, is_shared: bool
) -> None:
    @app.api_route("/transaction-ids", methods=["GET", "POST"])
    async def list_transaction_ids(session: SessionDep) -> list[int]:
        statement = text("SELECT txid_current()")
        return [(await execute_statement(session, statement)).scalar_one() for _ in range(2)]

    await client.get("/health")
    first_id, second_id = (await client.request(method, "/transaction-ids")).json()

    assert (first_id == second_id) is is_shared


async def test_only_marked_statements_are_prepared(database: Database) -> None:
    async with database.open_read_session() as session:
        for _ in range(10):
            await execute_statement(session, text("SELECT 'unmarked'"))
        await execute_statement(session, prepare_statement(text("SELECT 'marked'")))

        result = await execute_statement(session, text("TABLE pg_prepared_statements"))

    assert [row.statement for row in result] == ["SELECT 'marked'"]
