"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator, BeforeValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_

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
SelectT = TypeVar("SelectT", bound=Select[Any])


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
        self._is_descending = is_descending

    def paginate(self, statement: SelectT, page: PageRequest) -> SelectT:
        """Sort and limit `statement`, selecting one extra row to detect a next page."""
        if page.cursor:
            values = decode_cursor(page.cursor, *self._value_types)
            key = tuple_(*self._columns)
            statement = statement.where(key < values if self._is_descending else key > values)
        order = [column.desc() if self._is_descending else column for column in self._columns]
        return statement.order_by(*order).limit(page.limit + 1)

    def split_page(
        self, rows: Sequence[ItemT], page: PageRequest
    ) -> tuple[Sequence[ItemT], str | None]:
        """Return the page's rows and the next cursor. `rows` must include the key columns."""
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        values = (getattr(last_row, column.key) for column in self._columns)
        return rows[: page.limit], encode_cursor(*values)
