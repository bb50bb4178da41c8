"""Calls every route as every kind of caller. A route that is not listed must be admin-only."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute, iter_route_contexts
from httpx import AsyncClient

from karatline.accounts.models import Role
from karatline.application import build_api
from tests.support.users import CreateUser

PUBLIC_ROUTES = {
    "GET /health",
    "GET /media/{file_name}",
    "GET /media/thumbnails/{file_name}",
    "GET /openapi.json",
    "GET /privacy",
    "GET /reset-password",
    "POST /auth/forgot",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/reset",
}
SHARED_ROUTES = {
    "DELETE /me/sessions",
    "DELETE /me/sessions/{session_id}",
    "GET /collections",
    "GET /designs",
    "GET /designs/{design_id}",
    "GET /me",
    "GET /me/data-summary",
    "GET /me/export",
    "GET /me/sessions",
    "GET /notifications",
    "GET /orders",
    "GET /orders/counts",
    "GET /orders/{order_id}",
    "GET /rates",
    "GET /supplier",
    "PATCH /me",
    "PATCH /orders/{order_id}/status",
    "POST /auth/logout",
    "POST /designs/lookup",
    "POST /me/password",
    "POST /notifications/read",
    "POST /search/photo",
}
BUYER_ROUTES = {
    "GET /cart",
    "GET /wishlist",
    "PATCH /cart",
    "PATCH /wishlist",
    "POST /me/deletion",
    "POST /orders",
}

ALL_ROUTES = sorted(
    f"{method} {context.path}"
    for context in iter_route_contexts(build_api().routes)
    if isinstance(context.original_route, APIRoute)
    for method in context.methods or ()
)


def get_allowed_roles(route: str) -> set[Role]:
    if route in SHARED_ROUTES:
        return set(Role)
    return {Role.BUYER if route in BUYER_ROUTES else Role.ADMIN}


async def get_refusal_code(client: AsyncClient, route: str) -> str | None:
    """Return the code of a 401 or 403, or None if the caller got past authorisation."""
    method, path = route.split()
    response = await client.request(method, re.sub(r"{\w+}", str(uuid4()), path))
    return response.json()["code"] if response.status_code in (401, 403) else None


async def test_only_public_routes_accept_anonymous_callers(client: AsyncClient) -> None:
    codes = {route: await get_refusal_code(client, route) for route in ALL_ROUTES}

    assert codes == {
        route: None if route in PUBLIC_ROUTES else "unauthorized" for route in ALL_ROUTES
    }


@pytest.mark.parametrize("role", Role)
async def test_each_route_accepts_only_its_roles(create_user: CreateUser, role: Role) -> None:
    routes = set(ALL_ROUTES) - PUBLIC_ROUTES

    codes = {
        route: await get_refusal_code((await create_user(role)).client, route) for route in routes
    }

    assert codes == {
        route: None if role in get_allowed_roles(route) else "forbidden" for route in routes
    }


@pytest.mark.parametrize("role", Role)
async def test_disabled_account_is_refused_everywhere(create_user: CreateUser, role: Role) -> None:
    client = (await create_user(role, active=False)).client

    codes = {await get_refusal_code(client, route) for route in set(ALL_ROUTES) - PUBLIC_ROUTES}

    assert codes == {"account_disabled"}
