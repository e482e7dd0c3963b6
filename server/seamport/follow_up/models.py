from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from seamport.core.models import VersionedRecord, build_enum_type


class MilestoneCode(StrEnum):
    ORDER_CONFIRMED = "order_confirmed"
    DEPOSIT_RECEIVED = "deposit_received"
    LAB_DIP_APPROVED = "lab_dip_approved"
    MATERIALS_ORDERED = "materials_ordered"
    FABRIC_RECEIVED = "fabric_received"
    PP_SAMPLE_APPROVED = "pp_sample_approved"
    CUTTING_STARTED = "cutting_started"
    SEWING_STARTED = "sewing_started"
    INLINE_INSPECTION = "inline_inspection"
    SPACE_BOOKED = "space_booked"
    PACKING_COMPLETED = "packing_completed"
    FINAL_INSPECTION = "final_inspection"
    SHIPPED = "shipped"
    BALANCE_RECEIVED = "balance_received"
    CUSTOM = "custom"


FABRIC_CODES = frozenset({MilestoneCode.MATERIALS_ORDERED, MilestoneCode.FABRIC_RECEIVED})
SAMPLE_APPROVAL_CODES = frozenset({MilestoneCode.LAB_DIP_APPROVED, MilestoneCode.PP_SAMPLE_APPROVED})
# Every order has these two milestones, and only its stage changes their status.
STAGE_CODES = frozenset({MilestoneCode.ORDER_CONFIRMED, MilestoneCode.SHIPPED})


class MilestoneStatus(StrEnum):
    OPEN = "open"
    COMPLETED = "completed"
    SKIPPED = "skipped"


class MilestoneTemplate(VersionedRecord, table=True):
    """A company's edited template. A company without a row uses the default one."""

    __tablename__ = "milestone_templates"
    __table_args__ = (UniqueConstraint("company_id"),)

    lead_time_days: int
    # Serialised TemplateStep values, in template order.
    steps: list[dict[str, Any]] = Field(sa_type=JSONB)


class Milestone(VersionedRecord, table=True):
    __tablename__ = "milestones"
    __table_args__ = (
        Index(None, "order_id", "position"),
        Index("uq_milestones_code", "order_id", "code", unique=True, postgresql_where=text("code <> 'custom'")),
        Index("ix_milestones_open", "company_id", "planned_date", postgresql_where=text("status = 'open'")),
        Index("ix_milestones_next", "order_id", "planned_date", "position", postgresql_where=text("status = 'open'")),
    )

    order_id: UUID = Field(foreign_key="sales_orders.id")
    position: int
    code: MilestoneCode = Field(sa_type=build_enum_type(MilestoneCode))
    # Empty unless `code` is CUSTOM; the app translates the other codes.
    name: str = ""
    is_critical: bool
    # None means the order's owner, so that the milestone follows a change of that owner.
    owner_id: UUID | None = Field(default=None, foreign_key="users.id")
    baseline_date: date
    planned_date: date
    # A planned date that a user set does not move with the ship date.
    has_manual_date: bool = False
    reschedule_reason: str = ""
    status: MilestoneStatus = Field(default=MilestoneStatus.OPEN, sa_type=build_enum_type(MilestoneStatus))
    # A status that a user set is not overwritten from the order's records.
    has_manual_status: bool = False
    completed_date: date | None = None
    note: str = ""
