"""Pure calculations of purchasing."""

from decimal import ROUND_CEILING, Decimal

from seamport.core.decimals import QUANTITY_PLACES, ZERO, round_half_up


def round_up_to_unit(qty: Decimal) -> Decimal:
    return qty.quantize(Decimal(1), ROUND_CEILING)


def calculate_suggested_qty(demand: Decimal, safety_stock: Decimal, on_hand: Decimal, on_order: Decimal) -> Decimal:
    """Return the whole units to buy. `demand` is the unissued requirement of all open orders, with wastage."""
    return round_up_to_unit(max(demand + safety_stock - on_hand - on_order, ZERO))


def calculate_receivable_qty(ordered_qty: Decimal, received_qty: Decimal, over_receipt_pct: Decimal) -> Decimal:
    """Return the largest quantity that the next receipt of a purchase order line may have."""
    limit = round_half_up(ordered_qty * (100 + over_receipt_pct) / 100, QUANTITY_PLACES)
    return max(limit - received_qty, ZERO).normalize()
