"""Reading and editing a buyer's wishlist."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, bindparam, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.service import lock_user
from karatline.catalogue.models import Design
from karatline.catalogue.queries import DESIGN_COLUMNS
from karatline.database import execute_statement, fetch_records, get_current_time
from karatline.edits.schemas import Edit, RejectionCode
from karatline.edits.service import process_batch
from karatline.edits.versions import Version, resolve_version
from karatline.wishlist.models import MAX_ITEM_COUNT, WishlistItem
from karatline.wishlist.schemas import (
    EditedWishlist,
    Wishlist,
    WishlistEditBatch,
)

SELECT_ITEMS = (
    select(col(WishlistItem.added_at), *DESIGN_COLUMNS)
    .join_from(WishlistItem, Design)
    .where(
        col(WishlistItem.user_id) == bindparam("user_id"), col(WishlistItem.added_at).is_not(None)
    )
    .order_by(col(WishlistItem.added_at).desc(), col(WishlistItem.design_id))
)
SELECT_EDITED_DESIGNS = text("""
    SELECT designs.id AS design_id, designs.active, item.added_at, item.edited_at, item.edit_id,
        (SELECT count(added_at) FROM wishlist_items WHERE user_id = :user_id) AS item_count
    FROM designs
    LEFT JOIN wishlist_items AS item ON item.user_id = :user_id AND item.design_id = designs.id
    WHERE designs.id = ANY(:design_ids)
""")
UPSERT_ITEMS = text("""
    INSERT INTO wishlist_items (user_id, design_id, added_at, edited_at, edit_id)
    SELECT :user_id, design_id, added_at, edited_at, edit_id
    FROM json_populate_recordset(NULL::wishlist_items, :items)
    ON CONFLICT (user_id, design_id) DO UPDATE
    SET added_at = excluded.added_at, edited_at = excluded.edited_at, edit_id = excluded.edit_id
""")


class WishlistDraft:
    """The edited items of one wishlist, changed in memory and then written in one statement."""

    def __init__(self, rows: Iterable[Row[Any]]) -> None:
        self._rows = {row.design_id: row._asdict() for row in rows}
        self._item_count = max((row["item_count"] for row in self._rows.values()), default=0)
        self.changed_rows: dict[UUID, dict[str, Any]] = {}

    def apply_edit(self, edit: Edit, edited_at: datetime) -> RejectionCode | None:
        row = self._rows.get(edit.design_id)
        if row is None:
            return None if edit.is_removed else RejectionCode.DESIGN_NOT_FOUND
        stored = Version(row["edited_at"], row["edit_id"]) if row["edit_id"] else None
        version = resolve_version(edit, edited_at, stored)
        if version is None:
            return RejectionCode.SUPERSEDED
        if not edit.is_removed and not row["active"]:
            return RejectionCode.DESIGN_INACTIVE

        added_at = None if edit.is_removed else row["added_at"] or edited_at
        item_count = self._item_count + (added_at is not None) - (row["added_at"] is not None)
        if item_count > MAX_ITEM_COUNT:
            return RejectionCode.WISHLIST_FULL
        self._item_count = item_count
        row.update(version._asdict(), added_at=added_at)
        self.changed_rows[edit.design_id] = row
        return None


async def get_wishlist(session: AsyncSession, user_id: UUID) -> Wishlist:
    """Return the items, newest first. Inactive designs stay, so that the app can flag them."""
    rows = await fetch_records(session, SELECT_ITEMS, {"user_id": user_id})
    items = [{"design_id": row["id"], "added_at": row["added_at"], "design": row} for row in rows]
    return Wishlist(items=items)


async def edit_wishlist(
    session: AsyncSession, user_id: UUID, batch: WishlistEditBatch
) -> EditedWishlist:
    received_at = get_current_time()
    await lock_user(session, user_id)

    parameters = {"user_id": user_id, "design_ids": [edit.design_id for edit in batch.edits]}
    draft = WishlistDraft(await execute_statement(session, SELECT_EDITED_DESIGNS, parameters))
    rejected_edits = await process_batch(session, user_id, batch, received_at, draft.apply_edit)
    if draft.changed_rows:
        items = to_json(list(draft.changed_rows.values())).decode()
        await execute_statement(session, UPSERT_ITEMS, {"user_id": user_id, "items": items})

    wishlist = await get_wishlist(session, user_id)
    return EditedWishlist(items=wishlist.items, rejected_edits=rejected_edits)
