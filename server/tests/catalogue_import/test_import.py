import asyncio
from decimal import Decimal
from typing import Any

import pytest
from httpx import AsyncClient, Response

from karatline.catalogue_import import service
from karatline.catalogue_import.rows import parse_file
from karatline.catalogue_import.schemas import MAX_REPORTED_ERROR_COUNT
from karatline.database import Database
from tests.catalogue_import.support import RING, build_csv, list_designs
from tests.support.catalogue import insert_collection, insert_design
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.images import upload_image
from tests.support.ordering import place_order
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


async def post_file(client: AsyncClient, content: bytes, *, is_dry_run: bool = False) -> Response:
    return await client.post(
        "/designs/import", params={"dryRun": is_dry_run}, files={"file": ("designs.csv", content)}
    )


async def import_rows(admin: SignedInUser, *rows: dict[str, str]) -> Any:
    return (await post_file(admin.client, build_csv(*rows))).json()


async def test_byte_order_mark_crlf_zeros_and_quoted_comma_give_one_intact_design(
    admin: SignedInUser,
) -> None:
    content = (
        b"\xef\xbb\xbfdesignNo,name,category,purity,grossWeight,netWeight,makingCharge\r\n"
        b'00123,"Ring, plain",ring,22K,4.000,4.000,500\r\n'
    )

    await post_file(admin.client, content)

    [design] = await list_designs(admin)
    assert (design["designNo"], design["name"]) == ("00123", "Ring, plain")


async def test_a_row_creates_a_design_and_its_collection(admin: SignedInUser) -> None:
    report = await import_rows(admin, RING)

    [collection] = (await admin.client.get("/collections")).json()
    [design] = await list_designs(admin)
    assert (report["createdCount"], report["newCollections"]) == (1, ["Everyday Gold"])
    assert (collection["name"], collection["designCount"]) == ("Everyday Gold", 1)
    assert design["collectionIds"] == [collection["id"]]
    assert (design["grossWeight"], design["netWeight"], design["sizes"]) == (4.25, 4, ["12", "14"])


async def test_new_designs_are_listed_in_the_order_of_the_file(admin: SignedInUser) -> None:
    design_nos = ["R-3", "R-1", "R-4", "R-2"]

    await import_rows(admin, *(RING | {"designNo": design_no} for design_no in design_nos))

    assert [design["designNo"] for design in await list_designs(admin)] == design_nos


async def test_a_dry_run_reports_the_changes_and_writes_nothing(
    admin: SignedInUser, database: Database
) -> None:
    await insert_design(database, "R-102", name="Old name")
    content = build_csv(RING, RING | {"designNo": "r-102"})

    report = (await post_file(admin.client, content, is_dry_run=True)).json()

    assert (report["createdCount"], report["updatedCount"], report["errors"]) == (1, 1, [])
    assert [design["name"] for design in await list_designs(admin)] == ["Old name"]
    assert (await admin.client.get("/collections")).json() == []


async def test_an_update_keeps_absent_columns_and_empty_required_cells(
    admin: SignedInUser, database: Database
) -> None:
    image_urls = [await upload_image(admin.client)]
    await insert_design(database, sizes=["12"], image_urls=image_urls, active=False)
    [design] = await list_designs(admin)

    await import_rows(admin, {"designNo": "R-101", "name": "", "makingCharge": "650"})

    assert await list_designs(admin) == [design | {"makingCharge": 650}]


async def test_empty_optional_cells_clear_their_fields(admin: SignedInUser) -> None:
    await import_rows(admin, RING | {"stoneDetails": "Ruby"})

    await import_rows(admin, RING | {"collections": "", "sizes": "", "stoneDetails": ""})

    [design] = await list_designs(admin)
    assert (design["collectionIds"], design["sizes"], design["stoneDetails"]) == ([], [], "")


async def test_a_stored_collection_is_matched_in_any_case(
    admin: SignedInUser, database: Database
) -> None:
    collection = await insert_collection(database, "Rings, Bands")

    await import_rows(admin, RING | {"collections": "RINGS, bands"})

    assert (await list_designs(admin))[0]["collectionIds"] == [str(collection.id)]


