"""An approval together with the lines of its document, so that the approver decides from one screen."""

from sqlmodel import Session

from seamport.approvals.inbox import build_approval_reads
from seamport.approvals.models import Approval
from seamport.approvals.schemas import ApprovalRead
from seamport.core.actor import Actor
from seamport.core.models import RecordType
from seamport.core.records import get_record
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.reads import build_purchase_order_read
from seamport.purchasing.schemas import PurchaseOrderRead
from seamport.sales_orders.amendment_reads import build_amendment_read
from seamport.sales_orders.amendment_schemas import AmendmentRead
from seamport.sales_orders.models import Amendment, SalesOrder
from seamport.sales_orders.reads import build_order_read
from seamport.sales_orders.schemas import OrderRead


class ApprovalDetail(ApprovalRead):
    """The documents are in their current state. The approval of an amendment also carries its order."""

    order: OrderRead | None = None
    amendment: AmendmentRead | None = None
    purchase_order: PurchaseOrderRead | None = None


def build_approval_detail(session: Session, actor: Actor, approval: Approval) -> ApprovalDetail:
    detail = ApprovalDetail.from_row(build_approval_reads(session, actor, [approval])[0])
    match approval.entity_type:
        case RecordType.ORDER:
            detail.order = build_order_read(session, actor, get_record(session, actor, SalesOrder, approval.entity_id))
        case RecordType.AMENDMENT:
            amendment = get_record(session, actor, Amendment, approval.entity_id)
            detail.amendment = build_amendment_read(session, actor, amendment)
            detail.order = build_order_read(session, actor, get_record(session, actor, SalesOrder, amendment.order_id))
        case RecordType.PURCHASE_ORDER:
            purchase_order = get_record(session, actor, PurchaseOrder, approval.entity_id)
            detail.purchase_order = build_purchase_order_read(session, actor, purchase_order)
    return detail
