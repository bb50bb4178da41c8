from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from karatline.catalogue.models import Category
from karatline.media.schemas import MAX_IMAGE_COUNT, ImageUrl
from karatline.pagination import Page
from karatline.rates.models import MakingType, Purity
from karatline.schemas import OMITTED, Amount, Number, PatchSchema, Schema, Text, Weight

MAX_DESIGN_NO_LENGTH = 40
MAX_LOOKUP_CODE_COUNT = 500
MAX_COLLECTION_POSITION = 10_000
NET_WEIGHT_MESSAGE = "Net weight cannot be more than gross weight"

ItemT = TypeVar("ItemT")


def normalize_design_no(value: str) -> str:
    design_no = value.upper()
    if not design_no.isprintable() or not any(character.isalnum() for character in design_no):
        raise ValueError("Use letters and digits, such as R-101")
    # Upper case can be longer: "ß" becomes "SS".
    if len(design_no) > MAX_DESIGN_NO_LENGTH:
        raise ValueError(f"Use at most {MAX_DESIGN_NO_LENGTH} characters")
    return design_no


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


DesignNo = Annotated[
    Text, Field(min_length=1, max_length=MAX_DESIGN_NO_LENGTH), AfterValidator(normalize_design_no)
]
DesignName = Annotated[Text, Field(min_length=1, max_length=120)]
StoneDetails = Annotated[Text, Field(max_length=500)]
Size = Annotated[Text, Field(min_length=1, max_length=20)]
Sizes = Annotated[list[Size], Field(max_length=40), AfterValidator(remove_duplicates)]
ImageUrls = Annotated[
    list[ImageUrl], Field(max_length=MAX_IMAGE_COUNT), AfterValidator(remove_duplicates)
]
CollectionIds = Annotated[list[UUID], Field(max_length=50), AfterValidator(remove_duplicates)]
CollectionName = Annotated[Text, Field(min_length=1, max_length=80)]
SortOrder = Annotated[int, Field(ge=0, le=MAX_COLLECTION_POSITION)]


class CollectionPublic(Schema):
    id: UUID
    name: str
    cover_image_url: str | None
    cover_thumbnail_url: str | None
    sort_order: int
    active: bool
    design_count: int


class CollectionCreate(Schema):
    """Without `sortOrder`, the collection comes last."""

    name: CollectionName
    cover_image_url: ImageUrl | None = None
    sort_order: SortOrder | None = None
    active: bool = True


class CollectionUpdate(PatchSchema):
    name: CollectionName = OMITTED
    cover_image_url: ImageUrl | None = OMITTED
    sort_order: SortOrder = OMITTED
    active: bool = OMITTED


class CollectionOrder(Schema):
    collection_ids: Annotated[
        list[UUID], Field(max_length=MAX_COLLECTION_POSITION), AfterValidator(remove_duplicates)
    ]


class DesignPublic(Schema):
    id: UUID
    design_no: str
    name: str
    collection_ids: list[UUID]
    category: Category
    purity: Purity
    gross_weight: Number
    net_weight: Number
    stone_details: str
    making_charge: Number
    making_type: MakingType
    sizes: list[str]
    image_urls: list[str]
    thumbnail_url: str | None
    is_new_arrival: bool
    active: bool
    created_at: datetime


class DesignPage(Page[DesignPublic]):
    pass


class DesignCreate(Schema):
    design_no: DesignNo
    name: DesignName
    collection_ids: CollectionIds = Field(default_factory=list)
    category: Category
    purity: Purity
    gross_weight: Weight
    net_weight: Weight
    stone_details: StoneDetails = ""
    making_charge: Amount
    making_type: MakingType
    sizes: Sizes = Field(default_factory=list)
    image_urls: ImageUrls = Field(default_factory=list)
    is_new_arrival: bool = True
    active: bool = True

    @field_validator("net_weight")
    @classmethod
    def check_net_weight(cls, net_weight: Number, info: ValidationInfo) -> Number:
        if net_weight > info.data.get("gross_weight", net_weight):
            raise ValueError(NET_WEIGHT_MESSAGE)
        return net_weight


class DesignUpdate(PatchSchema):
    design_no: DesignNo = OMITTED
    name: DesignName = OMITTED
    collection_ids: CollectionIds = OMITTED
    category: Category = OMITTED
    purity: Purity = OMITTED
    gross_weight: Weight = OMITTED
    net_weight: Weight = OMITTED
    stone_details: StoneDetails = OMITTED
    making_charge: Amount = OMITTED
    making_type: MakingType = OMITTED
    sizes: Sizes = OMITTED
    image_urls: ImageUrls = OMITTED
    is_new_arrival: bool = OMITTED
    active: bool = OMITTED


class DesignSort(StrEnum):
    NEWEST = "newest"
    WEIGHT_ASCENDING = "weightAsc"
    WEIGHT_DESCENDING = "weightDesc"


class DesignLookup(Schema):
    codes: Annotated[
        list[Annotated[Text, Field(max_length=200)]], Field(max_length=MAX_LOOKUP_CODE_COUNT)
    ]
    ignore_separators: bool = False


class DesignLookupResult(Schema):
    code: str
    design: DesignPublic | None
