"""Forecast, risks and next step of any number of orders. Computed on read and never stored."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import MaterialKind
from seamport.core.actor import Actor
from seamport.follow_up.models import MilestoneCode
from seamport.purchasing.readiness import MaterialReadiness
from seamport.sales_orders.models import OPEN_STAGES
from seamport.tracking.forecast import MilestoneDates, find_largest_slip, find_next_milestone, get_planned_date
from seamport.tracking.outlook_inputs import OutlookInputs, load_outlook_inputs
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
    materials: Sequence[MaterialReadiness] = ()


def calculate_outlooks(session: Session, actor: Actor, order_ids: Collection[UUID]) -> dict[UUID, Outlook]:
    """Return the outlook of each of `order_ids`. Only confirmed and in-production orders have delays and risks."""
    today = actor.today
    inputs = load_outlook_inputs(session, actor, order_ids)
    return {order_id: _calculate_outlook(order, today) for order_id, order in inputs.items()}


def _calculate_outlook(order: OutlookInputs, today: date) -> Outlook:
    next_milestone = find_next_milestone(order.milestones)
    if order.stage not in OPEN_STAGES:
        return Outlook(order.shipped_date or order.due_date, next_milestone)

    fabric_purchases = (purchase for purchase in order.purchases if purchase.has_unreceived_fabric)
    last_fabric_purchase = max(fabric_purchases, key=lambda purchase: purchase.expected_date, default=None)
    fabric_expected_date = last_fabric_purchase.expected_date if last_fabric_purchase else None
    slip = find_largest_slip(order.milestones, today, fabric_expected_date)
    delay_days = slip.days if slip else 0
    forecast_date = order.due_date + timedelta(delay_days)

    risks: list[Risk] = [build_forecast_risk(slip, last_fabric_purchase)] if slip else []
    risks += find_credit_risks(forecast_date, order.latest_ship_date)
    for kind, code in SHORTAGE_DEADLINE_CODES.items():
        if today > get_planned_date(order.milestones, code, order.due_date):
            risks += find_shortage_risks(order.materials, kind)
    risks += find_purchase_risks(order.purchases, today)
    risks += find_colour_risks(order.colours, order.fabric_colours or [])
    return Outlook(forecast_date, next_milestone, delay_days, risks, order.materials)
