"""Cost sheets are computed from current records on every read and never stored."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select
from sqlmodel import Session, col, or_, select

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import Page, match_search, paginate
from seamport.core.records import select_records
from seamport.core.rows import fetch_rows
from seamport.costing.figures import FINISHED_STAGES, select_order_figures
from seamport.costing.formulas import calculate_margin_pct, calculate_unit_cost
from seamport.costing.schemas import CostSheetQuery, CostSheetRead
from seamport.sales_orders.models import BOOKED_STAGES, OPEN_STAGES, SalesOrder
from seamport.samples.models import Sample


def get_cost_sheet(session: Session, actor: Actor, order: SalesOrder) -> CostSheetRead:
    """Return the totals of `order`. The caller withholds them unless `actor.can_read_prices`."""
    return build_cost_sheets(session, actor, [order])[0]


def list_cost_sheets(session: Session, actor: Actor, query: CostSheetQuery) -> Page[CostSheetRead]:
    stages = {None: BOOKED_STAGES, True: OPEN_STAGES, False: FINISHED_STAGES}[query.is_provisional]
    statement = select_records(actor, SalesOrder).where(
        col(SalesOrder.stage).in_(stages), match_order_search(actor, query.search)
    )
    sort_columns = (col(SalesOrder.ship_date), col(SalesOrder.order_no))
    orders, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=build_cost_sheets(session, actor, orders), next_cursor=next_cursor)


def match_order_search(actor: Actor, search: str) -> ColumnElement[bool]:
    matches_order = match_search(search, col(SalesOrder.order_no), col(SalesOrder.customer_po_no))
    if not search:
        return matches_order
    customer_ids = select(Party.id).where(Party.company_id == actor.company_id, match_search(search, col(Party.name)))
    sample_ids = select(Sample.id).where(
        Sample.company_id == actor.company_id, match_search(search, col(Sample.style_no))
    )
    return or_(
        matches_order,
        col(SalesOrder.customer_id).in_(customer_ids.correlate(None)),
        col(SalesOrder.sample_id).in_(sample_ids.correlate(None)),
    )


def build_cost_sheets(session: Session, actor: Actor, orders: Sequence[SalesOrder]) -> list[CostSheetRead]:
    return fetch_cost_sheets(session, actor, select_order_figures(actor, [order.id for order in orders]))


def fetch_cost_sheets(session: Session, actor: Actor, figures: Select[Any]) -> list[CostSheetRead]:
    """Return a cost sheet per row of `figures`, a statement from `select_order_figures`, latest ship date first."""
    statement = (
        figures.add_columns(col(Party.name).label("customer_name"), col(Sample.style_no))
        .join(Party, col(Party.id) == SalesOrder.customer_id)
        .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
        .order_by(col(SalesOrder.ship_date).desc(), col(SalesOrder.order_no).desc())
    )
    sheets = []
    for row in fetch_rows(session, statement):
        total_cost = row.material_cost + row.labour_cost + row.other_cost
        profit = row.revenue - total_cost - row.written_off_amount
        sheet = CostSheetRead(
            **row._asdict(),
            total_cost=total_cost,
            unit_cost=calculate_unit_cost(total_cost, row.costed_qty, actor.base_currency),
            profit=profit,
            margin_pct=calculate_margin_pct(profit, row.revenue),
        )
        sheets.append(sheet)
    return sheets
