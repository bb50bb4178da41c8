"""Temporary migrated databases on the PostgreSQL server of DEV_DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = os.environ.get("DEV_DATABASE_URL", "postgresql:///postgres")

# Deletes from all tables in one statement, so that foreign keys are checked only at its end.
# On tables this small, DELETE is many times faster than TRUNCATE.
CLEAR_DATABASE = """
DO $$ BEGIN
    EXECUTE (
        SELECT 'WITH '
            || string_agg(format('%I AS (DELETE FROM public.%I)', '_' || tablename, tablename), ',')
            || ' SELECT'
        FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
    );
    PERFORM setval(quote_ident(sequencename), start_value, false) FROM pg_sequences;
END $$
"""


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database, and drop it on exit."""
    name = f"karatline_test_{uuid4().hex}"
    identifier = sql.Identifier(name)
    execute_sql(SERVER_URL, sql.SQL("CREATE DATABASE {}").format(identifier))
    try:
        execute_sql(
            SERVER_URL, sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(identifier)
        )
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_sql(SERVER_URL, sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_empty_database() as database_url:
        command.upgrade(build_alembic_config(database_url), "head")
        yield database_url


def execute_sql(database_url: str, statement: sql.Composed | str) -> None:
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(statement)
