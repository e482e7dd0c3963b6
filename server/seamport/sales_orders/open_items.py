"""What is still open on an order, which the app lists before the order is cancelled or closed."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from seamport.base_data.models import Material, Party
from seamport.base_data.schemas import MaterialReference
from seamport.core.actor import Actor
from seamport.core.decimals import DecimalString
from seamport.core.records import get_record
from seamport.core.schemas import Schema
from seamport.inventory.models import StockMovement
from seamport.ledger.models import Deposit, EntryKind, LedgerEntry
from seamport.purchasing.models import ON_ORDER_STATUSES, PurchaseOrder, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import SalesOrder


class OpenPurchaseOrder(Schema):
    id: UUID
    po_no: str
    supplier_name: str
    status: PurchaseOrderStatus


class OpenIssuedMaterial(Schema):
    material: MaterialReference
    qty: DecimalString


class OpenLedgerAmount(Schema):
    """`id` and `entryNo` are those of the receivable or, for a deposit, of the payment."""

    id: UUID
    entry_no: str
    currency: str
    amount: DecimalString


class OrderOpenItems(Schema):
    purchase_orders: list[OpenPurchaseOrder]
    issued_materials: list[OpenIssuedMaterial]
    receivables: list[OpenLedgerAmount]
    deposits: list[OpenLedgerAmount]


def get_open_items(session: Session, actor: Actor, order_id: UUID) -> OrderOpenItems:
    order = get_record(session, actor, SalesOrder, order_id)
    return OrderOpenItems(
        purchase_orders=_list_open_purchase_orders(session, order),
        issued_materials=_list_issued_materials(session, order),
        receivables=_list_unpaid_receivables(session, order),
        deposits=_list_deposits(session, order),
    )


def _list_open_purchase_orders(session: Session, order: SalesOrder) -> list[OpenPurchaseOrder]:
    statement = (
        select(PurchaseOrder, Party.name)
        .join(PurchaseOrderLink, col(PurchaseOrderLink.purchase_order_id) == PurchaseOrder.id)
        .join(Party, col(Party.id) == PurchaseOrder.supplier_id)
        .where(PurchaseOrderLink.order_id == order.id, col(PurchaseOrder.status).in_(ON_ORDER_STATUSES))
        .order_by(PurchaseOrder.po_no)
    )
    return [OpenPurchaseOrder.from_row(row, supplier_name=name) for row, name in session.exec(statement)]


def _list_issued_materials(session: Session, order: SalesOrder) -> list[OpenIssuedMaterial]:
    issued_qty = -func.sum(StockMovement.qty)
    statement = (
        select(Material, issued_qty)
        .join(StockMovement, col(StockMovement.material_id) == Material.id)
        .where(StockMovement.order_id == order.id)
        .group_by(col(Material.id))
        .having(issued_qty > 0)
        .order_by(Material.code)
    )
    return [
        OpenIssuedMaterial(material=MaterialReference.model_validate(material), qty=qty)
        for material, qty in session.exec(statement)
    ]


def _list_unpaid_receivables(session: Session, order: SalesOrder) -> list[OpenLedgerAmount]:
    statement = select(LedgerEntry).where(
        LedgerEntry.order_id == order.id, LedgerEntry.kind == EntryKind.RECEIVABLE, LedgerEntry.open_amount > 0
    )
    entries = session.exec(statement.order_by(LedgerEntry.entry_no))
    return [OpenLedgerAmount.from_row(entry, amount=entry.open_amount) for entry in entries]


def _list_deposits(session: Session, order: SalesOrder) -> list[OpenLedgerAmount]:
    statement = (
        select(LedgerEntry, func.sum(Deposit.amount))
        .join(Deposit, col(Deposit.payment_id) == LedgerEntry.id)
        .where(Deposit.order_id == order.id)
        .group_by(col(LedgerEntry.id))
        .order_by(LedgerEntry.entry_no)
    )
    return [OpenLedgerAmount.from_row(payment, amount=amount) for payment, amount in session.exec(statement)]