async def test_a_new_design_without_a_making_type_takes_the_default(admin: SignedInUser) -> None:
    await admin.client.patch("/supplier", json={"defaultMakingType": "perPiece"})

    await import_rows(admin, RING | {"makingType": ""})

    assert (await list_designs(admin))[0]["makingType"] == "perPiece"


@pytest.mark.parametrize(
    ("column", "text", "expected_message"),
    [
        ("designNo", "--", "Use letters and digits"),
        ("name", "", "R-102 is a new design, so it needs: name."),
        ("name", "x" * 121, "Use at most 120 characters."),
        ("collections", "Bridal, Temple", "could be one collection or several"),
        ("collections", "x" * 81, "Use at most 80 characters."),
        ("purity", "24K", "is not one of"),
        ("netWeight", "5", "Net weight cannot be more than gross weight."),
        ("netWeight", "0", "Enter a number above 0."),
        ("netWeight", "3.1234", "Use at most 3 decimal places."),
        ("makingCharge", "9" * 40, "Enter a number of at most 10000000."),
        ("sizes", "x" * 21, "Use at most 20 characters."),
    ],
)
async def test_one_invalid_cell_is_reported_and_nothing_is_written(
    admin: SignedInUser, column: str, text: str, expected_message: str
) -> None:
    report = await import_rows(admin, RING, RING | {"designNo": "R-102", column: text})

    [error] = report["errors"]
    assert (error["row"], error["column"]) == (3, column)
    assert expected_message in error["message"]
    assert await list_designs(admin) == []
    assert (await admin.client.get("/collections")).json() == []


async def test_a_gross_weight_below_the_stored_net_weight_is_an_error(
    admin: SignedInUser, database: Database
) -> None:
    await insert_design(database, net_weight=Decimal(4))

    report = await import_rows(admin, {"designNo": "R-101", "grossWeight": "3"})

    assert [error["column"] for error in report["errors"]] == ["netWeight"]


async def test_the_error_list_is_capped(admin: SignedInUser) -> None:
    rows = (RING | {"designNo": f"R-{index}", "purity": "9K"} for index in range(500))

    report = await import_rows(admin, *rows)

    assert (len(report["errors"]), report["hasMoreErrors"]) == (MAX_REPORTED_ERROR_COUNT, True)


async def test_an_unusable_file_is_a_422_that_names_the_field(admin: SignedInUser) -> None:
    response = await post_file(admin.client, b"sku,title\n1,Ring\n")

    assert response.status_code == 422
    assert "No heading row" in response.json()["fields"]["file"]


async def test_concurrent_imports_of_one_file_create_each_design_once(admin: SignedInUser) -> None:
    reports = await asyncio.gather(import_rows(admin, RING), import_rows(admin, RING))

    assert sorted(report["createdCount"] for report in reports) == [0, 1]


async def test_statements_grow_by_batch_and_not_by_row(
    admin: SignedInUser, record_queries: RecordQueries
) -> None:
    rows = [RING | {"designNo": f"R-{index}"} for index in range(1001)]

    with record_queries() as statements:
        report = await import_rows(admin, *rows)

    assert report["createdCount"] == 1001
    assert len(statements) == 9


async def test_unchanged_rows_are_not_written(
    admin: SignedInUser, record_queries: RecordQueries
) -> None:
    await import_rows(admin, RING)

    with record_queries() as statements:
        await import_rows(admin, RING)

    assert not any("INSERT" in statement for statement in statements)


async def test_the_template_imports_without_errors(admin: SignedInUser) -> None:
    template = await admin.client.get("/designs/import/template")

    report = (await post_file(admin.client, template.content)).json()

    assert template.headers["content-type"].startswith("text/csv")
    assert (report["createdCount"], report["errors"], report["ignoredColumns"]) == (2, [], [])


async def test_design_can_be_ordered_while_an_import_updates_it(
    database: Database, buyer: SignedInUser, design_id: str
) -> None:
    table = parse_file(build_csv({"designNo": "R-101", "makingCharge": "900"}))

    async with database.begin_transaction() as session, asyncio.timeout(TIMEOUT_SECONDS):
        await service.import_designs(session, table, is_dry_run=False)
        order = await place_order(buyer, design_id)

    assert order["totalAmount"] == 52_000
