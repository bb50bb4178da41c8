"""A user's feed of notifications, and the long poll on it.

A number drawn when a notification is inserted would let a poll's cursor pass a transaction that
commits late. So the reader numbers the notifications, after their commit and under a per-user
lock. Writers take no lock, and no open transaction delays another's notification.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from sqlalchemy import text, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.database import Database, execute_statement
from karatline.notifications.listener import NotificationListener
from karatline.notifications.models import Notification
from karatline.notifications.schemas import NotificationFeed, NotificationSelection

MAX_ITEM_COUNT = 100
MAX_UNREAD_COUNT = 100

SELECT_SUMMARY = text(f"""
    SELECT
        EXISTS (
            SELECT FROM notifications WHERE user_id = :user_id AND position IS NULL
        ) AS has_unnumbered,
        (
            SELECT coalesce(max(position), 0) FROM notifications WHERE user_id = :user_id
        ) AS last_position,
        (
            SELECT count(*) FROM (
                SELECT FROM notifications WHERE user_id = :user_id AND NOT is_read
                LIMIT {MAX_UNREAD_COUNT}
            ) AS unread
        ) AS unread_count
""")
LOCK_FEED = text("SELECT pg_advisory_xact_lock(hashtextextended(CAST(:user_id AS text), 0))")
ASSIGN_POSITIONS = text("""
    UPDATE notifications SET position = numbered.position
    FROM (
        SELECT id, row_number() OVER (ORDER BY created_at) + (
            SELECT coalesce(max(position), 0) FROM notifications WHERE user_id = :user_id
        ) AS position
        FROM notifications WHERE user_id = :user_id AND position IS NULL
    ) AS numbered
    WHERE notifications.id = numbered.id
""")
SELECT_ITEMS = text("""
    SELECT item.id, item.position, item.order_id, item.order_no, item.status, item.remark,
        item.created_at, item.is_read, buyer.business_name
    FROM notifications AS item
    LEFT JOIN users AS buyer ON buyer.id = item.author_id AND buyer.role = 'buyer'
    WHERE item.user_id = :user_id AND item.position > :position
    ORDER BY item.position LIMIT :limit
""")


async def poll_feed(
    database: Database,
    listener: NotificationListener,
    user_id: UUID,
    since: str | None,
    timeout_seconds: float,
) -> NotificationFeed:
    """Return the feed as soon as it has an item, or empty after `timeout_seconds`."""
    position = int(since) if since else None
    deadline = asyncio.get_running_loop().time() + timeout_seconds
    # Subscribing before the first read leaves no gap in which a wake-up could be missed.
    with listener.subscribe(user_id) as wake_up:
        feed = await read_feed(database, user_id, position)
        while not feed.items and await wait_for_event(wake_up, deadline):
            feed = await read_feed(database, user_id, int(feed.cursor))
    return feed


async def wait_for_event(event: asyncio.Event, deadline: float) -> bool:
    """Wait for `event` and clear it. Returns False if the loop's clock reaches `deadline` first."""
    with suppress(TimeoutError):
        async with asyncio.timeout_at(deadline):
            await event.wait()
    is_set = event.is_set()
    event.clear()
    return is_set


async def read_feed(database: Database, user_id: UUID, position: int | None) -> NotificationFeed:
    """Return the items after `position`, or the latest items if it is None."""
    parameters = {"user_id": user_id}
    async with database.begin_transaction() as session:
        summary = (await execute_statement(session, SELECT_SUMMARY, parameters)).one()
        if summary.has_unnumbered:
            await execute_statement(session, LOCK_FEED, parameters)
            await execute_statement(session, ASSIGN_POSITIONS, parameters)
            summary = (await execute_statement(session, SELECT_SUMMARY, parameters)).one()

        start = max(summary.last_position - MAX_ITEM_COUNT, 0) if position is None else position
        rows = []
        if start < summary.last_position:
            result = await execute_statement(
                session, SELECT_ITEMS, {**parameters, "position": start, "limit": MAX_ITEM_COUNT}
            )
            rows = [row._asdict() for row in result]

    return NotificationFeed(
        items=rows[::-1] if position is None else rows,
        # This also brings back a cursor that is ahead of the feed, after a backup was restored.
        cursor=str(rows[-1]["position"] if rows else summary.last_position),
        unread_count=summary.unread_count,
    )


async def mark_as_read(
    session: AsyncSession, user_id: UUID, selection: NotificationSelection
) -> None:
    statement = update(Notification).where(
        col(Notification.user_id) == user_id, ~col(Notification.is_read)
    )
    if selection.order_id:
        statement = statement.where(col(Notification.order_id) == selection.order_id)
    if selection.cursor:
        statement = statement.where(col(Notification.position) <= int(selection.cursor))
    # Without the lock, this and a poll could deadlock by updating the same rows in another order.
    await execute_statement(session, LOCK_FEED, {"user_id": user_id})
    await execute_statement(session, statement.values(is_read=True))
