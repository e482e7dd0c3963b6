from collections.abc import Sequence

from sqlalchemy import ColumnElement, or_
from sqlmodel import Session, col, select

from seamport.base_data.models import Worker, Workshop
from seamport.core.actor import Actor, Role
from seamport.core.dates import validate_date_order
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_records
from seamport.core.search import match_reference, match_search
from seamport.identity.models import User
from seamport.production.models import ProductionRecord
from seamport.production.schemas import (
    OutputFilter,
    ProductionRecordAction,
    ProductionRecordQuery,
    ProductionRecordRead,
)
from seamport.production.service import find_records_in_approved_payroll
from seamport.sales_orders.models import SalesOrder


def build_filter_conditions(actor: Actor, output_filter: OutputFilter) -> list[ColumnElement[bool]]:
    validate_date_order(output_filter.start_date, output_filter.end_date)
    conditions = [col(ProductionRecord.company_id) == actor.company_id]
    if output_filter.order_id:
        conditions.append(col(ProductionRecord.order_id) == output_filter.order_id)
    if output_filter.workshop_id:
        conditions.append(col(ProductionRecord.workshop_id) == output_filter.workshop_id)
    if output_filter.worker_id:
        conditions.append(col(ProductionRecord.worker_id) == output_filter.worker_id)
    if output_filter.start_date:
        conditions.append(col(ProductionRecord.date) >= output_filter.start_date)
    if output_filter.end_date:
        conditions.append(col(ProductionRecord.date) <= output_filter.end_date)
    return conditions


def build_record_reads(
    session: Session, actor: Actor, records: Sequence[ProductionRecord]
) -> list[ProductionRecordRead]:
    orders = get_records(session, actor, SalesOrder, (record.order_id for record in records))
    workshops = get_records(session, actor, Workshop, (record.workshop_id for record in records))
    workers = get_records(session, actor, Worker, (record.worker_id for record in records))
    users = get_records(session, actor, User, (record.created_by_id for record in records))
    payroll_record_ids = find_records_in_approved_payroll(session, actor, records)

    def build_read(record: ProductionRecord) -> ProductionRecordRead:
        is_voidable = record.voided_at is None and record.id not in payroll_record_ids
        return ProductionRecordRead.from_row(
            record,
            order_no=orders[record.order_id].order_no,
            workshop_name=workshops[record.workshop_id].name,
            worker_name=workers[record.worker_id].name if record.worker_id else None,
            piece_rate=record.piece_rate if actor.has_role(Role.FINANCE) else None,
            created_by_name=users[record.created_by_id].name,
            is_in_approved_payroll=record.id in payroll_record_ids,
            allowed_actions=[ProductionRecordAction.VOID] if is_voidable and actor.has_role(Role.PRODUCTION) else [],
        )

    return [build_read(record) for record in records]


def build_record_read(session: Session, actor: Actor, record: ProductionRecord) -> ProductionRecordRead:
    return build_record_reads(session, actor, [record])[0]


def list_production_records(session: Session, actor: Actor, query: ProductionRecordQuery) -> Page[ProductionRecordRead]:
    """List records, voided ones included, latest date first."""
    statement = select(ProductionRecord).where(*build_filter_conditions(actor, query))
    if query.search:
        references = (
            (col(ProductionRecord.order_id), SalesOrder, col(SalesOrder.order_no)),
            (col(ProductionRecord.workshop_id), Workshop, col(Workshop.name)),
            (col(ProductionRecord.worker_id), Worker, col(Worker.name)),
        )
        matches = (
            match_reference(session, actor, key, model, match_search(query.search, label))
            for key, model, label in references
        )
        statement = statement.where(or_(*matches))
    sort_columns = (col(ProductionRecord.date), col(ProductionRecord.created_at), col(ProductionRecord.id))
    records, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=build_record_reads(session, actor, records), next_cursor=next_cursor)
