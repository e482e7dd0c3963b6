"""The lines and sales order links of a purchase order, which every write module uses."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.activity.service import record_activity
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.models import RecordType
from seamport.core.records import get_record
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink
from seamport.purchasing.schemas import MaterialQuantity


def list_lines(session: Session, purchase_order: PurchaseOrder) -> Sequence[PurchaseOrderLine]:
    statement = select(PurchaseOrderLine).where(PurchaseOrderLine.purchase_order_id == purchase_order.id)
    return session.exec(statement.order_by(col(PurchaseOrderLine.position))).all()


def get_material_ids(session: Session, purchase_order: PurchaseOrder) -> set[UUID]:
    return {line.material_id for line in list_lines(session, purchase_order)}


def get_linked_order_ids(session: Session, purchase_order: PurchaseOrder) -> set[UUID]:
    statement = select(PurchaseOrderLink.order_id).where(PurchaseOrderLink.purchase_order_id == purchase_order.id)
    return set(session.exec(statement))


def validate_distinct_materials(lines: Iterable[MaterialQuantity]) -> None:
    seen_ids: set[UUID] = set()
    for index, line in enumerate(lines):
        if line.material_id in seen_ids:
            raise RuleError(
                "duplicate_material",
                f"materialId {line.material_id} appears in more than one line",
                field=f"lines.{index}.materialId",
            )
        seen_ids.add(line.material_id)


def record_purchase_activity(
    session: Session,
    actor: Actor,
    purchase_order: PurchaseOrder,
    code: str,
    params: Mapping[str, object] | None = None,
    *,
    order_ids: Collection[UUID] | None = None,
) -> None:
    """Append an entry to the history of `order_ids` (default: every linked order)."""
    if order_ids is None:
        order_ids = get_linked_order_ids(session, purchase_order)
    if not order_ids:
        return
    supplier = get_record(session, actor, Party, purchase_order.supplier_id)
    entry_params = {"poNo": purchase_order.po_no, "supplierName": supplier.name, **(params or {})}
    for order_id in order_ids:
        record_activity(
            session, actor, order_id, code, entry_params, ref_type=RecordType.PURCHASE_ORDER, ref_id=purchase_order.id
        )
