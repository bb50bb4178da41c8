"""Reads everything that is linked to one account. Every statement takes `owner_id`."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam, func, select
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.account_data.deletion import OPEN_ORDERS, OWN_ORDER_IDS, OWNER_ID
from karatline.account_data.schemas import AccountExport, DataSummary, Record
from karatline.auth.dependencies import AuthenticatedUser
from karatline.auth.models import AuthSession, PasswordResetCode, ThrottledAttempt
from karatline.auth.throttle import Throttle
from karatline.cart.models import CartLine
from karatline.catalogue.models import Design
from karatline.database import execute_statement, get_current_time
from karatline.edits.models import ProcessedEdit
from karatline.notifications.models import Notification
from karatline.orders.models import Order, OrderLine, OrderStatusChange
from karatline.rates.models import RateChange
from karatline.wishlist.models import WishlistItem

DESIGN_LABELS = (col(Design.design_no), col(Design.name))


def select_own(model: type[SQLModel], owner_column: Any, order_by: Any) -> Select[Any]:
    return select(model).where(owner_column == OWNER_ID).order_by(order_by)


WISHLIST_ITEMS = (
    select_own(WishlistItem, WishlistItem.user_id, WishlistItem.edited_at)
    .add_columns(*DESIGN_LABELS)
    .join(Design)
)
CART_LINES = (
    select_own(CartLine, CartLine.user_id, CartLine.position)
    .add_columns(*DESIGN_LABELS)
    .join(Design)
)

# By field of AccountExport.
SECTIONS: dict[str, Select[Any]] = {
    "wishlist": WISHLIST_ITEMS.where(col(WishlistItem.added_at).is_not(None)),
    "removed_wishlist_items": WISHLIST_ITEMS.where(col(WishlistItem.added_at).is_(None)),
    "cart": CART_LINES.where(col(CartLine.qty).is_not(None)),
    "removed_cart_lines": CART_LINES.where(col(CartLine.qty).is_(None)),
    "processed_edits": select_own(ProcessedEdit, ProcessedEdit.user_id, ProcessedEdit.processed_at),
    "orders": select_own(Order, Order.user_id, Order.number),
    "notifications": select_own(Notification, Notification.user_id, Notification.created_at),
    "status_changes": select_own(
        OrderStatusChange, OrderStatusChange.author_id, OrderStatusChange.created_at
    ),
    "rate_changes": select_own(RateChange, RateChange.author_id, RateChange.changed_at),
    "sessions": select_own(AuthSession, AuthSession.user_id, AuthSession.created_at),
    "password_resets": select(col(PasswordResetCode.expires_at)).where(
        col(PasswordResetCode.user_id) == OWNER_ID
    ),
    "throttled_attempts": select(
        col(ThrottledAttempt.kind), col(ThrottledAttempt.created_at)
    ).where(col(ThrottledAttempt.subject_digest).in_(bindparam("subject_digests"))),
}

# By key within each exported order.
ORDER_PARTS: dict[str, Select[Any]] = {
    "lines": select(OrderLine)
    .where(col(OrderLine.order_id).in_(OWN_ORDER_IDS))
    .order_by(col(OrderLine.position)),
    "statusHistory": select(OrderStatusChange)
    .where(col(OrderStatusChange.order_id).in_(OWN_ORDER_IDS))
    .order_by(col(OrderStatusChange.created_at)),
}

# By field of DataSummary.
COUNTED_ROWS = {
    "wishlist_count": SECTIONS["wishlist"],
    "cart_line_count": SECTIONS["cart"],
    "order_count": SECTIONS["orders"],
    "open_order_count": OPEN_ORDERS,
    "status_change_count": SECTIONS["status_changes"],
    "rate_change_count": SECTIONS["rate_changes"],
    "notification_count": SECTIONS["notifications"],
    "device_count": SECTIONS["sessions"],
}
SELECT_SUMMARY = select(
    *(
        select(func.count()).select_from(rows.order_by(None).subquery()).label(name)
        for name, rows in COUNTED_ROWS.items()
    )
)


async def get_summary(session: AsyncSession, user: AuthenticatedUser) -> DataSummary:
    result = await execute_statement(session, SELECT_SUMMARY, {"owner_id": user.id})
    return DataSummary.model_validate(result.one())


async def export_account(
    session: AsyncSession, throttle: Throttle, user: AuthenticatedUser
) -> AccountExport:
    parameters = {
        "owner_id": user.id,
        "subject_digests": throttle.compute_user_digests(user.id, user.email),
    }
    sections = {
        name: await read_records(session, statement, parameters)
        for name, statement in SECTIONS.items()
    }
    for key, statement in ORDER_PARTS.items():
        records_by_order_id = defaultdict(list)
        for record in await read_records(session, statement, parameters):
            records_by_order_id[record.pop("orderId")].append(record)
        for order in sections["orders"]:
            order[key] = records_by_order_id[order["id"]]
    return AccountExport(exported_at=get_current_time(), profile=user, **sections)


async def read_records(
    session: AsyncSession, statement: Select[Any], parameters: Mapping[str, Any]
) -> list[Record]:
    result = await execute_statement(session, statement, parameters)
    keys = [to_camel(key) for key in result.keys()]  # noqa: SIM118 (a Result is not a dict)
    return [
        {
            key: float(value) if isinstance(value, Decimal) else value
            for key, value in zip(keys, row, strict=True)
        }
        for row in result
    ]
