"""Records and voids output."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlmodel import Session

from seamport.activity.service import record_activity
from seamport.base_data.models import Worker, Workshop
from seamport.core.actor import Actor
from seamport.core.dates import resolve_posting_date
from seamport.core.decimals import ZERO
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, mark_voided
from seamport.payroll.models import PayrollRun, PayrollStatus
from seamport.production.models import ProductionRecord
from seamport.production.progress import get_process_outputs, get_process_qty
from seamport.production.schemas import ProductionRecordCreate
from seamport.sales_orders.formulas import calculate_max_shippable_qty
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.sales_orders.stages import move_to_stage


def create_production_record(session: Session, actor: Actor, request: ProductionRecordCreate) -> ProductionRecord:
    if record := find_replayed_record(session, actor, ProductionRecord, request.id):
        return record
    order = get_record(session, actor, SalesOrder, request.order_id, lock=True)
    workshop = get_record(session, actor, Workshop, request.workshop_id)
    worker = get_record(session, actor, Worker, request.worker_id) if request.worker_id else None
    _validate_order_accepts_output(order, resolve_posting_date(actor, request.date))
    if not request.allow_excess:
        _validate_within_tolerance(session, actor, order, request)

    piece_rate = worker.piece_rate if worker and not workshop.is_outside_factory else ZERO
    columns = request.model_dump(exclude={"allow_excess"})
    record = insert_record(session, actor, ProductionRecord, **columns, piece_rate=piece_rate)
    params = {"process": record.process, "qty": record.qty, "workshopName": workshop.name}
    record_activity(session, actor, order.id, "output_recorded", params)
    if order.stage is OrderStage.CONFIRMED:
        move_to_stage(session, actor, order, OrderStage.IN_PRODUCTION, stage_date=record.date)
    return record


def _validate_order_accepts_output(order: SalesOrder, output_date: date) -> None:
    if order.confirmed_date is None:
        raise RuleError(
            "order_not_confirmed", f"{order.order_no} is not confirmed", {"orderNo": order.order_no}, field="orderId"
        )
    if order.ended_date and output_date > order.ended_date:
        raise RuleError(
            "output_after_order_ended",
            f"date {output_date} is after {order.order_no} ended on {order.ended_date}",
            {"orderNo": order.order_no, "endedDate": order.ended_date},
            field="date",
        )


def _validate_within_tolerance(
    session: Session, actor: Actor, order: SalesOrder, request: ProductionRecordCreate
) -> None:
    outputs = get_process_outputs(session, actor, [order.id])[order.id]
    total_qty = get_process_qty(outputs, request.process) + request.qty
    max_qty = calculate_max_shippable_qty(order.total_qty, order.tolerance_pct)
    if total_qty > max_qty:
        raise RuleError(
            "output_exceeds_tolerance",
            f"{request.process} output would be {total_qty}, above the limit of {max_qty}",
            {"totalQty": total_qty, "maxQty": max_qty, "orderQty": order.total_qty},
        )


def find_records_in_approved_payroll(
    session: Session, actor: Actor, records: Collection[ProductionRecord]
) -> set[UUID]:
    runs = get_records(session, actor, PayrollRun, (record.payroll_run_id for record in records))
    approved_run_ids = {run.id for run in runs.values() if run.status is not PayrollStatus.DRAFT}
    return {record.id for record in records if record.payroll_run_id in approved_run_ids}


def void_production_record(session: Session, actor: Actor, record_id: UUID, reason: str) -> ProductionRecord:
    record = get_record(session, actor, ProductionRecord, record_id, lock=True)
    if find_records_in_approved_payroll(session, actor, [record]):
        raise ConflictError("output_in_approved_payroll", f"An approved payroll run holds output record {record.id}")
    mark_voided(actor, record, reason)
    params = {"process": record.process, "qty": record.qty, "reason": reason}
    record_activity(session, actor, record.order_id, "output_voided", params)
    return record
