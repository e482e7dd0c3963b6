import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from seamport.core.decimals import DecimalString, PositiveQuantity
from seamport.core.pagination import ListQuery
from seamport.core.schemas import (
    BusinessDate,
    CreateSchema,
    LongText,
    PositivePieces,
    RequiredText,
    Schema,
    Text,
    UpdateSchema,
)
from seamport.customs.models import CustomsContractStatus, CustomsEntryKind

MAX_ALLOWANCES = 200


class CustomsContractAction(StrEnum):
    EDIT = "edit"
    RECORD_ENTRY = "record_entry"
    VOID_ENTRY = "void_entry"
    WRITE_OFF = "write_off"


class MaterialAllowanceInput(Schema):
    material_id: UUID
    qty: PositiveQuantity


class ProductAllowanceInput(Schema):
    style_no: RequiredText
    qty: PositivePieces


MaterialAllowanceInputs = Annotated[list[MaterialAllowanceInput], Field(max_length=MAX_ALLOWANCES)]
ProductAllowanceInputs = Annotated[list[ProductAllowanceInput], Field(max_length=MAX_ALLOWANCES)]


class CustomsContractCreate(CreateSchema):
    contract_no: RequiredText
    expiry: BusinessDate
    material_allowances: MaterialAllowanceInputs
    product_allowances: ProductAllowanceInputs
    filing_date: BusinessDate | None = None
    notes: LongText = ""


class CustomsContractUpdate(UpdateSchema):
    contract_no: RequiredText | None = None
    expiry: BusinessDate | None = None
    material_allowances: MaterialAllowanceInputs | None = None
    product_allowances: ProductAllowanceInputs | None = None
    filing_date: BusinessDate | None = None
    notes: LongText | None = None


class CustomsContractQuery(ListQuery):
    status: CustomsContractStatus | None = None


class MaterialAllowanceRead(Schema):
    material_id: UUID
    material_code: str
    material_name: str
    unit: str
    qty: DecimalString
    used_qty: DecimalString
    disposed_qty: DecimalString
    remaining_qty: DecimalString


class ProductAllowanceRead(Schema):
    style_no: str
    qty: int
    exported_qty: int
    remaining_qty: int


class CustomsContractRead(Schema):
    id: UUID
    version: int
    contract_no: str
    status: CustomsContractStatus
    filing_date: dt.date
    expiry: dt.date
    written_off_date: dt.date | None
    notes: str
    material_allowances: list[MaterialAllowanceRead]
    product_allowances: list[ProductAllowanceRead]
    allowed_actions: list[CustomsContractAction]


class CustomsEntryCreate(CreateSchema):
    kind: CustomsEntryKind
    material_id: UUID | None = None
    style_no: RequiredText | None = None
    qty: PositiveQuantity
    date: BusinessDate
    declaration_no: Text = ""


class CustomsEntryRead(Schema):
    id: UUID
    kind: CustomsEntryKind
    material_id: UUID | None
    material_name: str | None
    unit: str | None
    style_no: str | None
    qty: DecimalString
    date: dt.date
    declaration_no: str
    voided_at: dt.datetime | None
    void_reason: str | None
