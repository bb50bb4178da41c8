"""Fails when a table that refers to a user is added without its export and erasure."""

from uuid import uuid4

from sqlalchemy.sql.util import find_tables

from karatline.account_data.deletion import build_erasures
from karatline.account_data.export import ORDER_PARTS, SECTIONS
from karatline.database import load_metadata

# It refers to users by a digest, not by a foreign key.
TABLES_WITHOUT_FOREIGN_KEY = {"throttled_attempts"}
# Only admins have rows in it, and only buyers are deleted.
ADMIN_TABLES = {"rate_changes"}


def find_user_tables() -> set[str]:
    """Return the tables that reach `users` through any chain of foreign keys."""
    names = {"users"} | TABLES_WITHOUT_FOREIGN_KEY
    for table in load_metadata().sorted_tables:
        parent_names = {key.column.table.name for key in table.foreign_keys}
        if parent_names & names or "user_id" in table.columns:
            names.add(table.name)
    return names


def test_export_reads_every_table_that_refers_to_a_user() -> None:
    exported_names = {
        table.name
        for statement in [*SECTIONS.values(), *ORDER_PARTS.values()]
        for source in statement.get_final_froms()
        for table in find_tables(source)
    }

    assert find_user_tables() - exported_names == {"users"}


def test_deletion_changes_every_table_that_refers_to_a_buyer() -> None:
    erased_names = {
        statement.entity_description["table"].name for statement in build_erasures(uuid4(), [])
    }

    assert find_user_tables() - erased_names == ADMIN_TABLES
