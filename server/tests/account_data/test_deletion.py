import asyncio

import psycopg
import pytest
from httpx import AsyncClient, Response
from psycopg import sql

from karatline.account_data.commands import erase_buyer_by_email
from karatline.errors import NotFoundError
from karatline.settings import Settings
from tests.account_data.history import PERSONAL_VALUES
from tests.support.ordering import build_edit, edit_cart, get_cart, place_order, submit_order
from tests.support.users import PASSWORD, SignedInUser, log_in


async def delete_account(user: SignedInUser, password: str = PASSWORD) -> Response:
    return await user.client.post("/me/deletion", json={"password": password})


def dump_database(database_url: str) -> dict[str, str]:
    """Return the text of every row of every table, by table name."""
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        select_rows = sql.SQL("SELECT row_to_json(t)::text FROM {} AS t")
        return {
            name: "\n".join(
                row for (row,) in connection.execute(select_rows.format(sql.Identifier(name)))
            )
            for (name,) in tables.fetchall()
        }


def find_personal_values(database_url: str) -> list[str]:
    dump = "\n".join(dump_database(database_url).values())
    return [value for value in PERSONAL_VALUES if value in dump]


async def test_dump_after_deletion_holds_no_contact_detail_or_free_text(
    active_buyer: SignedInUser, database_url: str
) -> None:
    assert find_personal_values(database_url) == PERSONAL_VALUES

    response = await delete_account(active_buyer)

    assert response.status_code == 204
    assert find_personal_values(database_url) == []


async def test_only_order_records_still_refer_to_the_buyer(
    active_buyer: SignedInUser, database_url: str
) -> None:
    await delete_account(active_buyer)

    dump = dump_database(database_url)
    table_names = {name for name, rows in dump.items() if str(active_buyer.id) in rows}
    assert table_names == {"users", "orders", "order_status_changes", "notifications"}
    assert dump["throttled_attempts"] == ""
    assert active_buyer.user.password_hash not in dump["users"]


async def test_supplier_keeps_the_figures_business_name_and_tax_id(
    active_buyer: SignedInUser, admin: SignedInUser
) -> None:
    await delete_account(active_buyer)

    summary = (await admin.client.get("/orders", params={"status": "Delivered"})).json()["items"][0]
    order = (await admin.client.get(f"/orders/{summary['id']}")).json()
    assert (order["totalAmount"], order["lines"][0]["qty"]) == (52000, 2)
    assert order["buyer"]["businessName"] == active_buyer.user.business_name
    assert order["buyer"]["taxId"] == active_buyer.user.tax_id


async def test_deleted_buyer_is_signed_out_and_unknown(
    active_buyer: SignedInUser, admin: SignedInUser, client: AsyncClient
) -> None:
    await delete_account(active_buyer)

    path = f"/buyers/{active_buyer.id}"
    assert (await active_buyer.client.get("/me")).status_code == 401
    assert (await log_in(client, active_buyer.user.email)).status_code == 401
    assert (await admin.client.patch(path, json={"active": True})).status_code == 404
    assert (await admin.client.get("/buyers")).json()["items"] == []


async def test_other_buyers_are_untouched(
    active_buyer: SignedInUser, other_buyer: SignedInUser, database_url: str
) -> None:
    expected = (await active_buyer.client.get("/me/export")).json()

    await delete_account(other_buyer)

    export = (await active_buyer.client.get("/me/export")).json()
    assert export | {"exportedAt": None} == expected | {"exportedAt": None}


async def test_wrong_password_deletes_nothing(
    active_buyer: SignedInUser, database_url: str
) -> None:
    response = await delete_account(active_buyer, "wrong")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["password"])
    assert find_personal_values(database_url) == PERSONAL_VALUES


async def test_open_order_refuses_deletion(buyer: SignedInUser, design_id: str) -> None:
    await place_order(buyer, design_id)

    response = await delete_account(buyer)

    assert (response.status_code, response.json()["code"]) == (409, "orders_open")
    assert (await buyer.client.get("/me")).status_code == 200


async def test_deletion_and_a_parallel_order_never_both_succeed(
    buyer: SignedInUser, design_id: str
) -> None:
    await edit_cart(buyer, build_edit(design_id, qty=1))
    revision = (await get_cart(buyer))["revision"]

    responses = await asyncio.gather(delete_account(buyer), submit_order(buyer, revision))

    assert [response.status_code for response in responses] in ([204, 401], [409, 201])


async def test_command_erases_a_buyer_by_email(
    active_buyer: SignedInUser, settings: Settings
) -> None:
    await erase_buyer_by_email(settings, active_buyer.user.email)

    assert find_personal_values(settings.database_url) == []


async def test_admin_cannot_be_deleted(admin: SignedInUser, settings: Settings) -> None:
    assert (await delete_account(admin)).status_code == 403
    with pytest.raises(NotFoundError):
        await erase_buyer_by_email(settings, admin.user.email)
