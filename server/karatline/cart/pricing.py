"""The authoritative line amount formula."""

from decimal import ROUND_HALF_UP, Decimal

from karatline.rates.models import MakingType

AMOUNT_PRECISION = Decimal("0.01")


def calculate_line_amount(
    *, qty: int, net_weight: Decimal, rate: Decimal, making_charge: Decimal, making_type: MakingType
) -> Decimal:
    """Return the amount of `qty` pieces, rounded once, half up, to 2 places."""
    if making_type is MakingType.PER_GRAM:
        piece_amount = net_weight * (rate + making_charge)
    else:
        piece_amount = net_weight * rate + making_charge
    return (qty * piece_amount).quantize(AMOUNT_PRECISION, ROUND_HALF_UP)
