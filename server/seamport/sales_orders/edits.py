"""Direct edits of an order. What may change depends on its stage."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel import Session, col, select

from seamport.activity.service import record_activity
from seamport.base_data.models import PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError
from seamport.core.exchange_rates import resolve_exchange_rate
from seamport.core.records import get_record, update_record, validate_version
from seamport.identity.service import get_active_user
from seamport.sales_orders.actions import BOM_EDITABLE_STAGES
from seamport.sales_orders.bom import list_order_bom, replace_order_bom, update_piece_counts
from seamport.sales_orders.lines import list_lines, replace_lines, summarize_lines
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.sales_orders.schemas import OrderUpdate
from seamport.sales_orders.service import validate_ship_date
from seamport.sales_orders.stages import validate_not_ended, validate_not_pending
from seamport.samples.bom import get_sample_bom, validate_bom
from seamport.samples.models import Sample
from seamport.samples.schemas import BomLineInput
from seamport.trade_docs.models import TradeDoc

DETAIL_FIELDS = frozenset({"owner_id", "customer_po_no", "port_of_loading", "port_of_discharge", "notes"})
AMENDABLE_FIELDS = frozenset({"lines", "ship_date"})
# Fields that need more than an assignment to a column.
DERIVED_FIELDS = frozenset({"exchange_rate", "lines", "bom"})


def edit_order(session: Session, actor: Actor, order_id: UUID, request: OrderUpdate) -> SalesOrder:
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    _validate_editable_fields(order, request)
    validate_version(order.version, request.version)
    _validate_references(session, actor, order, request)
    _validate_invoiced_terms(session, order, request)

    previous_values = _get_editable_values(session, order)
    update_record(order, request, exclude=DERIVED_FIELDS)
    if order.stage is OrderStage.DRAFT:
        _update_draft(session, actor, order, request, previous_values)
    if request.bom is not None:
        _edit_bom(session, actor, order, request.bom)

    values = _get_editable_values(session, order)
    if changed_fields := [to_camel(field) for field, value in values.items() if value != previous_values[field]]:
        record_activity(session, actor, order.id, "order_edited", {"fields": changed_fields})
    return order


def _validate_editable_fields(order: SalesOrder, request: OrderUpdate) -> None:
    validate_not_ended(order)
    validate_not_pending(order)
    if order.stage is OrderStage.DRAFT:
        return
    editable_fields = DETAIL_FIELDS | {"bom"} if order.stage in BOM_EDITABLE_STAGES else DETAIL_FIELDS
    locked_fields = request.model_fields_set - editable_fields - {"version"}
    names = ", ".join(sorted(map(to_camel, locked_fields)))
    if locked_fields & AMENDABLE_FIELDS:
        raise ConflictError("amendment_required", f"{names} cannot be edited after confirmation; amend the order")
    if locked_fields:
        raise ConflictError(
            "order_field_locked", f"{names} cannot be edited in stage {order.stage}", {"stage": order.stage}
        )


def _validate_references(session: Session, actor: Actor, order: SalesOrder, request: OrderUpdate) -> None:
    if request.customer_id:
        get_party(session, actor, request.customer_id, PartyType.CUSTOMER, field="customerId")
    if request.sample_id:
        get_record(session, actor, Sample, request.sample_id)
    if request.owner_id and request.owner_id != order.owner_id:
        get_active_user(session, actor, request.owner_id, field="ownerId")


def _validate_invoiced_terms(session: Session, order: SalesOrder, request: OrderUpdate) -> None:
    """Raise 409 if the customer or currency changes, since the order's trade documents are issued in them."""
    if request.customer_id in (None, order.customer_id) and request.currency in (None, order.currency):
        return
    statement = select(TradeDoc.doc_no).where(TradeDoc.order_id == order.id, col(TradeDoc.voided_at).is_(None))
    if doc_no := session.exec(statement.order_by(col(TradeDoc.created_at)).limit(1)).first():
        raise ConflictError(
            "order_has_invoice", f"customerId and currency cannot change until {doc_no} is voided", {"docNo": doc_no}
        )


def _get_editable_values(session: Session, order: SalesOrder) -> dict[str, object]:
    columns = [field for field in OrderUpdate.model_fields if field not in {"version", "lines", "bom"}]
    return {**{column: getattr(order, column) for column in columns}, "lines": list_lines(session, order.id)}


def _update_draft(
    session: Session, actor: Actor, order: SalesOrder, request: OrderUpdate, previous_values: dict[str, object]
) -> None:
    validate_ship_date(order.order_date, order.ship_date)
    if "exchange_rate" in request.model_fields_set or order.currency != previous_values["currency"]:
        order.exchange_rate = resolve_exchange_rate(session, actor, order.currency, request.exchange_rate)
    if request.lines:
        replace_lines(session, actor, order, request.lines)
    lines = request.lines or list_lines(session, order.id)
    summarize_lines(actor, order, lines)
    if order.sample_id == previous_values["sample_id"]:
        update_piece_counts(session, order, lines)
    else:
        replace_order_bom(session, order, get_sample_bom(session, order.sample_id) if order.sample_id else [], lines)


def _edit_bom(session: Session, actor: Actor, order: SalesOrder, bom: list[BomLineInput]) -> None:
    # A line that was copied from the sample may be limited to a colour or size that was not ordered.
    current_bom = list_order_bom(session, order.id)
    colours = {*order.colours, *(colour for line in current_bom for colour in line.colours)}
    sizes = {*order.sizes, *(size for line in current_bom for size in line.sizes)}
    validate_bom(session, actor, bom, colours, sizes)
    replace_order_bom(session, order, bom, list_lines(session, order.id))
    record_activity(session, actor, order.id, "bom_edited", {"lineCount": len(bom)})
