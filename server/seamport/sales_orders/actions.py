"""The actions that a user may take on an order."""

from sqlmodel import Session, col, select

from seamport.approvals.schemas import ApprovalAction, ApprovalSummary
from seamport.core.actor import Actor, Role
from seamport.sales_orders.models import BOOKED_STAGES, OPEN_STAGES, OrderStage, SalesOrder
from seamport.sales_orders.schemas import OrderAction
from seamport.sales_orders.stages import STAGE_TRANSITIONS
from seamport.shipments.models import Shipment

BOM_EDITABLE_STAGES = OPEN_STAGES | {OrderStage.DRAFT}


def can_record_shipment(session: Session, order: SalesOrder) -> bool:
    """Return whether `order` is open, or is shipped and has a voided shipment to replace."""
    if order.stage is not OrderStage.SHIPPED:
        return order.stage in OPEN_STAGES
    voided = select(Shipment.id).where(Shipment.order_id == order.id, col(Shipment.awaits_replacement))
    return session.exec(voided.limit(1)).first() is not None


def list_allowed_actions(
    session: Session,
    actor: Actor,
    order: SalesOrder,
    approval: ApprovalSummary | None,
    *,
    has_shipment: bool,
    has_pending_amendment: bool,
) -> list[OrderAction]:
    if not actor.has_role(Role.SALES):
        return []
    stage = order.stage
    next_stages = STAGE_TRANSITIONS[stage]
    is_allowed_by_action = {
        OrderAction.EDIT: stage is OrderStage.DRAFT,
        OrderAction.EDIT_DETAILS: stage in OPEN_STAGES or stage is OrderStage.SHIPPED,
        OrderAction.EDIT_BOM: stage in BOM_EDITABLE_STAGES,
        OrderAction.SUBMIT: stage is OrderStage.DRAFT,
        OrderAction.WITHDRAW: approval is not None and ApprovalAction.WITHDRAW in approval.allowed_actions,
        OrderAction.AMEND: stage in OPEN_STAGES and not has_pending_amendment,
        OrderAction.START_PRODUCTION: OrderStage.IN_PRODUCTION in next_stages,
        OrderAction.RECORD_SHIPMENT: can_record_shipment(session, order),
        OrderAction.MARK_SHIPPED: OrderStage.SHIPPED in next_stages and has_shipment,
        OrderAction.CLOSE: OrderStage.CLOSED in next_stages and has_shipment,
        OrderAction.CANCEL: OrderStage.CANCELLED in next_stages and not has_shipment,
        OrderAction.REPEAT: stage in BOOKED_STAGES or stage is OrderStage.CANCELLED,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]
