from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.identity.dependencies import FinanceActor
from seamport.ledger import actions, balances, cash_book, manual_entries, reads
from seamport.ledger.history import find_affected_order_ids
from seamport.ledger.models import LedgerEntry
from seamport.ledger.schemas import (
    AllocateRequest,
    CashBalanceList,
    CashBookQuery,
    CashBookRow,
    LedgerEntryCreate,
    LedgerEntryQuery,
    LedgerEntryRead,
    LedgerEntryRow,
    MoveDepositRequest,
    PartyBalanceList,
    PartyBalanceQuery,
)
from seamport.payroll.runs import revert_payment
from seamport.workflows.milestones import sync_milestones

router = APIRouter(tags=["ledger"])


@router.get("/ledger-entries")
def list_ledger_entries(
    session: SessionDep, actor: FinanceActor, query: Annotated[LedgerEntryQuery, Query()]
) -> Page[LedgerEntryRow]:
    return reads.list_entries(session, actor, query)


@router.post("/ledger-entries", status_code=201)
def create_ledger_entry(session: SessionDep, actor: FinanceActor, body: LedgerEntryCreate) -> LedgerEntryRead:
    return _finish_change(session, actor, manual_entries.create_entry(session, actor, body))


@router.get("/ledger-entries/{id}")
def get_ledger_entry(session: SessionDep, actor: FinanceActor, id: UUID) -> LedgerEntryRead:
    return reads.build_entry_read(session, actor, get_record(session, actor, LedgerEntry, id))


@router.post("/ledger-entries/{id}/allocate")
def allocate_payment(session: SessionDep, actor: FinanceActor, id: UUID, body: AllocateRequest) -> LedgerEntryRead:
    previous_order_ids = find_affected_order_ids(session, id)
    return _finish_change(session, actor, actions.allocate_open_amount(session, actor, id, body), *previous_order_ids)


@router.post("/ledger-entries/{id}/move-deposit")
def move_deposit(session: SessionDep, actor: FinanceActor, id: UUID, body: MoveDepositRequest) -> LedgerEntryRead:
    previous_order_ids = find_affected_order_ids(session, id)
    return _finish_change(session, actor, actions.move_deposit(session, actor, id, body), *previous_order_ids)


@router.post("/ledger-entries/{id}/write-off")
def write_off_ledger_entry(session: SessionDep, actor: FinanceActor, id: UUID, body: ReasonRequest) -> LedgerEntryRead:
    return _finish_change(session, actor, actions.write_off_entry(session, actor, id, body.reason))


@router.post("/ledger-entries/{id}/reverse-write-off")
def reverse_ledger_write_off(session: SessionDep, actor: FinanceActor, id: UUID) -> LedgerEntryRead:
    return _finish_change(session, actor, actions.reverse_write_off(session, actor, id))


@router.post("/ledger-entries/{id}/void")
def void_ledger_entry(session: SessionDep, actor: FinanceActor, id: UUID, body: ReasonRequest) -> LedgerEntryRead:
    entry = actions.void_manual_entry(session, actor, id, body.reason)
    if entry.payroll_run_id:
        revert_payment(session, actor, entry.payroll_run_id)
    return _finish_change(session, actor, entry)


@router.get("/party-balances")
def list_party_balances(
    session: SessionDep, actor: FinanceActor, query: Annotated[PartyBalanceQuery, Query()]
) -> PartyBalanceList:
    return balances.list_party_balances(session, actor, query)


@router.get("/cash-book")
def list_cash_book(
    session: SessionDep, actor: FinanceActor, query: Annotated[CashBookQuery, Query()]
) -> Page[CashBookRow]:
    return cash_book.list_cash_book(session, actor, query)


@router.get("/cash-balances")
def list_cash_balances(session: SessionDep, actor: FinanceActor) -> CashBalanceList:
    return cash_book.list_cash_balances(session, actor)


def _finish_change(
    session: Session, actor: Actor, entry: LedgerEntry, *previous_order_ids: UUID | None
) -> LedgerEntryRead:
    sync_milestones(session, actor, {*find_affected_order_ids(session, entry.id), *previous_order_ids})
    return reads.build_entry_read(session, actor, entry)
