import re

import pytest
from httpx import AsyncClient

from tests.support.users import SignedInUser


@pytest.mark.parametrize("path", ["/privacy", "/reset-password"])
async def test_page_is_public_and_its_assets_load(client: AsyncClient, path: str) -> None:
    page = await client.get(path)

    asset_paths = re.findall(r'"(static/[^"]+)"', page.text)
    assert "default-src 'self'" in page.headers["Content-Security-Policy"]
    assert {(await client.get(f"/{item}")).status_code for item in asset_paths} == {200}


async def test_privacy_page_names_the_supplier_as_text_and_how_to_ask_for_deletion(
    client: AsyncClient, admin: SignedInUser
) -> None:
    await admin.client.patch(
        "/supplier", json={"name": "Soni <b> & Co", "phone": "+91 98200 12345"}
    )

    page = await client.get("/privacy")

    assert "Soni &lt;b&gt; &amp; Co runs Karatline" in page.text
    assert 'href="tel:+919820012345"' in page.text
