"""Limits on password attempts and reset requests, counted in PostgreSQL across processes.

The tight limit applies to one subject (an e-mail or a user id) from one client address, so a
stranger elsewhere does not use up the owner's attempts. A looser limit bounds all addresses
together. Refused attempts are not counted, so a block always ends within WINDOW.
"""

import hmac
import math
from datetime import timedelta
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends, Request
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.auth.errors import RateLimitedError
from karatline.auth.models import AttemptKind, ThrottledAttempt
from karatline.database import get_current_time
from karatline.settings import Settings, SettingsDep

WINDOW = timedelta(minutes=15)


class Limit(NamedTuple):
    per_client: int
    per_subject: int


LIMITS = {
    AttemptKind.PASSWORD: Limit(per_client=10, per_subject=50),
    AttemptKind.RESET_REQUEST: Limit(per_client=5, per_subject=15),
}


class Throttle:
    def __init__(self, settings: Settings, client_address: str) -> None:
        self._key = settings.jwt_secret.get_secret_value().encode()
        self._client_digest = self._compute_digest(client_address)

    async def record_attempt(self, session: AsyncSession, kind: AttemptKind, subject: str) -> None:
        """Count an attempt before it is evaluated, or raise RateLimitedError."""
        subject_digest = self._compute_digest(subject)
        # Without the lock, parallel attempts would each see a count below the limit.
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(subject_digest))))
        result = await session.exec(
            select(ThrottledAttempt)
            .where(ThrottledAttempt.subject_digest == subject_digest, ThrottledAttempt.kind == kind)
            .where(ThrottledAttempt.created_at > get_current_time() - WINDOW)
            .order_by(col(ThrottledAttempt.created_at))
        )
        attempts = list(result)
        client_attempts = [item for item in attempts if item.client_digest == self._client_digest]
        check_limit(client_attempts, LIMITS[kind].per_client)
        check_limit(attempts, LIMITS[kind].per_subject)
        session.add(
            ThrottledAttempt(
                kind=kind, subject_digest=subject_digest, client_digest=self._client_digest
            )
        )

    async def clear_password_attempts(self, session: AsyncSession, subject: str) -> None:
        """Delete this client's attempts, after it has given the right password."""
        await session.exec(
            delete(ThrottledAttempt).where(
                col(ThrottledAttempt.subject_digest) == self._compute_digest(subject),
                col(ThrottledAttempt.client_digest) == self._client_digest,
                col(ThrottledAttempt.kind) == AttemptKind.PASSWORD,
            )
        )

    async def clear_user_attempts(self, session: AsyncSession, user: User) -> None:
        """Delete every attempt that concerns `user`, from any client."""
        digests = self.compute_user_digests(user.id, user.email)
        await session.exec(
            delete(ThrottledAttempt).where(col(ThrottledAttempt.subject_digest).in_(digests))
        )

    def compute_user_digests(self, user_id: UUID, email: str) -> list[str]:
        """Return each `subject_digest` under which a user's attempts are stored."""
        return [self._compute_digest(email), self._compute_digest(str(user_id))]

    def _compute_digest(self, value: str) -> str:
        return hmac.digest(self._key, f"throttle:{value}".encode(), "sha256").hex()


def check_limit(attempts: list[ThrottledAttempt], max_count: int) -> None:
    if len(attempts) >= max_count:
        remaining_time = attempts[-max_count].created_at + WINDOW - get_current_time()
        raise RateLimitedError(max(1, math.ceil(remaining_time.total_seconds())))


async def get_throttle(request: Request, settings: SettingsDep) -> Throttle:
    return Throttle(settings, request.client.host if request.client else "")


ThrottleDep = Annotated[Throttle, Depends(get_throttle)]
