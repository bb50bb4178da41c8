import asyncio
import subprocess
import sys

import pytest
from sqlalchemy import text

from karatline.database import Database, execute_statement
from karatline.media.storage import get_image_path
from karatline.photo_search import service
from karatline.photo_search.commands import rebuild_features
from karatline.photo_search.indexing import claim_job, index_queued_images
from karatline.photo_search.service import PhotoSearch
from karatline.settings import Settings
from tests.photo_search.support import AddDesign, open_sample_image, search_design_numbers
from tests.support.catalogue import insert_design
from tests.support.databases import SERVER_DIRECTORY, execute_sql
from tests.support.images import encode_image, upload_image
from tests.support.users import SignedInUser

MAKE_JOBS_AVAILABLE = "UPDATE image_index_jobs SET available_at = now()"


async def read_feature_ids(database: Database) -> dict[str, str]:
    async with database.open_read_session() as session:
        rows = await execute_statement(session, text("SELECT image_url, id FROM image_features"))
        return {row.image_url: row.id for row in rows}


async def test_image_indexed_by_another_process_becomes_searchable(
    buyer: SignedInUser,
    add_design: AddDesign,
    add_indexed_design: AddDesign,
    settings: Settings,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    await add_indexed_design("C-601")
    photo = open_sample_image("R-106")
    await add_design("R-106")
    design_numbers = await search_design_numbers(buyer.client, photo)
    assert "R-106" not in design_numbers
    monkeypatch.setattr(service, "POLL_INTERVAL_SECONDS", 0.01)

    async with PhotoSearch(settings).run_indexing(), asyncio.timeout(120):
        while "R-106" not in design_numbers:
            design_numbers = await search_design_numbers(buyer.client, photo)

    assert design_numbers[0] == "R-106"


async def test_new_process_searches_the_stored_features(
    add_indexed_design: AddDesign, settings: Settings
) -> None:
    design = await add_indexed_design("R-106")
    get_image_path(settings.media_directory, design.image_urls[0]).unlink()

    photo_search = PhotoSearch(settings)
    async with photo_search.run_indexing():
        matches = await photo_search.find_matches(encode_image(open_sample_image("R-106")))

    assert [match.design_id for match in matches] == [design.id]


async def test_editing_a_design_queues_only_its_new_image(
    admin: SignedInUser, add_indexed_design: AddDesign, database: Database
) -> None:
    design = await add_indexed_design("R-106")
    url = await upload_image(admin.client)

    await admin.client.patch(f"/designs/{design.id}", json={"imageUrls": [*design.image_urls, url]})

    assert [await claim_job(database), await claim_job(database)] == [url, None]


async def test_newest_image_is_indexed_first(add_design: AddDesign, database: Database) -> None:
    await add_design("R-101")
    newest_design = await add_design("R-102")

    assert await claim_job(database) == newest_design.image_urls[0]


async def test_concurrent_workers_index_each_image_once(
    add_design: AddDesign, database: Database, settings: Settings
) -> None:
    for design_no in ("R-101", "R-102", "R-103"):
        await add_design(design_no)

    results = await asyncio.gather(
        *(index_queued_images(database, settings.media_directory) for _ in range(2))
    )

    assert sum(result.indexed_count for result in results) == 3


async def test_missing_file_does_not_block_other_images(
    add_design: AddDesign, database: Database, settings: Settings
) -> None:
    await add_design("R-101")
    missing_url = f"/media/{'0' * 32}.jpg"
    await insert_design(database, "R-102", image_urls=[missing_url])

    result = await index_queued_images(database, settings.media_directory)

    assert (result.indexed_count, result.failed_urls) == (1, {missing_url})


async def test_job_of_a_terminated_process_is_retried(
    add_design: AddDesign, database: Database, settings: Settings
) -> None:
    await add_design("R-101")
    await claim_job(database)

    execute_sql(settings.database_url, MAKE_JOBS_AVAILABLE)

    assert (await index_queued_images(database, settings.media_directory)).indexed_count == 1


async def test_rebuild_replaces_used_features_and_deletes_unused_ones(
    admin: SignedInUser, add_indexed_design: AddDesign, database: Database, settings: Settings
) -> None:
    (used_url,) = (await add_indexed_design("R-101")).image_urls
    edited_design = await add_indexed_design("R-102")
    await admin.client.patch(f"/designs/{edited_design.id}", json={"imageUrls": []})
    ids_before = await read_feature_ids(database)

    await rebuild_features(settings)

    ids_after = await read_feature_ids(database)
    assert list(ids_after) == [used_url]
    assert ids_after[used_url] != ids_before[used_url]


def test_importing_the_api_does_not_load_the_vision_libraries() -> None:
    program = "import sys, karatline.__main__; print({'cv2', 'faiss'} & set(sys.modules))"

    output = subprocess.check_output([sys.executable, "-c", program], cwd=SERVER_DIRECTORY)

    assert output.strip() == b"set()"
