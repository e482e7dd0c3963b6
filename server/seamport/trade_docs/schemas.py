import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from seamport.core.decimals import DecimalString, Price
from seamport.core.pagination import ListQuery
from seamport.core.schemas import (
    BusinessDate,
    CreateSchema,
    LongText,
    PositivePieces,
    RequiredText,
    Schema,
    Text,
    UpdateSchema,
)
from seamport.trade_docs.models import TradeDocType

MAX_LINES = 2000
MAX_CARTONS_PER_RANGE = 100_000

WeightKg = Annotated[DecimalString, Field(gt=0, lt=10_000, decimal_places=4)]
LengthCm = Annotated[DecimalString, Field(gt=0, lt=1_000, decimal_places=4)]


class TradeDocAction(StrEnum):
    EDIT = "edit"
    VOID = "void"
    SHARE = "share"
    EMAIL = "email"
    CREATE_PACKING_LIST = "create_packing_list"


class CartonItem(Schema):
    colour: RequiredText
    size: RequiredText
    qty: PositivePieces


class InvoiceLine(CartonItem):
    unit_price: Price


class CartonRange(Schema):
    """Identical cartons. Every field except cartonCount describes one carton."""

    carton_count: int = Field(gt=0, le=MAX_CARTONS_PER_RANGE)
    net_kg: WeightKg
    gross_kg: WeightKg
    length_cm: LengthCm
    width_cm: LengthCm
    height_cm: LengthCm
    contents: list[CartonItem] = Field(min_length=1, max_length=MAX_LINES)


InvoiceLines = Annotated[list[InvoiceLine], Field(min_length=1, max_length=MAX_LINES)]
CartonRanges = Annotated[list[CartonRange], Field(min_length=1, max_length=MAX_LINES)]


class InvoiceHeader(Schema):
    consignee: str
    lc_no: str
    trade_terms: str
    port_of_loading: str
    port_of_discharge: str
    vessel: str
    shipping_marks: str
    description: str
    composition: str
    hs_code: str
    origin: str


class InvoiceHeaderInput(Schema):
    consignee: LongText | None = None
    lc_no: Text | None = None
    trade_terms: Text | None = None
    port_of_loading: Text | None = None
    port_of_discharge: Text | None = None
    vessel: Text | None = None
    shipping_marks: LongText | None = None
    description: LongText | None = None
    composition: Text | None = None
    hs_code: Text | None = None
    origin: Text | None = None


class InvoiceCreate(CreateSchema, InvoiceHeaderInput):
    """An omitted header field takes its value from the order's invoice draft."""

    type: Literal[TradeDocType.INVOICE]
    order_id: UUID
    shipment_id: UUID | None = None
    date: BusinessDate | None = None
    notes: LongText = ""
    lines: InvoiceLines


class PackingListCreate(CreateSchema):
    type: Literal[TradeDocType.PACKING_LIST]
    order_id: UUID
    invoice_id: UUID
    date: BusinessDate | None = None
    notes: LongText = ""
    lines: CartonRanges


class TradeDocUpdate(UpdateSchema, InvoiceHeaderInput):
    """The header fields apply only to an invoice, and lines must have the shape of the document's type."""

    date: BusinessDate | None = None
    notes: LongText | None = None
    lines: InvoiceLines | CartonRanges | None = None


class TradeDocQuery(ListQuery):
    type: TradeDocType | None = None
    order_id: UUID | None = None
    has_mismatch: bool | None = None


class InvoiceDraftQuery(Schema):
    shipment_id: UUID | None = None


class InvoiceDraftLine(Schema):
    colour: str
    size: str
    qty: int
    unit_price: DecimalString


class InvoiceDraft(InvoiceHeader):
    """The prefilled values of a new invoice. lines has every cell of the order, some with qty 0."""

    order_no: str
    customer_name: str
    currency: str
    colours: list[str]
    sizes: list[str]
    date: dt.date
    lines: list[InvoiceDraftLine]


class TradeDocReference(Schema):
    id: UUID
    doc_no: str


class MismatchedCell(Schema):
    colour: str
    size: str
    invoiced_qty: int
    packed_qty: int


class TradeDocMismatch(Schema):
    invoice: TradeDocReference
    packing_list: TradeDocReference
    cells: list[MismatchedCell]


class TradeDocSummary(Schema):
    id: UUID
    type: TradeDocType
    doc_no: str
    date: dt.date
    order_id: UUID
    order_no: str
    customer_name: str
    invoice_id: UUID | None
    shipment_id: UUID | None
    currency: str
    total_qty: int
    total_amount: DecimalString
    cartons: int
    net_kg: DecimalString
    gross_kg: DecimalString
    cbm: DecimalString
    has_mismatch: bool
    voided_at: dt.datetime | None


class TradeDocDetail(TradeDocSummary):
    version: int
    notes: str
    void_reason: str | None
    customer_email: str | None
    colours: list[str] = Field(description="The order's colours, followed by any others on the document.")
    sizes: list[str] = Field(description="The order's sizes, followed by any others on the document.")
    mismatch: TradeDocMismatch | None
    allowed_actions: list[TradeDocAction]


class InvoiceRead(TradeDocDetail, InvoiceHeader):
    type: Literal[TradeDocType.INVOICE]
    lines: list[InvoiceLine]
    packing_lists: list[TradeDocReference]


class PackingListRead(TradeDocDetail):
    type: Literal[TradeDocType.PACKING_LIST]
    lines: list[CartonRange]
    invoice: TradeDocReference


TradeDocCreate = Annotated[InvoiceCreate | PackingListCreate, Field(discriminator="type")]
TradeDocRead = Annotated[InvoiceRead | PackingListRead, Field(discriminator="type")]
