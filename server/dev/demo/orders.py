"""Creates, submits, approves, amends and cancels the demo orders."""

from decimal import Decimal
from functools import partial
from uuid import UUID

from dev.demo.catalogue import EXCHANGE_RATES
from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.timeline import Event
from seamport.approvals.schemas import ApprovalDecision
from seamport.approvals.service import find_latest_approval
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.sales_orders.amendment_schemas import AmendmentCreate
from seamport.sales_orders.models import OrderStage, PaymentMethod, SalesOrder
from seamport.sales_orders.schemas import OrderAdvance, OrderCreate, OrderLineInput
from seamport.sales_orders.service import create_order
from seamport.workflows.approvals import decide_approval
from seamport.workflows.orders import advance_order, amend_order, submit_order

DEPOSIT_PCT = Decimal(30)
QTY_STEP = 10
PORT_OF_LOADING = "Ningbo"
PORTS_BY_COUNTRY = {
    "Sweden": "Gothenburg",
    "France": "Le Havre",
    "United States": "Seattle",
    "Germany": "Hamburg",
    "Australia": "Sydney",
}
# This order is placed smaller, and an approved amendment raises it to its planned quantity.
AMENDED_PO_NO = "45077"
QTY_BEFORE_AMENDMENT = 1800
DAYS_UNTIL_AMENDMENT = 2
DAYS_UNTIL_CANCELLATION = 3


def plan_orders_events(demo: Demo) -> list[Event]:
    events = []
    for plan in ORDER_PLANS:
        events.append(Event(plan.order_day, partial(_place_order, demo, plan)))
        if plan.customer_po_no == AMENDED_PO_NO:
            events.append(Event(plan.order_day + DAYS_UNTIL_AMENDMENT, partial(_amend_order, demo, plan)))
        if plan.stage is OrderStage.CANCELLED:
            events.append(Event(plan.order_day + DAYS_UNTIL_CANCELLATION, partial(_cancel_order, demo, plan)))
    return events


def get_order(demo: Demo, plan: OrderPlan) -> SalesOrder:
    return demo.session.get_one(SalesOrder, demo.order_ids[plan.customer_po_no])


def get_order_owner(demo: Demo, plan: OrderPlan) -> Actor:
    return demo.second_sales if ORDER_PLANS.index(plan) % 2 else demo.sales


def _build_lines(plan: OrderPlan, total_qty: int) -> list[OrderLineInput]:
    """Spread `total_qty` evenly over the colours, with the smallest and the largest size at half weight."""
    style = plan.style
    weights = {
        (colour, size): 1 if size in (style.sizes[0], style.sizes[-1]) else 2
        for colour in style.colours
        for size in style.sizes
    }
    unit_qty = total_qty // sum(weights.values()) // QTY_STEP * QTY_STEP
    lines = [
        OrderLineInput(colour=colour, size=size, qty=unit_qty * weight, unit_price=style.unit_price)
        for (colour, size), weight in weights.items()
    ]
    lines[len(style.sizes) // 2].qty += total_qty - sum(line.qty for line in lines)
    return lines


def _place_order(demo: Demo, plan: OrderPlan) -> None:
    owner = get_order_owner(demo, plan)
    customer = demo.session.get_one(Party, demo.party_ids[plan.style.customer])
    request = OrderCreate(
        customer_id=customer.id,
        sample_id=demo.sample_ids[plan.style_no],
        customer_po_no=plan.customer_po_no,
        currency=customer.currency,
        exchange_rate=EXCHANGE_RATES[customer.currency],
        ship_date=demo.get_date(plan.ship_day),
        trade_terms="FOB",
        port_of_loading=PORT_OF_LOADING,
        port_of_discharge=PORTS_BY_COUNTRY[customer.country],
        payment_method=PaymentMethod.LC if plan.pays_by_lc else PaymentMethod.TT,
        deposit_pct=0 if plan.pays_by_lc else DEPOSIT_PCT,
        lines=_build_lines(plan, QTY_BEFORE_AMENDMENT if plan.customer_po_no == AMENDED_PO_NO else plan.qty),
    )
    order = create_order(demo.session, owner, request)
    demo.order_ids[plan.customer_po_no] = order.id
    if plan.stage is not OrderStage.DRAFT:
        submit_order(demo.session, owner, order.id)
    if plan.stage is not OrderStage.PENDING_APPROVAL:
        approve_if_requested(demo, order.id)


def _amend_order(demo: Demo, plan: OrderPlan) -> None:
    order = get_order(demo, plan)
    request = AmendmentCreate(
        version=order.version, reason="Customer added stock for two new stores", lines=_build_lines(plan, plan.qty)
    )
    amendment = amend_order(demo.session, get_order_owner(demo, plan), order.id, request)
    approve_if_requested(demo, amendment.id)


def _cancel_order(demo: Demo, plan: OrderPlan) -> None:
    request = OrderAdvance(to_stage=OrderStage.CANCELLED, reason="Customer replaced this PO with a larger one")
    advance_order(demo.session, get_order_owner(demo, plan), demo.order_ids[plan.customer_po_no], request)


def approve_if_requested(demo: Demo, entity_id: UUID) -> None:
    if approval := find_latest_approval(demo.session, demo.admin, entity_id):
        decide_approval(demo.session, demo.admin, approval.id, ApprovalDecision(decision="approved"))
