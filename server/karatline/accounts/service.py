"""Creating, reading and updating accounts."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.accounts.schemas import AdminCreate, ProfileUpdate
from karatline.auth.errors import InvalidTokenError
from karatline.auth.passwords import hash_password
from karatline.errors import ConflictError

SELECT_USERS = select(User).where(col(User.deleted_at).is_(None))


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(SELECT_USERS.where(User.email == email))).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock and reread the caller's row. Raises InvalidTokenError if it has just been deleted."""
    statement = SELECT_USERS.where(User.id == user_id).with_for_update(key_share=True)
    user = (await session.exec(statement.execution_options(populate_existing=True))).first()
    if user is None:
        raise InvalidTokenError
    return user


async def save_user(session: AsyncSession, user: User) -> User:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = "Another account uses this e-mail address"
        raise ConflictError("email_exists", message, {"email": message}) from None
    return user


async def create_admin(session: AsyncSession, body: AdminCreate) -> User:
    admin = User(
        role=Role.ADMIN,
        email=body.email,
        password_hash=await hash_password(body.password),
        business_name=body.name,
        contact_name=body.name,
    )
    return await save_user(session, admin)


async def update_profile(session: AsyncSession, user_id: UUID, body: ProfileUpdate) -> User:
    user = await lock_user(session, user_id)
    return user.sqlmodel_update(body.get_changes())
