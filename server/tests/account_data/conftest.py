import pytest
from httpx import AsyncClient

from tests.account_data.history import CONTACT_FIELDS, create_history
from tests.support.users import CreateUser, SignedInUser


@pytest.fixture
async def active_buyer(
    create_user: CreateUser, client: AsyncClient, admin: SignedInUser, design_id: str
) -> SignedInUser:
    """A buyer with rows in every table, and no open order."""
    buyer = await create_user(tax_id="27AAPFU0939F1ZV", **CONTACT_FIELDS)
    await create_history(client, buyer, admin, design_id)
    return buyer
