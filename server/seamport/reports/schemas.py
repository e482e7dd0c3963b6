"""Every amount in a report is in the base currency."""

import datetime as dt
from uuid import UUID

from seamport.base_data.models import MaterialKind
from seamport.core.decimals import DecimalString
from seamport.core.pagination import ListQuery
from seamport.core.schemas import Period, Schema
from seamport.costing.schemas import CostSheetRead
from seamport.ledger.ageing import AgeingBucketCode


class AgeingBucket(Schema):
    code: AgeingBucketCode
    amount: DecimalString


class AgeingRow(Schema):
    party_id: UUID | None
    party_name: str | None
    amount: DecimalString
    overdue_amount: DecimalString
    buckets: list[AgeingBucket]


class AgeingReport(Schema):
    total_amount: DecimalString
    overdue_amount: DecimalString
    buckets: list[AgeingBucket]
    rows: list[AgeingRow]


class FinanceSummary(Schema):
    receivable_amount: DecimalString
    overdue_amount: DecimalString
    payable_amount: DecimalString
    month_net_cash_amount: DecimalString
    buckets: list[AgeingBucket]


class ReportRangeQuery(Schema):
    # The last of the report's twelve months.
    end_period: Period | None = None


class SalesMonth(Schema):
    period: str
    shipment_count: int
    qty: int
    amount: DecimalString


class SalesByMonthReport(Schema):
    total_qty: int
    total_amount: DecimalString
    rows: list[SalesMonth]


class MonthShipmentQuery(ListQuery):
    period: Period


class MonthShipmentRow(Schema):
    id: UUID
    shipment_no: str
    date: dt.date
    order_id: UUID
    order_no: str
    customer_name: str
    total_qty: int
    base_amount: DecimalString


class StockValueRow(Schema):
    material_id: UUID
    code: str
    name: str
    kind: MaterialKind
    unit: str
    on_hand: DecimalString
    avg_cost: DecimalString
    stock_value: DecimalString


class StockValueReport(Schema):
    total_amount: DecimalString
    fabric_amount: DecimalString
    trim_amount: DecimalString
    rows: list[StockValueRow]


class OrderProfitQuery(ListQuery, ReportRangeQuery):
    # Limits the rows, and not the totals, to one of the twelve months.
    period: Period | None = None
    # Leaves out the orders that have not finished shipping, whose costs are still incomplete.
    finished_only: bool = False


class ProfitTotals(Schema):
    order_count: int
    provisional_count: int
    revenue: DecimalString
    total_cost: DecimalString
    written_off_amount: DecimalString
    profit: DecimalString
    margin_pct: DecimalString | None


class ProfitMonth(ProfitTotals):
    period: str


class OrderProfitReport(Schema):
    totals: ProfitTotals
    months: list[ProfitMonth]
    items: list[CostSheetRead]
    next_cursor: str | None
