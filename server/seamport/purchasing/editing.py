"""Creates and edits purchase orders."""

import datetime as dt
from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel import Session, col, delete, func, select

from seamport.base_data.models import Material, PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.document_numbers import allocate_document_number
from seamport.core.errors import ConflictError
from seamport.core.exchange_rates import resolve_exchange_rate
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, update_record
from seamport.follow_up.models import Milestone, MilestoneCode
from seamport.purchasing.documents import (
    get_linked_order_ids,
    list_lines,
    record_purchase_activity,
    validate_distinct_materials,
)
from seamport.purchasing.models import (
    PLACED_STATUSES,
    PurchaseOrder,
    PurchaseOrderLine,
    PurchaseOrderLink,
    PurchaseOrderStatus,
)
from seamport.purchasing.schemas import PurchaseOrderCreate, PurchaseOrderLineInput, PurchaseOrderUpdate
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.stages import validate_not_ended

FIELDS_EDITABLE_ONCE_PLACED = frozenset({"expected_date", "notes"})


def create_purchase_order(session: Session, actor: Actor, request: PurchaseOrderCreate) -> PurchaseOrder:
    if purchase_order := find_replayed_record(session, actor, PurchaseOrder, request.id):
        return purchase_order
    return insert_purchase_order(session, actor, request)


def insert_purchase_order(
    session: Session, actor: Actor, request: PurchaseOrderCreate, *, batch_id: UUID | None = None
) -> PurchaseOrder:
    """Insert a draft. The caller has checked that `request.id` is not a replay."""
    supplier = get_party(session, actor, request.supplier_id, PartyType.SUPPLIER, field="supplierId")
    currency = request.currency or supplier.currency
    purchase_order = insert_record(
        session,
        actor,
        PurchaseOrder,
        id=request.id,
        supplier_id=supplier.id,
        currency=currency,
        exchange_rate=resolve_exchange_rate(session, actor, currency, request.exchange_rate),
        expected_date=request.expected_date or _get_default_expected_date(session, actor, request.order_ids),
        notes=request.notes,
        total_amount=ZERO,
        base_amount=ZERO,
        batch_id=batch_id,
        po_no=allocate_document_number(session, actor, "PO"),
    )
    _replace_lines(session, actor, purchase_order, request.lines)
    _replace_links(session, actor, purchase_order, request.order_ids)
    _update_totals(session, actor, purchase_order)
    return purchase_order


def update_purchase_order(
    session: Session, actor: Actor, purchase_order_id: UUID, request: PurchaseOrderUpdate
) -> PurchaseOrder:
    purchase_order = get_record(session, actor, PurchaseOrder, purchase_order_id, lock=True)
    _validate_editable(purchase_order, request)
    if request.supplier_id:
        get_party(session, actor, request.supplier_id, PartyType.SUPPLIER, field="supplierId")
    old_currency, old_expected_date = purchase_order.currency, purchase_order.expected_date
    update_record(purchase_order, request, exclude=frozenset({"lines", "order_ids", "exchange_rate"}))

    if request.exchange_rate or purchase_order.currency != old_currency:
        purchase_order.exchange_rate = resolve_exchange_rate(
            session, actor, purchase_order.currency, request.exchange_rate
        )
    if request.lines is not None:
        _replace_lines(session, actor, purchase_order, request.lines)
    if request.order_ids is not None:
        _replace_links(session, actor, purchase_order, request.order_ids)
    _update_totals(session, actor, purchase_order)
    if purchase_order.status in PLACED_STATUSES and purchase_order.expected_date not in (None, old_expected_date):
        params = {"date": purchase_order.expected_date}
        record_purchase_activity(session, actor, purchase_order, "purchase_order_rescheduled", params)
    return purchase_order


def _validate_editable(purchase_order: PurchaseOrder, request: PurchaseOrderUpdate) -> None:
    if purchase_order.status is PurchaseOrderStatus.DRAFT:
        return
    locked_fields = request.get_changes().keys() - FIELDS_EDITABLE_ONCE_PLACED
    if purchase_order.status not in PLACED_STATUSES or locked_fields:
        field_names = ", ".join(sorted(map(to_camel, locked_fields))) or "its fields"
        raise ConflictError(
            "purchase_order_locked",
            f"{purchase_order.po_no} is {purchase_order.status}, so {field_names} cannot change",
            {"poNo": purchase_order.po_no},
        )


def _get_default_expected_date(session: Session, actor: Actor, order_ids: Collection[UUID]) -> dt.date | None:
    statement = select(func.min(Milestone.planned_date)).where(
        Milestone.company_id == actor.company_id,
        col(Milestone.order_id).in_(order_ids),
        Milestone.code == MilestoneCode.FABRIC_RECEIVED,
    )
    planned_date = session.exec(statement).one()
    return max(planned_date, actor.today) if planned_date else None


def _replace_lines(
    session: Session, actor: Actor, purchase_order: PurchaseOrder, lines: Sequence[PurchaseOrderLineInput]
) -> None:
    get_records(session, actor, Material, (line.material_id for line in lines))
    validate_distinct_materials(lines)
    session.exec(delete(PurchaseOrderLine).where(col(PurchaseOrderLine.purchase_order_id) == purchase_order.id))
    session.add_all(
        PurchaseOrderLine(
            company_id=actor.company_id, purchase_order_id=purchase_order.id, position=position, **line.model_dump()
        )
        for position, line in enumerate(lines)
    )


def _replace_links(session: Session, actor: Actor, purchase_order: PurchaseOrder, order_ids: Collection[UUID]) -> None:
    old_ids = get_linked_order_ids(session, purchase_order)
    added_ids, removed_ids = set(order_ids) - old_ids, old_ids - set(order_ids)
    for order in get_records(session, actor, SalesOrder, added_ids).values():
        validate_not_ended(order)
        session.add(
            PurchaseOrderLink(company_id=actor.company_id, purchase_order_id=purchase_order.id, order_id=order.id)
        )
    if removed_ids:
        session.exec(
            delete(PurchaseOrderLink).where(
                col(PurchaseOrderLink.purchase_order_id) == purchase_order.id,
                col(PurchaseOrderLink.order_id).in_(removed_ids),
            )
        )
    record_purchase_activity(session, actor, purchase_order, "purchase_order_linked", order_ids=added_ids)
    record_purchase_activity(session, actor, purchase_order, "purchase_order_unlinked", order_ids=removed_ids)


def _update_totals(session: Session, actor: Actor, purchase_order: PurchaseOrder) -> None:
    lines = list_lines(session, purchase_order)
    total_amount = sum((round_amount(line.qty * line.price, purchase_order.currency) for line in lines), ZERO)
    purchase_order.total_amount = total_amount
    purchase_order.base_amount = round_amount(total_amount * purchase_order.exchange_rate, actor.base_currency)
