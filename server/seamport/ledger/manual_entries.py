"""Receivables, payables and payments that finance enters by hand."""

import datetime as dt
from collections.abc import Collection
from decimal import Decimal

from sqlmodel import Session

from seamport.base_data.models import PartyType
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.errors import RuleError
from seamport.core.exchange_rates import resolve_exchange_rate
from seamport.core.records import find_replayed_record, get_records
from seamport.ledger.allocations import apply_deposit_share
from seamport.ledger.deposits import get_document_key, reserve_deposit
from seamport.ledger.entries import insert_entry, lock_party_ledger
from seamport.ledger.history import get_order_shares, record_entry_activity
from seamport.ledger.models import PAYMENT_KINDS, TRADE_CATEGORIES, CashCategory, EntryKind, LedgerEntry
from seamport.ledger.references import References, build_inapplicable_error, resolve_references
from seamport.ledger.schemas import LedgerEntryCreate
from seamport.ledger.settlement import settle_entries, settle_oldest_first
from seamport.sales_orders.stages import validate_not_ended

SETTLING_CATEGORIES = {
    EntryKind.CASH_IN: CashCategory.CUSTOMER_PAYMENT,
    EntryKind.CASH_OUT: CashCategory.SUPPLIER_PAYMENT,
}
REFUNDING_PARTY_TYPES = {EntryKind.CASH_IN: PartyType.SUPPLIER, EntryKind.CASH_OUT: PartyType.CUSTOMER}


def create_entry(session: Session, actor: Actor, request: LedgerEntryCreate) -> LedgerEntry:
    if entry := find_replayed_record(session, actor, LedgerEntry, request.id):
        return entry
    allocated_ids = (allocation.entry_id for allocation in request.allocations or [])
    allocated_entries = get_records(session, actor, LedgerEntry, allocated_ids).values()
    references = resolve_references(
        session,
        actor,
        request.kind,
        request.currency,
        party_id=request.party_id or next((entry.party_id for entry in allocated_entries), None),
        order_id=request.order_id,
        purchase_order_id=request.purchase_order_id,
    )
    _validate_applicable_fields(request)
    lock_party_ledger(session, actor, references.party.id if references.party else None)
    if request.kind in PAYMENT_KINDS:
        category = _resolve_category(request, references, allocated_entries)
        return _create_payment(session, actor, request, references, category)
    return _create_receivable_or_payable(session, actor, request, references)


def round_positive_amount(amount: Decimal, currency: str) -> Decimal:
    rounded_amount = round_amount(amount, currency)
    if rounded_amount == ZERO:
        message = f"amount {amount} rounds to zero in {currency}"
        raise RuleError("amount_too_small", message, {"currency": currency}, field="amount")
    return rounded_amount


def _validate_applicable_fields(request: LedgerEntryCreate) -> None:
    if request.bank_charge and request.kind is not EntryKind.CASH_IN:
        raise build_inapplicable_error("bankCharge", request.kind)
    if request.kind not in PAYMENT_KINDS and request.allocations:
        raise build_inapplicable_error("allocations", request.kind)
    if request.kind not in PAYMENT_KINDS and request.category:
        raise build_inapplicable_error("category", request.kind)


def _resolve_category(
    request: LedgerEntryCreate, references: References, allocated_entries: Collection[LedgerEntry]
) -> CashCategory:
    """Return the requested category, or derive it from the party and the allocations of the payment."""
    must_be_trade = bool(allocated_entries or references.document)
    if request.category and request.category not in TRADE_CATEGORIES:
        if must_be_trade:
            raise build_inapplicable_error("category", request.kind)
        return request.category
    if not must_be_trade and references.party is None:
        if request.category:
            raise RuleError("party_required", f"partyId is required for {request.category}", field="partyId")
        return CashCategory.OTHER
    is_refund = any(entry.kind in PAYMENT_KINDS for entry in allocated_entries) or (
        references.party is not None and references.party.type is REFUNDING_PARTY_TYPES[request.kind]
    )
    return CashCategory.REFUND if is_refund else SETTLING_CATEGORIES[request.kind]


def _create_payment(
    session: Session, actor: Actor, request: LedgerEntryCreate, references: References, category: CashCategory
) -> LedgerEntry:
    date = request.date or actor.today
    payment = _insert_requested_entry(session, actor, request, references, date, date, category)
    if request.allocations:
        settle_entries(session, actor, payment, request.allocations)
    elif request.allocations is None and category in TRADE_CATEGORIES:
        settle_oldest_first(session, actor, payment)
    reserve_deposit(session, payment, get_document_key(payment), payment.open_amount)
    code = "payment_received" if payment.kind is EntryKind.CASH_IN else "deposit_refunded"
    record_entry_activity(session, actor, code, payment, get_order_shares(session, payment))
    return payment


def _create_receivable_or_payable(
    session: Session, actor: Actor, request: LedgerEntryCreate, references: References
) -> LedgerEntry:
    if references.order:
        validate_not_ended(references.order)
    date = request.date or actor.today
    terms_days = references.party.payment_terms_days if references.party else 0
    due_date = request.due_date or date + dt.timedelta(days=terms_days)
    entry = _insert_requested_entry(session, actor, request, references, date, due_date, None)
    if references.document:
        apply_deposit_share(session, actor, entry, references.document.total_amount)
    record_entry_activity(session, actor, "receivable_added", entry, get_order_shares(session, entry))
    return entry


def _insert_requested_entry(
    session: Session,
    actor: Actor,
    request: LedgerEntryCreate,
    references: References,
    date: dt.date,
    due_date: dt.date,
    category: CashCategory | None,
) -> LedgerEntry:
    return insert_entry(
        session,
        actor,
        request.kind,
        amount=round_positive_amount(request.amount, request.currency),
        currency=request.currency,
        exchange_rate=resolve_exchange_rate(session, actor, request.currency, request.exchange_rate),
        party_id=references.party.id if references.party else None,
        date=date,
        due_date=due_date,
        category=category,
        **request.model_dump(include={"id", "order_id", "purchase_order_id", "bank_charge", "note"}),
    )
