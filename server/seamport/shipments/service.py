from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, func, select

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, calculate_posting_amount
from seamport.core.document_numbers import allocate_document_number
from seamport.core.errors import ConflictError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import find_replayed_record, get_record, insert_record, mark_voided, update_record
from seamport.ledger.postings import post_shipment_receivable, void_shipment_receivable
from seamport.sales_orders.actions import can_record_shipment
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.sales_orders.service import set_balance_ship_date, set_shipped_date
from seamport.sales_orders.stages import move_to_stage, validate_not_ended
from seamport.shipments.lines import build_shipment_lines
from seamport.shipments.models import Shipment, ShipmentLine
from seamport.shipments.schemas import ShipmentCreate, ShipmentUpdate


def create_shipment(session: Session, actor: Actor, request: ShipmentCreate) -> Shipment:
    if shipment := find_replayed_record(session, actor, Shipment, request.id):
        return shipment
    order = get_record(session, actor, SalesOrder, request.order_id, lock=True)
    _validate_order_accepts_shipment(session, order)
    _validate_balance_ship_date(request)
    shipment = _insert_shipment(
        session, actor, order, request, build_shipment_lines(session, order, request.id, request.lines)
    )
    _record_shipment_activity(session, actor, shipment, "shipment_recorded", {"qty": shipment.total_qty})

    if order.stage is OrderStage.SHIPPED:
        _mark_replaced(session, shipment)
        if shipment.is_final:
            set_shipped_date(order, shipment.date)
    elif shipment.is_final:
        move_to_stage(session, actor, order, OrderStage.SHIPPED, stage_date=shipment.date)
    elif shipment.balance_ship_date:
        set_balance_ship_date(order, shipment.balance_ship_date)
        _record_shipment_activity(session, actor, shipment, "balance_date_set", {"date": shipment.balance_ship_date})
    post_shipment_receivable(session, actor, order, shipment)
    return shipment


def update_shipment(session: Session, actor: Actor, shipment_id: UUID, request: ShipmentUpdate) -> Shipment:
    _, shipment = _lock_order_and_shipment(session, actor, shipment_id)
    if shipment.voided_at:
        raise ConflictError("already_voided", f"Shipment {shipment.id} is voided")
    update_record(shipment, request)
    _record_shipment_activity(session, actor, shipment, "shipment_updated", {})
    return shipment


def void_shipment(session: Session, actor: Actor, shipment_id: UUID, reason: str) -> Shipment:
    """Undo the shipment's quantities, receivable and balance date. The order keeps its stage."""
    order, shipment = _lock_order_and_shipment(session, actor, shipment_id)
    mark_voided(actor, shipment, reason)
    shipment.awaits_replacement = order.stage is OrderStage.SHIPPED
    if shipment.balance_ship_date and shipment.balance_ship_date == order.balance_ship_date:
        _restore_balance_ship_date(session, order)
    void_shipment_receivable(session, actor, shipment, reason)
    _record_shipment_activity(session, actor, shipment, "shipment_voided", {"reason": reason})
    return shipment


def _lock_order_and_shipment(session: Session, actor: Actor, shipment_id: UUID) -> tuple[SalesOrder, Shipment]:
    order_id = get_record(session, actor, Shipment, shipment_id).order_id
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    validate_not_ended(order)
    return order, get_record(session, actor, Shipment, shipment_id, lock=True)


def _validate_order_accepts_shipment(session: Session, order: SalesOrder) -> None:
    validate_not_ended(order)
    if can_record_shipment(session, order):
        return
    params = {"orderNo": order.order_no}
    if order.stage is OrderStage.SHIPPED:
        raise ConflictError("order_fully_shipped", f"{order.order_no} has no voided shipment to replace", params)
    raise ConflictError("shipment_before_confirmation", f"{order.order_no} is {order.stage}, not confirmed", params)


def _validate_balance_ship_date(request: ShipmentCreate) -> None:
    if request.balance_ship_date is None:
        return
    if request.is_final:
        raise RuleError(
            "final_shipment_has_balance", "balanceShipDate must be null when isFinal is true", field="balanceShipDate"
        )
    if request.balance_ship_date < request.date:
        raise RuleError("balance_before_shipment", "balanceShipDate must not be before date", field="balanceShipDate")


def _insert_shipment(
    session: Session, actor: Actor, order: SalesOrder, request: ShipmentCreate, lines: Sequence[ShipmentLine]
) -> Shipment:
    amount = sum((line.amount for line in lines), ZERO)
    shipment = insert_record(
        session,
        actor,
        Shipment,
        **request.model_dump(exclude={"lines"}),
        shipment_no=allocate_document_number(session, actor, "SH"),
        total_qty=sum(line.qty for line in lines),
        amount=amount,
        base_amount=_calculate_base_amount(session, actor, order, amount),
    )
    session.add_all(lines)
    return shipment


def _calculate_base_amount(session: Session, actor: Actor, order: SalesOrder, amount: Decimal) -> Decimal:
    """Convert cumulatively, so that the shipments of a fully shipped order sum to its base amount."""
    posted_amount, posted_base_amount = session.exec(
        select(func.sum(Shipment.amount), func.sum(Shipment.base_amount)).where(
            Shipment.order_id == order.id, col(Shipment.voided_at).is_(None)
        )
    ).one()
    cumulative_value = ((posted_amount or ZERO) + amount) * order.exchange_rate
    return calculate_posting_amount(cumulative_value, posted_base_amount or ZERO, actor.base_currency)


def _mark_replaced(session: Session, replacement: Shipment) -> None:
    """Mark the oldest voided shipment as replaced, unless `replacement` is partial and covers only part of it."""
    statement = select(Shipment).where(Shipment.order_id == replacement.order_id, col(Shipment.awaits_replacement))
    voided = session.exec(statement.order_by(col(Shipment.created_at)).limit(1)).first()
    if voided and (replacement.is_final or replacement.total_qty >= voided.total_qty):
        voided.awaits_replacement = False


def _restore_balance_ship_date(session: Session, order: SalesOrder) -> None:
    statement = select(col(Shipment.balance_ship_date)).where(
        Shipment.order_id == order.id, col(Shipment.voided_at).is_(None), col(Shipment.balance_ship_date).is_not(None)
    )
    set_balance_ship_date(order, session.exec(statement.order_by(col(Shipment.created_at).desc())).first())


def _record_shipment_activity(
    session: Session, actor: Actor, shipment: Shipment, code: str, params: dict[str, object]
) -> None:
    params = {"shipmentNo": shipment.shipment_no, **params}
    record_activity(session, actor, shipment.order_id, code, params, ref_type=RecordType.SHIPMENT, ref_id=shipment.id)
