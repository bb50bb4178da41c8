import re

import pytest
from httpx import AsyncClient


@pytest.mark.parametrize("path", ["/privacy", "/reset-password"])
async def test_page_is_public_and_its_assets_load(client: AsyncClient, path: str) -> None:
    page = await client.get(path)

    asset_paths = re.findall(r'"(static/[^"]+)"', page.text)
    assert "default-src 'self'" in page.headers["Content-Security-Policy"]
    assert {(await client.get(f"/{item}")).status_code for item in asset_paths} == {200}
