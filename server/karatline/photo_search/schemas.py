from uuid import UUID

from pydantic import Field

from karatline.catalogue.schemas import DesignPublic
from karatline.schemas import Schema

MIN_SCORE = 0.25
MAX_MATCH_COUNT = 20


class PhotoMatch(Schema):
    design_id: UUID
    score: float = Field(ge=MIN_SCORE, le=1)
    design: DesignPublic
