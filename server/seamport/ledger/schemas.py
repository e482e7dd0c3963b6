import datetime as dt
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from seamport.core.decimals import ZERO, Amount, DecimalString, ExchangeRate, PositiveAmount
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, Currency, LongText, Schema, Text
from seamport.ledger.ageing import AgeingBucketCode
from seamport.ledger.models import CashCategory, EntryKind

MAX_ALLOCATIONS = 500


class EntryStatus(StrEnum):
    OPEN = "open"
    OVERDUE = "overdue"
    SETTLED = "settled"
    WRITTEN_OFF = "written_off"
    VOIDED = "voided"


class EntryAction(StrEnum):
    PAY = "pay"
    WRITE_OFF = "write_off"
    REVERSE_WRITE_OFF = "reverse_write_off"
    ALLOCATE = "allocate"
    MOVE_DEPOSIT = "move_deposit"
    REFUND = "refund"
    VOID = "void"


class AllocationInput(Schema):
    entry_id: UUID
    amount: PositiveAmount


class LedgerEntryCreate(CreateSchema):
    kind: EntryKind
    amount: PositiveAmount
    currency: Currency
    exchange_rate: ExchangeRate | None = None
    date: BusinessDate | None = None
    due_date: BusinessDate | None = None
    party_id: UUID | None = None
    order_id: UUID | None = None
    purchase_order_id: UUID | None = None
    category: CashCategory | None = None
    bank_charge: Amount = ZERO
    allocations: list[AllocationInput] | None = Field(
        default=None,
        max_length=MAX_ALLOCATIONS,
        description="If omitted, a payment settles its party's or its document's open entries, oldest first. "
        "An empty list leaves it unallocated. A refund is allocated to the payment that it returns.",
    )
    note: LongText = ""


class AllocateRequest(Schema):
    # The open amount that the client read. A stale value gets 409, so a repeated request has no second effect.
    expected_open_amount: Amount
    allocations: list[AllocationInput] = Field(min_length=1, max_length=MAX_ALLOCATIONS)


class MoveDepositRequest(Schema):
    """Names the sales order or purchase order that takes the deposit. With neither, it belongs to no document."""

    order_id: UUID | None = None
    purchase_order_id: UUID | None = None


class LedgerEntryQuery(ListQuery):
    kind: EntryKind | None = None
    order_id: UUID | None = None
    purchase_order_id: UUID | None = None
    party_id: UUID | None = None
    currency: Currency | None = None
    status: EntryStatus | None = Field(default=None, description="`open` includes `overdue`.")
    bucket: AgeingBucketCode | None = None


class LedgerEntryRow(Schema):
    id: UUID
    entry_no: str
    kind: EntryKind
    category: CashCategory | None
    status: EntryStatus
    date: dt.date
    due_date: dt.date
    overdue_days: int
    note: str
    party_id: UUID | None
    party_name: str | None
    order_id: UUID | None
    order_no: str | None
    purchase_order_id: UUID | None
    po_no: str | None
    shipment_id: UUID | None
    receipt_id: UUID | None
    cost_item_id: UUID | None
    payroll_run_id: UUID | None
    currency: str
    exchange_rate: DecimalString
    amount: DecimalString
    base_amount: DecimalString
    bank_charge: DecimalString
    settled_amount: DecimalString
    exchange_gain: DecimalString
    written_off_amount: DecimalString
    open_amount: DecimalString
    voided_at: dt.datetime | None


class AllocationRead(Schema):
    """An allocation as one of its two entries sees it. `entry_id` is the other one."""

    id: UUID
    entry_id: UUID
    entry_no: str
    kind: EntryKind
    date: dt.date
    amount: DecimalString
    exchange_gain: DecimalString
    voided_at: dt.datetime | None


class DepositRead(Schema):
    order_id: UUID | None
    purchase_order_id: UUID | None
    document_no: str
    amount: DecimalString


class LedgerEntryRead(LedgerEntryRow):
    shipment_no: str | None
    created_by_name: str
    written_off_date: dt.date | None
    write_off_reason: str | None
    void_reason: str | None
    allocations: list[AllocationRead]
    deposits: list[DepositRead]
    allowed_actions: list[EntryAction]


class PartyBalanceQuery(Schema):
    kind: Literal[EntryKind.RECEIVABLE, EntryKind.PAYABLE]
    search: Text = ""


class PartyBalance(Schema):
    """What one party owes, or is owed, in one currency."""

    party_id: UUID | None
    party_name: str | None
    currency: str
    entry_count: int
    open_amount: DecimalString
    overdue_amount: DecimalString
    # Deposits and other payments that are not allocated yet.
    unallocated_amount: DecimalString


class PartyBalanceList(Schema):
    items: list[PartyBalance]
    open_base_amount: DecimalString
    overdue_base_amount: DecimalString


class CashBookQuery(ListQuery):
    currency: Currency
    kind: Literal[EntryKind.CASH_IN, EntryKind.CASH_OUT] | None = None
    category: CashCategory | None = None


class CashBookRow(LedgerEntryRow):
    # The balance in the entry's currency after it, whatever the filters.
    balance: DecimalString


class CashBalance(Schema):
    currency: str
    balance: DecimalString
    month_in_amount: DecimalString
    month_out_amount: DecimalString


class CashBalanceList(Schema):
    items: list[CashBalance]
