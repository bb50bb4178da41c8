"""Works through the queue of images whose features are missing. Any number of processes can."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict, dataclass, field
from pathlib import Path
from typing import Any

from sqlalchemy import text

from karatline.database import Database, execute_statement
from karatline.media.storage import get_image_path

logger = logging.getLogger(__name__)

# One thread, because the allocator retains an extraction's buffers once per thread.
extraction_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-indexing")

# Claiming postpones the job, which is thereby retried if its process dies or its file is
# unreadable: after 10 s at first, after about a day at most. The newest job goes first, so a
# design that was just saved does not wait for an import.
CLAIM_JOB = text("""
    UPDATE image_index_jobs
    SET available_at = now() + interval '10 seconds' * 2 ^ least(attempt_count, 13),
        attempt_count = attempt_count + 1
    WHERE image_url = (
        SELECT image_url FROM image_index_jobs WHERE available_at <= now()
        ORDER BY available_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED
    )
    RETURNING image_url
""")

COMPLETE_JOB = text("""
    WITH completed AS (DELETE FROM image_index_jobs WHERE image_url = :image_url)
    INSERT INTO image_features (id, image_url, appearance, codes, keypoints, thumbnail)
    VALUES (gen_random_uuid(), :image_url, :appearance, :codes, :keypoints, :thumbnail)
    ON CONFLICT (image_url) DO UPDATE
    SET id = excluded.id, appearance = excluded.appearance, codes = excluded.codes,
        keypoints = excluded.keypoints, thumbnail = excluded.thumbnail
""")

REQUEUE_STATEMENTS = (
    text("DELETE FROM image_index_jobs"),
    text("""
        INSERT INTO image_index_jobs (image_url)
        SELECT unnest(image_urls) FROM designs ON CONFLICT DO NOTHING
    """),
    text("""
        DELETE FROM image_features
        WHERE NOT EXISTS (SELECT FROM designs, unnest(image_urls) AS url WHERE url = image_url)
    """),
)


@dataclass
class IndexingResult:
    indexed_count: int = 0
    failed_urls: set[str] = field(default_factory=set)


async def index_queued_images(
    database: Database, media_directory: Path, is_stopping: Callable[[], bool] = lambda: False
) -> IndexingResult:
    """Process jobs until none is available. No connection is held during an extraction."""
    result, loop = IndexingResult(), asyncio.get_running_loop()
    while not is_stopping() and (image_url := await claim_job(database)):
        try:
            features = await loop.run_in_executor(
                extraction_executor, extract_features, media_directory, image_url
            )
        except Exception as error:
            logger.warning("Cannot index image_url %s: %r", image_url, error)
            result.failed_urls.add(image_url)
        else:
            async with database.begin_transaction() as session:
                await execute_statement(session, COMPLETE_JOB, {"image_url": image_url, **features})
            result.indexed_count += 1
    return result


async def queue_all_images(database: Database) -> None:
    """Queue the images of every design, and delete the features of images that none uses."""
    async with database.begin_transaction() as session:
        for statement in REQUEUE_STATEMENTS:
            await execute_statement(session, statement)


async def claim_job(database: Database) -> str | None:
    async with database.begin_transaction() as session:
        image_url: str | None = (await execute_statement(session, CLAIM_JOB)).scalar()
    return image_url


def extract_features(media_directory: Path, image_url: str) -> dict[str, Any]:
    data = get_image_path(media_directory, image_url).read_bytes()
    # Imported on first use, because OpenCV and faiss slow the start of every command and test.
    from karatline.photo_search.vision.image_features import extract_image_features
    from karatline.photo_search.vision.images import decode_photo

    return asdict(extract_image_features(decode_photo(data)))
