"""Brings milestones in line with current records. A route whose write can affect one ends with a call to this."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.records import get_records, select_records
from seamport.core.rows import ANY_ORDER_ID, build_any_id, match_members
from seamport.follow_up.models import FABRIC_CODES, Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.schedule import create_milestones, get_due_date, lock_milestones, shift_milestones
from seamport.follow_up.status import apply_condition, skip_obsolete_milestones
from seamport.inventory.models import StockMovement
from seamport.inventory.requirements import find_open_orders_needing_fabric
from seamport.sales_orders.models import OPEN_STAGES, OrderBomLine, SalesOrder
from seamport.workflows.milestone_conditions import evaluate_fabric_conditions, evaluate_order_conditions

# Later packing records or receipts of the same fabric do not move the date on which these were first satisfied.
FIRST_DATE_CODES = FABRIC_CODES | {MilestoneCode.PACKING_COMPLETED}
SELECT_FABRIC_MILESTONES = (
    select(Milestone, SalesOrder)
    .join(SalesOrder)
    .where(
        col(Milestone.order_id) == ANY_ORDER_ID,
        match_members(col(SalesOrder.stage), OPEN_STAGES),
        match_members(col(Milestone.code), FABRIC_CODES),
        (col(Milestone.status) == MilestoneStatus.OPEN) | (col(Milestone.order_id) == build_any_id("reopenable_ids")),
    )
    .order_by(col(Milestone.position))
)


def sync_milestones(session: Session, actor: Actor, order_ids: Iterable[UUID | None]) -> None:
    """Create, shift, complete, reopen and skip the milestones of `order_ids`, ignoring None. Idempotent.

    Call it after every other lock of the transaction. Orders that were never confirmed have no milestones.
    """
    requested_ids = {order_id for order_id in order_ids if order_id}
    if not requested_ids:
        return
    lock_milestones(session, actor)
    statement = select_records(actor, SalesOrder).where(
        col(SalesOrder.id).in_(requested_ids), col(SalesOrder.confirmed_date).is_not(None)
    )
    orders = session.exec(statement.execution_options(populate_existing=True)).all()
    milestones_by_order = _load_milestones(session, requested_ids)
    conditions = evaluate_order_conditions(session, actor, orders)
    new_ids = [order.id for order in orders if not milestones_by_order[order.id]]
    for order in orders:
        milestones = milestones_by_order[order.id]
        if not milestones:
            milestones.extend(create_milestones(session, actor, order))
        shift_milestones(milestones, get_due_date(order))
        for milestone in milestones:
            if milestone.code in conditions[order.id]:
                _apply_satisfied_date(session, actor, order, milestone, conditions[order.id][milestone.code])
        skip_obsolete_milestones(milestones, order.stage)

    # An order that ends or shrinks releases stock to the other orders that need the same fabric.
    material_ids = session.exec(select(OrderBomLine.material_id).where(col(OrderBomLine.order_id).in_(requested_ids)))
    competing_ids = find_open_orders_needing_fabric(session, actor, set(material_ids))
    open_ids = [order.id for order in orders if order.stage in OPEN_STAGES]
    _sync_fabric_milestones(session, actor, completable_ids=competing_ids, reopenable_ids=open_ids, new_ids=new_ids)


def sync_material_milestones(
    session: Session, actor: Actor, material_ids: Collection[UUID], *, allow_reopen: bool = False
) -> None:
    """Update the fabric milestones of every open order that needs one of `material_ids`.

    Pass `allow_reopen` when supply was withdrawn, as by a void or a cancellation. Otherwise a completed milestone
    stays completed, even if another order now has priority on the same stock.
    """
    lock_milestones(session, actor)
    order_ids = find_open_orders_needing_fabric(session, actor, material_ids)
    _sync_fabric_milestones(session, actor, completable_ids=order_ids, reopenable_ids=order_ids if allow_reopen else [])


def sync_issue_milestones(session: Session, actor: Actor, issues: Sequence[StockMovement]) -> None:
    """Update the fabric milestones of the order that `issues` went to. They add no supply for any other order."""
    materials = get_records(session, actor, Material, (issue.material_id for issue in issues if issue.order_id))
    if any(material.kind is MaterialKind.FABRIC for material in materials.values()):
        lock_milestones(session, actor)
        order_ids = [issue.order_id for issue in issues if issue.order_id]
        _sync_fabric_milestones(session, actor, completable_ids=order_ids, reopenable_ids=[])


def _load_milestones(session: Session, order_ids: Collection[UUID]) -> defaultdict[UUID, list[Milestone]]:
    statement = select(Milestone).where(col(Milestone.order_id).in_(order_ids)).order_by(col(Milestone.position))
    milestones_by_order = defaultdict(list)
    for milestone in session.exec(statement.execution_options(populate_existing=True)):
        milestones_by_order[milestone.order_id].append(milestone)
    return milestones_by_order


def _sync_fabric_milestones(
    session: Session,
    actor: Actor,
    *,
    completable_ids: Sequence[UUID],
    reopenable_ids: Sequence[UUID],
    new_ids: Sequence[UUID] = (),
) -> None:
    """`new_ids` are the orders that this transaction confirmed."""
    if not completable_ids and not reopenable_ids:
        return
    parameters = {"order_ids": [*completable_ids, *reopenable_ids], "reopenable_ids": reopenable_ids}
    rows = session.exec(SELECT_FABRIC_MILESTONES, params=parameters).all()
    if not rows:
        return
    conditions = evaluate_fabric_conditions(session, actor, {milestone.order_id for milestone, _ in rows})
    for milestone, order in rows:
        satisfied_date = conditions[order.id][milestone.code]
        if satisfied_date and order.id in new_ids:
            # The last receipt of the fabric predates the confirmation, so it does not show when this order had it.
            satisfied_date = min(satisfied_date, milestone.baseline_date)
        # Fabric that was in stock before the order existed counts from the order date.
        _apply_satisfied_date(
            session, actor, order, milestone, satisfied_date and max(satisfied_date, order.order_date)
        )


def _apply_satisfied_date(
    session: Session, actor: Actor, order: SalesOrder, milestone: Milestone, satisfied_date: date | None
) -> None:
    if satisfied_date and milestone.completed_date and milestone.code in FIRST_DATE_CODES:
        return
    apply_condition(session, actor, order, milestone, satisfied_date and min(satisfied_date, actor.today))
