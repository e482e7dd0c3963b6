import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamport.base_data.models import MaterialKind
from seamport.base_data.schemas import MaterialReference
from seamport.core.decimals import DecimalString, PositiveQuantity, Price, Quantity
from seamport.core.pagination import ListQuery, Page
from seamport.core.schemas import BusinessDate, CreateSchema, LongText, RequiredLongText, Schema
from seamport.inventory.models import MovementType
from seamport.sales_orders.schemas import OrderReference

MAX_ISSUE_LINES = 200


class DatedStockRequest(CreateSchema):
    date: BusinessDate | None = Field(default=None, description="Defaults to today; must not be in the future.")


class MovementRequest(DatedStockRequest):
    material_id: UUID
    reason: LongText = ""


class StockReceiveRequest(MovementRequest):
    qty: PositiveQuantity
    unit_cost: Price


class StockIssueRequest(MovementRequest):
    qty: PositiveQuantity
    order_id: UUID | None = None


class StockReturnRequest(MovementRequest):
    qty: PositiveQuantity
    order_id: UUID


class StockAdjustRequest(MovementRequest):
    expected_on_hand: Quantity
    counted_qty: Quantity
    reason: RequiredLongText


class OrderIssueLine(Schema):
    material_id: UUID
    qty: PositiveQuantity


class OrderIssueRequest(DatedStockRequest):
    order_id: UUID
    lines: Annotated[list[OrderIssueLine], Field(min_length=1, max_length=MAX_ISSUE_LINES)]


class MovementReverseRequest(CreateSchema):
    reason: RequiredLongText


class MovementAction(StrEnum):
    REVERSE = "reverse"


class StockMovementQuery(ListQuery):
    material_id: UUID | None = None
    order_id: UUID | None = None
    type: MovementType | None = None


class StockMovementRead(Schema):
    id: UUID
    material_id: UUID
    material: MaterialReference
    type: MovementType
    date: dt.date
    qty: DecimalString = Field(description="Signed change of onHand: negative for an issue.")
    unit_cost: DecimalString
    value: DecimalString = Field(description="Signed change of stockValue, in the base currency.")
    on_hand_after: DecimalString = Field(description="The running balance, in posting order.")
    reason: str
    ref_id: UUID | None = Field(description="The linked sales order or purchase order.")
    order_id: UUID | None
    order_no: str | None
    purchase_order_id: UUID | None
    po_no: str | None
    reversal_of_id: UUID | None
    is_reversed: bool
    at: dt.datetime
    user_id: UUID
    user_name: str
    allowed_actions: list[MovementAction]


class StockMovementList(Schema):
    items: list[StockMovementRead]


class StockQuery(ListQuery):
    kind: MaterialKind | None = None
    low_stock: bool = Field(default=False, description="Only materials below their safety stock.")


class StockItemRead(MaterialReference):
    material_id: UUID
    archived: bool
    safety_stock: DecimalString
    purchase_price: DecimalString | None
    on_hand: DecimalString
    on_order: DecimalString
    unplaced_qty: DecimalString = Field(description="The part of onOrder on purchase orders that are not yet placed.")
    avg_cost: DecimalString
    stock_value: DecimalString
    is_low_stock: bool


class StockSummary(Schema):
    material_count: int
    low_stock_count: int
    stock_value: DecimalString


class MaterialUsage(Schema):
    """One order's use of one material. `requiredQty` includes wastage, and `issuedQty` is net of returns."""

    required_qty: DecimalString
    issued_qty: DecimalString
    remaining_qty: DecimalString


class StockDemandRead(MaterialUsage):
    order: OrderReference


class StockDetailRead(StockItemRead):
    demands: list[StockDemandRead] = Field(description="The open orders that need the material, by ship date.")


class OrderStockLine(MaterialUsage):
    material: MaterialReference
    on_hand: DecimalString


class OrderStockRead(Schema):
    order: OrderReference
    lines: list[OrderStockLine] = Field(description="The bill of materials, then any other issued material.")


class StockReportQuery(ListQuery):
    start_date: BusinessDate
    end_date: BusinessDate
    kind: MaterialKind | None = None


class PeriodFigures(Schema):
    opening: DecimalString
    inbound: DecimalString
    outbound: DecimalString
    closing: DecimalString


class StockReportLine(Schema):
    material: MaterialReference
    qty: PeriodFigures
    value: PeriodFigures


class StockReport(Page[StockReportLine]):
    total_value: PeriodFigures = Field(description="Covers every matching material, not only this page.")
