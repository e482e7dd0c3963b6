"""Forecast, risks and next step of any number of orders. Computed on read and never stored."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import MaterialKind
from seamport.core.actor import Actor
from seamport.follow_up.models import MilestoneCode
from seamport.follow_up.schedule import get_due_date
from seamport.purchasing.readiness import MaterialReadiness
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, SalesOrder
from seamport.tracking.forecast import MilestoneDates, find_largest_slip, find_next_milestone, get_planned_date
from seamport.tracking.outlook_inputs import (
    SupplyInputs,
    load_latest_ship_dates,
    load_milestone_dates,
    load_supply_inputs,
)
from seamport.tracking.risks import (
    Risk,
    build_forecast_risk,
    find_colour_risks,
    find_credit_risks,
    find_purchase_risks,
    find_shortage_risks,
)

# A shortage of each kind of material is a risk once the planned date of this milestone has passed.
SHORTAGE_DEADLINE_CODES = {
    MaterialKind.FABRIC: MilestoneCode.MATERIALS_ORDERED,
    MaterialKind.TRIM: MilestoneCode.SEWING_STARTED,
}


@dataclass(frozen=True)
class Outlook:
    forecast_ship_date: date
    next_milestone: MilestoneDates | None
    delay_days: int = 0
    risks: list[Risk] = field(default_factory=list)
    materials: list[MaterialReadiness] = field(default_factory=list)


def calculate_outlooks(session: Session, actor: Actor, orders: Sequence[SalesOrder]) -> dict[UUID, Outlook]:
    """Return the outlook of each of `orders`. Only confirmed and in-production orders have delays and risks."""
    open_ids = [order.id for order in orders if order.stage in OPEN_STAGES]
    milestones = load_milestone_dates(session, [order.id for order in orders if order.stage not in ENDED_STAGES])
    supplies = load_supply_inputs(session, actor, open_ids)
    latest_ship_dates = load_latest_ship_dates(session, open_ids)
    today = actor.today
    outlooks = {}
    for order in orders:
        if order.stage in OPEN_STAGES:
            outlooks[order.id] = _calculate_open_outlook(
                order, milestones[order.id], supplies[order.id], latest_ship_dates.get(order.id), today
            )
        else:
            ship_date = order.shipped_date or get_due_date(order)
            outlooks[order.id] = Outlook(ship_date, find_next_milestone(milestones[order.id]))
    return outlooks


def _calculate_open_outlook(
    order: SalesOrder,
    milestones: Sequence[MilestoneDates],
    supply: SupplyInputs,
    latest_ship_date: date | None,
    today: date,
) -> Outlook:
    due_date = get_due_date(order)
    fabric_purchases = (purchase for purchase in supply.purchases if purchase.has_unreceived_fabric)
    last_fabric_purchase = max(fabric_purchases, key=lambda purchase: purchase.expected_date, default=None)
    slip = find_largest_slip(milestones, today, last_fabric_purchase.expected_date if last_fabric_purchase else None)
    delay_days = slip.days if slip else 0
    forecast_date = due_date + timedelta(delay_days)

    risks: list[Risk] = [build_forecast_risk(slip, last_fabric_purchase)] if slip else []
    risks += find_credit_risks(forecast_date, latest_ship_date)
    for kind, code in SHORTAGE_DEADLINE_CODES.items():
        if today > get_planned_date(milestones, code, due_date):
            risks += find_shortage_risks(supply.materials, kind)
    risks += find_purchase_risks(supply.purchases, today)
    risks += find_colour_risks(order.colours, supply.fabric_colours)
    return Outlook(forecast_date, find_next_milestone(milestones), delay_days, risks, supply.materials)
