import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from seamport.core.decimals import DecimalString
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, PositivePieces, RequiredText, Schema, Text, UpdateSchema
from seamport.sales_orders.schemas import MAX_ORDER_LINES, OrderReference, reject_duplicate_cells


class ShipmentAction(StrEnum):
    EDIT = "edit"
    VOID = "void"


class ShipmentQuery(ListQuery):
    order_id: UUID | None = None


class ShipmentLineInput(Schema):
    colour: RequiredText
    size: RequiredText
    qty: PositivePieces


class ShipmentCreate(CreateSchema):
    order_id: UUID
    date: BusinessDate
    is_final: bool
    lines: Annotated[
        list[ShipmentLineInput], Field(min_length=1, max_length=MAX_ORDER_LINES), AfterValidator(reject_duplicate_cells)
    ]
    balance_ship_date: BusinessDate | None = Field(default=None, description="When the rest of the order ships.")
    vessel: Text = ""
    bill_of_lading_no: Text = ""


class ShipmentUpdate(UpdateSchema):
    """Transport details arrive after the goods leave. Quantities and dates are corrected by a void."""

    vessel: Text | None = None
    bill_of_lading_no: Text | None = None


class ShipmentLineRead(Schema):
    colour: str
    size: str
    qty: int
    unit_price: DecimalString | None
    amount: DecimalString | None


class ShipmentWarning(Schema):
    code: Literal["line_above_tolerance"] = "line_above_tolerance"
    colour: str
    size: str
    excess_qty: int


class ShipmentSummary(Schema):
    """Prices and amounts are null for roles that cannot read prices."""

    id: UUID
    shipment_no: str
    order_id: UUID
    date: dt.date
    is_final: bool
    balance_ship_date: dt.date | None
    vessel: str
    bill_of_lading_no: str
    total_qty: int
    currency: str
    amount: DecimalString | None
    voided_at: dt.datetime | None


class ShipmentRead(ShipmentSummary):
    order: OrderReference
    colours: list[str]
    sizes: list[str]
    lines: list[ShipmentLineRead]
    warnings: list[ShipmentWarning]
    receivable_id: UUID | None = Field(description="Null except for admin and finance.")
    created_by_name: str
    voided_by_name: str | None
    void_reason: str | None
    version: int
    allowed_actions: list[ShipmentAction]
