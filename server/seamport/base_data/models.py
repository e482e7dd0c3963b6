from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from seamport.core.models import VersionedRecord, build_enum_type


class PartyType(StrEnum):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"


class MaterialKind(StrEnum):
    FABRIC = "fabric"
    TRIM = "trim"


class BaseDataRecord(VersionedRecord):
    """Base data is archived, never deleted: archived rows stay on old documents and leave the pickers."""

    name: str
    archived: bool = False


class Party(BaseDataRecord, table=True):
    __tablename__ = "parties"
    __table_args__ = (Index(None, "company_id", "type", "name"),)

    type: PartyType = Field(sa_type=build_enum_type(PartyType))
    country: str
    currency: str
    payment_terms_days: int
    contact_name: str = ""
    email: str | None = None
    phone: str = ""
    address: str = ""


class Material(BaseDataRecord, table=True):
    __tablename__ = "materials"
    __table_args__ = (Index("uq_materials_code", "company_id", text("lower(code)"), unique=True),)

    code: str
    kind: MaterialKind = Field(sa_type=build_enum_type(MaterialKind))
    unit: str
    safety_stock: Decimal
    supplier_id: UUID | None = Field(default=None, foreign_key="parties.id")
    # In the base currency.
    purchase_price: Decimal | None = None


class Size(BaseDataRecord, table=True):
    __tablename__ = "sizes"
    __table_args__ = (Index("uq_sizes_name", "company_id", text("lower(name)"), unique=True),)

    position: int


class Colour(BaseDataRecord, table=True):
    """Documents store `name`; the app shows `chinese_name` and the `hex` swatch beside it."""

    __tablename__ = "colours"
    __table_args__ = (Index("uq_colours_name", "company_id", text("lower(name)"), unique=True),)

    chinese_name: str = ""
    hex: str | None = None


class Workshop(BaseDataRecord, table=True):
    __tablename__ = "workshops"
    __table_args__ = (Index(None, "company_id", "name"),)

    is_outside_factory: bool = False


class Worker(BaseDataRecord, table=True):
    __tablename__ = "workers"
    __table_args__ = (Index(None, "company_id", "name"),)

    workshop_id: UUID = Field(foreign_key="workshops.id")
    piece_rate: Decimal
