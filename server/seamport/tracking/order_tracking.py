"""Everything that is recorded elsewhere about one order."""

from decimal import ROUND_DOWN, Decimal

from sqlmodel import Session

from seamport.core.actor import Actor, Role
from seamport.follow_up.actions import FOLLOW_UP_STAGES
from seamport.follow_up.reads import build_milestone_reads, list_order_milestones
from seamport.follow_up.schedule import get_due_date
from seamport.ledger.order_payments import OrderPayments, get_order_payments
from seamport.production.progress import calculate_progress_pct, get_finished_qty, get_process_outputs
from seamport.sales_orders.lines import get_shipped_qty_by_cell
from seamport.sales_orders.models import SalesOrder
from seamport.tracking.outlook import calculate_outlooks
from seamport.tracking.schemas import OrderTracking, PaymentProgress


def build_order_tracking(session: Session, actor: Actor, order: SalesOrder) -> OrderTracking:
    outlook = calculate_outlooks(session, actor, [order])[order.id]
    finished_qty = get_finished_qty(get_process_outputs(session, actor, [order.id])[order.id])
    return OrderTracking(
        due_date=get_due_date(order),
        forecast_ship_date=outlook.forecast_ship_date,
        delay_days=outlook.delay_days,
        risks=outlook.risks,
        milestones=build_milestone_reads(session, actor, list_order_milestones(session, actor, order.id)),
        can_add_milestone=actor.has_role(Role.SALES) and order.stage in FOLLOW_UP_STAGES,
        progress_pct=calculate_progress_pct(finished_qty, order.total_qty),
        finished_qty=finished_qty,
        shipped_qty=sum(get_shipped_qty_by_cell(session, order.id).values()),
        payment=_build_payment_progress(session, actor, order) if actor.can_read_prices else None,
    )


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
    paid_share = min(payments.paid_amount / expected_amount, 1) if expected_amount > 0 else 0
    return Decimal(paid_share * 100).quantize(Decimal("0.1"), ROUND_DOWN)
