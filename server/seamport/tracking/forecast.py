"""Subqueries that derive the next step and the delay of the enclosing `SalesOrder` from its milestones."""

from datetime import date

from sqlalchemy import Date, ScalarSelect, bindparam, case, select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.rows import match_members
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.purchasing.models import ON_ORDER_STATUSES, PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink
from seamport.sales_orders.models import OrderBomLine, SalesOrder

TODAY = bindparam("today", type_=Date())
IS_ORDER_MILESTONE = col(Milestone.order_id) == SalesOrder.id
IS_OPEN = match_members(col(Milestone.status), [MilestoneStatus.OPEN])
# A lookup by key. With a join, the planner scans all materials once per order.
IS_FABRIC_LINE = (
    select(match_members(col(Material.kind), [MaterialKind.FABRIC]))
    .where(col(Material.id) == OrderBomLine.material_id)
    .scalar_subquery()
)

NEXT_MILESTONE = (
    select(col(Milestone.code), col(Milestone.name), col(Milestone.planned_date))
    .where(IS_ORDER_MILESTONE, IS_OPEN)
    .order_by(col(Milestone.planned_date), col(Milestone.position))
    .limit(1)
    .correlate(SalesOrder)
    .lateral()
)

# A purchase order may serve several orders, so only the fabrics in this order's BOM count.
HAS_UNRECEIVED_FABRIC = (
    select(PurchaseOrderLine)
    .join(OrderBomLine, col(OrderBomLine.material_id) == PurchaseOrderLine.material_id)
    .where(
        col(PurchaseOrderLine.purchase_order_id) == PurchaseOrder.id,
        col(PurchaseOrderLine.received_qty) < PurchaseOrderLine.qty,
        col(OrderBomLine.order_id) == PurchaseOrderLink.order_id,
        IS_FABRIC_LINE,
    )
    .exists()
)
# The linked purchase order whose fabric is expected last.
FABRIC_PURCHASE = (
    select(col(PurchaseOrder.id), col(PurchaseOrder.po_no), col(PurchaseOrder.expected_date))
    .join_from(PurchaseOrderLink, PurchaseOrder)
    .where(
        col(PurchaseOrderLink.order_id) == SalesOrder.id,
        match_members(col(PurchaseOrder.status), ON_ORDER_STATUSES),
        col(PurchaseOrder.expected_date).is_not(None),
        HAS_UNRECEIVED_FABRIC,
    )
    .order_by(col(PurchaseOrder.expected_date).desc(), col(PurchaseOrder.po_no))
    .limit(1)
    .correlate(SalesOrder)
    .lateral()
)

AWAITS_FABRIC = IS_OPEN & match_members(col(Milestone.code), [MilestoneCode.FABRIC_RECEIVED])
FABRIC_DATE = case((AWAITS_FABRIC, FABRIC_PURCHASE.c.expected_date))
# GREATEST ignores a null FABRIC_DATE.
EXPECTED_DATE = func.coalesce(Milestone.completed_date, func.greatest(TODAY, Milestone.planned_date, FABRIC_DATE))
COMPLETED = aliased(Milestone)
LAST_COMPLETED_POSITION = (
    select(func.max(COMPLETED.position))
    .where(
        col(COMPLETED.order_id) == SalesOrder.id, col(COMPLETED.is_critical), col(COMPLETED.completed_date).is_not(None)
    )
    .correlate(SalesOrder)
    .scalar_subquery()
)
SLIP_DAYS = (EXPECTED_DATE - col(Milestone.baseline_date)).label("days")
# The largest delay of a critical milestone, which the ship date takes on. Of the completed milestones only the last
# counts, because it shows whether earlier delays were recovered.
LARGEST_SLIP = (
    select(
        SLIP_DAYS,
        col(Milestone.code),
        col(Milestone.name),
        col(Milestone.status),
        (FABRIC_DATE == EXPECTED_DATE).label("is_caused_by_purchase"),
    )
    .where(
        IS_ORDER_MILESTONE,
        col(Milestone.is_critical),
        IS_OPEN | (col(Milestone.position) == LAST_COMPLETED_POSITION),
        col(Milestone.baseline_date) < EXPECTED_DATE,
    )
    .order_by(SLIP_DAYS.desc(), IS_OPEN.desc(), col(Milestone.position))
    .limit(1)
    .correlate(SalesOrder, FABRIC_PURCHASE)
    .lateral()
)


def select_planned_date(code: MilestoneCode) -> ScalarSelect[date]:
    """Select the planned date of the milestone `code`, or null if the company disabled that step."""
    statement = select(col(Milestone.planned_date)).where(
        IS_ORDER_MILESTONE, match_members(col(Milestone.code), [code])
    )
    return statement.scalar_subquery()
