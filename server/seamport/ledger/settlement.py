"""Turns the allocations of a request into settlements. Callers hold the lock of the party's ledger."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.errors import RuleError
from seamport.core.records import get_records
from seamport.ledger.allocations import allocate_payment
from seamport.ledger.entries import select_open_entries
from seamport.ledger.formulas import distribute_amount
from seamport.ledger.models import CashCategory, Deposit, EntryKind, LedgerEntry
from seamport.ledger.schemas import AllocationInput

SETTLED_KINDS = {EntryKind.CASH_IN: EntryKind.RECEIVABLE, EntryKind.CASH_OUT: EntryKind.PAYABLE}
REFUNDED_KINDS = {EntryKind.CASH_IN: EntryKind.CASH_OUT, EntryKind.CASH_OUT: EntryKind.CASH_IN}


def settle_oldest_first(session: Session, actor: Actor, payment: LedgerEntry) -> None:
    """Allocate `payment` to the open entries of its document, or of its party if it names no document.

    A refund is allocated to open payments.
    """
    kinds = REFUNDED_KINDS if payment.category is CashCategory.REFUND else SETTLED_KINDS
    statement = select_open_entries(actor, kinds[payment.kind]).where(
        LedgerEntry.party_id == payment.party_id, LedgerEntry.currency == payment.currency
    )
    if payment.purchase_order_id:
        statement = statement.where(LedgerEntry.purchase_order_id == payment.purchase_order_id)
    elif payment.order_id:
        # A payment that names no order holds a deposit for one after a shipment that it settled is voided.
        deposit_payment_ids = select(Deposit.payment_id).where(Deposit.order_id == payment.order_id)
        statement = statement.where(
            (col(LedgerEntry.order_id) == payment.order_id) | col(LedgerEntry.id).in_(deposit_payment_ids)
        )
    _fill_entries(session, actor, payment, session.exec(statement).all())


def settle_entries(
    session: Session, actor: Actor, payment: LedgerEntry, allocations: Sequence[AllocationInput]
) -> list[tuple[LedgerEntry, Decimal]]:
    """Allocate `payment` as `allocations` say, and return each entry with the amount that it received."""
    entries: dict[UUID, LedgerEntry] = get_records(
        session, actor, LedgerEntry, (allocation.entry_id for allocation in allocations), lock=True
    )
    settlements = []
    for index, allocation in enumerate(allocations):
        entry, amount = entries[allocation.entry_id], round_amount(allocation.amount, payment.currency)
        _validate_counterpart(payment, entry, f"allocations.{index}.entryId")
        _validate_amount(payment, entry, amount, f"allocations.{index}.amount")
        allocate_payment(session, actor, payment, entry, amount)
        settlements.append((entry, amount))
    # Once the money received is allocated in full, the bank charge settles with it and does not become a deposit.
    if ZERO < payment.open_amount <= payment.bank_charge:
        _fill_entries(session, actor, payment, [entry for entry in entries.values() if entry.open_amount > ZERO])
    return settlements


def _fill_entries(session: Session, actor: Actor, payment: LedgerEntry, entries: Sequence[LedgerEntry]) -> None:
    shares = distribute_amount(payment.open_amount, [entry.open_amount for entry in entries])
    for entry, share in zip(entries, shares, strict=True):
        allocate_payment(session, actor, payment, entry, share)


def _validate_counterpart(payment: LedgerEntry, entry: LedgerEntry, field: str) -> None:
    params = {"documentNo": entry.entry_no, "currency": entry.currency}
    if entry.kind not in (SETTLED_KINDS[payment.kind], REFUNDED_KINDS[payment.kind]):
        message = f"A {payment.kind} entry cannot settle the {entry.kind} entry {entry.entry_no}"
        raise RuleError("allocation_kind_mismatch", message, params, field=field)
    if entry.party_id != payment.party_id:
        raise RuleError("ledger_party_mismatch", f"{entry.entry_no} belongs to another party", params, field=field)
    if entry.currency != payment.currency:
        message = f"{entry.entry_no} is in {entry.currency}, got {payment.currency}"
        raise RuleError("ledger_currency_mismatch", message, params, field=field)


def _validate_amount(payment: LedgerEntry, entry: LedgerEntry, amount: Decimal, field: str) -> None:
    if amount > entry.open_amount:
        raise RuleError(
            "allocation_exceeds_open_amount",
            f"{entry.entry_no} has {entry.open_amount} open, got {amount}",
            {"documentNo": entry.entry_no, "openAmount": entry.open_amount, "currency": entry.currency},
            field=field,
        )
    if amount > payment.open_amount:
        raise RuleError(
            "allocation_exceeds_payment",
            f"The payment has {payment.open_amount} left to allocate, got {amount}",
            {"openAmount": payment.open_amount, "currency": payment.currency},
            field=field,
        )
