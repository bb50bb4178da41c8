from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response

from karatline.auth import password_changes, service, sessions
from karatline.auth.dependencies import CurrentUser
from karatline.auth.models import AttemptKind
from karatline.auth.retention import run_purge_task
from karatline.auth.schemas import (
    AuthTokens,
    DeviceSession,
    LoginRequest,
    PasswordChange,
    PasswordReset,
    PasswordResetRequest,
    RefreshRequest,
)
from karatline.auth.throttle import ThrottleDep
from karatline.database import DatabaseDep, SessionDep
from karatline.mail import MailerDep
from karatline.settings import SettingsDep

router = APIRouter(lifespan=run_purge_task)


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


@router.post("/auth/forgot", tags=["auth"], status_code=202, response_class=Response)
async def request_password_reset(
    database: DatabaseDep,
    session: SessionDep,
    settings: SettingsDep,
    throttle: ThrottleDep,
    mailer: MailerDep,
    tasks: BackgroundTasks,
    body: PasswordResetRequest,
) -> None:
    await throttle.record_attempt(session, AttemptKind.RESET_REQUEST, body.email)
    tasks.add_task(password_changes.send_reset_link, database, settings, mailer, body.email)


@router.post("/auth/reset", tags=["auth"], status_code=204)
async def reset_password(session: SessionDep, throttle: ThrottleDep, body: PasswordReset) -> None:
    await password_changes.reset_password(session, throttle, body)


@router.post(
    "/me/password",
    tags=["me", "sessions"],
    status_code=204,
    dependencies=[Depends(password_changes.count_password_attempt)],
)
async def change_password(
    session: SessionDep, throttle: ThrottleDep, user: CurrentUser, body: PasswordChange
) -> None:
    await password_changes.change_password(session, throttle, user, body)


@router.get("/me/sessions", tags=["sessions"])
async def list_sessions(session: SessionDep, user: CurrentUser) -> list[DeviceSession]:
    return await sessions.list_sessions(session, user)


@router.delete("/me/sessions", tags=["sessions"], status_code=204)
async def revoke_other_sessions(session: SessionDep, user: CurrentUser) -> None:
    await sessions.revoke_other_sessions(session, user)


@router.delete("/me/sessions/{session_id}", tags=["sessions"], status_code=204)
async def revoke_session(session: SessionDep, user: CurrentUser, session_id: UUID) -> None:
    await sessions.revoke_session(session, user.id, session_id)
