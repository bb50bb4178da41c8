from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from karatline.accounts.models import Role
from karatline.auth.dependencies import CurrentAdmin, CurrentUser
from karatline.catalogue import collections, designs, lookup, search
from karatline.catalogue.models import Category
from karatline.catalogue.queries import DesignFilters
from karatline.catalogue.schemas import (
    CollectionCreate,
    CollectionOrder,
    CollectionPublic,
    CollectionUpdate,
    DesignCreate,
    DesignLookup,
    DesignLookupResult,
    DesignPage,
    DesignPublic,
    DesignSort,
    DesignUpdate,
)
from karatline.database import SessionDep
from karatline.pagination import PageDep
from karatline.rates.models import Purity
from karatline.schemas import Text
from karatline.settings import SettingsDep

router = APIRouter()


@router.get("/designs", tags=["designs"])
async def list_designs(
    session: SessionDep,
    user: CurrentUser,
    page: PageDep,
    q: Annotated[Text, Query(max_length=120)] = "",
    collection_id: Annotated[UUID | None, Query(alias="collectionId")] = None,
    category: Category | None = None,
    purity: Purity | None = None,
    is_new_arrival: Annotated[bool | None, Query(alias="isNewArrival")] = None,
    active: bool | None = None,
    sort: DesignSort = DesignSort.NEWEST,
) -> DesignPage:
    """With `q`, the order is by relevance and `sort` is ignored. Buyers get active designs only."""
    is_admin = user.role is Role.ADMIN
    filters = DesignFilters(is_admin, collection_id, category, purity, is_new_arrival, active)
    if q:
        return await search.search_designs(session, q, filters, page)
    return await designs.list_designs(session, filters, sort, page)


@router.get("/designs/{design_id}", tags=["designs"])
async def get_design(session: SessionDep, user: CurrentUser, design_id: UUID) -> DesignPublic:
    return await designs.get_design(session, design_id, is_admin=user.role is Role.ADMIN)


@router.post("/designs/lookup", tags=["lookup"])
async def lookup_designs(
    session: SessionDep, user: CurrentUser, body: DesignLookup
) -> list[DesignLookupResult]:
    """One result for each code, in order. `code` is returned trimmed and in upper case."""
    return await lookup.lookup_designs(session, body, is_admin=user.role is Role.ADMIN)


@router.post("/designs", tags=["designs", "collections"], status_code=201)
async def create_design(
    session: SessionDep, settings: SettingsDep, _admin: CurrentAdmin, body: DesignCreate
) -> DesignPublic:
    return await designs.create_design(session, settings.media_directory, body)


@router.patch("/designs/{design_id}", tags=["designs", "collections"])
async def update_design(
    session: SessionDep,
    settings: SettingsDep,
    _admin: CurrentAdmin,
    design_id: UUID,
    body: DesignUpdate,
) -> DesignPublic:
    return await designs.update_design(session, settings.media_directory, design_id, body)


@router.get("/collections", tags=["collections"])
async def list_collections(session: SessionDep, user: CurrentUser) -> list[CollectionPublic]:
    """Buyers get active collections only."""
    return await collections.list_collections(session, is_admin=user.role is Role.ADMIN)


@router.post("/collections", tags=["collections"], status_code=201)
async def create_collection(
    session: SessionDep, settings: SettingsDep, _admin: CurrentAdmin, body: CollectionCreate
) -> CollectionPublic:
    return await collections.create_collection(session, settings.media_directory, body)


@router.patch("/collections/{collection_id}", tags=["collections"])
async def update_collection(
    session: SessionDep,
    settings: SettingsDep,
    _admin: CurrentAdmin,
    collection_id: UUID,
    body: CollectionUpdate,
) -> CollectionPublic:
    return await collections.update_collection(
        session, settings.media_directory, collection_id, body
    )


@router.put("/collection-order", tags=["collections"])
async def reorder_collections(
    session: SessionDep, _admin: CurrentAdmin, body: CollectionOrder
) -> list[CollectionPublic]:
    return await collections.reorder_collections(session, body.collection_ids)
