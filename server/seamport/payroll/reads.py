from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlmodel import Session, col

from seamport.base_data.models import Worker, Workshop
from seamport.core.actor import Actor
from seamport.core.decimals import round_amount
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.rows import fetch_rows
from seamport.core.search import match_search
from seamport.ledger.models import LedgerEntry
from seamport.payroll.models import PayrollRun, PayrollStatus
from seamport.payroll.schemas import (
    PayrollAction,
    PayrollLine,
    PayrollRecordQuery,
    PayrollRecordRow,
    PayrollRunQuery,
    PayrollRunRead,
    PayrollRunRow,
)
from seamport.payroll.wages import build_wage_column
from seamport.production.models import ProductionRecord
from seamport.sales_orders.models import SalesOrder

ALLOWED_ACTIONS = {
    PayrollStatus.DRAFT: [PayrollAction.RECOMPUTE, PayrollAction.APPROVE, PayrollAction.DELETE],
    PayrollStatus.APPROVED: [PayrollAction.PAY],
    PayrollStatus.PAID: [],
}


def list_runs(session: Session, actor: Actor, query: PayrollRunQuery) -> Page[PayrollRunRow]:
    statement = select_records(actor, PayrollRun).where(
        match_search(query.search, col(PayrollRun.run_no), col(PayrollRun.period))
    )
    if query.status:
        statement = statement.where(PayrollRun.status == query.status)
    sort_columns = (col(PayrollRun.period), col(PayrollRun.run_no))
    runs, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=[PayrollRunRow.model_validate(run) for run in runs], next_cursor=next_cursor)


def build_run_read(session: Session, actor: Actor, run: PayrollRun) -> PayrollRunRead:
    payment = session.exec(select_records(actor, LedgerEntry).filter_by(payroll_run_id=run.id, voided_at=None)).first()
    return PayrollRunRead.from_row(
        run,
        lines=_list_lines(session, actor, run),
        payment_id=payment.id if payment else None,
        allowed_actions=ALLOWED_ACTIONS[run.status],
    )


def list_run_records(session: Session, actor: Actor, run_id: UUID, query: PayrollRecordQuery) -> Page[PayrollRecordRow]:
    run = get_record(session, actor, PayrollRun, run_id)
    statement = (
        select_records(actor, ProductionRecord)
        .join(SalesOrder, col(SalesOrder.id) == ProductionRecord.order_id)
        .where(ProductionRecord.payroll_run_id == run.id, match_search(query.search, col(SalesOrder.order_no)))
    )
    if query.worker_id:
        statement = statement.where(ProductionRecord.worker_id == query.worker_id)
    records, next_cursor = paginate(session, statement, query, (col(ProductionRecord.date), col(ProductionRecord.id)))
    orders = get_records(session, actor, SalesOrder, (record.order_id for record in records))
    items = [
        PayrollRecordRow.from_row(
            record,
            order_no=orders[record.order_id].order_no,
            amount=round_amount(record.qty * record.piece_rate, actor.base_currency),
        )
        for record in records
    ]
    return Page(items=items, next_cursor=next_cursor)


def _list_lines(session: Session, actor: Actor, run: PayrollRun) -> list[PayrollLine]:
    statement: Select[Any] = (
        select(
            col(Worker.id).label("worker_id"),
            col(Worker.name).label("worker_name"),
            col(Workshop.name).label("workshop_name"),
            func.count().label("record_count"),
            func.sum(ProductionRecord.qty).label("pieces"),
            func.sum(build_wage_column(actor.base_currency)).label("amount"),
        )
        .select_from(ProductionRecord)
        .join(Worker, col(Worker.id) == ProductionRecord.worker_id)
        .join(Workshop, col(Workshop.id) == Worker.workshop_id)
        .where(col(ProductionRecord.payroll_run_id) == run.id)
        .group_by(col(Worker.id), col(Workshop.name))
        .order_by(col(Workshop.name), col(Worker.name), col(Worker.id))
    )
    return [PayrollLine.model_validate(row) for row in fetch_rows(session, statement)]
