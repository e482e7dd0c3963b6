from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import Material
from seamport.core.actor import Actor, Role
from seamport.core.pagination import ListQuery, Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_search
from seamport.customs.balances import LineBalance, get_line_balances
from seamport.customs.models import CustomsContract, CustomsContractStatus, CustomsEntry
from seamport.customs.schemas import (
    CustomsContractAction,
    CustomsContractQuery,
    CustomsContractRead,
    CustomsEntryRead,
    MaterialAllowanceRead,
    ProductAllowanceRead,
)


def list_customs_contracts(session: Session, actor: Actor, query: CustomsContractQuery) -> Page[CustomsContractRead]:
    """List contracts by expiry: earliest first when only open ones are requested, latest first otherwise."""
    statement = select_records(actor, CustomsContract).where(
        match_search(query.search, col(CustomsContract.contract_no))
    )
    if query.status:
        statement = statement.where(CustomsContract.status == query.status)
    contracts, next_cursor = paginate(
        session,
        statement,
        query,
        (col(CustomsContract.expiry), col(CustomsContract.id)),
        descending=query.status is not CustomsContractStatus.OPEN,
    )
    return Page(items=_build_contract_reads(session, actor, contracts), next_cursor=next_cursor)


def get_customs_contract(session: Session, actor: Actor, contract_id: UUID) -> CustomsContractRead:
    return _build_contract_reads(session, actor, [get_record(session, actor, CustomsContract, contract_id)])[0]


def list_customs_entries(session: Session, actor: Actor, contract_id: UUID, query: ListQuery) -> Page[CustomsEntryRead]:
    contract = get_record(session, actor, CustomsContract, contract_id)
    statement = select_records(actor, CustomsEntry).where(
        CustomsEntry.contract_id == contract.id, match_search(query.search, col(CustomsEntry.declaration_no))
    )
    sort_columns = (col(CustomsEntry.date), col(CustomsEntry.created_at), col(CustomsEntry.id))
    entries, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    materials = get_records(session, actor, Material, (entry.material_id for entry in entries))
    items = [
        CustomsEntryRead.from_row(
            entry,
            material_name=materials[entry.material_id].name if entry.material_id else None,
            unit=materials[entry.material_id].unit if entry.material_id else None,
        )
        for entry in entries
    ]
    return Page(items=items, next_cursor=next_cursor)


def _build_contract_reads(
    session: Session, actor: Actor, contracts: Sequence[CustomsContract]
) -> list[CustomsContractRead]:
    balances = get_line_balances(session, [contract.id for contract in contracts])
    material_ids = (balance.allowance.material_id for lines in balances.values() for balance in lines)
    materials = get_records(session, actor, Material, material_ids)
    return [
        CustomsContractRead.from_row(
            contract,
            material_allowances=[
                _build_material_allowance(balance, materials[balance.allowance.material_id])
                for balance in balances[contract.id]
                if balance.allowance.material_id
            ],
            product_allowances=[
                _build_product_allowance(balance) for balance in balances[contract.id] if balance.allowance.style_no
            ],
            allowed_actions=_list_allowed_actions(actor, contract),
        )
        for contract in contracts
    ]


def _build_material_allowance(balance: LineBalance, material: Material) -> MaterialAllowanceRead:
    return MaterialAllowanceRead.from_row(
        balance.allowance,
        material_code=material.code,
        material_name=material.name,
        unit=material.unit,
        used_qty=balance.used_qty,
        disposed_qty=balance.recorded_qty - balance.used_qty,
        remaining_qty=balance.remaining_qty,
    )


def _build_product_allowance(balance: LineBalance) -> ProductAllowanceRead:
    return ProductAllowanceRead.from_row(
        balance.allowance, exported_qty=balance.recorded_qty, remaining_qty=balance.remaining_qty
    )


def _list_allowed_actions(actor: Actor, contract: CustomsContract) -> list[CustomsContractAction]:
    is_writable = contract.status is CustomsContractStatus.OPEN and actor.has_role(Role.FINANCE)
    return list(CustomsContractAction) if is_writable else []
