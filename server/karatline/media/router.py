import pathlib
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, File, Path, UploadFile
from fastapi.responses import FileResponse

from karatline.auth.dependencies import CurrentAdmin
from karatline.database import SessionDep
from karatline.errors import NotFoundError
from karatline.media import service
from karatline.media.schemas import MAX_IMAGE_COUNT, UploadedImages
from karatline.media.storage import FILE_NAME_PATTERN, get_image_path, get_thumbnail_path
from karatline.settings import SettingsDep

IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

FileName = Annotated[str, Path(pattern=f"^{FILE_NAME_PATTERN}$")]

router = APIRouter(prefix="/media")


@router.post("", tags=["media"], status_code=201)
async def upload_images(
    session: SessionDep,
    settings: SettingsDep,
    _admin: CurrentAdmin,
    files: Annotated[list[UploadFile], File(min_length=1, max_length=MAX_IMAGE_COUNT)],
) -> UploadedImages:
    # Conversion can take seconds, so it must not hold the connection that authenticated it.
    await session.close()
    return UploadedImages(urls=await service.store_uploads(settings.media_directory, files))


# Image views send no token: the unguessable file name is the credential.
@router.get("/thumbnails/{file_name}", include_in_schema=False)
async def get_thumbnail(settings: SettingsDep, file_name: FileName) -> FileResponse:
    return await build_image_response(get_thumbnail_path(settings.media_directory, file_name))


@router.get("/{file_name}", include_in_schema=False)
async def get_image(settings: SettingsDep, file_name: FileName) -> FileResponse:
    return await build_image_response(get_image_path(settings.media_directory, file_name))


async def build_image_response(path: pathlib.Path) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError:
        raise NotFoundError("Image") from None
    return FileResponse(path, headers=IMAGE_HEADERS, stat_result=stat_result)
