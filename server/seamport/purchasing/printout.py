"""The printable purchase order that the supplier receives."""

from sqlmodel import Session, col, select

from seamport.base_data.models import Material, Party
from seamport.core.actor import Actor
from seamport.core.records import get_record, get_records
from seamport.core.templates import render_template
from seamport.identity.models import Company, User
from seamport.purchasing.documents import list_lines
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import SalesOrder

STAMPS = {
    PurchaseOrderStatus.DRAFT: "Draft, not an order 草稿，非正式订单",
    PurchaseOrderStatus.PENDING_APPROVAL: "Awaiting approval, not an order 待审批，非正式订单",
    PurchaseOrderStatus.CANCELLED: "Cancelled 已取消",
}


def render_purchase_order(session: Session, actor: Actor, purchase_order: PurchaseOrder) -> str:
    lines = list_lines(session, purchase_order)
    order_numbers = session.exec(
        select(SalesOrder.order_no)
        .join(PurchaseOrderLink, col(PurchaseOrderLink.order_id) == SalesOrder.id)
        .where(PurchaseOrderLink.purchase_order_id == purchase_order.id)
        .order_by(SalesOrder.order_no)
    ).all()
    return render_template(
        "purchase_order.html",
        company=session.get_one(Company, actor.company_id),
        reference=purchase_order.po_no,
        stamp=STAMPS.get(purchase_order.status),
        purchase_order=purchase_order,
        supplier=get_record(session, actor, Party, purchase_order.supplier_id),
        contact=get_record(session, actor, User, purchase_order.created_by_id),
        lines=lines,
        materials=get_records(session, actor, Material, (line.material_id for line in lines)),
        order_numbers=order_numbers,
    )
