from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.costing import cost_items, cost_sheets, sources
from seamport.costing.models import CostItem
from seamport.costing.schemas import (
    CostItemCreate,
    CostItemQuery,
    CostItemRead,
    CostSheetQuery,
    CostSheetRead,
    CostSourcesRead,
)
from seamport.identity.dependencies import FinanceActor, SalesOrFinanceActor
from seamport.sales_orders.models import SalesOrder

router = APIRouter(tags=["costing"])
OrderId = Annotated[UUID, Path(alias="orderId")]


@router.get("/cost-sheets")
def list_cost_sheets(
    session: SessionDep, actor: FinanceActor, query: Annotated[CostSheetQuery, Query()]
) -> Page[CostSheetRead]:
    return cost_sheets.list_cost_sheets(session, actor, query)


@router.get("/cost-sheets/{orderId}")
def get_cost_sheet(session: SessionDep, actor: SalesOrFinanceActor, order_id: OrderId) -> CostSheetRead:
    return cost_sheets.get_cost_sheet(session, actor, get_record(session, actor, SalesOrder, order_id))


@router.get("/cost-sheets/{orderId}/sources")
def get_cost_sources(session: SessionDep, actor: FinanceActor, order_id: OrderId) -> CostSourcesRead:
    return sources.get_cost_sources(session, actor, get_record(session, actor, SalesOrder, order_id))


@router.get("/cost-items")
def list_cost_items(
    session: SessionDep, actor: FinanceActor, query: Annotated[CostItemQuery, Query()]
) -> Page[CostItemRead]:
    return cost_items.list_cost_items(session, actor, query)


@router.post("/cost-items", status_code=201)
def create_cost_item(session: SessionDep, actor: FinanceActor, body: CostItemCreate) -> CostItemRead:
    return cost_items.build_cost_item_read(session, actor, cost_items.create_cost_item(session, actor, body))


@router.get("/cost-items/{id}")
def get_cost_item(session: SessionDep, actor: FinanceActor, id: UUID) -> CostItemRead:
    return cost_items.build_cost_item_read(session, actor, get_record(session, actor, CostItem, id))


@router.post("/cost-items/{id}/void")
def void_cost_item(session: SessionDep, actor: FinanceActor, id: UUID, body: ReasonRequest) -> CostItemRead:
    return cost_items.build_cost_item_read(session, actor, cost_items.void_cost_item(session, actor, id, body.reason))
