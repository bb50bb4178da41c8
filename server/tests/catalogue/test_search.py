import pytest

from karatline.catalogue.models import Category
from karatline.catalogue.search_query import MAX_COMPLETION_COUNT, MAX_MATCHING_KEY_COUNT
from karatline.catalogue.search_tiers import RECENT_DESIGN_COUNT
from karatline.database import Database
from karatline.pagination import encode_cursor
from tests.catalogue.support import list_design_numbers
from tests.support.catalogue import build_design, insert_design, insert_designs
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


@pytest.mark.parametrize("query", ["r-10", "r101", "R 101", "101", "10"])
async def test_shortest_matching_number_comes_first(
    buyer: SignedInUser, database: Database, query: str
) -> None:
    numbers = [*range(1000, 1120), 101]
    await insert_designs(database, [build_design(f"R-{number}") for number in numbers])

    response = await buyer.client.get("/designs", params={"q": query})

    assert response.json()["items"][0]["designNo"] == "R-101"


@pytest.mark.parametrize("query", ["kt-ins114", "ins114", "114 dre", "KTINS114DRE"])
async def test_number_matches_whatever_its_separators(
    buyer: SignedInUser, database: Database, query: str
) -> None:
    await insert_design(database, "KT-INS114-DRE")

    assert await list_design_numbers(buyer.client, q=query) == ["KT-INS114-DRE"]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Tara Six-Prong Solitaire", "sol tar"),
        ("Tara Six-Prong Solitaire", "PRONG"),
        ("Pavé Éternité Ring", "pave eternite"),
        ("Pave Ring", "pavé"),
        ("Straße Ørering", "strasse orering"),
        ("Men\u2019s Signet", "mens"),
        ("Mens Signet", "men's"),
        ("Ring <5g> A", "5g"),
        ("लक्ष्मी मंगलसूत्र", "मंगल लक्ष्"),
        ("தங்க மோதிரம்", "மோதி"),
        ("Золотое Кольцо", "коль"),
        ("خاتم ذهب", "ذه"),
        ("黄金戒指", "戒指"),
    ],
)
async def test_name_matches_by_word_prefix(
    buyer: SignedInUser, database: Database, name: str, query: str
) -> None:
    await insert_designs(database, [build_design("X-1", name=name), build_design("X-2")])

    assert await list_design_numbers(buyer.client, q=query) == ["X-1"]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Tara Solitaire", "solitare"),
        ("Tara Solitaire", "sollitaire"),
        ("Tara Solitaire", "zolitaire"),
        ("Tara Solitaire", "soltia"),
        ("Halo Ring", "rnig"),
        ("Halo Ring", "ha rng"),
        ("Золотое Кольцо", "кальцо"),
    ],
)
async def test_name_matches_with_one_typing_error(
    buyer: SignedInUser, database: Database, name: str, query: str
) -> None:
    await insert_designs(database, [build_design("X-1", name=name), build_design("X-2")])

    assert await list_design_numbers(buyer.client, q=query) == ["X-1"]


async def test_spelling_is_not_corrected_when_a_name_matches(
    buyer: SignedInUser, database: Database
) -> None:
    await insert_design(database, "X-1", name="Halo Ring")
    await insert_design(database, "X-2", name="King Chain")

    assert await list_design_numbers(buyer.client, q="ring", limit=1) == ["X-1"]


@pytest.mark.parametrize(
    "query", ["a & b", "%", "_", "\\", "'", "':* | !z", "(((", "r%", "R-102", "clssac", "ﷺ" * 120]
)
async def test_operators_and_near_misses_match_nothing(
    buyer: SignedInUser, database: Database, query: str
) -> None:
    await insert_design(database, "X-101")

    assert await list_design_numbers(buyer.client, q=query) == []


@pytest.mark.parametrize("limit", [1, 2, 3, 4, 24])
async def test_pages_cross_the_tiers_without_repeats(
    buyer: SignedInUser, database: Database, limit: int
) -> None:
    for design_no in ["X-1", "X-2", "A-HALO-22", "A-HALO-3", "HALO-10", "HALO-9"]:
        await insert_design(database, design_no, name="Halo Ring")

    listed = await list_design_numbers(buyer.client, q="halo", limit=limit)

    assert listed == ["HALO-9", "HALO-10", "A-HALO-3", "A-HALO-22", "X-2", "X-1"]


