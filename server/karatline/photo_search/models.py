from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from karatline.database import get_current_time


class ImageIndexJob(SQLModel, table=True):
    """An image whose features are to be extracted. A trigger on `designs` inserts these rows."""

    __tablename__ = "image_index_jobs"

    image_url: str = Field(primary_key=True)
    available_at: datetime = Field(default_factory=get_current_time, index=True)
    attempt_count: int = 0


class StoredImageFeatures(SQLModel, table=True):
    """The fields of `vision.image_features.ImageFeatures`, for one image of the catalogue."""

    __tablename__ = "image_features"

    # Replaced on every extraction, so that a process can tell that its copy is out of date.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    image_url: str = Field(unique=True, index=True)
    appearance: bytes
    codes: bytes
    keypoints: bytes
    thumbnail: bytes
