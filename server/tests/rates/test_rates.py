import asyncio
from typing import Any

import pytest
from httpx import Response

from tests.support.users import SignedInUser


async def put_rate(admin: SignedInUser, rate: Any, purity: str = "22K") -> Response:
    return await admin.client.put(f"/rates/{purity}", json={"ratePerGram": rate})


async def list_rates(user: SignedInUser, path: str = "/rates") -> list[tuple[str, float]]:
    return [(item["purity"], item["ratePerGram"]) for item in (await user.client.get(path)).json()]


async def test_installation_starts_without_rates(buyer: SignedInUser) -> None:
    assert await list_rates(buyer) == []


async def test_buyer_sees_the_latest_rate_of_each_purity(
    admin: SignedInUser, buyer: SignedInUser
) -> None:
    await put_rate(admin, 92.35, "925")
    await put_rate(admin, 6000)
    await put_rate(admin, 6100)

    assert await list_rates(buyer) == [("22K", 6100), ("925", 92.35)]


async def test_saving_the_same_rate_renews_its_date(admin: SignedInUser) -> None:
    first, second = [(await put_rate(admin, 6000)).json() for _ in range(2)]

    assert second["updatedAt"] > first["updatedAt"]


async def test_change_is_recorded_with_its_author(admin: SignedInUser) -> None:
    rate = (await put_rate(admin, 6000)).json()

    (change,) = (await admin.client.get("/rate-changes")).json()

    assert (change["changedBy"], change["changedAt"]) == ("Arjun Mehta", rate["updatedAt"])


async def test_history_holds_the_last_ten_changes_of_each_purity(admin: SignedInUser) -> None:
    await put_rate(admin, 90, "925")
    for rate in range(1, 13):
        await put_rate(admin, rate)

    expected = [*(("22K", rate) for rate in range(12, 2, -1)), ("925", 90)]
    assert await list_rates(admin, "/rate-changes") == expected


async def test_newest_change_is_the_rate_after_concurrent_updates(admin: SignedInUser) -> None:
    await asyncio.gather(*(put_rate(admin, rate) for rate in range(6000, 6008)))

    assert await list_rates(admin) == (await list_rates(admin, "/rate-changes"))[:1]


@pytest.mark.parametrize("rate", [0, -1, 6000.001, 1e12, "NaN", None])
async def test_invalid_rate_is_refused(admin: SignedInUser, rate: Any) -> None:
    response = await put_rate(admin, rate)

    assert list(response.json()["fields"]) == ["ratePerGram"]
    assert await list_rates(admin, "/rate-changes") == []
