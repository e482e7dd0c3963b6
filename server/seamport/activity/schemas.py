from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from seamport.core.models import RecordType
from seamport.core.pagination import ListQuery
from seamport.core.schemas import CreateSchema, RequiredLongText, Schema


class ActivityScope(StrEnum):
    ALL = "all"
    HIGHLIGHTS = "highlights"
    COMMENTS = "comments"


class ActivityQuery(ListQuery):
    scope: ActivityScope = Field(
        default=ActivityScope.ALL, description="`highlights` omits output records and material issues."
    )


class CommentCreate(CreateSchema):
    text: RequiredLongText


class ActivityEntryRead(Schema):
    id: UUID
    order_id: UUID
    code: str = Field(description="`comment`, with the parameter `text`, or the name of a change.")
    params: dict[str, Any] = Field(description="Price parameters are null except for admin, sales and finance.")
    ref_type: RecordType | None
    ref_id: UUID | None
    created_by_id: UUID
    created_by_name: str
    created_at: datetime
