"""The admin Hub's figures. No statement's cost grows with the catalogue or the order history."""

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    ScalarSelect,
    exists,
    func,
    literal,
    select,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.auth.dependencies import AuthenticatedUser
from karatline.catalogue.models import Collection, Design
from karatline.database import execute_statement, fetch_records
from karatline.order_status import OrderStatus
from karatline.orders.models import Order
from karatline.orders.queries import SELECT_SUMMARIES, build_order_fields, count_orders
from karatline.orders.schemas import OrderFilter
from karatline.overview.schemas import Overview
from karatline.rates.models import MetalRate, Purity

COUNT_LIMIT = 10_000
WAITING_ORDER_COUNT = 3


def count_up_to_limit(condition: ColumnExpressionArgument[bool]) -> ScalarSelect[int]:
    rows = select(literal(1)).where(condition).limit(COUNT_LIMIT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


def is_unpriced(purity: Purity) -> ColumnElement[bool]:
    has_rate = exists().where(col(MetalRate.purity) == purity)
    return ~has_rate & exists().where(col(Design.active), col(Design.purity) == purity)


SELECT_FIGURES = select(
    count_up_to_limit(col(Design.active)).label("design_count"),
    count_up_to_limit(col(Collection.active)).label("collection_count"),
    count_up_to_limit((col(User.role) == Role.BUYER) & col(User.active)).label("buyer_count"),
    select(func.max(MetalRate.updated_at)).scalar_subquery().label("rates_updated_at"),
    *(is_unpriced(purity).label(purity.name) for purity in Purity),
)
SELECT_WAITING_ORDERS = (
    SELECT_SUMMARIES.where(col(Order.status) < OrderStatus.DISPATCHED)
    .order_by(col(Order.status), col(Order.number))
    .limit(WAITING_ORDER_COUNT)
)


async def get_overview(session: AsyncSession, admin: AuthenticatedUser) -> Overview:
    figures = (await execute_statement(session, SELECT_FIGURES)).one()._asdict()
    waiting_rows = await fetch_records(session, SELECT_WAITING_ORDERS)
    return Overview(
        **figures,
        count_limit=COUNT_LIMIT,
        unpriced_purities=[purity for purity in Purity if figures[purity.name]],
        waiting_orders=[build_order_fields(row, admin) for row in waiting_rows],
        order_counts=await count_orders(session, admin, OrderFilter(None, "")),
    )
