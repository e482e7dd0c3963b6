"""The SQL that computes the revenue and costs of orders, for cost sheets and the order profit report."""

from decimal import Decimal
from functools import cache
from typing import Any

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, exists, func, select, true
from sqlalchemy.sql.selectable import LateralFromClause
from sqlmodel import col

from seamport.core.decimals import ZERO, round_amount
from seamport.core.rows import SQL_ZERO, match_members
from seamport.costing.models import CostItem
from seamport.inventory.models import StockMovement
from seamport.ledger.models import EntryKind, LedgerEntry
from seamport.payroll.wages import build_wage_column
from seamport.production.models import ProductionRecord
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.shipments.models import Shipment

FINISHED_STAGES = frozenset({OrderStage.SHIPPED, OrderStage.CLOSED})
# A closed order always has a shipment. A shipped one has none while its voided shipments await a replacement.
HAS_FINISHED_SHIPPING = match_members(col(SalesOrder.stage), [OrderStage.CLOSED]) | (
    match_members(col(SalesOrder.stage), [OrderStage.SHIPPED])
    & exists().where(col(Shipment.order_id) == SalesOrder.id, col(Shipment.voided_at).is_(None)).correlate(SalesOrder)
)


def build_write_off_column(currency: str) -> ColumnElement[Decimal]:
    """Return what an entry's write-off costs in the base `currency`. Writing off a payable is a negative cost."""
    value = func.round(
        col(LedgerEntry.written_off_amount) * col(LedgerEntry.exchange_rate), get_currency_precision(currency)
    )
    return case((col(LedgerEntry.kind) == EntryKind.PAYABLE, -value), else_=value)


@cache
def select_order_figures(currency: str) -> Select[Any]:
    """Select one row of figures, in the base `currency`, per order. The caller filters to its company's orders."""

    def sum_by_order(
        model: type[StockMovement | ProductionRecord | CostItem | Shipment | LedgerEntry],
        *conditions: ColumnElement[bool],
        **values: SQLColumnExpression[Any],
    ) -> LateralFromClause:
        statement = select(*(func.sum(value).label(name) for name, value in values.items()))
        return statement.where(col(model.order_id) == SalesOrder.id, *conditions).correlate(SalesOrder).lateral()

    materials = sum_by_order(StockMovement, amount=-col(StockMovement.value))
    labour = sum_by_order(
        ProductionRecord, col(ProductionRecord.voided_at).is_(None), amount=build_wage_column(currency)
    )
    items = sum_by_order(CostItem, col(CostItem.voided_at).is_(None), amount=col(CostItem.base_amount))
    shipped = sum_by_order(
        Shipment, col(Shipment.voided_at).is_(None), amount=col(Shipment.base_amount), qty=col(Shipment.total_qty)
    )
    write_offs = sum_by_order(
        LedgerEntry,
        (col(LedgerEntry.written_off_amount) > SQL_ZERO) & col(LedgerEntry.voided_at).is_(None),
        amount=build_write_off_column(currency),
    )

    zero_amount = round_amount(ZERO, currency)
    # Equal to HAS_FINISHED_SHIPPING, without reading the shipments again.
    is_final = match_members(col(SalesOrder.stage), FINISHED_STAGES) & shipped.c.qty.is_not(None)
    is_cancelled = col(SalesOrder.stage) == OrderStage.CANCELLED
    revenue = case((is_cancelled, zero_amount), (is_final, shipped.c.amount), else_=col(SalesOrder.base_amount))
    statement = select(
        col(SalesOrder.id).label("order_id"),
        col(SalesOrder.order_no),
        col(SalesOrder.stage),
        col(SalesOrder.ship_date),
        (~is_final & ~is_cancelled).label("is_provisional"),
        case((is_final, shipped.c.qty), else_=col(SalesOrder.total_qty)).label("costed_qty"),
        revenue.label("revenue"),
        func.coalesce(materials.c.amount, zero_amount).label("material_cost"),
        func.coalesce(labour.c.amount, zero_amount).label("labour_cost"),
        func.coalesce(items.c.amount, zero_amount).label("other_cost"),
        func.coalesce(write_offs.c.amount, zero_amount).label("written_off_amount"),
    ).select_from(SalesOrder)
    for totals in (materials, labour, items, shipped, write_offs):
        statement = statement.join(totals, true())
    return statement
