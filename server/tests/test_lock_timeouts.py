"""A process that stops inside a transaction must not block a buyer, or a pool, for good."""

import asyncio

import pytest
from fastapi import FastAPI

from karatline import database as database_module
from karatline.cart.service import lock_buyer
from karatline.database import Database, begin_command_transaction
from karatline.settings import Settings
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.ordering import build_edit, edit_cart, send_edits
from tests.support.users import SignedInUser


async def test_request_stops_waiting_for_a_lock(
    monkeypatch: pytest.MonkeyPatch, app: FastAPI, settings: Settings, buyer: SignedInUser
) -> None:
    async with begin_command_transaction(settings) as frozen_session:
        await lock_buyer(frozen_session, buyer.id)
        await app.state.database.close()
        monkeypatch.setattr(database_module, "LOCK_TIMEOUT", "10ms")
        app.state.database = Database(settings)

        async with asyncio.timeout(TIMEOUT_SECONDS):
            response = await send_edits(buyer, "/cart")

    assert response.status_code == 503


async def test_abandoned_transaction_releases_its_lock_and_fails(
    monkeypatch: pytest.MonkeyPatch,
    app: FastAPI,
    settings: Settings,
    buyer: SignedInUser,
    design_id: str,
) -> None:
    monkeypatch.setattr(database_module, "IDLE_TRANSACTION_TIMEOUT", "500ms")
    carts = []

    @app.post("/frozen")
    async def freeze_until_cart_is_edited() -> None:
        async with begin_command_transaction(settings) as frozen_session:
            await lock_buyer(frozen_session, buyer.id)
            carts.append(await edit_cart(buyer, build_edit(design_id, qty=1)))

    response = await buyer.client.post("/frozen")

    assert [cart["totalPieces"] for cart in carts] == [1]
    assert response.status_code == 503
