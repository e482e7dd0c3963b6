"""The lines of an order, and the columns that are derived from them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.records import insert_rows
from seamport.core.rows import ORDER_ID, fetch_rows
from seamport.core.schemas import MAX_PIECES
from seamport.sales_orders.formulas import (
    calculate_base_amount,
    calculate_total_amount,
    calculate_total_qty,
    sort_axis_values,
)
from seamport.sales_orders.models import OrderLine, SalesOrder
from seamport.sales_orders.schemas import OrderLineInput
from seamport.shipments.models import Shipment, ShipmentLine

# A colour and a size.
Cell = tuple[str, str]


SELECT_LINES = (
    select(OrderLine.colour, OrderLine.size, OrderLine.qty, col(OrderLine.unit_price))
    .where(OrderLine.order_id == ORDER_ID)
    .order_by(col(OrderLine.position))
)
SELECT_SHIPPED_QUANTITIES = (
    select(ShipmentLine.colour, ShipmentLine.size, func.sum(ShipmentLine.qty))
    .join(Shipment, col(Shipment.id) == ShipmentLine.shipment_id)
    .where(Shipment.order_id == ORDER_ID, col(Shipment.voided_at).is_(None))
    .group_by(ShipmentLine.colour, ShipmentLine.size)
)


def list_lines(session: Session, order_id: UUID) -> list[OrderLineInput]:
    return [OrderLineInput.from_row(row) for row in fetch_rows(session, SELECT_LINES, order_id=order_id)]


def get_shipped_qty_by_cell(session: Session, order_id: UUID) -> dict[Cell, int]:
    """Return the shipped pieces of each cell, excluding voided shipments."""
    rows = fetch_rows(session, SELECT_SHIPPED_QUANTITIES, order_id=order_id)
    return {(colour, size): qty for colour, size, qty in rows}


def validate_total_qty(lines: Sequence[OrderLineInput]) -> None:
    if calculate_total_qty(lines) > MAX_PIECES:
        raise RuleError(
            "too_many_pieces", f"lines must total at most {MAX_PIECES} pieces", {"limit": MAX_PIECES}, field="lines"
        )


def summarize_lines(actor: Actor, order: SalesOrder, lines: Sequence[OrderLineInput]) -> None:
    """Set the totals of `order` from `lines`, and reduce its matrix axes to the values that `lines` uses."""
    validate_total_qty(lines)
    order.colours = sort_axis_values((line.colour for line in lines), order.colours)
    order.sizes = sort_axis_values((line.size for line in lines), order.sizes)
    order.total_qty = calculate_total_qty(lines)
    order.total_amount = calculate_total_amount(lines, order.currency)
    order.base_amount = calculate_base_amount(order.total_amount, order.exchange_rate, actor.base_currency)


def insert_lines(session: Session, actor: Actor, order: SalesOrder, lines: Sequence[OrderLineInput]) -> None:
    rows = [{"order_id": order.id, "position": position, **dict(line)} for position, line in enumerate(lines)]
    insert_rows(session, actor, OrderLine, rows)


def replace_lines(session: Session, actor: Actor, order: SalesOrder, lines: Sequence[OrderLineInput]) -> None:
    session.exec(delete(OrderLine).where(col(OrderLine.order_id) == order.id))
    insert_lines(session, actor, order, lines)
