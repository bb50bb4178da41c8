"""Turns a buyer's cart into an order, exactly once per idempotency key."""

from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import bindparam, insert, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.auth.dependencies import AuthenticatedUser
from karatline.cart.schemas import Cart
from karatline.cart.service import get_cart, lock_buyer, remove_all_lines
from karatline.database import execute_statement, get_current_time
from karatline.errors import ConflictError
from karatline.mail import Mail
from karatline.order_status import OrderStatus
from karatline.orders.models import Order
from karatline.orders.queries import get_order
from karatline.orders.schemas import OrderCreate, OrderPublic
from karatline.orders.status_changes import record_status_change

MAX_THUMBNAIL_COUNT = 4

SELECT_BY_KEY = select(
    col(Order.id), col(Order.order_no), col(Order.revision), col(Order.note)
).where(
    col(Order.user_id) == bindparam("user_id"),
    col(Order.idempotency_key) == bindparam("idempotency_key"),
)
INSERT_ORDER = insert(Order).returning(col(Order.order_no))
INSERT_LINES = text(
    "INSERT INTO order_lines SELECT * FROM json_populate_recordset(NULL::order_lines, :lines)"
)


async def place_order(
    session: AsyncSession, user: AuthenticatedUser, idempotency_key: str, body: OrderCreate
) -> tuple[OrderPublic, list[Mail]]:
    """Return the order, and the mails to send once the transaction has committed."""
    buyer = await lock_buyer(session, user.id)
    # The key comes before the cart, which the first request with this key has emptied.
    if order_id := await find_placed_order(session, user.id, idempotency_key, body):
        return await get_order(session, user, order_id), []

    cart = await get_cart(session, user.id, buyer)
    check_cart(cart, body.revision)

    order_id = uuid4()
    order_row = build_order_row(cart) | {
        "id": order_id,
        "user_id": user.id,
        "idempotency_key": idempotency_key,
        "note": body.note or "",
    }
    order_no = (await execute_statement(session, INSERT_ORDER, order_row)).scalar_one()
    lines = to_json(build_line_rows(order_id, cart)).decode()
    await execute_statement(session, INSERT_LINES, {"lines": lines})
    await remove_all_lines(session, user.id)
    mails = await record_status_change(
        session, user, order_id, order_no, buyer_id=user.id, status=OrderStatus.PLACED
    )
    return await get_order(session, user, order_id), mails


async def find_placed_order(
    session: AsyncSession, user_id: UUID, idempotency_key: str, body: OrderCreate
) -> UUID | None:
    parameters = {"user_id": user_id, "idempotency_key": idempotency_key}
    row = (await execute_statement(session, SELECT_BY_KEY, parameters)).first()
    if row is None:
        return None
    if (row.revision, row.note) != (body.revision, body.note or ""):
        raise ConflictError(
            "idempotency_key_reused",
            f"This Idempotency-Key already placed order {row.order_no} with a different body",
        )
    order_id: UUID = row.id
    return order_id


def check_cart(cart: Cart, revision: str) -> None:
    if not cart.lines:
        raise ConflictError("cart_empty", "The cart has no lines")
    if invalid_lines := [line for line in cart.lines if line.error_code]:
        design_nos = ", ".join(dict.fromkeys(line.design.design_no for line in invalid_lines))
        raise ConflictError("cart_lines_invalid", f"Lines with an errorCode: {design_nos}")
    if cart.revision != revision:
        raise ConflictError("cart_changed", "revision is not the cart's current revision")


def build_order_row(cart: Cart) -> dict[str, object]:
    designs = {line.design_id: line.design for line in cart.lines}.values()
    thumbnail_urls = [design.thumbnail_url for design in designs if design.thumbnail_url]
    return {
        **dict(cart.buyer),
        "revision": cart.revision,
        "status": OrderStatus.PLACED,
        "created_at": get_current_time(),
        "total_pieces": cart.total_pieces,
        "total_gross": cart.total_gross,
        "total_net": cart.total_net,
        "total_amount": cart.total_amount,
        "currency": cart.currency,
        "design_count": len(designs),
        "thumbnail_urls": thumbnail_urls[:MAX_THUMBNAIL_COUNT],
    }


def build_line_rows(order_id: UUID, cart: Cart) -> list[dict[str, object]]:
    """Freeze the values that `cart.revision` covers. Nothing is read from the catalogue again."""
    rate_by_purity = {rate.purity: rate.rate_per_gram for rate in cart.rates}
    return [
        {
            "order_id": order_id,
            "position": position,
            "design_id": line.design_id,
            "design_no": line.design.design_no,
            "name": line.design.name,
            "thumbnail_url": line.design.thumbnail_url,
            "purity": line.design.purity,
            "size": line.size,
            "qty": line.qty,
            "remark": line.remark,
            "gross_weight": line.design.gross_weight,
            "net_weight": line.design.net_weight,
            "rate_used": rate_by_purity[line.design.purity],
            "making_charge": line.design.making_charge,
            "making_type": line.design.making_type,
            "line_amount": line.line_amount,
        }
        for position, line in enumerate(cart.lines)
    ]
