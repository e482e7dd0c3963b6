import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamport.approvals.schemas import ApprovalSummary
from seamport.base_data.models import MaterialKind
from seamport.core.decimals import DecimalString, ExchangeRate, PositiveQuantity, Price
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, Currency, LongText, Schema, Text, UpdateSchema
from seamport.purchasing.models import PurchaseOrderStatus
from seamport.sales_orders.models import OrderStage

MAX_LINES = 500
MAX_LINKED_ORDERS = 500


class MaterialQuantity(Schema):
    material_id: UUID
    qty: PositiveQuantity


class PurchaseOrderLineInput(MaterialQuantity):
    price: Price


PurchaseOrderLines = Annotated[list[PurchaseOrderLineInput], Field(min_length=1, max_length=MAX_LINES)]
LinkedOrderIds = Annotated[list[UUID], Field(max_length=MAX_LINKED_ORDERS)]


class PurchaseOrderCreate(CreateSchema):
    supplier_id: UUID
    order_ids: LinkedOrderIds = Field(default_factory=list)
    currency: Currency | None = Field(default=None, description="Defaults to the supplier's currency.")
    exchange_rate: ExchangeRate | None = None
    expected_date: BusinessDate | None = Field(
        default=None, description="Defaults to the linked orders' earliest planned fabric_received, not before today."
    )
    notes: LongText = ""
    lines: PurchaseOrderLines


class PurchaseOrderUpdate(UpdateSchema):
    """A draft accepts every field; a placed purchase order only `expectedDate` and `notes`."""

    clearable_fields = frozenset({"expected_date"})

    supplier_id: UUID | None = None
    order_ids: LinkedOrderIds | None = None
    currency: Currency | None = None
    exchange_rate: ExchangeRate | None = None
    expected_date: BusinessDate | None = None
    notes: LongText | None = None
    lines: PurchaseOrderLines | None = None


class PurchaseOrderActionRequest(Schema):
    reason: LongText | None = None


class PurchaseReceiptCreate(CreateSchema):
    date: BusinessDate | None = Field(default=None, description="Defaults to today; must not be in the future.")
    note: LongText = ""
    lines: list[MaterialQuantity] = Field(min_length=1, max_length=MAX_LINES)


class SuggestedLineInput(MaterialQuantity):
    supplier_id: UUID | None = Field(default=None, description="Defaults to the material's supplier.")


class SuggestedPurchaseCreate(CreateSchema):
    lines: list[SuggestedLineInput] = Field(min_length=1, max_length=MAX_LINES)
    order_id: UUID | None = Field(default=None, description="Link this order instead of every order that is short.")


class PurchaseOrderQuery(ListQuery):
    status: list[PurchaseOrderStatus] = Field(default_factory=list)
    supplier_id: UUID | None = None
    order_id: UUID | None = None
    material_id: UUID | None = None
    overdue: bool = False


class SuggestionQuery(Schema):
    search: Text = ""


class PurchaseOrderAction(StrEnum):
    EDIT = "edit"
    SUBMIT = "submit"
    WITHDRAW = "withdraw"
    RESCHEDULE = "reschedule"
    RECEIVE = "receive"
    REVERSE_RECEIPT = "reverse_receipt"
    CLOSE = "close"
    CANCEL = "cancel"


class PurchaseOrderLineRead(Schema):
    material_id: UUID
    material_code: str
    material_name: str
    unit: str
    qty: DecimalString
    price: DecimalString
    amount: DecimalString
    received_qty: DecimalString
    unreceived_qty: DecimalString
    receivable_qty: DecimalString = Field(description="unreceivedQty plus the over-receipt allowance.")


class LinkedOrderRead(Schema):
    id: UUID
    order_no: str
    customer_name: str
    stage: OrderStage
    ship_date: dt.date


class PurchaseOrderSummary(Schema):
    id: UUID
    po_no: str
    status: PurchaseOrderStatus
    is_closed_short: bool
    supplier_id: UUID
    supplier_name: str
    currency: str
    exchange_rate: DecimalString
    total_amount: DecimalString
    base_amount: DecimalString
    ordered_date: dt.date | None
    expected_date: dt.date | None
    overdue_days: int = Field(description="Days past expectedDate while goods are outstanding, otherwise 0.")
    received_pct: int = Field(description="The mean received share of the lines.")
    lines: list[PurchaseOrderLineRead]
    order_ids: list[UUID]
    orders: list[LinkedOrderRead]
    created_at: dt.datetime
    version: int


class PurchaseReceiptLineRead(Schema):
    material_id: UUID
    material_name: str
    unit: str
    qty: DecimalString


class PurchaseReceiptRead(Schema):
    id: UUID
    date: dt.date
    amount: DecimalString
    note: str
    created_by_name: str
    voided_at: dt.datetime | None
    void_reason: str | None
    lines: list[PurchaseReceiptLineRead]


class PurchaseOrderRead(PurchaseOrderSummary):
    notes: str
    end_reason: str
    created_by_name: str
    needs_approval: bool = Field(description="Whether the total is above the approval threshold.")
    approval: ApprovalSummary | None
    receipts: list[PurchaseReceiptRead]
    allowed_actions: list[PurchaseOrderAction]


class PurchaseOrderBatch(Schema):
    items: list[PurchaseOrderRead]


class SuggestionOrderRead(Schema):
    order_id: UUID
    order_no: str
    remaining_qty: DecimalString


class PurchaseSuggestionRead(Schema):
    material_id: UUID
    code: str
    name: str
    kind: MaterialKind
    unit: str
    supplier_id: UUID | None
    supplier_name: str | None
    price: DecimalString = Field(description="The unit price that a draft would take, in the base currency.")
    required_qty: DecimalString = Field(description="The unissued requirement of open orders, with wastage.")
    safety_stock: DecimalString
    on_hand: DecimalString
    on_order: DecimalString
    unplaced_qty: DecimalString = Field(description="The part of onOrder that no supplier has been sent yet.")
    suggested_qty: DecimalString
    orders: list[SuggestionOrderRead]


class ReadinessStatus(StrEnum):
    """The least certain source that the requirement without wastage depends on."""

    READY = "ready"
    ON_ORDER = "on_order"
    NOT_PLACED = "not_placed"
    SHORT = "short"


class OrderMaterialRead(Schema):
    """Quantities include wastage. An order that is not open draws on nothing, so it has no status or shortage."""

    material_id: UUID
    code: str
    name: str
    kind: MaterialKind
    unit: str
    supplier_id: UUID | None = Field(description="The default supplier, unless it is archived.")
    status: ReadinessStatus | None
    required_qty: DecimalString
    issued_qty: DecimalString
    stock_qty: DecimalString
    placed_qty: DecimalString
    unplaced_qty: DecimalString
    shortage_qty: DecimalString
    purchase_qty: DecimalString = Field(description="shortageQty rounded up to whole units.")


class OrderMaterialsAction(StrEnum):
    PURCHASE_SHORTAGE = "purchase_shortage"
    CREATE_PURCHASE_ORDER = "create_purchase_order"
    ISSUE = "issue"
    RETURN = "return"


class OrderMaterialsRead(Schema):
    materials: list[OrderMaterialRead]
    purchase_orders: list[PurchaseOrderSummary]
    allowed_actions: list[OrderMaterialsAction]
