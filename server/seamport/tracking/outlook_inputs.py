"""Loads what the forecasts and risks of any number of orders depend on, with one row per order."""

from collections.abc import Iterator
from datetime import date
from itertools import islice
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import case, exists, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Session, col, func

from seamport.core.rows import ANY_ORDER_ID, SQL_ZERO, fetch_rows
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


class OutlookInputs(NamedTuple):
    next_milestone: NextMilestone | None
    slip: Slip | None
    # Null if the company disabled the step.
    materials_ordered_date: date | None
    sewing_started_date: date | None
    # The last date on which a letter of credit lets the order ship.
    latest_ship_date: date | None
    # The colour limits of each fabric line of the BOM, where [] applies to every colour. Null if no line has one.
    fabric_colours: list[list[str]] | None
    # The fields of each `OverduePurchaseRisk`.
    overdue_purchases: list[dict[str, object]] | None


OVERDUE_PURCHASE = func.json_build_object(
    "days",
    TODAY - col(PurchaseOrder.expected_date),
    "purchase_order_id",
    PurchaseOrder.id,
    "po_no",
    PurchaseOrder.po_no,
)
OVERDUE_PURCHASES = (
    select(
        func.json_agg(aggregate_order_by(OVERDUE_PURCHASE, col(PurchaseOrder.expected_date), col(PurchaseOrder.po_no)))
    )
    .join_from(PurchaseOrderLink, PurchaseOrder)
    .where(col(PurchaseOrderLink.order_id) == SalesOrder.id, IS_PLACED, col(PurchaseOrder.expected_date) < TODAY)
    .label("overdue_purchases")
)
IS_ORDER_BOM_LINE = col(OrderBomLine.order_id) == SalesOrder.id
FABRIC_COLOURS = case(
    (
        exists().where(IS_ORDER_BOM_LINE, func.cardinality(OrderBomLine.colours) > SQL_ZERO),
        select(func.json_agg(OrderBomLine.colours)).where(IS_ORDER_BOM_LINE, IS_FABRIC_LINE).scalar_subquery(),
    )
).label("fabric_colours")
# Each list has the fields of its named tuple, in the same order.
NEXT_MILESTONE_COLUMNS = [NEXT_MILESTONE.c.code, NEXT_MILESTONE.c.name, NEXT_MILESTONE.c.planned_date]
SLIP_COLUMNS = [
    LARGEST_SLIP.c.days,
    LARGEST_SLIP.c.code,
    LARGEST_SLIP.c.name,
    LARGEST_SLIP.c.status,
    case((LARGEST_SLIP.c.is_caused_by_purchase, FABRIC_PURCHASE.c.id)),
    case((LARGEST_SLIP.c.is_caused_by_purchase, FABRIC_PURCHASE.c.po_no)),
]
SELECT_INPUTS = (
    select(
        col(SalesOrder.id),
        *NEXT_MILESTONE_COLUMNS,
        *SLIP_COLUMNS,
        select_planned_date(MilestoneCode.MATERIALS_ORDERED),
        select_planned_date(MilestoneCode.SEWING_STARTED),
        select(func.max(LetterOfCredit.latest_ship_date))
        .where(col(LetterOfCredit.order_id) == SalesOrder.id)
        .label("latest_ship_date"),
        FABRIC_COLOURS,
        OVERDUE_PURCHASES,
    )
    .select_from(SalesOrder)
    .outerjoin(NEXT_MILESTONE, true())
    .outerjoin(FABRIC_PURCHASE, true())
    .outerjoin(LARGEST_SLIP, true())
    .where(col(SalesOrder.id) == ANY_ORDER_ID)
)


def load_outlook_inputs(session: Session, order_ids: list[UUID], today: date) -> dict[UUID, OutlookInputs]:
    if not order_ids:
        return {}
    rows = fetch_rows(session, SELECT_INPUTS, order_ids=order_ids, today=today)
    return {order_id: _build_inputs(iter(values)) for order_id, *values in rows}


def _build_inputs(values: Iterator[Any]) -> OutlookInputs:
    # By position, because reading a row's columns by name takes most of the time for hundreds of orders.
    next_milestone = NextMilestone._make(islice(values, len(NEXT_MILESTONE_COLUMNS)))
    slip = Slip._make(islice(values, len(SLIP_COLUMNS)))
    return OutlookInputs(next_milestone if next_milestone.code else None, slip if slip.days else None, *values)
