"""Loads what forecasts and risks depend on, in four queries for any number of orders.

The statements are constants because building them takes longer than running them for one order.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.rows import ANY_ORDER_ID, fetch_order_rows
from seamport.follow_up.models import Milestone
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.purchasing.models import (
    ON_ORDER_STATUSES,
    PLACED_STATUSES,
    PurchaseOrder,
    PurchaseOrderLine,
    PurchaseOrderLink,
)
from seamport.purchasing.readiness import MaterialReadiness, calculate_readiness
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, OrderBomLine, OrderStage, SalesOrder
from seamport.tracking.forecast import MilestoneDates


class AwaitedPurchase(NamedTuple):
    """A linked purchase order that has an expected date and is not fully received."""

    id: UUID
    po_no: str
    expected_date: date
    is_placed: bool
    has_unreceived_fabric: bool


@dataclass
class OutlookInputs:
    stage: OrderStage
    due_date: date
    shipped_date: date | None
    colours: list[str]
    # The colour limits of each fabric line of the BOM, where [] applies to every colour. None without fabric.
    fabric_colours: list[list[str]] | None
    # The last date on which a letter of credit lets the order ship.
    latest_ship_date: date | None
    milestones: list[MilestoneDates] = field(default_factory=list)
    materials: Sequence[MaterialReadiness] = ()
    purchases: list[AwaitedPurchase] = field(default_factory=list)


# A lookup by key. With a join, the planner scans all materials once per order.
IS_FABRIC_LINE = (
    select(col(Material.kind) == MaterialKind.FABRIC)
    .where(col(Material.id) == OrderBomLine.material_id)
    .scalar_subquery()
)

SELECT_ORDERS = select(
    col(SalesOrder.id),
    col(SalesOrder.stage),
    func.coalesce(SalesOrder.balance_ship_date, SalesOrder.ship_date),
    col(SalesOrder.shipped_date),
    col(SalesOrder.colours),
    select(func.json_agg(OrderBomLine.colours))
    .where(col(OrderBomLine.order_id) == SalesOrder.id, IS_FABRIC_LINE)
    .scalar_subquery(),
    select(func.max(LetterOfCredit.latest_ship_date))
    .where(col(LetterOfCredit.order_id) == SalesOrder.id)
    .scalar_subquery(),
).where(col(SalesOrder.id) == ANY_ORDER_ID)

SELECT_MILESTONES = (
    select(col(Milestone.order_id), *(getattr(Milestone, name) for name in MilestoneDates._fields))
    .where(col(Milestone.order_id) == ANY_ORDER_ID)
    .order_by(col(Milestone.position))
)

SELECT_PURCHASES = (
    select(
        col(PurchaseOrderLink.order_id),
        col(PurchaseOrder.id),
        col(PurchaseOrder.po_no),
        col(PurchaseOrder.expected_date),
        col(PurchaseOrder.status).in_(PLACED_STATUSES),
        # A purchase order may serve several orders, so only the fabrics in this order's BOM count.
        select(PurchaseOrderLine)
        .join(OrderBomLine, col(OrderBomLine.material_id) == PurchaseOrderLine.material_id)
        .where(
            col(PurchaseOrderLine.purchase_order_id) == PurchaseOrder.id,
            col(PurchaseOrderLine.received_qty) < PurchaseOrderLine.qty,
            IS_FABRIC_LINE,
            col(OrderBomLine.order_id) == PurchaseOrderLink.order_id,
        )
        .exists(),
    )
    .join_from(PurchaseOrderLink, PurchaseOrder)
    .where(
        col(PurchaseOrderLink.order_id) == ANY_ORDER_ID,
        col(PurchaseOrder.status).in_(ON_ORDER_STATUSES),
        col(PurchaseOrder.expected_date).is_not(None),
    )
    .order_by(col(PurchaseOrder.expected_date), col(PurchaseOrder.po_no))
)


def load_outlook_inputs(session: Session, actor: Actor, order_ids: Collection[UUID]) -> dict[UUID, OutlookInputs]:
    """`order_ids` must belong to the company of `actor`."""
    order_rows = fetch_order_rows(session, actor, SELECT_ORDERS, order_ids)
    inputs = {order_id: OutlookInputs(*values) for order_id, *values in order_rows}

    unended_ids = [order_id for order_id, order in inputs.items() if order.stage not in ENDED_STAGES]
    for row in fetch_order_rows(session, actor, SELECT_MILESTONES, unended_ids):
        inputs[row[0]].milestones.append(MilestoneDates._make(row[1:]))

    open_ids = [order_id for order_id, order in inputs.items() if order.stage in OPEN_STAGES]
    for row in fetch_order_rows(session, actor, SELECT_PURCHASES, open_ids):
        inputs[row[0]].purchases.append(AwaitedPurchase._make(row[1:]))
    for order_id, materials in calculate_readiness(session, actor, open_ids).items():
        inputs[order_id].materials = materials
    return inputs
