"""Who may call the endpoints of the catalogue, its media and its rates."""

from uuid import uuid4

import pytest
from httpx import AsyncClient

from tests.support.users import SignedInUser

ADMIN_REQUESTS = [
    ("POST", "/designs"),
    ("PATCH", "/designs/{id}"),
    ("POST", "/collections"),
    ("PATCH", "/collections/{id}"),
    ("PUT", "/collection-order"),
    ("POST", "/media"),
    ("PUT", "/rates/22K"),
    ("GET", "/rate-changes"),
    ("PATCH", "/supplier"),
]
SHARED_REQUESTS = [
    ("GET", "/designs"),
    ("GET", "/designs/{id}"),
    ("POST", "/designs/lookup"),
    ("GET", "/collections"),
    ("GET", "/rates"),
    ("GET", "/supplier"),
]


@pytest.mark.parametrize(("method", "path"), ADMIN_REQUESTS + SHARED_REQUESTS)
async def test_request_without_token_is_unauthorized(
    client: AsyncClient, method: str, path: str
) -> None:
    assert (await client.request(method, path.format(id=uuid4()), json={})).status_code == 401


@pytest.mark.parametrize(("method", "path"), ADMIN_REQUESTS)
async def test_admin_request_is_forbidden_to_buyers(
    buyer: SignedInUser, method: str, path: str
) -> None:
    assert (await buyer.client.request(method, path.format(id=uuid4()), json={})).status_code == 403
