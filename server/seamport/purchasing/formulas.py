"""Pure calculations of purchasing."""

from decimal import ROUND_CEILING, Decimal
from typing import NamedTuple

from seamport.core.decimals import QUANTITY_PLACES, ZERO, round_half_up


class Supply(NamedTuple):
    """The quantities of one material that open orders draw on, in the order in which they are drawn."""

    on_hand: Decimal
    placed_qty: Decimal
    unplaced_qty: Decimal


class Coverage(NamedTuple):
    """The sources of one order's requirement. The other fields sum to `required_qty`."""

    required_qty: Decimal
    issued_qty: Decimal
    stock_qty: Decimal
    placed_qty: Decimal
    unplaced_qty: Decimal
    shortage_qty: Decimal

    @property
    def is_in_house(self) -> bool:
        """Whether issues and stock cover the requirement."""
        return self.is_ordered and not self.placed_qty

    @property
    def is_ordered(self) -> bool:
        """Whether issues, stock and placed purchase orders cover the requirement."""
        return not (self.unplaced_qty or self.shortage_qty)


def calculate_coverage(required_qty: Decimal, issued_qty: Decimal, supply: Supply, prior_demand: Decimal) -> Coverage:
    """Split `required_qty` by source, after orders with a higher priority have drawn `prior_demand` from `supply`."""
    counted_issued_qty = min(issued_qty, required_qty)
    remaining_qty = required_qty - counted_issued_qty

    def draw_from(available_qty: Decimal) -> Decimal:
        return min(max(available_qty - prior_demand, ZERO), remaining_qty)

    through_stock = draw_from(supply.on_hand)
    through_placed = draw_from(supply.on_hand + supply.placed_qty)
    through_unplaced = draw_from(supply.on_hand + supply.placed_qty + supply.unplaced_qty)
    return Coverage(
        required_qty,
        counted_issued_qty,
        through_stock,
        through_placed - through_stock,
        through_unplaced - through_placed,
        remaining_qty - through_unplaced,
    )


def round_up_to_unit(qty: Decimal) -> Decimal:
    return qty.quantize(Decimal(1), ROUND_CEILING)


def calculate_suggested_qty(demand: Decimal, safety_stock: Decimal, on_hand: Decimal, on_order: Decimal) -> Decimal:
    """Return the whole units to buy. `demand` is the unissued requirement of all open orders, with wastage."""
    return round_up_to_unit(max(demand + safety_stock - on_hand - on_order, ZERO))


def calculate_receivable_qty(ordered_qty: Decimal, received_qty: Decimal, over_receipt_pct: Decimal) -> Decimal:
    """Return the largest quantity that the next receipt of a purchase order line may have."""
    limit = round_half_up(ordered_qty * (100 + over_receipt_pct) / 100, QUANTITY_PLACES)
    return max(limit - received_qty, ZERO).normalize()
