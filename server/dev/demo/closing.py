from functools import partial

from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.orders import get_order_owner
from dev.demo.timeline import Event
from seamport.sales_orders.models import OrderStage
from seamport.sales_orders.schemas import OrderAdvance
from seamport.workflows.orders import advance_order

DAYS_FROM_SHIPMENT_TO_CLOSING = 62


def plan_closing_events(demo: Demo) -> list[Event]:
    return [
        Event(plan.ship_day + DAYS_FROM_SHIPMENT_TO_CLOSING, partial(_close_order, demo, plan))
        for plan in ORDER_PLANS
        if plan.stage is OrderStage.CLOSED
    ]


def _close_order(demo: Demo, plan: OrderPlan) -> None:
    request = OrderAdvance(to_stage=OrderStage.CLOSED)
    advance_order(demo.session, get_order_owner(demo, plan), demo.order_ids[plan.customer_po_no], request)
