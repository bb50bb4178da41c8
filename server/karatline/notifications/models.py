from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from karatline.order_status import ORDER_STATUS_TYPE, OrderStatus


class Notification(SQLModel, table=True):
    """Tells `user_id` that `author_id` placed an order or changed its status.

    `position` numbers the user's feed. It is null until the user's first poll after the commit.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_feed", "user_id", "position", unique=True),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    position: int | None
    author_id: UUID = Field(foreign_key="users.id")
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    order_no: str
    status: OrderStatus = Field(sa_type=ORDER_STATUS_TYPE)
    remark: str
    is_read: bool
    created_at: datetime
