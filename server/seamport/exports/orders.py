"""The order list with the planned and completed date of each follow-up step."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col

from seamport.core.actor import Actor, Language
from seamport.core.rows import ANY_ORDER_ID, fetch_order_rows
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue
from seamport.exports.tables import ExportTable, iterate_pages, select_translation, validate_row_count
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.notifications.step_names import STEP_NAMES
from seamport.sales_orders.models import OrderStage
from seamport.tracking.order_list import list_orders
from seamport.tracking.schemas import OrderListItem, OrderListQuery

# A row has 41 columns. This many rows keep the export within the app's timeout and the worker under 200 MB.
MAX_ORDERS = 5_000
STAGE_NAMES = {
    OrderStage.DRAFT: ("Draft", "草稿"),
    OrderStage.PENDING_APPROVAL: ("Pending approval", "待审批"),
    OrderStage.CONFIRMED: ("Confirmed", "已确认"),
    OrderStage.IN_PRODUCTION: ("In production", "生产中"),
    OrderStage.SHIPPED: ("Shipped", "已出货"),
    OrderStage.CLOSED: ("Closed", "已结案"),
    OrderStage.CANCELLED: ("Cancelled", "已取消"),
}
ORDER_COLUMNS = (
    SheetColumn("Order no.", "订单号"),
    SheetColumn("Customer", "客户"),
    SheetColumn("Customer PO no.", "客户 PO 号"),
    SheetColumn("Style no.", "款号"),
    SheetColumn("Stage", "阶段"),
    SheetColumn("Pieces", "件数", CellFormat.INTEGER),
    SheetColumn("Ship date", "交期", CellFormat.DATE),
    SheetColumn("Forecast ship date", "预计出货", CellFormat.DATE),
    SheetColumn("Progress (%)", "进度（%）", CellFormat.NUMBER),
    SheetColumn("At risk", "有风险"),
)
PRICE_COLUMNS = (SheetColumn("Currency", "币种"), SheetColumn("Amount", "金额", CellFormat.AMOUNT))
STEP_COLUMNS = tuple(
    SheetColumn(f"{names[Language.EN]}: {english}", f"{names[Language.ZH]}：{chinese}", CellFormat.DATE)
    for names in STEP_NAMES.values()
    for english, chinese in (("planned", "计划"), ("done", "完成"))
)
CUSTOM_STEPS_COLUMN = SheetColumn("Other steps", "其他节点")
SELECT_STEPS = (
    select(
        col(Milestone.order_id),
        col(Milestone.code),
        col(Milestone.name),
        col(Milestone.planned_date),
        col(Milestone.completed_date),
    )
    .where(col(Milestone.order_id) == ANY_ORDER_ID, col(Milestone.status) != MilestoneStatus.SKIPPED)
    .order_by(col(Milestone.position))
)


class Step(NamedTuple):
    code: str
    name: str
    planned_date: date
    completed_date: date | None


def build_orders_table(session: Session, actor: Actor, query: OrderListQuery) -> ExportTable:
    totals = list_orders(session, actor, query.model_copy(update={"limit": 1, "include_totals": True})).totals
    assert totals is not None
    validate_row_count(totals.order_count, MAX_ORDERS)
    price_columns = PRICE_COLUMNS if actor.can_read_prices else ()
    columns = [*ORDER_COLUMNS, *price_columns, *STEP_COLUMNS, CUSTOM_STEPS_COLUMN]
    return ExportTable(columns, _iterate_rows(session, actor, query))


def _iterate_rows(session: Session, actor: Actor, query: OrderListQuery) -> Iterator[list[SheetValue]]:
    for orders in iterate_pages(partial(list_orders, session, actor), query):
        steps = _load_steps(session, actor, [order.id for order in orders])
        for order in orders:
            yield [*_build_order_cells(actor, order), *_build_step_cells(steps[order.id])]


def _load_steps(session: Session, actor: Actor, order_ids: Sequence[UUID]) -> dict[UUID, list[Step]]:
    steps = defaultdict(list)
    for order_id, *values in fetch_order_rows(session, actor, SELECT_STEPS, order_ids):
        steps[order_id].append(Step(*values))
    return steps


def _build_order_cells(actor: Actor, order: OrderListItem) -> list[SheetValue]:
    cells: list[SheetValue] = [
        order.order_no,
        order.customer_name,
        order.customer_po_no,
        order.style_no,
        select_translation(actor.language, *STAGE_NAMES[order.stage]),
        order.total_qty,
        order.ship_date,
        order.forecast_ship_date,
        order.progress_pct,
        select_translation(actor.language, "Yes", "是") if order.risks else None,
    ]
    return [*cells, order.currency, order.total_amount] if actor.can_read_prices else cells


def _build_step_cells(steps: Sequence[Step]) -> list[SheetValue]:
    dates_by_code = {step.code: (step.planned_date, step.completed_date) for step in steps}
    dates = (day for code in STEP_NAMES for day in dates_by_code.get(code, (None, None)))
    custom_steps = [
        f"{step.name} {step.planned_date} / {step.completed_date or '–'}"
        for step in steps
        if step.code == MilestoneCode.CUSTOM
    ]
    return [*dates, "; ".join(custom_steps) or None]
