"""Each order buys its own requirement, with one purchase order per supplier."""

from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlmodel import col

from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan, Problem
from dev.demo.orders import approve_if_requested
from dev.demo.timeline import Event
from seamport.base_data.models import Material, MaterialKind
from seamport.core.records import get_records, select_records
from seamport.inventory.requirements import list_order_requirements
from seamport.purchasing.documents import list_lines
from seamport.purchasing.formulas import round_up_to_unit
from seamport.purchasing.lifecycle import submit_purchase_order
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLink, PurchaseOrderStatus
from seamport.purchasing.receipts import receive_purchase_order
from seamport.purchasing.schemas import (
    MaterialQuantity,
    PurchaseReceiptCreate,
    SuggestedLineInput,
    SuggestedPurchaseCreate,
)
from seamport.purchasing.suggested_drafts import create_suggested_purchase_orders
from seamport.sales_orders.models import BOOKED_STAGES
from seamport.workflows.milestones import sync_material_milestones

# Days from the order's ship date.
PLACED_DAY = -72
RECEIVED_DAY = -49
FIRST_LOT_DAY = -58
FIRST_LOT_SHARE = Decimal("0.4")
# The orders whose fabric arrives in two lots.
TWO_LOT_ORDERS = frozenset({"45001", "KO-8015"})


def plan_purchasing_events(demo: Demo) -> list[Event]:
    events = []
    for plan in ORDER_PLANS:
        if plan.stage not in BOOKED_STAGES or plan.problem is Problem.FABRIC_NOT_ORDERED:
            continue
        placed_day = plan.ship_day + PLACED_DAY
        events.append(Event(placed_day, partial(_submit_purchase_orders, demo, plan)))
        # A request made today is still waiting for the administrator.
        if placed_day < 0:
            events.append(Event(placed_day, partial(_approve_purchase_orders, demo, plan)))
        if plan.customer_po_no in TWO_LOT_ORDERS:
            receive_first_lot = partial(_receive_materials, demo, plan, {MaterialKind.FABRIC}, FIRST_LOT_SHARE)
            events.append(Event(plan.ship_day + FIRST_LOT_DAY, receive_first_lot))
        kinds = {MaterialKind.TRIM} if plan.problem is Problem.FABRIC_PO_OVERDUE else set(MaterialKind)
        events.append(Event(plan.ship_day + RECEIVED_DAY, partial(_receive_materials, demo, plan, kinds)))
    return events


def _submit_purchase_orders(demo: Demo, plan: OrderPlan) -> None:
    order_id = demo.order_ids[plan.customer_po_no]
    lines = [
        SuggestedLineInput(material_id=requirement.material_id, qty=round_up_to_unit(requirement.required_qty))
        for requirement in list_order_requirements(demo.session, demo.buyer, order_id)
    ]
    request = SuggestedPurchaseCreate(lines=lines, order_id=order_id)
    for draft in create_suggested_purchase_orders(demo.session, demo.buyer, request):
        submit_purchase_order(demo.session, demo.buyer, draft.id)
    sync_material_milestones(demo.session, demo.buyer, [line.material_id for line in lines])


def _approve_purchase_orders(demo: Demo, plan: OrderPlan) -> None:
    for purchase_order in _list_purchase_orders(demo, plan):
        approve_if_requested(demo, purchase_order.id)


def _receive_materials(demo: Demo, plan: OrderPlan, kinds: set[MaterialKind], share: Decimal = Decimal(1)) -> None:
    """Receive `share` of what is outstanding on the order's purchase orders for materials of `kinds`."""
    received_ids: list[UUID] = []
    for purchase_order in _list_purchase_orders(demo, plan):
        lines = list_lines(demo.session, purchase_order)
        materials = get_records(demo.session, demo.warehouse, Material, (line.material_id for line in lines))
        received_lines = [
            MaterialQuantity(material_id=line.material_id, qty=round_up_to_unit((line.qty - line.received_qty) * share))
            for line in lines
            if materials[line.material_id].kind in kinds
        ]
        if received_lines:
            request = PurchaseReceiptCreate(lines=received_lines)
            receive_purchase_order(demo.session, demo.warehouse, purchase_order.id, request)
            received_ids.extend(line.material_id for line in received_lines)
    sync_material_milestones(demo.session, demo.warehouse, received_ids)


def _list_purchase_orders(demo: Demo, plan: OrderPlan) -> list[PurchaseOrder]:
    """Return the order's purchase orders that are not yet received."""
    statement = (
        select_records(demo.buyer, PurchaseOrder)
        .join(PurchaseOrderLink)
        .where(
            PurchaseOrderLink.order_id == demo.order_ids[plan.customer_po_no],
            PurchaseOrder.status != PurchaseOrderStatus.RECEIVED,
        )
    )
    return list(demo.session.exec(statement.order_by(col(PurchaseOrder.po_no))))
