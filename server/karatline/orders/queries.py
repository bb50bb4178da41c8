"""Reading orders. A buyer's statements match only their own orders."""

import re
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    or_,
    select,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.auth.dependencies import AuthenticatedUser
from karatline.cart.schemas import BuyerDetails
from karatline.cart.service import lock_buyer
from karatline.database import execute_statement
from karatline.errors import NotFoundError
from karatline.order_status import OrderStatus
from karatline.orders.models import ORDER_NO_PREFIX, Order, OrderLine, OrderStatusChange
from karatline.orders.schemas import (
    OrderFilter,
    OrderLinePublic,
    OrderPage,
    OrderPublic,
    OrderStatusCount,
    OrderSummary,
)
from karatline.orders.transitions import get_allowed_statuses
from karatline.pagination import Keyset, PageRequest

MAX_COUNTED_ORDERS = 1000
ORDER_NO_QUERY = re.compile(r"(?:KL[-\s]*|#)?([0-9]{0,9})", re.IGNORECASE)
# Table columns, because mapped attributes would compile each statement through the ORM.
ORDERS = Order.metadata.tables["orders"]
NEWEST_FIRST = Keyset((ORDERS.c.number, int), is_descending=True)

SUMMARY_FIELDS = [name for name in OrderSummary.model_fields if name != "allowed_statuses"]
DETAIL_FIELDS = dict.fromkeys([*SUMMARY_FIELDS, *BuyerDetails.model_fields, "note"])
SELECT_SUMMARIES = select(ORDERS.c.number, *(ORDERS.c[name] for name in SUMMARY_FIELDS))
SELECT_ORDER = select(*(ORDERS.c[name] for name in DETAIL_FIELDS)).where(
    ORDERS.c.id == bindparam("order_id")
)
SELECT_LINES = (
    select(*(getattr(OrderLine, name) for name in OrderLinePublic.model_fields))
    .where(col(OrderLine.order_id) == bindparam("order_id"))
    .order_by(col(OrderLine.position))
)
SELECT_HISTORY: Select[Any] = (
    select(
        col(OrderStatusChange.status),
        col(OrderStatusChange.created_at).label("at"),
        col(User.contact_name).label("by"),
        col(User.role).label("by_role"),
        col(OrderStatusChange.remark),
    )
    .join_from(OrderStatusChange, User)
    .where(col(OrderStatusChange.order_id) == bindparam("order_id"))
    .order_by(col(OrderStatusChange.status))
)

SelectT = TypeVar("SelectT", bound=Select[Any])


def restrict_to_visible(statement: SelectT, user: AuthenticatedUser) -> SelectT:
    return statement if user.role is Role.ADMIN else statement.where(ORDERS.c.user_id == user.id)


async def get_order(session: AsyncSession, user: AuthenticatedUser, order_id: UUID) -> OrderPublic:
    parameters = {"order_id": order_id}
    statement = restrict_to_visible(SELECT_ORDER, user)
    row = (await execute_statement(session, statement, parameters)).first()
    if row is None:
        raise NotFoundError("Order")
    lines = await execute_statement(session, SELECT_LINES, parameters)
    history = await execute_statement(session, SELECT_HISTORY, parameters)
    return OrderPublic(
        **build_order_fields(row, user),
        buyer=row._asdict(),
        lines=[line._asdict() for line in lines],
        status_history=[entry._asdict() for entry in history],
    )


async def list_orders(
    session: AsyncSession, user: AuthenticatedUser, order_filter: OrderFilter, page: PageRequest
) -> OrderPage:
    if order_filter.idempotency_key is not None:
        # Waits for a placement in flight, so that the app can trust an empty result.
        await lock_buyer(session, user.id)
    conditions = await build_conditions(session, order_filter)
    statement = restrict_to_visible(SELECT_SUMMARIES, user).where(*conditions)
    result = await execute_statement(session, NEWEST_FIRST.paginate(statement, page))
    rows, next_cursor = NEWEST_FIRST.split_page(result.all(), page)
    return OrderPage(items=[build_order_fields(row, user) for row in rows], next_cursor=next_cursor)


async def count_orders(
    session: AsyncSession, user: AuthenticatedUser, order_filter: OrderFilter
) -> list[OrderStatusCount]:
    """Count each status up to MAX_COUNTED_ORDERS, so the cost does not grow with the history."""
    conditions = await build_conditions(session, order_filter)
    matches = (
        restrict_to_visible(select(ORDERS.c.status), user)
        .where(*conditions)
        .limit(MAX_COUNTED_ORDERS)
    )
    counts = (
        select(func.count()).select_from(matches.where(ORDERS.c.status == status).subquery())
        for status in OrderStatus
    )
    statement = select(*(count.scalar_subquery() for count in counts))
    row = (await execute_statement(session, statement)).one()
    return [
        OrderStatusCount(status=status, count=count)
        for status, count in zip(OrderStatus, row, strict=True)
    ]


def build_order_fields(row: Row[Any], user: AuthenticatedUser) -> dict[str, Any]:
    return row._asdict() | {"allowed_statuses": get_allowed_statuses(user.role, row.status)}


async def build_conditions(
    session: AsyncSession, order_filter: OrderFilter
) -> list[ColumnElement[bool]]:
    value_by_column = {
        ORDERS.c.user_id: order_filter.buyer_id,
        ORDERS.c.status: order_filter.status,
        ORDERS.c.idempotency_key: order_filter.idempotency_key,
    }
    conditions = [column == value for column, value in value_by_column.items() if value is not None]
    if order_filter.query:
        conditions.append(await build_search_condition(session, order_filter.query))
    return conditions


async def build_search_condition(session: AsyncSession, query: str) -> ColumnElement[bool]:
    """Match a buyer's current name, an order's number ("42"), or the start of it ("KL-000")."""
    # With a subquery the planner cannot tell a rare name from a common one, and scans all orders.
    select_buyer_ids = select(col(User.id)).where(
        col(User.business_name).icontains(query, autoescape=True)
        | col(User.contact_name).icontains(query, autoescape=True)
    )
    buyer_ids = (await execute_statement(session, select_buyer_ids)).scalars().all()
    conditions = [ORDERS.c.user_id == any_(literal(buyer_ids, ARRAY(Uuid)))]
    if match := ORDER_NO_QUERY.fullmatch(query):
        digits = match[1]
        conditions.append(ORDERS.c.order_no.like(f"{ORDER_NO_PREFIX}{digits}%"))
        if digits:
            conditions.append(ORDERS.c.number == int(digits))
    return or_(*conditions)
