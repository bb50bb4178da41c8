from typing import Any

import pytest

from karatline.catalogue.models import Design
from karatline.database import Database
from karatline.media.service import store_image
from karatline.photo_search import service
from karatline.photo_search.indexing import index_queued_images
from karatline.settings import Settings
from tests.photo_search.support import AddDesign, open_sample_image
from tests.support.catalogue import insert_design
from tests.support.images import encode_image


@pytest.fixture(autouse=True)
def postpone_background_indexing(monkeypatch: pytest.MonkeyPatch) -> None:
    """The tests process the queue themselves, and the background task must not take a job."""
    monkeypatch.setattr(service, "POLL_INTERVAL_SECONDS", 3600)


@pytest.fixture
def add_design(database: Database, settings: Settings) -> AddDesign:
    """Insert a design with its first sample image, which is queued and not yet indexed."""

    async def add(design_no: str, **fields: Any) -> Design:
        data = encode_image(open_sample_image(design_no))
        url = await store_image(settings.media_directory, data)
        return await insert_design(database, design_no, image_urls=[url], **fields)

    return add


@pytest.fixture
def add_indexed_design(add_design: AddDesign, database: Database, settings: Settings) -> AddDesign:
    async def add(design_no: str, **fields: Any) -> Design:
        design = await add_design(design_no, **fields)
        await index_queued_images(database, settings.media_directory)
        return design

    return add
