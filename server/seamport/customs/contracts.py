"""Filing, amending and writing off a customs contract."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, delete

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, update_record
from seamport.core.uniqueness import validate_unique_text
from seamport.customs.balances import LineKey, get_contract_balances, get_line_key
from seamport.customs.models import CustomsAllowance, CustomsContract, CustomsContractStatus
from seamport.customs.schemas import (
    CustomsContractCreate,
    CustomsContractUpdate,
    MaterialAllowanceInput,
    ProductAllowanceInput,
)

ALLOWANCE_FIELDS = frozenset({"material_allowances", "product_allowances"})


def lock_open_contract(session: Session, actor: Actor, contract_id: UUID) -> CustomsContract:
    contract = get_record(session, actor, CustomsContract, contract_id, lock=True)
    if contract.status is CustomsContractStatus.WRITTEN_OFF:
        raise ConflictError("customs_written_off", f"Contract {contract.contract_no} is written off and read-only")
    return contract


def get_line_names(session: Session, actor: Actor, lines: Sequence[CustomsAllowance]) -> list[str]:
    """Return the material name or style number of each line."""
    materials = get_records(session, actor, Material, (line.material_id for line in lines))
    return [materials[line.material_id].name if line.material_id else str(line.style_no) for line in lines]


def create_customs_contract(session: Session, actor: Actor, request: CustomsContractCreate) -> CustomsContract:
    if contract := find_replayed_record(session, actor, CustomsContract, request.id):
        return contract
    _validate_unique_contract_no(session, actor, request.contract_no)
    contract = insert_record(
        session,
        actor,
        CustomsContract,
        **request.model_dump(exclude={"filing_date", *ALLOWANCE_FIELDS}),
        filing_date=request.filing_date or actor.today,
    )
    _replace_allowances(session, actor, contract, request.material_allowances, request.product_allowances)
    return contract


def update_customs_contract(
    session: Session, actor: Actor, contract_id: UUID, request: CustomsContractUpdate
) -> CustomsContract:
    contract = lock_open_contract(session, actor, contract_id)
    if request.contract_no:
        _validate_unique_contract_no(session, actor, request.contract_no, contract)
    update_record(contract, request, exclude=ALLOWANCE_FIELDS)
    _replace_allowances(session, actor, contract, request.material_allowances, request.product_allowances)
    return contract


def write_off_customs_contract(session: Session, actor: Actor, contract_id: UUID) -> CustomsContract:
    contract = lock_open_contract(session, actor, contract_id)
    unbalanced = [balance for balance in get_contract_balances(session, contract.id).values() if balance.remaining_qty]
    if unbalanced:
        names = get_line_names(session, actor, [balance.allowance for balance in unbalanced])
        lines = [
            {"name": name, "remainingQty": balance.remaining_qty}
            for name, balance in zip(names, unbalanced, strict=True)
        ]
        raise RuleError(
            "customs_unbalanced",
            f"Contract {contract.contract_no} has unbalanced lines: {', '.join(names)}",
            {"names": ", ".join(names), "lines": lines},
        )
    contract.status = CustomsContractStatus.WRITTEN_OFF
    contract.written_off_date = actor.today
    contract.version += 1
    return contract


def _validate_unique_contract_no(
    session: Session, actor: Actor, contract_no: str, contract: CustomsContract | None = None
) -> None:
    column = col(CustomsContract.contract_no)
    validate_unique_text(session, actor, CustomsContract, column, contract_no, record=contract, field="contractNo")


def _replace_allowances(
    session: Session,
    actor: Actor,
    contract: CustomsContract,
    material_inputs: Sequence[MaterialAllowanceInput] | None,
    product_inputs: Sequence[ProductAllowanceInput] | None,
) -> None:
    """Replace the lines of `contract`. An input of None keeps the current lines of that kind."""
    balances = get_contract_balances(session, contract.id)
    current_lines = [balance.allowance for balance in balances.values()]
    if material_inputs is None:
        material_inputs = [MaterialAllowanceInput.model_validate(line) for line in current_lines if line.material_id]
    if product_inputs is None:
        product_inputs = [ProductAllowanceInput.model_validate(line) for line in current_lines if line.style_no]
    inputs: list[MaterialAllowanceInput | ProductAllowanceInput] = [*material_inputs, *product_inputs]
    lines = [
        CustomsAllowance(company_id=actor.company_id, contract_id=contract.id, position=index, **line.model_dump())
        for index, line in enumerate(inputs)
    ]

    qty_by_key = _index_allowed_quantities(lines, get_line_names(session, actor, lines))
    for key, balance in balances.items():
        if qty_by_key.get(key, 0) < balance.recorded_qty:
            [name] = get_line_names(session, actor, [balance.allowance])
            raise RuleError(
                "customs_allowance_below_recorded",
                f"The allowance of {name} must be at least the recorded quantity {balance.recorded_qty}",
                {"name": name, "recordedQty": balance.recorded_qty},
            )

    session.exec(delete(CustomsAllowance).where(col(CustomsAllowance.contract_id) == contract.id))
    session.add_all(lines)


def _index_allowed_quantities(lines: Sequence[CustomsAllowance], names: Sequence[str]) -> dict[LineKey, Decimal]:
    """Return each line's qty by key. Raise 422 if `lines` is empty or repeats a material or style."""
    if not lines:
        raise RuleError("customs_lines_required", "materialAllowances and productAllowances must not both be empty")
    qty_by_key: dict[LineKey, Decimal] = {}
    for line, name in zip(lines, names, strict=True):
        if get_line_key(line) in qty_by_key:
            raise RuleError("customs_duplicate_line", f"{name} is listed more than once", {"name": name})
        qty_by_key[get_line_key(line)] = line.qty
    return qty_by_key
