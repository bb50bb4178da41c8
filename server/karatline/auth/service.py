"""Signing in and renewing tokens."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.accounts.schemas import Profile
from karatline.accounts.service import find_user_by_email, lock_user
from karatline.auth import tokens
from karatline.auth.errors import AccountDisabledError, InvalidCredentialsError, InvalidTokenError
from karatline.auth.models import AttemptKind, AuthSession
from karatline.auth.passwords import verify_password
from karatline.auth.schemas import AuthTokens, LoginRequest
from karatline.auth.throttle import Throttle
from karatline.database import Database, get_current_time
from karatline.settings import Settings

DEFAULT_DEVICE_NAME = "Unknown device"


async def check_credentials(database: Database, throttle: Throttle, body: LoginRequest) -> User:
    """Return the user that `body` identifies.

    The attempt is committed in its own transaction, so that it counts when the request fails and
    no connection is held while the password is hashed.
    """
    async with database.begin_transaction() as session:
        await throttle.record_attempt(session, AttemptKind.PASSWORD, body.email)
        user = await find_user_by_email(session, body.email)
    is_valid = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError
    return user


async def start_session(
    session: AsyncSession,
    settings: Settings,
    throttle: Throttle,
    checked_user: User,
    device_name: str | None,
) -> AuthTokens:
    user = await lock_user(session, checked_user.id)
    # A password or e-mail change during the check has revoked every session, this one included.
    if (user.email, user.password_hash) != (checked_user.email, checked_user.password_hash):
        raise InvalidCredentialsError
    if not user.active:
        raise AccountDisabledError
    await throttle.clear_password_attempts(session, user.email)
    auth_session = AuthSession(user_id=user.id, device_name=device_name or DEFAULT_DEVICE_NAME)
    session.add(auth_session)
    return issue_tokens(settings, auth_session, user)


async def refresh_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> AuthTokens:
    """Issue the next tokens. The presented one stays valid until its successor is used."""
    claims = tokens.decode_refresh_token(settings, refresh_token)
    result = await session.exec(
        select(AuthSession, User)
        .join(User)
        .where(AuthSession.id == claims.session_id, AuthSession.generation <= claims.generation)
        .with_for_update(of=AuthSession)
    )
    row = result.first()
    if row is None:
        raise InvalidTokenError
    auth_session, user = row
    if not user.active:
        raise AccountDisabledError
    auth_session.generation = claims.generation
    auth_session.last_seen_at = get_current_time()
    return issue_tokens(settings, auth_session, user)


def issue_tokens(settings: Settings, auth_session: AuthSession, user: User) -> AuthTokens:
    return AuthTokens(
        access_token=tokens.create_access_token(settings, auth_session),
        refresh_token=tokens.create_refresh_token(settings, auth_session),
        user=Profile.model_validate(user),
    )
