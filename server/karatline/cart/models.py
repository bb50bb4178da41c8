from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, text
from sqlmodel import Field, SQLModel

MAX_LINE_COUNT = 500
MAX_QTY = 999
MAX_REMARK_LENGTH = 200
# The stored size of a design without sizes: a primary key cannot hold NULL.
NO_SIZE = ""


class CartLine(SQLModel, table=True):
    """A removed line stays as a tombstone with a null `qty`, so a stale edit cannot restore it."""

    __tablename__ = "cart_lines"
    __table_args__ = (
        Index(
            "ix_cart_lines_live", "user_id", "position", postgresql_where=text("qty IS NOT NULL")
        ),
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", name="qty_in_range"),
        CheckConstraint(f"length(remark) <= {MAX_REMARK_LENGTH}", name="remark_within_limit"),
    )

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    design_id: UUID = Field(foreign_key="designs.id", primary_key=True)
    size: str = Field(primary_key=True)
    qty: int | None
    remark: str
    position: int = Field(sa_column=Column(BigInteger, Identity(), nullable=False))
    edited_at: datetime
    edit_id: UUID | None
