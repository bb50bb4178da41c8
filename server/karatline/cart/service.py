"""Reading, pricing and emptying a buyer's cart."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from hashlib import sha256
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import bindparam, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.auth.errors import AccountDisabledError
from karatline.cart.pricing import calculate_line_amount
from karatline.cart.schemas import BuyerDetails, Cart, CartLinePublic, LineErrorCode
from karatline.catalogue.schemas import DesignPublic
from karatline.database import execute_statement, get_current_time, prepare_statement
from karatline.rates.models import DEFAULT_CURRENCY, Purity
from karatline.rates.schemas import RatePublic

LOCK_BUYER = prepare_statement(
    select(*(getattr(User, name) for name in BuyerDetails.model_fields))
    .where(col(User.id) == bindparam("user_id"), col(User.active))
    .with_for_update(key_share=True)
)
# One JSON document, because pydantic parses it faster than the driver builds rows. Its numbers
# have at most 10 significant digits, so they reach Decimal unchanged.
SELECT_CART = prepare_statement(
    text(f"""
    SELECT CAST(row_to_json(cart) AS text) FROM (
        SELECT
            ARRAY(
                SELECT line FROM cart_lines
                JOIN (SELECT {", ".join(DesignPublic.model_fields)} FROM designs) AS design
                    ON design.id = design_id,
                LATERAL (SELECT nullif(size, '') AS size, qty, remark, design) AS line
                WHERE user_id = :user_id AND cart_lines.qty IS NOT NULL
                ORDER BY position
            ) AS lines,
            ARRAY(SELECT metal_rates FROM metal_rates ORDER BY purity) AS rates,
            coalesce((SELECT currency FROM supplier_settings), :default_currency) AS currency
    ) AS cart
""").bindparams(default_currency=DEFAULT_CURRENCY)
)
REMOVE_ALL_LINES = prepare_statement(
    text("""
    UPDATE cart_lines SET qty = NULL, remark = '', edited_at = :removed_at, edit_id = NULL
    WHERE user_id = :user_id AND qty IS NOT NULL
""")
)


class StoredLine(BaseModel):
    size: str | None
    qty: int
    remark: str
    design: DesignPublic


class StoredCart(BaseModel):
    lines: list[StoredLine]
    rates: list[RatePublic]
    currency: str


async def lock_buyer(session: AsyncSession, user_id: UUID) -> BuyerDetails:
    """Serialise the buyer's edits and placements, and return their current details."""
    row = (await execute_statement(session, LOCK_BUYER, {"user_id": user_id})).first()
    if row is None:
        raise AccountDisabledError
    return BuyerDetails.model_validate(row._asdict())


async def get_cart(session: AsyncSession, user_id: UUID, buyer: BuyerDetails) -> Cart:
    result = await execute_statement(session, SELECT_CART, {"user_id": user_id})
    stored = StoredCart.model_validate_json(result.scalar_one())

    rate_by_purity = {rate.purity: rate.rate_per_gram for rate in stored.rates}
    lines = [price_line(line, rate_by_purity) for line in stored.lines]
    amounts = [line.line_amount for line in lines if line.line_amount is not None]
    return Cart(
        lines=lines,
        total_pieces=sum(line.qty for line in lines),
        total_gross=sum((line.qty * line.design.gross_weight for line in lines), Decimal(0)),
        total_net=sum((line.qty * line.design.net_weight for line in lines), Decimal(0)),
        total_amount=None if lines and not amounts else sum(amounts, Decimal(0)),
        currency=stored.currency,
        rates=stored.rates,
        buyer=buyer,
        revision=calculate_revision(lines, rate_by_purity, stored.currency, buyer),
    )


async def remove_all_lines(session: AsyncSession, user_id: UUID) -> None:
    parameters = {"user_id": user_id, "removed_at": get_current_time()}
    await execute_statement(session, REMOVE_ALL_LINES, parameters)


def is_size_offered(size: str | None, design_sizes: Sequence[str]) -> bool:
    return size in design_sizes if design_sizes else size is None


def price_line(line: StoredLine, rate_by_purity: Mapping[Purity, Decimal]) -> CartLinePublic:
    design = line.design
    rate = rate_by_purity.get(design.purity)
    line_amount = None
    if rate is not None:
        line_amount = calculate_line_amount(
            qty=line.qty,
            net_weight=design.net_weight,
            rate=rate,
            making_charge=design.making_charge,
            making_type=design.making_type,
        )
    return CartLinePublic(
        design_id=design.id,
        size=line.size,
        qty=line.qty,
        remark=line.remark,
        design=design,
        line_amount=line_amount,
        error_code=find_line_error(design, line.size, rate),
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
