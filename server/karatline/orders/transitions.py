"""The order state machine."""

from karatline.accounts.models import Role
from karatline.order_status import OrderStatus

# The next step comes first: the app shows it as the main button.
ALLOWED_STATUSES: dict[Role, dict[OrderStatus, list[OrderStatus]]] = {
    Role.BUYER: {OrderStatus.PLACED: [OrderStatus.CANCELLED]},
    Role.ADMIN: {
        OrderStatus.PLACED: [OrderStatus.CONFIRMED],
        OrderStatus.CONFIRMED: [OrderStatus.IN_PRODUCTION, OrderStatus.CANCELLED],
        OrderStatus.IN_PRODUCTION: [OrderStatus.DISPATCHED],
        OrderStatus.DISPATCHED: [OrderStatus.DELIVERED],
    },
}


def get_allowed_statuses(role: Role, status: OrderStatus) -> list[OrderStatus]:
    return ALLOWED_STATUSES[role].get(status, [])
