from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import ListQuery, Page
from seamport.core.schemas import ReasonRequest
from seamport.customs import contracts, entries, reads
from seamport.customs.schemas import (
    CustomsContractCreate,
    CustomsContractQuery,
    CustomsContractRead,
    CustomsContractUpdate,
    CustomsEntryCreate,
    CustomsEntryRead,
)
from seamport.identity.dependencies import FinanceActor, SalesOrFinanceActor

router = APIRouter(tags=["customs"])


@router.get("/customs-contracts")
def list_customs_contracts(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[CustomsContractQuery, Query()]
) -> Page[CustomsContractRead]:
    return reads.list_customs_contracts(session, actor, query)


@router.post("/customs-contracts", status_code=201)
def create_customs_contract(
    session: SessionDep, actor: FinanceActor, body: CustomsContractCreate
) -> CustomsContractRead:
    return reads.get_customs_contract(session, actor, contracts.create_customs_contract(session, actor, body).id)


@router.get("/customs-contracts/{id}")
def get_customs_contract(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> CustomsContractRead:
    return reads.get_customs_contract(session, actor, id)


@router.patch("/customs-contracts/{id}")
def update_customs_contract(
    session: SessionDep, actor: FinanceActor, id: UUID, body: CustomsContractUpdate
) -> CustomsContractRead:
    contracts.update_customs_contract(session, actor, id, body)
    return reads.get_customs_contract(session, actor, id)


@router.post("/customs-contracts/{id}/write-off")
def write_off_customs_contract(session: SessionDep, actor: FinanceActor, id: UUID) -> CustomsContractRead:
    contracts.write_off_customs_contract(session, actor, id)
    return reads.get_customs_contract(session, actor, id)


@router.get("/customs-contracts/{id}/entries")
def list_customs_entries(
    session: SessionDep, actor: SalesOrFinanceActor, id: UUID, query: Annotated[ListQuery, Query()]
) -> Page[CustomsEntryRead]:
    return reads.list_customs_entries(session, actor, id, query)


@router.post("/customs-contracts/{id}/entries", status_code=201)
def create_customs_entry(
    session: SessionDep, actor: FinanceActor, id: UUID, body: CustomsEntryCreate
) -> CustomsContractRead:
    """Record an entry and return the contract with its new balances."""
    entry = entries.create_customs_entry(session, actor, id, body)
    return reads.get_customs_contract(session, actor, entry.contract_id)


@router.post("/customs-entries/{id}/void")
def void_customs_entry(session: SessionDep, actor: FinanceActor, id: UUID, body: ReasonRequest) -> CustomsContractRead:
    entry = entries.void_customs_entry(session, actor, id, body.reason)
    return reads.get_customs_contract(session, actor, entry.contract_id)
