"""Loads what forecasts and risks depend on, with one query per kind of record for any number of orders."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.rows import fetch_rows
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
from seamport.sales_orders.models import OrderBomLine
from seamport.tracking.forecast import MilestoneDates


class AwaitedPurchase(NamedTuple):
    """A linked purchase order that has an expected date and is not fully received."""

    id: UUID
    po_no: str
    expected_date: date
    is_placed: bool
    has_unreceived_fabric: bool


@dataclass
class SupplyInputs:
    materials: list[MaterialReadiness] = field(default_factory=list)
    purchases: list[AwaitedPurchase] = field(default_factory=list)
    # The colour limits of each fabric line of the BOM. An empty list applies to every colour.
    fabric_colours: list[list[str]] = field(default_factory=list)


def load_milestone_dates(session: Session, order_ids: Collection[UUID]) -> defaultdict[UUID, list[MilestoneDates]]:
    statement = (
        select(col(Milestone.order_id), *(getattr(Milestone, name) for name in MilestoneDates._fields))
        .where(col(Milestone.order_id).in_(order_ids))
        .order_by(col(Milestone.position))
    )
    milestones_by_order = defaultdict(list)
    for order_id, *values in fetch_rows(session, statement):
        milestones_by_order[order_id].append(MilestoneDates(*values))
    return milestones_by_order


def load_latest_ship_dates(session: Session, order_ids: Collection[UUID]) -> dict[UUID, date]:
    """Return the last date on which a letter of credit lets each order ship."""
    statement = (
        select(col(LetterOfCredit.order_id), func.max(LetterOfCredit.latest_ship_date))
        .where(col(LetterOfCredit.order_id).in_(order_ids))
        .group_by(col(LetterOfCredit.order_id))
    )
    return {row[0]: row[1] for row in fetch_rows(session, statement)}


def load_supply_inputs(session: Session, actor: Actor, order_ids: Collection[UUID]) -> dict[UUID, SupplyInputs]:
    readiness = calculate_readiness(session, actor, order_ids)
    inputs = {order_id: SupplyInputs(materials=readiness.get(order_id, [])) for order_id in order_ids}
    _add_purchases(session, inputs)
    _add_fabric_colours(session, inputs)
    return inputs


def _add_purchases(session: Session, inputs: dict[UUID, SupplyInputs]) -> None:
    # A purchase order may serve several orders, so only the fabrics in this order's BOM count.
    has_unreceived_fabric = (
        select(PurchaseOrderLine)
        .join(Material)
        .join(OrderBomLine)
        .where(
            col(PurchaseOrderLine.purchase_order_id) == PurchaseOrder.id,
            col(PurchaseOrderLine.received_qty) < PurchaseOrderLine.qty,
            col(Material.kind) == MaterialKind.FABRIC,
            col(OrderBomLine.order_id) == PurchaseOrderLink.order_id,
        )
        .exists()
    )
    statement = (
        select(
            col(PurchaseOrderLink.order_id),
            col(PurchaseOrder.id),
            col(PurchaseOrder.po_no),
            col(PurchaseOrder.expected_date),
            col(PurchaseOrder.status).in_(PLACED_STATUSES),
            has_unreceived_fabric,
        )
        .join_from(PurchaseOrderLink, PurchaseOrder)
        .where(
            col(PurchaseOrderLink.order_id).in_(inputs),
            col(PurchaseOrder.status).in_(ON_ORDER_STATUSES),
            col(PurchaseOrder.expected_date).is_not(None),
        )
        .order_by(col(PurchaseOrder.expected_date), col(PurchaseOrder.po_no))
    )
    for order_id, *values in fetch_rows(session, statement):
        inputs[order_id].purchases.append(AwaitedPurchase(*values))


def _add_fabric_colours(session: Session, inputs: dict[UUID, SupplyInputs]) -> None:
    statement = (
        select(col(OrderBomLine.order_id), col(OrderBomLine.colours))
        .join(Material)
        .where(col(OrderBomLine.order_id).in_(inputs), col(Material.kind) == MaterialKind.FABRIC)
    )
    for order_id, colours in fetch_rows(session, statement):
        inputs[order_id].fabric_colours.append(colours)
