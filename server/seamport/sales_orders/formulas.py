"""Pure calculations on the lines of an order."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from math import floor

from seamport.core.decimals import ZERO, round_amount
from seamport.sales_orders.amendment_schemas import AmendmentLineChange
from seamport.sales_orders.schemas import OrderLineInput


def calculate_total_qty(lines: Iterable[OrderLineInput]) -> int:
    return sum(line.qty for line in lines)


def calculate_total_amount(lines: Iterable[OrderLineInput], currency: str) -> Decimal:
    """Round each line to the minor unit of `currency`, then sum."""
    return sum((round_amount(line.qty * line.unit_price, currency) for line in lines), ZERO)


def calculate_base_amount(amount: Decimal, exchange_rate: Decimal, base_currency: str) -> Decimal:
    return round_amount(amount * exchange_rate, base_currency)


def calculate_max_shippable_qty(total_qty: int, tolerance_pct: Decimal) -> int:
    return floor(total_qty * (100 + tolerance_pct) / 100)


def is_within_limit(name: str, limit: Sequence[str]) -> bool:
    """Return whether the colour or size `name` is in a BOM line's `limit`, ignoring case. An empty one matches all."""
    return not limit or name.casefold() in map(str.casefold, limit)


def count_matching_pieces(lines: Iterable[OrderLineInput], colours: Sequence[str], sizes: Sequence[str]) -> int:
    return sum(
        line.qty for line in lines if is_within_limit(line.colour, colours) and is_within_limit(line.size, sizes)
    )


def sort_axis_values(values: Iterable[str], preferred_order: Iterable[str]) -> list[str]:
    """Return the distinct `values`: those in `preferred_order` first, then the others as they first appear."""
    distinct_values = dict.fromkeys(values)
    return [value for value in dict.fromkeys([*preferred_order, *distinct_values]) if value in distinct_values]


def list_line_changes(
    old_lines: Iterable[OrderLineInput], new_lines: Iterable[OrderLineInput]
) -> list[AmendmentLineChange]:
    old_line_by_cell = {(line.colour, line.size): line for line in old_lines}
    new_line_by_cell = {(line.colour, line.size): line for line in new_lines}
    changes = []
    for colour, size in {**new_line_by_cell, **old_line_by_cell}:
        old_line, new_line = old_line_by_cell.get((colour, size)), new_line_by_cell.get((colour, size))
        if old_line != new_line:
            change = AmendmentLineChange(
                colour=colour,
                size=size,
                old_qty=old_line.qty if old_line else 0,
                new_qty=new_line.qty if new_line else 0,
                old_unit_price=old_line.unit_price if old_line else None,
                new_unit_price=new_line.unit_price if new_line else None,
            )
            changes.append(change)
    return changes
