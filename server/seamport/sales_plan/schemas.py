from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamport.core.decimals import Amount, DecimalString
from seamport.core.pagination import ListQuery
from seamport.core.schemas import MAX_DATE, MIN_DATE, CreateSchema, Period, Pieces, Schema, UpdateSchema
from seamport.sales_orders.schemas import OrderReference

Year = Annotated[int, Field(ge=MIN_DATE.year, le=MAX_DATE.year)]


class PlanScope(Schema):
    """A customer, a merchandiser or, with neither, the whole company."""

    customer_id: UUID | None = None
    owner_id: UUID | None = None


class PlanGrouping(StrEnum):
    CUSTOMER = "customer"
    OWNER = "owner"


class MonthTarget(Schema):
    period: Period
    amount: Amount
    qty: Pieces | None = None


class SalesTargetCreate(CreateSchema, PlanScope, MonthTarget):
    pass


class SalesTargetUpdate(UpdateSchema):
    clearable_fields = frozenset({"qty"})

    amount: Amount | None = None
    qty: Pieces | None = None


class SalesTargetRead(Schema):
    id: UUID
    period: str
    amount: DecimalString
    qty: int | None
    customer_id: UUID | None
    owner_id: UUID | None
    version: int


class SalesTargetQuery(ListQuery, PlanScope):
    year: Year | None = None


class YearTargets(PlanScope):
    year: Year
    targets: list[MonthTarget] = Field(max_length=12, description="A month that is omitted loses its target.")


class SalesPlanQuery(PlanScope):
    year: Year


class PlanFigures(Schema):
    target_amount: DecimalString
    booked_amount: DecimalString
    shipped_amount: DecimalString
    target_qty: int | None
    booked_qty: int
    shipped_qty: int


class PlanMonth(PlanFigures):
    period: str


class SalesPlanRead(Schema):
    year: int
    scope_name: str | None
    total: PlanFigures
    months: list[PlanMonth]


class PlanBreakdownQuery(Schema):
    year: Year
    group_by: PlanGrouping


class PlanBreakdownItem(PlanFigures):
    id: UUID
    name: str


class PlanBreakdown(Schema):
    items: list[PlanBreakdownItem]


class PlanOrderQuery(ListQuery, PlanScope):
    period: Period


class PlanOrder(OrderReference):
    base_amount: DecimalString
