from decimal import Decimal

import pytest
from pydantic import ValidationError

from karatline.schemas import Amount, Schema, Timestamp, Weight


class Sample(Schema):
    amount: Amount = Decimal(0)
    net_weight: Weight = Decimal(1)
    edited_at: Timestamp | None = None


def test_decimals_are_exact_and_serialise_as_numbers() -> None:
    sample = Sample.model_validate({"amount": 9974000.01, "netWeight": 1.005})

    assert sample.net_weight == Decimal("1.005")
    assert sample.model_dump_json() == '{"amount":9974000.01,"netWeight":1.005,"editedAt":null}'


def test_surplus_zeros_are_removed() -> None:
    assert str(Sample.model_validate({"amount": "0e-9999999"}).amount) == "0.00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", float("nan")),
        ("amount", float("inf")),
        ("amount", 10**10),
        ("amount", -1),
        ("amount", 0.001),
        ("netWeight", 0),
        ("netWeight", 1.0005),
        ("editedAt", "2026-01-01T00:00:00"),
        ("editedAt", "0001-01-01T00:00:00+23:59"),
    ],
)
def test_value_that_does_not_fit_its_column_is_refused(field: str, value: object) -> None:
    with pytest.raises(ValidationError, match=field):
        Sample.model_validate({field: value})
