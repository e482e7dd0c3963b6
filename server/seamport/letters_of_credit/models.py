from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from seamport.core.models import VersionedRecord, build_enum_type


class LetterOfCreditStatus(StrEnum):
    RECEIVED = "received"
    PRESENTED = "presented"
    PAID = "paid"
    # Never stored: a received credit reads as expired after its expiry, so extending the expiry restores it.
    EXPIRED = "expired"


class LetterOfCredit(VersionedRecord, table=True):
    __tablename__ = "letters_of_credit"
    __table_args__ = (
        Index("uq_letters_of_credit_lc_no", "company_id", text("lower(lc_no)"), unique=True),
        Index(None, "company_id", "status", "expiry"),
    )

    lc_no: str
    order_id: UUID = Field(foreign_key="sales_orders.id", index=True)
    status: LetterOfCreditStatus = Field(
        default=LetterOfCreditStatus.RECEIVED, sa_type=build_enum_type(LetterOfCreditStatus)
    )
    amount: Decimal
    currency: str
    # The percentage by which drawings may exceed amount.
    tolerance_pct: Decimal
    issuing_bank: str
    received_date: date
    latest_ship_date: date
    expiry: date
    presentation_days: int
    presented_date: date | None = None
    paid_date: date | None = None
    notes: str
