from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.records import get_record
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue
from seamport.exports.tables import ExportTable, build_amount_column, select_translation
from seamport.ledger.ageing import AgeingBucketCode
from seamport.payroll.models import PayrollRun
from seamport.payroll.reads import build_run_read
from seamport.reports.order_profit import list_order_profit_rows
from seamport.reports.receivables_ageing import build_ageing_report
from seamport.reports.sales_by_month import build_sales_by_month_report
from seamport.reports.schemas import OrderProfitQuery

BUCKET_NAMES = {
    AgeingBucketCode.NOT_DUE: ("Not due", "未到期"),
    AgeingBucketCode.DAYS_1_30: ("1–30 days", "逾期 1–30 天"),
    AgeingBucketCode.DAYS_31_60: ("31–60 days", "逾期 31–60 天"),
    AgeingBucketCode.DAYS_61_90: ("61–90 days", "逾期 61–90 天"),
    AgeingBucketCode.OVER_90: ("Over 90 days", "逾期 90 天以上"),
}
MONTH_COLUMN = SheetColumn("Month", "月份")
CUSTOMER_COLUMN = SheetColumn("Customer", "客户")
PIECES_COLUMN = SheetColumn("Pieces", "件数", CellFormat.INTEGER)


def build_payroll_table(session: Session, actor: Actor, run_id: UUID) -> ExportTable:
    run = build_run_read(session, actor, get_record(session, actor, PayrollRun, run_id))
    columns = [
        SheetColumn("Worker", "工人"),
        SheetColumn("Workshop", "车间"),
        MONTH_COLUMN,
        PIECES_COLUMN,
        build_amount_column("Wages", "工资", actor.base_currency),
    ]
    return ExportTable(
        columns, [[line.worker_name, line.workshop_name, run.period, line.pieces, line.amount] for line in run.lines]
    )


def build_sales_by_month_table(session: Session, actor: Actor, end_period: str | None) -> ExportTable:
    columns = [
        MONTH_COLUMN,
        SheetColumn("Shipments", "出货次数", CellFormat.INTEGER),
        PIECES_COLUMN,
        build_amount_column("Sales", "销售额", actor.base_currency),
    ]
    months = build_sales_by_month_report(session, actor, end_period).rows
    return ExportTable(columns, [[month.period, month.shipment_count, month.qty, month.amount] for month in months])


def build_ageing_table(session: Session, actor: Actor) -> ExportTable:
    amount_names = [*(BUCKET_NAMES[code] for code in AgeingBucketCode), ("Total", "合计")]
    columns = [CUSTOMER_COLUMN, *(build_amount_column(*names, actor.base_currency) for names in amount_names)]
    rows = build_ageing_report(session, actor).rows
    return ExportTable(
        columns, [[row.party_name, *(bucket.amount for bucket in row.buckets), row.amount] for row in rows]
    )


def build_order_profit_table(session: Session, actor: Actor, query: OrderProfitQuery) -> ExportTable:
    amount_names = [
        ("Revenue", "收入"),
        ("Material cost", "材料成本"),
        ("Labour cost", "人工成本"),
        ("Other cost", "其他成本"),
        ("Written off", "冲销金额"),
        ("Profit", "利润"),
        ("Unit cost", "单件成本"),
    ]
    columns = [
        SheetColumn("Order no.", "订单号"),
        CUSTOMER_COLUMN,
        SheetColumn("Style no.", "款号"),
        SheetColumn("Ship date", "交期", CellFormat.DATE),
        PIECES_COLUMN,
        *(build_amount_column(*names, actor.base_currency) for names in amount_names),
        SheetColumn("Margin (%)", "利润率（%）", CellFormat.NUMBER),
        SheetColumn("Provisional", "暂估"),
    ]
    rows: list[list[SheetValue]] = [
        [
            *(sheet.order_no, sheet.customer_name, sheet.style_no, sheet.ship_date, sheet.costed_qty),
            *(sheet.revenue, sheet.material_cost, sheet.labour_cost, sheet.other_cost),
            *(sheet.written_off_amount, sheet.profit, sheet.unit_cost, sheet.margin_pct),
            select_translation(actor.language, "Yes", "是") if sheet.is_provisional else None,
        ]
        for sheet in list_order_profit_rows(session, actor, query)
    ]
    return ExportTable(columns, rows)
