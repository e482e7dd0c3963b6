from decimal import Decimal

from seamport.core.decimals import ZERO, round_amount, round_half_up


def calculate_unit_cost(total_cost: Decimal, qty: int, currency: str) -> Decimal:
    return round_amount(total_cost / qty if qty else ZERO, currency)


def calculate_margin_pct(profit: Decimal, revenue: Decimal) -> Decimal | None:
    return round_half_up(profit * 100 / revenue, 1) if revenue else None
