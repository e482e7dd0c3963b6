"""Creating, approving and paying payroll runs."""

import datetime as dt
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.document_numbers import allocate_document_number
from seamport.core.errors import ConflictError
from seamport.core.periods import get_period_range
from seamport.core.records import acquire_advisory_lock, find_replayed_record, get_record, insert_record
from seamport.core.rows import fetch_rows
from seamport.core.transitions import validate_transition
from seamport.ledger.postings import post_payroll_payment
from seamport.payroll.models import PayrollRun, PayrollStatus
from seamport.payroll.schemas import PayrollRunCreate
from seamport.payroll.wages import build_wage_column
from seamport.production.models import ProductionRecord
from seamport.production.payroll_holds import hold_records, release_records

TRANSITIONS = {
    PayrollStatus.DRAFT: {PayrollStatus.APPROVED},
    PayrollStatus.APPROVED: {PayrollStatus.PAID},
    PayrollStatus.PAID: set(),
}


def create_run(session: Session, actor: Actor, request: PayrollRunCreate) -> PayrollRun:
    if run := find_replayed_record(session, actor, PayrollRun, request.id):
        return run
    run_no = allocate_document_number(session, actor, "WG")
    run = insert_record(session, actor, PayrollRun, run_no=run_no, **request.model_dump())
    _collect_records(session, actor, run)
    return run


def recompute_run(session: Session, actor: Actor, run_id: UUID) -> PayrollRun:
    run = _lock_draft(session, actor, run_id)
    _collect_records(session, actor, run)
    return run


def delete_run(session: Session, actor: Actor, run_id: UUID) -> None:
    """Delete a draft, which releases its records to the next run."""
    run = _lock_draft(session, actor, run_id)
    release_records(session, run.id)
    session.delete(run)


def approve_run(session: Session, actor: Actor, run_id: UUID) -> PayrollRun:
    run = get_record(session, actor, PayrollRun, run_id, lock=True)
    validate_transition(TRANSITIONS, run.status, PayrollStatus.APPROVED)
    _collect_records(session, actor, run)
    run.status, run.approved_date = PayrollStatus.APPROVED, actor.today
    return run


def pay_run(session: Session, actor: Actor, run_id: UUID, date: dt.date | None) -> PayrollRun:
    run = get_record(session, actor, PayrollRun, run_id, lock=True)
    validate_transition(TRANSITIONS, run.status, PayrollStatus.PAID)
    run.status, run.paid_date = PayrollStatus.PAID, date or actor.today
    post_payroll_payment(session, actor, run, run.paid_date)
    return run


def revert_payment(session: Session, actor: Actor, run_id: UUID) -> None:
    """Return a run whose payment was voided to approved, so that it can be paid again."""
    run = get_record(session, actor, PayrollRun, run_id, lock=True)
    run.status, run.paid_date = PayrollStatus.APPROVED, None


def _lock_draft(session: Session, actor: Actor, run_id: UUID) -> PayrollRun:
    run = get_record(session, actor, PayrollRun, run_id, lock=True)
    if run.status is not PayrollStatus.DRAFT:
        raise ConflictError("payroll_not_draft", f"{run.run_no} is {run.status}, and only a draft can change")
    return run


def _collect_records(session: Session, actor: Actor, run: PayrollRun) -> None:
    """Make `run` hold every output record up to the end of its period that no other run holds."""
    acquire_advisory_lock(session, f"payroll:{actor.company_id}")
    _, last_day = get_period_range(run.period)
    hold_records(session, actor, run.id, last_day)
    _update_totals(session, actor, run)


def _update_totals(session: Session, actor: Actor, run: PayrollRun) -> None:
    totals = select(
        func.count(col(ProductionRecord.worker_id).distinct()),
        func.coalesce(func.sum(ProductionRecord.qty), 0),
        func.coalesce(func.sum(build_wage_column(actor.base_currency)), ZERO),
    ).where(col(ProductionRecord.payroll_run_id) == run.id)
    [(run.worker_count, run.total_pieces, amount)] = fetch_rows(session, totals)
    run.total_amount = round_amount(amount, actor.base_currency)
