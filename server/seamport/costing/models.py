import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from seamport.core.models import VoidableRecord, build_enum_type


class CostCategory(StrEnum):
    SUBCONTRACTING = "subcontracting"
    FREIGHT = "freight"
    COMMISSION = "commission"
    TESTING = "testing"
    OTHER = "other"


class CostItem(VoidableRecord, table=True):
    """A cost of a sales order other than material and labour."""

    __tablename__ = "cost_items"
    __table_args__ = (Index(None, "company_id", "date", "id"),)

    order_id: UUID = Field(foreign_key="sales_orders.id", index=True)
    supplier_id: UUID | None = Field(default=None, foreign_key="parties.id")
    category: CostCategory = Field(sa_type=build_enum_type(CostCategory))
    date: dt.date
    currency: str
    exchange_rate: Decimal
    amount: Decimal
    base_amount: Decimal
    note: str = ""
