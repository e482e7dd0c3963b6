"""The order list with the planned and completed date of each follow-up step."""

from collections import defaultdict
from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlmodel import Session, col

from seamport.core.actor import Actor, Language
from seamport.core.records import select_records
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue
from seamport.exports.tables import ExportTable, iterate_pages, translate
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.notifications.step_names import STEP_NAMES
from seamport.sales_orders.models import OrderStage
from seamport.tracking.order_list import list_orders
from seamport.tracking.schemas import OrderListItem, OrderListQuery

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


def build_orders_table(session: Session, actor: Actor, query: OrderListQuery) -> ExportTable:
    rows = []
    for orders in iterate_pages(partial(list_orders, session, actor), query):
        milestones = _load_milestones(session, actor, [order.id for order in orders])
        rows += [[*_build_order_cells(actor, order), *_build_step_cells(milestones[order.id])] for order in orders]
    price_columns = PRICE_COLUMNS if actor.can_read_prices else ()
    return ExportTable([*ORDER_COLUMNS, *price_columns, *STEP_COLUMNS, CUSTOM_STEPS_COLUMN], rows)


def _load_milestones(session: Session, actor: Actor, order_ids: Sequence[UUID]) -> dict[UUID, list[Milestone]]:
    statement = select_records(actor, Milestone).where(
        col(Milestone.order_id).in_(order_ids), Milestone.status != MilestoneStatus.SKIPPED
    )
    milestones = defaultdict(list)
    for milestone in session.exec(statement.order_by(col(Milestone.position))):
        milestones[milestone.order_id].append(milestone)
    return milestones


def _build_order_cells(actor: Actor, order: OrderListItem) -> list[SheetValue]:
    cells: list[SheetValue] = [
        order.order_no,
        order.customer_name,
        order.customer_po_no,
        order.style_no,
        translate(actor.language, *STAGE_NAMES[order.stage]),
        order.total_qty,
        order.ship_date,
        order.forecast_ship_date,
        order.progress_pct,
        translate(actor.language, "Yes", "是") if order.risks else None,
    ]
    return [*cells, order.currency, order.total_amount] if actor.can_read_prices else cells


def _build_step_cells(milestones: Sequence[Milestone]) -> list[SheetValue]:
    milestones_by_code = {str(milestone.code): milestone for milestone in milestones}
    cells: list[SheetValue] = []
    for code in STEP_NAMES:
        milestone = milestones_by_code.get(code)
        cells += [milestone.planned_date, milestone.completed_date] if milestone else [None, None]
    custom_steps = [
        f"{milestone.name} {milestone.planned_date} / {milestone.completed_date or '–'}"
        for milestone in milestones
        if milestone.code is MilestoneCode.CUSTOM
    ]
    return [*cells, "; ".join(custom_steps) or None]
