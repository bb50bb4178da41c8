from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from karatline.database import SessionDep
from karatline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    await session.exec(select(1))
    return Health(status="ok")
