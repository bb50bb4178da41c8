"""The columns and filters that every read of designs shares."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, exists, select
from sqlmodel import col

from karatline.catalogue.models import (
    FILTER_COLUMNS,
    Category,
    Collection,
    CollectionDesign,
    Design,
)
from karatline.catalogue.schemas import DesignPage, DesignPublic
from karatline.rates.models import Purity

# Table columns, because mapped attributes would compile each statement through the ORM.
DESIGNS = Design.metadata.tables["designs"]
DESIGN_COLUMNS = tuple(DESIGNS.c[name] for name in DesignPublic.model_fields)
SELECT_DESIGNS = select(*DESIGN_COLUMNS)


def build_design_page(rows: Iterable[Row[Any]], next_cursor: str | None) -> DesignPage:
    # Validating a dict is over ten times faster than reading a row's attributes by alias.
    items = [row._asdict() for row in rows]
    return DesignPage.model_validate({"items": items, "next_cursor": next_cursor})


@dataclass(frozen=True)
class DesignFilters:
    """None matches every value. `is_admin` also admits what is inactive."""

    is_admin: bool
    collection_id: UUID | None = None
    category: Category | None = None
    purity: Purity | None = None
    is_new_arrival: bool | None = None
    active: bool | None = None

    def build_conditions(
        self, source: type[Design] | type[CollectionDesign]
    ) -> list[ColumnElement[Any]]:
        conditions = [
            getattr(source, name) == value
            for name in FILTER_COLUMNS
            if (value := getattr(self, name)) is not None
        ]
        if not self.is_admin:
            conditions.append(col(source.active))
        if self.collection_id:
            conditions.append(
                col(CollectionDesign.collection_id) == self.collection_id
                if source is CollectionDesign
                else DESIGNS.c.collection_ids.contains([self.collection_id])
            )
        if self.collection_id and not self.is_admin:
            conditions.append(
                exists().where(col(Collection.id) == self.collection_id, col(Collection.active))
            )
        return conditions
