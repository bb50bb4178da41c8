"""Decides whether an edit replaces the stored value: the latest edit wins."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from karatline.edits.schemas import Edit

# Keeps the time of an edit with an absurd `editedAt` within the range of datetime.
MAX_EDIT_AGE = timedelta(days=36500)


class Version(NamedTuple):
    """When, on the server's clock, a value was last written, and by which edit."""

    edited_at: datetime
    edit_id: UUID | None


def convert_to_server_time(edit: Edit, sent_at: datetime, received_at: datetime) -> datetime:
    """Date `edit` on the server's clock. A phone's clock is trusted only for the edit's age."""
    return received_at - min(max(sent_at - edit.edited_at, timedelta(0)), MAX_EDIT_AGE)


def resolve_version(edit: Edit, edited_at: datetime, stored: Version | None) -> Version | None:
    """Return the version to store for `edit`, or None if `stored` supersedes it."""
    if stored is None or edited_at >= stored.edited_at:
        return Version(edited_at, edit.edit_id)
    # A slow request dates its edits late, which must not defeat the same phone's next edit.
    if edit.follows_edit_id is not None and edit.follows_edit_id == stored.edit_id:
        return Version(stored.edited_at, edit.edit_id)
    return None
