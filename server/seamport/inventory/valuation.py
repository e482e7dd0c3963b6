"""Moving average cost. The value is stored and the average is derived, so rounding never strands value."""

from dataclasses import dataclass
from decimal import Decimal

from seamport.core.decimals import RATE_PLACES, ZERO, round_amount, round_half_up


@dataclass(frozen=True)
class ValuedQuantity:
    """A quantity of one material and its value in the base currency: the stock, or the net issues to an order."""

    qty: Decimal = ZERO
    value: Decimal = ZERO


def calculate_unit_cost(qty: Decimal, value: Decimal, default: Decimal) -> Decimal:
    """Return `value` per unit, or `default` when `qty` is zero."""
    return round_half_up(abs(value / qty), RATE_PLACES) if qty else default


def calculate_proportional_value(source: ValuedQuantity, qty: Decimal, currency: str) -> Decimal:
    """Return the value of `qty` at the average cost of `source`. The whole quantity has exactly the whole value."""
    return round_amount(source.value * qty / source.qty, currency)


def calculate_reversal_value(source: ValuedQuantity, qty: Decimal, posted_value: Decimal) -> Decimal:
    """Return the value that leaves `source` with `qty`: `posted_value` capped at its value, or all of it at zero."""
    return source.value if qty == source.qty else min(posted_value, source.value)


def calculate_counted_value(stock: ValuedQuantity, avg_cost: Decimal, counted_qty: Decimal, currency: str) -> Decimal:
    """Return the value of `counted_qty` at the average cost of `stock`, which is `avg_cost` at zero stock."""
    if stock.qty:
        return calculate_proportional_value(stock, counted_qty, currency)
    return round_amount(avg_cost * counted_qty, currency)
