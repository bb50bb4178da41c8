import asyncio
import threading
from collections.abc import Iterator

import pytest
from httpx import AsyncClient
from PIL import Image

from karatline.database import Database
from karatline.photo_search import engine, service
from karatline.photo_search.vision.images import RgbImage, decode_photo
from karatline.settings import Settings
from tests.photo_search.support import (
    AddDesign,
    draw_unrelated_scene,
    open_sample_image,
    post_photo,
    search_design_numbers,
)
from tests.support.catalogue import build_design, insert_designs
from tests.support.images import encode_image
from tests.support.users import SignedInUser

BLANK_PHOTO = encode_image(Image.new("RGB", (32, 32), "white"))


@pytest.fixture
def decoding_gate(monkeypatch: pytest.MonkeyPatch) -> Iterator[threading.Event]:
    """Block every search in its worker thread until the event is set."""
    gate = threading.Event()

    def wait_and_decode(data: bytes) -> RgbImage:
        gate.wait()
        return decode_photo(data)

    monkeypatch.setattr(engine, "decode_photo", wait_and_decode)
    yield gate
    gate.set()


async def test_search_returns_the_photographed_design_first(
    buyer: SignedInUser, add_indexed_design: AddDesign
) -> None:
    await add_indexed_design("R-102")
    design = await add_indexed_design("R-101")

    response = await post_photo(buyer.client, encode_image(open_sample_image("R-101"), quality=40))

    best_match = response.json()[0]
    assert best_match["designId"] == str(design.id)
    assert best_match["score"] > 0.8
    assert best_match["design"] == (await buyer.client.get(f"/designs/{design.id}")).json()


async def test_search_finds_the_only_design_of_a_catalogue(
    admin: SignedInUser, add_indexed_design: AddDesign
) -> None:
    await add_indexed_design("R-101")

    assert await search_design_numbers(admin.client, open_sample_image("R-101")) == ["R-101"]


async def test_search_returns_at_most_20_designs(
    buyer: SignedInUser, add_indexed_design: AddDesign, database: Database
) -> None:
    design = await add_indexed_design("R-106")
    copies = [build_design(f"X-{number}", image_urls=design.image_urls) for number in range(25)]
    await insert_designs(database, copies)

    assert len(await search_design_numbers(buyer.client, open_sample_image("R-106"))) == 20


async def test_unrelated_photo_has_no_matches(
    buyer: SignedInUser, add_indexed_design: AddDesign
) -> None:
    await add_indexed_design("R-106")

    assert await search_design_numbers(buyer.client, draw_unrelated_scene()) == []


async def test_empty_catalogue_has_no_matches(buyer: SignedInUser) -> None:
    assert await search_design_numbers(buyer.client, open_sample_image("R-101")) == []


async def test_design_is_found_only_while_it_is_active(
    buyer: SignedInUser, admin: SignedInUser, add_indexed_design: AddDesign
) -> None:
    design, photo = await add_indexed_design("R-106"), open_sample_image("R-106")
    assert await search_design_numbers(buyer.client, photo) == ["R-106"]

    await admin.client.patch(f"/designs/{design.id}", json={"active": False})
    assert await search_design_numbers(buyer.client, photo) == []

    await admin.client.patch(f"/designs/{design.id}", json={"active": True})
    assert await search_design_numbers(buyer.client, photo) == ["R-106"]


async def test_removed_image_no_longer_finds_its_design(
    buyer: SignedInUser, admin: SignedInUser, add_indexed_design: AddDesign
) -> None:
    design, photo = await add_indexed_design("R-106"), open_sample_image("R-106")
    await search_design_numbers(buyer.client, photo)

    await admin.client.patch(f"/designs/{design.id}", json={"imageUrls": []})

    assert await search_design_numbers(buyer.client, photo) == []


async def test_photo_is_not_stored(
    buyer: SignedInUser, add_indexed_design: AddDesign, settings: Settings
) -> None:
    await add_indexed_design("R-106")
    paths_before = set(settings.media_directory.rglob("*"))

    await search_design_numbers(buyer.client, open_sample_image("R-106", image_number=2))

    assert set(settings.media_directory.rglob("*")) == paths_before


async def test_search_requires_a_token(client: AsyncClient) -> None:
    assert (await post_photo(client, BLANK_PHOTO)).status_code == 401


async def test_file_that_is_not_an_image_is_refused(buyer: SignedInUser) -> None:
    response = await post_photo(buyer.client, b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "image_invalid")


async def test_full_search_queue_refuses_a_search_and_blocks_no_other_request(
    buyer: SignedInUser, decoding_gate: threading.Event, settings: Settings
) -> None:
    assert settings.database_pool_size < service.MAX_PENDING_SEARCH_COUNT
    searches = [
        asyncio.create_task(post_photo(buyer.client, BLANK_PHOTO))
        for _ in range(service.MAX_PENDING_SEARCH_COUNT + 1)
    ]

    refusal = await next(asyncio.as_completed(searches))
    listing = await buyer.client.get("/designs")
    decoding_gate.set()
    status_codes = [response.status_code for response in await asyncio.gather(*searches)]

    assert (refusal.status_code, refusal.json()["code"]) == (429, "photo_search_busy")
    assert listing.status_code == 200
    assert status_codes.count(200) == service.MAX_PENDING_SEARCH_COUNT
