"""Order writes that also update the order's milestones or ledger entries."""

from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.ledger.postings import apply_order_deposits
from seamport.sales_orders.amendment_schemas import AmendmentCreate
from seamport.sales_orders.amendments import create_amendment
from seamport.sales_orders.edits import edit_order
from seamport.sales_orders.lifecycle import advance_stage, submit_draft
from seamport.sales_orders.models import Amendment, OrderStage, SalesOrder
from seamport.sales_orders.schemas import OrderAdvance, OrderUpdate
from seamport.workflows.milestones import sync_milestones


def update_order(session: Session, actor: Actor, order_id: UUID, request: OrderUpdate) -> SalesOrder:
    order = edit_order(session, actor, order_id, request)
    sync_milestones(session, actor, [order.id])
    return order


def submit_order(session: Session, actor: Actor, order_id: UUID) -> SalesOrder:
    order = submit_draft(session, actor, order_id)
    sync_milestones(session, actor, [order.id])
    return order


def advance_order(session: Session, actor: Actor, order_id: UUID, request: OrderAdvance) -> SalesOrder:
    order = advance_stage(session, actor, order_id, request)
    if order.stage is OrderStage.SHIPPED:
        apply_order_deposits(session, actor, order)
    sync_milestones(session, actor, [order.id])
    return order


def amend_order(session: Session, actor: Actor, order_id: UUID, request: AmendmentCreate) -> Amendment:
    amendment = create_amendment(session, actor, order_id, request)
    sync_milestones(session, actor, [amendment.order_id])
    return amendment
