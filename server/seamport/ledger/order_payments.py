"""What customers have paid and still owe, by sales order."""

import datetime as dt
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.rows import fetch_rows
from seamport.ledger.models import Allocation, Deposit, EntryKind, LedgerEntry


@dataclass
class OrderPayments:
    """Amounts are in the order's currency. Voided entries are left out."""

    receivable_amount: Decimal = ZERO
    settled_amount: Decimal = ZERO
    written_off_amount: Decimal = ZERO
    unpaid_amount: Decimal = ZERO
    # Received for the order and not yet applied to a receivable.
    deposit_amount: Decimal = ZERO
    first_receipt_date: dt.date | None = None
    # The date of the latest allocation or write-off.
    last_settled_date: dt.date | None = None

    @property
    def paid_amount(self) -> Decimal:
        return self.settled_amount + self.deposit_amount


def get_order_payments(session: Session, actor: Actor, order_ids: Collection[UUID]) -> dict[UUID, OrderPayments]:
    """Return the payments of each of `order_ids`, in three queries. The caller withholds them by role."""
    payments = {order_id: OrderPayments() for order_id in order_ids}
    is_order_receivable = (
        (col(LedgerEntry.company_id) == actor.company_id)
        & col(LedgerEntry.order_id).in_(order_ids)
        & (col(LedgerEntry.kind) == EntryKind.RECEIVABLE)
        & col(LedgerEntry.voided_at).is_(None)
    )
    _add_receivable_totals(session, payments, is_order_receivable)
    _add_allocation_dates(session, payments, is_order_receivable)
    _add_deposits(session, actor, payments)
    return payments


def _add_receivable_totals(
    session: Session, payments: dict[UUID, OrderPayments], is_order_receivable: ColumnElement[bool]
) -> None:
    statement = (
        select(
            col(LedgerEntry.order_id),
            func.sum(LedgerEntry.amount),
            func.sum(LedgerEntry.settled_amount),
            func.sum(LedgerEntry.written_off_amount),
            func.sum(LedgerEntry.open_amount),
            func.max(LedgerEntry.written_off_date),
        )
        .where(is_order_receivable)
        .group_by(col(LedgerEntry.order_id))
    )
    for order_id, amount, settled, written_off, unpaid, written_off_date in fetch_rows(session, statement):
        payments[order_id] = OrderPayments(amount, settled, written_off, unpaid, last_settled_date=written_off_date)


def _add_allocation_dates(
    session: Session, payments: dict[UUID, OrderPayments], is_order_receivable: ColumnElement[bool]
) -> None:
    receipt = aliased(LedgerEntry)
    statement = (
        select(col(LedgerEntry.order_id), func.min(receipt.date), func.max(Allocation.date))
        .join(Allocation, col(Allocation.entry_id) == LedgerEntry.id)
        .join(receipt, col(receipt.id) == Allocation.payment_id)
        .where(is_order_receivable, col(Allocation.voided_at).is_(None))
        .group_by(col(LedgerEntry.order_id))
    )
    for order_id, receipt_date, allocation_date in fetch_rows(session, statement):
        order_payments = payments[order_id]
        order_payments.first_receipt_date = receipt_date
        order_payments.last_settled_date = max(allocation_date, order_payments.last_settled_date or allocation_date)


def _add_deposits(session: Session, actor: Actor, payments: dict[UUID, OrderPayments]) -> None:
    statement = (
        select(col(Deposit.order_id), func.sum(Deposit.amount), func.min(LedgerEntry.date))
        .join(LedgerEntry, col(LedgerEntry.id) == Deposit.payment_id)
        .where(col(Deposit.company_id) == actor.company_id, col(Deposit.order_id).in_(payments))
        .group_by(col(Deposit.order_id))
    )
    for order_id, amount, receipt_date in fetch_rows(session, statement):
        order_payments = payments[order_id]
        order_payments.deposit_amount = amount
        order_payments.first_receipt_date = min(receipt_date, order_payments.first_receipt_date or receipt_date)
