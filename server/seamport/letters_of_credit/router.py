from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import FinanceActor, SalesOrFinanceActor
from seamport.letters_of_credit import reads, service
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.letters_of_credit.schemas import (
    LetterOfCreditCreate,
    LetterOfCreditQuery,
    LetterOfCreditRead,
    LetterOfCreditStatusRequest,
    LetterOfCreditUpdate,
)
from seamport.workflows.milestones import sync_milestones

router = APIRouter(prefix="/letters-of-credit", tags=["letters_of_credit"])


@router.get("")
def list_letters_of_credit(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[LetterOfCreditQuery, Query()]
) -> Page[LetterOfCreditRead]:
    return reads.list_letters_of_credit(session, actor, query)


@router.post("", status_code=201)
def create_letter_of_credit(session: SessionDep, actor: FinanceActor, body: LetterOfCreditCreate) -> LetterOfCreditRead:
    credit = service.create_letter_of_credit(session, actor, body)
    sync_milestones(session, actor, [credit.order_id])
    return reads.build_letter_of_credit_read(session, actor, credit)


@router.get("/{id}")
def get_letter_of_credit(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> LetterOfCreditRead:
    return reads.build_letter_of_credit_read(session, actor, get_record(session, actor, LetterOfCredit, id))


@router.patch("/{id}")
def update_letter_of_credit(
    session: SessionDep, actor: FinanceActor, id: UUID, body: LetterOfCreditUpdate
) -> LetterOfCreditRead:
    previous_order_id = get_record(session, actor, LetterOfCredit, id).order_id
    credit = service.update_letter_of_credit(session, actor, id, body)
    sync_milestones(session, actor, {previous_order_id, credit.order_id})
    return reads.build_letter_of_credit_read(session, actor, credit)


@router.post("/{id}/present")
def present_letter_of_credit(
    session: SessionDep, actor: FinanceActor, id: UUID, body: LetterOfCreditStatusRequest
) -> LetterOfCreditRead:
    credit = service.present_letter_of_credit(session, actor, id, body.date)
    return reads.build_letter_of_credit_read(session, actor, credit)


@router.post("/{id}/pay")
def pay_letter_of_credit(
    session: SessionDep, actor: FinanceActor, id: UUID, body: LetterOfCreditStatusRequest
) -> LetterOfCreditRead:
    credit = service.pay_letter_of_credit(session, actor, id, body.date)
    return reads.build_letter_of_credit_read(session, actor, credit)


@router.post("/{id}/revert")
def revert_letter_of_credit(session: SessionDep, actor: FinanceActor, id: UUID) -> LetterOfCreditRead:
    return reads.build_letter_of_credit_read(session, actor, service.revert_letter_of_credit(session, actor, id))
