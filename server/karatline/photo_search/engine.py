"""Searches a process's in-memory copy of the stored features."""

import asyncio
from collections.abc import Callable, Collection
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

from sqlalchemy import TextClause, text

from karatline.database import Database, execute_statement
from karatline.photo_search.vision.image_features import ImageFeatures
from karatline.photo_search.vision.images import decode_photo
from karatline.photo_search.vision.index import ImageIndex
from karatline.photo_search.vision.ranking import PhotoRanking

ResultT = TypeVar("ResultT")

LOAD_BATCH_SIZE = 500
# The index cannot forget an image, so it is reloaded once this share of it is out of use.
MAX_UNUSED_RATIO = 0.25

# One JSON value with ids as text: decoding a row per image would hold up the event loop.
SELECT_DESIGN_IDS_BY_IMAGE = text("""
    SELECT coalesce(json_object_agg(id, design_ids), '{}')
    FROM (
        SELECT features.id, array_agg(designs.id) AS design_ids
        FROM designs, unnest(image_urls) AS url
        JOIN image_features AS features ON features.image_url = url
        WHERE designs.active
        GROUP BY features.id
    ) AS images
""")
SELECT_INDEX_COLUMNS = text("""
    SELECT id::text, appearance, codes FROM image_features WHERE id = ANY(CAST(:ids AS uuid[]))
""")
SELECT_FEATURES = text("""
    SELECT id::text, appearance, codes, keypoints, thumbnail
    FROM image_features WHERE id = ANY(CAST(:ids AS uuid[]))
""")


class SearchEngine:
    """Serves one call at a time. Image processing runs in its own thread."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._index = ImageIndex()
        self._lock = asyncio.Lock()
        # One thread, so the work of a cancelled call ends before the next call touches the index.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-search")

    async def load_images(self) -> None:
        """Load new features ahead of the next search, which would otherwise wait for them."""
        async with self._lock:
            await self._synchronize_index()

    async def score_designs(self, photo_data: bytes) -> dict[str, float]:
        """Return scores by the id of an active design, best first."""
        async with self._lock:
            photo = await self._run_in_thread(decode_photo, photo_data)
            design_ids_by_image = await self._synchronize_index()
            if not design_ids_by_image:
                return {}
            ranking = PhotoRanking(photo, self._index, design_ids_by_image)
            while image_ids := await self._run_in_thread(ranking.open_next_view):
                rows = await self._fetch_rows(SELECT_FEATURES, ids=image_ids)
                shortlist = {image_id: ImageFeatures(*columns) for image_id, *columns in rows}
                await self._run_in_thread(ranking.verify_shortlist, shortlist)

        scores: dict[str, float] = {}
        for image_id, score in ranking.list_scores():
            for design_id in design_ids_by_image[image_id]:
                scores.setdefault(design_id, score)
        return scores

    async def _synchronize_index(self) -> dict[str, list[str]]:
        """Add the images that the index lacks, and return the active designs of each image."""
        (row,) = await self._fetch_rows(SELECT_DESIGN_IDS_BY_IMAGE)
        design_ids_by_image: dict[str, list[str]] = row[0]
        missing_ids = await self._run_in_thread(self._prepare_index, design_ids_by_image)
        for start in range(0, len(missing_ids), LOAD_BATCH_SIZE):
            batch_ids = missing_ids[start : start + LOAD_BATCH_SIZE]
            if rows := await self._fetch_rows(SELECT_INDEX_COLUMNS, ids=batch_ids):
                await self._run_in_thread(self._index.add_images, rows)
        return design_ids_by_image

    def _prepare_index(self, searchable_ids: Collection[str]) -> list[str]:
        """Empty the index if too much of it is unused, and return the ids that it lacks."""
        loaded_ids = set(self._index.image_ids)
        if len(loaded_ids.difference(searchable_ids)) > MAX_UNUSED_RATIO * len(loaded_ids):
            self._index, loaded_ids = ImageIndex(), set()
        return [image_id for image_id in searchable_ids if image_id not in loaded_ids]

    async def _fetch_rows(self, statement: TextClause, **parameters: Any) -> list[Any]:
        async with self._database.open_read_session() as session:
            return list(await execute_statement(session, statement, parameters))

    async def _run_in_thread(self, function: Callable[..., ResultT], *arguments: Any) -> ResultT:
        return await asyncio.get_running_loop().run_in_executor(
            self._executor, function, *arguments
        )
