from karatline.database import Database
from tests.support.catalogue import build_design, insert_design, insert_designs
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


async def look_up(user: SignedInUser, *codes: str, **options: bool) -> list[str | None]:
    response = await user.client.post("/designs/lookup", json={"codes": codes, **options})
    return [result["design"] and result["design"]["designNo"] for result in response.json()]


async def test_each_code_is_answered_in_order(buyer: SignedInUser, database: Database) -> None:
    await insert_design(database)

    assert await look_up(buyer, " r-101\n", "R-999", "", "R-101") == ["R-101", None, None, "R-101"]


async def test_separators_count_unless_ignored(buyer: SignedInUser, database: Database) -> None:
    await insert_design(database)

    assert await look_up(buyer, "r101") == [None]
    assert await look_up(buyer, "r101", "R 101", ignoreSeparators=True) == ["R-101", "R-101"]


async def test_ambiguous_code_matches_only_exactly(buyer: SignedInUser, database: Database) -> None:
    await insert_designs(database, [build_design("R-101"), build_design("R-1-01")])

    assert await look_up(buyer, "r101", "r-101", ignoreSeparators=True) == [None, "R-101"]


async def test_inactive_design_is_hidden_and_not_substituted(
    admin: SignedInUser, buyer: SignedInUser, database: Database
) -> None:
    await insert_designs(database, [build_design("R-101", active=False), build_design("R-1-01")])

    assert await look_up(buyer, "R-101", ignoreSeparators=True) == [None]
    assert await look_up(admin, "R-101") == ["R-101"]


async def test_full_batch_takes_one_query_after_authentication(
    buyer: SignedInUser, record_queries: RecordQueries
) -> None:
    with record_queries() as statements:
        results = await look_up(buyer, *(f"R-{index}" for index in range(500)))

    assert (len(results), len(statements)) == (500, 2)


async def test_oversized_batch_is_refused(buyer: SignedInUser) -> None:
    response = await buyer.client.post("/designs/lookup", json={"codes": ["R-101"] * 501})

    assert "500" in response.json()["fields"]["codes"]
