import datetime as dt
from enum import StrEnum
from uuid import UUID

from seamport.core.decimals import DecimalString, ExchangeRate, PositiveAmount
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, Currency, LongText, Schema
from seamport.costing.models import CostCategory
from seamport.sales_orders.models import OrderStage


class CostSheetRead(Schema):
    """The totals of one order, in the base currency."""

    order_id: UUID
    order_no: str
    customer_name: str
    style_no: str | None
    stage: OrderStage
    ship_date: dt.date
    # True until the order has finished shipping. Until then `costed_qty` and `revenue` are the ordered figures.
    is_provisional: bool
    material_cost: DecimalString
    labour_cost: DecimalString
    other_cost: DecimalString
    total_cost: DecimalString
    costed_qty: int
    unit_cost: DecimalString
    revenue: DecimalString
    # Receivables written off, less payables written off.
    written_off_amount: DecimalString
    profit: DecimalString
    margin_pct: DecimalString | None


class CostSheetQuery(ListQuery):
    is_provisional: bool | None = None


class MaterialCostRow(Schema):
    material_id: UUID
    code: str
    name: str
    unit: str
    qty: DecimalString
    amount: DecimalString


class LabourCostRow(Schema):
    worker_id: UUID
    worker_name: str
    process: str
    pieces: int
    amount: DecimalString


class WriteOffRow(Schema):
    entry_id: UUID
    entry_no: str
    reason: str
    amount: DecimalString


class CostItemAction(StrEnum):
    VOID = "void"


class CostItemCreate(CreateSchema):
    order_id: UUID
    category: CostCategory
    amount: PositiveAmount
    supplier_id: UUID | None = None
    # Defaults to the base currency.
    currency: Currency | None = None
    exchange_rate: ExchangeRate | None = None
    date: BusinessDate | None = None
    note: LongText = ""


class CostItemQuery(ListQuery):
    order_id: UUID | None = None


class CostItemRead(Schema):
    id: UUID
    order_id: UUID
    category: CostCategory
    date: dt.date
    supplier_id: UUID | None
    supplier_name: str | None
    currency: str
    exchange_rate: DecimalString
    amount: DecimalString
    base_amount: DecimalString
    note: str
    payable_id: UUID | None
    voided_at: dt.datetime | None
    void_reason: str | None
    allowed_actions: list[CostItemAction]


class CostSourcesRead(Schema):
    """The rows behind the totals of a cost sheet."""

    materials: list[MaterialCostRow]
    labour: list[LabourCostRow]
    cost_items: list[CostItemRead]
    write_offs: list[WriteOffRow]
    # The exchange difference realised on the order's receivables and payables. It is not part of the profit.
    exchange_gain: DecimalString
