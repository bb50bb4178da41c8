from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Column,
    Computed,
    Identity,
    Index,
    Integer,
    String,
    UniqueConstraint,
)
from sqlmodel import Field, SQLModel

from karatline.cart.models import MAX_QTY, MAX_REMARK_LENGTH
from karatline.order_status import ORDER_STATUS_TYPE, OrderStatus
from karatline.rates.models import MAKING_TYPE_TYPE, PURITY_TYPE, MakingType, Purity

MAX_NOTE_LENGTH = 500
ORDER_NO_PREFIX = "KL-"
ORDER_NO_EXPRESSION = (
    f"'{ORDER_NO_PREFIX}' || lpad(number::text, greatest(5, length(number::text)), '0')"
)


class Order(SQLModel, table=True):
    """Frozen at placement: afterwards only `status` changes, until the buyer's data is erased."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("idempotency_key", "user_id", name="uq_orders_idempotency_key"),
        Index("ix_orders_user_number", "user_id", "number"),
        Index("ix_orders_status_number", "status", "number"),
        CheckConstraint(f"length(note) <= {MAX_NOTE_LENGTH}", name="note_within_limit"),
        CheckConstraint("total_pieces > 0", name="order_has_pieces"),
    )

    id: UUID = Field(primary_key=True)
    number: int = Field(sa_column=Column(Integer, Identity(), nullable=False, unique=True))
    # The "C" collation lets the index serve prefix searches.
    order_no: str = Field(
        sa_column=Column(
            String(collation="C"), Computed(ORDER_NO_EXPRESSION), nullable=False, index=True
        )
    )
    user_id: UUID = Field(foreign_key="users.id")
    idempotency_key: str
    revision: str
    status: OrderStatus = Field(sa_type=ORDER_STATUS_TYPE)
    created_at: datetime
    note: str

    total_pieces: int
    total_gross: Decimal = Field(max_digits=18, decimal_places=3)
    total_net: Decimal = Field(max_digits=18, decimal_places=3)
    total_amount: Decimal = Field(max_digits=24, decimal_places=2)
    currency: str
    # Copied from the lines, so that a list of orders never reads them.
    design_count: int
    thumbnail_urls: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))

    business_name: str
    contact_name: str
    email: str
    phone: str
    delivery_address: str
    tax_id: str


class OrderLine(SQLModel, table=True):
    """The weights are those of one piece."""

    __tablename__ = "order_lines"
    __table_args__ = (
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", name="qty_in_range"),
        CheckConstraint(f"length(remark) <= {MAX_REMARK_LENGTH}", name="remark_within_limit"),
        CheckConstraint("rate_used > 0", name="rate_is_positive"),
    )

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    position: int = Field(primary_key=True)
    design_id: UUID = Field(foreign_key="designs.id")
    design_no: str
    name: str
    thumbnail_url: str | None
    purity: Purity = Field(sa_type=PURITY_TYPE)
    size: str | None
    qty: int
    remark: str
    gross_weight: Decimal = Field(max_digits=9, decimal_places=3)
    net_weight: Decimal = Field(max_digits=9, decimal_places=3)
    rate_used: Decimal = Field(max_digits=12, decimal_places=2)
    making_charge: Decimal = Field(max_digits=12, decimal_places=2)
    making_type: MakingType = Field(sa_type=MAKING_TYPE_TYPE)
    line_amount: Decimal = Field(max_digits=24, decimal_places=2)


class OrderStatusChange(SQLModel, table=True):
    """An entry of an order's history. An order reaches each status at most once."""

    __tablename__ = "order_status_changes"

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    status: OrderStatus = Field(sa_type=ORDER_STATUS_TYPE, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id", index=True)
    remark: str
    created_at: datetime
