from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from seamport.base_data.models import MaterialKind, PartyType
from seamport.core.decimals import ZERO, DecimalString, Price, Quantity
from seamport.core.pagination import ListQuery
from seamport.core.schemas import (
    CreateSchema,
    Currency,
    Email,
    LongText,
    NamedReference,
    RequiredText,
    Schema,
    Text,
    UpdateSchema,
)

PaymentTermsDays = Annotated[int, Field(ge=0, le=365)]
Position = Annotated[int, Field(ge=0, le=1_000_000)]
HexColour = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class BaseDataQuery(ListQuery):
    archived: bool = False


class BaseDataCreate(CreateSchema):
    name: RequiredText


class BaseDataUpdate(UpdateSchema):
    name: RequiredText | None = None
    archived: bool | None = None


class BaseDataRead(Schema):
    id: UUID
    name: str
    archived: bool
    version: int


class PartyQuery(BaseDataQuery):
    type: PartyType | None = None


class PartyCreate(BaseDataCreate):
    type: PartyType
    country: Text
    currency: Currency
    payment_terms_days: PaymentTermsDays
    contact_name: Text = ""
    email: Email | None = None
    phone: Text = ""
    address: LongText = ""


class PartyUpdate(BaseDataUpdate):
    clearable_fields = frozenset({"email"})

    country: Text | None = None
    currency: Currency | None = None
    payment_terms_days: PaymentTermsDays | None = None
    contact_name: Text | None = None
    email: Email | None = None
    phone: Text | None = None
    address: LongText | None = None


class PartyRead(BaseDataRead):
    type: PartyType
    country: str
    currency: str
    payment_terms_days: int
    contact_name: str
    email: str | None
    phone: str
    address: str


class MaterialQuery(BaseDataQuery):
    kind: MaterialKind | None = None


class MaterialCreate(BaseDataCreate):
    code: RequiredText
    kind: MaterialKind
    unit: RequiredText
    safety_stock: Quantity = ZERO
    supplier_id: UUID | None = None
    purchase_price: Price | None = None


class MaterialUpdate(BaseDataUpdate):
    clearable_fields = frozenset({"supplier_id", "purchase_price"})

    code: RequiredText | None = None
    kind: MaterialKind | None = None
    unit: RequiredText | None = None
    safety_stock: Quantity | None = None
    supplier_id: UUID | None = None
    purchase_price: Price | None = None


class MaterialReference(NamedReference):
    code: str
    kind: MaterialKind
    unit: str


class MaterialRead(BaseDataRead):
    code: str
    kind: MaterialKind
    unit: str
    safety_stock: DecimalString
    supplier_id: UUID | None
    supplier_name: str | None
    purchase_price: DecimalString | None
    on_hand: DecimalString
    avg_cost: DecimalString


class SizeCreate(BaseDataCreate):
    position: Position | None = Field(default=None, description="Sort position; defaults to the end of the list.")


class SizeUpdate(BaseDataUpdate):
    position: Position | None = None


class SizeRead(BaseDataRead):
    position: int


class ColourCreate(BaseDataCreate):
    chinese_name: Text = ""
    hex: HexColour | None = None


class ColourUpdate(BaseDataUpdate):
    clearable_fields = frozenset({"hex"})

    chinese_name: Text | None = None
    hex: HexColour | None = None


class ColourRead(BaseDataRead):
    chinese_name: str
    hex: str | None


class WorkshopCreate(BaseDataCreate):
    is_outside_factory: bool = False


class WorkshopUpdate(BaseDataUpdate):
    is_outside_factory: bool | None = None


class WorkshopRead(BaseDataRead):
    is_outside_factory: bool


class WorkerQuery(BaseDataQuery):
    workshop_id: UUID | None = None


class WorkerCreate(BaseDataCreate):
    workshop_id: UUID
    piece_rate: Price


class WorkerUpdate(BaseDataUpdate):
    workshop_id: UUID | None = None
    piece_rate: Price | None = None


class WorkerRead(BaseDataRead):
    workshop_id: UUID
    workshop_name: str
    piece_rate: DecimalString | None = Field(description="Null except for admin and finance.")
