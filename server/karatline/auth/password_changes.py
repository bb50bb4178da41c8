"""Changing a known password, and resetting a forgotten one by e-mail."""

import hashlib
import logging
import secrets
from datetime import timedelta
from uuid import UUID

from fastapi import Request
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.accounts.service import SELECT_USERS
from karatline.auth.dependencies import AuthenticatedUser, BearerCredentials, get_access_claims
from karatline.auth.errors import ResetCodeInvalidError
from karatline.auth.models import AttemptKind, PasswordResetCode
from karatline.auth.passwords import hash_password, verify_password
from karatline.auth.schemas import PasswordChange, PasswordReset
from karatline.auth.sessions import lock_signed_in_user, revoke_credentials
from karatline.auth.throttle import Throttle, ThrottleDep
from karatline.database import Database, DatabaseDep, get_current_time
from karatline.errors import InvalidFieldsError
from karatline.mail import Mail, Mailer
from karatline.settings import Settings

logger = logging.getLogger(__name__)

RESET_CODE_MINUTES = 30
RESET_MAIL_TEXT = """\
Hello,

We received a request to reset your Karatline password. Choose a new one here:

{link}

The link works once, for {minutes} minutes. If you did not ask for it, ignore this e-mail:
your password stays the same.
"""


async def count_password_attempt(
    request: Request, credentials: BearerCredentials, database: DatabaseDep, throttle: ThrottleDep
) -> None:
    """Throttle a route that calls `confirm_password`. List it in the route's `dependencies`.

    There it runs before the request takes its connection, so the request never holds two.
    """
    user_id = get_access_claims(request, credentials).user_id
    async with database.begin_transaction() as session:
        await throttle.record_attempt(session, AttemptKind.PASSWORD, str(user_id))


async def read_password_hash(session: AsyncSession, user_id: UUID) -> str | None:
    """Return the hash, or None for a deleted user, and release the session's connection."""
    user = (await session.exec(SELECT_USERS.where(User.id == user_id))).first()
    await session.close()
    return user.password_hash if user else None


async def confirm_password(password: str, password_hash: str | None, field_name: str) -> None:
    if not await verify_password(password, password_hash):
        raise InvalidFieldsError({field_name: "That is not your password"}, "password_incorrect")


async def change_password(
    session: AsyncSession, throttle: Throttle, caller: AuthenticatedUser, body: PasswordChange
) -> None:
    current_hash = await read_password_hash(session, caller.id)
    # Setting a temporary password revokes all sessions, so this one was opened with it.
    if body.current_password is not None or not caller.must_change_password:
        await confirm_password(body.current_password or "", current_hash, "currentPassword")
    if await verify_password(body.new_password, current_hash):
        raise InvalidFieldsError(
            {"newPassword": "Choose a password different from the current one"}
        )
    new_hash = await hash_password(body.new_password)

    user = await lock_signed_in_user(session, caller)
    await set_password_hash(session, throttle, user, new_hash)
    await revoke_credentials(session, user, kept_session_id=caller.session_id)


async def reset_password(session: AsyncSession, throttle: Throttle, body: PasswordReset) -> None:
    code_owner_id = select(PasswordResetCode.user_id).where(
        PasswordResetCode.code_digest == compute_code_digest(body.code),
        PasswordResetCode.expires_at > get_current_time(),
    )
    if (await session.exec(code_owner_id)).first() is None:
        raise ResetCodeInvalidError
    await session.close()
    new_hash = await hash_password(body.new_password)

    result = await session.exec(
        SELECT_USERS.where(col(User.id).in_(code_owner_id), col(User.active)).with_for_update()
    )
    user = result.first()
    # The code is read again under the lock, because a parallel request may have used it.
    if user is None or (await session.exec(code_owner_id)).first() is None:
        raise ResetCodeInvalidError
    await set_password_hash(session, throttle, user, new_hash)
    await revoke_credentials(session, user)


async def set_password_hash(
    session: AsyncSession, throttle: Throttle, user: User, password_hash: str
) -> None:
    user.password_hash = password_hash
    user.must_change_password = False
    await throttle.clear_user_attempts(session, user)


async def send_reset_link(
    database: Database, settings: Settings, mailer: Mailer, email: str
) -> None:
    """Mail a link if `email` has an active account.

    Run it after the response, so that neither the lookup nor SMTP affects the response time.
    """
    code = secrets.token_urlsafe(32)
    async with database.begin_transaction() as session:
        statement = SELECT_USERS.where(User.email == email, col(User.active))
        user = (await session.exec(statement.with_for_update(read=True))).first()
        if user is None:
            return
        session.add(
            PasswordResetCode(
                code_digest=compute_code_digest(code),
                user_id=user.id,
                expires_at=get_current_time() + timedelta(minutes=RESET_CODE_MINUTES),
            )
        )

    # A browser does not send the fragment, so the code appears in no proxy's access log.
    link = f"{str(settings.public_url).rstrip('/')}/reset-password#code={code}"
    text = RESET_MAIL_TEXT.format(link=link, minutes=RESET_CODE_MINUTES)
    try:
        await mailer.send_mail(Mail(user.email, "Reset your Karatline password", text))
    except Exception as error:
        # SMTP error messages quote the recipient, so only the type is logged.
        logger.error("Reset mail for user %s failed: %s", user.id, type(error).__name__)


def compute_code_digest(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
