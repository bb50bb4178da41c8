from typing import Annotated

from pydantic import Field

from karatline.media.storage import FILE_NAME_PATTERN, IMAGE_URL_PREFIX
from karatline.schemas import Schema

MAX_IMAGE_COUNT = 8

ImageUrl = Annotated[str, Field(pattern=f"^{IMAGE_URL_PREFIX}{FILE_NAME_PATTERN}$")]


class UploadedImages(Schema):
    urls: list[str]
