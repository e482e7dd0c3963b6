from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import AdminActor, SalesOrFinanceActor
from seamport.sales_plan import figures, targets
from seamport.sales_plan.models import SalesTarget
from seamport.sales_plan.schemas import (
    PlanBreakdown,
    PlanBreakdownQuery,
    PlanOrder,
    PlanOrderQuery,
    SalesPlanQuery,
    SalesPlanRead,
    SalesTargetCreate,
    SalesTargetQuery,
    SalesTargetRead,
    SalesTargetUpdate,
    YearTargets,
)

router = APIRouter(tags=["sales_plan"])


@router.get("/sales-targets")
def list_sales_targets(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[SalesTargetQuery, Query()]
) -> Page[SalesTargetRead]:
    return targets.list_targets(session, actor, query)


@router.post("/sales-targets", status_code=201)
def create_sales_target(session: SessionDep, actor: AdminActor, body: SalesTargetCreate) -> SalesTargetRead:
    return SalesTargetRead.model_validate(targets.create_target(session, actor, body))


@router.put("/sales-targets", status_code=204)
def replace_year_targets(session: SessionDep, actor: AdminActor, body: YearTargets) -> None:
    targets.replace_year_targets(session, actor, body)


@router.get("/sales-targets/{id}")
def get_sales_target(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> SalesTargetRead:
    return SalesTargetRead.model_validate(get_record(session, actor, SalesTarget, id))


@router.patch("/sales-targets/{id}")
def update_sales_target(session: SessionDep, actor: AdminActor, id: UUID, body: SalesTargetUpdate) -> SalesTargetRead:
    return SalesTargetRead.model_validate(targets.update_target(session, actor, id, body))


@router.get("/sales-plan")
def get_sales_plan(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[SalesPlanQuery, Query()]
) -> SalesPlanRead:
    return figures.get_sales_plan(session, actor, query)


@router.get("/sales-plan/breakdown")
def get_sales_plan_breakdown(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[PlanBreakdownQuery, Query()]
) -> PlanBreakdown:
    return figures.get_plan_breakdown(session, actor, query)


@router.get("/sales-plan/orders")
def list_sales_plan_orders(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[PlanOrderQuery, Query()]
) -> Page[PlanOrder]:
    return figures.list_plan_orders(session, actor, query)
