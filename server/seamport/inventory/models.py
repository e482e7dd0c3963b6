import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import CompanyRow, Record, build_enum_type


class MovementType(StrEnum):
    RECEIVE = "receive"
    ISSUE = "issue"
    RETURN = "return"
    ADJUST = "adjust"


class StockBalance(CompanyRow, table=True):
    """The sums of a material's movements. A material without movements has no row."""

    __tablename__ = "stock_balances"
    __table_args__ = (CheckConstraint("on_hand >= 0", "on_hand"), CheckConstraint("stock_value >= 0", "stock_value"))

    material_id: UUID = Field(foreign_key="materials.id", unique=True)
    on_hand: Decimal = ZERO
    stock_value: Decimal = ZERO
    # stock_value / on_hand, keeping the last value at zero stock.
    avg_cost: Decimal = ZERO


class StockMovement(Record, table=True):
    """Append-only. `qty` and `value` are signed changes of the balance; a reversal repeats the `type` it reverses."""

    __tablename__ = "stock_movements"
    __table_args__ = (Index(None, "order_id", "material_id"), Index(None, "company_id", "date"))

    material_id: UUID = Field(foreign_key="materials.id", index=True)
    type: MovementType = Field(sa_type=build_enum_type(MovementType))
    date: dt.date
    qty: Decimal
    unit_cost: Decimal
    value: Decimal
    # Set on issues to a sales order and returns from it: -sum(qty) is the net issued quantity.
    order_id: UUID | None = Field(default=None, foreign_key="sales_orders.id")
    receipt_id: UUID | None = Field(default=None, foreign_key="purchase_receipts.id", index=True)
    reversal_of_id: UUID | None = Field(default=None, foreign_key="stock_movements.id", unique=True)
    reason: str = ""
