"""Load the test logins and the sample catalogue into a migrated development database.

Run it with the server's environment. It does nothing once the database has an account.
"""

import asyncio
import csv
import json
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

import typer
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.buyers import create_buyer
from karatline.accounts.models import User
from karatline.accounts.schemas import AdminCreate, BuyerCreate
from karatline.accounts.service import create_admin
from karatline.catalogue.collections import create_collection
from karatline.catalogue.schemas import CollectionCreate
from karatline.catalogue_import.images import match_images, store_design_images, store_image_file
from karatline.catalogue_import.rows import parse_file
from karatline.catalogue_import.service import import_designs
from karatline.database import begin_command_transaction
from karatline.rates.models import Purity
from karatline.rates.schemas import SupplierUpdate
from karatline.rates.service import set_rate, update_supplier
from karatline.settings import Settings, load_settings

DEV_DIRECTORY = Path(__file__).parents[1]
CATALOGUE_DIRECTORY = DEV_DIRECTORY / "sample-catalogue"
LOGINS = json.loads((DEV_DIRECTORY / "test-logins.json").read_text(encoding="utf-8"))
SUPPLIER = SupplierUpdate(name="Soni Gold Works", phone="+91 98190 24680")
RATES_PER_GRAM = {"22K": 6000, "18K": 4910, "14K": 3820, "925": 92}


async def load_admin(session: AsyncSession, login: dict[str, Any]) -> User:
    body = AdminCreate(email=login["email"], name=login["contactName"], password=login["password"])
    return await create_admin(session, body)


async def load_buyer(session: AsyncSession, login: dict[str, Any]) -> None:
    body = BuyerCreate.model_validate(login | {"temporaryPassword": login["password"]})
    buyer = await create_buyer(session, body)
    buyer.must_change_password = False


async def load_supplier(session: AsyncSession, admin_id: UUID) -> None:
    await update_supplier(session, SUPPLIER)
    for purity, rate_per_gram in RATES_PER_GRAM.items():
        await set_rate(session, Purity(purity), Decimal(rate_per_gram), admin_id)


async def load_collections(session: AsyncSession, media_directory: Path) -> None:
    lines = (CATALOGUE_DIRECTORY / "collections.csv").read_text(encoding="utf-8").splitlines()
    for row in csv.DictReader(lines):
        cover_path = CATALOGUE_DIRECTORY / "covers" / row["cover"]
        cover_url = await store_image_file(media_directory, cover_path)
        body = CollectionCreate.model_validate(row | {"coverImageUrl": cover_url})
        await create_collection(session, media_directory, body)


async def load_designs(session: AsyncSession, media_directory: Path) -> None:
    table = parse_file((CATALOGUE_DIRECTORY / "designs.csv").read_bytes())
    matches = match_images(CATALOGUE_DIRECTORY / "images", table.list_design_nos())
    image_urls = await store_design_images(media_directory, matches.paths_by_design_no)
    report = await import_designs(session, table, is_dry_run=False, image_urls=image_urls)
    if report.errors:
        raise ValueError(f"designs.csv is invalid: {report.errors}")


async def seed_database(settings: Settings, *, is_empty: bool) -> None:
    async with begin_command_transaction(settings) as session:
        if (await session.exec(select(User.id).limit(1))).first():
            return
        admin = await load_admin(session, LOGINS["admin"])
        if is_empty:
            return
        for login in LOGINS["buyers"]:
            await load_buyer(session, login)
        await load_supplier(session, admin.id)
        await load_collections(session, settings.media_directory)
        await load_designs(session, settings.media_directory)


def main(
    is_empty: Annotated[bool, typer.Option("--empty", help="Create only the admin.")] = False,
) -> None:
    asyncio.run(seed_database(load_settings(Settings), is_empty=is_empty))


if __name__ == "__main__":
    typer.run(main)
