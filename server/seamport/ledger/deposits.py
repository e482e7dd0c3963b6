"""Reserves the open amount of a payment for a document. Callers hold the lock of the party's ledger."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.decimals import ZERO
from seamport.ledger.formulas import distribute_amount
from seamport.ledger.models import CashCategory, Deposit, EntryKind, LedgerEntry


@dataclass(frozen=True)
class DocumentKey:
    """Identifies the sales order or the purchase order that holds a deposit."""

    order_id: UUID | None = None
    purchase_order_id: UUID | None = None


def get_document_key(entry: LedgerEntry) -> DocumentKey | None:
    """Return the sales order of a customer's entry, or the purchase order of a supplier's entry."""
    if entry.category is CashCategory.REFUND:
        return None
    if entry.kind in (EntryKind.RECEIVABLE, EntryKind.CASH_IN):
        return DocumentKey(order_id=entry.order_id) if entry.order_id else None
    return DocumentKey(purchase_order_id=entry.purchase_order_id) if entry.purchase_order_id else None


def list_payment_deposits(session: Session, payment: LedgerEntry) -> list[Deposit]:
    statement = select(Deposit).where(Deposit.payment_id == payment.id).order_by(col(Deposit.id))
    return list(session.exec(statement.execution_options(populate_existing=True)))


def reserve_deposit(session: Session, payment: LedgerEntry, document: DocumentKey | None, amount: Decimal) -> None:
    if document is None or amount == ZERO:
        return
    for deposit in list_payment_deposits(session, payment):
        if _is_held_by(deposit, document):
            deposit.amount += amount
            return
    session.add(Deposit(company_id=payment.company_id, payment_id=payment.id, amount=amount, **vars(document)))


def consume_deposits(session: Session, payment: LedgerEntry, document: DocumentKey | None, amount: Decimal) -> None:
    """Take `amount` from the open amount of `payment`, before it is allocated to an entry of `document`.

    The deposit of `document` is used first, then the unreserved part, then the deposits of other documents.
    """
    deposits = list_payment_deposits(session, payment)
    own_deposits = [deposit for deposit in deposits if _is_held_by(deposit, document)]
    other_deposits = [deposit for deposit in deposits if not _is_held_by(deposit, document)]
    unreserved_amount = payment.open_amount - sum(deposit.amount for deposit in deposits)
    remaining_amount = amount - _reduce_deposits(session, own_deposits, amount)
    _reduce_deposits(session, other_deposits, max(remaining_amount - unreserved_amount, ZERO))


def clear_deposits(session: Session, payment: LedgerEntry) -> None:
    for deposit in list_payment_deposits(session, payment):
        session.delete(deposit)


def _is_held_by(deposit: Deposit, document: DocumentKey | None) -> bool:
    return DocumentKey(deposit.order_id, deposit.purchase_order_id) == document


def _reduce_deposits(session: Session, deposits: list[Deposit], amount: Decimal) -> Decimal:
    """Subtract up to `amount` from `deposits` in order, and return the amount subtracted."""
    shares = distribute_amount(amount, [deposit.amount for deposit in deposits])
    for deposit, share in zip(deposits, shares, strict=True):
        if share == deposit.amount:
            session.delete(deposit)
        else:
            deposit.amount -= share
    return sum(shares, ZERO)
