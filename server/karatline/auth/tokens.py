"""Access and refresh tokens. Their audiences differ, so neither can stand in for the other."""

from datetime import timedelta
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr

from karatline.auth.errors import InvalidTokenError
from karatline.auth.models import AuthSession
from karatline.database import get_current_time
from karatline.settings import Settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)
VERIFIED_TOKEN_COUNT = 4096


class AccessClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


class RefreshClaims(NamedTuple):
    session_id: UUID
    generation: int


def create_access_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {"sub": str(auth_session.user_id), "sid": str(auth_session.id)}
    return encode_token(settings, claims, ACCESS_AUDIENCE, ACCESS_TOKEN_LIFETIME)


def create_refresh_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {"sid": str(auth_session.id), "gen": auth_session.generation + 1}
    return encode_token(settings, claims, REFRESH_AUDIENCE, REFRESH_TOKEN_LIFETIME)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims, expires_at = verify_access_token(settings.jwt_secret, token)
    if expires_at <= get_current_time().timestamp():
        raise InvalidTokenError
    return claims


@lru_cache(VERIFIED_TOKEN_COUNT)
def verify_access_token(secret: SecretStr, token: str) -> tuple[AccessClaims, int]:
    """Return the claims and the expiry time. Only valid tokens are cached, as the others raise."""
    claims = decode_token(secret, token, ACCESS_AUDIENCE)
    return AccessClaims(UUID(claims["sub"]), UUID(claims["sid"])), claims["exp"]


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    claims = decode_token(settings.jwt_secret, token, REFRESH_AUDIENCE)
    return RefreshClaims(UUID(claims["sid"]), claims["gen"])


def build_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)


def encode_token(
    settings: Settings, claims: dict[str, Any], audience: str, lifetime: timedelta
) -> str:
    payload = {**claims, "aud": audience, "exp": get_current_time() + lifetime}
    return jwt.encode(payload, build_signing_key(settings.jwt_secret), ALGORITHM)


def decode_token(secret: SecretStr, token: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            build_signing_key(secret),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
