from fastapi import APIRouter, Depends

from karatline.account_data import deletion, export
from karatline.account_data.schemas import AccountExport, DataSummary, DeletionRequest
from karatline.auth.dependencies import CurrentBuyer, CurrentUser
from karatline.auth.password_changes import count_password_attempt
from karatline.auth.throttle import ThrottleDep
from karatline.database import SessionDep

router = APIRouter(prefix="/me")


@router.get("/data-summary", tags=["account-data"])
async def get_data_summary(session: SessionDep, user: CurrentUser) -> DataSummary:
    return await export.get_summary(session, user)


@router.get("/export", tags=["account-data"])
async def export_account_data(
    session: SessionDep, throttle: ThrottleDep, user: CurrentUser
) -> AccountExport:
    return await export.export_account(session, throttle, user)


@router.post(
    "/deletion", tags=["auth"], status_code=204, dependencies=[Depends(count_password_attempt)]
)
async def delete_account(
    session: SessionDep, throttle: ThrottleDep, buyer: CurrentBuyer, body: DeletionRequest
) -> None:
    await deletion.delete_own_account(session, throttle, buyer, body.password)
