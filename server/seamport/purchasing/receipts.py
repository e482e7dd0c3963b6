"""Receives goods against a purchase order, and reverses receipts. Both post to stock and to the ledger."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlmodel import Session, select

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.dates import resolve_posting_date
from seamport.core.decimals import ZERO, calculate_posting_amount
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, mark_voided
from seamport.identity.models import Company
from seamport.inventory.movements import ReceivedMaterial, post_receipt_movements, reverse_receipt_movements
from seamport.ledger.postings import post_receipt_payable, void_receipt_payable
from seamport.purchasing.documents import list_lines, record_purchase_activity, validate_distinct_materials
from seamport.purchasing.formulas import calculate_receivable_qty
from seamport.purchasing.lifecycle import change_status, lock_purchase_order
from seamport.purchasing.models import (
    PLACED_STATUSES,
    PurchaseOrder,
    PurchaseOrderLine,
    PurchaseOrderStatus,
    PurchaseReceipt,
    PurchaseReceiptLine,
)
from seamport.purchasing.schemas import MaterialQuantity, PurchaseReceiptCreate


def receive_purchase_order(
    session: Session, actor: Actor, purchase_order_id: UUID, request: PurchaseReceiptCreate
) -> PurchaseOrder:
    if receipt := find_replayed_record(session, actor, PurchaseReceipt, request.id):
        if receipt.purchase_order_id != purchase_order_id:
            raise ConflictError("id_in_use", f"id {request.id} is already in use")
        return get_record(session, actor, PurchaseOrder, purchase_order_id)

    purchase_order = lock_purchase_order(session, actor, purchase_order_id, *sorted(PLACED_STATUSES))
    date = resolve_posting_date(actor, request.date)
    lines = {line.material_id: line for line in list_lines(session, purchase_order)}
    _validate_received_quantities(session, actor, lines, request.lines)

    receipt = insert_record(
        session,
        actor,
        PurchaseReceipt,
        id=request.id,
        purchase_order_id=purchase_order.id,
        date=date,
        note=request.note,
        amount=ZERO,
    )
    receipt_lines = [
        _receive_line(actor, purchase_order, receipt, lines[received.material_id], received)
        for received in request.lines
    ]
    session.add_all(receipt_lines)
    receipt.amount = sum((line.amount for line in receipt_lines), ZERO)
    change_status(purchase_order, _derive_status(lines.values()))

    materials = [ReceivedMaterial(line.material_id, line.qty, line.base_amount) for line in receipt_lines]
    post_receipt_movements(session, actor, receipt.id, date, materials)
    post_receipt_payable(session, actor, purchase_order, receipt)
    is_complete = purchase_order.status is PurchaseOrderStatus.RECEIVED
    code = "purchase_order_received" if is_complete else "purchase_order_partly_received"
    record_purchase_activity(session, actor, purchase_order, code)
    return purchase_order


def reverse_receipt(session: Session, actor: Actor, receipt_id: UUID, reason: str) -> PurchaseOrder:
    """Undo the receipt's stock and payable. Its purchase order reopens, even if it was closed short."""
    purchase_order_id = get_record(session, actor, PurchaseReceipt, receipt_id).purchase_order_id
    purchase_order = get_record(session, actor, PurchaseOrder, purchase_order_id, lock=True)
    receipt = get_record(session, actor, PurchaseReceipt, receipt_id, lock=True)
    mark_voided(actor, receipt, reason)

    lines = {line.material_id: line for line in list_lines(session, purchase_order)}
    for receipt_line in session.exec(select(PurchaseReceiptLine).where(PurchaseReceiptLine.receipt_id == receipt.id)):
        line = lines[receipt_line.material_id]
        line.received_qty -= receipt_line.qty
        line.received_amount -= receipt_line.amount
        line.received_base_amount -= receipt_line.base_amount
    change_status(purchase_order, _derive_status(lines.values()))
    purchase_order.is_closed_short = False
    purchase_order.end_reason = ""

    reverse_receipt_movements(session, actor, receipt.id, reason)
    void_receipt_payable(session, actor, receipt, reason)
    record_purchase_activity(session, actor, purchase_order, "purchase_receipt_reversed", {"reason": reason})
    return purchase_order


def _validate_received_quantities(
    session: Session, actor: Actor, lines: Mapping[UUID, PurchaseOrderLine], received_lines: Sequence[MaterialQuantity]
) -> None:
    materials = get_records(session, actor, Material, (received.material_id for received in received_lines))
    validate_distinct_materials(received_lines)
    over_receipt_pct = session.get_one(Company, actor.company_id).over_receipt_pct
    for index, received in enumerate(received_lines):
        material, line = materials[received.material_id], lines.get(received.material_id)
        if line is None:
            raise RuleError(
                "material_not_on_purchase_order",
                f"Material {material.code} is not on the purchase order",
                {"materialName": material.name},
                field=f"lines.{index}.materialId",
            )
        receivable_qty = calculate_receivable_qty(line.qty, line.received_qty, over_receipt_pct)
        if received.qty > receivable_qty:
            raise RuleError(
                "over_receipt",
                f"qty {received.qty} of {material.code} exceeds the {receivable_qty:f} that can still be received",
                {"materialName": material.name, "maxQty": receivable_qty, "unit": material.unit},
                field=f"lines.{index}.qty",
            )


def _receive_line(
    actor: Actor,
    purchase_order: PurchaseOrder,
    receipt: PurchaseReceipt,
    line: PurchaseOrderLine,
    received: MaterialQuantity,
) -> PurchaseReceiptLine:
    """Add `received` to the totals of `line`, and return the receipt line that records the increase."""
    line.received_qty += received.qty
    value = line.received_qty * line.price
    base_value = value * purchase_order.exchange_rate
    # After a reversal, the remaining postings can exceed the rounded cumulative value by a minor unit.
    amount = max(calculate_posting_amount(value, line.received_amount, purchase_order.currency), ZERO)
    base_amount = max(calculate_posting_amount(base_value, line.received_base_amount, actor.base_currency), ZERO)
    line.received_amount += amount
    line.received_base_amount += base_amount
    return PurchaseReceiptLine(
        company_id=actor.company_id,
        receipt_id=receipt.id,
        position=line.position,
        material_id=line.material_id,
        qty=received.qty,
        amount=amount,
        base_amount=base_amount,
    )


def _derive_status(lines: Collection[PurchaseOrderLine]) -> PurchaseOrderStatus:
    if all(line.received_qty >= line.qty for line in lines):
        return PurchaseOrderStatus.RECEIVED
    if any(line.received_qty > 0 for line in lines):
        return PurchaseOrderStatus.PARTLY_RECEIVED
    return PurchaseOrderStatus.ORDERED
