"""Cost sheets are computed from current records on every read and never stored."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import Page, paginate
from seamport.core.records import select_records
from seamport.core.rows import ANY_ORDER_ID, COMPANY_ID, fetch_order_rows, match_members
from seamport.costing.figures import HAS_FINISHED_SHIPPING, select_order_figures
from seamport.costing.formulas import calculate_margin_pct, calculate_unit_cost
from seamport.costing.schemas import CostSheetQuery, CostSheetRead
from seamport.sales_orders.models import BOOKED_STAGES, OrderStage, SalesOrder
from seamport.sales_orders.search import match_order_search
from seamport.samples.models import Sample


def get_cost_sheet(session: Session, actor: Actor, order: SalesOrder) -> CostSheetRead:
    """Return the totals of `order`. The caller withholds them unless `actor.can_read_prices`."""
    return build_cost_sheets(session, actor, [order.id])[0]


def list_cost_sheets(session: Session, actor: Actor, query: CostSheetQuery) -> Page[CostSheetRead]:
    stages = BOOKED_STAGES - {OrderStage.CLOSED} if query.is_provisional else BOOKED_STAGES
    statement = select_records(actor, SalesOrder).where(
        match_members(col(SalesOrder.stage), stages), match_order_search(session, actor, query.search)
    )
    if query.is_provisional is not None:
        statement = statement.where(~HAS_FINISHED_SHIPPING if query.is_provisional else HAS_FINISHED_SHIPPING)
    sort_columns = (col(SalesOrder.ship_date), col(SalesOrder.order_no))
    orders, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=build_cost_sheets(session, actor, (order.id for order in orders)), next_cursor=next_cursor)


@cache
def _select_cost_sheets(currency: str) -> Select[Any]:
    return (
        select_order_figures(currency)
        .add_columns(col(Party.name).label("customer_name"), col(Sample.style_no))
        .join(Party, col(Party.id) == SalesOrder.customer_id)
        .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
        .where(col(SalesOrder.company_id) == COMPANY_ID, col(SalesOrder.id) == ANY_ORDER_ID)
        .order_by(col(SalesOrder.ship_date).desc(), col(SalesOrder.order_no).desc())
    )


def build_cost_sheets(session: Session, actor: Actor, order_ids: Iterable[UUID]) -> list[CostSheetRead]:
    """Return the cost sheets of `order_ids`, latest ship date first."""
    sheets = []
    for row in fetch_order_rows(session, actor, _select_cost_sheets(actor.base_currency), order_ids):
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
