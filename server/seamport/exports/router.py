import gc
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from seamport.core.actor import Actor
from seamport.core.database import SessionDep
from seamport.core.errors import RuleError
from seamport.core.spreadsheets import WorkbookResponse, write_workbook
from seamport.exports import finance, orders, stock
from seamport.exports.tables import ExportTable
from seamport.identity.dependencies import CurrentActor, FinanceActor
from seamport.inventory.schemas import StockQuery
from seamport.reports.schemas import OrderProfitQuery, ReportRangeQuery
from seamport.tracking.schemas import OrderListQuery


async def reject_cursor(request: Request) -> None:
    """An export takes the query of its list, but always has every page."""
    if "cursor" in request.query_params:
        raise RuleError("invalid_cursor", "cursor does not apply to an export", field="cursor")


router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=WorkbookResponse)


def build_response(actor: Actor, table: ExportTable) -> WorkbookResponse:
    content = write_workbook(table.columns, table.rows, actor.language)
    # XlsxWriter's cells are held by a reference cycle. Without this, consecutive exports add up in memory.
    gc.collect()
    return WorkbookResponse(content)


@router.get("/orders", dependencies=[Depends(reject_cursor)])
def export_orders(
    session: SessionDep, actor: CurrentActor, query: Annotated[OrderListQuery, Query()]
) -> WorkbookResponse:
    return build_response(actor, orders.build_orders_table(session, actor, query))


@router.get("/stock", dependencies=[Depends(reject_cursor)])
def export_stock(session: SessionDep, actor: CurrentActor, query: Annotated[StockQuery, Query()]) -> WorkbookResponse:
    return build_response(actor, stock.build_stock_table(session, actor, query))


@router.get("/payroll-runs/{id}")
def export_payroll_run(session: SessionDep, actor: FinanceActor, id: UUID) -> WorkbookResponse:
    return build_response(actor, finance.build_payroll_table(session, actor, id))


@router.get("/sales-by-month")
def export_sales_by_month(
    session: SessionDep, actor: FinanceActor, query: Annotated[ReportRangeQuery, Query()]
) -> WorkbookResponse:
    return build_response(actor, finance.build_sales_by_month_table(session, actor, query.end_period))


@router.get("/stock-value")
def export_stock_value(session: SessionDep, actor: FinanceActor) -> WorkbookResponse:
    return build_response(actor, stock.build_stock_value_table(session, actor))


@router.get("/receivables-ageing")
def export_receivables_ageing(session: SessionDep, actor: FinanceActor) -> WorkbookResponse:
    return build_response(actor, finance.build_ageing_table(session, actor))


@router.get("/order-profit", dependencies=[Depends(reject_cursor)])
def export_order_profit(
    session: SessionDep, actor: FinanceActor, query: Annotated[OrderProfitQuery, Query()]
) -> WorkbookResponse:
    return build_response(actor, finance.build_order_profit_table(session, actor, query))
