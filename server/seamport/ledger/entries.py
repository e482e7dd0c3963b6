"""Inserting ledger entries, locking them and keeping their open amounts."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col
from sqlmodel.sql.expression import SelectOfScalar

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.document_numbers import allocate_document_number
from seamport.core.records import acquire_advisory_lock, insert_record, select_records
from seamport.ledger.cash_totals import add_to_cash_total
from seamport.ledger.models import PAYMENT_KINDS, TRADE_CATEGORIES, EntryKind, LedgerEntry

NUMBER_PREFIXES = {
    EntryKind.RECEIVABLE: "AR",
    EntryKind.PAYABLE: "AP",
    EntryKind.CASH_IN: "RCV",
    EntryKind.CASH_OUT: "PAY",
}


def lock_party_ledger(session: Session, actor: Actor, party_id: UUID | None) -> None:
    """Serialise changes to the entries and deposits of `party_id`. Call it after locking orders and POs.

    Allocations never cross parties, so this one lock covers every entry that a change can reach. Row locks alone
    could not be taken in id order, because a void finds the entries to change by reading the first one.
    """
    acquire_advisory_lock(session, f"ledger:{actor.company_id}:{party_id}")


def select_open_entries(actor: Actor, kind: EntryKind) -> SelectOfScalar[LedgerEntry]:
    """Select the open entries of `kind`, oldest first, refreshing any that the session has already loaded."""
    return (
        select_records(actor, LedgerEntry)
        .where(LedgerEntry.kind == kind, LedgerEntry.open_amount > ZERO)
        .order_by(col(LedgerEntry.due_date), col(LedgerEntry.sequence))
        .execution_options(populate_existing=True)
    )


def insert_entry(
    session: Session,
    actor: Actor,
    kind: EntryKind,
    *,
    amount: Decimal,
    currency: str,
    exchange_rate: Decimal,
    **values: object,
) -> LedgerEntry:
    zero_amount = round_amount(ZERO, currency)
    entry = insert_record(
        session,
        actor,
        LedgerEntry,
        entry_no=allocate_document_number(session, actor, NUMBER_PREFIXES[kind]),
        kind=kind,
        currency=currency,
        exchange_rate=exchange_rate,
        amount=amount,
        base_amount=round_amount(amount * exchange_rate, actor.base_currency),
        settled_amount=zero_amount,
        written_off_amount=zero_amount,
        exchange_gain=round_amount(ZERO, actor.base_currency),
        **values,
    )
    entry.bank_charge = round_amount(entry.bank_charge, currency)
    update_open_amount(actor, entry)
    if kind in PAYMENT_KINDS:
        add_to_cash_total(session, entry, amount)
    return entry


def update_open_amount(actor: Actor, entry: LedgerEntry) -> None:
    """Recompute the open amounts of `entry` after a change to its settled amount, write-off or void."""
    can_be_open = entry.voided_at is None and (entry.kind not in PAYMENT_KINDS or entry.category in TRADE_CATEGORIES)
    remaining_amount = entry.amount + entry.bank_charge - entry.settled_amount - entry.written_off_amount
    entry.open_amount = round_amount(remaining_amount if can_be_open else ZERO, entry.currency)
    entry.open_base_amount = round_amount(entry.open_amount * entry.exchange_rate, actor.base_currency)
