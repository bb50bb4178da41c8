from fastapi import APIRouter

from karatline.auth.dependencies import CurrentAdmin
from karatline.database import SessionDep
from karatline.overview import service
from karatline.overview.schemas import Overview

router = APIRouter()


# The app refetches a query after any mutation that shares one of its tags.
@router.get("/overview", tags=["orders", "designs", "collections", "buyers", "rates"])
async def get_overview(session: SessionDep, admin: CurrentAdmin) -> Overview:
    return await service.get_overview(session, admin)
