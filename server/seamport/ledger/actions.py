"""What finance can do to an existing entry."""

from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.errors import ConflictError
from seamport.core.records import get_record
from seamport.ledger.allocations import void_entry
from seamport.ledger.deposits import clear_deposits, get_document_key, reserve_deposit
from seamport.ledger.entries import lock_party_ledger, update_open_amount
from seamport.ledger.history import get_order_shares, record_entry_activity, sum_by_order
from seamport.ledger.models import PAYMENT_KINDS, CashCategory, EntryKind, LedgerEntry
from seamport.ledger.references import resolve_references
from seamport.ledger.schemas import AllocateRequest, EntryAction, MoveDepositRequest
from seamport.ledger.settlement import settle_entries


def get_allowed_actions(entry: LedgerEntry) -> list[EntryAction]:
    if entry.voided_at:
        return []
    is_open, is_payment = entry.open_amount > ZERO, entry.kind in PAYMENT_KINDS
    is_deposit = is_open and is_payment and entry.category is not CashCategory.REFUND
    conditions = {
        EntryAction.PAY: is_open and not is_payment,
        EntryAction.WRITE_OFF: is_open and not is_payment,
        EntryAction.REVERSE_WRITE_OFF: entry.written_off_amount > ZERO,
        EntryAction.ALLOCATE: is_deposit,
        EntryAction.MOVE_DEPOSIT: is_deposit and entry.party_id is not None,
        EntryAction.REFUND: is_deposit,
        # An entry that a document posted is voided with that document.
        EntryAction.VOID: not (entry.shipment_id or entry.receipt_id or entry.cost_item_id),
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def allocate_open_amount(session: Session, actor: Actor, payment_id: UUID, request: AllocateRequest) -> LedgerEntry:
    payment = _lock_entry(session, actor, payment_id, EntryAction.ALLOCATE)
    if payment.open_amount != request.expected_open_amount:
        raise ConflictError(
            "open_amount_changed", f"openAmount is {payment.open_amount}, got {request.expected_open_amount}"
        )
    settlements = settle_entries(session, actor, payment, request.allocations)
    amounts = ((entry.order_id, amount) for entry, amount in settlements if entry.kind is EntryKind.RECEIVABLE)
    record_entry_activity(session, actor, "payment_allocated", payment, sum_by_order(amounts))
    return payment


def move_deposit(session: Session, actor: Actor, payment_id: UUID, request: MoveDepositRequest) -> LedgerEntry:
    """Reserve the whole open amount of a payment for the document that `request` names."""
    payment = _lock_entry(session, actor, payment_id, EntryAction.MOVE_DEPOSIT)
    resolve_references(
        session, actor, payment.kind, payment.currency, party_id=payment.party_id, **request.model_dump()
    )
    previous_order_id = payment.order_id
    payment.order_id, payment.purchase_order_id = request.order_id, request.purchase_order_id
    clear_deposits(session, payment)
    reserve_deposit(session, payment, get_document_key(payment), payment.open_amount)
    if payment.kind is EntryKind.CASH_IN:
        amounts = {order_id: payment.open_amount for order_id in (previous_order_id, payment.order_id) if order_id}
        record_entry_activity(session, actor, "deposit_moved", payment, amounts)
    return payment


def write_off_entry(session: Session, actor: Actor, entry_id: UUID, reason: str) -> LedgerEntry:
    entry = _lock_entry(session, actor, entry_id, EntryAction.WRITE_OFF)
    amounts = dict.fromkeys(get_order_shares(session, entry), entry.open_amount)
    entry.written_off_amount += entry.open_amount
    entry.written_off_date, entry.write_off_reason = actor.today, reason
    update_open_amount(actor, entry)
    record_entry_activity(session, actor, "receivable_written_off", entry, amounts)
    return entry


def reverse_write_off(session: Session, actor: Actor, entry_id: UUID) -> LedgerEntry:
    entry = _lock_entry(session, actor, entry_id, EntryAction.REVERSE_WRITE_OFF)
    amounts = dict.fromkeys(get_order_shares(session, entry), entry.written_off_amount)
    entry.written_off_amount = round_amount(ZERO, entry.currency)
    entry.written_off_date = entry.write_off_reason = None
    update_open_amount(actor, entry)
    record_entry_activity(session, actor, "write_off_reversed", entry, amounts)
    return entry


def void_manual_entry(session: Session, actor: Actor, entry_id: UUID, reason: str) -> LedgerEntry:
    entry = _lock_entry(session, actor, entry_id, EntryAction.VOID)
    amounts = get_order_shares(session, entry)
    void_entry(session, actor, entry, reason)
    code = "payment_voided" if entry.kind in PAYMENT_KINDS else "receivable_voided"
    record_entry_activity(session, actor, code, entry, amounts)
    return entry


def _lock_entry(session: Session, actor: Actor, entry_id: UUID, action: EntryAction) -> LedgerEntry:
    """Lock the entry and its party's ledger. Raise 409 unless the entry then allows `action`."""
    lock_party_ledger(session, actor, get_record(session, actor, LedgerEntry, entry_id).party_id)
    entry = get_record(session, actor, LedgerEntry, entry_id, lock=True)
    if entry.voided_at:
        raise ConflictError("already_voided", f"{entry.entry_no} is already voided")
    if action not in get_allowed_actions(entry):
        raise ConflictError(
            "entry_action_not_allowed", f"{entry.entry_no} does not allow {action}", {"documentNo": entry.entry_no}
        )
    return entry
