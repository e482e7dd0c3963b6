"""Purchase suggestions, and the draft purchase orders that are created from them."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, case, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, Party, PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.decimals import QUANTITY_PLACES, ZERO, round_half_up
from seamport.core.errors import RuleError
from seamport.core.exchange_rates import get_last_exchange_rates
from seamport.core.pagination import match_search
from seamport.core.records import find_replayed_record, get_records, select_records
from seamport.core.rows import fetch_rows
from seamport.inventory.models import StockBalance
from seamport.inventory.requirements import OnOrder, Requirement, get_on_order, list_open_requirements
from seamport.purchasing.documents import validate_distinct_materials
from seamport.purchasing.editing import insert_purchase_order
from seamport.purchasing.formulas import calculate_suggested_qty
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.readiness import calculate_readiness
from seamport.purchasing.schemas import (
    PurchaseOrderCreate,
    PurchaseOrderLineInput,
    PurchaseSuggestionRead,
    SuggestedLineInput,
    SuggestedPurchaseCreate,
)


def list_suggestions(session: Session, actor: Actor, search: str = "") -> list[PurchaseSuggestionRead]:
    """Return every material that needs buying, by supplier name and then by code."""
    requirements_by_material: dict[UUID, list[Requirement]] = defaultdict(list)
    for requirement in list_open_requirements(session, actor):
        if requirement.remaining_qty:
            requirements_by_material[requirement.material_id].append(requirement)
    on_order_by_material = get_on_order(session, actor)
    statement = (
        _select_purchase_terms(actor)
        .where(match_search(search, col(Material.code), col(Material.name), col(Party.name)))
        .order_by(col(Party.name), col(Material.code))
    )

    suggestions = []
    for material in fetch_rows(session, statement):
        requirements = requirements_by_material[material.material_id]
        on_order = on_order_by_material.get(material.material_id, OnOrder())
        required_qty = sum((requirement.remaining_qty for requirement in requirements), ZERO)
        suggested_qty = calculate_suggested_qty(
            required_qty, material.safety_stock, material.on_hand, on_order.total_qty
        )
        if suggested_qty:
            suggestions.append(
                PurchaseSuggestionRead(
                    **material._asdict(),
                    required_qty=required_qty,
                    on_order=on_order.total_qty,
                    unplaced_qty=on_order.unplaced_qty,
                    suggested_qty=suggested_qty,
                    orders=requirements,
                )
            )
    return suggestions


def _select_purchase_terms(actor: Actor) -> Select[Any]:
    """Select each material with its stock, its default supplier and its price in the base currency.

    An archived supplier counts as none, and an archived material keeps no safety stock.
    """
    average_cost = func.trim_scale(func.round(StockBalance.avg_cost, QUANTITY_PLACES))
    return (
        select(
            col(Material.id).label("material_id"),
            col(Material.code),
            col(Material.name),
            col(Material.kind),
            col(Material.unit),
            case((col(Material.archived), ZERO), else_=Material.safety_stock).label("safety_stock"),
            func.coalesce(StockBalance.on_hand, 0).label("on_hand"),
            func.coalesce(Material.purchase_price, average_cost, 0).label("price"),
            col(Party.id).label("supplier_id"),
            col(Party.name).label("supplier_name"),
        )
        .outerjoin(StockBalance, col(StockBalance.material_id) == Material.id)
        .outerjoin(Party, (col(Party.id) == Material.supplier_id) & ~col(Party.archived))
        .where(col(Material.company_id) == actor.company_id)
    )


def create_suggested_purchase_orders(
    session: Session, actor: Actor, request: SuggestedPurchaseCreate
) -> list[PurchaseOrder]:
    """Create one draft per supplier. The first draft takes the id of `request`, which makes a replay detectable."""
    if first_draft := find_replayed_record(session, actor, PurchaseOrder, request.id):
        statement = select_records(actor, PurchaseOrder).where(PurchaseOrder.batch_id == request.id)
        return list(session.exec(statement.order_by(col(PurchaseOrder.created_at)))) or [first_draft]

    material_ids = get_records(session, actor, Material, (line.material_id for line in request.lines)).keys()
    validate_distinct_materials(request.lines)
    terms_statement = _select_purchase_terms(actor).where(col(Material.id).in_(material_ids))
    terms = {row.material_id: row for row in fetch_rows(session, terms_statement)}
    lines_by_supplier: dict[UUID, list[SuggestedLineInput]] = defaultdict(list)
    for index, line in enumerate(request.lines):
        supplier_id = line.supplier_id or terms[line.material_id].supplier_id
        if supplier_id is None:
            raise RuleError(
                "supplier_required",
                f"supplierId is required because material {terms[line.material_id].code} has no default supplier",
                {"materialName": terms[line.material_id].name},
                field=f"lines.{index}.supplierId",
            )
        lines_by_supplier[supplier_id].append(line)

    base_prices = {material_id: row.price for material_id, row in terms.items()}
    covered_orders = (
        {material_id: [request.order_id] for material_id in material_ids}
        if request.order_id
        else _find_covered_orders(session, actor, request.lines)
    )
    drafts: list[PurchaseOrder] = []
    for supplier_id, lines in lines_by_supplier.items():
        order_ids = {order_id for line in lines for order_id in covered_orders[line.material_id]}
        draft_id = uuid4() if drafts else request.id
        draft = _build_draft(session, actor, draft_id, supplier_id, lines, base_prices, order_ids)
        drafts.append(insert_purchase_order(session, actor, draft, batch_id=request.id))
    return drafts


def _find_covered_orders(
    session: Session, actor: Actor, lines: Sequence[SuggestedLineInput]
) -> defaultdict[UUID, list[UUID]]:
    """Return, per material, the ids of the short orders that its line covers wholly or partly, in drawing order."""
    unassigned_qty = {line.material_id: line.qty for line in lines}
    order_ids = {requirement.order_id for requirement in list_open_requirements(session, actor, unassigned_qty.keys())}
    demands = [demand for demands in calculate_readiness(session, actor, order_ids).values() for demand in demands]
    covered_orders = defaultdict(list)
    for demand in sorted(demands, key=lambda demand: demand.prior_demand):
        shortage_qty = demand.with_wastage.shortage_qty
        if shortage_qty and unassigned_qty.get(demand.material_id, ZERO) > 0:
            covered_orders[demand.material_id].append(demand.order_id)
            unassigned_qty[demand.material_id] -= shortage_qty
    return covered_orders


def _build_draft(
    session: Session,
    actor: Actor,
    draft_id: UUID,
    supplier_id: UUID,
    lines: Sequence[SuggestedLineInput],
    base_prices: Mapping[UUID, Decimal],
    order_ids: Collection[UUID],
) -> PurchaseOrderCreate:
    """Price `lines` in the supplier's currency at the last rate used or, with no such rate, in the base currency."""
    supplier = get_party(session, actor, supplier_id, PartyType.SUPPLIER, field="supplierId")
    rate = get_last_exchange_rates(session, actor).get(supplier.currency)

    def convert_price(base_price: Decimal) -> Decimal:
        return round_half_up(base_price / rate, QUANTITY_PLACES) if rate else base_price

    # The values come from validated rows, and the request limit on orderIds does not apply to them.
    return PurchaseOrderCreate.model_construct(
        id=draft_id,
        supplier_id=supplier.id,
        order_ids=list(order_ids),
        currency=supplier.currency if rate else actor.base_currency,
        exchange_rate=rate,
        lines=[
            PurchaseOrderLineInput.model_construct(
                material_id=line.material_id, qty=line.qty, price=convert_price(base_prices[line.material_id])
            )
            for line in lines
        ],
    )
