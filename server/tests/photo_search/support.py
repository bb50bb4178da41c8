"""Photos for the tests, made from the sample catalogue's images."""

from collections.abc import Awaitable, Callable
from pathlib import Path

import numpy as np
from httpx import AsyncClient, Response
from PIL import Image, ImageDraw, ImageFilter

from karatline.catalogue.models import Design
from karatline.photo_search.vision.images import RgbImage
from tests.support.images import encode_image

AddDesign = Callable[..., Awaitable[Design]]

SAMPLE_IMAGE_DIRECTORY = Path(__file__).parents[3] / "dev" / "sample-catalogue" / "images"


def open_sample_image(design_no: str, image_number: int = 1) -> Image.Image:
    with Image.open(SAMPLE_IMAGE_DIRECTORY / f"{design_no}_{image_number}.jpg") as image:
        return image.resize((640, 640))


def convert_to_array(image: Image.Image) -> RgbImage:
    return np.asarray(image.convert("RGB"))


def draw_screenshot(picture: Image.Image, backdrop: str, text_colour: str) -> Image.Image:
    """Return a chat screen with `picture` among lines of text."""
    screen = Image.new("RGB", (473, 1024), backdrop)
    draw = ImageDraw.Draw(screen)
    draw.rectangle((0, 0, 473, 90), fill="#075e54")
    draw.rounded_rectangle((15, 930, 458, 1000), radius=30, fill="#d5d5d5")
    for top in (120, 170, 620, 670, 720, 770):
        draw.text((20, top), "Can you send the rate for this?", fill=text_colour, font_size=26)
    screen.paste(picture.resize((300, 300)), (30, 260))
    return screen


def draw_photo_of_print(picture: Image.Image) -> Image.Image:
    """Return `picture` as a tilted, blurred print in warm light, on a cluttered table."""
    table = draw_unrelated_scene().convert("RGBA")
    sheet = picture.resize((420, 460)).convert("RGBA").rotate(17, Image.Resampling.BICUBIC, True)
    table.alpha_composite(sheet, (240, 90))
    tinted = convert_to_array(table) * [0.85, 0.75, 0.6]
    return Image.fromarray(tinted.astype(np.uint8)).filter(ImageFilter.GaussianBlur(1))


def place_on_velvet(picture: Image.Image) -> Image.Image:
    """Replace the light backdrop of `picture` with dark blue cloth."""
    pixels = convert_to_array(picture).astype(float)
    is_piece = np.abs(pixels - pixels[0, 0]).max(axis=2, keepdims=True) > 60
    velvet = np.random.default_rng(0).normal([20, 28, 70], 3, pixels.shape)
    return Image.fromarray(np.where(is_piece, pixels, velvet).astype(np.uint8))


def draw_unrelated_scene() -> Image.Image:
    random = np.random.default_rng(0)
    scene = Image.new("RGB", (1024, 768), "#4a6b3a")
    draw = ImageDraw.Draw(scene)
    for _ in range(150):
        left, top, width, height = random.integers(10, [1000, 750, 200, 200]).tolist()
        colour = tuple(random.integers(0, 190, size=3).tolist())
        draw.rectangle((left, top, left + width, top + height), fill=colour)
    return scene


async def post_photo(client: AsyncClient, data: bytes) -> Response:
    return await client.post("/search/photo", files={"file": ("photo.jpg", data, "image/jpeg")})


async def search_design_numbers(client: AsyncClient, photo: Image.Image) -> list[str]:
    response = await post_photo(client, encode_image(photo))
    assert response.status_code == 200
    return [match["design"]["designNo"] for match in response.json()]
