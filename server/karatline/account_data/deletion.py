"""Erases a buyer's data. Orders keep their figures, business name and tax id."""

from uuid import UUID

from sqlalchemy import Delete, String, Update, Uuid, bindparam, cast, delete, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.auth.dependencies import AuthenticatedUser
from karatline.auth.models import AuthSession, PasswordResetCode, ThrottledAttempt
from karatline.auth.password_changes import confirm_password, read_password_hash
from karatline.auth.sessions import lock_signed_in_user
from karatline.auth.throttle import Throttle
from karatline.cart.models import CartLine
from karatline.database import execute_statement, get_current_time
from karatline.edits.models import ProcessedEdit
from karatline.errors import ConflictError
from karatline.notifications.models import Notification
from karatline.order_status import CLOSED_STATUSES
from karatline.orders.models import Order, OrderLine, OrderStatusChange
from karatline.wishlist.models import WishlistItem

OWNER_ID = bindparam("owner_id", type_=Uuid)
OWN_ORDER_IDS = select(col(Order.id)).where(col(Order.user_id) == OWNER_ID)
OPEN_ORDERS = OWN_ORDER_IDS.where(col(Order.status).not_in(CLOSED_STATUSES))
BLANK_CONTACT_FIELDS = {"contact_name": "", "email": "", "phone": "", "delivery_address": ""}


def build_erasures(buyer_id: UUID, subject_digests: list[str]) -> list[Delete | Update]:
    order_ids = select(col(Order.id)).where(col(Order.user_id) == buyer_id)
    return [
        delete(AuthSession).where(col(AuthSession.user_id) == buyer_id),
        delete(PasswordResetCode).where(col(PasswordResetCode.user_id) == buyer_id),
        delete(ThrottledAttempt).where(col(ThrottledAttempt.subject_digest).in_(subject_digests)),
        delete(WishlistItem).where(col(WishlistItem.user_id) == buyer_id),
        delete(CartLine).where(col(CartLine.user_id) == buyer_id),
        delete(ProcessedEdit).where(col(ProcessedEdit.user_id) == buyer_id),
        delete(Notification).where(col(Notification.user_id) == buyer_id),
        # Admins' notifications stay, since their positions are the cursors of the feed.
        update(Notification).where(col(Notification.order_id).in_(order_ids)).values(remark=""),
        # Staff remarks go too: they can name the buyer's people and addresses.
        update(OrderStatusChange)
        .where(col(OrderStatusChange.order_id).in_(order_ids))
        .values(remark=""),
        update(OrderLine).where(col(OrderLine.order_id).in_(order_ids)).values(remark=""),
        # `revision` is a digest of the contact details, and the client chooses `idempotency_key`.
        update(Order)
        .where(col(Order.user_id) == buyer_id)
        .values(
            note="", revision="", idempotency_key=cast(Order.id, String), **BLANK_CONTACT_FIELDS
        ),
        update(User)
        .where(col(User.id) == buyer_id)
        .values(
            active=False,
            deleted_at=get_current_time(),
            password_hash="",
            push_token=None,
            **BLANK_CONTACT_FIELDS,
        ),
    ]


async def delete_own_account(
    session: AsyncSession, throttle: Throttle, caller: AuthenticatedUser, password: str
) -> None:
    await confirm_password(password, await read_password_hash(session, caller.id), "password")
    await erase_buyer(session, throttle, await lock_signed_in_user(session, caller))


async def erase_buyer(session: AsyncSession, throttle: Throttle, buyer: User) -> None:
    """The row of `buyer` must be locked, so that no order or edit arrives meanwhile."""
    if (await execute_statement(session, OPEN_ORDERS.limit(1), {"owner_id": buyer.id})).first():
        raise ConflictError("orders_open", "An order is neither Delivered nor Cancelled")
    for statement in build_erasures(buyer.id, throttle.compute_user_digests(buyer.id, buyer.email)):
        await execute_statement(session, statement)
