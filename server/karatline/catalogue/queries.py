"""The columns and filters that every read of designs shares."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, exists, select

from karatline.catalogue.models import FILTER_COLUMNS, Category, Design
from karatline.catalogue.schemas import DesignPublic
from karatline.database import STATEMENT_CACHE_SIZE, get_response_columns
from karatline.rates.models import Purity

# Table columns, because mapped attributes would compile each statement through the ORM.
DESIGNS = Design.metadata.tables["designs"]
COLLECTIONS = Design.metadata.tables["collections"]
COLLECTION_DESIGNS = Design.metadata.tables["collection_designs"]
DESIGN_COLUMNS = get_response_columns(DESIGNS, DesignPublic.model_fields)
SELECT_DESIGNS = select(*DESIGN_COLUMNS)


@dataclass(frozen=True)
class DesignFilters:
    """None matches every value. `is_admin` also admits what is inactive."""

    is_admin: bool
    collection_id: UUID | None = None
    category: Category | None = None
    purity: Purity | None = None
    is_new_arrival: bool | None = None
    active: bool | None = None

    def build_conditions(self, source: FromClause) -> list[ColumnElement[Any]]:
        """`source` is COLLECTION_DESIGNS, or has the columns of DESIGNS."""
        conditions = [
            source.c[name] == value
            for name in FILTER_COLUMNS
            if (value := getattr(self, name)) is not None
        ]
        if not self.is_admin:
            conditions.append(source.c.active)
        if self.collection_id:
            conditions.append(
                source.c.collection_id == self.collection_id
                if source is COLLECTION_DESIGNS
                else source.c.collection_ids.contains([self.collection_id])
            )
        if self.collection_id and not self.is_admin:
            conditions.append(
                exists().where(COLLECTIONS.c.id == self.collection_id, COLLECTIONS.c.active)
            )
        return conditions


@lru_cache(STATEMENT_CACHE_SIZE)
def apply_filters(
    statement: Select[Any], source: FromClause, filters: DesignFilters
) -> Select[Any]:
    return statement.where(*filters.build_conditions(source))
