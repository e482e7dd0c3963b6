"""Assigns output records to the payroll run that pays them."""

import datetime as dt
from uuid import UUID

from sqlmodel import Session, col, select, update

from seamport.core.actor import Actor
from seamport.production.models import ProductionRecord


def hold_records(session: Session, actor: Actor, run_id: UUID, last_day: dt.date) -> None:
    """Release the voided records of `run_id`, and add each worker's record up to `last_day` that no run holds."""
    is_held = col(ProductionRecord.payroll_run_id) == run_id
    # The lock makes a concurrent void wait, and then see whether this run was approved.
    session.exec(select(ProductionRecord.id).where(is_held).with_for_update(read=True)).all()
    is_voided = col(ProductionRecord.voided_at).is_not(None)
    session.exec(update(ProductionRecord).where(is_held, is_voided).values(payroll_run_id=None))
    session.exec(
        update(ProductionRecord)
        .filter_by(company_id=actor.company_id, payroll_run_id=None, voided_at=None)
        .where(col(ProductionRecord.worker_id).is_not(None), col(ProductionRecord.date) <= last_day)
        .values(payroll_run_id=run_id)
    )


def release_records(session: Session, run_id: UUID) -> None:
    session.exec(update(ProductionRecord).filter_by(payroll_run_id=run_id).values(payroll_run_id=None))
