"""Base classes and column types of tables, and the tables that `core` owns."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Enum, Index, String, text
from sqlmodel import Field, SQLModel

from seamport.core.clock import get_now

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

TEXT_ARRAY: Any = ARRAY(String)


def build_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401 - SQLModel annotates sa_type as a class
    """Return a VARCHAR type that stores the values of `enum_class`, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=lambda members: [m.value for m in members])


def build_search_indexes(table_name: str, *column_names: str) -> tuple[Index, Index]:
    """Return the indexes of `match_search`: trigrams for longer text, and characters for one or two of them."""
    # Without fastupdate, because new rows would wait in a list that every search reads whole.
    options: dict[str, Any] = {"postgresql_using": "gin", "postgresql_with": {"fastupdate": "off"}}
    characters = [text(f"string_to_array(lower({name}), NULL)") for name in column_names]
    return (
        Index(None, *column_names, postgresql_ops=dict.fromkeys(column_names, "gin_trgm_ops"), **options),
        Index(f"ix_{table_name}_characters", *characters, **options),
    )


class RecordType(StrEnum):
    """The kinds of record that an approval, a notification or an activity entry can refer to."""

    ORDER = "order"
    AMENDMENT = "amendment"
    SAMPLE = "sample"
    SHIPMENT = "shipment"
    PURCHASE_ORDER = "purchase_order"
    MATERIAL = "material"
    APPROVAL = "approval"
    TASK = "task"
    MESSAGE = "message"
    LEDGER_ENTRY = "ledger_entry"
    TRADE_DOC = "trade_doc"
    LETTER_OF_CREDIT = "letter_of_credit"
    CUSTOMS_CONTRACT = "customs_contract"


class CompanyRow(SQLModel):
    """A row that belongs to one company. Document lines extend it directly."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id")


class Record(CompanyRow):
    """A row that a user creates through the API."""

    created_by_id: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_now)


class VersionedRecord(Record):
    """A record that PATCH updates with optimistic concurrency control."""

    version: int = 1


class VoidableRecord(Record):
    """A posted record. Voiding keeps the row and removes it from every total."""

    voided_at: datetime | None = None
    voided_by_id: UUID | None = Field(default=None, foreign_key="users.id")
    void_reason: str | None = None


class BomLineRow(CompanyRow):
    """The columns of a bill-of-materials line. Empty `colours` or `sizes` means that the line applies to all."""

    position: int
    material_id: UUID = Field(foreign_key="materials.id")
    usage_per_piece: Decimal
    wastage_pct: Decimal
    colours: list[str] = Field(sa_type=TEXT_ARRAY)
    sizes: list[str] = Field(sa_type=TEXT_ARRAY)


class DocumentCounter(SQLModel, table=True):
    __tablename__ = "document_counters"

    company_id: UUID = Field(foreign_key="companies.id", primary_key=True)
    prefix: str = Field(primary_key=True)
    last_number: int


class UsedExchangeRate(CompanyRow, table=True):
    """Append-only, so that documents in the same currency never contend for a row lock."""

    __tablename__ = "used_exchange_rates"
    __table_args__ = (Index(None, "company_id", "currency", "used_at"),)

    currency: str
    rate: Decimal
    used_at: datetime = Field(default_factory=get_now)


class RateLimitCounter(SQLModel, table=True):
    """Has no company_id, because sign-in attempts are counted before the company is known."""

    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
