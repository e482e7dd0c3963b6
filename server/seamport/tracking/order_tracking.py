"""Everything that is recorded elsewhere about one order."""

from decimal import ROUND_DOWN, Decimal

from sqlmodel import Session, col, select

from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO
from seamport.core.rows import ORDER_ID
from seamport.costing.cost_sheets import get_cost_sheet
from seamport.follow_up.actions import FOLLOW_UP_STAGES
from seamport.follow_up.reads import build_milestone_reads, list_order_milestones
from seamport.follow_up.schedule import get_due_date
from seamport.ledger.order_payments import OrderPayments, get_order_payments
from seamport.production.progress import calculate_progress_pct, get_finished_qty, get_process_outputs
from seamport.purchasing.order_materials import build_material_reads, list_material_reads
from seamport.purchasing.readiness import calculate_readiness, extract_shortages
from seamport.purchasing.reads import list_linked_purchase_orders
from seamport.purchasing.schemas import OrderMaterialRead, ReadinessStatus
from seamport.sales_orders.models import OPEN_STAGES, SalesOrder
from seamport.shipments.models import Shipment
from seamport.shipments.reads import build_shipment_summary
from seamport.shipments.schemas import ShipmentSummary
from seamport.tracking.outlook import OutlookOrder, calculate_outlooks
from seamport.tracking.schemas import OrderTracking, PaymentProgress

SELECT_SHIPMENTS = (
    select(Shipment).where(Shipment.order_id == ORDER_ID).order_by(col(Shipment.date), col(Shipment.shipment_no))
)


def build_order_tracking(session: Session, actor: Actor, order: SalesOrder) -> OrderTracking:
    if order.stage in OPEN_STAGES:
        readiness = calculate_readiness(session, actor, [order.id])
        materials, shortages = build_material_reads(session, actor, readiness), extract_shortages(readiness)
    else:
        materials, shortages = list_material_reads(session, actor, order), []
    due_date = get_due_date(order)
    outlook_order = OutlookOrder(order.id, order.stage, due_date, order.shipped_date, order.colours)
    outlook = calculate_outlooks(session, actor, [outlook_order], shortages)[order.id]
    finished_qty = get_finished_qty(get_process_outputs(session, actor, [order.id])[order.id])
    shipments = _list_shipments(session, actor, order)
    return OrderTracking(
        due_date=due_date,
        forecast_ship_date=outlook.forecast_ship_date,
        delay_days=outlook.delay_days,
        risks=outlook.risks,
        milestones=build_milestone_reads(session, actor, list_order_milestones(session, actor, order.id)),
        can_add_milestone=actor.has_role(Role.SALES) and order.stage in FOLLOW_UP_STAGES,
        progress_pct=calculate_progress_pct(finished_qty, order.total_qty),
        finished_qty=finished_qty,
        shipped_qty=sum(shipment.total_qty for shipment in shipments if not shipment.voided_at),
        materials=materials,
        ready_material_count=sum(_is_ready(material, order) for material in materials),
        purchase_orders=list_linked_purchase_orders(session, actor, order.id),
        shipments=shipments,
        cost_sheet=get_cost_sheet(session, actor, order) if actor.can_read_prices else None,
        payment=_build_payment_progress(session, actor, order) if actor.can_read_prices else None,
    )


def _is_ready(material: OrderMaterialRead, order: SalesOrder) -> bool:
    """A shipped order has had all its materials, whether or not their issues were recorded."""
    return material.status is ReadinessStatus.READY or order.shipped_date is not None


def _list_shipments(session: Session, actor: Actor, order: SalesOrder) -> list[ShipmentSummary]:
    shipments = session.exec(SELECT_SHIPMENTS, params={"order_id": order.id})
    return [build_shipment_summary(actor, shipment, order) for shipment in shipments]


def _build_payment_progress(session: Session, actor: Actor, order: SalesOrder) -> PaymentProgress:
    payments = get_order_payments(session, actor, [order.id])[order.id]
    return PaymentProgress(
        paid_amount=payments.paid_amount,
        unpaid_amount=payments.unpaid_amount,
        paid_pct=_calculate_paid_pct(payments, order),
    )


def _calculate_paid_pct(payments: OrderPayments, order: SalesOrder) -> Decimal:
    """Compare with the order's value until it has shipped, and then with what the customer was charged."""
    total_amount = payments.receivable_amount if order.shipped_date else order.total_amount
    expected_amount = total_amount - payments.written_off_amount
    paid_share = min(payments.paid_amount / expected_amount, Decimal(1)) if expected_amount > 0 else ZERO
    return (paid_share * 100).quantize(Decimal("0.1"), ROUND_DOWN)
