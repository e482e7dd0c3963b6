from functools import partial

from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.timeline import Event
from seamport.sales_orders.lines import list_lines
from seamport.shipments.schemas import ShipmentCreate, ShipmentLineInput
from seamport.shipments.service import create_shipment
from seamport.workflows.milestones import sync_milestones

PARTIAL_SHIPMENT_DAY = -2
VESSELS = ("Eastern Crane V.112W", "Pacific Heron V.047E", "Northern Tern V.209W", "Coral Petrel V.031S")


def plan_shipments_events(demo: Demo) -> list[Event]:
    return [
        Event(
            plan.ship_day if plan.shipped_pct == 100 else PARTIAL_SHIPMENT_DAY, partial(_ship_order, demo, plan, index)
        )
        for index, plan in enumerate(ORDER_PLANS)
        if plan.shipped_pct
    ]


def _ship_order(demo: Demo, plan: OrderPlan, index: int) -> None:
    order_id = demo.order_ids[plan.customer_po_no]
    request = ShipmentCreate(
        order_id=order_id,
        date=demo.sales.today,
        is_final=plan.shipped_pct == 100,
        vessel=VESSELS[index % len(VESSELS)],
        bill_of_lading_no=f"NGB{demo.sales.today:%y%m%d}{index + 1:02d}",
        lines=[
            ShipmentLineInput(colour=line.colour, size=line.size, qty=line.qty * plan.shipped_pct // 100)
            for line in list_lines(demo.session, order_id)
        ],
    )
    create_shipment(demo.session, demo.sales, request)
    sync_milestones(demo.session, demo.sales, [order_id])
