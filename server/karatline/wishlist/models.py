from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

# A phone stores the wishlist as one record, and Android cannot read one over 2 MB.
MAX_ITEM_COUNT = 500


class WishlistItem(SQLModel, table=True):
    """A removed item stays as a tombstone with a null `added_at`."""

    __tablename__ = "wishlist_items"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    design_id: UUID = Field(foreign_key="designs.id", primary_key=True)
    added_at: datetime | None
    edited_at: datetime
    edit_id: UUID
