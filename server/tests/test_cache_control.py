from tests.support.images import upload_image
from tests.support.users import SignedInUser


async def test_account_data_is_not_stored_by_caches(buyer: SignedInUser) -> None:
    response = await buyer.client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"


async def test_images_stay_cacheable(admin: SignedInUser) -> None:
    response = await admin.client.get(await upload_image(admin.client))

    assert "no-store" not in response.headers["Cache-Control"]
