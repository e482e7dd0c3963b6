"""Purchase suggestions: what to buy so that stock and purchase orders cover open orders and safety stock."""

from typing import Any

from sqlalchemy import Select, String, Subquery, case, cast, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, Party
from seamport.core.actor import Actor
from seamport.core.decimals import QUANTITY_PLACES
from seamport.core.rows import COMPANY_ID, SQL_ZERO, fetch_rows
from seamport.core.search import match_search
from seamport.inventory.models import StockBalance
from seamport.inventory.requirements import IS_OPEN_ORDER, SELECT_ON_ORDER, SELECT_REQUIREMENTS, build_remaining_column
from seamport.purchasing.formulas import calculate_suggested_qty
from seamport.purchasing.schemas import PurchaseSuggestionRead
from seamport.sales_orders.models import SalesOrder

AVERAGE_COST = func.trim_scale(func.round(StockBalance.avg_cost, QUANTITY_PLACES))
# Each material with its stock, its default supplier and its price in the base currency.
# An archived supplier counts as none, and an archived material keeps no safety stock.
SELECT_PURCHASE_TERMS: Select[Any] = (
    select(
        col(Material.id).label("material_id"),
        col(Material.code),
        col(Material.name),
        col(Material.kind),
        col(Material.unit),
        case((col(Material.archived), SQL_ZERO), else_=Material.safety_stock).label("safety_stock"),
        func.coalesce(StockBalance.on_hand, SQL_ZERO).label("on_hand"),
        func.coalesce(Material.purchase_price, AVERAGE_COST, SQL_ZERO).label("price"),
        col(Party.id).label("supplier_id"),
        col(Party.name).label("supplier_name"),
    )
    .outerjoin(StockBalance, col(StockBalance.material_id) == Material.id)
    .outerjoin(Party, (col(Party.id) == Material.supplier_id) & ~col(Party.archived))
    .where(col(Material.company_id) == COMPANY_ID)
)


def _select_open_demand() -> Subquery:
    """Select each material's unissued requirement, and the orders behind it as JSON, earliest ship date first."""
    # Materialised, so that the subquery of issued_qty runs once per row rather than once per use of remaining_qty.
    requirements = (
        SELECT_REQUIREMENTS.where(IS_OPEN_ORDER)
        .add_columns(col(SalesOrder.ship_date))
        .cte()
        .prefix_with("MATERIALIZED")
        .c
    )
    remaining_qty = build_remaining_column(requirements.required_qty, requirements.issued_qty)
    order = func.json_build_object(
        "order_id",
        requirements.order_id,
        "order_no",
        requirements.order_no,
        "remaining_qty",
        cast(remaining_qty, String),
    )
    return (
        select(
            requirements.material_id,
            func.sum(remaining_qty).label("required_qty"),
            func.json_agg(aggregate_order_by(order, requirements.ship_date, requirements.order_no)).label("orders"),
        )
        .where(remaining_qty > SQL_ZERO)
        .group_by(requirements.material_id)
        .subquery()
    )


DEMAND = _select_open_demand()
ON_ORDER = SELECT_ON_ORDER.subquery()
SELECT_SUPPLY_AND_DEMAND = (
    SELECT_PURCHASE_TERMS.add_columns(
        func.coalesce(DEMAND.c.required_qty, SQL_ZERO).label("required_qty"),
        func.coalesce(ON_ORDER.c.placed_qty + ON_ORDER.c.unplaced_qty, SQL_ZERO).label("on_order"),
        func.coalesce(ON_ORDER.c.unplaced_qty, SQL_ZERO).label("unplaced_qty"),
        DEMAND.c.orders,
    )
    .outerjoin(DEMAND, DEMAND.c.material_id == Material.id)
    .outerjoin(ON_ORDER, ON_ORDER.c.material_id == Material.id)
    .order_by(col(Party.name), col(Material.code))
)


def list_suggestions(session: Session, actor: Actor, search: str = "") -> list[PurchaseSuggestionRead]:
    """Return every material that needs buying, by supplier name and then by code."""
    is_match = match_search(search, col(Material.code), col(Material.name), col(Party.name))
    return [
        PurchaseSuggestionRead.from_row(row, suggested_qty=suggested_qty, orders=row.orders or [])
        for row in fetch_rows(session, SELECT_SUPPLY_AND_DEMAND.where(is_match), company_id=actor.company_id)
        if (suggested_qty := calculate_suggested_qty(row.required_qty, row.safety_stock, row.on_hand, row.on_order))
    ]
