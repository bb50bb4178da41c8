from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from karatline.database import build_enum_type, get_current_time

DEFAULT_CURRENCY = "INR"


class Purity(StrEnum):
    GOLD_22K = "22K"
    GOLD_18K = "18K"
    GOLD_14K = "14K"
    SILVER_925 = "925"


class MakingType(StrEnum):
    PER_GRAM = "perGram"
    PER_PIECE = "perPiece"


PURITY_TYPE = build_enum_type(Purity, "purity")
MAKING_TYPE_TYPE = build_enum_type(MakingType, "making_type")


class MetalRate(SQLModel, table=True):
    __tablename__ = "metal_rates"
    __table_args__ = (CheckConstraint("rate_per_gram > 0", name="rate_is_positive"),)

    purity: Purity = Field(sa_type=PURITY_TYPE, primary_key=True)
    rate_per_gram: Decimal = Field(max_digits=10, decimal_places=2)
    updated_at: datetime = Field(default_factory=get_current_time)


class RateChange(SQLModel, table=True):
    __tablename__ = "rate_changes"
    __table_args__ = (Index("ix_rate_changes_newest", "purity", "changed_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    purity: Purity = Field(sa_type=PURITY_TYPE)
    rate_per_gram: Decimal = Field(max_digits=10, decimal_places=2)
    author_id: UUID = Field(foreign_key="users.id")
    changed_at: datetime


class SupplierSettings(SQLModel, table=True):
    """At most one row. Until an admin saves it, the defaults below apply."""

    __tablename__ = "supplier_settings"
    __table_args__ = (
        CheckConstraint("id = 1", name="supplier_is_single_row"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_is_code"),
    )

    id: int = Field(default=1, primary_key=True, sa_column_kwargs={"autoincrement": False})
    name: str = ""
    phone: str = ""
    currency: str = DEFAULT_CURRENCY
    default_making_type: MakingType = Field(default=MakingType.PER_GRAM, sa_type=MAKING_TYPE_TYPE)
