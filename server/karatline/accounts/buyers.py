"""The admin's management of buyer accounts."""

from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import Role, User
from karatline.accounts.schemas import Account, BuyerCreate, BuyerPage, BuyerUpdate
from karatline.accounts.service import SELECT_USERS, save_user
from karatline.auth.passwords import hash_password
from karatline.auth.sessions import revoke_credentials
from karatline.errors import NotFoundError
from karatline.pagination import Keyset, PageRequest

SORT_NAME = func.lower(User.business_name).label("sort_name")
BY_BUSINESS_NAME = Keyset((SORT_NAME, str), (User.id, UUID))
SELECT_BUYER_ROWS = select(
    SORT_NAME, *(getattr(User, name) for name in Account.model_fields)
).where(User.role == Role.BUYER, col(User.deleted_at).is_(None))
SEARCHED_COLUMNS = (
    col(User.business_name),
    col(User.contact_name),
    col(User.email),
    col(User.phone),
    func.replace(User.phone, " ", ""),
)


async def list_buyers(session: AsyncSession, query: str, page: PageRequest) -> BuyerPage:
    statement = SELECT_BUYER_ROWS
    if query:
        matches = (column.icontains(query, autoescape=True) for column in SEARCHED_COLUMNS)
        statement = statement.where(or_(*matches))
    rows, next_cursor = await BY_BUSINESS_NAME.fetch_page(session, statement, page)
    return BuyerPage(items=rows, next_cursor=next_cursor)


async def get_buyer(session: AsyncSession, buyer_id: UUID) -> User:
    statement = SELECT_USERS.where(User.id == buyer_id, User.role == Role.BUYER)
    buyer = (await session.exec(statement)).first()
    if buyer is None:
        raise NotFoundError("Buyer")
    return buyer


async def create_buyer(session: AsyncSession, body: BuyerCreate) -> User:
    buyer = User(
        role=Role.BUYER,
        password_hash=await hash_password(body.temporary_password),
        must_change_password=True,
        **body.model_dump(by_alias=False, exclude={"temporary_password"}),
    )
    return await save_user(session, buyer)


async def update_buyer(session: AsyncSession, buyer_id: UUID, body: BuyerUpdate) -> User:
    changes = body.get_changes()
    if temporary_password := changes.pop("temporary_password", None):
        changes["password_hash"] = await hash_password(temporary_password)
        changes["must_change_password"] = True

    await session.exec(select(User.id).where(User.id == buyer_id).with_for_update())
    buyer = await get_buyer(session, buyer_id)
    if temporary_password or changes.get("email", buyer.email) != buyer.email:
        await revoke_credentials(session, buyer)
    return await save_user(session, buyer.sqlmodel_update(changes))
