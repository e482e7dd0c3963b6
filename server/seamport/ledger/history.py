from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.models import RecordType
from seamport.ledger.models import Allocation, Deposit, EntryKind, LedgerEntry

CUSTOMER_KINDS = (EntryKind.RECEIVABLE, EntryKind.CASH_IN)


def record_entry_activity(
    session: Session, actor: Actor, code: str, entry: LedgerEntry, amounts_by_order: dict[UUID, Decimal]
) -> None:
    for order_id, amount in amounts_by_order.items():
        record_activity(
            session,
            actor,
            order_id,
            code,
            {"entryNo": entry.entry_no},
            price_params={"amount": amount, "currency": entry.currency},
            ref_type=RecordType.LEDGER_ENTRY,
            ref_id=entry.id,
        )


def sum_by_order(amounts: Iterable[tuple[UUID | None, Decimal]]) -> dict[UUID, Decimal]:
    totals: dict[UUID, Decimal] = {}
    for order_id, amount in amounts:
        if order_id:
            totals[order_id] = totals.get(order_id, 0) + amount
    return totals


def get_order_shares(session: Session, entry: LedgerEntry) -> dict[UUID, Decimal]:
    """Return how much of `entry` is customer money of each sales order. Supplier entries belong to no order."""
    if entry.kind is EntryKind.PAYABLE:
        return {}
    if entry.kind is EntryKind.RECEIVABLE:
        return sum_by_order([(entry.order_id, entry.amount)])
    allocated_amounts = session.exec(
        select(col(LedgerEntry.order_id), col(Allocation.amount))
        .join(Allocation, col(Allocation.entry_id) == LedgerEntry.id)
        .where(Allocation.payment_id == entry.id, col(Allocation.voided_at).is_(None))
        .where(col(LedgerEntry.kind).in_(CUSTOMER_KINDS))
    ).all()
    reserved_amounts = session.exec(
        select(col(Deposit.order_id), col(Deposit.amount)).where(Deposit.payment_id == entry.id)
    ).all()
    return sum_by_order([*allocated_amounts, *reserved_amounts])


def find_affected_order_ids(session: Session, entry_id: UUID) -> set[UUID | None]:
    """Return the orders whose payment milestones can depend on the entry, also through voided allocations."""
    payment_ids = select(Allocation.payment_id).where(Allocation.entry_id == entry_id)
    settled_ids = select(Allocation.entry_id).where(Allocation.payment_id == entry_id)
    related_ids = [entry_id, *session.exec(payment_ids), *session.exec(settled_ids)]
    return {
        *session.exec(select(LedgerEntry.order_id).where(col(LedgerEntry.id).in_(related_ids))),
        *session.exec(select(Deposit.order_id).where(col(Deposit.payment_id).in_(related_ids))),
    }
