from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.identity.dependencies import BuyerActor, BuyerOrWarehouseActor, CurrentActor
from seamport.purchasing import editing, lifecycle, order_materials, reads, receipts, suggested_drafts, suggestions
from seamport.purchasing.documents import get_material_ids
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.schemas import (
    OrderMaterialsRead,
    PurchaseOrderActionRequest,
    PurchaseOrderBatch,
    PurchaseOrderCreate,
    PurchaseOrderQuery,
    PurchaseOrderRead,
    PurchaseOrderSummary,
    PurchaseOrderUpdate,
    PurchaseReceiptCreate,
    PurchaseSuggestionRead,
    SuggestedPurchaseCreate,
    SuggestionQuery,
)
from seamport.workflows.milestones import sync_material_milestones

router = APIRouter(tags=["purchasing"])


def _sync_and_build_read(
    session: Session, actor: Actor, purchase_order: PurchaseOrder, *, allow_reopen: bool = False
) -> PurchaseOrderRead:
    sync_material_milestones(session, actor, get_material_ids(session, purchase_order), allow_reopen=allow_reopen)
    return reads.build_purchase_order_read(session, actor, purchase_order)


def _get_reason(body: PurchaseOrderActionRequest | None) -> str:
    return body.reason if body and body.reason else ""


@router.get("/purchase-suggestions")
def list_purchase_suggestions(
    session: SessionDep, actor: CurrentActor, query: Annotated[SuggestionQuery, Query()]
) -> Page[PurchaseSuggestionRead]:
    """All suggestions are on one page, so that a supplier's group is always complete."""
    return Page(items=suggestions.list_suggestions(session, actor, query.search), next_cursor=None)


@router.post("/purchase-orders/from-suggestions", status_code=201)
def create_suggested_purchase_orders(
    session: SessionDep, actor: BuyerActor, body: SuggestedPurchaseCreate
) -> PurchaseOrderBatch:
    drafts = suggested_drafts.create_suggested_purchase_orders(session, actor, body)
    sync_material_milestones(session, actor, [line.material_id for line in body.lines])
    return PurchaseOrderBatch(items=[reads.build_purchase_order_read(session, actor, draft) for draft in drafts])


@router.get("/purchase-orders")
def list_purchase_orders(
    session: SessionDep, actor: CurrentActor, query: Annotated[PurchaseOrderQuery, Query()]
) -> Page[PurchaseOrderSummary]:
    return reads.list_purchase_orders(session, actor, query)


@router.post("/purchase-orders", status_code=201)
def create_purchase_order(session: SessionDep, actor: BuyerActor, body: PurchaseOrderCreate) -> PurchaseOrderRead:
    return _sync_and_build_read(session, actor, editing.create_purchase_order(session, actor, body))


@router.get("/purchase-orders/{id}")
def get_purchase_order(session: SessionDep, actor: CurrentActor, id: UUID) -> PurchaseOrderRead:
    return reads.build_purchase_order_read(session, actor, get_record(session, actor, PurchaseOrder, id))


@router.patch("/purchase-orders/{id}")
def update_purchase_order(
    session: SessionDep, actor: BuyerActor, id: UUID, body: PurchaseOrderUpdate
) -> PurchaseOrderRead:
    return _sync_and_build_read(session, actor, editing.update_purchase_order(session, actor, id, body))


@router.post("/purchase-orders/{id}/submit")
def submit_purchase_order(session: SessionDep, actor: BuyerActor, id: UUID) -> PurchaseOrderRead:
    return _sync_and_build_read(session, actor, lifecycle.submit_purchase_order(session, actor, id))


@router.post("/purchase-orders/{id}/withdraw")
def withdraw_purchase_order(session: SessionDep, actor: BuyerActor, id: UUID) -> PurchaseOrderRead:
    return reads.build_purchase_order_read(session, actor, lifecycle.withdraw_purchase_order(session, actor, id))


@router.post("/purchase-orders/{id}/cancel")
def cancel_purchase_order(
    session: SessionDep, actor: BuyerActor, id: UUID, body: PurchaseOrderActionRequest | None = None
) -> PurchaseOrderRead:
    purchase_order = lifecycle.cancel_purchase_order(session, actor, id, _get_reason(body))
    return _sync_and_build_read(session, actor, purchase_order, allow_reopen=purchase_order.ordered_date is not None)


@router.post("/purchase-orders/{id}/close")
def close_purchase_order(
    session: SessionDep, actor: BuyerActor, id: UUID, body: PurchaseOrderActionRequest | None = None
) -> PurchaseOrderRead:
    purchase_order = lifecycle.close_purchase_order(session, actor, id, _get_reason(body))
    return _sync_and_build_read(session, actor, purchase_order, allow_reopen=True)


@router.post("/purchase-orders/{id}/receipts", status_code=201)
def receive_purchase_order(
    session: SessionDep, actor: BuyerOrWarehouseActor, id: UUID, body: PurchaseReceiptCreate
) -> PurchaseOrderRead:
    return _sync_and_build_read(session, actor, receipts.receive_purchase_order(session, actor, id, body))


@router.post("/purchase-receipts/{id}/reverse")
def reverse_purchase_receipt(
    session: SessionDep, actor: BuyerOrWarehouseActor, id: UUID, body: ReasonRequest
) -> PurchaseOrderRead:
    purchase_order = receipts.reverse_receipt(session, actor, id, body.reason)
    return _sync_and_build_read(session, actor, purchase_order, allow_reopen=True)


@router.get("/orders/{id}/materials")
def get_order_materials(session: SessionDep, actor: CurrentActor, id: UUID) -> OrderMaterialsRead:
    return order_materials.get_order_materials(session, actor, id)
