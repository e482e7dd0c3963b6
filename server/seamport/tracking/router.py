from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor
from seamport.sales_orders.models import SalesOrder
from seamport.tracking import order_list, search
from seamport.tracking.order_tracking import build_order_tracking
from seamport.tracking.schemas import OrderList, OrderListQuery, OrderTracking, SearchQuery, SearchResults

router = APIRouter(tags=["tracking"])


@router.get("/orders")
def list_orders(session: SessionDep, actor: CurrentActor, query: Annotated[OrderListQuery, Query()]) -> OrderList:
    return order_list.list_orders(session, actor, query)


@router.get("/orders/{id}/tracking")
def get_order_tracking(session: SessionDep, actor: CurrentActor, id: UUID) -> OrderTracking:
    return build_order_tracking(session, actor, get_record(session, actor, SalesOrder, id))


@router.get("/search")
def search_records(session: SessionDep, actor: CurrentActor, query: Annotated[SearchQuery, Query()]) -> SearchResults:
    return search.search_records(session, actor, query)
