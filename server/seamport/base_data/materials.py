from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.bulk import lock_base_data
from seamport.base_data.models import Material, Party, PartyType
from seamport.base_data.parties import get_party
from seamport.base_data.schemas import MaterialCreate, MaterialQuery, MaterialRead, MaterialUpdate
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    find_replayed_record,
    get_record,
    get_records,
    insert_record,
    select_records,
    update_record,
)
from seamport.core.search import match_search
from seamport.core.uniqueness import validate_unique_text
from seamport.inventory.models import StockBalance


def build_material_reads(session: Session, actor: Actor, materials: Sequence[Material]) -> list[MaterialRead]:
    suppliers = get_records(session, actor, Party, (material.supplier_id for material in materials))
    balance_statement = select_records(actor, StockBalance).where(
        col(StockBalance.material_id).in_([material.id for material in materials])
    )
    balances = {balance.material_id: balance for balance in session.exec(balance_statement)}
    return [
        MaterialRead.from_row(
            material,
            supplier_name=suppliers[material.supplier_id].name if material.supplier_id else None,
            on_hand=balances[material.id].on_hand if material.id in balances else ZERO,
            avg_cost=balances[material.id].avg_cost if material.id in balances else ZERO,
        )
        for material in materials
    ]


def build_material_read(session: Session, actor: Actor, material: Material) -> MaterialRead:
    return build_material_reads(session, actor, [material])[0]


def list_materials(session: Session, actor: Actor, query: MaterialQuery) -> Page[MaterialRead]:
    statement = select_records(actor, Material).where(
        Material.archived == query.archived, match_search(query.search, col(Material.code), col(Material.name))
    )
    if query.kind:
        statement = statement.where(Material.kind == query.kind)
    materials, next_cursor = paginate(session, statement, query, (col(Material.code), col(Material.id)))
    return Page(items=build_material_reads(session, actor, materials), next_cursor=next_cursor)


def create_material(session: Session, actor: Actor, request: MaterialCreate) -> Material:
    if material := find_replayed_record(session, actor, Material, request.id):
        return material
    if request.supplier_id:
        get_party(session, actor, request.supplier_id, PartyType.SUPPLIER, field="supplierId")
    _validate_unique_code(session, actor, request.code)
    return insert_record(session, actor, Material, **request.model_dump())


def update_material(session: Session, actor: Actor, material_id: UUID, request: MaterialUpdate) -> Material:
    material = get_record(session, actor, Material, material_id, lock=True)
    if request.supplier_id:
        get_party(session, actor, request.supplier_id, PartyType.SUPPLIER, field="supplierId")
    if request.code:
        _validate_unique_code(session, actor, request.code, material)
    return update_record(material, request)


def _validate_unique_code(session: Session, actor: Actor, code: str, material: Material | None = None) -> None:
    lock_base_data(session, actor)
    validate_unique_text(session, actor, Material, col(Material.code), code, record=material, field="code")
