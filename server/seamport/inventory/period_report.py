"""Opening, inbound, outbound and closing stock per material for a period.

Figures are derived backwards from the current balance, so the cost does not grow with the history before the period.
"""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.dates import validate_date_order
from seamport.core.pagination import paginate
from seamport.core.records import select_records
from seamport.core.rows import fetch_rows
from seamport.core.search import match_search
from seamport.inventory.models import StockBalance, StockMovement
from seamport.inventory.schemas import PeriodFigures, StockReport, StockReportLine, StockReportQuery

# A reversal counts against the direction of the movement that it reverses, so the pair inflates neither total.
IS_INBOUND = (col(StockMovement.qty) > 0) == col(StockMovement.reversal_of_id).is_(None)


def get_stock_report(session: Session, actor: Actor, query: StockReportQuery) -> StockReport:
    """List the materials that had stock or movements in the period."""
    validate_date_order(query.start_date, query.end_date)
    report = _select_figures(actor, query).subquery()
    value_totals = [func.coalesce(func.sum(report.c[name]), 0) for name in ("opening_value", "in_value", "out_value")]
    total_value = _build_figures(*fetch_rows(session, select(*value_totals))[0])

    statement = select_records(actor, Material).join(report, report.c.material_id == Material.id)
    materials, next_cursor = paginate(session, statement, query, (col(Material.code), col(Material.id)))
    page_statement = select(report).where(report.c.material_id.in_([material.id for material in materials]))
    rows = {row.material_id: row for row in fetch_rows(session, page_statement)}
    lines = [
        StockReportLine(
            material=material,
            qty=_build_figures(row.opening_qty, row.in_qty, row.out_qty),
            value=_build_figures(row.opening_value, row.in_value, row.out_value),
        )
        for material in materials
        if (row := rows.get(material.id))
    ]
    return StockReport(items=lines, next_cursor=next_cursor, total_value=total_value)


def _build_figures(opening: Decimal, inbound: Decimal, outbound: Decimal) -> PeriodFigures:
    return PeriodFigures(opening=opening, inbound=inbound, outbound=outbound, closing=opening + inbound - outbound)


def _select_figures(actor: Actor, query: StockReportQuery) -> Select[Any]:
    def sum_movements(change: SQLColumnExpression[Decimal], *conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
        return func.coalesce(func.sum(change).filter(*conditions), Decimal(0))

    qty, value = col(StockMovement.qty), col(StockMovement.value)
    is_in_period = col(StockMovement.date) <= query.end_date
    opening_qty = col(StockBalance.on_hand) - sum_movements(qty)
    in_qty = sum_movements(qty, is_in_period, IS_INBOUND)
    out_qty = -sum_movements(qty, is_in_period, ~IS_INBOUND)
    is_since_start = (col(StockMovement.company_id) == actor.company_id) & (col(StockMovement.date) >= query.start_date)
    statement = (
        select(
            col(StockBalance.material_id),
            opening_qty.label("opening_qty"),
            in_qty.label("in_qty"),
            out_qty.label("out_qty"),
            (col(StockBalance.stock_value) - sum_movements(value)).label("opening_value"),
            sum_movements(value, is_in_period, IS_INBOUND).label("in_value"),
            (-sum_movements(value, is_in_period, ~IS_INBOUND)).label("out_value"),
        )
        .join_from(StockBalance, Material)
        .outerjoin(StockMovement, (col(StockMovement.material_id) == StockBalance.material_id) & is_since_start)
        .where(
            col(Material.company_id) == actor.company_id,
            match_search(query.search, col(Material.code), col(Material.name)),
        )
        .group_by(col(StockBalance.id))
        .having(or_(opening_qty != 0, in_qty != 0, out_qty != 0))
    )
    return statement.where(col(Material.kind) == query.kind) if query.kind else statement
