"""Where the files of an image URL are in the media directory."""

import asyncio
import os
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

IMAGE_URL_PREFIX = "/media/"
THUMBNAIL_URL_PREFIX = "/media/thumbnails/"
FILE_NAME_PATTERN = r"[0-9a-f]{32}\.jpg"


def get_image_path(media_directory: Path, url: str) -> Path:
    return get_sharded_path(media_directory / "images", url)


def get_thumbnail_path(media_directory: Path, url: str) -> Path:
    return get_sharded_path(media_directory / "thumbnails", url)


def get_sharded_path(directory: Path, url: str) -> Path:
    """Spread the files over 256 subdirectories, to keep listings and backups fast."""
    file_name = url.rpartition("/")[2]
    return directory / file_name[:2] / file_name


async def write_file(path: Path, data: bytes) -> None:
    """Write atomically, because a partial file would be served as cacheable for ever."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(data)
        # Otherwise a power failure can leave an empty file, which no later upload replaces.
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    await aiofiles.os.replace(temporary_path, path)
