import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from seamport.core.decimals import ZERO
from seamport.core.models import CompanyRow, VoidableRecord, build_enum_type, build_search_indexes


class EntryKind(StrEnum):
    RECEIVABLE = "receivable"
    PAYABLE = "payable"
    CASH_IN = "cash_in"
    CASH_OUT = "cash_out"


PAYMENT_KINDS = frozenset({EntryKind.CASH_IN, EntryKind.CASH_OUT})


class CashCategory(StrEnum):
    CUSTOMER_PAYMENT = "customer_payment"
    SUPPLIER_PAYMENT = "supplier_payment"
    REFUND = "refund"
    PAYROLL = "payroll"
    TAX_REBATE = "tax_rebate"
    TAX = "tax"
    RENT = "rent"
    UTILITIES = "utilities"
    CURRENCY_EXCHANGE = "currency_exchange"
    OPENING_BALANCE = "opening_balance"
    OTHER = "other"


# Payments in these categories settle other entries. Any other payment has no open amount.
TRADE_CATEGORIES = frozenset({CashCategory.CUSTOMER_PAYMENT, CashCategory.SUPPLIER_PAYMENT, CashCategory.REFUND})


class LedgerEntry(VoidableRecord, table=True):
    """A receivable, a payable or a payment. Amounts are in `currency` unless their name says base."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("company_id", "entry_no"),
        CheckConstraint("amount > 0", "amount"),
        CheckConstraint("open_amount >= 0", "open_amount"),
        CheckConstraint("settled_amount BETWEEN 0 AND amount + bank_charge - written_off_amount", "settled_amount"),
        Index(None, "company_id", "date", "sequence"),
        Index(
            "ix_ledger_entries_payments",
            "company_id",
            "currency",
            "date",
            "sequence",
            postgresql_where=text("kind IN ('cash_in', 'cash_out')"),
        ),
        *build_search_indexes(__tablename__, "entry_no", "note"),
        Index("ix_ledger_entries_open", "company_id", "kind", "due_date", postgresql_where=text("open_amount > 0")),
        Index("ix_ledger_entries_written_off", "company_id", postgresql_where=text("written_off_amount > 0")),
        Index("ix_ledger_entries_voided", "company_id", postgresql_where=text("voided_at IS NOT NULL")),
    )

    # Insertion order, which orders the entries of one date.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    entry_no: str
    kind: EntryKind = Field(sa_type=build_enum_type(EntryKind))
    # Set on payments only.
    category: CashCategory | None = Field(default=None, sa_type=build_enum_type(CashCategory))
    date: dt.date
    # Equal to `date` on a payment.
    due_date: dt.date
    note: str = ""

    party_id: UUID | None = Field(default=None, foreign_key="parties.id", index=True)
    order_id: UUID | None = Field(default=None, foreign_key="sales_orders.id", index=True)
    purchase_order_id: UUID | None = Field(default=None, foreign_key="purchase_orders.id", index=True)
    # The record that posted the entry. All four are null on an entry made by hand.
    shipment_id: UUID | None = Field(default=None, foreign_key="shipments.id", unique=True)
    receipt_id: UUID | None = Field(default=None, foreign_key="purchase_receipts.id", unique=True)
    cost_item_id: UUID | None = Field(default=None, foreign_key="cost_items.id", unique=True)
    payroll_run_id: UUID | None = Field(default=None, foreign_key="payroll_runs.id", index=True)

    currency: str
    exchange_rate: Decimal
    amount: Decimal
    base_amount: Decimal
    bank_charge: Decimal = ZERO
    # The sums of the entry's allocations that are not voided. exchange_gain is in the base currency.
    settled_amount: Decimal = ZERO
    exchange_gain: Decimal = ZERO
    written_off_amount: Decimal = ZERO
    written_off_date: dt.date | None = None
    write_off_reason: str | None = None
    # What is still owed, or on a payment what is still unallocated. Zero once the entry is voided.
    open_amount: Decimal = ZERO
    open_base_amount: Decimal = ZERO


class CashTotal(SQLModel, table=True):
    """The sums of one month's unvoided payments, so that a balance does not read every payment."""

    __tablename__ = "cash_totals"

    company_id: UUID = Field(foreign_key="companies.id", primary_key=True)
    currency: str = Field(primary_key=True)
    period: str = Field(primary_key=True)
    in_amount: Decimal
    out_amount: Decimal


class Allocation(VoidableRecord, table=True):
    """The part of a payment that settles another entry. The other entry of a refund is the payment it returns."""

    __tablename__ = "allocations"
    __table_args__ = (CheckConstraint("amount > 0", "amount"),)

    payment_id: UUID = Field(foreign_key="ledger_entries.id", index=True)
    entry_id: UUID = Field(foreign_key="ledger_entries.id", index=True)
    date: dt.date
    amount: Decimal
    # In the base currency; negative for a loss.
    exchange_gain: Decimal


class Deposit(CompanyRow, table=True):
    """The part of a payment's open amount that is reserved for one sales order or one purchase order.

    The row is deleted when it has been applied or refunded in full.
    """

    __tablename__ = "deposits"
    __table_args__ = (
        CheckConstraint("amount > 0", "amount"),
        CheckConstraint("(order_id IS NULL) <> (purchase_order_id IS NULL)", "document"),
    )

    payment_id: UUID = Field(foreign_key="ledger_entries.id", index=True)
    order_id: UUID | None = Field(default=None, foreign_key="sales_orders.id", index=True)
    purchase_order_id: UUID | None = Field(default=None, foreign_key="purchase_orders.id", index=True)
    amount: Decimal
