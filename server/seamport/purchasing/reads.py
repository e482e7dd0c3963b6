"""Builds the responses for purchase orders, with a fixed number of queries per list."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from seamport.approvals.inbox import get_approval_summaries
from seamport.approvals.schemas import ApprovalAction, ApprovalSummary
from seamport.approvals.service import is_approval_required
from seamport.base_data.models import Material, Party
from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO, round_amount
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_records, select_records
from seamport.core.rows import ANY_ID, COMPANY_ID, ORDER_ID, match_members
from seamport.core.search import match_reference, match_search
from seamport.identity.models import Company, User
from seamport.inventory.requirements import IS_PLACED
from seamport.purchasing.formulas import calculate_receivable_qty
from seamport.purchasing.models import (
    PLACED_STATUSES,
    PurchaseOrder,
    PurchaseOrderLine,
    PurchaseOrderLink,
    PurchaseOrderStatus,
    PurchaseReceipt,
    PurchaseReceiptLine,
)
from seamport.purchasing.schemas import (
    LinkedOrderRead,
    PurchaseOrderAction,
    PurchaseOrderLineRead,
    PurchaseOrderQuery,
    PurchaseOrderRead,
    PurchaseOrderSummary,
    PurchaseReceiptLineRead,
    PurchaseReceiptRead,
)
from seamport.sales_orders.models import SalesOrder

BUYER_ACTIONS = {
    PurchaseOrderStatus.DRAFT: [PurchaseOrderAction.EDIT, PurchaseOrderAction.SUBMIT, PurchaseOrderAction.CANCEL],
    PurchaseOrderStatus.ORDERED: [PurchaseOrderAction.RESCHEDULE, PurchaseOrderAction.CANCEL],
    PurchaseOrderStatus.PARTLY_RECEIVED: [PurchaseOrderAction.RESCHEDULE, PurchaseOrderAction.CLOSE],
}
RECEIVER_ACTIONS = {
    PurchaseOrderStatus.ORDERED: [PurchaseOrderAction.RECEIVE],
    PurchaseOrderStatus.PARTLY_RECEIVED: [PurchaseOrderAction.RECEIVE, PurchaseOrderAction.REVERSE_RECEIPT],
    PurchaseOrderStatus.RECEIVED: [PurchaseOrderAction.REVERSE_RECEIPT],
}
SORT_COLUMNS = (col(PurchaseOrder.created_at), col(PurchaseOrder.po_no))
SELECT_LINKED_PURCHASE_ORDERS = (
    select(PurchaseOrder)
    .join(PurchaseOrderLink)
    .where(PurchaseOrder.company_id == COMPANY_ID, PurchaseOrderLink.order_id == ORDER_ID)
    .order_by(*SORT_COLUMNS)
)
SELECT_LINES = (
    select(PurchaseOrderLine, col(Material.code), col(Material.name), col(Material.unit))
    .join(Material)
    .where(PurchaseOrderLine.purchase_order_id == ANY_ID)
    .order_by(col(PurchaseOrderLine.position))
)
SELECT_LINKED_ORDERS = (
    select(col(PurchaseOrderLink.purchase_order_id), SalesOrder, col(Party.name))
    .join_from(PurchaseOrderLink, SalesOrder)
    .join(Party)
    .where(PurchaseOrderLink.purchase_order_id == ANY_ID)
    .order_by(col(SalesOrder.ship_date), col(SalesOrder.order_no))
)


def list_purchase_orders(session: Session, actor: Actor, query: PurchaseOrderQuery) -> Page[PurchaseOrderSummary]:
    """Return one page, newest first. `search` matches the number, the supplier and the materials."""
    statement = select_records(actor, PurchaseOrder)
    if query.search:
        matches_material = match_search(query.search, col(Material.code), col(Material.name))
        is_matching_line = match_reference(
            session, actor, col(PurchaseOrderLine.material_id), Material, matches_material
        )
        matching_ids = select(PurchaseOrderLine.purchase_order_id).where(is_matching_line)
        statement = statement.where(
            match_number_or_supplier(session, actor, query.search)
            | match_reference(
                session, actor, col(PurchaseOrder.id), PurchaseOrder, col(PurchaseOrder.id).in_(matching_ids)
            )
        )
    if query.status:
        statement = statement.where(match_members(col(PurchaseOrder.status), query.status))
    if query.supplier_id:
        statement = statement.where(PurchaseOrder.supplier_id == query.supplier_id)
    if query.order_id:
        statement = statement.join(PurchaseOrderLink).where(PurchaseOrderLink.order_id == query.order_id)
    if query.material_id:
        statement = statement.join(PurchaseOrderLine).where(PurchaseOrderLine.material_id == query.material_id)
    if query.overdue:
        statement = statement.where(IS_PLACED, col(PurchaseOrder.expected_date) < actor.today)
    purchase_orders, next_cursor = paginate(session, statement, query, SORT_COLUMNS, descending=True)
    return Page(items=build_purchase_order_summaries(session, actor, purchase_orders), next_cursor=next_cursor)


def match_number_or_supplier(session: Session, actor: Actor, search: str) -> ColumnElement[bool]:
    matches_supplier = match_search(search, col(Party.name))
    return match_search(search, col(PurchaseOrder.po_no)) | match_reference(
        session, actor, col(PurchaseOrder.supplier_id), Party, matches_supplier
    )


def list_linked_purchase_orders(session: Session, actor: Actor, order_id: UUID) -> list[PurchaseOrderSummary]:
    purchase_orders = session.exec(
        SELECT_LINKED_PURCHASE_ORDERS, params={"company_id": actor.company_id, "order_id": order_id}
    )
    return build_purchase_order_summaries(session, actor, purchase_orders.all())


def build_purchase_order_summaries(
    session: Session, actor: Actor, purchase_orders: Sequence[PurchaseOrder]
) -> list[PurchaseOrderSummary]:
    if not purchase_orders:
        return []
    suppliers = get_records(session, actor, Party, (purchase_order.supplier_id for purchase_order in purchase_orders))
    lines = _load_lines(session, actor, purchase_orders)
    orders = _load_linked_orders(session, purchase_orders)
    today = actor.today
    summaries = []
    for purchase_order in purchase_orders:
        due_date = purchase_order.expected_date if purchase_order.status in PLACED_STATUSES else None
        received_shares = [1 - line.unreceived_qty / line.qty for line in lines[purchase_order.id]]
        summaries.append(
            PurchaseOrderSummary.from_row(
                purchase_order,
                supplier_name=suppliers[purchase_order.supplier_id].name,
                overdue_days=max((today - due_date).days, 0) if due_date else 0,
                received_pct=int(100 * sum(received_shares) / len(received_shares)),
                lines=lines[purchase_order.id],
                order_ids=[order.id for order in orders[purchase_order.id]],
                orders=orders[purchase_order.id],
            )
        )
    return summaries


def build_purchase_order_read(session: Session, actor: Actor, purchase_order: PurchaseOrder) -> PurchaseOrderRead:
    [summary] = build_purchase_order_summaries(session, actor, [purchase_order])
    approval = get_approval_summaries(session, actor, [purchase_order.id]).get(purchase_order.id)
    return PurchaseOrderRead.from_row(
        summary,
        notes=purchase_order.notes,
        end_reason=purchase_order.end_reason,
        created_by_name=session.get_one(User, purchase_order.created_by_id).name,
        needs_approval=is_approval_required(actor, purchase_order.base_amount),
        approval=approval,
        receipts=_load_receipts(session, purchase_order),
        allowed_actions=_list_allowed_actions(actor, purchase_order.status, approval),
    )


def _list_allowed_actions(
    actor: Actor, status: PurchaseOrderStatus, approval: ApprovalSummary | None
) -> list[PurchaseOrderAction]:
    actions = []
    if actor.has_role(Role.BUYER):
        actions += BUYER_ACTIONS.get(status, [])
        if approval and ApprovalAction.WITHDRAW in approval.allowed_actions:
            actions.append(PurchaseOrderAction.WITHDRAW)
    if actor.has_role(Role.BUYER, Role.WAREHOUSE):
        actions += RECEIVER_ACTIONS.get(status, [])
    return actions


def _load_lines(
    session: Session, actor: Actor, purchase_orders: Sequence[PurchaseOrder]
) -> dict[UUID, list[PurchaseOrderLineRead]]:
    over_receipt_pct = session.get_one(Company, actor.company_id).over_receipt_pct
    currencies = {purchase_order.id: purchase_order.currency for purchase_order in purchase_orders}
    lines = defaultdict(list)
    for line, code, name, unit in session.exec(SELECT_LINES, params={"ids": list(currencies)}):
        lines[line.purchase_order_id].append(
            PurchaseOrderLineRead.from_row(
                line,
                material_code=code,
                material_name=name,
                unit=unit,
                amount=round_amount(line.qty * line.price, currencies[line.purchase_order_id]),
                unreceived_qty=max(line.qty - line.received_qty, ZERO),
                receivable_qty=calculate_receivable_qty(line.qty, line.received_qty, over_receipt_pct),
            )
        )
    return lines


def _load_linked_orders(
    session: Session, purchase_orders: Sequence[PurchaseOrder]
) -> defaultdict[UUID, list[LinkedOrderRead]]:
    parameters = {"ids": [purchase_order.id for purchase_order in purchase_orders]}
    orders = defaultdict(list)
    for purchase_order_id, order, customer_name in session.exec(SELECT_LINKED_ORDERS, params=parameters):
        orders[purchase_order_id].append(LinkedOrderRead.from_row(order, customer_name=customer_name))
    return orders


def _load_receipts(session: Session, purchase_order: PurchaseOrder) -> list[PurchaseReceiptRead]:
    """Return the receipts, reversed ones included, newest first."""
    line_statement = (
        select(PurchaseReceiptLine, col(Material.name), col(Material.unit))
        .join_from(PurchaseReceiptLine, Material)
        .join(PurchaseReceipt)
        .where(PurchaseReceipt.purchase_order_id == purchase_order.id)
        .order_by(col(PurchaseReceiptLine.position))
    )
    lines = defaultdict(list)
    for line, name, unit in session.exec(line_statement):
        lines[line.receipt_id].append(PurchaseReceiptLineRead.from_row(line, material_name=name, unit=unit))
    statement = (
        select(PurchaseReceipt, col(User.name))
        .join(User, col(User.id) == PurchaseReceipt.created_by_id)
        .where(PurchaseReceipt.purchase_order_id == purchase_order.id)
        .order_by(col(PurchaseReceipt.created_at).desc())
    )
    return [
        PurchaseReceiptRead.from_row(receipt, created_by_name=user_name, lines=lines[receipt.id])
        for receipt, user_name in session.exec(statement)
    ]
