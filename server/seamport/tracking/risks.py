"""The named causes for which an open order is at risk."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import product
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from seamport.base_data.models import MaterialKind
from seamport.core.decimals import DecimalString
from seamport.core.schemas import Schema
from seamport.follow_up.models import MilestoneCode, MilestoneStatus
from seamport.purchasing.readiness import Shortage
from seamport.sales_orders.formulas import is_within_limit


class LateForecastRisk(Schema):
    code: Literal["forecast_late"] = "forecast_late"
    days: int
    step_code: MilestoneCode
    step_name: str
    step_status: MilestoneStatus
    # Set when the expected date of this purchase order causes the delay.
    purchase_order_id: UUID | None
    po_no: str | None


class CreditDeadlineRisk(Schema):
    code: Literal["lc_ship_date_exceeded"] = "lc_ship_date_exceeded"
    days: int = Field(description="Days by which the forecast is after the letter of credit's latest ship date.")


class ShortageRisk(Schema):
    code: Literal["fabric_short", "trim_short"]
    material_id: UUID
    material_name: str
    shortage_qty: DecimalString = Field(description="Against the requirement without wastage.")
    unit: str


class OverduePurchaseRisk(Schema):
    code: Literal["purchase_order_overdue"] = "purchase_order_overdue"
    days: int
    purchase_order_id: UUID
    po_no: str


class MissingFabricRisk(Schema):
    code: Literal["colour_without_fabric"] = "colour_without_fabric"
    colours: list[str]


Risk = Annotated[
    LateForecastRisk | CreditDeadlineRisk | ShortageRisk | OverduePurchaseRisk | MissingFabricRisk,
    Field(discriminator="code"),
]


def find_credit_risks(forecast_date: date, latest_ship_date: date | None) -> Iterator[CreditDeadlineRisk]:
    if latest_ship_date and forecast_date > latest_ship_date:
        yield CreditDeadlineRisk(days=(forecast_date - latest_ship_date).days)


def find_shortage_risks(shortages: Sequence[Shortage], kinds: Sequence[MaterialKind]) -> Iterator[ShortageRisk]:
    for kind, shortage in product(kinds, shortages):
        if shortage.kind is kind:
            yield ShortageRisk(
                code="fabric_short" if kind is MaterialKind.FABRIC else "trim_short",
                material_id=shortage.material_id,
                material_name=shortage.name,
                shortage_qty=shortage.shortage_qty,
                unit=shortage.unit,
            )


def find_colour_risks(
    ordered_colours: Sequence[str], fabric_colours: Sequence[Sequence[str]]
) -> Iterator[MissingFabricRisk]:
    missing_colours = [
        colour for colour in ordered_colours if not any(is_within_limit(colour, limit) for limit in fabric_colours)
    ]
    if missing_colours:
        yield MissingFabricRisk(colours=missing_colours)
