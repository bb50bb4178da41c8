import io
import os
from pathlib import Path

import pytest
from httpx import AsyncClient
from PIL import ExifTags, Image

from karatline.body_limit import MAX_FILE_BYTES, MAX_FORM_PART_COUNT
from karatline.media.storage import write_file
from tests.support.images import encode_image, upload_files, upload_image
from tests.support.users import SignedInUser

PHOTO = Image.new("RGB", (400, 200), "gold")


async def download_image(client: AsyncClient, url: str) -> Image.Image:
    return Image.open(io.BytesIO((await client.get(url)).content))


async def test_photo_is_stored_upright_without_gps(admin: SignedInUser) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (19.0, 4.0, 0.0)

    response = await upload_files(admin.client, encode_image(PHOTO, exif=exif, comment="Studio"))

    image = await download_image(admin.client, response.json()["urls"][0])
    assert image.size == (200, 400)
    assert not {"exif", "comment"} & image.info.keys()


async def test_heic_named_jpg_is_converted(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, encode_image(PHOTO, "HEIF"))

    image = await download_image(admin.client, response.json()["urls"][0])
    assert (image.format, image.size) == ("JPEG", (400, 200))


async def test_large_photo_gets_a_zoom_image_and_a_thumbnail(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, encode_image(PHOTO.resize((4000, 2000))))

    (url,) = response.json()["urls"]
    thumbnail_url = url.replace("/media/", "/media/thumbnails/")
    assert (await download_image(admin.client, url)).size == (2400, 1200)
    assert (await download_image(admin.client, thumbnail_url)).size == (480, 240)


async def test_image_one_pixel_high_keeps_that_pixel(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, encode_image(PHOTO.resize((60_000, 1)), "PNG"))

    assert (await download_image(admin.client, response.json()["urls"][0])).size == (2400, 1)


async def test_image_is_cacheable_and_needs_no_token(
    admin: SignedInUser, client: AsyncClient
) -> None:
    response = await client.get(await upload_image(admin.client))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_repeated_upload_returns_the_same_url(admin: SignedInUser) -> None:
    urls = [await upload_image(admin.client, color) for color in ("gold", "gold", "silver")]

    assert urls[0] == urls[1] != urls[2]


@pytest.mark.parametrize(("file_name", "expected"), [(f"{'0' * 32}.jpg", 404), ("images", 422)])
async def test_only_stored_images_are_served(
    client: AsyncClient, file_name: str, expected: int
) -> None:
    response = await client.get(f"/media/{file_name}")

    assert response.status_code == expected
    assert response.headers["Cache-Control"] == "no-store"


async def test_invalid_file_is_named(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, encode_image(PHOTO), b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "image_invalid")
    assert list(response.json()["fields"]) == ["files.1"]


async def test_nine_files_are_refused(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, *[encode_image(PHOTO)] * 9)

    assert "at most 8" in response.json()["fields"]["files"]


@pytest.mark.parametrize("file_name", ["photo.jpg", None], ids=["files", "fields"])
async def test_parsing_stops_at_the_part_limit(admin: SignedInUser, file_name: str | None) -> None:
    parts = [("files", (file_name, b"a"))] * (MAX_FORM_PART_COUNT + 1)

    response = await admin.client.post("/media", files=parts)

    assert response.status_code == 400
    assert str(MAX_FORM_PART_COUNT) in response.json()["message"]


async def test_file_reaches_the_disk_before_it_gets_its_name(
    tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    path = tmp_path / "photo.jpg"
    states_at_sync = []
    monkeypatch.setattr(
        os, "fsync", lambda file: states_at_sync.append((os.fstat(file).st_size, path.exists()))
    )

    await write_file(path, b"data")

    assert states_at_sync == [(4, False)]


async def test_oversized_file_is_refused(admin: SignedInUser) -> None:
    response = await upload_files(admin.client, bytes(MAX_FILE_BYTES + 1))

    assert (response.status_code, response.json()["message"]) == (413, "The file exceeds 20 MB")
