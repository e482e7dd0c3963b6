"""The dates on which current records satisfy automatic milestones. None means that a condition does not hold."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date
from decimal import Decimal
from math import ceil
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.rows import ANY_MATERIAL_ID, SQL_ZERO, fetch_rows, match_members
from seamport.follow_up.models import MilestoneCode
from seamport.inventory.models import MovementType, StockMovement
from seamport.ledger.order_payments import OrderPayments, get_order_payments
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.production.models import CUTTING_PROCESS, FINAL_PROCESS, SEWING_PROCESS
from seamport.production.progress import ProcessOutput, get_finished_qty, get_process_outputs
from seamport.purchasing.readiness import MaterialReadiness, calculate_readiness
from seamport.sales_orders.models import SalesOrder

SatisfiedDates = dict[MilestoneCode, date | None]

# One index lookup per material. GROUP BY would read each material's whole history.
SELECT_LAST_RECEIPT_DATES = select(
    col(Material.id),
    select(func.max(StockMovement.date))
    .where(
        col(StockMovement.material_id) == Material.id,
        match_members(col(StockMovement.type), [MovementType.RECEIVE, MovementType.ADJUST]),
        col(StockMovement.qty) > SQL_ZERO,
    )
    .scalar_subquery(),
).where(col(Material.id) == ANY_MATERIAL_ID)


def calculate_minimum_qty(total_qty: int, tolerance_pct: Decimal) -> int:
    """Return the fewest pieces that are within `tolerance_pct` of `total_qty`."""
    return max(ceil(total_qty * (100 - tolerance_pct) / 100), 1)


def evaluate_order_conditions(
    session: Session, actor: Actor, orders: Sequence[SalesOrder]
) -> dict[UUID, SatisfiedDates]:
    """Evaluate the conditions that depend only on each order's own records."""
    order_ids = [order.id for order in orders]
    outputs = get_process_outputs(session, actor, order_ids)
    payments = get_order_payments(session, actor, order_ids)
    credit_dates = _get_first_credit_dates(session, order_ids)
    return {
        order.id: {
            MilestoneCode.ORDER_CONFIRMED: order.confirmed_date,
            MilestoneCode.DEPOSIT_RECEIVED: _get_deposit_date(payments[order.id], credit_dates.get(order.id)),
            MilestoneCode.CUTTING_STARTED: _get_start_date(outputs[order.id], CUTTING_PROCESS),
            MilestoneCode.SEWING_STARTED: _get_start_date(outputs[order.id], SEWING_PROCESS),
            MilestoneCode.PACKING_COMPLETED: _get_packed_date(outputs[order.id], order),
            MilestoneCode.SHIPPED: order.shipped_date,
            MilestoneCode.BALANCE_RECEIVED: _get_balance_date(payments[order.id], order),
        }
        for order in orders
    }


def evaluate_fabric_conditions(
    session: Session, actor: Actor, order_ids: Collection[UUID]
) -> dict[UUID, SatisfiedDates]:
    """Evaluate the fabric conditions of the open orders `order_ids`. They never hold for a BOM without fabric."""
    fabrics_by_order: dict[UUID, list[MaterialReadiness]] = {order_id: [] for order_id in order_ids}
    for material in calculate_readiness(session, actor, order_ids):
        if material.kind is MaterialKind.FABRIC:
            fabrics_by_order[material.order_id].append(material)
    in_house_fabrics = (
        fabric for fabrics in fabrics_by_order.values() for fabric in fabrics if fabric.without_wastage.is_in_house
    )
    receipt_dates = _get_last_receipt_dates(session, {fabric.material_id for fabric in in_house_fabrics})
    today = actor.today
    conditions: dict[UUID, SatisfiedDates] = {}
    for order_id, fabrics in fabrics_by_order.items():
        ordered_date = received_date = None
        if fabrics and all(fabric.without_wastage.is_in_house for fabric in fabrics):
            # The receipt's own date, so that a delivery entered late does not count as a late delivery.
            ordered_date = received_date = max(receipt_dates.get(fabric.material_id, today) for fabric in fabrics)
        elif fabrics and all(fabric.without_wastage.is_ordered for fabric in fabrics):
            ordered_date = today
        conditions[order_id] = {
            MilestoneCode.MATERIALS_ORDERED: ordered_date,
            MilestoneCode.FABRIC_RECEIVED: received_date,
        }
    return conditions


def _get_start_date(outputs: Mapping[str, ProcessOutput], process: str) -> date | None:
    return outputs[process].first_date if process in outputs else None


def _get_packed_date(outputs: Mapping[str, ProcessOutput], order: SalesOrder) -> date | None:
    is_packed = get_finished_qty(outputs) >= calculate_minimum_qty(order.total_qty, order.tolerance_pct)
    return outputs[FINAL_PROCESS].last_date if is_packed else None


def _get_deposit_date(payments: OrderPayments, credit_date: date | None) -> date | None:
    return min(filter(None, (payments.first_receipt_date, credit_date)), default=None)


def _get_balance_date(payments: OrderPayments, order: SalesOrder) -> date | None:
    if not order.shipped_date or not payments.last_settled_date or payments.unpaid_amount:
        return None
    return max(order.shipped_date, payments.last_settled_date)


def _get_first_credit_dates(session: Session, order_ids: Collection[UUID]) -> dict[UUID, date]:
    statement = (
        select(col(LetterOfCredit.order_id), func.min(LetterOfCredit.received_date))
        .where(col(LetterOfCredit.order_id).in_(order_ids))
        .group_by(col(LetterOfCredit.order_id))
    )
    return dict(session.execute(statement).tuples().all())


def _get_last_receipt_dates(session: Session, material_ids: Collection[UUID]) -> dict[UUID, date]:
    if not material_ids:
        return {}
    rows = fetch_rows(session, SELECT_LAST_RECEIPT_DATES, material_ids=list(material_ids))
    return {material_id: receipt_date for material_id, receipt_date in rows if receipt_date}
