from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from seamport.core.actor import Language, Role
from seamport.core.clock import get_now
from seamport.core.models import CompanyRow, Record, build_enum_type


class Company(SQLModel, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    base_currency: str
    time_zone: str
    approval_threshold: Decimal = Decimal(50_000)
    over_receipt_pct: Decimal = Decimal(10)
    # The profile that printed documents show.
    english_name: str = ""
    address: str = ""
    phone: str = ""
    email: str = ""
    bank_details: str = ""
    created_at: datetime = Field(default_factory=get_now)
    version: int = 1


class User(CompanyRow, table=True):
    __tablename__ = "users"
    __table_args__ = (Index(None, "company_id", "name"),)

    name: str
    email: str = Field(unique=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    language: Language = Field(sa_type=build_enum_type(Language))
    active: bool = True
    password_hash: str
    # Tokens carry this number; incrementing it revokes every token issued before.
    token_version: int = 1
    sign_in_code_hash: str | None = None
    sign_in_code_expires_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_now)
    version: int = 1


class Invite(Record, table=True):
    __tablename__ = "invites"

    code: str = Field(unique=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    expires_at: datetime
    used_by_id: UUID | None = Field(default=None, foreign_key="users.id")
