from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karatline.accounts.models import Role
from karatline.cart.schemas import BuyerDetails, Remark
from karatline.order_status import OrderStatus
from karatline.orders.models import MAX_NOTE_LENGTH
from karatline.pagination import Page
from karatline.rates.models import MakingType, Purity
from karatline.schemas import Number, Schema, Text

IdempotencyKey = Annotated[Text, Field(min_length=1, max_length=200)]


class OrderCreate(Schema):
    revision: Annotated[Text, Field(max_length=200)]
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None


class OrderStatusUpdate(Schema):
    status: OrderStatus
    remark: Remark | None = None


@dataclass(frozen=True)
class OrderFilter:
    buyer_id: UUID | None = None
    query: str = ""
    status: OrderStatus | None = None
    idempotency_key: str | None = None


class OrderSummary(Schema):
    id: UUID
    order_no: str
    user_id: UUID
    business_name: str
    status: OrderStatus
    allowed_statuses: list[OrderStatus] = Field(
        description="The statuses that the caller may set, with the next step first"
    )
    created_at: datetime
    total_pieces: int
    total_gross: Number
    total_net: Number
    total_amount: Number
    currency: str
    design_count: int
    thumbnail_urls: list[str] = Field(description="Of the first designs that have an image")


class OrderPage(Page[OrderSummary]):
    pass


class OrderLinePublic(Schema):
    design_id: UUID
    design_no: str
    name: str
    thumbnail_url: str | None
    purity: Purity
    size: str | None
    qty: int
    remark: str
    gross_weight: Number = Field(description="Of one piece")
    net_weight: Number = Field(description="Of one piece")
    rate_used: Number
    making_charge: Number
    making_type: MakingType
    line_amount: Number


class StatusHistoryEntry(Schema):
    status: OrderStatus
    at: datetime
    by: str
    by_role: Role
    remark: str


class OrderPublic(OrderSummary):
    note: str
    buyer: BuyerDetails
    lines: list[OrderLinePublic]
    status_history: list[StatusHistoryEntry]


class OrderStatusCount(Schema):
    status: OrderStatus
    count: int = Field(description="Counting stops at 1000")
