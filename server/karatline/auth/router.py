from uuid import UUID

from fastapi import APIRouter

from karatline.auth import service, sessions
from karatline.auth.dependencies import CurrentUser
from karatline.auth.schemas import AuthTokens, DeviceSession, LoginRequest, RefreshRequest
from karatline.auth.throttle import ThrottleDep
from karatline.database import DatabaseDep, SessionDep
from karatline.settings import SettingsDep

router = APIRouter()


@router.post("/auth/login", tags=["auth"])
async def login(
    database: DatabaseDep,
    session: SessionDep,
    settings: SettingsDep,
    throttle: ThrottleDep,
    body: LoginRequest,
) -> AuthTokens:
    user = await service.check_credentials(database, throttle, body)
    return await service.start_session(session, settings, throttle, user, body.device_name)


@router.post("/auth/refresh", tags=["auth"])
async def refresh_tokens(
    session: SessionDep, settings: SettingsDep, body: RefreshRequest
) -> AuthTokens:
    return await service.refresh_tokens(session, settings, body.refresh_token)


@router.post("/auth/logout", tags=["auth"], status_code=204)
async def logout(session: SessionDep, user: CurrentUser) -> None:
    await sessions.revoke_session(session, user.id, user.session_id)


@router.get("/me/sessions", tags=["sessions"])
async def list_sessions(session: SessionDep, user: CurrentUser) -> list[DeviceSession]:
    return await sessions.list_sessions(session, user)


@router.delete("/me/sessions", tags=["sessions"], status_code=204)
async def revoke_other_sessions(session: SessionDep, user: CurrentUser) -> None:
    await sessions.revoke_other_sessions(session, user)


@router.delete("/me/sessions/{session_id}", tags=["sessions"], status_code=204)
async def revoke_session(session: SessionDep, user: CurrentUser, session_id: UUID) -> None:
    await sessions.revoke_session(session, user.id, session_id)
