import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import CompanyRow, Record, build_enum_type, build_search_indexes


class MovementType(StrEnum):
    RECEIVE = "receive"
    ISSUE = "issue"
    RETURN = "return"
    ADJUST = "adjust"


class StockBalance(CompanyRow, table=True):
    """The sums of a material's movements. A material that was never posted to has no row."""

    __tablename__ = "stock_balances"
    __table_args__ = (CheckConstraint("on_hand >= 0", "on_hand"), CheckConstraint("stock_value >= 0", "stock_value"))

    material_id: UUID = Field(foreign_key="materials.id", unique=True)
    on_hand: Decimal = ZERO
    stock_value: Decimal = ZERO
    # stock_value / on_hand, keeping the last value at zero stock.
    avg_cost: Decimal = ZERO
    # Set when the low-stock alert is raised, and cleared when on_hand reaches the safety stock again.
    low_stock_alerted: bool = False


class StockMovement(Record, table=True):
    """Append-only. `qty` and `value` are signed changes of the balance; a reversal repeats the `type` it reverses."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "material_id", "sequence"),
        Index(None, "material_id", "date"),
        Index(None, "order_id", "material_id", postgresql_include=["qty", "value"]),
        Index(None, "company_id", "date"),
        Index(None, "company_id", "sequence"),
        Index(None, "company_id", "type", "sequence"),
        *build_search_indexes(__tablename__, "reason"),
    )

    # Posting order. Valuation and the running balance follow it; `date` only places the movement in reports.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    material_id: UUID = Field(foreign_key="materials.id")
    type: MovementType = Field(sa_type=build_enum_type(MovementType))
    date: dt.date
    qty: Decimal
    unit_cost: Decimal
    value: Decimal
    on_hand_after: Decimal
    # Set on issues to a sales order and returns from it: -sum(qty) is the net issued quantity.
    order_id: UUID | None = Field(default=None, foreign_key="sales_orders.id")
    receipt_id: UUID | None = Field(default=None, foreign_key="purchase_receipts.id", index=True)
    reversal_of_id: UUID | None = Field(default=None, foreign_key="stock_movements.id", unique=True)
    # Shared by the issues of one multi-material request. It is the id of the first of them.
    batch_id: UUID | None = Field(default=None, index=True)
    reason: str = ""
