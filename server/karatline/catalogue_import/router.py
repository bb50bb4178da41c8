import asyncio
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from karatline.auth.dependencies import CurrentAdmin
from karatline.catalogue_import import service
from karatline.catalogue_import.rows import parse_file
from karatline.catalogue_import.schemas import ImportReport
from karatline.database import SessionDep
from karatline.media.service import read_upload

TEMPLATE_PATH = Path(__file__).with_name("template.csv")

router = APIRouter()


@router.post("/designs/import", tags=["designs", "collections"])
async def import_designs(
    session: SessionDep,
    _admin: CurrentAdmin,
    file: UploadFile,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportReport:
    # Parsing can take seconds, so it must not hold the connection that authenticated it.
    await session.close()
    table = await asyncio.to_thread(parse_file, await read_upload(file))
    return await service.import_designs(session, table, is_dry_run=is_dry_run)


@router.get(
    "/designs/import/template",
    response_class=FileResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def get_import_template(_admin: CurrentAdmin) -> FileResponse:
    return FileResponse(TEMPLATE_PATH, media_type="text/csv", filename="karatline-designs.csv")
