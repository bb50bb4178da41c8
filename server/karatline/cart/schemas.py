from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from karatline.cart.models import MAX_QTY, MAX_REMARK_LENGTH
from karatline.catalogue.schemas import DesignPublic
from karatline.edits.schemas import Edit, EditBatch, RejectedEdit
from karatline.rates.schemas import RatePublic
from karatline.schemas import Number, Schema, Text

Remark = Annotated[Text, Field(max_length=MAX_REMARK_LENGTH)]


class CartEdit(Edit):
    size: Annotated[Text, Field(min_length=1, max_length=100)] | None = None
    qty: Annotated[int, Field(ge=1, le=MAX_QTY, strict=True)] | None = None
    remark: Remark | None = Field(default=None, description="Omit it to keep the line's remark")
    is_existing_line: bool = Field(
        default=False,
        description="The phone saw the line in the cart, so an order since then voids the edit",
    )

    @model_validator(mode="after")
    def check_qty(self) -> Self:
        if self.is_removed == (self.qty is not None):
            raise ValueError("An edit needs either qty or isRemoved, and not both")
        return self


class CartEditBatch(EditBatch[CartEdit]):
    pass


class LineErrorCode(StrEnum):
    DESIGN_INACTIVE = "design_inactive"
    SIZE_UNAVAILABLE = "size_unavailable"
    RATE_MISSING = "rate_missing"


class CartLinePublic(Schema):
    design_id: UUID
    size: str | None
    qty: int
    remark: str
    design: DesignPublic
    line_amount: Number | None
    error_code: LineErrorCode | None


class BuyerDetails(Schema):
    """The contact details and address that an order freezes."""

    business_name: str
    contact_name: str
    email: str
    phone: str
    delivery_address: str
    tax_id: str


class Cart(Schema):
    lines: list[CartLinePublic]
    total_pieces: int
    total_gross: Number
    total_net: Number
    total_amount: Number | None = Field(
        description="The sum of the lines that have an amount; null if there are lines and none has"
    )
    currency: str
    rates: list[RatePublic]
    buyer: BuyerDetails
    revision: str


class EditedCart(Cart):
    rejected_edits: list[RejectedEdit]
