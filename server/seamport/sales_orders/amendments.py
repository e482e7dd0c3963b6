"""Amendments change the quantities, prices or ship date of an open order, after approval where it is needed."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.activity.service import record_activity
from seamport.approvals.models import Approval, ApprovalStatus
from seamport.approvals.service import (
    discard_pending_approval,
    is_approval_required,
    request_approval,
    withdraw_approval,
)
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import count_rows, find_replayed_record, get_record, insert_record, validate_version
from seamport.sales_orders.amendment_schemas import AmendmentCreate
from seamport.sales_orders.bom import update_piece_counts
from seamport.sales_orders.formulas import (
    calculate_base_amount,
    calculate_max_shippable_qty,
    calculate_total_amount,
    calculate_total_qty,
    list_line_changes,
)
from seamport.sales_orders.lines import (
    get_shipped_qty_by_cell,
    list_lines,
    replace_lines,
    summarize_lines,
    validate_total_qty,
)
from seamport.sales_orders.models import OPEN_STAGES, Amendment, AmendmentStatus, SalesOrder
from seamport.sales_orders.schemas import OrderLineInput
from seamport.sales_orders.service import validate_ship_date
from seamport.sales_orders.stages import validate_not_ended


def create_amendment(session: Session, actor: Actor, order_id: UUID, request: AmendmentCreate) -> Amendment:
    """Apply the amendment at once or, if it needs approval, store it and leave the order unchanged."""
    if amendment := find_replayed_record(session, actor, Amendment, request.id):
        return amendment
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    _validate_amendable_stage(order)
    validate_version(order.version, request.version)
    if _find_pending_amendment(session, order):
        raise ConflictError("amendment_pending", f"{order.order_no} already has an amendment that awaits approval")

    old_lines = list_lines(session, order.id)
    new_lines = request.lines or old_lines
    new_ship_date = request.ship_date or order.ship_date
    if new_ship_date == order.ship_date and not list_line_changes(old_lines, new_lines):
        raise RuleError("amendment_unchanged", "An amendment must change lines or shipDate")
    validate_ship_date(order.order_date, new_ship_date)
    validate_total_qty(new_lines)
    _validate_against_shipments(session, order, old_lines, new_lines)

    amendment = insert_record(
        session,
        actor,
        Amendment,
        id=request.id,
        order_id=order.id,
        number=count_rows(session, select(Amendment.id).where(Amendment.order_id == order.id)) + 1,
        reason=request.reason,
        old_ship_date=order.ship_date,
        new_ship_date=new_ship_date,
        old_lines=[line.model_dump(mode="json") for line in old_lines],
        new_lines=[line.model_dump(mode="json") for line in new_lines],
        new_colours=request.colours or order.colours,
        new_sizes=request.sizes or order.sizes,
    )
    new_amount = calculate_total_amount(new_lines, order.currency)
    larger_base_amount = calculate_base_amount(
        max(order.total_amount, new_amount), order.exchange_rate, actor.base_currency
    )
    if new_amount != order.total_amount and is_approval_required(actor, larger_base_amount):
        _request_amendment_approval(session, actor, order, amendment, new_amount)
    else:
        _apply_amendment(session, actor, order, amendment)
    return amendment


def apply_amendment_decision(
    session: Session, actor: Actor, order: SalesOrder, amendment: Amendment, approval: Approval
) -> None:
    """Apply or reject `amendment` of the locked `order`. Work went on meanwhile, so its rules are checked again."""
    if approval.status is ApprovalStatus.APPROVED:
        _validate_amendable_stage(order)
        _validate_against_shipments(session, order, parse_lines(amendment.old_lines), parse_lines(amendment.new_lines))
        _apply_amendment(session, actor, order, amendment)
    else:
        amendment.status = AmendmentStatus.REJECTED
        _record_outcome(session, actor, amendment, "amendment_rejected", comment=approval.comment)


def withdraw_amendment(session: Session, actor: Actor, amendment_id: UUID) -> Amendment:
    amendment = get_record(session, actor, Amendment, amendment_id)
    get_record(session, actor, SalesOrder, amendment.order_id, lock=True)
    withdraw_approval(session, actor, amendment.id)
    amendment.status = AmendmentStatus.WITHDRAWN
    _record_outcome(session, actor, amendment, "amendment_withdrawn")
    return amendment


def discard_pending_amendment(session: Session, actor: Actor, order: SalesOrder) -> None:
    """Withdraw the pending amendment, if any, of the locked `order`, which has ended."""
    if amendment := _find_pending_amendment(session, order):
        discard_pending_approval(session, actor, amendment.id)
        amendment.status = AmendmentStatus.WITHDRAWN
        _record_outcome(session, actor, amendment, "amendment_withdrawn")


def parse_lines(serialized_lines: list[dict[str, Any]]) -> list[OrderLineInput]:
    return [OrderLineInput.model_validate(line) for line in serialized_lines]


def _find_pending_amendment(session: Session, order: SalesOrder) -> Amendment | None:
    is_pending = col(Amendment.status) == AmendmentStatus.PENDING
    return session.exec(select(Amendment).where(Amendment.order_id == order.id, is_pending)).first()


def _validate_amendable_stage(order: SalesOrder) -> None:
    validate_not_ended(order)
    if order.stage not in OPEN_STAGES:
        raise ConflictError(
            "order_not_amendable",
            f"Only a confirmed or in-production order can be amended; {order.order_no} is {order.stage}",
            {"stage": order.stage},
        )


def _validate_against_shipments(
    session: Session, order: SalesOrder, old_lines: Sequence[OrderLineInput], new_lines: Sequence[OrderLineInput]
) -> None:
    shipped_qty_by_cell = get_shipped_qty_by_cell(session, order.id)
    for change in list_line_changes(old_lines, new_lines):
        shipped_qty = shipped_qty_by_cell.get((change.colour, change.size), 0)
        # A line may have shipped above its quantity, within the tolerance; only a reduction is refused.
        if change.new_qty < min(change.old_qty, shipped_qty):
            raise RuleError(
                "line_below_shipped",
                f"qty of {change.colour} {change.size} is {change.new_qty}, below the {shipped_qty} shipped",
                {"colour": change.colour, "size": change.size, "shippedQty": shipped_qty},
                field="lines",
            )
    shipped_qty = sum(shipped_qty_by_cell.values())
    if shipped_qty > calculate_max_shippable_qty(calculate_total_qty(new_lines), order.tolerance_pct):
        raise RuleError(
            "total_below_shipped",
            f"The amended total plus tolerance is below the {shipped_qty} pieces shipped",
            {"shippedQty": shipped_qty},
            field="lines",
        )


def _request_amendment_approval(
    session: Session, actor: Actor, order: SalesOrder, amendment: Amendment, new_amount: Decimal
) -> None:
    request_approval(
        session,
        actor,
        entity_type=RecordType.AMENDMENT,
        entity_id=amendment.id,
        document_no=order.order_no,
        party_name=session.get_one(Party, order.customer_id).name,
        currency=order.currency,
        amount=new_amount,
        base_amount=calculate_base_amount(new_amount, order.exchange_rate, actor.base_currency),
    )
    _record_changes(session, actor, order, amendment, "amendment_requested")


def _apply_amendment(session: Session, actor: Actor, order: SalesOrder, amendment: Amendment) -> None:
    lines = parse_lines(amendment.new_lines)
    order.colours = amendment.new_colours
    order.sizes = amendment.new_sizes
    summarize_lines(actor, order, lines)
    if amendment.new_ship_date != order.ship_date:
        order.ship_date = amendment.new_ship_date
        order.balance_ship_date = None
    order.version += 1
    replace_lines(session, actor, order, lines)
    update_piece_counts(session, order, lines)
    amendment.status = AmendmentStatus.APPLIED
    _record_changes(session, actor, order, amendment, "amendment_applied")


def _record_changes(session: Session, actor: Actor, order: SalesOrder, amendment: Amendment, code: str) -> None:
    old_lines, new_lines = parse_lines(amendment.old_lines), parse_lines(amendment.new_lines)
    record_activity(
        session,
        actor,
        order.id,
        code,
        {
            "number": amendment.number,
            "reason": amendment.reason,
            "oldQty": calculate_total_qty(old_lines),
            "newQty": calculate_total_qty(new_lines),
            "oldShipDate": amendment.old_ship_date,
            "newShipDate": amendment.new_ship_date,
        },
        price_params={
            "oldAmount": calculate_total_amount(old_lines, order.currency),
            "newAmount": calculate_total_amount(new_lines, order.currency),
            "currency": order.currency,
        },
        ref_type=RecordType.AMENDMENT,
        ref_id=amendment.id,
    )


def _record_outcome(session: Session, actor: Actor, amendment: Amendment, code: str, **params: object) -> None:
    record_activity(
        session,
        actor,
        amendment.order_id,
        code,
        {"number": amendment.number, **params},
        ref_type=RecordType.AMENDMENT,
        ref_id=amendment.id,
    )
