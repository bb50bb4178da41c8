"""Moves an order through its statuses, with its history and notifications."""

from uuid import UUID

from sqlalchemy import insert, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role
from karatline.auth.dependencies import AuthenticatedUser
from karatline.database import execute_statement, get_current_time
from karatline.errors import ConflictError, InvalidFieldsError
from karatline.mail import Mail
from karatline.notifications.events import OrderEvent, publish_order_event
from karatline.order_status import OrderStatus
from karatline.orders.models import Order, OrderStatusChange
from karatline.orders.queries import fetch_visible_order, get_order
from karatline.orders.schemas import OrderPublic, OrderStatusUpdate
from karatline.orders.transitions import get_allowed_statuses

LOCK_ORDERS = select(col(Order.order_no), col(Order.user_id), col(Order.status)).with_for_update(
    key_share=True
)
INSERT_STATUS_CHANGE = insert(OrderStatusChange)


async def change_order_status(
    session: AsyncSession, user: AuthenticatedUser, order_id: UUID, body: OrderStatusUpdate
) -> tuple[OrderPublic, list[Mail]]:
    """Return the order, and the mails to send once the transaction has committed."""
    # The loser of two competing changes waits here and then reads the winner's status.
    order = await fetch_visible_order(session, LOCK_ORDERS, user, order_id)
    if body.status not in get_allowed_statuses(user.role, order["status"]):
        raise ConflictError(
            "status_transition_invalid",
            f"The {user.role} role cannot change an order from {order['status']} to {body.status}",
        )
    if user.role is Role.ADMIN and body.status is OrderStatus.CANCELLED and not body.remark:
        raise InvalidFieldsError({"remark": "Tell the buyer why the order is cancelled"})

    await execute_statement(
        session, update(Order).where(col(Order.id) == order_id).values(status=body.status)
    )
    mails = await record_status_change(
        session,
        user,
        order_id,
        order["order_no"],
        buyer_id=order["user_id"],
        status=body.status,
        remark=body.remark or "",
    )
    return await get_order(session, user, order_id), mails


async def record_status_change(
    session: AsyncSession,
    author: AuthenticatedUser,
    order_id: UUID,
    order_no: str,
    *,
    buyer_id: UUID,
    status: OrderStatus,
    remark: str = "",
) -> list[Mail]:
    """Append to the order's history and notify, in the caller's transaction."""
    change = {
        "order_id": order_id,
        "status": status,
        "author_id": author.id,
        "remark": remark,
        "created_at": get_current_time(),
    }
    await execute_statement(session, INSERT_STATUS_CHANGE, change)
    event = OrderEvent(order_id, order_no, buyer_id, status, remark, author)
    return await publish_order_event(session, event)
