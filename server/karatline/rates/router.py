from fastapi import APIRouter

from karatline.auth.dependencies import CurrentAdmin, CurrentUser
from karatline.database import SessionDep
from karatline.rates import service
from karatline.rates.models import Purity
from karatline.rates.schemas import (
    RateChangePublic,
    RatePublic,
    RateUpdate,
    Supplier,
    SupplierUpdate,
)

router = APIRouter()


@router.get("/rates", tags=["rates"])
async def list_rates(session: SessionDep, _user: CurrentUser) -> list[RatePublic]:
    """A purity without a rate is absent."""
    return await service.list_rates(session)


@router.put("/rates/{purity}", tags=["rates"])
async def set_rate(
    session: SessionDep, admin: CurrentAdmin, purity: Purity, body: RateUpdate
) -> RatePublic:
    return await service.set_rate(session, purity, body.rate_per_gram, admin.id)


@router.get("/rate-changes", tags=["rates"])
async def list_rate_changes(session: SessionDep, _admin: CurrentAdmin) -> list[RateChangePublic]:
    """The last 10 changes of each purity, newest first."""
    return await service.list_rate_changes(session)


@router.get("/supplier", tags=["supplier"])
async def get_supplier(session: SessionDep, _user: CurrentUser) -> Supplier:
    return await service.get_supplier(session)


@router.patch("/supplier", tags=["supplier"])
async def update_supplier(
    session: SessionDep, _admin: CurrentAdmin, body: SupplierUpdate
) -> Supplier:
    return await service.update_supplier(session, body)
