"""Progress by order, workshop and worker, and output by day."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from seamport.base_data.models import Worker, Workshop
from seamport.core.actor import Actor, Role
from seamport.core.records import get_record, get_records
from seamport.production.models import FINAL_PROCESS, ProductionRecord
from seamport.production.processes import sort_processes
from seamport.production.progress import calculate_progress_pct, get_finished_qty, get_process_outputs
from seamport.production.record_reads import build_filter_conditions
from seamport.production.schemas import (
    DailyOutput,
    OrderProductionRead,
    OutputFilter,
    ProcessProgress,
    ProgressGrouping,
    ProgressItem,
    ProgressQuery,
)
from seamport.sales_orders.formulas import calculate_max_shippable_qty
from seamport.sales_orders.models import OPEN_STAGES, OrderStage, SalesOrder
from seamport.sales_orders.references import get_order_references
from seamport.sales_orders.schemas import OrderReference

CURRENT_STAGES = OPEN_STAGES | {OrderStage.SHIPPED}
GROUP_COLUMNS: dict[ProgressGrouping, Mapped[Any]] = {
    ProgressGrouping.ORDER: col(ProductionRecord.order_id),
    ProgressGrouping.WORKSHOP: col(ProductionRecord.workshop_id),
    ProgressGrouping.WORKER: col(ProductionRecord.worker_id),
}

# The pieces of each process, by the id of an order, workshop or worker.
GroupOutputs = defaultdict[UUID, dict[str, int]]


def list_progress(session: Session, actor: Actor, query: ProgressQuery) -> list[ProgressItem]:
    conditions = [*_build_output_conditions(actor, query), GROUP_COLUMNS[query.group_by].is_not(None)]
    outputs = _sum_outputs(session, query.group_by, conditions)
    if query.group_by is ProgressGrouping.ORDER:
        return _build_order_items(session, actor, query, outputs)

    order_quantities = _sum_order_quantities(session, query.group_by, conditions)
    items = [
        _build_item(group_id, name, order_quantities.get(group_id, 0), outputs[group_id], workshop_name=workshop_name)
        for group_id, name, workshop_name in _load_names(session, actor, query.group_by, outputs.keys())
    ]
    return sorted(items, key=lambda item: (-item.output_qty, item.name))


def list_daily_output(session: Session, actor: Actor, output_filter: OutputFilter) -> list[DailyOutput]:
    date, qty = col(ProductionRecord.date), col(ProductionRecord.qty)
    finished_qty = func.coalesce(func.sum(qty).filter(col(ProductionRecord.process) == FINAL_PROCESS), 0)
    statement = select(date, func.sum(qty), finished_qty).where(*_build_output_conditions(actor, output_filter))
    rows = session.exec(statement.group_by(date).order_by(date))
    return [DailyOutput(date=day, output_qty=total, finished_qty=finished) for day, total, finished in rows]


def get_order_production(session: Session, actor: Actor, order_id: UUID) -> OrderProductionRead:
    order = get_record(session, actor, SalesOrder, order_id)
    outputs = get_process_outputs(session, actor, [order.id])[order.id]
    return OrderProductionRead(
        order=get_order_references(session, actor, [order.id])[order.id],
        max_qty=calculate_max_shippable_qty(order.total_qty, order.tolerance_pct),
        finished_qty=get_finished_qty(outputs),
        progress_pct=calculate_progress_pct(get_finished_qty(outputs), order.total_qty),
        processes=_build_processes({process: output.qty for process, output in outputs.items()}, order.total_qty),
        last_output_date=max((output.last_date for output in outputs.values()), default=None),
        can_record=order.confirmed_date is not None and actor.has_role(Role.PRODUCTION),
        ended_date=order.ended_date,
    )


def _select_order_ids(actor: Actor, stages: Collection[OrderStage]) -> SelectOfScalar[UUID]:
    return select(SalesOrder.id).where(SalesOrder.company_id == actor.company_id, col(SalesOrder.stage).in_(stages))


def _build_output_conditions(actor: Actor, output_filter: OutputFilter) -> list[ColumnElement[bool]]:
    """Match unvoided records. With neither an order nor a date, closed and cancelled orders are left out."""
    conditions = [*build_filter_conditions(actor, output_filter), col(ProductionRecord.voided_at).is_(None)]
    if not (output_filter.order_id or output_filter.start_date or output_filter.end_date):
        conditions.append(col(ProductionRecord.order_id).in_(_select_order_ids(actor, CURRENT_STAGES)))
    return conditions


def _sum_outputs(session: Session, grouping: ProgressGrouping, conditions: list[ColumnElement[bool]]) -> GroupOutputs:
    group_column, process = GROUP_COLUMNS[grouping], col(ProductionRecord.process)
    statement = select(group_column, process, func.sum(col(ProductionRecord.qty))).where(*conditions)
    outputs: GroupOutputs = defaultdict(dict)
    for group_id, process_name, qty in session.exec(statement.group_by(group_column, process)):
        outputs[group_id][process_name] = qty
    return outputs


def _sum_order_quantities(
    session: Session, grouping: ProgressGrouping, conditions: list[ColumnElement[bool]]
) -> dict[UUID, int]:
    """Return the total ordered pieces of the distinct orders that each group has worked on."""
    group_column: ColumnElement[UUID] = GROUP_COLUMNS[grouping].label("group_id")
    pairs = select(group_column, col(ProductionRecord.order_id)).where(*conditions).distinct().subquery()
    statement = (
        select(pairs.c.group_id, func.sum(col(SalesOrder.total_qty)))
        .join_from(pairs, SalesOrder, pairs.c.order_id == SalesOrder.id)
        .group_by(pairs.c.group_id)
    )
    return dict(session.exec(statement).all())


def _load_names(
    session: Session, actor: Actor, grouping: ProgressGrouping, group_ids: Collection[UUID]
) -> Sequence[tuple[UUID, str, str | None]]:
    """Return the id and name of each workshop or worker, and the name of a worker's workshop."""
    if grouping is ProgressGrouping.WORKSHOP:
        return [(row.id, row.name, None) for row in get_records(session, actor, Workshop, group_ids).values()]
    statement = select(Worker.id, Worker.name, Workshop.name).join(Workshop).where(col(Worker.id).in_(group_ids))
    return session.exec(statement).all()


