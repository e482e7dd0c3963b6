import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamport.core.decimals import DecimalString, Percentage, PositiveAmount
from seamport.core.pagination import ListQuery
from seamport.core.schemas import (
    BusinessDate,
    CreateSchema,
    Currency,
    LongText,
    RequiredText,
    Schema,
    Text,
    UpdateSchema,
)
from seamport.letters_of_credit.models import LetterOfCreditStatus
from seamport.letters_of_credit.terms import DEFAULT_PRESENTATION_DAYS

PresentationDays = Annotated[int, Field(ge=1, le=365)]


class LetterOfCreditAction(StrEnum):
    EDIT = "edit"
    PRESENT = "present"
    PAY = "pay"
    REVERT = "revert"


class LetterOfCreditWarning(StrEnum):
    SHIP_DATE_TOO_LATE = "ship_date_too_late"
    CURRENCY_DIFFERS = "currency_differs"
    AMOUNT_EXCEEDED = "amount_exceeded"


class LetterOfCreditCreate(CreateSchema):
    lc_no: RequiredText
    order_id: UUID
    amount: PositiveAmount
    currency: Currency
    latest_ship_date: BusinessDate
    expiry: BusinessDate
    presentation_days: PresentationDays = DEFAULT_PRESENTATION_DAYS
    tolerance_pct: Percentage = Decimal(0)
    issuing_bank: Text = ""
    received_date: BusinessDate | None = None
    notes: LongText = ""


class LetterOfCreditUpdate(UpdateSchema):
    lc_no: RequiredText | None = None
    order_id: UUID | None = None
    amount: PositiveAmount | None = None
    currency: Currency | None = None
    latest_ship_date: BusinessDate | None = None
    expiry: BusinessDate | None = None
    presentation_days: PresentationDays | None = None
    tolerance_pct: Percentage | None = None
    issuing_bank: Text | None = None
    received_date: BusinessDate | None = None
    notes: LongText | None = None


class LetterOfCreditStatusRequest(Schema):
    date: BusinessDate | None = None


class LetterOfCreditQuery(ListQuery):
    status: LetterOfCreditStatus | None = None
    order_id: UUID | None = None


class LetterOfCreditRead(Schema):
    id: UUID
    version: int
    lc_no: str
    status: LetterOfCreditStatus
    amount: DecimalString
    currency: str
    tolerance_pct: DecimalString
    issuing_bank: str
    received_date: dt.date
    latest_ship_date: dt.date
    expiry: dt.date
    presentation_days: int
    presented_date: dt.date | None
    paid_date: dt.date | None
    notes: str
    order_id: UUID
    order_no: str
    customer_name: str
    order_currency: str
    order_ship_date: dt.date = Field(description="The date on which the last of the order's goods leave, or left.")
    shipment_date: dt.date | None = Field(description="The date of the order's most recent shipment.")
    presentation_deadline: dt.date = Field(description="Counted from latestShipDate while shipmentDate is null.")
    invoiced_amount: DecimalString = Field(description="The total of the order's invoices, in orderCurrency.")
    warnings: list[LetterOfCreditWarning]
    allowed_actions: list[LetterOfCreditAction]
