"""The merchandisers complete each manual step on its planned day. Steps due today are still open."""

from functools import partial

from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan, Problem
from dev.demo.orders import get_order_owner
from dev.demo.timeline import Event
from seamport.follow_up import service
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.reads import list_order_milestones
from seamport.follow_up.schemas import MilestoneCompletion, MilestoneCreate, MilestoneReschedule, MilestoneUpdate
from seamport.follow_up.template import DEFAULT_STEPS
from seamport.sales_orders.models import BOOKED_STAGES, OPEN_STAGES

MANUAL_CODES = (
    MilestoneCode.LAB_DIP_APPROVED,
    MilestoneCode.PP_SAMPLE_APPROVED,
    MilestoneCode.INLINE_INSPECTION,
    MilestoneCode.SPACE_BOOKED,
    MilestoneCode.FINAL_INSPECTION,
)


def plan_follow_up_events(demo: Demo) -> list[Event]:
    events = []
    for plan in ORDER_PLANS:
        if plan.stage in BOOKED_STAGES:
            events += _plan_completions(demo, plan)
        if plan.stage in OPEN_STAGES:
            events.append(Event(plan.order_day + 2, partial(_assign_materials_to_buyer, demo, plan)))
        if plan.problem is Problem.FABRIC_PO_OVERDUE:
            events.append(Event(-2, partial(_reschedule_fabric, demo, plan)))
            events.append(Event(-2, partial(_add_shade_band_step, demo, plan)))
    return events


def _plan_completions(demo: Demo, plan: OrderPlan) -> list[Event]:
    events = []
    for code in MANUAL_CODES:
        day = plan.ship_day + DEFAULT_STEPS[code].offset_days
        is_missed = plan.problem is Problem.INSPECTION_LATE and code is MilestoneCode.INLINE_INSPECTION
        if day < 0 and not is_missed:
            events.append(Event(day, partial(_complete_step, demo, plan, code)))
    return events


def _get_milestone(demo: Demo, plan: OrderPlan, code: MilestoneCode) -> Milestone:
    milestones = list_order_milestones(demo.session, demo.admin, demo.order_ids[plan.customer_po_no])
    return next(milestone for milestone in milestones if milestone.code is code)


def _complete_step(demo: Demo, plan: OrderPlan, code: MilestoneCode) -> None:
    milestone = _get_milestone(demo, plan, code)
    if milestone.status is MilestoneStatus.OPEN:
        service.complete_milestone(demo.session, get_order_owner(demo, plan), milestone.id, MilestoneCompletion())


def _assign_materials_to_buyer(demo: Demo, plan: OrderPlan) -> None:
    for code in (MilestoneCode.MATERIALS_ORDERED, MilestoneCode.FABRIC_RECEIVED):
        milestone = _get_milestone(demo, plan, code)
        request = MilestoneUpdate(version=milestone.version, owner_id=demo.buyer.user_id)
        service.update_milestone(demo.session, get_order_owner(demo, plan), milestone.id, request)


def _reschedule_fabric(demo: Demo, plan: OrderPlan) -> None:
    milestone = _get_milestone(demo, plan, MilestoneCode.FABRIC_RECEIVED)
    request = MilestoneReschedule(planned_date=demo.get_date(2), reason="The mill is re-dyeing one lot for shade")
    service.reschedule_milestone(demo.session, demo.buyer, milestone.id, request)


def _add_shade_band_step(demo: Demo, plan: OrderPlan) -> None:
    request = MilestoneCreate(
        order_id=demo.order_ids[plan.customer_po_no], name="Shade band to customer", planned_date=demo.get_date(4)
    )
    service.create_milestone(demo.session, get_order_owner(demo, plan), request)
