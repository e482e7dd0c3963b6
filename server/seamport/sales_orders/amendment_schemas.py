from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from seamport.approvals.schemas import ApprovalSummary
from seamport.core.decimals import DecimalString
from seamport.core.schemas import BusinessDate, CreateSchema, RequiredLongText, Schema
from seamport.sales_orders.models import AmendmentStatus
from seamport.sales_orders.schemas import MatrixAxis, OrderLines


class AmendmentCreate(CreateSchema):
    version: int = Field(description="The version of the order that was read.")
    reason: RequiredLongText
    lines: OrderLines | None = Field(default=None, description="Every line of the amended order.")
    ship_date: BusinessDate | None = None
    colours: MatrixAxis | None = None
    sizes: MatrixAxis | None = None


class AmendmentLineChange(Schema):
    """A cell whose quantity or price changed. Where the cell is not ordered, the quantity is 0 and the price null."""

    colour: str
    size: str
    old_qty: int
    new_qty: int
    old_unit_price: DecimalString | None
    new_unit_price: DecimalString | None


class AmendmentRead(Schema):
    """Prices and amounts are null for roles that cannot read prices."""

    id: UUID
    order_id: UUID
    number: int
    status: AmendmentStatus
    reason: str
    created_at: datetime
    created_by_name: str
    currency: str
    old_ship_date: date
    new_ship_date: date
    old_total_qty: int
    new_total_qty: int
    old_total_amount: DecimalString | None
    new_total_amount: DecimalString | None
    line_changes: list[AmendmentLineChange]
    approval: ApprovalSummary | None
