"""Arranges rates, collections and designs. The default design is R-101 of the specification."""

from decimal import Decimal
from typing import Any

from karatline.catalogue.models import Category, Collection, Design
from karatline.database import Database
from karatline.rates.models import MakingType, MetalRate, Purity


def build_design(design_no: str = "R-101", **fields: Any) -> Design:
    net_weight = fields.get("net_weight", Decimal("4.000"))
    defaults = {
        "name": "Classic Court Band",
        "category": Category.RING,
        "purity": Purity.GOLD_22K,
        "gross_weight": net_weight,
        "net_weight": net_weight,
        "making_charge": Decimal(500),
        "making_type": MakingType.PER_GRAM,
    }
    return Design(design_no=design_no, **defaults | fields)


async def insert_designs(database: Database, designs: list[Design]) -> list[Design]:
    async with database.begin_transaction() as session:
        session.add_all(designs)
    return designs


async def insert_design(database: Database, design_no: str = "R-101", **fields: Any) -> Design:
    (design,) = await insert_designs(database, [build_design(design_no, **fields)])
    return design


async def insert_collection(
    database: Database, name: str = "Everyday Gold", **fields: Any
) -> Collection:
    collection = Collection(name=name, **fields)
    async with database.begin_transaction() as session:
        session.add(collection)
    return collection


async def store_rate(
    database: Database, rate_per_gram: Decimal | int = 6000, purity: Purity = Purity.GOLD_22K
) -> None:
    async with database.begin_transaction() as session:
        await session.merge(MetalRate(purity=purity, rate_per_gram=Decimal(rate_per_gram)))
