"""Prices a shipment's lines against what the order has already shipped."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.decimals import ZERO, calculate_posting_amount
from seamport.core.errors import RuleError
from seamport.sales_orders.formulas import calculate_max_shippable_qty
from seamport.sales_orders.lines import Cell, list_lines
from seamport.sales_orders.models import SalesOrder
from seamport.shipments.models import Shipment, ShipmentLine
from seamport.shipments.schemas import ShipmentLineInput


@dataclass(frozen=True)
class ShippedTotal:
    """What the shipments of one cell add up to. `value` is unrounded; `posted_amount` is the sum of rounded amounts."""

    qty: int = 0
    value: Decimal = ZERO
    posted_amount: Decimal = ZERO


def build_shipment_lines(
    session: Session, order: SalesOrder, shipment_id: UUID, inputs: Sequence[ShipmentLineInput]
) -> list[ShipmentLine]:
    """Return unsaved lines for the locked `order`. Raise 422 for an unordered cell or a total above the tolerance."""
    order_lines = {(line.colour, line.size): line for line in list_lines(session, order.id)}
    totals = _get_shipped_totals(session, order.id)
    lines = []
    for position, line in enumerate(inputs):
        order_line = order_lines.get((line.colour, line.size))
        if order_line is None:
            raise RuleError(
                "cell_not_ordered",
                f"{order.order_no} has no line for colour {line.colour!r} and size {line.size!r}",
                {"colour": line.colour, "size": line.size},
                field=f"lines.{position}",
            )
        total = totals.get((line.colour, line.size), ShippedTotal())
        cumulative_value = total.value + line.qty * order_line.unit_price
        max_qty = calculate_max_shippable_qty(order_line.qty, order.tolerance_pct)
        lines.append(
            ShipmentLine(
                **line.model_dump(),
                company_id=order.company_id,
                shipment_id=shipment_id,
                position=position,
                excess_qty=max(0, total.qty + line.qty - max_qty),
                unit_price=order_line.unit_price,
                amount=calculate_posting_amount(cumulative_value, total.posted_amount, order.currency),
            )
        )
    _validate_tolerance(order, sum(total.qty for total in totals.values()), sum(line.qty for line in lines))
    return lines


def _get_shipped_totals(session: Session, order_id: UUID) -> dict[Cell, ShippedTotal]:
    statement = (
        select(ShipmentLine)
        .join(Shipment, col(Shipment.id) == ShipmentLine.shipment_id)
        .where(Shipment.order_id == order_id, col(Shipment.voided_at).is_(None))
    )
    totals: dict[Cell, ShippedTotal] = {}
    for line in session.exec(statement):
        total = totals.get((line.colour, line.size), ShippedTotal())
        totals[line.colour, line.size] = ShippedTotal(
            total.qty + line.qty, total.value + line.qty * line.unit_price, total.posted_amount + line.amount
        )
    return totals


def _validate_tolerance(order: SalesOrder, shipped_qty: int, shipment_qty: int) -> None:
    max_qty = calculate_max_shippable_qty(order.total_qty, order.tolerance_pct)
    if shipped_qty + shipment_qty > max_qty:
        raise RuleError(
            "shipment_above_tolerance",
            f"{order.order_no} may ship {max_qty} pieces in total, got {shipped_qty + shipment_qty}",
            {"maxQty": max_qty, "availableQty": max(0, max_qty - shipped_qty)},
            field="lines",
        )
