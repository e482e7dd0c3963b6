"""Opening stock, each order's issues, a return, a count, and the issue that raises the low-stock alert."""

from decimal import Decimal
from functools import partial

from dev.demo import catalogue
from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.timeline import Event
from seamport.inventory import service
from seamport.inventory.schemas import (
    OrderIssueLine,
    OrderIssueRequest,
    StockAdjustRequest,
    StockIssueRequest,
    StockReceiveRequest,
    StockReturnRequest,
)
from seamport.inventory.stock_reads import get_order_stock, get_stock_detail
from seamport.purchasing.formulas import round_up_to_unit
from seamport.sales_orders.models import OrderStage
from seamport.workflows.milestones import sync_issue_milestones, sync_material_milestones

OPENING_DAY = min(plan.order_day for plan in ORDER_PLANS) - 7
OPENING_STOCK_RATIO = Decimal("1.2")
ISSUE_DAYS_BEFORE_SHIPPING = 38
PRODUCED_STAGES = (OrderStage.IN_PRODUCTION, OrderStage.SHIPPED, OrderStage.CLOSED)


def plan_stock_events(demo: Demo) -> list[Event]:
    issues = [
        Event(plan.ship_day - ISSUE_DAYS_BEFORE_SHIPPING, partial(_issue_order_materials, demo, plan))
        for plan in ORDER_PLANS
        if plan.stage in PRODUCED_STAGES
    ]
    return [
        Event(OPENING_DAY, partial(_receive_opening_stock, demo)),
        *issues,
        Event(-12, partial(_return_leftover_fabric, demo)),
        Event(-5, partial(_count_buttons, demo)),
        Event(-1, partial(_issue_rib_below_safety_stock, demo)),
    ]


def _receive_opening_stock(demo: Demo) -> None:
    for code, _, _, _, safety_stock, _, purchase_price in catalogue.MATERIALS:
        if qty := Decimal(safety_stock) * OPENING_STOCK_RATIO:
            request = StockReceiveRequest(
                material_id=demo.material_ids[code], qty=qty, unit_cost=purchase_price, reason="期初库存"
            )
            service.receive_stock(demo.session, demo.warehouse, request)


def _issue_order_materials(demo: Demo, plan: OrderPlan) -> None:
    order_id = demo.order_ids[plan.customer_po_no]
    lines = [
        OrderIssueLine(material_id=line.material.id, qty=round_up_to_unit(line.remaining_qty))
        for line in get_order_stock(demo.session, demo.warehouse, order_id).lines
    ]
    issues = service.issue_order_materials(
        demo.session, demo.warehouse, OrderIssueRequest(order_id=order_id, lines=lines)
    )
    sync_issue_milestones(demo.session, demo.warehouse, issues)


def _return_leftover_fabric(demo: Demo) -> None:
    request = StockReturnRequest(
        material_id=demo.material_ids["F-2101"], order_id=demo.order_ids["MS-0533"], qty="86.5", reason="裁剪余料"
    )
    service.return_stock(demo.session, demo.warehouse, request)
    sync_material_milestones(demo.session, demo.warehouse, [request.material_id])


def _count_buttons(demo: Demo) -> None:
    stock = get_stock_detail(demo.session, demo.warehouse, demo.material_ids["T-2101"])
    request = StockAdjustRequest(
        material_id=stock.id, expected_on_hand=stock.on_hand, counted_qty=stock.on_hand - 140, reason="月度盘点"
    )
    service.adjust_stock(demo.session, demo.warehouse, request)


def _issue_rib_below_safety_stock(demo: Demo) -> None:
    stock = get_stock_detail(demo.session, demo.warehouse, demo.material_ids["F-1050"])
    request = StockIssueRequest(material_id=stock.id, qty=stock.on_hand - stock.safety_stock + 14, reason="样衣间领用")
    service.issue_stock(demo.session, demo.warehouse, request)
    sync_material_milestones(demo.session, demo.warehouse, [stock.id])
