import json
import math
from decimal import Decimal
from fractions import Fraction
from pathlib import Path
from typing import Any

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from karatline.cart.pricing import calculate_line_amount
from karatline.rates.models import MakingType

VECTORS = json.loads(Path(__file__).with_name("pricing_vectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_line_amount_matches_the_shared_vector(vector: dict[str, Any]) -> None:
    amount = calculate_line_amount(
        qty=vector["qty"],
        net_weight=Decimal(vector["netWeight"]),
        rate=Decimal(vector["rate"]),
        making_charge=Decimal(vector["makingCharge"]),
        making_type=MakingType(vector["makingType"]),
    )

    assert str(amount) == vector["expectedAmount"]


@settings(derandomize=True, database=None, deadline=None, max_examples=500)
@given(
    qty=st.integers(1, 999),
    net_weight=st.decimals("0.001", "99999.999", places=3),
    rate=st.decimals("0.01", "99999999.99", places=2),
    making_charge=st.decimals("0", "99999999.99", places=2),
    making_type=st.sampled_from(MakingType),
)
def test_line_amount_matches_exact_fractions(
    qty: int, net_weight: Decimal, rate: Decimal, making_charge: Decimal, making_type: MakingType
) -> None:
    total_weight = qty * Fraction(net_weight)
    making_units = total_weight if making_type is MakingType.PER_GRAM else qty
    exact_amount = total_weight * Fraction(rate) + making_units * Fraction(making_charge)
    expected = Fraction(math.floor(exact_amount * 100 + Fraction(1, 2)), 100)

    amount = calculate_line_amount(
        qty=qty,
        net_weight=net_weight,
        rate=rate,
        making_charge=making_charge,
        making_type=making_type,
    )

    assert Fraction(amount) == expected
