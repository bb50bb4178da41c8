"""Create or update designs from a parsed file: all rows or none."""

import asyncio
from collections.abc import Iterator, Mapping
from types import MappingProxyType
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ARRAY, Text, any_, bindparam, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.models import Collection, Design
from karatline.catalogue.schemas import DesignCreate
from karatline.catalogue_import.planning import StoredCatalogue, plan_import
from karatline.catalogue_import.rows import DesignTable
from karatline.catalogue_import.schemas import MAX_REPORTED_ERROR_COUNT, ImportReport
from karatline.database import execute_statement
from karatline.errors import ConflictError
from karatline.rates.service import get_supplier

# The driver converts a batch on the event loop, so its size bounds the delay of other requests.
BATCH_SIZE = 1000
NO_IMAGE_URLS: Mapping[str, list[str]] = MappingProxyType({})
FIELD_NAMES = list(DesignCreate.model_fields)

# The lock that the trigger on `designs` takes for every write. Holding it from the first read
# keeps a concurrent edit from being overwritten with the values read before it.
LOCK_DESIGNS = text("SELECT pg_advisory_xact_lock('designs'::regclass::bigint)")
SELECT_STORED_DESIGNS = select(
    *(getattr(Design, name).label(to_camel(name)) for name in FIELD_NAMES)
).where(col(Design.design_no) == any_(bindparam("design_nos", type_=ARRAY(Text))))
# Assigning the unique design_no would lock each row against the foreign keys of carts and orders.
UPDATED_FIELD_NAMES = [name for name in FIELD_NAMES if name != "design_no"]
UPSERT_DESIGNS = text(
    f"""
    INSERT INTO designs (id, created_at, updated_at, {", ".join(FIELD_NAMES)})
    SELECT gen_random_uuid(), created_at, clock_timestamp(), {", ".join(FIELD_NAMES)}
    FROM json_populate_recordset(NULL::designs, CAST(:records AS json))
    ON CONFLICT (design_no) DO UPDATE
    SET {", ".join(f"{name} = excluded.{name}" for name in UPDATED_FIELD_NAMES)}
    """
)


async def import_designs(
    session: AsyncSession,
    table: DesignTable,
    *,
    is_dry_run: bool,
    image_urls: Mapping[str, list[str]] = NO_IMAGE_URLS,
) -> ImportReport:
    """`image_urls` maps a design number to the stored images that replace the design's own."""
    if not is_dry_run:
        await execute_statement(session, LOCK_DESIGNS)
    catalogue = await load_catalogue(session, table.list_design_nos())
    plan = await asyncio.to_thread(plan_import, table.rows, catalogue, image_urls)
    if not plan.errors and not is_dry_run:
        await insert_collections(session, plan.new_collection_ids)
        for records in split_into_batches(plan.records):
            await execute_statement(session, UPSERT_DESIGNS, {"records": f"[{','.join(records)}]"})
    return ImportReport(
        created_count=0 if plan.errors else plan.created_count,
        updated_count=0 if plan.errors else plan.updated_count,
        errors=plan.errors[:MAX_REPORTED_ERROR_COUNT],
        has_more_errors=len(plan.errors) > MAX_REPORTED_ERROR_COUNT,
        new_collections=[] if plan.errors else list(plan.new_collection_ids),
        ignored_columns=table.ignored_columns,
    )


def split_into_batches(items: list[str]) -> Iterator[list[str]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


async def load_catalogue(session: AsyncSession, design_nos: list[str]) -> StoredCatalogue:
    designs: dict[str, dict[str, Any]] = {}
    for batch in split_into_batches(design_nos):
        rows = await execute_statement(session, SELECT_STORED_DESIGNS, {"design_nos": batch})
        designs.update((row.designNo, row._asdict()) for row in rows)
    collections = await execute_statement(session, select(col(Collection.name), col(Collection.id)))
    return StoredCatalogue(
        designs=designs,
        collection_ids={collection.name: collection.id for collection in collections},
        default_making_type=(await get_supplier(session)).default_making_type,
    )


async def insert_collections(session: AsyncSession, ids_by_name: Mapping[str, UUID]) -> None:
    if not ids_by_name:
        return
    last_sort_order = select(func.coalesce(func.max(Collection.sort_order), 0)).scalar_subquery()
    values = [
        {"id": collection_id, "name": name, "sort_order": last_sort_order + offset}
        for offset, (name, collection_id) in enumerate(ids_by_name.items(), start=1)
    ]
    statement = (
        insert(Collection).values(values).on_conflict_do_nothing().returning(col(Collection.id))
    )
    if len((await execute_statement(session, statement)).all()) < len(values):
        raise ConflictError("collections_changed", "A collection was created during the import")
