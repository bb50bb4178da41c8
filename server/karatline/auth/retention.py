"""Deletes expired sessions, reset codes and throttle records."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import col, delete

from karatline.auth.models import AuthSession, PasswordResetCode, ThrottledAttempt
from karatline.auth.throttle import WINDOW
from karatline.auth.tokens import REFRESH_TOKEN_LIFETIME
from karatline.database import Database, get_current_time

logger = logging.getLogger(__name__)

PURGE_INTERVAL_SECONDS = 15 * 60


async def purge_expired_records(database: Database) -> None:
    now = get_current_time()
    async with database.begin_transaction() as session:
        for statement in (
            delete(AuthSession).where(col(AuthSession.last_seen_at) < now - REFRESH_TOKEN_LIFETIME),
            delete(PasswordResetCode).where(col(PasswordResetCode.expires_at) < now),
            delete(ThrottledAttempt).where(col(ThrottledAttempt.created_at) < now - WINDOW),
        ):
            await session.exec(statement)


async def purge_periodically(database: Database) -> None:
    while True:
        await asyncio.sleep(PURGE_INTERVAL_SECONDS)
        try:
            await purge_expired_records(database)
        except SQLAlchemyError:
            logger.exception("Purge failed; retrying in %d seconds", PURGE_INTERVAL_SECONDS)


@asynccontextmanager
async def run_purge_task(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(purge_periodically(app.state.database))
    try:
        yield
    finally:
        task.cancel()
