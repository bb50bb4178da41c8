"""Applies a batch of edits to a buyer's cart."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, text
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.cart.models import MAX_LINE_COUNT, NO_SIZE
from karatline.cart.schemas import CartEdit, CartEditBatch, EditedCart
from karatline.cart.service import get_cart, is_size_offered, lock_buyer
from karatline.database import execute_statement, get_current_time, prepare_statement
from karatline.edits.schemas import RejectionCode
from karatline.edits.service import process_batch
from karatline.edits.versions import Version, resolve_version

# One row per stored line of the edited designs, or one with a null size for a design without any.
SELECT_EDITED_DESIGNS = text("""
    SELECT designs.id AS design_id, designs.active, designs.sizes,
        line.size, line.qty, line.remark, line.edited_at, line.edit_id,
        (SELECT count(*) FROM cart_lines WHERE user_id = :user_id AND qty IS NOT NULL) AS line_count
    FROM designs
    LEFT JOIN cart_lines AS line ON line.user_id = :user_id AND line.design_id = designs.id
    WHERE designs.id = ANY(:design_ids)
""")
# A line keeps its position until it is removed; adding it again puts it last.
UPSERT_LINES = prepare_statement(
    text("""
    INSERT INTO cart_lines (user_id, design_id, size, qty, remark, edited_at, edit_id)
    SELECT :user_id, design_id, size, qty, remark, edited_at, edit_id
    FROM json_populate_recordset(NULL::cart_lines, :lines)
    ON CONFLICT (user_id, design_id, size) DO UPDATE SET
        qty = excluded.qty,
        remark = excluded.remark,
        edited_at = excluded.edited_at,
        edit_id = excluded.edit_id,
        position = CASE
            WHEN cart_lines.qty IS NULL THEN excluded.position ELSE cart_lines.position
        END
""")
)


class LineKey(NamedTuple):
    design_id: UUID
    size: str


class LineState(NamedTuple):
    qty: int | None = None
    remark: str = ""
    version: Version | None = None

    @property
    def is_ordered(self) -> bool:
        """Only a placement writes a line without an edit."""
        return self.version is not None and self.version.edit_id is None


class CartDraft:
    """The edited lines of one cart, changed in memory and then written in one statement."""

    def __init__(self, rows: Iterable[Row[Any]]) -> None:
        self._designs: dict[UUID, Row[Any]] = {}
        self._lines: dict[LineKey, LineState] = {}
        self._line_count = 0
        self.changed_rows: dict[LineKey, dict[str, object]] = {}
        for row in rows:
            self._designs[row.design_id] = row
            self._line_count = row.line_count
            if row.size is not None:
                state = LineState(row.qty, row.remark, Version(row.edited_at, row.edit_id))
                self._lines[LineKey(row.design_id, row.size)] = state

    def apply_edit(self, edit: CartEdit, edited_at: datetime) -> RejectionCode | None:
        if edit.design_id not in self._designs:
            return None if edit.is_removed else RejectionCode.DESIGN_NOT_FOUND
        key = LineKey(edit.design_id, edit.size or NO_SIZE)
        stored = self._lines.get(key, LineState())
        if edit.is_existing_line and stored.is_ordered:
            # Whatever the edit's time, bringing the line back would invite a second order.
            return None if edit.is_removed else RejectionCode.SUPERSEDED
        version = resolve_version(edit, edited_at, stored.version)
        if version is None:
            return RejectionCode.SUPERSEDED
        if edit.is_removed:
            remark = ""
        elif rejection_code := self._find_rejection(edit, stored):
            return rejection_code
        else:
            remark = stored.remark if edit.remark is None else edit.remark

        self._line_count += (edit.qty is not None) - (stored.qty is not None)
        self._lines[key] = LineState(edit.qty, remark, version)
        self.changed_rows[key] = {
            **key._asdict(),
            **version._asdict(),
            "qty": edit.qty,
            "remark": remark,
        }
        return None

    def _find_rejection(self, edit: CartEdit, stored: LineState) -> RejectionCode | None:
        design = self._designs[edit.design_id]
        if not design.active:
            return RejectionCode.DESIGN_INACTIVE
        if not is_size_offered(edit.size, design.sizes):
            return RejectionCode.SIZE_UNAVAILABLE if edit.size else RejectionCode.SIZE_REQUIRED
        if stored.qty is None and self._line_count >= MAX_LINE_COUNT:
            return RejectionCode.CART_FULL
        return None


async def edit_cart(session: AsyncSession, user_id: UUID, batch: CartEditBatch) -> EditedCart:
    # Taken before the lock: an edit that waits for a placement was made before that order.
    received_at = get_current_time()
    buyer = await lock_buyer(session, user_id)

    parameters = {"user_id": user_id, "design_ids": [edit.design_id for edit in batch.edits]}
    draft = CartDraft(await execute_statement(session, SELECT_EDITED_DESIGNS, parameters))
    rejected_edits = await process_batch(session, user_id, batch, received_at, draft.apply_edit)
    if draft.changed_rows:
        lines = to_json(list(draft.changed_rows.values())).decode()
        await execute_statement(session, UPSERT_LINES, {"user_id": user_id, "lines": lines})

    cart = await get_cart(session, user_id, buyer)
    return EditedCart(**dict(cart), rejected_edits=rejected_edits)
