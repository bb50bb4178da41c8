"""Stores each image as a high-resolution JPEG for zooming and a thumbnail for grids."""

import asyncio
import hashlib
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import aiofiles.os
from fastapi import UploadFile
from PIL import Image

from karatline.body_limit import MAX_FILE_BYTES, MEGABYTE
from karatline.errors import ApiError, InvalidFieldsError, PayloadTooLargeError
from karatline.media.images import decode_image, encode_jpeg, fit_size
from karatline.media.storage import IMAGE_URL_PREFIX, get_image_path, get_thumbnail_path, write_file

IMAGE_DIMENSION = 2400
IMAGE_QUALITY = 88
THUMBNAIL_DIMENSION = 480
THUMBNAIL_QUALITY = 82

# The worker count bounds the memory and the cores that uploads take.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-conversion")


async def read_upload(file: UploadFile) -> bytes:
    data = await file.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"The file exceeds {MAX_FILE_BYTES // MEGABYTE} MB")
    return data


async def store_uploads(media_directory: Path, files: list[UploadFile]) -> list[str]:
    urls = []
    for index, file in enumerate(files):
        try:
            urls.append(await store_image(media_directory, await read_upload(file)))
        except ApiError as error:
            error.fields = {f"files.{index}": error.detail}
            raise
    return urls


async def store_image(media_directory: Path, data: bytes) -> str:
    """Return the URL of `data`. The URL is a digest, so storing the same bytes again is free."""
    digest = await asyncio.to_thread(hashlib.sha256, data)
    url = f"{IMAGE_URL_PREFIX}{digest.hexdigest()[:32]}.jpg"
    image_path = get_image_path(media_directory, url)
    if not await aiofiles.os.path.exists(image_path):
        loop = asyncio.get_running_loop()
        image, thumbnail = await loop.run_in_executor(conversion_executor, convert_image, data)
        # The image is written last, so its presence implies the thumbnail's.
        await write_file(get_thumbnail_path(media_directory, url), thumbnail)
        await write_file(image_path, image)
    return url


def convert_image(data: bytes) -> tuple[bytes, bytes]:
    """Return the JPEG bytes of the image and of its thumbnail."""
    image = decode_image(data, IMAGE_DIMENSION)
    thumbnail = image.resize(fit_size(image.size, THUMBNAIL_DIMENSION), Image.Resampling.LANCZOS)
    return encode_jpeg(image, IMAGE_QUALITY), encode_jpeg(thumbnail, THUMBNAIL_QUALITY)


async def require_stored_images(
    media_directory: Path, urls: Iterable[str], field_name: str
) -> None:
    for url in urls:
        if not await aiofiles.os.path.exists(get_image_path(media_directory, url)):
            raise InvalidFieldsError({field_name: "A photo is missing. Add it again."})
