from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import sqlmodel
from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import paginate
from seamport.core.records import select_records
from seamport.core.rows import ANY_ID, COMPANY_ID, ORDER_ID, fetch_rows, match_members
from seamport.core.schemas import NamedReference
from seamport.core.search import match_search
from seamport.follow_up.actions import FOLLOW_UP_STAGES, is_authorized, list_possible_actions
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.schemas import (
    MilestoneRead,
    Worklist,
    WorklistCounts,
    WorklistItem,
    WorklistPeriod,
    WorklistQuery,
)
from seamport.follow_up.status import is_obsolete
from seamport.identity.models import User
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.references import get_order_references

WEEK_DAYS = 7
OWNER_ID = func.coalesce(Milestone.owner_id, SalesOrder.owner_id)
SHIPPING_MILESTONE = aliased(Milestone)
# What a milestone's response needs from other rows: the order's stage, the position of `shipped`, and the owner.
SELECT_CONTEXT = (
    select(col(Milestone.id), col(SalesOrder.stage), col(SHIPPING_MILESTONE.position), col(User.id), col(User.name))
    .join_from(Milestone, SalesOrder)
    .join(SHIPPING_MILESTONE, col(SHIPPING_MILESTONE.order_id) == Milestone.order_id)
    .join(User, col(User.id) == OWNER_ID)
    .where(col(Milestone.id) == ANY_ID, match_members(col(SHIPPING_MILESTONE.code), [MilestoneCode.SHIPPED]))
)
SELECT_ORDER_MILESTONES = (
    sqlmodel.select(Milestone)
    .where(Milestone.company_id == COMPANY_ID, Milestone.order_id == ORDER_ID)
    .order_by(col(Milestone.position))
)


def list_order_milestones(session: Session, actor: Actor, order_id: UUID) -> Sequence[Milestone]:
    return session.exec(SELECT_ORDER_MILESTONES, params={"company_id": actor.company_id, "order_id": order_id}).all()


def build_milestone_reads(session: Session, actor: Actor, milestones: Sequence[Milestone]) -> list[MilestoneRead]:
    rows = fetch_rows(session, SELECT_CONTEXT, ids=[milestone.id for milestone in milestones])
    context_by_id = {milestone_id: context for milestone_id, *context in rows}
    today = actor.today
    reads = []
    for milestone in milestones:
        stage, shipping_position, owner_id, owner_name = context_by_id[milestone.id]
        actions = list_possible_actions(
            milestone, stage, is_obsolete=is_obsolete(milestone.position, shipping_position, stage)
        )
        reads.append(
            MilestoneRead.from_row(
                milestone,
                owner=NamedReference(id=owner_id, name=owner_name),
                due_in_days=(milestone.planned_date - today).days if milestone.status is MilestoneStatus.OPEN else None,
                allowed_actions=[action for action in actions if is_authorized(actor, action, owner_id)],
            )
        )
    return reads


def build_milestone_read(session: Session, actor: Actor, milestone: Milestone) -> MilestoneRead:
    return build_milestone_reads(session, actor, [milestone])[0]


def get_worklist(session: Session, actor: Actor, query: WorklistQuery) -> Worklist:
    """Return the open milestones of all orders that are due within a week, earliest first."""
    today, planned_date = actor.today, col(Milestone.planned_date)
    statement = (
        select_records(actor, Milestone)
        .join(SalesOrder)
        .join(Party)
        .where(
            match_members(col(Milestone.status), [MilestoneStatus.OPEN]),
            # Ended orders have no open milestones. Saying so keeps the join from reading them.
            col(SalesOrder.company_id) == actor.company_id,
            match_members(col(SalesOrder.stage), FOLLOW_UP_STAGES),
            planned_date < today + timedelta(WEEK_DAYS),
            match_search(query.search, col(SalesOrder.order_no), col(SalesOrder.customer_po_no), col(Party.name)),
        )
    )
    if query.owner_id:
        statement = statement.where(query.owner_id == OWNER_ID)
    conditions = {
        WorklistPeriod.OVERDUE: planned_date < today,
        WorklistPeriod.TODAY: planned_date == today,
        WorklistPeriod.WEEK: planned_date > today,
    }
    count_columns = [func.count().filter(condition).label(period) for period, condition in conditions.items()]
    counts = WorklistCounts.model_validate(fetch_rows(session, statement.with_only_columns(*count_columns))[0])

    statement = statement.where(*(~conditions[period] for period in WorklistPeriod if period not in query.period))
    milestones, next_cursor = paginate(session, statement, query, (planned_date, col(Milestone.id)))
    orders = get_order_references(session, actor, [milestone.order_id for milestone in milestones])
    reads = build_milestone_reads(session, actor, milestones)
    items = [WorklistItem.from_row(read, order=orders[read.order_id]) for read in reads]
    return Worklist(items=items, next_cursor=next_cursor, counts=counts)
