"""Creates an order's milestones from the template and keeps their dates aligned with its ship date."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlmodel import Session, func

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import round_half_up
from seamport.core.records import acquire_advisory_lock, get_record
from seamport.follow_up.models import SAMPLE_APPROVAL_CODES, Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.template import get_template
from seamport.sales_orders.models import PaymentMethod, SalesOrder

# `get_due_date` as a column.
DUE_DATE = func.coalesce(SalesOrder.balance_ship_date, SalesOrder.ship_date)


def lock_milestones(session: Session, actor: Actor) -> None:
    """Serialise the company's milestone writes. Take this lock after every row lock.

    Conditions that are read after it include the records of every transaction that synchronised earlier.
    """
    session.flush()
    acquire_advisory_lock(session, f"milestones:{actor.company_id}")


def get_due_date(order: SalesOrder) -> date:
    """Return the date by which the unshipped pieces of `order` must ship."""
    return order.balance_ship_date or order.ship_date


def scale_offset(offset_days: int, available_days: int, lead_time_days: int) -> int:
    """Compress a negative `offset_days` in proportion when `available_days` is below `lead_time_days`."""
    if offset_days >= 0 or available_days >= lead_time_days:
        return offset_days
    return int(round_half_up(Decimal(offset_days * max(available_days, 0)) / lead_time_days, 0))


def create_milestones(session: Session, actor: Actor, order: SalesOrder) -> list[Milestone]:
    template = get_template(session, actor)
    payment_terms_days = get_record(session, actor, Party, order.customer_id).payment_terms_days
    available_days = (order.ship_date - order.order_date).days
    milestones = []
    for position, step in enumerate(step for step in template.steps if step.is_enabled):
        if step.code is MilestoneCode.ORDER_CONFIRMED:
            baseline_date = order.confirmed_date or actor.today
        elif step.code is MilestoneCode.BALANCE_RECEIVED:
            baseline_date = order.ship_date + timedelta(payment_terms_days)
        else:
            offset_days = scale_offset(step.offset_days, available_days, template.lead_time_days)
            baseline_date = order.ship_date + timedelta(offset_days)
        milestones.append(
            Milestone(
                company_id=actor.company_id,
                created_by_id=actor.user_id,
                order_id=order.id,
                position=position,
                code=step.code,
                name=step.name,
                is_critical=step.is_critical,
                baseline_date=baseline_date,
                planned_date=baseline_date,
                status=get_initial_status(order, step.code),
            )
        )
    session.add_all(milestones)
    return milestones


def get_initial_status(order: SalesOrder, code: MilestoneCode) -> MilestoneStatus:
    if code is MilestoneCode.DEPOSIT_RECEIVED:
        is_skipped = order.deposit_pct == 0 and order.payment_method is not PaymentMethod.LC
    else:
        is_skipped = code in SAMPLE_APPROVAL_CODES and order.skip_sample_approvals
    return MilestoneStatus.SKIPPED if is_skipped else MilestoneStatus.OPEN


def get_shipping_milestone(milestones: Sequence[Milestone]) -> Milestone:
    return next(milestone for milestone in milestones if milestone.code is MilestoneCode.SHIPPED)


def shift_milestones(milestones: Sequence[Milestone], due_date: date) -> None:
    """Move one order's `milestones` together, so that the baseline of `shipped` is `due_date`."""
    shift = due_date - get_shipping_milestone(milestones).baseline_date
    if not shift:
        return
    for milestone in milestones:
        milestone.baseline_date += shift
        if not milestone.has_manual_date:
            milestone.planned_date += shift
