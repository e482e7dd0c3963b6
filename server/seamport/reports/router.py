from typing import Annotated

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.identity.dependencies import FinanceActor
from seamport.reports import order_profit, receivables_ageing, sales_by_month, stock_value, summary
from seamport.reports.schemas import (
    AgeingReport,
    FinanceSummary,
    MonthShipmentQuery,
    MonthShipmentRow,
    OrderProfitQuery,
    OrderProfitReport,
    ReportRangeQuery,
    SalesByMonthReport,
    StockValueReport,
)

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/finance-summary")
def get_finance_summary(session: SessionDep, actor: FinanceActor) -> FinanceSummary:
    return summary.build_finance_summary(session, actor)


@router.get("/receivables-ageing")
def get_ageing_report(session: SessionDep, actor: FinanceActor) -> AgeingReport:
    return receivables_ageing.build_ageing_report(session, actor)


@router.get("/sales-by-month")
def get_sales_by_month_report(
    session: SessionDep, actor: FinanceActor, query: Annotated[ReportRangeQuery, Query()]
) -> SalesByMonthReport:
    return sales_by_month.build_sales_by_month_report(session, actor, query.end_period)


@router.get("/sales-by-month/shipments")
def list_month_shipments(
    session: SessionDep, actor: FinanceActor, query: Annotated[MonthShipmentQuery, Query()]
) -> Page[MonthShipmentRow]:
    return sales_by_month.list_month_shipments(session, actor, query)


@router.get("/stock-value")
def get_stock_value_report(session: SessionDep, actor: FinanceActor) -> StockValueReport:
    return stock_value.build_stock_value_report(session, actor)


@router.get("/order-profit")
def get_order_profit_report(
    session: SessionDep, actor: FinanceActor, query: Annotated[OrderProfitQuery, Query()]
) -> OrderProfitReport:
    return order_profit.build_order_profit_report(session, actor, query)
