"""Lists of entries and the responses built from them."""

import datetime as dt
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, or_, select

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_reference, match_search
from seamport.identity.models import User
from seamport.ledger.actions import get_allowed_actions
from seamport.ledger.ageing import build_bucket_column
from seamport.ledger.deposits import list_payment_deposits
from seamport.ledger.models import PAYMENT_KINDS, Allocation, LedgerEntry
from seamport.ledger.schemas import (
    AllocationRead,
    DepositRead,
    EntryStatus,
    LedgerEntryQuery,
    LedgerEntryRead,
    LedgerEntryRow,
)
from seamport.purchasing.models import PurchaseOrder
from seamport.sales_orders.models import SalesOrder
from seamport.shipments.models import Shipment

EQUALITY_FILTERS = {"kind", "order_id", "purchase_order_id", "party_id", "currency"}


def list_entries(session: Session, actor: Actor, query: LedgerEntryQuery) -> Page[LedgerEntryRow]:
    """List open entries by due date, oldest first, and any other selection by date, newest first."""
    statement = (
        select_records(actor, LedgerEntry)
        .filter_by(**query.model_dump(include=EQUALITY_FILTERS, exclude_none=True))
        .where(match_entry_search(session, actor, query.search))
    )
    if query.status:
        statement = statement.where(_match_status(query.status, actor.today))
    if query.bucket:
        statement = statement.where(LedgerEntry.open_amount > ZERO, build_bucket_column(actor.today) == query.bucket)
    lists_open_entries = bool(query.bucket) or query.status in (EntryStatus.OPEN, EntryStatus.OVERDUE)
    sort_columns = (col(LedgerEntry.due_date if lists_open_entries else LedgerEntry.date), col(LedgerEntry.sequence))
    entries, next_cursor = paginate(session, statement, query, sort_columns, descending=not lists_open_entries)
    return Page(items=build_entry_rows(session, actor, entries), next_cursor=next_cursor)


def match_entry_search(session: Session, actor: Actor, search: str) -> ColumnElement[bool]:
    matches_entry = match_search(search, col(LedgerEntry.entry_no), col(LedgerEntry.note))
    if not search:
        return matches_entry
    references = (
        (col(LedgerEntry.party_id), Party, col(Party.name)),
        (col(LedgerEntry.order_id), SalesOrder, col(SalesOrder.order_no)),
        (col(LedgerEntry.purchase_order_id), PurchaseOrder, col(PurchaseOrder.po_no)),
    )
    matches_references = (
        match_reference(session, actor, key, model, match_search(search, label)) for key, model, label in references
    )
    return or_(matches_entry, *matches_references)


def build_entry_rows(session: Session, actor: Actor, entries: Sequence[LedgerEntry]) -> list[LedgerEntryRow]:
    party_names = _get_labels(session, col(Party.id), col(Party.name), (entry.party_id for entry in entries))
    order_nos = _get_order_nos(session, (entry.order_id for entry in entries))
    po_nos = _get_po_nos(session, (entry.purchase_order_id for entry in entries))
    today = actor.today
    rows = []
    for entry in entries:
        status = _get_status(entry, today)
        row = LedgerEntryRow.from_row(
            entry,
            status=status,
            overdue_days=(today - entry.due_date).days if status is EntryStatus.OVERDUE else 0,
            party_name=party_names.get(entry.party_id),
            order_no=order_nos.get(entry.order_id),
            po_no=po_nos.get(entry.purchase_order_id),
        )
        rows.append(row)
    return rows


def build_entry_read(session: Session, actor: Actor, entry: LedgerEntry) -> LedgerEntryRead:
    return LedgerEntryRead.from_row(
        entry,
        **vars(build_entry_rows(session, actor, [entry])[0]),
        shipment_no=get_record(session, actor, Shipment, entry.shipment_id).shipment_no if entry.shipment_id else None,
        created_by_name=get_record(session, actor, User, entry.created_by_id).name,
        allocations=_list_allocations(session, actor, entry),
        deposits=_list_deposits(session, entry),
        allowed_actions=get_allowed_actions(entry),
    )


def _get_status(entry: LedgerEntry, today: dt.date) -> EntryStatus:
    if entry.voided_at:
        return EntryStatus.VOIDED
    if entry.open_amount > ZERO:
        return EntryStatus.OVERDUE if entry.kind not in PAYMENT_KINDS and entry.due_date < today else EntryStatus.OPEN
    return EntryStatus.WRITTEN_OFF if entry.written_off_amount > ZERO else EntryStatus.SETTLED


def _match_status(status: EntryStatus, today: dt.date) -> ColumnElement[bool]:
    is_open = col(LedgerEntry.open_amount) > ZERO
    is_voided = col(LedgerEntry.voided_at).is_not(None)
    is_written_off = col(LedgerEntry.written_off_amount) > ZERO
    return {
        EntryStatus.OPEN: is_open,
        EntryStatus.OVERDUE: is_open & col(LedgerEntry.kind).not_in(PAYMENT_KINDS) & (LedgerEntry.due_date < today),
        EntryStatus.SETTLED: ~is_open & ~is_voided & ~is_written_off,
        EntryStatus.WRITTEN_OFF: ~is_open & ~is_voided & is_written_off,
        EntryStatus.VOIDED: is_voided,
    }[status]


def _list_allocations(session: Session, actor: Actor, entry: LedgerEntry) -> list[AllocationRead]:
    allocations = session.exec(
        select(Allocation)
        .where(or_(Allocation.payment_id == entry.id, Allocation.entry_id == entry.id))
        .order_by(col(Allocation.created_at))
    ).all()
    other_ids = [item.entry_id if item.payment_id == entry.id else item.payment_id for item in allocations]
    others = get_records(session, actor, LedgerEntry, other_ids)
    return [
        AllocationRead.from_row(item, entry_id=other_id, entry_no=others[other_id].entry_no, kind=others[other_id].kind)
        for item, other_id in zip(allocations, other_ids, strict=True)
    ]


def _list_deposits(session: Session, entry: LedgerEntry) -> list[DepositRead]:
    deposits = list_payment_deposits(session, entry)
    order_nos = _get_order_nos(session, (deposit.order_id for deposit in deposits))
    document_nos = order_nos | _get_po_nos(session, (deposit.purchase_order_id for deposit in deposits))
    return [
        DepositRead.from_row(deposit, document_no=document_nos[deposit.order_id or deposit.purchase_order_id])
        for deposit in deposits
    ]


def _get_order_nos(session: Session, order_ids: Iterable[UUID | None]) -> dict[UUID | None, str]:
    return _get_labels(session, col(SalesOrder.id), col(SalesOrder.order_no), order_ids)


def _get_po_nos(session: Session, purchase_order_ids: Iterable[UUID | None]) -> dict[UUID | None, str]:
    return _get_labels(session, col(PurchaseOrder.id), col(PurchaseOrder.po_no), purchase_order_ids)


def _get_labels(
    session: Session, id_column: Mapped[UUID], label_column: Mapped[str], ids: Iterable[UUID | None]
) -> dict[UUID | None, str]:
    present_ids = {record_id for record_id in ids if record_id}
    if not present_ids:
        return {}
    return dict(session.exec(select(id_column, label_column).where(id_column.in_(present_ids))).all())
