from datetime import datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from sqlalchemy import FromClause, bindparam, insert, update
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.constraints import write_row
from karatline.catalogue.queries import (
    COLLECTION_DESIGNS,
    DESIGN_COLUMNS,
    DESIGNS,
    SELECT_DESIGNS,
    DesignFilters,
    apply_filters,
)
from karatline.catalogue.schemas import (
    DesignCreate,
    DesignPage,
    DesignPublic,
    DesignSort,
    DesignUpdate,
)
from karatline.database import execute_statement, prepare_statement
from karatline.errors import NotFoundError
from karatline.media.service import require_stored_images
from karatline.pagination import Keyset, PageRequest


def build_keysets(source: FromClause, id_name: str) -> dict[DesignSort, Keyset]:
    by_creation = (source.c.created_at, datetime), (source.c[id_name], UUID)
    by_weight = (source.c.net_weight, Decimal), (source.c[id_name], UUID)
    return {
        DesignSort.NEWEST: Keyset(*by_creation, is_descending=True),
        DesignSort.WEIGHT_ASCENDING: Keyset(*by_weight),
        DesignSort.WEIGHT_DESCENDING: Keyset(*by_weight, is_descending=True),
    }


CATALOGUE_KEYSETS = build_keysets(DESIGNS, "id")
COLLECTION_KEYSETS = build_keysets(COLLECTION_DESIGNS, "design_id")
SELECT_COLLECTION_DESIGNS = prepare_statement(
    SELECT_DESIGNS.add_columns(COLLECTION_DESIGNS.c.design_id).join_from(
        COLLECTION_DESIGNS, DESIGNS
    )
)
SELECT_DESIGN = prepare_statement(SELECT_DESIGNS.where(DESIGNS.c.id == bindparam("design_id")))


async def list_designs(
    session: AsyncSession, filters: DesignFilters, sort: DesignSort, page: PageRequest
) -> DesignPage:
    if filters.collection_id:
        keyset = COLLECTION_KEYSETS[sort]
        statement = apply_filters(SELECT_COLLECTION_DESIGNS, COLLECTION_DESIGNS, filters)
    else:
        keyset = CATALOGUE_KEYSETS[sort]
        statement = apply_filters(SELECT_DESIGNS, DESIGNS, filters)
    rows, next_cursor = await keyset.fetch_page(session, statement, page)
    return DesignPage(items=rows, next_cursor=next_cursor)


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
