"""Applies each edit of a batch at most once."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.database import execute_statement
from karatline.edits.schemas import EditBatch, EditT, RejectedEdit, RejectionCode
from karatline.edits.versions import convert_to_server_time

# Records the new edits as accepted. Its snapshot predates them, so it selects only repeated edits.
# A phone cannot repeat an edit after its 60-day session has expired, so older rows are deleted.
RECORD_EDITS = text("""
    WITH expired AS (
        DELETE FROM processed_edits
        WHERE user_id = :user_id AND processed_at < now() - interval '90 days'
    ), inserted AS (
        INSERT INTO processed_edits (user_id, edit_id, processed_at)
        SELECT :user_id, unnest(CAST(:edit_ids AS uuid[])), now()
        ON CONFLICT DO NOTHING
    )
    SELECT edit_id, rejection_code FROM processed_edits
    WHERE user_id = :user_id AND edit_id = ANY(:edit_ids)
""")
RECORD_REJECTIONS = text("""
    UPDATE processed_edits SET rejection_code = value FROM json_each_text(:rejections)
    WHERE user_id = :user_id AND edit_id = CAST(key AS uuid)
""")


async def process_batch(
    session: AsyncSession,
    user_id: UUID,
    batch: EditBatch[EditT],
    received_at: datetime,
    apply_edit: Callable[[EditT, datetime], RejectionCode | None],
) -> list[RejectedEdit]:
    """Call `apply_edit(edit, server_time)` for each new edit, and return the rejected edits.

    A repeated edit is not applied again, but its rejection is reported again, because the first
    response may have been lost. The caller holds the lock on the user's row.
    """
    edit_ids = list(dict.fromkeys(edit.edit_id for edit in batch.edits))
    rows = await execute_statement(
        session, RECORD_EDITS, {"user_id": user_id, "edit_ids": edit_ids}
    )
    earlier_outcomes = {row.edit_id: row.rejection_code for row in rows}

    new_outcomes: dict[UUID, RejectionCode | None] = {}
    for edit in batch.edits:
        if edit.edit_id not in earlier_outcomes and edit.edit_id not in new_outcomes:
            edited_at = convert_to_server_time(edit, batch.sent_at, received_at)
            new_outcomes[edit.edit_id] = apply_edit(edit, edited_at)
    if rejections := {edit_id: code for edit_id, code in new_outcomes.items() if code}:
        parameters = {"user_id": user_id, "rejections": to_json(rejections).decode()}
        await execute_statement(session, RECORD_REJECTIONS, parameters)

    outcomes = earlier_outcomes | new_outcomes
    return [
        RejectedEdit(edit_id=edit_id, code=code)
        for edit_id in edit_ids
        if (code := outcomes[edit_id])
    ]
