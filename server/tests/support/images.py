import io
from typing import Any

from httpx import AsyncClient, Response
from PIL import Image


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def upload_files(client: AsyncClient, *files: bytes) -> Response:
    """Upload each of `files` labelled as a JPEG, whatever it holds."""
    parts = [("files", ("photo.jpg", data, "image/jpeg")) for data in files]
    return await client.post("/media", files=parts)


async def upload_image(client: AsyncClient, color: str = "gold") -> str:
    response = await upload_files(client, encode_image(Image.new("RGB", (60, 40), color)))
    url: str = response.json()["urls"][0]
    return url
