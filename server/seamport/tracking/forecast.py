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
    slips = []
    last_completed = None
    for milestone in milestones:
        if milestone.is_critical and milestone.completed_date:
            last_completed = Slip((milestone.completed_date - milestone.baseline_date).days, milestone)
        elif milestone.is_critical and milestone.status is MilestoneStatus.OPEN:
            expected_date = max(today, milestone.planned_date)
            if fabric_expected_date and milestone.code is MilestoneCode.FABRIC_RECEIVED:
                expected_date = max(expected_date, fabric_expected_date)
            if expected_date > milestone.baseline_date:
                slips.append(Slip((expected_date - milestone.baseline_date).days, milestone))
    if last_completed and last_completed.days > 0:
        slips.append(last_completed)
    return max(slips, key=lambda slip: slip.days, default=None)


def find_next_milestone(milestones: Sequence[MilestoneDates]) -> MilestoneDates | None:
    open_milestones = (milestone for milestone in milestones if milestone.status is MilestoneStatus.OPEN)
    return min(open_milestones, key=lambda milestone: milestone.planned_date, default=None)


def get_planned_date(milestones: Sequence[MilestoneDates], code: MilestoneCode, due_date: date) -> date:
    """Return the planned date of `code`, or its date in the default template if the company disabled that step."""
    for milestone in milestones:
        if milestone.code is code:
            return milestone.planned_date
    return due_date + timedelta(DEFAULT_STEPS[code].offset_days)
