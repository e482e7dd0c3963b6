from sqlmodel import Session, col, select

from seamport.approvals.inbox import get_approval_summaries
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.rows import ORDER_ID, fetch_rows
from seamport.identity.models import User
from seamport.sales_orders.actions import list_allowed_actions
from seamport.sales_orders.bom import list_order_bom
from seamport.sales_orders.formulas import calculate_max_shippable_qty
from seamport.sales_orders.lines import get_shipped_qty_by_cell, list_lines
from seamport.sales_orders.models import Amendment, AmendmentStatus, SalesOrder
from seamport.sales_orders.references import build_order_reference
from seamport.sales_orders.schemas import OrderLineRead, OrderRead
from seamport.samples.bom import build_bom_line_reads
from seamport.samples.models import Sample

WITHHELD_VALUES = {"total_amount": None, "base_amount": None, "deposit_pct": None}
SELECT_REFERENCES = (
    select(Party, User, Sample)
    .select_from(SalesOrder)
    .join(Party, col(Party.id) == SalesOrder.customer_id)
    .join(User, col(User.id) == SalesOrder.owner_id)
    .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
    .where(SalesOrder.id == ORDER_ID)
)
SELECT_AMENDMENTS = select(Amendment.id, Amendment.status).where(Amendment.order_id == ORDER_ID)


def build_order_read(session: Session, actor: Actor, order: SalesOrder) -> OrderRead:
    customer, owner, sample = session.exec(SELECT_REFERENCES, params={"order_id": order.id}).one()
    shipped_qty_by_cell = get_shipped_qty_by_cell(session, order.id)
    lines = [
        OrderLineRead.from_row(
            line,
            unit_price=line.unit_price if actor.can_read_prices else None,
            shipped_qty=shipped_qty_by_cell.get((line.colour, line.size), 0),
        )
        for line in list_lines(session, order.id)
    ]
    amendments = fetch_rows(session, SELECT_AMENDMENTS, order_id=order.id)
    pending_amendment_id = next((id for id, status in amendments if status == AmendmentStatus.PENDING), None)
    approval = get_approval_summaries(session, actor, [order.id]).get(order.id)
    allowed_actions = list_allowed_actions(
        session,
        actor,
        order,
        approval,
        has_shipment=bool(shipped_qty_by_cell),
        has_pending_amendment=pending_amendment_id is not None,
    )
    return OrderRead.from_row(
        order,
        **dict(build_order_reference(order, customer.name, sample)),
        **({} if actor.can_read_prices else WITHHELD_VALUES),
        customer=customer,
        owner=owner,
        repeat_of_order_no=session.get_one(SalesOrder, order.repeat_of_id).order_no if order.repeat_of_id else None,
        lines=lines,
        bom=build_bom_line_reads(session, actor, list_order_bom(session, order.id)),
        shipped_qty=sum(shipped_qty_by_cell.values()),
        max_shippable_qty=calculate_max_shippable_qty(order.total_qty, order.tolerance_pct),
        approval=approval,
        amendment_count=len(amendments),
        pending_amendment_id=pending_amendment_id,
        allowed_actions=allowed_actions,
    )
