"""Reading, pricing and emptying a buyer's cart."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from hashlib import sha256
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, bindparam, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.auth.errors import AccountDisabledError
from karatline.cart.models import CartLine
from karatline.cart.pricing import calculate_line_amount
from karatline.cart.schemas import BuyerDetails, Cart, CartLinePublic, LineErrorCode
from karatline.catalogue.models import Design
from karatline.catalogue.queries import DESIGN_COLUMNS
from karatline.catalogue.schemas import DesignPublic
from karatline.database import execute_statement, get_current_time
from karatline.rates.models import Purity
from karatline.rates.service import get_supplier, list_rates

LOCK_BUYER = (
    select(*(getattr(User, name) for name in BuyerDetails.model_fields))
    .where(col(User.id) == bindparam("user_id"), col(User.active))
    .with_for_update(key_share=True)
)
SELECT_LINES = (
    select(col(CartLine.size), col(CartLine.qty), col(CartLine.remark), *DESIGN_COLUMNS)
    .join_from(CartLine, Design)
    .where(col(CartLine.user_id) == bindparam("user_id"), col(CartLine.qty).is_not(None))
    .order_by(col(CartLine.position))
)
REMOVE_ALL_LINES = text("""
    UPDATE cart_lines SET qty = NULL, remark = '', edited_at = :removed_at, edit_id = NULL
    WHERE user_id = :user_id AND qty IS NOT NULL
""")


async def lock_buyer(session: AsyncSession, user_id: UUID) -> BuyerDetails:
    """Serialise the buyer's edits and placements, and return their current details."""
    row = (await execute_statement(session, LOCK_BUYER, {"user_id": user_id})).first()
    if row is None:
        raise AccountDisabledError
    return BuyerDetails.model_validate(row._asdict())


async def get_cart(session: AsyncSession, user_id: UUID, buyer: BuyerDetails) -> Cart:
    rows = await execute_statement(session, SELECT_LINES, {"user_id": user_id})
    rates = await list_rates(session)
    currency = (await get_supplier(session)).currency

    rate_by_purity = {rate.purity: rate.rate_per_gram for rate in rates}
    lines = [price_line(row, rate_by_purity) for row in rows]
    amounts = [line.line_amount for line in lines if line.line_amount is not None]
    return Cart(
        lines=lines,
        total_pieces=sum(line.qty for line in lines),
        total_gross=sum((line.qty * line.design.gross_weight for line in lines), Decimal(0)),
        total_net=sum((line.qty * line.design.net_weight for line in lines), Decimal(0)),
        total_amount=None if lines and not amounts else sum(amounts, Decimal(0)),
        currency=currency,
        rates=rates,
        buyer=buyer,
        revision=calculate_revision(lines, rate_by_purity, currency, buyer),
    )


async def remove_all_lines(session: AsyncSession, user_id: UUID) -> None:
    parameters = {"user_id": user_id, "removed_at": get_current_time()}
    await execute_statement(session, REMOVE_ALL_LINES, parameters)


def is_size_offered(size: str | None, design_sizes: Sequence[str]) -> bool:
    return size in design_sizes if design_sizes else size is None


def price_line(row: Row[Any], rate_by_purity: Mapping[Purity, Decimal]) -> CartLinePublic:
    design = DesignPublic.model_validate(row._asdict())
    size = row.size or None
    rate = rate_by_purity.get(design.purity)
    line_amount = None
    if rate is not None:
        line_amount = calculate_line_amount(
            qty=row.qty,
            net_weight=design.net_weight,
            rate=rate,
            making_charge=design.making_charge,
            making_type=design.making_type,
        )
    return CartLinePublic(
        design_id=design.id,
        size=size,
        qty=row.qty,
        remark=row.remark,
        design=design,
        line_amount=line_amount,
        error_code=find_line_error(design, size, rate),
    )


def find_line_error(
    design: DesignPublic, size: str | None, rate: Decimal | None
) -> LineErrorCode | None:
    if not design.active:
        return LineErrorCode.DESIGN_INACTIVE
    if not is_size_offered(size, design.sizes):
        return LineErrorCode.SIZE_UNAVAILABLE
    return LineErrorCode.RATE_MISSING if rate is None else None


def calculate_revision(
    lines: Sequence[CartLinePublic],
    rate_by_purity: Mapping[Purity, Decimal],
    currency: str,
    buyer: BuyerDetails,
) -> str:
    """Return a digest of what an order would freeze. A rate that no line uses is left out."""
    frozen_lines = [
        (
            line.design_id,
            line.size,
            line.qty,
            line.remark,
            line.design.design_no,
            line.design.purity,
            line.design.gross_weight,
            line.design.net_weight,
            line.design.making_charge,
            line.design.making_type,
            rate_by_purity.get(line.design.purity),
        )
        for line in lines
    ]
    return sha256(to_json([frozen_lines, currency, buyer])).hexdigest()
