import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from seamport.core.models import CompanyRow, VersionedRecord, VoidableRecord, build_enum_type


class CustomsContractStatus(StrEnum):
    OPEN = "open"
    WRITTEN_OFF = "written_off"


class CustomsEntryKind(StrEnum):
    USAGE = "usage"
    EXPORT = "export"
    CARRIED_FORWARD = "carried_forward"
    SOLD_DOMESTICALLY = "sold_domestically"
    RE_EXPORTED = "re_exported"
    DESTROYED = "destroyed"


class CustomsContract(VersionedRecord, table=True):
    __tablename__ = "customs_contracts"
    __table_args__ = (
        Index("uq_customs_contracts_contract_no", "company_id", text("lower(contract_no)"), unique=True),
        Index(None, "company_id", "status", "expiry"),
    )

    contract_no: str
    status: CustomsContractStatus = Field(
        default=CustomsContractStatus.OPEN, sa_type=build_enum_type(CustomsContractStatus)
    )
    filing_date: dt.date
    expiry: dt.date
    written_off_date: dt.date | None = None
    notes: str


class CustomsAllowance(CompanyRow, table=True):
    """A contract line: a material that may be imported, or a style that must be exported."""

    __tablename__ = "customs_allowances"
    __table_args__ = (
        UniqueConstraint("contract_id", "material_id"),
        CheckConstraint("(material_id IS NULL) <> (style_no IS NULL)", name="material_or_style"),
    )

    contract_id: UUID = Field(foreign_key="customs_contracts.id")
    position: int
    material_id: UUID | None = Field(default=None, foreign_key="materials.id")
    style_no: str | None = None
    qty: Decimal


class CustomsEntry(VoidableRecord, table=True):
    """Names its line by material or style, so that a voided entry outlives the removal of that line."""

    __tablename__ = "customs_entries"
    __table_args__ = (CheckConstraint("(material_id IS NULL) <> (style_no IS NULL)", name="material_or_style"),)

    contract_id: UUID = Field(foreign_key="customs_contracts.id", index=True)
    kind: CustomsEntryKind = Field(sa_type=build_enum_type(CustomsEntryKind))
    material_id: UUID | None = Field(default=None, foreign_key="materials.id")
    style_no: str | None = None
    qty: Decimal
    date: dt.date
    declaration_no: str
