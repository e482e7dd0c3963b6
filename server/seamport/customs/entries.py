"""Usage, export and disposal entries against the lines of a contract."""

from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.records import find_replayed_record, get_record, insert_record, mark_voided
from seamport.customs.balances import LineKey, get_contract_balances
from seamport.customs.contracts import get_line_names, lock_open_contract
from seamport.customs.models import CustomsEntry, CustomsEntryKind
from seamport.customs.schemas import CustomsEntryCreate


def create_customs_entry(
    session: Session, actor: Actor, contract_id: UUID, request: CustomsEntryCreate
) -> CustomsEntry:
    if entry := find_replayed_record(session, actor, CustomsEntry, request.id):
        return entry
    contract = lock_open_contract(session, actor, contract_id)
    if request.material_id:
        get_record(session, actor, Material, request.material_id)

    is_export = request.kind is CustomsEntryKind.EXPORT
    line_field = "styleNo" if is_export else "materialId"
    line_key = _get_requested_line_key(request)
    balance = get_contract_balances(session, contract.id).get(line_key) if line_key else None
    if balance is None:
        raise RuleError(
            "customs_line_not_found",
            f"An entry of kind {request.kind} requires a {line_field} of contract {contract.contract_no}",
            field=line_field,
        )
    if is_export and request.qty % 1:
        raise RuleError("whole_pieces_required", f"qty of an export must be an integer, got {request.qty}", field="qty")
    if request.qty > balance.remaining_qty:
        [name] = get_line_names(session, actor, [balance.allowance])
        raise RuleError(
            "customs_allowance_exceeded",
            f"qty {request.qty} exceeds the remaining allowance {balance.remaining_qty} of {name}",
            {"name": name, "remainingQty": balance.remaining_qty},
            field="qty",
        )
    return insert_record(
        session,
        actor,
        CustomsEntry,
        **request.model_dump(exclude={"material_id", "style_no"}),
        contract_id=contract.id,
        material_id=balance.allowance.material_id,
        style_no=balance.allowance.style_no,
    )


def void_customs_entry(session: Session, actor: Actor, entry_id: UUID, reason: str) -> CustomsEntry:
    lock_open_contract(session, actor, get_record(session, actor, CustomsEntry, entry_id).contract_id)
    entry = get_record(session, actor, CustomsEntry, entry_id, lock=True)
    mark_voided(actor, entry, reason)
    return entry


def _get_requested_line_key(request: CustomsEntryCreate) -> LineKey | None:
    if request.kind is CustomsEntryKind.EXPORT:
        return request.style_no.lower() if request.style_no else None
    return request.material_id
