"""Target, booked and shipped totals of a year, grouped by month, customer or merchandiser."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.pagination import Page, paginate
from seamport.core.periods import get_period_range
from seamport.core.records import get_records, select_records
from seamport.core.rows import fetch_rows
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.sales_orders.models import BOOKED_STAGES, SalesOrder
from seamport.sales_orders.references import get_order_references
from seamport.sales_plan.models import SalesTarget
from seamport.sales_plan.schemas import (
    PlanBreakdown,
    PlanBreakdownItem,
    PlanBreakdownQuery,
    PlanFigures,
    PlanGrouping,
    PlanMonth,
    PlanOrder,
    PlanOrderQuery,
    PlanScope,
    SalesPlanQuery,
    SalesPlanRead,
)
from seamport.sales_plan.targets import resolve_scope_name
from seamport.shipments.models import Shipment

# Amount and pieces by group key.
Totals = dict[Any, tuple[Decimal, int | None]]


@dataclass(frozen=True)
class PlanTotals:
    targets: Totals
    booked: Totals
    shipped: Totals

    def build_figures(self, keys: list[Any], currency: str) -> PlanFigures:
        """Return the sums over the groups `keys`."""
        target_amount, target_qty = _sum_totals(self.targets, keys, currency)
        booked_amount, booked_qty = _sum_totals(self.booked, keys, currency)
        shipped_amount, shipped_qty = _sum_totals(self.shipped, keys, currency)
        return PlanFigures(
            target_amount=target_amount,
            booked_amount=booked_amount,
            shipped_amount=shipped_amount,
            target_qty=target_qty or None,
            booked_qty=booked_qty,
            shipped_qty=shipped_qty,
        )


def get_sales_plan(session: Session, actor: Actor, query: SalesPlanQuery) -> SalesPlanRead:
    scope_name = resolve_scope_name(session, actor, query)
    in_scope = _build_order_conditions(query)
    targets = _select_targets(actor, query.year).where(
        col(SalesTarget.customer_id) == query.customer_id, col(SalesTarget.owner_id) == query.owner_id
    )
    booked, shipped = _select_booked(actor, query.year), _select_shipped(actor, query.year)
    totals = PlanTotals(
        _fetch_totals(session, targets, col(SalesTarget.period)),
        _fetch_totals(session, booked.where(*in_scope), func.to_char(SalesOrder.ship_date, "YYYY-MM")),
        _fetch_totals(session, shipped.where(*in_scope), func.to_char(Shipment.date, "YYYY-MM")),
    )
    periods = [f"{query.year}-{month:02d}" for month in range(1, 13)]
    return SalesPlanRead(
        year=query.year,
        scope_name=scope_name,
        total=totals.build_figures(periods, actor.base_currency),
        months=[PlanMonth.from_row(totals.build_figures([key], actor.base_currency), period=key) for key in periods],
    )


def get_plan_breakdown(session: Session, actor: Actor, query: PlanBreakdownQuery) -> PlanBreakdown:
    is_by_customer = query.group_by is PlanGrouping.CUSTOMER
    target_key = col(SalesTarget.customer_id if is_by_customer else SalesTarget.owner_id)
    order_key = col(SalesOrder.customer_id if is_by_customer else SalesOrder.owner_id)
    totals = PlanTotals(
        _fetch_totals(session, _select_targets(actor, query.year).where(target_key.is_not(None)), target_key),
        _fetch_totals(session, _select_booked(actor, query.year), order_key),
        _fetch_totals(session, _select_shipped(actor, query.year), order_key),
    )
    ids = {*totals.targets, *totals.booked, *totals.shipped}
    subjects = get_records(session, actor, Party, ids) if is_by_customer else get_records(session, actor, User, ids)
    items = [
        PlanBreakdownItem.from_row(totals.build_figures([key], actor.base_currency), id=key, name=subjects[key].name)
        for key in ids
    ]
    return PlanBreakdown(items=sorted(items, key=lambda item: (-item.booked_amount, item.name)))


def list_plan_orders(session: Session, actor: Actor, query: PlanOrderQuery) -> Page[PlanOrder]:
    """Return the orders that make up the booked amount of `period`."""
    statement = select_records(actor, SalesOrder).where(
        col(SalesOrder.stage).in_(BOOKED_STAGES),
        col(SalesOrder.ship_date).between(*get_period_range(query.period)),
        match_search(query.search, col(SalesOrder.order_no), col(SalesOrder.customer_po_no)),
        *_build_order_conditions(query),
    )
    orders, next_cursor = paginate(session, statement, query, (col(SalesOrder.ship_date), col(SalesOrder.order_no)))
    references = get_order_references(session, actor, (order.id for order in orders))
    items = [PlanOrder.from_row(references[order.id], base_amount=order.base_amount) for order in orders]
    return Page(items=items, next_cursor=next_cursor)


def _build_order_conditions(scope: PlanScope) -> list[ColumnElement[bool]]:
    if scope.customer_id:
        return [col(SalesOrder.customer_id) == scope.customer_id]
    return [col(SalesOrder.owner_id) == scope.owner_id] if scope.owner_id else []


def _select_targets(actor: Actor, year: int) -> Select[Any]:
    return select(func.sum(SalesTarget.amount), func.sum(SalesTarget.qty)).where(
        col(SalesTarget.company_id) == actor.company_id, col(SalesTarget.period).startswith(str(year))
    )


def _select_booked(actor: Actor, year: int) -> Select[Any]:
    return select(func.sum(SalesOrder.base_amount), func.sum(SalesOrder.total_qty)).where(
        col(SalesOrder.company_id) == actor.company_id,
        col(SalesOrder.stage).in_(BOOKED_STAGES),
        col(SalesOrder.ship_date).between(date(year, 1, 1), date(year, 12, 31)),
    )


def _select_shipped(actor: Actor, year: int) -> Select[Any]:
    return (
        select(func.sum(Shipment.base_amount), func.sum(Shipment.total_qty))
        .join(SalesOrder, col(SalesOrder.id) == Shipment.order_id)
        .where(
            col(Shipment.company_id) == actor.company_id,
            col(Shipment.voided_at).is_(None),
            col(Shipment.date).between(date(year, 1, 1), date(year, 12, 31)),
        )
    )


def _fetch_totals(session: Session, statement: Select[Any], key: SQLColumnExpression[Any]) -> Totals:
    grouped = statement.add_columns(key.label("group_key")).group_by("group_key")
    return {group_key: (amount, qty) for amount, qty, group_key in fetch_rows(session, grouped)}


def _sum_totals(totals: Totals, keys: list[Any], currency: str) -> tuple[Decimal, int]:
    rows = [totals[key] for key in keys if key in totals]
    return round_amount(sum((amount for amount, _ in rows), ZERO), currency), sum(qty or 0 for _, qty in rows)
