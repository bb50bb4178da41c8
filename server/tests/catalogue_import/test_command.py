import asyncio
from pathlib import Path

import pytest
from PIL import Image
from typer.testing import CliRunner, Result

from karatline.__main__ import cli
from karatline.catalogue_import.images import ImageError, match_images
from karatline.settings import Settings
from tests.catalogue_import.support import RING, build_csv, list_designs
from tests.support.images import encode_image, upload_image
from tests.support.users import SignedInUser


@pytest.fixture
def image_directory(tmp_path: Path) -> Path:
    (tmp_path / "photos").mkdir()
    return tmp_path / "photos"


def write_image(path: Path, color: str = "gold") -> None:
    path.write_bytes(encode_image(Image.new("RGB", (60, 40), color)))


async def run_command(settings: Settings, content: bytes, *options: str | Path) -> Result:
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    arguments = ["import-designs", "-", *map(str, options)]
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, content, environment)


async def test_images_are_attached_in_the_order_of_their_numbers(
    settings: Settings, admin: SignedInUser, image_directory: Path
) -> None:
    write_image(image_directory / "R-101_10.jpg", "red")
    write_image(image_directory / "r-101_2.JPG", "blue")
    write_image(image_directory / "R-999_1.jpg")

    result = await run_command(settings, build_csv(RING), "--images", image_directory)

    expected_urls = [await upload_image(admin.client, color) for color in ("blue", "red")]
    assert (await list_designs(admin))[0]["imageUrls"] == expected_urls
    assert result.stdout == "Imported: 1 created, 0 updated, 1 new collections, 2 images\n"
    assert "R-999_1.jpg: no row has its design number" in result.stderr


async def test_an_unreadable_image_is_named_and_nothing_is_imported(
    settings: Settings, admin: SignedInUser, image_directory: Path
) -> None:
    (image_directory / "R-101_1.jpg").write_text("not an image")

    result = await run_command(settings, build_csv(RING), "--images", image_directory)

    assert result.exit_code == 1
    assert "R-101_1.jpg" in result.stderr
    assert await list_designs(admin) == []


async def test_row_errors_are_printed_with_row_and_column(settings: Settings) -> None:
    result = await run_command(settings, build_csv(RING | {"purity": "24K"}))

    assert result.exit_code == 1
    assert "Row 2, purity: “24K” is not one of" in result.stderr


async def test_a_dry_run_writes_nothing(settings: Settings, admin: SignedInUser) -> None:
    result = await run_command(settings, build_csv(RING), "--dry-run")

    assert result.stdout.startswith("Dry run: 1 created")
    assert await list_designs(admin) == []


def test_hidden_and_other_files_are_left_out(image_directory: Path) -> None:
    for name in ("R-101.png", "._R-101.png", "R-101.txt"):
        (image_directory / name).touch()

    matches = match_images(image_directory, ["R-101"])

    assert matches.paths_by_design_no == {"R-101": [image_directory / "R-101.png"]}
    assert matches.unmatched_paths == []


def test_a_file_name_that_fits_two_designs_is_refused(image_directory: Path) -> None:
    (image_directory / "R_1.jpg").touch()

    with pytest.raises(ImageError, match="matches both R_1 and R"):
        match_images(image_directory, ["R", "R_1"])


def test_a_ninth_image_is_refused(image_directory: Path) -> None:
    for position in range(9):
        (image_directory / f"R-101_{position}.jpg").touch()

    with pytest.raises(ImageError, match="R-101 has 9 images"):
        match_images(image_directory, ["R-101"])
