from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karatline.order_status import OrderStatus
from karatline.schemas import Schema

# A position in the feed. Clients treat it as opaque.
Cursor = Annotated[str, Field(pattern="^[0-9]{1,9}$")]


class NotificationPublic(Schema):
    id: UUID
    order_id: UUID
    order_no: str
    status: OrderStatus
    remark: str
    business_name: str | None = Field(
        description="Of the buyer who made the change; null if the supplier made it"
    )
    created_at: datetime
    is_read: bool


class NotificationFeed(Schema):
    items: list[NotificationPublic] = Field(
        description="Oldest first after `since`; without it, the latest items, newest first"
    )
    cursor: str
    unread_count: int = Field(description="Counting stops at 100")


class NotificationSelection(Schema):
    """Selects the caller's notifications that meet every given condition."""

    order_id: UUID | None = None
    cursor: Cursor | None = Field(default=None, description="Leaves out the items after it")
