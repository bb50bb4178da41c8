from pathlib import Path
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, insert, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.constraints import write_row
from karatline.catalogue.models import Collection
from karatline.catalogue.schemas import CollectionCreate, CollectionPublic, CollectionUpdate
from karatline.database import execute_statement
from karatline.errors import ConflictError, NotFoundError
from karatline.media.service import require_stored_images
from karatline.media.storage import IMAGE_URL_PREFIX, THUMBNAIL_URL_PREFIX

COLLECTION_COLUMNS = (
    Collection,
    func.replace(Collection.cover_image_url, IMAGE_URL_PREFIX, THUMBNAIL_URL_PREFIX).label(
        "cover_thumbnail_url"
    ),
)
SELECT_COLLECTIONS = select(*COLLECTION_COLUMNS).order_by(
    col(Collection.sort_order), col(Collection.name)
)
SELECT_ACTIVE_COLLECTIONS = SELECT_COLLECTIONS.where(col(Collection.active))
NEXT_SORT_ORDER = select(func.coalesce(func.max(Collection.sort_order), 0) + 1).scalar_subquery()
UPDATE_SORT_ORDERS = update(Collection).values(
    sort_order=func.array_position(bindparam("collection_ids", type_=ARRAY(Uuid)), Collection.id)
)


async def list_collections(session: AsyncSession, *, is_admin: bool) -> list[CollectionPublic]:
    statement = SELECT_COLLECTIONS if is_admin else SELECT_ACTIVE_COLLECTIONS
    rows = await execute_statement(session, statement)
    return [CollectionPublic.model_validate(row._asdict()) for row in rows]


async def create_collection(
    session: AsyncSession, media_directory: Path, body: CollectionCreate
) -> CollectionPublic:
    await require_stored_cover(media_directory, body.cover_image_url)
    values = body.model_dump(by_alias=False)
    if body.sort_order is None:
        values["sort_order"] = NEXT_SORT_ORDER
    statement = insert(Collection).values(values).returning(*COLLECTION_COLUMNS)
    return CollectionPublic.model_validate(await write_row(session, statement))


async def update_collection(
    session: AsyncSession, media_directory: Path, collection_id: UUID, body: CollectionUpdate
) -> CollectionPublic:
    await require_stored_cover(media_directory, body.cover_image_url)
    # Assigning the id keeps the statement valid when the body is empty.
    statement = (
        update(Collection)
        .where(col(Collection.id) == collection_id)
        .values(id=collection_id, **body.get_changes())
        .returning(*COLLECTION_COLUMNS)
    )
    row = await write_row(session, statement)
    if row is None:
        raise NotFoundError("Collection")
    return CollectionPublic.model_validate(row)


async def reorder_collections(
    session: AsyncSession, collection_ids: list[UUID]
) -> list[CollectionPublic]:
    stored_ids = (await execute_statement(session, select(col(Collection.id)))).scalars()
    if set(stored_ids) != set(collection_ids):
        raise ConflictError("collections_changed", "collectionIds must list every collection")
    statement = UPDATE_SORT_ORDERS.where(col(Collection.id).in_(collection_ids))
    await execute_statement(session, statement, {"collection_ids": collection_ids})
    return await list_collections(session, is_admin=True)


async def require_stored_cover(media_directory: Path, url: str | None) -> None:
    if url:
        await require_stored_images(media_directory, [url], "coverImageUrl")
