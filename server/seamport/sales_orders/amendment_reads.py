from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.approvals.inbox import get_approval_summaries
from seamport.core.actor import Actor
from seamport.core.pagination import ListQuery, Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.sales_orders.amendment_schemas import AmendmentRead
from seamport.sales_orders.amendments import parse_lines
from seamport.sales_orders.formulas import calculate_total_amount, calculate_total_qty, list_line_changes
from seamport.sales_orders.models import Amendment, SalesOrder


def list_amendments(session: Session, actor: Actor, order_id: UUID, query: ListQuery) -> Page[AmendmentRead]:
    order = get_record(session, actor, SalesOrder, order_id)
    statement = select_records(actor, Amendment).where(
        Amendment.order_id == order.id, match_search(query.search, col(Amendment.reason))
    )
    amendments, next_cursor = paginate(session, statement, query, (col(Amendment.number),), descending=True)
    return Page(items=_build_amendment_reads(session, actor, order, amendments), next_cursor=next_cursor)


def build_amendment_read(session: Session, actor: Actor, amendment: Amendment) -> AmendmentRead:
    return _build_amendment_reads(session, actor, session.get_one(SalesOrder, amendment.order_id), [amendment])[0]


def _build_amendment_reads(
    session: Session, actor: Actor, order: SalesOrder, amendments: Sequence[Amendment]
) -> list[AmendmentRead]:
    users = get_records(session, actor, User, (amendment.created_by_id for amendment in amendments))
    approvals = get_approval_summaries(session, actor, (amendment.id for amendment in amendments))

    def build_read(amendment: Amendment) -> AmendmentRead:
        old_lines, new_lines = parse_lines(amendment.old_lines), parse_lines(amendment.new_lines)
        return AmendmentRead.from_row(
            amendment,
            created_by_name=users[amendment.created_by_id].name,
            currency=order.currency,
            old_total_qty=calculate_total_qty(old_lines),
            new_total_qty=calculate_total_qty(new_lines),
            old_total_amount=calculate_total_amount(old_lines, order.currency),
            new_total_amount=calculate_total_amount(new_lines, order.currency),
            line_changes=list_line_changes(old_lines, new_lines),
            approval=approvals.get(amendment.id),
        )

    reads = [build_read(amendment) for amendment in amendments]
    return reads if actor.can_read_prices else [_withhold_prices(read) for read in reads]


def _withhold_prices(read: AmendmentRead) -> AmendmentRead:
    qty_changes = [
        change.model_copy(update={"old_unit_price": None, "new_unit_price": None})
        for change in read.line_changes
        if change.old_qty != change.new_qty
    ]
    return read.model_copy(update={"old_total_amount": None, "new_total_amount": None, "line_changes": qty_changes})
