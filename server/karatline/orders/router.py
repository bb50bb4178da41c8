from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Header, Query, Response

from karatline.auth.dependencies import CurrentAdmin, CurrentBuyer, CurrentUser
from karatline.database import SessionDep
from karatline.mail import MailerDep
from karatline.notifications.mails import send_mails
from karatline.order_status import OrderStatus
from karatline.orders import placement, queries, status_changes
from karatline.orders.schemas import (
    IdempotencyKey,
    OrderCreate,
    OrderFilter,
    OrderPage,
    OrderPublic,
    OrderStatusCount,
    OrderStatusUpdate,
)
from karatline.orders.workshop_csv import build_workshop_csv
from karatline.pagination import PageDep
from karatline.schemas import Text

router = APIRouter(tags=["orders"])

BuyerIdQuery = Annotated[UUID | None, Query(alias="buyerId")]
SearchQuery = Annotated[Text, Query(max_length=120)]


@router.post("/orders", status_code=201)
async def place_order(
    session: SessionDep,
    buyer: CurrentBuyer,
    idempotency_key: Annotated[IdempotencyKey, Header(alias="Idempotency-Key")],
    body: OrderCreate,
    mailer: MailerDep,
    background_tasks: BackgroundTasks,
) -> OrderPublic:
    order, mails = await placement.place_order(session, buyer, idempotency_key, body)
    background_tasks.add_task(send_mails, mailer, mails)
    return order


@router.get("/orders")
async def list_orders(
    session: SessionDep,
    user: CurrentUser,
    page: PageDep,
    status: OrderStatus | None = None,
    idempotency_key: Annotated[IdempotencyKey | None, Query(alias="idempotencyKey")] = None,
    buyer_id: BuyerIdQuery = None,
    q: SearchQuery = "",
) -> OrderPage:
    order_filter = OrderFilter(buyer_id, q, status, idempotency_key)
    return await queries.list_orders(session, user, order_filter, page)


@router.get("/orders/counts")
async def count_orders(
    session: SessionDep, user: CurrentUser, buyer_id: BuyerIdQuery = None, q: SearchQuery = ""
) -> list[OrderStatusCount]:
    return await queries.count_orders(session, user, OrderFilter(buyer_id, q))


@router.get("/orders/{order_id}")
async def get_order(session: SessionDep, user: CurrentUser, order_id: UUID) -> OrderPublic:
    return await queries.get_order(session, user, order_id)


@router.patch("/orders/{order_id}/status")
async def change_order_status(
    session: SessionDep,
    user: CurrentUser,
    order_id: UUID,
    body: OrderStatusUpdate,
    mailer: MailerDep,
    background_tasks: BackgroundTasks,
) -> OrderPublic:
    order, mails = await status_changes.change_order_status(session, user, order_id, body)
    background_tasks.add_task(send_mails, mailer, mails)
    return order


@router.get(
    "/orders/{order_id}/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_order(session: SessionDep, admin: CurrentAdmin, order_id: UUID) -> Response:
    order = await queries.get_order(session, admin, order_id)
    return Response(
        build_workshop_csv(order),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{order.order_no}.csv"'},
    )
