from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request, UploadFile

from karatline.auth.dependencies import CurrentUser
from karatline.database import SessionDep
from karatline.media.service import read_upload
from karatline.photo_search.schemas import PhotoMatch
from karatline.photo_search.service import PhotoSearch


@asynccontextmanager
async def run_photo_search(app: FastAPI) -> AsyncIterator[None]:
    app.state.photo_search = photo_search = PhotoSearch(app.state.settings)
    async with photo_search.run_indexing():
        yield


router = APIRouter(tags=["photoSearch"], lifespan=run_photo_search)


@router.post("/search/photo")
async def search_by_photo(
    request: Request, file: UploadFile, _user: CurrentUser, session: SessionDep
) -> list[PhotoMatch]:
    """Return the active designs that look most like the photo, which is not stored."""
    # Searches wait for one another, and must not hold the shared pool's connections meanwhile.
    await session.close()
    photo_search: PhotoSearch = request.app.state.photo_search
    return await photo_search.find_matches(await read_upload(file))