def _build_order_items(
    session: Session, actor: Actor, query: ProgressQuery, outputs: GroupOutputs
) -> list[ProgressItem]:
    """Return open orders first, each part by ship date. An unfiltered list includes open orders without output."""
    order_ids = set(outputs)
    if query.order_id:
        order_ids.add(query.order_id)
    elif not (query.workshop_id or query.worker_id or query.start_date or query.end_date):
        order_ids.update(session.exec(_select_order_ids(actor, OPEN_STAGES)))
    orders = get_order_references(session, actor, order_ids).values()
    return [
        _build_item(order.id, order.order_no, order.total_qty, outputs[order.id], order=order)
        for order in sorted(orders, key=lambda order: (order.stage not in OPEN_STAGES, order.ship_date, order.order_no))
    ]


def _build_item(
    group_id: UUID,
    name: str,
    order_qty: int,
    quantities: Mapping[str, int],
    *,
    order: OrderReference | None = None,
    workshop_name: str | None = None,
) -> ProgressItem:
    finished_qty = quantities.get(FINAL_PROCESS, 0)
    return ProgressItem(
        id=group_id,
        name=name,
        order=order,
        workshop_name=workshop_name,
        order_qty=order_qty,
        output_qty=sum(quantities.values()),
        finished_qty=finished_qty,
        progress_pct=calculate_progress_pct(finished_qty, order_qty),
        processes=_build_processes(quantities, order_qty),
    )


def _build_processes(quantities: Mapping[str, int], order_qty: int) -> list[ProcessProgress]:
    return [
        ProcessProgress(
            process=process,
            qty=quantities[process],
            progress_pct=calculate_progress_pct(quantities[process], order_qty),
        )
        for process in sort_processes(quantities)
    ]
