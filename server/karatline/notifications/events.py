"""Writes the notifications of an order event, in the transaction that caused it."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role
from karatline.auth.dependencies import AuthenticatedUser
from karatline.database import execute_statement
from karatline.mail import Mail
from karatline.notifications.listener import CHANNEL
from karatline.notifications.mails import build_status_mail
from karatline.order_status import OrderStatus

# PostgreSQL delivers pg_notify at commit. A user's own change reaches their other phones as read.
INSERT_NOTIFICATIONS = text(f"""
    WITH recipients AS (
        SELECT id, email, active AND notifications_enabled AS is_mailed FROM users
        WHERE (:includes_buyer AND id = :buyer_id AND deleted_at IS NULL)
            OR (:includes_admins AND role = 'admin' AND active)
    ), inserted AS (
        INSERT INTO notifications
            (id, user_id, author_id, order_id, order_no, status, remark, is_read, created_at)
        SELECT gen_random_uuid(), id, :author_id, :order_id, :order_no,
            CAST(:status AS order_status), :remark, id = :author_id, clock_timestamp()
        FROM recipients
    )
    SELECT email, is_mailed, pg_notify('{CHANNEL}', CAST(id AS text)) FROM recipients
""")


class OrderEvent(NamedTuple):
    order_id: UUID
    order_no: str
    buyer_id: UUID
    status: OrderStatus
    remark: str
    author: AuthenticatedUser


async def publish_order_event(session: AsyncSession, event: OrderEvent) -> list[Mail]:
    """Notify the buyer of each change after placement, and the admins of each buyer's action.

    Returns the mails to send once the transaction has committed.
    """
    parameters = {
        "includes_buyer": event.status is not OrderStatus.PLACED,
        "includes_admins": event.author.role is Role.BUYER,
        "buyer_id": event.buyer_id,
        "author_id": event.author.id,
        "order_id": event.order_id,
        "order_no": event.order_no,
        "status": event.status.value,
        "remark": event.remark,
    }
    recipients = await execute_statement(session, INSERT_NOTIFICATIONS, parameters)
    return [
        build_status_mail(recipient.email, event.order_no, event.status, event.remark, event.author)
        for recipient in recipients
        if recipient.is_mailed
    ]
