from datetime import datetime
from typing import Any

from karatline.accounts.schemas import Profile
from karatline.auth.passwords import Password
from karatline.schemas import Schema

# A table row with camelCase keys. Exports follow the tables, so a new column needs no change here.
Record = dict[str, Any]


class DataSummary(Schema):
    wishlist_count: int
    cart_line_count: int
    order_count: int
    open_order_count: int
    status_change_count: int
    rate_change_count: int
    notification_count: int
    device_count: int


class AccountExport(Schema):
    exported_at: datetime
    profile: Profile
    wishlist: list[Record]
    cart: list[Record]
    orders: list[Record]
    notifications: list[Record]
    status_changes: list[Record]
    rate_changes: list[Record]
    sessions: list[Record]
    password_resets: list[Record]
    throttled_attempts: list[Record]
    removed_wishlist_items: list[Record]
    removed_cart_lines: list[Record]
    processed_edits: list[Record]


class DeletionRequest(Schema):
    password: Password
