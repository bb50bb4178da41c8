"""Match a directory of photos to design numbers and store them."""

import asyncio
import re
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from pathlib import Path

import aiofiles

from karatline.body_limit import MAX_FILE_BYTES, MEGABYTE
from karatline.errors import ApiError
from karatline.media.schemas import MAX_IMAGE_COUNT
from karatline.media.service import store_image

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif"}
NUMBERED_STEM = re.compile(r"(?P<design_no>.+)_(?P<position>\d{1,3})")
CONCURRENT_DESIGN_COUNT = 4


class ImageError(Exception):
    """A photo cannot be matched or stored. The message names the file."""


@dataclass(frozen=True)
class ImageMatches:
    paths_by_design_no: dict[str, list[Path]]
    unmatched_paths: list[Path]


def match_images(directory: Path, design_nos: Iterable[str]) -> ImageMatches:
    """Match R-101.jpg, R-101_1.jpg, R-101_2.jpg, ... to R-101, in that order, in any case."""
    known_design_nos = set(design_nos)
    entries: defaultdict[str, list[tuple[int, Path]]] = defaultdict(list)
    unmatched_paths = []
    for path in list_image_paths(directory):
        candidates = [item for item in parse_file_name(path) if item[0] in known_design_nos]
        if len(candidates) > 1:
            raise ImageError(
                f"{path} matches both {candidates[0][0]} and {candidates[1][0]}; "
                f"rename it {path.stem}_1{path.suffix} for the first or renumber it for the second"
            )
        if candidates:
            design_no, position = candidates[0]
            entries[design_no].append((position, path))
        else:
            unmatched_paths.append(path)
    for design_no, items in entries.items():
        if len(items) > MAX_IMAGE_COUNT:
            raise ImageError(f"{design_no} has {len(items)} images; the limit is {MAX_IMAGE_COUNT}")
    paths = {design_no: [path for _, path in sorted(items)] for design_no, items in entries.items()}
    return ImageMatches(paths, unmatched_paths)


def list_image_paths(directory: Path) -> list[Path]:
    # macOS adds a hidden "._" file for each photo that it copies to another file system.
    return sorted(
        path
        for path in directory.rglob("[!.]*")
        if path.suffix.lower() in IMAGE_SUFFIXES and path.is_file()
    )


def parse_file_name(path: Path) -> list[tuple[str, int]]:
    """Return each (design number, position) that the name of `path` can stand for."""
    stem = path.stem.strip().upper()
    match = NUMBERED_STEM.fullmatch(stem)
    return [(stem, 0), (match["design_no"], int(match["position"]))] if match else [(stem, 0)]


async def store_design_images(
    media_directory: Path,
    paths_by_design_no: Mapping[str, list[Path]],
    on_progress: Callable[[int], object] = lambda _image_count: None,
) -> dict[str, list[str]]:
    """Return the image URLs of each design. `on_progress` receives each design's image count."""
    urls_by_design_no: dict[str, list[str]] = {}
    pending_items = iter(paths_by_design_no.items())

    async def store_pending_items() -> None:
        for design_no, paths in pending_items:
            urls_by_design_no[design_no] = [
                await store_image_file(media_directory, path) for path in paths
            ]
            on_progress(len(paths))

    await asyncio.gather(*(store_pending_items() for _ in range(CONCURRENT_DESIGN_COUNT)))
    return urls_by_design_no


async def store_image_file(media_directory: Path, path: Path) -> str:
    async with aiofiles.open(path, "rb") as file:
        data = await file.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise ImageError(f"{path} exceeds {MAX_FILE_BYTES // MEGABYTE} MB")
    try:
        return await store_image(media_directory, data)
    except ApiError as error:
        raise ImageError(f"{path}: {error.detail}") from None
