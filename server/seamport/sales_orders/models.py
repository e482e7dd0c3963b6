from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from seamport.core.models import (
    TEXT_ARRAY,
    BomLineRow,
    CompanyRow,
    Record,
    VersionedRecord,
    build_enum_type,
    build_search_indexes,
)


class OrderStage(StrEnum):
    DRAFT = "draft"
    PENDING_APPROVAL = "pending_approval"
    CONFIRMED = "confirmed"
    IN_PRODUCTION = "in_production"
    SHIPPED = "shipped"
    CLOSED = "closed"
    CANCELLED = "cancelled"


# Orders that need materials and can be at risk.
OPEN_STAGES = frozenset({OrderStage.CONFIRMED, OrderStage.IN_PRODUCTION})
# Orders that count as booked sales.
BOOKED_STAGES = OPEN_STAGES | {OrderStage.SHIPPED, OrderStage.CLOSED}
# Read-only orders.
ENDED_STAGES = frozenset({OrderStage.CLOSED, OrderStage.CANCELLED})


class PaymentMethod(StrEnum):
    TT = "tt"
    LC = "lc"


class SalesOrder(VersionedRecord, table=True):
    __tablename__ = "sales_orders"
    __table_args__ = (
        UniqueConstraint("company_id", "order_no"),
        Index(None, "company_id", "stage", "ship_date", postgresql_include=["total_qty"]),
        Index(None, "company_id", "ship_date", "order_no"),
        Index(
            "ix_sales_orders_unended",
            "company_id",
            "ship_date",
            "order_no",
            postgresql_where=text("stage NOT IN ('closed', 'cancelled')"),
        ),
        *build_search_indexes(__tablename__, "order_no", "customer_po_no"),
    )

    order_no: str
    stage: OrderStage = Field(default=OrderStage.DRAFT, sa_type=build_enum_type(OrderStage))
    customer_id: UUID = Field(foreign_key="parties.id", index=True)
    sample_id: UUID | None = Field(default=None, foreign_key="samples.id", index=True)
    owner_id: UUID = Field(foreign_key="users.id")
    repeat_of_id: UUID | None = Field(default=None, foreign_key="sales_orders.id")
    skip_sample_approvals: bool = False
    customer_po_no: str = ""
    currency: str
    exchange_rate: Decimal
    order_date: date
    ship_date: date
    # Set by a partial shipment; follow-up and alerts then use it in place of ship_date.
    balance_ship_date: date | None = None
    trade_terms: str = ""
    port_of_loading: str = ""
    port_of_discharge: str = ""
    tolerance_pct: Decimal
    payment_method: PaymentMethod = Field(default=PaymentMethod.TT, sa_type=build_enum_type(PaymentMethod))
    deposit_pct: Decimal = Decimal(0)
    notes: str = ""
    # The axes of the size matrix, in display order.
    colours: list[str] = Field(sa_type=TEXT_ARRAY)
    sizes: list[str] = Field(sa_type=TEXT_ARRAY)
    total_qty: int
    total_amount: Decimal
    base_amount: Decimal
    # The dates on which the order entered each stage, in the company's time zone.
    confirmed_date: date | None = None
    production_date: date | None = None
    shipped_date: date | None = None
    ended_date: date | None = None


class OrderLine(CompanyRow, table=True):
    __tablename__ = "order_lines"
    __table_args__ = (UniqueConstraint("order_id", "colour", "size"),)

    order_id: UUID = Field(foreign_key="sales_orders.id")
    position: int
    colour: str
    size: str
    qty: int
    unit_price: Decimal


class OrderBomLine(BomLineRow, table=True):
    __tablename__ = "order_bom_lines"
    __table_args__ = (
        # Requirements are summed from this index alone.
        Index(
            None,
            "order_id",
            "material_id",
            postgresql_include=["piece_count", "usage_per_piece", "wastage_pct", "position"],
        ),
    )

    order_id: UUID = Field(foreign_key="sales_orders.id")
    # The ordered pieces that this line applies to. Rewritten whenever the order's lines or BOM change,
    # so that requirements are computed without reading order_lines.
    piece_count: int


class AmendmentStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Amendment(Record, table=True):
    """A change to the quantities, prices or ship date of an open order, with the values before and after it."""

    __tablename__ = "amendments"
    __table_args__ = (UniqueConstraint("order_id", "number"),)

    order_id: UUID = Field(foreign_key="sales_orders.id")
    # Counts from 1 within the order.
    number: int
    status: AmendmentStatus = Field(default=AmendmentStatus.PENDING, sa_type=build_enum_type(AmendmentStatus))
    reason: str
    old_ship_date: date
    new_ship_date: date
    # Both hold every line of the order, as serialised OrderLineInput values.
    old_lines: list[dict[str, Any]] = Field(sa_type=JSONB)
    new_lines: list[dict[str, Any]] = Field(sa_type=JSONB)
    new_colours: list[str] = Field(sa_type=TEXT_ARRAY)
    new_sizes: list[str] = Field(sa_type=TEXT_ARRAY)
