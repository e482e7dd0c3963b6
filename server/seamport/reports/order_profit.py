"""The profit of booked orders, by the month of their ship date."""

import datetime as dt
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, func, select
from sqlmodel import Session, col

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.pagination import paginate
from seamport.core.periods import get_period, get_period_range, shift_period
from seamport.core.records import select_records
from seamport.core.rows import fetch_rows
from seamport.costing.cost_sheets import build_cost_sheets
from seamport.costing.figures import HAS_FINISHED_SHIPPING, select_order_figures
from seamport.costing.formulas import calculate_margin_pct
from seamport.costing.schemas import CostSheetRead
from seamport.reports.ranges import ReportRange, build_period_column, get_report_range
from seamport.reports.schemas import OrderProfitQuery, OrderProfitReport, ProfitMonth, ProfitTotals
from seamport.sales_orders.models import BOOKED_STAGES, SalesOrder
from seamport.sales_orders.search import match_order_search

MAX_DEFAULT_MONTHS_AHEAD = 6


def build_order_profit_report(session: Session, actor: Actor, query: OrderProfitQuery) -> OrderProfitReport:
    """Return the totals of twelve months and one page of their orders, latest ship date first."""
    report_range = get_report_range(actor, query.end_period or _get_default_end_period(session, actor))
    is_in_report = _match_report_orders(report_range, query)
    month_rows = _fetch_month_rows(session, actor, is_in_report)
    statement = select_records(actor, SalesOrder).where(is_in_report, _match_row_filters(session, actor, query))
    sort_columns = (col(SalesOrder.ship_date), col(SalesOrder.order_no))
    orders, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    months = [
        ProfitMonth.from_row(_sum_rows(actor, [row for row in month_rows if row.period == period]), period=period)
        for period in report_range.periods
    ]
    return OrderProfitReport(
        totals=_sum_rows(actor, month_rows),
        months=months,
        items=build_cost_sheets(session, actor, (order.id for order in orders)),
        next_cursor=next_cursor,
    )


def list_order_profit_rows(session: Session, actor: Actor, query: OrderProfitQuery) -> list[CostSheetRead]:
    """Return the rows of every page of the report."""
    report_range = get_report_range(actor, query.end_period or _get_default_end_period(session, actor))
    conditions = (_match_report_orders(report_range, query), _match_row_filters(session, actor, query))
    statement = select(col(SalesOrder.id)).where(col(SalesOrder.company_id) == actor.company_id, *conditions)
    return build_cost_sheets(session, actor, session.scalars(statement))


def _match_report_orders(report_range: ReportRange, query: OrderProfitQuery) -> ColumnElement[bool]:
    is_booked = _match_booked_orders(report_range.first_day, report_range.last_day)
    return is_booked & HAS_FINISHED_SHIPPING if query.finished_only else is_booked


def _match_row_filters(session: Session, actor: Actor, query: OrderProfitQuery) -> ColumnElement[bool]:
    matches_search = match_order_search(session, actor, query.search)
    if query.period is None:
        return matches_search
    return matches_search & col(SalesOrder.ship_date).between(*get_period_range(query.period))


def _get_default_end_period(session: Session, actor: Actor) -> str:
    """Return the last ship month of the orders that are due soon, so that the report includes work in progress."""
    _, last_day = get_period_range(shift_period(get_period(actor.today), MAX_DEFAULT_MONTHS_AHEAD))
    statement = select(func.max(SalesOrder.ship_date)).where(
        col(SalesOrder.company_id) == actor.company_id, _match_booked_orders(actor.today, last_day)
    )
    return get_period(session.scalar(statement) or actor.today)


def _match_booked_orders(first_day: dt.date, last_day: dt.date) -> ColumnElement[bool]:
    return col(SalesOrder.stage).in_(BOOKED_STAGES) & col(SalesOrder.ship_date).between(first_day, last_day)


def _fetch_month_rows(session: Session, actor: Actor, is_in_report: ColumnElement[bool]) -> Sequence[Row[Any]]:
    is_own_order = col(SalesOrder.company_id) == actor.company_id
    figures = select_order_figures(actor.base_currency).where(is_own_order, is_in_report).subquery().c
    period = build_period_column(figures.ship_date)
    statement = select(
        period,
        func.count().label("order_count"),
        func.count().filter(figures.is_provisional).label("provisional_count"),
        func.sum(figures.revenue).label("revenue"),
        func.sum(figures.material_cost + figures.labour_cost + figures.other_cost).label("total_cost"),
        func.sum(figures.written_off_amount).label("written_off_amount"),
    ).group_by(period)
    return fetch_rows(session, statement)


def _sum_rows(actor: Actor, rows: Sequence[Row[Any]]) -> ProfitTotals:
    zero_amount = round_amount(ZERO, actor.base_currency)
    revenue = sum((row.revenue for row in rows), zero_amount)
    total_cost = sum((row.total_cost for row in rows), zero_amount)
    written_off_amount = sum((row.written_off_amount for row in rows), zero_amount)
    profit = revenue - total_cost - written_off_amount
    return ProfitTotals(
        order_count=sum(row.order_count for row in rows),
        provisional_count=sum(row.provisional_count for row in rows),
        revenue=revenue,
        total_cost=total_cost,
        written_off_amount=written_off_amount,
        profit=profit,
        margin_pct=calculate_margin_pct(profit, revenue),
    )
