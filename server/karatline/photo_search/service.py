"""A process's photo search: it answers searches and indexes new images in the background."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from itertools import islice
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import text

from karatline.catalogue.queries import DESIGNS, SELECT_DESIGNS
from karatline.catalogue.schemas import DesignPublic
from karatline.database import Database, execute_statement
from karatline.errors import ApiError
from karatline.photo_search.indexing import index_queued_images
from karatline.photo_search.schemas import MAX_MATCH_COUNT, MIN_SCORE, PhotoMatch
from karatline.settings import Settings

if TYPE_CHECKING:
    from karatline.photo_search.engine import SearchEngine

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2.0
MAX_PENDING_SEARCH_COUNT = 12
# One for the running search and one for indexing, apart from the pool that requests share.
CONNECTION_COUNT = 2

COUNT_STORED_IMAGES = text("SELECT count(*) FROM image_features")


class PhotoSearchBusyError(ApiError):
    def __init__(self) -> None:
        message = f"{MAX_PENDING_SEARCH_COUNT} photo searches are already pending"
        super().__init__(429, "photo_search_busy", message, headers={"Retry-After": "5"})


class PhotoSearch:
    def __init__(self, settings: Settings) -> None:
        self._media_directory = settings.media_directory
        self._database = Database(
            settings.model_copy(update={"database_pool_size": CONNECTION_COUNT})
        )
        self._engine: SearchEngine | None = None
        self._engine_lock = asyncio.Lock()
        self._pending_search_count = 0
        self._loaded_image_count = 0

    async def find_matches(self, photo_data: bytes) -> list[PhotoMatch]:
        if self._pending_search_count >= MAX_PENDING_SEARCH_COUNT:
            raise PhotoSearchBusyError
        self._pending_search_count += 1
        try:
            engine = await self._load_engine()
            scores = await engine.score_designs(photo_data)
        finally:
            self._pending_search_count -= 1
        best_scores = islice(scores.items(), MAX_MATCH_COUNT)
        return await self._fetch_matches(
            {UUID(key): score for key, score in best_scores if score >= MIN_SCORE}
        )

    @asynccontextmanager
    async def run_indexing(self) -> AsyncIterator[None]:
        """Index in the background. On exit, finish the current image and disconnect."""
        stop_event = asyncio.Event()
        task = asyncio.create_task(self._index_until_stopped(stop_event))
        try:
            yield
        finally:
            stop_event.set()
            await task
            await self._database.close()

    async def _index_until_stopped(self, stop_event: asyncio.Event) -> None:
        while not await wait_for_event(stop_event, POLL_INTERVAL_SECONDS):
            try:
                await index_queued_images(self._database, self._media_directory, stop_event.is_set)
                if not stop_event.is_set():
                    await self._load_new_images()
            except Exception:
                logger.exception("Indexing failed; retrying in %s s", POLL_INTERVAL_SECONDS)

    async def _load_new_images(self) -> None:
        async with self._database.open_read_session() as session:
            image_count = (await execute_statement(session, COUNT_STORED_IMAGES)).scalar_one()
        if image_count != self._loaded_image_count:
            await (await self._load_engine()).load_images()
            self._loaded_image_count = image_count

    async def _load_engine(self) -> "SearchEngine":
        async with self._engine_lock:
            if self._engine is None:
                self._engine = await asyncio.to_thread(create_engine, self._database)
            return self._engine

    async def _fetch_matches(self, scores: dict[UUID, float]) -> list[PhotoMatch]:
        statement = SELECT_DESIGNS.where(DESIGNS.c.id.in_(scores), DESIGNS.c.active)
        async with self._database.open_read_session() as session:
            rows = await execute_statement(session, statement)
        designs = {row.id: DesignPublic.model_validate(row._asdict()) for row in rows}
        return [
            PhotoMatch(design_id=design_id, score=round(score, 3), design=designs[design_id])
            for design_id, score in scores.items()
            if design_id in designs
        ]


async def wait_for_event(event: asyncio.Event, timeout_seconds: float) -> bool:
    """Return whether `event` was set within `timeout_seconds`."""
    with suppress(TimeoutError):
        await asyncio.wait_for(event.wait(), timeout_seconds)
    return event.is_set()


def create_engine(database: Database) -> "SearchEngine":
    # Imported on first use, because OpenCV and faiss slow the start of every command and test.
    from karatline.photo_search.engine import SearchEngine

    return SearchEngine(database)
