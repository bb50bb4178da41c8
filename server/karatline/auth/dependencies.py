"""The caller of a request. A non-public route takes CurrentUser, CurrentBuyer or CurrentAdmin."""

from datetime import datetime
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.auth.errors import AccountDisabledError, InvalidTokenError
from karatline.auth.models import AuthSession
from karatline.auth.tokens import AccessClaims, decode_access_token
from karatline.database import SessionDep, execute_statement, prepare_statement
from karatline.errors import ForbiddenError


class AuthenticatedUser(NamedTuple):
    """The caller's session id and their columns of `users`, read without a lock."""

    session_id: UUID
    id: UUID
    role: Role
    email: str
    active: bool
    must_change_password: bool
    business_name: str
    contact_name: str
    phone: str
    delivery_address: str
    tax_id: str
    notifications_enabled: bool
    push_token: str | None
    created_at: datetime


SELECT_SESSION_USER = prepare_statement(
    select(col(AuthSession.id), *(getattr(User, name) for name in AuthenticatedUser._fields[1:]))
    .join_from(AuthSession, User)
    .where(col(AuthSession.id) == bindparam("session_id"))
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_access_claims(request: Request, credentials: BearerCredentials) -> AccessClaims:
    """Check the token's signature and expiry, but not whether its session still exists."""
    if credentials is None:
        raise InvalidTokenError
    return decode_access_token(request.app.state.settings, credentials.credentials)


async def load_user(session: AsyncSession, claims: AccessClaims) -> AuthenticatedUser:
    parameters = {"session_id": claims.session_id}
    row = (await execute_statement(session, SELECT_SESSION_USER, parameters)).first()
    if row is None:
        raise InvalidTokenError
    user = AuthenticatedUser(*row)
    if not user.active:
        raise AccountDisabledError
    return user


async def get_current_user(
    request: Request, credentials: BearerCredentials, session: SessionDep
) -> AuthenticatedUser:
    claims = get_access_claims(request, credentials)
    await request.app.state.database.acquire_connection(session)
    return await load_user(session, claims)


async def get_polling_user(
    request: Request, credentials: BearerCredentials, session: SessionDep
) -> AuthenticatedUser:
    """Skip the queue for connections: a phone gets no notification while its poll waits there."""
    return await load_user(session, get_access_claims(request, credentials))


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
PollingUser = Annotated[AuthenticatedUser, Depends(get_polling_user)]


async def require_buyer(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.BUYER:
        raise ForbiddenError("This request requires the buyer role")
    return user


async def require_admin(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.ADMIN:
        raise ForbiddenError("This request requires the admin role")
    return user


CurrentBuyer = Annotated[AuthenticatedUser, Depends(require_buyer)]
CurrentAdmin = Annotated[AuthenticatedUser, Depends(require_admin)]
