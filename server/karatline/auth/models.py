from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from karatline.database import build_enum_type, get_current_time


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    device_name: str
    # The highest generation presented so far. Refresh tokens below it are refused.
    generation: int = 0
    created_at: datetime = Field(default_factory=get_current_time)
    last_seen_at: datetime = Field(default_factory=get_current_time)


class PasswordResetCode(SQLModel, table=True):
    __tablename__ = "password_reset_codes"

    code_digest: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime


class AttemptKind(StrEnum):
    PASSWORD = "password"
    RESET_REQUEST = "reset_request"


class ThrottledAttempt(SQLModel, table=True):
    """A counted attempt. It holds keyed digests, never an e-mail or a network address."""

    __tablename__ = "throttled_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: AttemptKind = Field(sa_type=build_enum_type(AttemptKind, "attempt_kind"))
    subject_digest: str = Field(index=True)
    client_digest: str
    created_at: datetime = Field(default_factory=get_current_time)
