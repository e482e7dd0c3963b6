"""The company's template, from which a confirmed order's milestones are created."""

from typing import Annotated

from pydantic import Field
from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.records import acquire_advisory_lock, insert_record, select_records, validate_version
from seamport.core.schemas import Schema, Text
from seamport.follow_up.models import STAGE_CODES, MilestoneCode, MilestoneTemplate

MAX_TEMPLATE_STEPS = 50
MAX_OFFSET_DAYS = 365
# The offsets of these steps come from the order: its confirmation date, ship date and payment terms.
FIXED_OFFSET_CODES = STAGE_CODES | {MilestoneCode.BALANCE_RECEIVED}


class TemplateStep(Schema):
    code: MilestoneCode
    name: Text = ""
    offset_days: Annotated[int, Field(ge=-MAX_OFFSET_DAYS, le=MAX_OFFSET_DAYS)] = 0
    is_critical: bool = False
    is_enabled: bool = True


class FollowUpTemplate(Schema):
    version: int
    lead_time_days: Annotated[int, Field(ge=1, le=MAX_OFFSET_DAYS)]
    steps: Annotated[list[TemplateStep], Field(max_length=MAX_TEMPLATE_STEPS)]


DEFAULT_TEMPLATE = FollowUpTemplate(
    version=0,
    lead_time_days=82,
    steps=[
        TemplateStep(code=MilestoneCode.ORDER_CONFIRMED),
        TemplateStep(code=MilestoneCode.DEPOSIT_RECEIVED, offset_days=-77),
        TemplateStep(code=MilestoneCode.LAB_DIP_APPROVED, offset_days=-72, is_critical=True),
        TemplateStep(code=MilestoneCode.MATERIALS_ORDERED, offset_days=-70, is_critical=True),
        TemplateStep(code=MilestoneCode.FABRIC_RECEIVED, offset_days=-47, is_critical=True),
        TemplateStep(code=MilestoneCode.PP_SAMPLE_APPROVED, offset_days=-40, is_critical=True),
        TemplateStep(code=MilestoneCode.CUTTING_STARTED, offset_days=-37, is_critical=True),
        TemplateStep(code=MilestoneCode.SEWING_STARTED, offset_days=-34, is_critical=True),
        TemplateStep(code=MilestoneCode.INLINE_INSPECTION, offset_days=-24, is_critical=True),
        TemplateStep(code=MilestoneCode.SPACE_BOOKED, offset_days=-17),
        TemplateStep(code=MilestoneCode.PACKING_COMPLETED, offset_days=-11, is_critical=True),
        TemplateStep(code=MilestoneCode.FINAL_INSPECTION, offset_days=-10, is_critical=True),
        TemplateStep(code=MilestoneCode.SHIPPED, is_critical=True),
        TemplateStep(code=MilestoneCode.BALANCE_RECEIVED),
    ],
)
DEFAULT_STEPS = {step.code: step for step in DEFAULT_TEMPLATE.steps}


def get_template(session: Session, actor: Actor) -> FollowUpTemplate:
    row = session.exec(select_records(actor, MilestoneTemplate)).one_or_none()
    return FollowUpTemplate.model_validate(row) if row else DEFAULT_TEMPLATE


def replace_template(session: Session, actor: Actor, request: FollowUpTemplate) -> FollowUpTemplate:
    """Store `request` as the template of orders confirmed from now on."""
    _validate_steps(request)
    acquire_advisory_lock(session, f"milestone_template:{actor.company_id}")
    row = session.exec(select_records(actor, MilestoneTemplate)).one_or_none()
    validate_version(row.version if row else DEFAULT_TEMPLATE.version, request.version)
    steps = sorted((_normalize_step(step) for step in request.steps), key=_get_sort_key)
    values = {
        "version": request.version + 1,
        "lead_time_days": request.lead_time_days,
        "steps": [step.model_dump(mode="json") for step in steps],
    }
    row = row.sqlmodel_update(values) if row else insert_record(session, actor, MilestoneTemplate, **values)
    return FollowUpTemplate.model_validate(row)


def _validate_steps(template: FollowUpTemplate) -> None:
    standard_codes = [step.code for step in template.steps if step.code is not MilestoneCode.CUSTOM]
    if sorted(standard_codes) != sorted(DEFAULT_STEPS):
        raise RuleError("template_steps_incomplete", "steps must list each standard code once", field="steps")
    for index, step in enumerate(template.steps):
        if step.code is MilestoneCode.CUSTOM and not step.name:
            raise RuleError("step_name_required", "A custom step needs a name", field=f"steps.{index}.name")
        if step.is_enabled and step.code not in FIXED_OFFSET_CODES and step.offset_days < -template.lead_time_days:
            raise RuleError(
                "offset_exceeds_lead_time",
                f"offsetDays must be at least {-template.lead_time_days}, got {step.offset_days}",
                {"leadTimeDays": template.lead_time_days},
                field=f"steps.{index}.offsetDays",
            )


def _normalize_step(step: TemplateStep) -> TemplateStep:
    """Reset the fields that the code of `step` does not let an administrator change."""
    if step.code is MilestoneCode.CUSTOM:
        return step
    if step.code in FIXED_OFFSET_CODES:
        return DEFAULT_STEPS[step.code].model_copy(update={"is_enabled": step.is_enabled or step.code in STAGE_CODES})
    return step.model_copy(update={"name": ""})


def _get_sort_key(step: TemplateStep) -> tuple[bool, bool, int, bool]:
    """Sort by offset, with confirmation first, the balance last, and shipping last among the steps of its day."""
    return (
        step.code is not MilestoneCode.ORDER_CONFIRMED,
        step.code is MilestoneCode.BALANCE_RECEIVED,
        step.offset_days,
        step.code is MilestoneCode.SHIPPED,
    )
