from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class ProcessedEdit(SQLModel, table=True):
    """The outcome of a cart or wishlist edit, so that repeating the edit changes nothing."""

    __tablename__ = "processed_edits"
    __table_args__ = (Index("ix_processed_edits_user_age", "user_id", "processed_at"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    edit_id: UUID = Field(primary_key=True)
    rejection_code: str | None
    processed_at: datetime
