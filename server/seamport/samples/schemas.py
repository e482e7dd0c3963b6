from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from seamport.base_data.schemas import MaterialReference
from seamport.core.decimals import ZERO, DecimalString, Percentage, PositiveQuantity
from seamport.core.pagination import ListQuery
from seamport.core.schemas import CreateSchema, LongText, RequiredText, Schema, Text, UpdateSchema
from seamport.samples.models import SampleStatus

MAX_BOM_LINES = 200
MAX_NAME_COUNT = 200


def reject_duplicate_names(names: list[str]) -> list[str]:
    if len({name.casefold() for name in names}) < len(names):
        raise PydanticCustomError("duplicate_item", "List must not contain the same name twice")
    return names


# Colours or sizes, in display order.
NameList = Annotated[list[RequiredText], Field(max_length=MAX_NAME_COUNT), AfterValidator(reject_duplicate_names)]


class BomLineInput(Schema):
    material_id: UUID
    usage_per_piece: PositiveQuantity
    wastage_pct: Percentage = ZERO
    colours: NameList = Field(default=[], description="Empty means every colour.")
    sizes: NameList = Field(default=[], description="Empty means every size.")


BomInput = Annotated[list[BomLineInput], Field(max_length=MAX_BOM_LINES)]


class BomLineRead(Schema):
    material_id: UUID
    material: MaterialReference
    usage_per_piece: DecimalString
    wastage_pct: DecimalString
    colours: list[str]
    sizes: list[str]


class SampleAction(StrEnum):
    EDIT = "edit"
    MARK_SENT = "mark_sent"
    APPROVE = "approve"
    REJECT = "reject"
    REOPEN = "reopen"
    CONVERT_TO_ORDER = "convert_to_order"


class SampleQuery(ListQuery):
    status: SampleStatus | None = None
    customer_id: UUID | None = None


class SampleCreate(CreateSchema):
    style_no: RequiredText
    name: RequiredText
    customer_id: UUID | None = None
    sizes: NameList = Field(default=[])
    colours: NameList = Field(default=[])
    bom: BomInput = Field(default=[])
    composition: Text = ""
    hs_code: Text = ""
    notes: LongText = ""


class SampleUpdate(UpdateSchema):
    clearable_fields = frozenset({"customer_id"})

    style_no: RequiredText | None = None
    name: RequiredText | None = None
    customer_id: UUID | None = None
    sizes: NameList | None = None
    colours: NameList | None = None
    bom: BomInput | None = None
    composition: Text | None = None
    hs_code: Text | None = None
    notes: LongText | None = None


class SampleStatusChange(Schema):
    status: SampleStatus


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class SamplePhotoUpload(CreateSchema):
    file: UploadFile


class SampleReference(Schema):
    id: UUID
    style_no: str
    name: str
    cover_photo_id: UUID | None


class SampleSummary(SampleReference):
    status: SampleStatus
    customer_id: UUID | None
    customer_name: str | None
    sizes: list[str]
    colours: list[str]
    created_at: datetime


class SampleRead(SampleSummary):
    composition: str
    hs_code: str
    notes: str
    photos: list[UUID] = Field(description="Ids for GET /sample-photos/{id}, the cover first.")
    bom: list[BomLineRead]
    version: int
    allowed_actions: list[SampleAction]
