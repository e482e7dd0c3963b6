from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from seamport.core.models import TEXT_ARRAY, BomLineRow, Record, VersionedRecord, build_enum_type


class SampleStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    REJECTED = "rejected"


STATUS_TRANSITIONS = {
    SampleStatus.DRAFT: (SampleStatus.SENT, SampleStatus.APPROVED),
    SampleStatus.SENT: (SampleStatus.APPROVED, SampleStatus.REJECTED, SampleStatus.DRAFT),
    SampleStatus.APPROVED: (SampleStatus.DRAFT,),
    SampleStatus.REJECTED: (SampleStatus.SENT, SampleStatus.DRAFT),
}


class Sample(VersionedRecord, table=True):
    __tablename__ = "samples"
    __table_args__ = (
        Index("uq_samples_style_no", "company_id", text("lower(style_no)"), unique=True),
        Index(None, "company_id", "created_at"),
    )

    style_no: str
    name: str
    customer_id: UUID | None = Field(default=None, foreign_key="parties.id")
    status: SampleStatus = Field(default=SampleStatus.DRAFT, sa_type=build_enum_type(SampleStatus))
    sizes: list[str] = Field(sa_type=TEXT_ARRAY)
    colours: list[str] = Field(sa_type=TEXT_ARRAY)
    composition: str = ""
    hs_code: str = ""
    notes: str = ""
    # The first photo, stored here so that lists need no photo query.
    cover_photo_id: UUID | None = None


class SampleBomLine(BomLineRow, table=True):
    __tablename__ = "sample_bom_lines"

    sample_id: UUID = Field(foreign_key="samples.id", index=True)


class SamplePhoto(Record, table=True):
    __tablename__ = "sample_photos"

    sample_id: UUID = Field(foreign_key="samples.id", index=True)
    position: int
    image: bytes
    thumbnail: bytes
