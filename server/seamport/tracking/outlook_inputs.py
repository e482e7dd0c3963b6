"""Loads what the forecasts and risks of any number of orders depend on, with one row per order."""

from collections import defaultdict
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, select, true
from sqlmodel import Session, col, func

from seamport.core.rows import ANY_ORDER_ID, fetch_rows
from seamport.follow_up.models import MilestoneCode, MilestoneStatus
from seamport.inventory.requirements import IS_PLACED
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLink
from seamport.sales_orders.models import OrderBomLine, SalesOrder
from seamport.tracking.forecast import (
    FABRIC_PURCHASE,
    IS_FABRIC_LINE,
    LARGEST_SLIP,
    NEXT_MILESTONE,
    TODAY,
    select_planned_date,
)


class NextMilestone(NamedTuple):
    code: MilestoneCode
    name: str
    planned_date: date


class Slip(NamedTuple):
    days: int
    step_code: MilestoneCode
    step_name: str
    step_status: MilestoneStatus
    # Set when the expected date of this purchase order causes the delay.
    purchase_order_id: UUID | None
    po_no: str | None


class OverduePurchase(NamedTuple):
    id: UUID
    po_no: str
    expected_date: date


class OutlookInputs(NamedTuple):
    next_milestone: NextMilestone | None
    slip: Slip | None
    # Null if the company disabled the step.
    materials_ordered_date: date | None
    sewing_started_date: date | None
    # The last date on which a letter of credit lets the order ship.
    latest_ship_date: date | None
    # The colour limits of each fabric line of the BOM, where [] applies to every colour.
    fabric_colours: list[list[str]]
    overdue_purchases: list[OverduePurchase]


SELECT_INPUTS = (
    select(
        col(SalesOrder.id),
        NEXT_MILESTONE.c.code.label("next_code"),
        NEXT_MILESTONE.c.name.label("next_name"),
        NEXT_MILESTONE.c.planned_date.label("next_date"),
        LARGEST_SLIP.c.days,
        LARGEST_SLIP.c.code,
        LARGEST_SLIP.c.name,
        LARGEST_SLIP.c.status,
        case((LARGEST_SLIP.c.is_caused_by_purchase, FABRIC_PURCHASE.c.id)).label("purchase_order_id"),
        case((LARGEST_SLIP.c.is_caused_by_purchase, FABRIC_PURCHASE.c.po_no)).label("po_no"),
        select_planned_date(MilestoneCode.MATERIALS_ORDERED).label("materials_ordered_date"),
        select_planned_date(MilestoneCode.SEWING_STARTED).label("sewing_started_date"),
        select(func.max(LetterOfCredit.latest_ship_date))
        .where(col(LetterOfCredit.order_id) == SalesOrder.id)
        .label("latest_ship_date"),
        select(func.json_agg(OrderBomLine.colours))
        .where(col(OrderBomLine.order_id) == SalesOrder.id, IS_FABRIC_LINE)
        .label("fabric_colours"),
    )
    .select_from(SalesOrder)
    .outerjoin(NEXT_MILESTONE, true())
    .outerjoin(FABRIC_PURCHASE, true())
    .outerjoin(LARGEST_SLIP, true())
    .where(col(SalesOrder.id) == ANY_ORDER_ID)
)

SELECT_OVERDUE_PURCHASES = (
    select(
        col(PurchaseOrderLink.order_id),
        col(PurchaseOrder.id),
        col(PurchaseOrder.po_no),
        col(PurchaseOrder.expected_date),
    )
    .join_from(PurchaseOrderLink, PurchaseOrder)
    .where(col(PurchaseOrderLink.order_id) == ANY_ORDER_ID, IS_PLACED, col(PurchaseOrder.expected_date) < TODAY)
    .order_by(col(PurchaseOrder.expected_date), col(PurchaseOrder.po_no))
)


def load_outlook_inputs(session: Session, order_ids: list[UUID], today: date) -> dict[UUID, OutlookInputs]:
    if not order_ids:
        return {}
    overdue_purchases = defaultdict(list)
    for order_id, *columns in fetch_rows(session, SELECT_OVERDUE_PURCHASES, order_ids=order_ids, today=today):
        overdue_purchases[order_id].append(OverduePurchase(*columns))
    return {
        row.id: OutlookInputs(
            NextMilestone(row.next_code, row.next_name, row.next_date) if row.next_code else None,
            Slip(row.days, row.code, row.name, row.status, row.purchase_order_id, row.po_no) if row.days else None,
            row.materials_ordered_date,
            row.sewing_started_date,
            row.latest_ship_date,
            row.fabric_colours or [],
            overdue_purchases[row.id],
        )
        for row in fetch_rows(session, SELECT_INPUTS, order_ids=order_ids, today=today)
    }
