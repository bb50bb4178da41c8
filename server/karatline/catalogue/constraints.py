"""Turns a violated catalogue constraint into an error on its field.

The database checks these rules, so concurrent requests cannot both pass them.
"""

from collections.abc import Callable
from functools import partial
from typing import Any

import psycopg
from sqlalchemy import Executable, Row
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.schemas import NET_WEIGHT_MESSAGE
from karatline.database import execute_statement
from karatline.errors import ApiError, ConflictError, InvalidFieldsError

ERRORS_BY_CONSTRAINT: dict[str | None, Callable[[], ApiError]] = {
    "ix_designs_design_no": partial(
        ConflictError,
        "design_no_exists",
        "designNo is already in use",
        {"designNo": "Another design has this number"},
    ),
    "ix_collections_name": partial(
        ConflictError,
        "collection_name_exists",
        "name is already in use",
        {"name": "Another collection has this name"},
    ),
    "net_weight_within_gross": partial(InvalidFieldsError, {"netWeight": NET_WEIGHT_MESSAGE}),
    "collection_exists": partial(
        InvalidFieldsError, {"collectionIds": "One of these collections does not exist"}
    ),
}


async def write_row(session: AsyncSession, statement: Executable) -> Row[Any] | None:
    """Run an INSERT or UPDATE and return the row of its RETURNING clause, if it wrote one."""
    try:
        return (await execute_statement(session, statement)).first()
    except IntegrityError as error:
        if isinstance(error.orig, psycopg.Error):
            build_error = ERRORS_BY_CONSTRAINT.get(error.orig.diag.constraint_name)
            if build_error:
                raise build_error() from error
        raise
