"""Settles entries with payments and undoes it. Callers hold the lock of the party's ledger."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import Session, col, func, or_, select

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.records import get_records, insert_record, mark_voided, select_records
from seamport.ledger.cash_totals import add_to_cash_total
from seamport.ledger.deposits import DocumentKey, clear_deposits, consume_deposits, get_document_key, reserve_deposit
from seamport.ledger.entries import select_open_entries, update_open_amount
from seamport.ledger.formulas import calculate_deposit_share, calculate_exchange_gain, distribute_amount
from seamport.ledger.models import PAYMENT_KINDS, Allocation, Deposit, EntryKind, LedgerEntry


def allocate_payment(session: Session, actor: Actor, payment: LedgerEntry, entry: LedgerEntry, amount: Decimal) -> None:
    """Settle `amount` of `entry` with `payment`. `amount` is within the open amounts of both."""
    if amount == ZERO:
        return
    consume_deposits(session, payment, get_document_key(entry), amount)
    if entry.kind in PAYMENT_KINDS:
        # `payment` is a refund, which returns the deposit of the document that it names first.
        consume_deposits(session, entry, DocumentKey(payment.order_id, payment.purchase_order_id), amount)
    gain = calculate_exchange_gain(
        payment.kind, amount, payment.exchange_rate, entry.exchange_rate, actor.base_currency
    )
    insert_record(
        session,
        actor,
        Allocation,
        payment_id=payment.id,
        entry_id=entry.id,
        date=max(payment.date, entry.date),
        amount=amount,
        exchange_gain=gain,
    )
    _add_settlement(actor, [payment, entry], amount, gain)


def apply_deposit_share(session: Session, actor: Actor, entry: LedgerEntry, document_amount: Decimal) -> None:
    """Apply its document's deposits to the new `entry`, in proportion to its share of the unposted value."""
    document = get_document_key(entry)
    if document is None or not (deposits := _list_applicable_deposits(session, document, entry)):
        return
    earlier_amount = session.exec(
        select(func.coalesce(func.sum(LedgerEntry.amount), ZERO))
        .filter_by(kind=entry.kind, voided_at=None, **vars(document))
        .where(LedgerEntry.id != entry.id)
    ).one()
    deposit_amount = sum((amount for _, amount in deposits), ZERO)
    share = calculate_deposit_share(deposit_amount, entry.amount, document_amount - earlier_amount, entry.currency)
    _apply_deposits(session, actor, deposits, entry, share)


def apply_remaining_deposits(session: Session, actor: Actor, document: DocumentKey) -> None:
    """Apply all that `document` still holds to its open entries, starting with the last one posted."""
    kind = EntryKind.RECEIVABLE if document.order_id else EntryKind.PAYABLE
    entries = session.exec(select_open_entries(actor, kind).filter_by(**vars(document))).all()
    for entry in sorted(entries, key=lambda entry: entry.sequence, reverse=True):
        deposits = _list_applicable_deposits(session, document, entry)
        _apply_deposits(session, actor, deposits, entry, entry.open_amount)


def void_entry(session: Session, actor: Actor, entry: LedgerEntry, reason: str) -> None:
    """Void `entry` and its allocations. Entries that it settled reopen; payments that settled it become deposits."""
    mark_voided(actor, entry, reason)
    allocations = session.exec(
        select_records(actor, Allocation).where(
            or_(Allocation.payment_id == entry.id, Allocation.entry_id == entry.id), col(Allocation.voided_at).is_(None)
        )
    ).all()
    for allocation in allocations:
        _void_allocation(session, actor, allocation, reason)
    clear_deposits(session, entry)
    update_open_amount(actor, entry)
    if entry.kind in PAYMENT_KINDS:
        add_to_cash_total(session, entry, -entry.amount)


def _void_allocation(session: Session, actor: Actor, allocation: Allocation, reason: str) -> None:
    entries = get_records(session, actor, LedgerEntry, [allocation.payment_id, allocation.entry_id], lock=True)
    payment, entry = entries[allocation.payment_id], entries[allocation.entry_id]
    mark_voided(actor, allocation, reason)
    _add_settlement(actor, [payment, entry], -allocation.amount, -allocation.exchange_gain)
    if entry.kind not in PAYMENT_KINDS:
        if payment.voided_at is None:
            reserve_deposit(session, payment, get_document_key(entry), allocation.amount)
    elif entry.voided_at is None:
        # A refund was voided, so the deposit that it returned is held again.
        reserve_deposit(session, entry, get_document_key(entry), allocation.amount)


def _add_settlement(actor: Actor, entries: Sequence[LedgerEntry], amount: Decimal, exchange_gain: Decimal) -> None:
    for entry in entries:
        entry.settled_amount += amount
        entry.exchange_gain += exchange_gain
        update_open_amount(actor, entry)


def _list_applicable_deposits(
    session: Session, document: DocumentKey, entry: LedgerEntry
) -> Sequence[tuple[LedgerEntry, Decimal]]:
    """Return each payment that is reserved for `document` with the reserved amount, oldest first.

    A draft can change its party or currency after a deposit, which then cannot settle `entry`.
    """
    return session.exec(
        select(LedgerEntry, col(Deposit.amount))
        .join(Deposit, col(Deposit.payment_id) == LedgerEntry.id)
        .filter_by(**vars(document))
        .where(LedgerEntry.party_id == entry.party_id, LedgerEntry.currency == entry.currency)
        .order_by(col(LedgerEntry.date), col(LedgerEntry.sequence))
        .execution_options(populate_existing=True)
    ).all()


def _apply_deposits(
    session: Session, actor: Actor, deposits: Sequence[tuple[LedgerEntry, Decimal]], entry: LedgerEntry, amount: Decimal
) -> None:
    shares = distribute_amount(amount, [deposit_amount for _, deposit_amount in deposits])
    for (payment, _), share in zip(deposits, shares, strict=True):
        allocate_payment(session, actor, payment, entry, share)
