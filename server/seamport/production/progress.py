"""Output totals per order and process, and the progress percentage."""

import datetime as dt
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.rows import ANY_ORDER_ID, COMPANY_ID, fetch_order_rows
from seamport.production.models import FINAL_PROCESS, ProductionRecord
from seamport.sales_orders.models import SalesOrder

PROGRESS_STEP = Decimal("0.1")
SELECT_OUTPUTS = (
    select(
        col(ProductionRecord.order_id),
        col(ProductionRecord.process),
        func.sum(ProductionRecord.qty),
        func.min(ProductionRecord.date),
        func.max(ProductionRecord.date),
    )
    .where(
        col(ProductionRecord.company_id) == COMPANY_ID,
        col(ProductionRecord.order_id) == ANY_ORDER_ID,
        col(ProductionRecord.voided_at).is_(None),
    )
    .group_by(col(ProductionRecord.order_id), col(ProductionRecord.process))
)
# The output of the final process for the enclosing `SalesOrder`.
FINISHED_QTY = (
    select(func.coalesce(func.sum(ProductionRecord.qty), 0))
    .where(
        col(ProductionRecord.order_id) == SalesOrder.id,
        col(ProductionRecord.process) == FINAL_PROCESS,
        col(ProductionRecord.voided_at).is_(None),
    )
    .label("finished_qty")
)


@dataclass(frozen=True)
class ProcessOutput:
    qty: int
    first_date: dt.date
    last_date: dt.date


def get_process_outputs(
    session: Session, actor: Actor, order_ids: Collection[UUID]
) -> dict[UUID, dict[str, ProcessOutput]]:
    """Return the unvoided output of each of `order_ids` by process, in one query. An order with none maps to {}."""
    outputs: dict[UUID, dict[str, ProcessOutput]] = {requested_id: {} for requested_id in order_ids}
    for row_order_id, row_process, qty, first_date, last_date in fetch_order_rows(
        session, actor, SELECT_OUTPUTS, order_ids
    ):
        outputs[row_order_id][row_process] = ProcessOutput(qty, first_date, last_date)
    return outputs


def get_process_qty(outputs: Mapping[str, ProcessOutput], process: str) -> int:
    return outputs[process].qty if process in outputs else 0


def get_finished_qty(outputs: Mapping[str, ProcessOutput]) -> int:
    return get_process_qty(outputs, FINAL_PROCESS)


def calculate_progress_pct(finished_qty: int, order_qty: int) -> Decimal:
    """Return the percentage capped at 100. It is rounded down, so that only a complete order shows 100."""
    completed_share = Decimal(min(finished_qty, order_qty)) / order_qty if order_qty else Decimal(0)
    return (completed_share * 100).quantize(PROGRESS_STEP, ROUND_DOWN)
