"""The draft purchase orders that are created from suggestions."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import Session, col

from seamport.base_data.models import Material, PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.decimals import QUANTITY_PLACES, ZERO, round_half_up
from seamport.core.errors import RuleError
from seamport.core.exchange_rates import get_last_exchange_rates
from seamport.core.records import find_replayed_record, get_records, select_records
from seamport.core.rows import fetch_rows
from seamport.inventory.requirements import list_open_requirements
from seamport.purchasing.documents import validate_distinct_materials
from seamport.purchasing.editing import insert_purchase_order
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.readiness import calculate_readiness
from seamport.purchasing.schemas import (
    PurchaseOrderCreate,
    PurchaseOrderLineInput,
    SuggestedLineInput,
    SuggestedPurchaseCreate,
)
from seamport.purchasing.suggestions import SELECT_PURCHASE_TERMS


def create_suggested_purchase_orders(
    session: Session, actor: Actor, request: SuggestedPurchaseCreate
) -> list[PurchaseOrder]:
    """Create one draft per supplier. The first draft takes the id of `request`, which makes a replay detectable."""
    if first_draft := find_replayed_record(session, actor, PurchaseOrder, request.id):
        statement = select_records(actor, PurchaseOrder).where(PurchaseOrder.batch_id == request.id)
        return list(session.exec(statement.order_by(col(PurchaseOrder.created_at)))) or [first_draft]

    material_ids = get_records(session, actor, Material, (line.material_id for line in request.lines)).keys()
    validate_distinct_materials(request.lines)
    terms_statement = SELECT_PURCHASE_TERMS.where(col(Material.id).in_(material_ids))
    terms = {row.material_id: row for row in fetch_rows(session, terms_statement, company_id=actor.company_id)}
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
    demands = calculate_readiness(session, actor, order_ids)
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
