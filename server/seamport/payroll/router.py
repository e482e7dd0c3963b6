from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import FinanceActor
from seamport.payroll import reads, runs
from seamport.payroll.models import PayrollRun
from seamport.payroll.schemas import (
    PayrollPayRequest,
    PayrollRecordQuery,
    PayrollRecordRow,
    PayrollRunCreate,
    PayrollRunQuery,
    PayrollRunRead,
    PayrollRunRow,
)

router = APIRouter(tags=["payroll"])


@router.get("/payroll-runs")
def list_payroll_runs(
    session: SessionDep, actor: FinanceActor, query: Annotated[PayrollRunQuery, Query()]
) -> Page[PayrollRunRow]:
    return reads.list_runs(session, actor, query)


@router.post("/payroll-runs", status_code=201)
def create_payroll_run(session: SessionDep, actor: FinanceActor, body: PayrollRunCreate) -> PayrollRunRead:
    return reads.build_run_read(session, actor, runs.create_run(session, actor, body))


@router.get("/payroll-runs/{id}")
def get_payroll_run(session: SessionDep, actor: FinanceActor, id: UUID) -> PayrollRunRead:
    return reads.build_run_read(session, actor, get_record(session, actor, PayrollRun, id))


@router.delete("/payroll-runs/{id}", status_code=204)
def delete_payroll_run(session: SessionDep, actor: FinanceActor, id: UUID) -> None:
    runs.delete_run(session, actor, id)


@router.get("/payroll-runs/{id}/records")
def list_payroll_records(
    session: SessionDep, actor: FinanceActor, id: UUID, query: Annotated[PayrollRecordQuery, Query()]
) -> Page[PayrollRecordRow]:
    return reads.list_run_records(session, actor, id, query)


@router.post("/payroll-runs/{id}/recompute")
def recompute_payroll_run(session: SessionDep, actor: FinanceActor, id: UUID) -> PayrollRunRead:
    return reads.build_run_read(session, actor, runs.recompute_run(session, actor, id))


@router.post("/payroll-runs/{id}/approve")
def approve_payroll_run(session: SessionDep, actor: FinanceActor, id: UUID) -> PayrollRunRead:
    return reads.build_run_read(session, actor, runs.approve_run(session, actor, id))


@router.post("/payroll-runs/{id}/pay")
def pay_payroll_run(
    session: SessionDep, actor: FinanceActor, id: UUID, body: PayrollPayRequest | None = None
) -> PayrollRunRead:
    return reads.build_run_read(session, actor, runs.pay_run(session, actor, id, body.date if body else None))
