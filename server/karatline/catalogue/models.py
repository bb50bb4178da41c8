"""The catalogue's tables.

Writers change only `designs` and `collections`. Triggers on `designs` (migration 0002) maintain
`collection_designs`, `design_name_words`, `collections.design_count` and `designs.updated_at`.
"""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Column, Computed, ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.types import TypeEngine
from sqlmodel import Field, SQLModel

from karatline.database import build_enum_type, get_current_time
from karatline.rates.models import MAKING_TYPE_TYPE, PURITY_TYPE, MakingType, Purity


class Category(StrEnum):
    RING = "ring"
    CHAIN = "chain"
    BANGLE = "bangle"
    EARRING = "earring"
    PENDANT = "pendant"
    NECKLACE = "necklace"
    OTHER = "other"


CATEGORY_TYPE = build_enum_type(Category, "design_category")
MAX_SEARCH_KEY_LENGTH = 40
# These follow the sort key in each paging index, so a filter rejects rows without reading them.
FILTER_COLUMNS = ("active", "category", "purity", "is_new_arrival")


def build_array_field(item_type: TypeEngine[Any]) -> Any:
    column: Column[Any] = Column(ARRAY(item_type), nullable=False, server_default="{}")
    return Field(default_factory=list, sa_column=column)


def build_generated_field(column_type: TypeEngine[Any], expression: str) -> Any:
    return Field(default=None, sa_column=Column(column_type, Computed(expression)))


class Collection(SQLModel, table=True):
    __tablename__ = "collections"
    __table_args__ = (
        Index("ix_collections_name", text("lower(name)"), unique=True),
        CheckConstraint("name <> ''", name="collection_has_name"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    cover_image_url: str | None = None
    sort_order: int = 0
    active: bool = True
    design_count: int = 0


class Design(SQLModel, table=True):
    __tablename__ = "designs"
    __table_args__ = (
        CheckConstraint("design_no ~ '^[^a-z]+$'", name="design_no_is_uppercase"),
        CheckConstraint("name <> ''", name="design_has_name"),
        CheckConstraint("net_weight > 0", name="net_weight_is_positive"),
        CheckConstraint("net_weight <= gross_weight", name="net_weight_within_gross"),
        CheckConstraint("making_charge >= 0", name="making_charge_is_not_negative"),
        CheckConstraint("cardinality(image_urls) <= 8", name="image_count_within_limit"),
        Index("ix_designs_newest", "created_at", "id", *FILTER_COLUMNS),
        Index("ix_designs_weight", "net_weight", "id", *FILTER_COLUMNS),
        Index("ix_designs_filters", *FILTER_COLUMNS),
        Index("ix_designs_key", text("length(search_key)"), "search_key", "id"),
        Index(
            "ix_designs_key_trigrams",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
        Index("ix_designs_name_vector", "name_vector", postgresql_using="gin"),
        Index("ix_designs_collection_ids", "collection_ids", postgresql_using="gin"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    design_no: str = Field(unique=True, index=True)
    name: str
    collection_ids: list[UUID] = build_array_field(Uuid())
    category: Category = Field(sa_type=CATEGORY_TYPE)
    purity: Purity = Field(sa_type=PURITY_TYPE)
    gross_weight: Decimal = Field(max_digits=8, decimal_places=3)
    net_weight: Decimal = Field(max_digits=8, decimal_places=3)
    stone_details: str = ""
    making_charge: Decimal = Field(max_digits=10, decimal_places=2)
    making_type: MakingType = Field(sa_type=MAKING_TYPE_TYPE)
    sizes: list[str] = build_array_field(Text())
    image_urls: list[str] = build_array_field(Text())
    is_new_arrival: bool = True
    active: bool = True
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time, index=True)

    thumbnail_url: str | None = build_generated_field(
        Text(), "replace(image_urls[1], '/media/', '/media/thumbnails/')"
    )
    # The design number's letters and digits in lower case: "r101" for R-101.
    search_key: str = build_generated_field(Text(collation="C"), "make_search_key(design_no)")
    name_vector: str = build_generated_field(
        TSVECTOR(), "array_to_tsvector(split_search_words(name))"
    )


class CollectionDesign(SQLModel, table=True):
    """A design's sort and filter columns, copied so that a collection's page is one index scan."""

    __tablename__ = "collection_designs"
    __table_args__ = tuple(
        Index(name, "collection_id", sort_column, "design_id", *FILTER_COLUMNS)
        for name, sort_column in (
            ("ix_collection_designs_newest", "created_at"),
            ("ix_collection_designs_weight", "net_weight"),
        )
    )

    design_id: UUID = Field(foreign_key="designs.id", primary_key=True)
    collection_id: UUID = Field(
        sa_column_args=[ForeignKey("collections.id", name="collection_exists")], primary_key=True
    )
    created_at: datetime
    net_weight: Decimal = Field(max_digits=8, decimal_places=3)
    active: bool
    category: Category = Field(sa_type=CATEGORY_TYPE)
    purity: Purity = Field(sa_type=PURITY_TYPE)
    is_new_arrival: bool


class DesignNameWord(SQLModel, table=True):
    """A word that a design's name holds or once held, to complete and correct typed words."""

    __tablename__ = "design_name_words"
    __table_args__ = (
        Index("ix_design_name_words_spelling", "word", postgresql_where=text("word !~ '[0-9]'")),
    )

    word: str = Field(sa_column=Column(Text(collation="C"), primary_key=True))
