"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from karatline.database import build_engine_url, load_metadata
from karatline.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
