from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from seamport.approvals.schemas import ApprovalSummary
from seamport.core.decimals import ZERO, DecimalString, ExchangeRate, Percentage, Price
from seamport.core.schemas import (
    BusinessDate,
    CreateSchema,
    Currency,
    LongText,
    NamedReference,
    PositivePieces,
    RequiredText,
    Schema,
    Text,
    UpdateSchema,
)
from seamport.sales_orders.models import OrderStage, PaymentMethod
from seamport.samples.schemas import BomInput, BomLineRead

MAX_ORDER_LINES = 2000
DEFAULT_TOLERANCE_PCT = Decimal(3)


class OrderAction(StrEnum):
    EDIT = "edit"
    EDIT_DETAILS = "edit_details"
    EDIT_BOM = "edit_bom"
    SUBMIT = "submit"
    WITHDRAW = "withdraw"
    AMEND = "amend"
    START_PRODUCTION = "start_production"
    RECORD_SHIPMENT = "record_shipment"
    MARK_SHIPPED = "mark_shipped"
    CLOSE = "close"
    CANCEL = "cancel"
    REPEAT = "repeat"


class OrderLineInput(Schema):
    colour: RequiredText
    size: RequiredText
    qty: PositivePieces
    unit_price: Price


def reject_duplicate_cells(lines: list[OrderLineInput]) -> list[OrderLineInput]:
    cells = set()
    for line in lines:
        if (line.colour, line.size) in cells:
            raise PydanticCustomError(
                "duplicate_line",
                "Colour {colour} and size {size} appear in more than one line",
                {"colour": line.colour, "size": line.size},
            )
        cells.add((line.colour, line.size))
    return lines


OrderLines = Annotated[
    list[OrderLineInput], Field(min_length=1, max_length=MAX_ORDER_LINES), AfterValidator(reject_duplicate_cells)
]
MatrixAxis = Annotated[
    list[RequiredText],
    Field(max_length=MAX_ORDER_LINES, description="Display order. Defaults to the sample's, then that of `lines`."),
]


class OrderCreate(CreateSchema):
    customer_id: UUID
    sample_id: UUID | None = None
    owner_id: UUID | None = Field(default=None, description="Defaults to the signed-in user.")
    repeat_of_id: UUID | None = None
    skip_sample_approvals: bool = False
    customer_po_no: Text = ""
    currency: Currency
    exchange_rate: ExchangeRate | None = None
    order_date: BusinessDate | None = Field(default=None, description="Defaults to today.")
    ship_date: BusinessDate
    trade_terms: Text = ""
    port_of_loading: Text = ""
    port_of_discharge: Text = ""
    tolerance_pct: Percentage = DEFAULT_TOLERANCE_PCT
    payment_method: PaymentMethod = PaymentMethod.TT
    deposit_pct: Percentage = ZERO
    notes: LongText = ""
    colours: MatrixAxis | None = None
    sizes: MatrixAxis | None = None
    lines: OrderLines


class OrderUpdate(UpdateSchema):
    """A draft accepts every field. After that: owner, customer PO number, ports, notes and, until shipped, `bom`."""

    clearable_fields = frozenset({"sample_id", "exchange_rate"})

    customer_id: UUID | None = None
    sample_id: UUID | None = None
    owner_id: UUID | None = None
    skip_sample_approvals: bool | None = None
    customer_po_no: Text | None = None
    currency: Currency | None = None
    exchange_rate: ExchangeRate | None = None
    order_date: BusinessDate | None = None
    ship_date: BusinessDate | None = None
    trade_terms: Text | None = None
    port_of_loading: Text | None = None
    port_of_discharge: Text | None = None
    tolerance_pct: Percentage | None = None
    payment_method: PaymentMethod | None = None
    deposit_pct: Percentage | None = None
    notes: LongText | None = None
    colours: MatrixAxis | None = None
    sizes: MatrixAxis | None = None
    lines: OrderLines | None = None
    bom: BomInput | None = None


class OrderAdvance(Schema):
    to_stage: OrderStage
    reason: LongText | None = Field(default=None, description="Required when cancelling.")


class OrderReference(Schema):
    """What another module shows of an order that it refers to. It holds no prices."""

    id: UUID
    order_no: str
    stage: OrderStage
    customer_name: str
    style_no: str | None
    style_name: str | None
    cover_photo_id: UUID | None
    ship_date: date
    total_qty: int


class OrderLineRead(Schema):
    colour: str
    size: str
    qty: int
    unit_price: DecimalString | None
    shipped_qty: int


class OrderRead(OrderReference):
    """Prices, amounts and `depositPct` are null for roles that cannot read prices."""

    version: int
    customer_id: UUID
    customer: NamedReference
    sample_id: UUID | None
    owner_id: UUID
    owner: NamedReference
    repeat_of_id: UUID | None
    repeat_of_order_no: str | None
    skip_sample_approvals: bool
    customer_po_no: str
    currency: str
    exchange_rate: DecimalString
    order_date: date
    balance_ship_date: date | None
    trade_terms: str
    port_of_loading: str
    port_of_discharge: str
    tolerance_pct: DecimalString
    payment_method: PaymentMethod
    deposit_pct: DecimalString | None
    notes: str
    colours: list[str]
    sizes: list[str]
    lines: list[OrderLineRead]
    bom: list[BomLineRead]
    shipped_qty: int
    max_shippable_qty: int
    total_amount: DecimalString | None
    base_amount: DecimalString | None
    created_at: datetime
    confirmed_date: date | None
    production_date: date | None
    shipped_date: date | None
    ended_date: date | None
    approval: ApprovalSummary | None
    amendment_count: int
    pending_amendment_id: UUID | None
    allowed_actions: list[OrderAction]
