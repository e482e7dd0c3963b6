"""What customers have paid and still owe, by sales order."""

import datetime as dt
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.rows import ANY_ORDER_ID, COMPANY_ID, fetch_order_rows
from seamport.ledger.models import Allocation, Deposit, EntryKind, LedgerEntry
from seamport.sales_orders.models import SalesOrder

RECEIPT = aliased(LedgerEntry)
IS_ORDER_RECEIVABLE = (
    (col(LedgerEntry.company_id) == COMPANY_ID)
    & (col(LedgerEntry.order_id) == ANY_ORDER_ID)
    & (col(LedgerEntry.kind) == EntryKind.RECEIVABLE)
    & col(LedgerEntry.voided_at).is_(None)
)
SELECT_RECEIVABLE_TOTALS = (
    select(
        col(LedgerEntry.order_id),
        func.sum(LedgerEntry.amount),
        func.sum(LedgerEntry.settled_amount),
        func.sum(LedgerEntry.written_off_amount),
        func.sum(LedgerEntry.open_amount),
        func.max(LedgerEntry.written_off_date),
    )
    .where(IS_ORDER_RECEIVABLE)
    .group_by(col(LedgerEntry.order_id))
)
SELECT_ALLOCATION_DATES = (
    select(col(LedgerEntry.order_id), func.min(RECEIPT.date), func.max(Allocation.date))
    .join(Allocation, col(Allocation.entry_id) == LedgerEntry.id)
    .join(RECEIPT, col(RECEIPT.id) == Allocation.payment_id)
    .where(IS_ORDER_RECEIVABLE, col(Allocation.voided_at).is_(None))
    .group_by(col(LedgerEntry.order_id))
)
SELECT_DEPOSITS = (
    select(col(Deposit.order_id), func.sum(Deposit.amount), func.min(LedgerEntry.date))
    .join(LedgerEntry, col(LedgerEntry.id) == Deposit.payment_id)
    .join(SalesOrder, col(SalesOrder.id) == Deposit.order_id)
    .where(col(Deposit.company_id) == COMPANY_ID, col(Deposit.order_id) == ANY_ORDER_ID)
    .where(col(LedgerEntry.party_id) == SalesOrder.customer_id, col(LedgerEntry.currency) == SalesOrder.currency)
    .group_by(col(Deposit.order_id))
)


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
    totals = fetch_order_rows(session, actor, SELECT_RECEIVABLE_TOTALS, order_ids)
    for order_id, amount, settled, written_off, unpaid, written_off_date in totals:
        payments[order_id] = OrderPayments(amount, settled, written_off, unpaid, last_settled_date=written_off_date)

    allocation_dates = fetch_order_rows(session, actor, SELECT_ALLOCATION_DATES, (row.order_id for row in totals))
    for order_id, receipt_date, allocation_date in allocation_dates:
        order_payments = payments[order_id]
        order_payments.first_receipt_date = receipt_date
        order_payments.last_settled_date = max(allocation_date, order_payments.last_settled_date or allocation_date)

    for order_id, amount, receipt_date in fetch_order_rows(session, actor, SELECT_DEPOSITS, order_ids):
        order_payments = payments[order_id]
        order_payments.deposit_amount = amount
        order_payments.first_receipt_date = min(receipt_date, order_payments.first_receipt_date or receipt_date)
    return payments
