"""Resolves scanned or typed design numbers, in one statement for any number of them."""

from collections import defaultdict
from typing import Any

from sqlalchemy import ARRAY, Row, Text, bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.catalogue.queries import DESIGNS, SELECT_DESIGNS
from karatline.catalogue.schemas import DesignLookup, DesignLookupResult
from karatline.database import execute_statement

CODE = func.unnest(bindparam("codes", type_=ARRAY(Text))).column_valued("code")
# Materialized, so that each key is computed once and not for each of its two comparisons.
CODES = (
    select(CODE.label("code"), func.make_search_key(CODE).label("key"))
    .cte("codes")
    .prefix_with("MATERIALIZED")
)
# An exact match has the same key too, so this finds both kinds of candidate.
SELECT_CANDIDATES = SELECT_DESIGNS.add_columns(CODES.c.code).join_from(
    CODES,
    DESIGNS,
    (func.length(DESIGNS.c.search_key) == func.length(CODES.c.key))
    & (DESIGNS.c.search_key == CODES.c.key),
)


async def lookup_designs(
    session: AsyncSession, body: DesignLookup, *, is_admin: bool
) -> list[DesignLookupResult]:
    """Return one result for each of `body.codes`, in order, with the code in upper case."""
    codes = [code.upper() for code in body.codes]
    candidates_by_code = defaultdict(list)
    for row in await execute_statement(session, SELECT_CANDIDATES, {"codes": list(set(codes))}):
        candidates_by_code[row.code].append(row)

    results = []
    for code in codes:
        match = choose_match(code, candidates_by_code[code], body.ignore_separators)
        # Visibility is checked last, so that a withdrawn R-101 never resolves to R-1-01.
        design = match._asdict() if match and (match.active or is_admin) else None
        results.append(DesignLookupResult.model_validate({"code": code, "design": design}))
    return results


def choose_match(code: str, candidates: list[Row[Any]], ignore_separators: bool) -> Row[Any] | None:
    for candidate in candidates:
        if candidate.design_no == code:
            return candidate
    return candidates[0] if ignore_separators and len(candidates) == 1 else None
