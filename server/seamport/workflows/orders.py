"""Order writes that also update the order's milestones."""

from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.sales_orders.lifecycle import advance_stage, submit_draft
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.schemas import OrderAdvance
from seamport.workflows.milestones import sync_milestones


def submit_order(session: Session, actor: Actor, order_id: UUID) -> SalesOrder:
    order = submit_draft(session, actor, order_id)
    sync_milestones(session, actor, [order.id])
    return order


def advance_order(session: Session, actor: Actor, order_id: UUID, request: OrderAdvance) -> SalesOrder:
    order = advance_stage(session, actor, order_id, request)
    sync_milestones(session, actor, [order.id])
    return order
