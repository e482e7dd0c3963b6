"""The entries that other documents post. Callers have locked the sales order or purchase order."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.records import get_record, select_records
from seamport.costing.models import CostItem
from seamport.ledger.allocations import apply_deposit_share, apply_remaining_deposits, void_entry
from seamport.ledger.deposits import DocumentKey
from seamport.ledger.entries import insert_entry, lock_party_ledger
from seamport.ledger.models import CashCategory, EntryKind, LedgerEntry
from seamport.payroll.models import PayrollRun
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderStatus, PurchaseReceipt
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.shipments.models import Shipment


def post_shipment_receivable(session: Session, actor: Actor, order: SalesOrder, shipment: Shipment) -> None:
    """Post the receivable of `shipment` and apply the order's deposits to it."""
    entry = _post_party_entry(
        session,
        actor,
        EntryKind.RECEIVABLE,
        order.customer_id,
        shipment.date,
        shipment.amount,
        order,
        order_id=order.id,
        shipment_id=shipment.id,
    )
    if shipment.is_final or order.stage is OrderStage.SHIPPED:
        apply_order_deposits(session, actor, order)
    elif entry:
        apply_deposit_share(session, actor, entry, order.total_amount)


def post_receipt_payable(
    session: Session, actor: Actor, purchase_order: PurchaseOrder, receipt: PurchaseReceipt
) -> None:
    """Post the payable of `receipt` and apply the PO's deposits to it. Update the PO's status before calling this."""
    entry = _post_party_entry(
        session,
        actor,
        EntryKind.PAYABLE,
        purchase_order.supplier_id,
        receipt.date,
        receipt.amount,
        purchase_order,
        purchase_order_id=purchase_order.id,
        receipt_id=receipt.id,
    )
    if purchase_order.status is PurchaseOrderStatus.RECEIVED:
        apply_purchase_order_deposits(session, actor, purchase_order)
    elif entry:
        apply_deposit_share(session, actor, entry, purchase_order.total_amount)


def post_cost_item_payable(session: Session, actor: Actor, item: CostItem, supplier_id: UUID) -> None:
    _post_party_entry(
        session,
        actor,
        EntryKind.PAYABLE,
        supplier_id,
        item.date,
        item.amount,
        item,
        order_id=item.order_id,
        cost_item_id=item.id,
        note=item.note,
    )


def post_payroll_payment(session: Session, actor: Actor, run: PayrollRun, date: dt.date) -> None:
    if run.total_amount > ZERO:
        insert_entry(
            session,
            actor,
            EntryKind.CASH_OUT,
            category=CashCategory.PAYROLL,
            amount=run.total_amount,
            currency=actor.base_currency,
            exchange_rate=Decimal(1),
            date=date,
            due_date=date,
            payroll_run_id=run.id,
        )


def apply_order_deposits(session: Session, actor: Actor, order: SalesOrder) -> None:
    """Apply the rest of the deposits of `order`, which has finished shipping, to its open receivables."""
    lock_party_ledger(session, actor, order.customer_id)
    apply_remaining_deposits(session, actor, DocumentKey(order_id=order.id))


def apply_purchase_order_deposits(session: Session, actor: Actor, purchase_order: PurchaseOrder) -> None:
    """Apply the rest of the deposits of `purchase_order`, which is received or closed short, to its open payables."""
    lock_party_ledger(session, actor, purchase_order.supplier_id)
    apply_remaining_deposits(session, actor, DocumentKey(purchase_order_id=purchase_order.id))


def void_shipment_receivable(session: Session, actor: Actor, shipment: Shipment, reason: str) -> None:
    _void_posted_entry(session, actor, col(LedgerEntry.shipment_id) == shipment.id, reason)


def void_receipt_payable(session: Session, actor: Actor, receipt: PurchaseReceipt, reason: str) -> None:
    _void_posted_entry(session, actor, col(LedgerEntry.receipt_id) == receipt.id, reason)


def void_cost_item_payable(session: Session, actor: Actor, item: CostItem, reason: str) -> None:
    _void_posted_entry(session, actor, col(LedgerEntry.cost_item_id) == item.id, reason)


def _post_party_entry(
    session: Session,
    actor: Actor,
    kind: EntryKind,
    party_id: UUID,
    date: dt.date,
    amount: Decimal,
    document: SalesOrder | PurchaseOrder | CostItem,
    **values: object,
) -> LedgerEntry | None:
    """Post `amount` in the currency and at the rate of `document`. Goods that are free of charge post nothing."""
    if amount <= ZERO:
        return None
    party = get_record(session, actor, Party, party_id)
    lock_party_ledger(session, actor, party_id)
    return insert_entry(
        session,
        actor,
        kind,
        amount=amount,
        currency=document.currency,
        exchange_rate=document.exchange_rate,
        party_id=party_id,
        date=date,
        due_date=date + dt.timedelta(days=party.payment_terms_days),
        **values,
    )


def _void_posted_entry(session: Session, actor: Actor, source_condition: ColumnElement[bool], reason: str) -> None:
    if entry := session.exec(select_records(actor, LedgerEntry).where(source_condition)).first():
        lock_party_ledger(session, actor, entry.party_id)
        void_entry(session, actor, get_record(session, actor, LedgerEntry, entry.id, lock=True), reason)
