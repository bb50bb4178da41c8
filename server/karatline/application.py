"""Assembles the API from the domains' routers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from karatline.account_data.router import router as account_data_router
from karatline.accounts.router import router as accounts_router
from karatline.auth.router import router as auth_router
from karatline.body_limit import MAX_FORM_PART_COUNT, BodyLimitMiddleware
from karatline.cache_control import NoStoreMiddleware
from karatline.cart.router import router as cart_router
from karatline.catalogue.router import router as catalogue_router
from karatline.catalogue_import.router import router as catalogue_import_router
from karatline.database import Database
from karatline.errors import ERROR_RESPONSES, add_error_handlers
from karatline.health import router as health_router
from karatline.mail import Mailer
from karatline.media.router import router as media_router
from karatline.notifications.router import router as notifications_router
from karatline.orders.router import router as orders_router
from karatline.overview.router import router as overview_router
from karatline.pages.router import router as pages_router
from karatline.photo_search.router import router as photo_search_router
from karatline.rates.router import router as rates_router
from karatline.settings import Settings
from karatline.wishlist.router import router as wishlist_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    catalogue_router,
    media_router,
    cart_router,
    orders_router,
    notifications_router,
    wishlist_router,
    rates_router,
    auth_router,
    accounts_router,
    account_data_router,
    photo_search_router,
    catalogue_import_router,
    overview_router,
    health_router,
    pages_router,
)


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.database.close()


def build_api() -> FastAPI:
    """Return the routes and handlers without settings, which suffices for the OpenAPI document."""
    app = FastAPI(
        title="Karatline",
        version="1.0.0",
        lifespan=close_database_on_shutdown,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third party.
        docs=None,
        # Each part can keep 1 MB in memory, and the default allows 2,000 parts.
        form_limits={"max_files": MAX_FORM_PART_COUNT, "max_fields": MAX_FORM_PART_COUNT},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.database = Database(settings)
    app.state.mailer = mailer
    return app
