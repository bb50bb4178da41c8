from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from karatline.database import build_enum_type, get_current_time


class Role(StrEnum):
    BUYER = "buyer"
    ADMIN = "admin"


class User(SQLModel, table=True):
    """An account. A deleted buyer keeps a row without contact details, for their orders."""

    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_email", "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_user_is_inactive"),
        CheckConstraint("email !~ '[A-Z]'", name="email_is_lowercase"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    role: Role = Field(sa_type=build_enum_type(Role, "user_role"))
    email: str
    password_hash: str = Field(repr=False)
    must_change_password: bool = False
    active: bool = True
    business_name: str
    contact_name: str
    phone: str = ""
    delivery_address: str = ""
    tax_id: str = ""
    notifications_enabled: bool = True
    push_token: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None
