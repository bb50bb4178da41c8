from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.accounts.models import User
from karatline.database import execute_statement
from karatline.rates.models import MetalRate, Purity, RateChange, SupplierSettings
from karatline.rates.schemas import RateChangePublic, RatePublic, Supplier, SupplierUpdate

RECENT_CHANGE_COUNT = 10

SELECT_RATES = select(MetalRate).order_by(col(MetalRate.purity))
SELECT_SUPPLIER = select(SupplierSettings)

RECENT_CHANGES = union_all(
    *(
        select(RateChange)
        .where(col(RateChange.purity) == purity)
        .order_by(col(RateChange.changed_at).desc())
        .limit(RECENT_CHANGE_COUNT)
        for purity in Purity
    )
).subquery()
SELECT_RECENT_CHANGES = (
    select(RECENT_CHANGES, col(User.contact_name).label("changed_by"))
    .join_from(RECENT_CHANGES, User)
    .order_by(RECENT_CHANGES.c.changed_at.desc())
)


async def list_rates(session: AsyncSession) -> list[RatePublic]:
    rows = await execute_statement(session, SELECT_RATES)
    return [RatePublic.model_validate(row._asdict()) for row in rows]


async def list_rate_changes(session: AsyncSession) -> list[RateChangePublic]:
    rows = await execute_statement(session, SELECT_RECENT_CHANGES)
    return [RateChangePublic.model_validate(row._asdict()) for row in rows]


async def set_rate(
    session: AsyncSession, purity: Purity, rate_per_gram: Decimal, author_id: UUID
) -> RatePublic:
    # The time is read under the row lock, so the newest change is always the current rate.
    values = {"rate_per_gram": rate_per_gram, "updated_at": func.clock_timestamp()}
    statement = (
        insert(MetalRate)
        .values(purity=purity, **values)
        .on_conflict_do_update(index_elements=["purity"], set_=values)
        .returning(MetalRate)
    )
    rate = RatePublic.model_validate((await execute_statement(session, statement)).one())
    session.add(
        RateChange(
            purity=purity,
            rate_per_gram=rate_per_gram,
            author_id=author_id,
            changed_at=rate.updated_at,
        )
    )
    return rate


async def get_supplier(session: AsyncSession) -> Supplier:
    row = (await execute_statement(session, SELECT_SUPPLIER)).first()
    return Supplier.model_validate(row or SupplierSettings())


async def update_supplier(session: AsyncSession, body: SupplierUpdate) -> Supplier:
    changes = body.get_changes()
    if changes:
        statement = (
            insert(SupplierSettings)
            .values(changes)
            .on_conflict_do_update(index_elements=["id"], set_=changes)
        )
        await execute_statement(session, statement)
    return await get_supplier(session)
