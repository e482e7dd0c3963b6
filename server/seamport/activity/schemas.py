from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from seamport.core.models import RecordType
from seamport.core.pagination import ListQuery
from seamport.core.schemas import CreateSchema, RequiredLongText, Schema


class ActivityQuery(ListQuery):
    comments_only: bool = False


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
