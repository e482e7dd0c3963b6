"""Cutting, sewing and packing output. Recent output is daily; older output is one record per worker."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from itertools import accumulate, cycle, islice, pairwise

from dev.demo import catalogue
from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.timeline import Event
from seamport.production.models import CUTTING_PROCESS, FINAL_PROCESS, SEWING_PROCESS
from seamport.production.schemas import ProductionRecordCreate
from seamport.production.service import create_production_record
from seamport.workflows.milestones import sync_milestones

DAILY_RECORDS_FROM_DAY = -14
DAILY_WEIGHTS = (7, 10, 9, 12, 8, 11, 13)
SEWING_LEAD_PCT = 32


@dataclass(frozen=True)
class ProcessPlan:
    """`pct` of the order passes through `process` from `first_day` to `last_day`, as offsets from today."""

    process: str
    workshop: str
    first_day: int
    last_day: int
    pct: int


def plan_production_events(demo: Demo) -> list[Event]:
    return [
        event
        for plan in ORDER_PLANS
        if plan.packed_pct
        for process_plan in _plan_processes(plan)
        for event in _plan_process_events(demo, plan, process_plan)
    ]


def _plan_processes(plan: OrderPlan) -> list[ProcessPlan]:
    def get_day(days_before_shipping: int) -> int:
        return min(plan.ship_day - days_before_shipping, 0)

    sewing_workshop = (
        catalogue.OUTSIDE_FACTORY if plan.style_no == catalogue.OUTSOURCED_STYLE_NO else catalogue.SEWING_LINE
    )
    sewn_pct = min(plan.packed_pct + SEWING_LEAD_PCT, 100)
    return [
        ProcessPlan(CUTTING_PROCESS, catalogue.CUTTING_ROOM, get_day(37), get_day(35), 100),
        ProcessPlan(SEWING_PROCESS, sewing_workshop, get_day(34), get_day(18), sewn_pct),
        ProcessPlan(FINAL_PROCESS, catalogue.FINISHING_ROOM, get_day(31), get_day(12), plan.packed_pct),
    ]


def _plan_process_events(demo: Demo, plan: OrderPlan, process_plan: ProcessPlan) -> Iterator[Event]:
    workers = [name for name, workshop, _ in catalogue.WORKERS if workshop == process_plan.workshop]
    days = _choose_days(process_plan, record_count=max(len(workers), 2))
    quantities = _split_qty(plan.qty * process_plan.pct // 100, len(days))
    for day, qty, worker in zip(days, quantities, cycle(workers or [""])):
        # Milestones depend only on the last packing record and the first record of the other processes.
        should_sync = day == (days[-1] if process_plan.process == FINAL_PROCESS else days[0])
        yield Event(day, partial(_record_output, demo, plan, process_plan, day, qty, worker, should_sync=should_sync))


def _choose_days(process_plan: ProcessPlan, record_count: int) -> list[int]:
    first_day, last_day = process_plan.first_day, process_plan.last_day
    if last_day >= DAILY_RECORDS_FROM_DAY:
        return list(range(first_day, last_day + 1))
    return [first_day + (last_day - first_day) * index // (record_count - 1) for index in range(record_count)]


def _split_qty(qty: int, part_count: int) -> list[int]:
    """Split `qty` into uneven parts that sum to it."""
    cumulative_weights = [0, *accumulate(islice(cycle(DAILY_WEIGHTS), part_count))]
    boundaries = [qty * weight // cumulative_weights[-1] for weight in cumulative_weights]
    return [end - start for start, end in pairwise(boundaries)]


def _record_output(
    demo: Demo, plan: OrderPlan, process_plan: ProcessPlan, day: int, qty: int, worker: str, *, should_sync: bool
) -> None:
    request = ProductionRecordCreate(
        order_id=demo.order_ids[plan.customer_po_no],
        workshop_id=demo.workshop_ids[process_plan.workshop],
        worker_id=demo.worker_ids.get(worker),
        process=process_plan.process,
        qty=qty,
        date=demo.get_date(day),
    )
    create_production_record(demo.session, demo.production, request)
    if should_sync:
        sync_milestones(demo.session, demo.production, [request.order_id])
