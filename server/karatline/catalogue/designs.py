from datetime import datetime
from decimal import Decimal
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.constraints import write_row
from karatline.catalogue.models import CollectionDesign, Design
from karatline.catalogue.queries import (
    DESIGN_COLUMNS,
    DESIGNS,
    SELECT_DESIGNS,
    DesignFilters,
    build_design_page,
)
from karatline.catalogue.schemas import (
    DesignCreate,
    DesignPage,
    DesignPublic,
    DesignSort,
    DesignUpdate,
)
from karatline.database import execute_statement
from karatline.errors import NotFoundError
from karatline.media.service import require_stored_images
from karatline.pagination import Keyset, PageRequest


def build_keysets(
    source: type[Design] | type[CollectionDesign], id_column: Any
) -> dict[DesignSort, Keyset]:
    by_creation = (source.created_at, datetime), (id_column, UUID)
    by_weight = (source.net_weight, Decimal), (id_column, UUID)
    return {
        DesignSort.NEWEST: Keyset(*by_creation, is_descending=True),
        DesignSort.WEIGHT_ASCENDING: Keyset(*by_weight),
        DesignSort.WEIGHT_DESCENDING: Keyset(*by_weight, is_descending=True),
    }


CATALOGUE_KEYSETS = build_keysets(Design, Design.id)
COLLECTION_KEYSETS = build_keysets(CollectionDesign, CollectionDesign.design_id)
SELECT_COLLECTION_DESIGNS = SELECT_DESIGNS.add_columns(col(CollectionDesign.design_id)).join_from(
    CollectionDesign, DESIGNS
)
SELECT_DESIGN = SELECT_DESIGNS.where(DESIGNS.c.id == bindparam("design_id"))


async def list_designs(
    session: AsyncSession, filters: DesignFilters, sort: DesignSort, page: PageRequest
) -> DesignPage:
    if filters.collection_id:
        keyset = COLLECTION_KEYSETS[sort]
        statement = SELECT_COLLECTION_DESIGNS.where(*filters.build_conditions(CollectionDesign))
    else:
        keyset = CATALOGUE_KEYSETS[sort]
        statement = SELECT_DESIGNS.where(*filters.build_conditions(Design))
    result = await execute_statement(session, keyset.paginate(statement, page))
    return build_design_page(*keyset.split_page(result.all(), page))


async def get_design(session: AsyncSession, design_id: UUID, *, is_admin: bool) -> DesignPublic:
    row = (await execute_statement(session, SELECT_DESIGN, {"design_id": design_id})).first()
    if row is None or not (row.active or is_admin):
        raise NotFoundError("Design")
    return DesignPublic.model_validate(row._asdict())


async def create_design(
    session: AsyncSession, media_directory: Path, body: DesignCreate
) -> DesignPublic:
    await require_stored_images(media_directory, body.image_urls, "imageUrls")
    statement = insert(DESIGNS).values(body.model_dump(by_alias=False)).returning(*DESIGN_COLUMNS)
    return DesignPublic.model_validate(await write_row(session, statement))


async def update_design(
    session: AsyncSession, media_directory: Path, design_id: UUID, body: DesignUpdate
) -> DesignPublic:
    await require_stored_images(media_directory, body.image_urls or [], "imageUrls")
    if changes := body.get_changes():
        statement = update(DESIGNS).where(DESIGNS.c.id == design_id).values(changes)
        await write_row(session, statement.returning(DESIGNS.c.id))
    return await get_design(session, design_id, is_admin=True)
