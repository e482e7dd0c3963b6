import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import VersionedRecord, VoidableRecord, build_enum_type, build_search_indexes


class TradeDocType(StrEnum):
    INVOICE = "invoice"
    PACKING_LIST = "packing_list"


class TradeDoc(VersionedRecord, VoidableRecord, table=True):
    """A commercial invoice, or a packing list of one."""

    __tablename__ = "trade_docs"
    __table_args__ = (
        UniqueConstraint("company_id", "doc_no"),
        Index(None, "company_id", "created_at"),
        *build_search_indexes(__tablename__, "doc_no"),
        CheckConstraint("(type = 'packing_list') = (invoice_id IS NOT NULL)", name="packing_list_has_invoice"),
    )

    type: TradeDocType = Field(sa_type=build_enum_type(TradeDocType))
    doc_no: str
    order_id: UUID = Field(foreign_key="sales_orders.id", index=True)
    date: dt.date
    notes: str
    # InvoiceLine or CartonRange objects, according to type.
    lines: list[dict[str, Any]] = Field(sa_type=JSONB)
    total_qty: int
    # Rewritten whenever an invoice or one of its packing lists changes, so that lists need not load lines.
    has_mismatch: bool = False

    # Invoice columns. A packing list prints those of its invoice, so the two cannot disagree.
    shipment_id: UUID | None = Field(default=None, foreign_key="shipments.id")
    total_amount: Decimal = ZERO
    consignee: str = ""
    lc_no: str = ""
    trade_terms: str = ""
    port_of_loading: str = ""
    port_of_discharge: str = ""
    vessel: str = ""
    shipping_marks: str = ""
    description: str = ""
    composition: str = ""
    hs_code: str = ""
    origin: str = ""

    # Packing list columns.
    invoice_id: UUID | None = Field(default=None, foreign_key="trade_docs.id", index=True)
    cartons: int = 0
    net_kg: Decimal = ZERO
    gross_kg: Decimal = ZERO
    cbm: Decimal = ZERO
