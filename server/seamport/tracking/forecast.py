"""The forecast ship date, as pure functions of an order's milestones."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple

from seamport.follow_up.models import MilestoneCode, MilestoneStatus
from seamport.follow_up.template import DEFAULT_STEPS


class MilestoneDates(NamedTuple):
    code: MilestoneCode
    name: str
    status: MilestoneStatus
    is_critical: bool
    baseline_date: date
    planned_date: date
    completed_date: date | None


class Slip(NamedTuple):
    days: int
    milestone: MilestoneDates


def find_largest_slip(
    milestones: Sequence[MilestoneDates], today: date, fabric_expected_date: date | None
) -> Slip | None:
    """Return the delay that the critical `milestones`, in template order, pass on to the ship date, if any.

    Of the completed milestones only the last counts, because it shows whether earlier delays were recovered.
    """
    last_completed: list[Slip] = []
    open_slips: list[Slip] = []
    for milestone in milestones:
        if not milestone.is_critical:
            continue
        if milestone.completed_date:
            last_completed = [Slip((milestone.completed_date - milestone.baseline_date).days, milestone)]
        elif milestone.status is MilestoneStatus.OPEN:
            expected_date = max(today, milestone.planned_date)
            if milestone.code is MilestoneCode.FABRIC_RECEIVED and fabric_expected_date:
                expected_date = max(expected_date, fabric_expected_date)
            open_slips.append(Slip((expected_date - milestone.baseline_date).days, milestone))
    largest_slip = max(open_slips + last_completed, key=lambda slip: slip.days, default=None)
    return largest_slip if largest_slip and largest_slip.days > 0 else None


def find_next_milestone(milestones: Sequence[MilestoneDates]) -> MilestoneDates | None:
    open_milestones = (milestone for milestone in milestones if milestone.status is MilestoneStatus.OPEN)
    return min(open_milestones, key=lambda milestone: milestone.planned_date, default=None)


def get_planned_date(milestones: Sequence[MilestoneDates], code: MilestoneCode, due_date: date) -> date:
    """Return the planned date of `code`, or its date in the default template if the company disabled that step."""
    for milestone in milestones:
        if milestone.code is code:
            return milestone.planned_date
    return due_date + timedelta(DEFAULT_STEPS[code].offset_days)