async def test_pages_continue_from_the_recent_designs_into_the_older(
    buyer: SignedInUser, database: Database
) -> None:
    designs = [
        build_design(f"X-{index}", name="Plain Band" if index % 50 else "Halo Ring")
        for index in range(RECENT_DESIGN_COUNT + 300)
    ]
    await insert_designs(database, designs)

    expected = [design.design_no for design in reversed(designs[::50])]
    assert await list_design_numbers(buyer.client, q="halo", limit=7) == expected


async def test_corrected_results_are_paged(buyer: SignedInUser, database: Database) -> None:
    for design_no in ["X-1", "X-2", "X-3"]:
        await insert_design(database, design_no)

    assert await list_design_numbers(buyer.client, q="clasic", limit=2) == ["X-3", "X-2", "X-1"]


@pytest.mark.parametrize("query", ["x-1", "101", "court", "cuort"])
async def test_every_tier_applies_the_filters(
    buyer: SignedInUser, database: Database, query: str
) -> None:
    await insert_design(database, "X-1010")
    await insert_design(database, "X-1011", active=False)
    await insert_design(database, "X-1012", category=Category.BANGLE)

    assert await list_design_numbers(buyer.client, q=query, category="ring") == ["X-1010"]


async def test_renamed_design_is_found_by_its_new_name_only(
    admin: SignedInUser, database: Database
) -> None:
    design = await insert_design(database)

    await admin.client.patch(f"/designs/{design.id}", json={"name": "Lotus Pendant"})

    assert await list_design_numbers(admin.client, q="lotos") == ["R-101"]
    assert await list_design_numbers(admin.client, q="court") == []


@pytest.mark.parametrize("cursor", ["?", encode_cursor(9, ""), encode_cursor(0, "x")])
async def test_invalid_cursor_is_refused(buyer: SignedInUser, cursor: str) -> None:
    response = await buyer.client.get("/designs", params={"q": "ring", "cursor": cursor})

    assert list(response.json()["fields"]) == ["cursor"]


async def test_later_tiers_are_not_read_once_the_page_is_full(
    buyer: SignedInUser, database: Database, record_queries: RecordQueries
) -> None:
    await insert_designs(database, [build_design(f"R-{index}") for index in range(100, 130)])

    with record_queries() as statements:
        await buyer.client.get("/designs", params={"q": "r-1"})

    assert len(statements) == 3


async def test_search_by_name_skips_the_number_tiers(
    buyer: SignedInUser, database: Database, record_queries: RecordQueries
) -> None:
    await insert_design(database)

    with record_queries() as statements:
        await buyer.client.get("/designs", params={"q": "court"})

    assert len(statements) == 4


async def test_whole_number_reads_only_the_prefix_tier(
    buyer: SignedInUser, database: Database, record_queries: RecordQueries
) -> None:
    await insert_design(database)

    with record_queries() as statements:
        assert await list_design_numbers(buyer.client, q="r-101") == ["R-101"]

    assert len(statements) == 3


@pytest.mark.parametrize("word_count", [MAX_COMPLETION_COUNT, MAX_COMPLETION_COUNT + 2])
async def test_prefix_matches_each_word_that_completes_it(
    buyer: SignedInUser, database: Database, word_count: int
) -> None:
    designs = [build_design(f"X-{index}", name=f"Halo{index} Ring") for index in range(word_count)]
    await insert_designs(database, designs)

    assert len(await list_design_numbers(buyer.client, q="halo ring")) == word_count


async def test_number_substring_is_found_behind_many_prefix_matches(
    buyer: SignedInUser, database: Database
) -> None:
    design_nos = [*(f"ABC-{index}" for index in range(MAX_MATCHING_KEY_COUNT + 1)), "X-ABC"]
    await insert_designs(database, [build_design(design_no) for design_no in design_nos])

    assert await list_design_numbers(buyer.client, q="abc") == design_nos
