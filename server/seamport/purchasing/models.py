import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import CompanyRow, VersionedRecord, VoidableRecord, build_enum_type, build_search_indexes


class PurchaseOrderStatus(StrEnum):
    DRAFT = "draft"
    PENDING_APPROVAL = "pending_approval"
    ORDERED = "ordered"
    PARTLY_RECEIVED = "partly_received"
    RECEIVED = "received"
    CANCELLED = "cancelled"


# Purchase orders that the supplier has and has not finished delivering.
PLACED_STATUSES = frozenset({PurchaseOrderStatus.ORDERED, PurchaseOrderStatus.PARTLY_RECEIVED})
# Purchase orders whose unreceived quantity counts as on order. Drafts count, so that nothing is bought twice.
ON_ORDER_STATUSES = PLACED_STATUSES | {PurchaseOrderStatus.DRAFT, PurchaseOrderStatus.PENDING_APPROVAL}


class PurchaseOrder(VersionedRecord, table=True):
    __tablename__ = "purchase_orders"
    __table_args__ = (
        UniqueConstraint("company_id", "po_no"),
        Index(None, "company_id", "status"),
        Index(None, "company_id", "created_at", "po_no"),
        *build_search_indexes(__tablename__, "po_no"),
    )

    po_no: str
    supplier_id: UUID = Field(foreign_key="parties.id", index=True)
    status: PurchaseOrderStatus = Field(default=PurchaseOrderStatus.DRAFT, sa_type=build_enum_type(PurchaseOrderStatus))
    currency: str
    exchange_rate: Decimal
    expected_date: dt.date | None = None
    ordered_date: dt.date | None = None
    notes: str = ""
    total_amount: Decimal
    base_amount: Decimal
    # A purchase order that is closed short has the status RECEIVED.
    is_closed_short: bool = False
    # Why it was cancelled or closed short.
    end_reason: str = ""
    # Shared by the drafts of one from-suggestions request; it is that request's id.
    batch_id: UUID | None = Field(default=None, index=True)


class PurchaseOrderLine(CompanyRow, table=True):
    __tablename__ = "purchase_order_lines"
    __table_args__ = (
        UniqueConstraint("purchase_order_id", "material_id"),
        # On-order quantities are summed from this index alone.
        Index(None, "purchase_order_id", postgresql_include=["material_id", "qty", "received_qty"]),
    )

    purchase_order_id: UUID = Field(foreign_key="purchase_orders.id")
    position: int
    material_id: UUID = Field(foreign_key="materials.id", index=True)
    qty: Decimal
    price: Decimal
    # The sums of the receipt lines that are not reversed.
    received_qty: Decimal = ZERO
    received_amount: Decimal = ZERO
    received_base_amount: Decimal = ZERO


class PurchaseOrderLink(CompanyRow, table=True):
    """Links a purchase order to a sales order that it serves."""

    __tablename__ = "purchase_order_links"
    __table_args__ = (UniqueConstraint("purchase_order_id", "order_id"), Index(None, "order_id", "purchase_order_id"))

    purchase_order_id: UUID = Field(foreign_key="purchase_orders.id")
    order_id: UUID = Field(foreign_key="sales_orders.id")


class PurchaseReceipt(VoidableRecord, table=True):
    __tablename__ = "purchase_receipts"

    purchase_order_id: UUID = Field(foreign_key="purchase_orders.id", index=True)
    date: dt.date
    # In the purchase order's currency.
    amount: Decimal
    note: str = ""


class PurchaseReceiptLine(CompanyRow, table=True):
    __tablename__ = "purchase_receipt_lines"

    receipt_id: UUID = Field(foreign_key="purchase_receipts.id", index=True)
    position: int
    material_id: UUID = Field(foreign_key="materials.id")
    qty: Decimal
    # The payable in the purchase order's currency, and the stock value in the base currency.
    amount: Decimal
    base_amount: Decimal
