from sqlalchemy import func, select
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.pagination import Page, paginate
from seamport.core.periods import get_period_range
from seamport.core.records import get_records, select_records
from seamport.core.rows import fetch_rows
from seamport.core.search import match_search
from seamport.reports.ranges import build_period_column, get_report_range
from seamport.reports.schemas import MonthShipmentQuery, MonthShipmentRow, SalesByMonthReport, SalesMonth
from seamport.sales_orders.models import SalesOrder
from seamport.shipments.models import Shipment


def build_sales_by_month_report(session: Session, actor: Actor, end_period: str | None) -> SalesByMonthReport:
    """Return the shipped value of the twelve months that end with `end_period`, oldest first."""
    report_range = get_report_range(actor, end_period)
    period = build_period_column(col(Shipment.date))
    statement = (
        select(
            period,
            func.count().label("shipment_count"),
            func.sum(Shipment.total_qty).label("qty"),
            func.sum(Shipment.base_amount).label("amount"),
        )
        .where(col(Shipment.company_id) == actor.company_id, col(Shipment.voided_at).is_(None))
        .where(col(Shipment.date).between(report_range.first_day, report_range.last_day))
        .group_by(period)
    )
    months = {row.period: SalesMonth.model_validate(row) for row in fetch_rows(session, statement)}
    zero_amount = round_amount(ZERO, actor.base_currency)
    rows = [
        months.get(month) or SalesMonth(period=month, shipment_count=0, qty=0, amount=zero_amount)
        for month in report_range.periods
    ]
    return SalesByMonthReport(
        total_qty=sum(row.qty for row in rows), total_amount=sum((row.amount for row in rows), ZERO), rows=rows
    )


def list_month_shipments(session: Session, actor: Actor, query: MonthShipmentQuery) -> Page[MonthShipmentRow]:
    statement = select_records(actor, Shipment).where(
        col(Shipment.voided_at).is_(None),
        col(Shipment.date).between(*get_period_range(query.period)),
        match_search(query.search, col(Shipment.shipment_no)),
    )
    shipments, next_cursor = paginate(session, statement, query, (col(Shipment.date), col(Shipment.shipment_no)))
    orders = get_records(session, actor, SalesOrder, (shipment.order_id for shipment in shipments))
    customers = get_records(session, actor, Party, (order.customer_id for order in orders.values()))
    items = [
        MonthShipmentRow.from_row(
            shipment,
            order_no=orders[shipment.order_id].order_no,
            customer_name=customers[orders[shipment.order_id].customer_id].name,
        )
        for shipment in shipments
    ]
    return Page(items=items, next_cursor=next_cursor)
