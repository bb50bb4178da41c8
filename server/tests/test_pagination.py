from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from karatline.errors import InvalidFieldsError
from karatline.pagination import decode_cursor, encode_cursor
from tests.support.users import SignedInUser


def test_cursor_preserves_its_values() -> None:
    values = (datetime(2026, 1, 2, 3, 4, 5, 678901, UTC), Decimal("4.125"), 7, "सोना", uuid4())

    assert decode_cursor(encode_cursor(*values), datetime, Decimal, int, str, UUID) == values


@pytest.mark.parametrize(
    ("value", "value_type"),
    [
        ("0001-01-01T00:00:00+23:59", datetime),
        ("2026-01-01T00:00:00", datetime),
        ("NaN", Decimal),
        ("1e999999", Decimal),
        (2**31, int),
        ("a\x00", str),
        (None, UUID),
    ],
)
def test_value_that_postgresql_would_refuse_is_invalid(value: object, value_type: type) -> None:
    with pytest.raises(InvalidFieldsError):
        decode_cursor(encode_cursor(value), value_type)


@pytest.mark.parametrize(
    ("name", "value"),
    [("cursor", "é"), ("cursor", "abc"), ("cursor", encode_cursor(1)), ("limit", "101")],
)
async def test_invalid_parameter_is_named(admin: SignedInUser, name: str, value: str) -> None:
    response = await admin.client.get("/buyers", params={name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])
