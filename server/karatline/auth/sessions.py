"""Listing and revoking the sessions of signed-in devices."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.accounts.service import lock_user
from karatline.auth.dependencies import AuthenticatedUser
from karatline.auth.errors import InvalidTokenError
from karatline.auth.models import AuthSession, PasswordResetCode
from karatline.auth.schemas import DeviceSession
from karatline.auth.tokens import REFRESH_TOKEN_LIFETIME
from karatline.database import get_current_time
from karatline.errors import NotFoundError


async def list_sessions(session: AsyncSession, user: AuthenticatedUser) -> list[DeviceSession]:
    """Return the unexpired sessions: the caller's first, then the most recently used."""
    now = get_current_time()
    auth_sessions = await session.exec(
        select(AuthSession)
        .where(AuthSession.user_id == user.id)
        .where(AuthSession.last_seen_at > now - REFRESH_TOKEN_LIFETIME)
        .order_by(col(AuthSession.id) != user.session_id, col(AuthSession.last_seen_at).desc())
    )
    return [
        DeviceSession(
            id=item.id,
            device_name=item.device_name,
            created_at=item.created_at,
            last_seen_at=now if item.id == user.session_id else item.last_seen_at,
            is_current=item.id == user.session_id,
        )
        for item in auth_sessions
    ]


async def lock_signed_in_user(session: AsyncSession, caller: AuthenticatedUser) -> User:
    """Lock the caller's row, unless their session has been revoked since it was authenticated."""
    user = await lock_user(session, caller.id)
    if await session.get(AuthSession, caller.session_id) is None:
        raise InvalidTokenError
    return user


async def revoke_session(session: AsyncSession, user_id: UUID, session_id: UUID) -> None:
    user = await lock_user(session, user_id)
    result = await session.exec(
        delete(AuthSession).where(
            col(AuthSession.id) == session_id, col(AuthSession.user_id) == user_id
        )
    )
    if result.rowcount == 0:
        raise NotFoundError("Session")
    # The token may belong to the revoked device. The others save theirs again at next launch.
    user.push_token = None


async def revoke_other_sessions(session: AsyncSession, user: AuthenticatedUser) -> None:
    await revoke_credentials(session, await lock_signed_in_user(session, user), user.session_id)


async def revoke_credentials(
    session: AsyncSession, user: User, kept_session_id: UUID | None = None
) -> None:
    """Revoke the sessions, reset codes and push token of `user`, whose row must be locked."""
    await session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user.id, col(AuthSession.id) != kept_session_id
        )
    )
    await session.exec(delete(PasswordResetCode).where(col(PasswordResetCode.user_id) == user.id))
    user.push_token = None
