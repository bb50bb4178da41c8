from tests.account_data.history import LINE_REMARK, PERSONAL_VALUES, STAFF_REMARK
from tests.support.ordering import place_order
from tests.support.recorders import RecordQueries
from tests.support.users import SignedInUser


async def test_export_holds_every_personal_value_and_no_secret(active_buyer: SignedInUser) -> None:
    response = await active_buyer.client.get("/me/export")

    assert [value for value in PERSONAL_VALUES if value not in response.text] == []
    assert active_buyer.user.password_hash not in response.text
    assert "Digest" not in response.text
    assert len(response.json()["throttledAttempts"]) == 2


async def test_orders_are_exported_with_their_lines_and_history(active_buyer: SignedInUser) -> None:
    delivered, cancelled = (await active_buyer.client.get("/me/export")).json()["orders"]

    [line] = delivered["lines"]
    assert (line["designNo"], line["lineAmount"], line["remark"]) == ("R-101", 52000, LINE_REMARK)
    assert [entry["status"] for entry in cancelled["statusHistory"]] == ["Placed", "Cancelled"]


async def test_export_holds_nothing_of_another_buyer(
    active_buyer: SignedInUser, other_buyer: SignedInUser
) -> None:
    export = (await other_buyer.client.get("/me/export")).json()

    assert [name for name, value in export.items() if value] == [
        "exportedAt",
        "profile",
        "sessions",
    ]
    assert len(export["sessions"]) == 1


async def test_admin_export_holds_what_they_authored(
    active_buyer: SignedInUser, admin: SignedInUser
) -> None:
    export = (await admin.client.get("/me/export")).json()

    assert [change["ratePerGram"] for change in export["rateChanges"]] == [6000]
    assert [change["remark"] for change in export["statusChanges"]] == [STAFF_REMARK] * 4
    assert export["orders"] == []


async def test_summary_counts_own_rows_in_one_statement(
    active_buyer: SignedInUser,
    other_buyer: SignedInUser,
    design_id: str,
    record_queries: RecordQueries,
) -> None:
    await place_order(other_buyer, design_id)
    await place_order(active_buyer, design_id)

    with record_queries() as statements:
        summary = (await active_buyer.client.get("/me/data-summary")).json()

    expected = {
        "wishlistCount": 1,
        "cartLineCount": 0,
        "orderCount": 3,
        "openOrderCount": 1,
        "deviceCount": 2,
    }
    assert {name: summary[name] for name in expected} == expected
    assert len(statements) == 2
