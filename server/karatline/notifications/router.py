from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request

from karatline.auth.dependencies import CurrentUser, PollingUser
from karatline.database import DatabaseDep, SessionDep
from karatline.notifications import feed
from karatline.notifications.listener import NotificationListener
from karatline.notifications.schemas import Cursor, NotificationFeed, NotificationSelection

MAX_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.notification_listener = NotificationListener(app.state.settings.database_url)
    async with app.state.notification_listener.run():
        yield


router = APIRouter(tags=["notifications"], lifespan=run_listener)


@router.get("/notifications")
async def list_notifications(
    request: Request,
    database: DatabaseDep,
    session: SessionDep,
    user: PollingUser,
    since: Cursor | None = None,
    timeout_seconds: Annotated[
        float, Query(alias="timeoutSeconds", ge=0, le=MAX_TIMEOUT_SECONDS)
    ] = 0,
) -> NotificationFeed:
    # Returns the connection that authenticated the caller to the pool before the wait.
    await session.close()
    listener = request.app.state.notification_listener
    return await feed.poll_feed(database, listener, user.id, since, timeout_seconds)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    session: SessionDep, user: CurrentUser, body: NotificationSelection
) -> None:
    await feed.mark_as_read(session, user.id, body)
