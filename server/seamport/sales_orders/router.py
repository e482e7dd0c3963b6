from uuid import UUID

from fastapi import APIRouter

from seamport.core.database import SessionDep
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor, SalesActor, SalesOrFinanceActor
from seamport.sales_orders import lifecycle, service
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.open_items import OrderOpenItems, get_open_items
from seamport.sales_orders.reads import build_order_read
from seamport.sales_orders.schemas import OrderAdvance, OrderCreate, OrderRead, OrderUpdate
from seamport.workflows import orders as order_workflows

router = APIRouter(tags=["sales_orders"])


@router.post("/orders", status_code=201)
def create_order(session: SessionDep, actor: SalesActor, body: OrderCreate) -> OrderRead:
    return build_order_read(session, actor, service.create_order(session, actor, body))


@router.get("/orders/{id}")
def get_order(session: SessionDep, actor: CurrentActor, id: UUID) -> OrderRead:
    return build_order_read(session, actor, get_record(session, actor, SalesOrder, id))


@router.post("/orders/{id}/submit")
def submit_order(session: SessionDep, actor: SalesActor, id: UUID) -> OrderRead:
    return build_order_read(session, actor, order_workflows.submit_order(session, actor, id))


@router.post("/orders/{id}/withdraw")
def withdraw_order(session: SessionDep, actor: SalesActor, id: UUID) -> OrderRead:
    return build_order_read(session, actor, lifecycle.withdraw_order(session, actor, id))


@router.post("/orders/{id}/advance")
def advance_order(session: SessionDep, actor: SalesActor, id: UUID, body: OrderAdvance) -> OrderRead:
    return build_order_read(session, actor, order_workflows.advance_order(session, actor, id, body))


@router.patch("/orders/{id}")
def update_order(session: SessionDep, actor: SalesActor, id: UUID, body: OrderUpdate) -> OrderRead:
    return build_order_read(session, actor, order_workflows.update_order(session, actor, id, body))


@router.get("/orders/{id}/open-items")
def get_order_open_items(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> OrderOpenItems:
    return get_open_items(session, actor, id)
