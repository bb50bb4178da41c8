"""Order statuses, shared by the orders and notifications packages."""

from enum import StrEnum

from karatline.database import build_enum_type


class OrderStatus(StrEnum):
    """In the order in which an order can reach them, which is also their sort order in SQL."""

    PLACED = "Placed"
    CONFIRMED = "Confirmed"
    IN_PRODUCTION = "InProduction"
    DISPATCHED = "Dispatched"
    DELIVERED = "Delivered"
    CANCELLED = "Cancelled"


CLOSED_STATUSES = (OrderStatus.DELIVERED, OrderStatus.CANCELLED)
ORDER_STATUS_TYPE = build_enum_type(OrderStatus, "order_status")
