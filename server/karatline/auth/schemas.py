from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from karatline.accounts.fields import Email
from karatline.accounts.schemas import Profile
from karatline.auth.passwords import NewPassword, Password
from karatline.schemas import Schema, Text

MAX_DEVICE_NAME_LENGTH = 80

# Truncated, not refused: the user cannot correct this field on the sign-in screen.
DeviceName = Annotated[Text, AfterValidator(lambda name: name[:MAX_DEVICE_NAME_LENGTH])]


class LoginRequest(Schema):
    email: Email
    password: Password
    device_name: DeviceName | None = None


class RefreshRequest(Schema):
    refresh_token: Annotated[Text, Field(max_length=2000)]


class AuthTokens(Schema):
    access_token: str
    refresh_token: str
    user: Profile


class PasswordResetRequest(Schema):
    email: Email


class PasswordReset(Schema):
    code: Annotated[Text, Field(max_length=200)]
    new_password: NewPassword


class PasswordChange(Schema):
    current_password: Password | None = Field(
        default=None, description="Optional only while `mustChangePassword` is true."
    )
    new_password: NewPassword


class DeviceSession(Schema):
    id: UUID
    device_name: str
    created_at: datetime
    last_seen_at: datetime
    is_current: bool
