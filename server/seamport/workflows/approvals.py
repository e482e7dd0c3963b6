"""Applies a decision or a withdrawal to the order, amendment or purchase order that an approval refers to."""

from uuid import UUID

from sqlmodel import Session

from seamport.approvals.models import Approval, ApprovalStatus
from seamport.approvals.schemas import ApprovalDecision
from seamport.approvals.service import record_decision, validate_pending
from seamport.core.actor import Actor
from seamport.core.models import RecordType
from seamport.core.records import get_record
from seamport.purchasing.documents import get_material_ids
from seamport.purchasing.lifecycle import apply_purchase_order_decision, withdraw_purchase_order
from seamport.purchasing.models import PurchaseOrder
from seamport.sales_orders.amendments import apply_amendment_decision, withdraw_amendment
from seamport.sales_orders.lifecycle import apply_order_decision, withdraw_order
from seamport.sales_orders.models import Amendment, SalesOrder
from seamport.workflows.milestones import sync_material_milestones, sync_milestones


def decide_approval(session: Session, actor: Actor, approval_id: UUID, request: ApprovalDecision) -> Approval:
    approval = get_record(session, actor, Approval, approval_id)
    match approval.entity_type:
        case RecordType.ORDER:
            _decide_order(session, actor, approval, request)
        case RecordType.AMENDMENT:
            _decide_amendment(session, actor, approval, request)
        case RecordType.PURCHASE_ORDER:
            _decide_purchase_order(session, actor, approval, request)
    return approval


def withdraw_request(session: Session, actor: Actor, approval_id: UUID) -> Approval:
    approval = get_record(session, actor, Approval, approval_id)
    validate_pending(approval)
    match approval.entity_type:
        case RecordType.ORDER:
            withdraw_order(session, actor, approval.entity_id)
        case RecordType.AMENDMENT:
            withdraw_amendment(session, actor, approval.entity_id)
        case RecordType.PURCHASE_ORDER:
            withdraw_purchase_order(session, actor, approval.entity_id)
    return approval


def _decide_order(session: Session, actor: Actor, approval: Approval, request: ApprovalDecision) -> None:
    order = get_record(session, actor, SalesOrder, approval.entity_id, lock=True)
    record_decision(session, actor, approval.id, request)
    apply_order_decision(session, actor, order, approval)
    sync_milestones(session, actor, [order.id])


def _decide_amendment(session: Session, actor: Actor, approval: Approval, request: ApprovalDecision) -> None:
    amendment = get_record(session, actor, Amendment, approval.entity_id)
    order = get_record(session, actor, SalesOrder, amendment.order_id, lock=True)
    record_decision(session, actor, approval.id, request)
    apply_amendment_decision(session, actor, order, amendment, approval)
    sync_milestones(session, actor, [order.id])


def _decide_purchase_order(session: Session, actor: Actor, approval: Approval, request: ApprovalDecision) -> None:
    purchase_order = get_record(session, actor, PurchaseOrder, approval.entity_id, lock=True)
    record_decision(session, actor, approval.id, request)
    apply_purchase_order_decision(session, actor, purchase_order.id, approval.status is ApprovalStatus.APPROVED)
    sync_material_milestones(session, actor, get_material_ids(session, purchase_order))
