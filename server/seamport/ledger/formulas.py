"""The arithmetic of payments, free of database access."""

from collections.abc import Iterable
from decimal import Decimal

from seamport.core.decimals import round_amount
from seamport.ledger.models import EntryKind


def distribute_amount(amount: Decimal, limits: Iterable[Decimal]) -> list[Decimal]:
    """Split `amount` over `limits` in order, filling each before the next. Any excess is left out."""
    shares = []
    for limit in limits:
        shares.append(min(amount, limit))
        amount -= shares[-1]
    return shares


def calculate_deposit_share(
    deposit_amount: Decimal, entry_amount: Decimal, unposted_amount: Decimal, currency: str
) -> Decimal:
    """Return the part of `deposit_amount` that a new entry takes.

    `unposted_amount` is the part of the document's value that had no entry before this one.
    """
    if entry_amount >= unposted_amount:
        return min(deposit_amount, entry_amount)
    return min(round_amount(deposit_amount * entry_amount / unposted_amount, currency), entry_amount)


def calculate_exchange_gain(
    payment_kind: EntryKind, amount: Decimal, payment_rate: Decimal, entry_rate: Decimal, base_currency: str
) -> Decimal:
    """Return the gain from settling `amount`, booked at `entry_rate`, with a payment at `payment_rate`."""
    paid_value = round_amount(amount * payment_rate, base_currency)
    booked_value = round_amount(amount * entry_rate, base_currency)
    return paid_value - booked_value if payment_kind is EntryKind.CASH_IN else booked_value - paid_value
