from datetime import date
from uuid import UUID

from pydantic import Field

from seamport.base_data.models import MaterialKind, PartyType
from seamport.core.decimals import DecimalString
from seamport.core.pagination import ListQuery, Page
from seamport.core.schemas import BusinessDate, RequiredText, Schema
from seamport.costing.schemas import CostSheetRead
from seamport.follow_up.models import MilestoneCode
from seamport.follow_up.schemas import MilestoneRead
from seamport.purchasing.models import PurchaseOrderStatus
from seamport.purchasing.schemas import OrderMaterialRead, PurchaseOrderSummary
from seamport.sales_orders.models import OrderStage
from seamport.sales_orders.schemas import OrderReference
from seamport.shipments.schemas import ShipmentSummary
from seamport.tracking.risks import Risk

MAX_SEARCH_RESULTS = 50


class OrderListQuery(ListQuery):
    stage: list[OrderStage] = Field(default=[], description="Repeat it to select a group of stages.")
    customer_id: UUID | None = None
    owner_id: UUID | None = None
    sample_id: UUID | None = None
    ship_date_from: BusinessDate | None = None
    ship_date_to: BusinessDate | None = None
    at_risk: bool = False
    descending: bool = Field(default=False, description="Latest ship date first.")
    include_totals: bool = Field(default=False, description="Add `totals` of all matching orders to the first page.")


class NextStep(Schema):
    code: MilestoneCode
    name: str
    planned_date: date
    due_in_days: int


class OrderListItem(OrderReference):
    version: int
    customer_id: UUID
    sample_id: UUID | None
    owner_id: UUID
    customer_po_no: str
    currency: str
    total_amount: DecimalString | None
    due_date: date = Field(description="The date of the balance after a partial shipment, otherwise the ship date.")
    shipped_date: date | None
    progress_pct: DecimalString
    forecast_ship_date: date
    next_step: NextStep | None
    risks: list[Risk]


class OrderTotals(Schema):
    order_count: int
    total_qty: int


class OrderList(Page[OrderListItem]):
    totals: OrderTotals | None


class PaymentProgress(Schema):
    """In the order's currency."""

    paid_amount: DecimalString
    unpaid_amount: DecimalString = Field(description="Posted as receivable and not yet settled.")
    paid_pct: DecimalString


class OrderTracking(Schema):
    """`payment` and `costSheet` are null for roles that cannot read prices."""

    due_date: date = Field(description="The date of the balance after a partial shipment, otherwise the ship date.")
    forecast_ship_date: date
    delay_days: int
    risks: list[Risk]
    milestones: list[MilestoneRead]
    can_add_milestone: bool
    progress_pct: DecimalString
    finished_qty: int
    shipped_qty: int
    materials: list[OrderMaterialRead]
    ready_material_count: int = Field(description="How many of `materials` are covered by issues and stock.")
    purchase_orders: list[PurchaseOrderSummary]
    shipments: list[ShipmentSummary] = Field(description="Oldest first, including voided shipments.")
    payment: PaymentProgress | None
    cost_sheet: CostSheetRead | None


class SearchQuery(Schema):
    search: RequiredText
    limit: int = Field(default=10, ge=1, le=MAX_SEARCH_RESULTS, description="Per kind of record.")


class OrderMatch(OrderReference):
    customer_po_no: str


class SampleMatch(Schema):
    id: UUID
    style_no: str
    name: str
    cover_photo_id: UUID | None


class PartyMatch(Schema):
    id: UUID
    type: PartyType
    name: str
    country: str
    archived: bool


class PurchaseOrderMatch(Schema):
    id: UUID
    po_no: str
    status: PurchaseOrderStatus
    supplier_name: str


class MaterialMatch(Schema):
    id: UUID
    code: str
    name: str
    kind: MaterialKind
    archived: bool


class SearchResults(Schema):
    orders: list[OrderMatch]
    samples: list[SampleMatch]
    parties: list[PartyMatch]
    purchase_orders: list[PurchaseOrderMatch]
    materials: list[MaterialMatch]
