from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from karatline.accounts import buyers, service
from karatline.accounts.schemas import (
    Account,
    BuyerCreate,
    BuyerPage,
    BuyerUpdate,
    Profile,
    ProfileUpdate,
    TemporaryPassword,
)
from karatline.auth import passwords
from karatline.auth.dependencies import CurrentAdmin, CurrentUser
from karatline.database import SessionDep
from karatline.pagination import PageDep
from karatline.schemas import Text

router = APIRouter()


@router.get("/me", tags=["me"])
async def get_me(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/me", tags=["me"])
async def update_me(session: SessionDep, user: CurrentUser, body: ProfileUpdate) -> Profile:
    return Profile.model_validate(await service.update_profile(session, user.id, body))


@router.get("/buyers", tags=["buyers"])
async def list_buyers(
    session: SessionDep,
    _admin: CurrentAdmin,
    page: PageDep,
    q: Annotated[Text, Query(max_length=120)] = "",
) -> BuyerPage:
    return await buyers.list_buyers(session, q, page)


@router.post("/buyers", tags=["buyers"], status_code=201)
async def create_buyer(session: SessionDep, _admin: CurrentAdmin, body: BuyerCreate) -> Account:
    # Releases the connection that authenticated the request while the password is hashed.
    await session.close()
    return Account.model_validate(await buyers.create_buyer(session, body))


@router.post("/buyers/temporary-password", tags=["auth"])
async def generate_temporary_password(_admin: CurrentAdmin) -> TemporaryPassword:
    return TemporaryPassword(temporary_password=passwords.generate_temporary_password())


@router.get("/buyers/{buyer_id}", tags=["buyers"])
async def get_buyer(session: SessionDep, _admin: CurrentAdmin, buyer_id: UUID) -> Account:
    return Account.model_validate(await buyers.get_buyer(session, buyer_id))


@router.patch("/buyers/{buyer_id}", tags=["buyers"])
async def update_buyer(
    session: SessionDep, _admin: CurrentAdmin, buyer_id: UUID, body: BuyerUpdate
) -> Account:
    # Releases the connection that authenticated the request while the password is hashed.
    await session.close()
    return Account.model_validate(await buyers.update_buyer(session, buyer_id, body))
