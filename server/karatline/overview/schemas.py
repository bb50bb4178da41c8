from datetime import datetime

from pydantic import Field

from karatline.orders.schemas import OrderStatusCount, OrderSummary
from karatline.rates.models import Purity
from karatline.schemas import Schema


class Overview(Schema):
    order_counts: list[OrderStatusCount]
    waiting_orders: list[OrderSummary] = Field(
        description="The first orders that need a step: earliest status first, then oldest first"
    )
    design_count: int = Field(description="Active designs, at most countLimit")
    collection_count: int = Field(description="Active collections, at most countLimit")
    buyer_count: int = Field(description="Active buyers, at most countLimit")
    count_limit: int
    rates_updated_at: datetime | None = Field(description="Of the most recently set rate")
    unpriced_purities: list[Purity] = Field(description="Of active designs that have no rate")
