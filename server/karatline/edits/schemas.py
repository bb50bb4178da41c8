from enum import StrEnum
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field

from karatline.schemas import Schema, Timestamp

MAX_EDITS_PER_BATCH = 500


class RejectionCode(StrEnum):
    SUPERSEDED = "superseded"
    DESIGN_NOT_FOUND = "design_not_found"
    DESIGN_INACTIVE = "design_inactive"
    SIZE_REQUIRED = "size_required"
    SIZE_UNAVAILABLE = "size_unavailable"
    CART_FULL = "cart_full"
    WISHLIST_FULL = "wishlist_full"


class Edit(Schema):
    edit_id: UUID
    design_id: UUID
    is_removed: bool = False
    edited_at: Timestamp
    follows_edit_id: UUID | None = Field(
        default=None, description="The same phone's previous edit of this line, which it replaces"
    )


EditT = TypeVar("EditT", bound=Edit)


class EditBatch(Schema, Generic[EditT]):
    sent_at: Timestamp
    edits: list[EditT] = Field(max_length=MAX_EDITS_PER_BATCH)


class RejectedEdit(Schema):
    edit_id: UUID
    code: RejectionCode
