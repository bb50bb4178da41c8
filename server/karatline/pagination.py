"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cache, lru_cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator, BeforeValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Select, bindparam, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.database import STATEMENT_CACHE_SIZE, Record, fetch_records
from karatline.errors import InvalidFieldsError
from karatline.schemas import Schema, Timestamp, reject_unstorable_text

DEFAULT_PAGE_SIZE = 24
MAX_PAGE_SIZE = 100

# A cursor is client input, so each value is limited to what PostgreSQL accepts for its type.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: Timestamp,
    Decimal: Annotated[
        Decimal, Field(gt=-(10**15), lt=10**15), AfterValidator(lambda value: round(value, 6))
    ],
    int: Annotated[int, Field(ge=0, lt=2**31)],
    str: Annotated[str, BeforeValidator(reject_unstorable_text)],
    UUID: UUID,
}

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    """Subclass to name the schema in the OpenAPI document: `class BuyerPage(Page[Buyer])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageDep = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(*values: object) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, *value_types: type) -> tuple[Any, ...]:
    """Return the values of `cursor`. `value_types` are keys of CURSOR_VALUE_TYPES."""
    try:
        return build_cursor_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldsError({"cursor": "Not a cursor of this list"}) from None


@cache
def build_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    bounded_types = tuple(CURSOR_VALUE_TYPES[value_type] for value_type in value_types)
    return TypeAdapter(tuple[bounded_types])  # type: ignore[valid-type]


class Keyset:
    """A sort order, given as (column, Python type) pairs that end with a unique column."""

    def __init__(self, *keys: tuple[Any, type], is_descending: bool = False) -> None:
        self._columns = [column for column, _ in keys]
        self._value_types = [value_type for _, value_type in keys]
        self._parameter_names = [f"after_{column.key}" for column in self._columns]
        self._is_descending = is_descending
        self._get_paged_statement = lru_cache(STATEMENT_CACHE_SIZE)(self._build_paged_statement)

    async def fetch_page(
        self,
        session: AsyncSession,
        statement: Select[Any],
        page: PageRequest,
        parameters: Mapping[str, Any] | None = None,
    ) -> tuple[list[Record], str | None]:
        """Return the page's rows and the next cursor. `statement` must select the key columns."""
        return self.split_page(await self.fetch_rows(session, statement, page, parameters), page)

    async def fetch_rows(
        self,
        session: AsyncSession,
        statement: Select[Any],
        page: PageRequest,
        parameters: Mapping[str, Any] | None = None,
    ) -> list[Record]:
        """Return the page's rows, and one more if a next page exists."""
        page_parameters = {**(parameters or {}), "row_limit": page.limit + 1}
        if page.cursor:
            values = decode_cursor(page.cursor, *self._value_types)
            page_parameters.update(zip(self._parameter_names, values, strict=True))
        paged_statement = self._get_paged_statement(statement, bool(page.cursor))
        return await fetch_records(session, paged_statement, page_parameters)

    def split_page(self, rows: list[Record], page: PageRequest) -> tuple[list[Record], str | None]:
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        values = (last_row[column.key] for column in self._columns)
        return rows[: page.limit], encode_cursor(*values)

    def _build_paged_statement(self, statement: Select[Any], has_cursor: bool) -> Select[Any]:
        if has_cursor:
            key = tuple_(*self._columns)
            position = tuple_(*map(bindparam, self._parameter_names))
            statement = statement.where(key < position if self._is_descending else key > position)
        order = [column.desc() if self._is_descending else column for column in self._columns]
        return statement.order_by(*order).limit(bindparam("row_limit", type_=Integer))
