"""Forecast, risks and next step of any number of orders. Computed on read and never stored."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import MaterialKind
from seamport.core.actor import Actor
from seamport.follow_up.models import MilestoneCode
from seamport.follow_up.template import DEFAULT_STEPS
from seamport.purchasing.readiness import Shortage, list_shortages
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, OrderStage
from seamport.tracking.outlook_inputs import NextMilestone, OutlookInputs, load_outlook_inputs
from seamport.tracking.risks import (
    LateForecastRisk,
    OverduePurchaseRisk,
    Risk,
    find_colour_risks,
    find_credit_risks,
    find_shortage_risks,
)


class OutlookOrder(NamedTuple):
    id: UUID
    stage: OrderStage
    due_date: date
    shipped_date: date | None
    colours: list[str]


class Outlook(NamedTuple):
    forecast_ship_date: date
    next_milestone: NextMilestone | None
    delay_days: int
    risks: list[Risk]


def calculate_outlooks(
    session: Session, actor: Actor, orders: Sequence[OutlookOrder], shortages: Iterable[Shortage] | None = None
) -> dict[UUID, Outlook]:
    """Return the outlook of each of `orders`. Only open orders have risks. Pass `shortages` if they are loaded."""
    today = actor.today
    inputs = load_outlook_inputs(session, [order.id for order in orders if order.stage not in ENDED_STAGES], today)
    due_kinds = {
        order.id: _list_due_kinds(order, inputs[order.id], today) for order in orders if order.stage in OPEN_STAGES
    }
    if shortages is None:
        shortages = list_shortages(session, actor, [order_id for order_id, kinds in due_kinds.items() if kinds])
    shortages_by_order = defaultdict(list)
    for shortage in shortages:
        shortages_by_order[shortage.order_id].append(shortage)

    outlooks = {}
    for order in orders:
        if order.stage in OPEN_STAGES:
            shortage_risks = find_shortage_risks(shortages_by_order[order.id], due_kinds[order.id])
            outlooks[order.id] = _calculate_open_outlook(order, inputs[order.id], shortage_risks)
        else:
            next_milestone = None if order.stage in ENDED_STAGES else inputs[order.id].next_milestone
            outlooks[order.id] = Outlook(order.shipped_date or order.due_date, next_milestone, 0, [])
    return outlooks


def _list_due_kinds(order: OutlookOrder, inputs: OutlookInputs, today: date) -> list[MaterialKind]:
    """Return the kinds of material whose shortage is a risk, because the step that needs them is past its date."""
    kinds = []
    if today > (inputs.materials_ordered_date or _get_default_date(MilestoneCode.MATERIALS_ORDERED, order.due_date)):
        kinds.append(MaterialKind.FABRIC)
    if today > (inputs.sewing_started_date or _get_default_date(MilestoneCode.SEWING_STARTED, order.due_date)):
        kinds.append(MaterialKind.TRIM)
    return kinds


def _calculate_open_outlook(order: OutlookOrder, inputs: OutlookInputs, shortage_risks: Iterable[Risk]) -> Outlook:
    delay_days = inputs.slip.days if inputs.slip else 0
    forecast_date = order.due_date + timedelta(delay_days)

    risks: list[Risk] = [LateForecastRisk(**inputs.slip._asdict())] if inputs.slip else []
    risks += find_credit_risks(forecast_date, inputs.latest_ship_date)
    risks += shortage_risks
    risks += map(OverduePurchaseRisk.model_validate, inputs.overdue_purchases or [])
    if inputs.fabric_colours:
        risks += find_colour_risks(order.colours, inputs.fabric_colours)
    return Outlook(forecast_date, inputs.next_milestone, delay_days, risks)


def _get_default_date(code: MilestoneCode, due_date: date) -> date:
    return due_date + timedelta(DEFAULT_STEPS[code].offset_days)
