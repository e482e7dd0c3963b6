from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from seamport.core.models import Record, RecordType, build_enum_type


class ActivityEntry(Record, table=True):
    """One change to, or comment on, a sales order. The app renders `code` and `params` in the reader's language."""

    __tablename__ = "activity_entries"
    __table_args__ = (Index(None, "order_id", "sequence"),)

    # Insertion order, which breaks ties between entries of one transaction.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    order_id: UUID = Field(foreign_key="sales_orders.id")
    code: str
    params: dict[str, Any] = Field(sa_type=JSONB)
    # Parameters that are withheld from roles that cannot read prices.
    price_params: dict[str, Any] = Field(sa_type=JSONB)
    ref_type: RecordType | None = Field(default=None, sa_type=build_enum_type(RecordType))
    ref_id: UUID | None = None
