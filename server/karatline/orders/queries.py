"""Reading orders. A buyer's statements match only their own orders."""

import re
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    or_,
    select,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.auth.dependencies import AuthenticatedUser
from karatline.cart.schemas import BuyerDetails
from karatline.cart.service import lock_buyer
from karatline.database import (
    Record,
    execute_statement,
    fetch_records,
    get_response_columns,
    prepare_statement,
)
from karatline.errors import NotFoundError
from karatline.order_status import OrderStatus
from karatline.orders.models import ORDER_NO_PREFIX, Order, OrderStatusChange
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
ORDER_LINES = Order.metadata.tables["order_lines"]
NEWEST_FIRST = Keyset((ORDERS.c.number, int), is_descending=True)

SUMMARY_FIELDS = [name for name in OrderSummary.model_fields if name != "allowed_statuses"]
DETAIL_FIELDS = dict.fromkeys([*SUMMARY_FIELDS, *BuyerDetails.model_fields, "note"])
SELECT_SUMMARIES = select(ORDERS.c.number, *get_response_columns(ORDERS, SUMMARY_FIELDS))
SELECT_DETAILS = select(*get_response_columns(ORDERS, DETAIL_FIELDS))
SELECT_LINES = prepare_statement(
    select(*get_response_columns(ORDER_LINES, OrderLinePublic.model_fields))
    .where(ORDER_LINES.c.order_id == bindparam("order_id"))
    .order_by(ORDER_LINES.c.position)
)
SELECT_HISTORY: Select[Any] = prepare_statement(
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

# A statement includes a condition when its parameters include the condition's key.
CONDITIONS: dict[str, ColumnElement[bool]] = {
    "order_id": ORDERS.c.id == bindparam("order_id"),
    "owner_id": ORDERS.c.user_id == bindparam("owner_id"),
    "buyer_id": ORDERS.c.user_id == bindparam("buyer_id"),
    "status": ORDERS.c.status == bindparam("status"),
    "idempotency_key": ORDERS.c.idempotency_key == bindparam("idempotency_key"),
    "matching_buyer_ids": or_(
        ORDERS.c.user_id == any_(bindparam("matching_buyer_ids", type_=ARRAY(Uuid))),
        ORDERS.c.order_no.like(bindparam("order_no_pattern")),
        ORDERS.c.number == bindparam("number"),
    ),
}


@cache
def apply_conditions(statement: Select[Any], *parameter_names: str) -> Select[Any]:
    filtered = statement.where(
        *(CONDITIONS[name] for name in parameter_names if name in CONDITIONS)
    )
    # The best plan for an admin's filter or for a search depends on its value.
    is_lookup = {"order_id", "owner_id"} & set(parameter_names)
    is_search = "matching_buyer_ids" in parameter_names
    return prepare_statement(filtered) if is_lookup and not is_search else filtered


def build_owner_parameters(user: AuthenticatedUser) -> dict[str, Any]:
    return {} if user.role is Role.ADMIN else {"owner_id": user.id}


async def fetch_visible_order(
    session: AsyncSession, statement: Select[Any], user: AuthenticatedUser, order_id: UUID
) -> Record:
    """Return the columns that the constant `statement` selects, or raise NotFoundError."""
    parameters = build_owner_parameters(user) | {"order_id": order_id}
    rows = await fetch_records(session, apply_conditions(statement, *parameters), parameters)
    if not rows:
        raise NotFoundError("Order")
    return rows[0]


async def get_order(session: AsyncSession, user: AuthenticatedUser, order_id: UUID) -> OrderPublic:
    row = await fetch_visible_order(session, SELECT_DETAILS, user, order_id)
    parameters = {"order_id": order_id}
    return OrderPublic(
        **build_order_fields(row, user),
        buyer=row,
        lines=await fetch_records(session, SELECT_LINES, parameters),
        status_history=await fetch_records(session, SELECT_HISTORY, parameters),
    )


async def list_orders(
    session: AsyncSession, user: AuthenticatedUser, order_filter: OrderFilter, page: PageRequest
) -> OrderPage:
    if order_filter.idempotency_key is not None:
        # Waits for a placement in flight, so that the app can trust an empty result.
        await lock_buyer(session, user.id)
    parameters = await build_filter_parameters(session, user, order_filter)
    statement = apply_conditions(SELECT_SUMMARIES, *parameters)
    rows, next_cursor = await NEWEST_FIRST.fetch_page(session, statement, page, parameters)
    return OrderPage(items=[build_order_fields(row, user) for row in rows], next_cursor=next_cursor)


async def count_orders(
    session: AsyncSession, user: AuthenticatedUser, order_filter: OrderFilter
) -> list[OrderStatusCount]:
    """Count each status up to MAX_COUNTED_ORDERS, so the cost does not grow with the history."""
    parameters = await build_filter_parameters(session, user, order_filter)
    result = await execute_statement(
        session, build_count_statement(*parameters), parameters | {"row_limit": MAX_COUNTED_ORDERS}
    )
    return [
        OrderStatusCount(status=status, count=count)
        for status, count in zip(OrderStatus, result.one(), strict=True)
    ]


@cache
def build_count_statement(*parameter_names: str) -> Select[Any]:
    matches = apply_conditions(select(ORDERS.c.status), *parameter_names).limit(
        bindparam("row_limit", type_=Integer)
    )
    counts = (
        select(func.count()).select_from(matches.where(ORDERS.c.status == status).subquery())
        for status in OrderStatus
    )
    return select(*(count.scalar_subquery() for count in counts))


def build_order_fields(row: Record, user: AuthenticatedUser) -> Record:
    return row | {"allowed_statuses": get_allowed_statuses(user.role, row["status"])}


async def build_filter_parameters(
    session: AsyncSession, user: AuthenticatedUser, order_filter: OrderFilter
) -> dict[str, Any]:
    parameters = build_owner_parameters(user)
    for name in ("buyer_id", "status", "idempotency_key"):
        if (value := getattr(order_filter, name)) is not None:
            parameters[name] = value
    if order_filter.query:
        parameters |= await build_search_parameters(session, order_filter.query)
    return parameters


async def build_search_parameters(session: AsyncSession, query: str) -> dict[str, Any]:
    """Match a buyer's current name, an order's number ("42"), or the start of it ("KL-000")."""
    # With a subquery the planner cannot tell a rare name from a common one, and scans all orders.
    select_buyer_ids = select(col(User.id)).where(
        col(User.business_name).icontains(query, autoescape=True)
        | col(User.contact_name).icontains(query, autoescape=True)
    )
    match = ORDER_NO_QUERY.fullmatch(query)
    return {
        "matching_buyer_ids": (await execute_statement(session, select_buyer_ids)).scalars().all(),
        "order_no_pattern": f"{ORDER_NO_PREFIX}{match[1]}%" if match else None,
        "number": int(match[1]) if match and match[1] else None,
    }
