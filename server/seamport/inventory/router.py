from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.identity.dependencies import CurrentActor, WarehouseActor
from seamport.inventory import movement_reads, period_report, service, stock_reads
from seamport.inventory.movement_reads import build_movement_read, build_movement_reads
from seamport.inventory.schemas import (
    MovementReverseRequest,
    OrderIssueRequest,
    OrderStockRead,
    StockAdjustRequest,
    StockDetailRead,
    StockIssueRequest,
    StockItemRead,
    StockMovementList,
    StockMovementQuery,
    StockMovementRead,
    StockQuery,
    StockReceiveRequest,
    StockReport,
    StockReportQuery,
    StockReturnRequest,
    StockSummary,
)
from seamport.workflows.milestones import sync_issue_milestones, sync_material_milestones

router = APIRouter(tags=["stock"])


@router.get("/stock")
def list_stock(session: SessionDep, actor: CurrentActor, query: Annotated[StockQuery, Query()]) -> Page[StockItemRead]:
    return stock_reads.list_stock(session, actor, query)


@router.get("/stock/summary")
def get_stock_summary(session: SessionDep, actor: CurrentActor) -> StockSummary:
    return stock_reads.get_stock_summary(session, actor)


@router.get("/stock/report")
def get_stock_report(
    session: SessionDep, actor: CurrentActor, query: Annotated[StockReportQuery, Query()]
) -> StockReport:
    return period_report.get_stock_report(session, actor, query)


@router.get("/stock/{materialId}")
def get_stock_item(
    session: SessionDep, actor: CurrentActor, material_id: Annotated[UUID, Path(alias="materialId")]
) -> StockDetailRead:
    return stock_reads.get_stock_detail(session, actor, material_id)


@router.get("/orders/{id}/stock")
def get_order_stock(session: SessionDep, actor: CurrentActor, id: UUID) -> OrderStockRead:
    return stock_reads.get_order_stock(session, actor, id)


@router.post("/stock/receive", status_code=201)
def receive_stock(session: SessionDep, actor: WarehouseActor, body: StockReceiveRequest) -> StockMovementRead:
    movement = service.receive_stock(session, actor, body)
    sync_material_milestones(session, actor, [movement.material_id])
    return build_movement_read(session, actor, movement)


@router.post("/stock/issue", status_code=201)
def issue_stock(session: SessionDep, actor: WarehouseActor, body: StockIssueRequest) -> StockMovementRead:
    movement = service.issue_stock(session, actor, body)
    sync_issue_milestones(session, actor, [movement])
    return build_movement_read(session, actor, movement)


@router.post("/stock/issue-order", status_code=201)
def issue_order_materials(session: SessionDep, actor: WarehouseActor, body: OrderIssueRequest) -> StockMovementList:
    movements = service.issue_order_materials(session, actor, body)
    sync_issue_milestones(session, actor, movements)
    return StockMovementList(items=build_movement_reads(session, actor, movements))


@router.post("/stock/return", status_code=201)
def return_stock(session: SessionDep, actor: WarehouseActor, body: StockReturnRequest) -> StockMovementRead:
    movement = service.return_stock(session, actor, body)
    sync_material_milestones(session, actor, [movement.material_id])
    return build_movement_read(session, actor, movement)


@router.post("/stock/adjust", status_code=201)
def adjust_stock(session: SessionDep, actor: WarehouseActor, body: StockAdjustRequest) -> StockMovementRead:
    movement = service.adjust_stock(session, actor, body)
    sync_material_milestones(session, actor, [movement.material_id], allow_reopen=movement.qty < 0)
    return build_movement_read(session, actor, movement)


@router.get("/stock-movements")
def list_stock_movements(
    session: SessionDep, actor: CurrentActor, query: Annotated[StockMovementQuery, Query()]
) -> Page[StockMovementRead]:
    return movement_reads.list_movements(session, actor, query)


@router.post("/stock-movements/{id}/reverse", status_code=201)
def reverse_stock_movement(
    session: SessionDep, actor: WarehouseActor, id: UUID, body: MovementReverseRequest
) -> StockMovementRead:
    reversal = service.reverse_movement(session, actor, id, body)
    sync_material_milestones(session, actor, [reversal.material_id], allow_reopen=True)
    return build_movement_read(session, actor, reversal)
