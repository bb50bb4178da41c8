from datetime import datetime
from uuid import UUID

from karatline.catalogue.schemas import DesignPublic
from karatline.edits.schemas import Edit, EditBatch, RejectedEdit
from karatline.schemas import Schema


class WishlistEditBatch(EditBatch[Edit]):
    pass


class WishlistItemPublic(Schema):
    design_id: UUID
    added_at: datetime
    design: DesignPublic


class Wishlist(Schema):
    items: list[WishlistItemPublic]


class EditedWishlist(Wishlist):
    rejected_edits: list[RejectedEdit]
