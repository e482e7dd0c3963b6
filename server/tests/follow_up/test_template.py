import pytest

from tests.follow_up.factories import (
    build_template,
    create_scheduled_order,
    get_milestone,
    get_milestones,
    put_template,
)
from tests.support.api import get_date, get_error, parse_success

CUSTOM_STEP = {"code": "custom", "name": "Fit sample approved", "offsetDays": -60, "isCritical": True}


def add_step(template, step):
    return {**template, "steps": [*template["steps"], step]}


def test_edited_offset_applies_to_orders_confirmed_afterwards(company):
    earlier_order = create_scheduled_order(company)

    parse_success(put_template(company, build_template(company, "space_booked", offsetDays=-21)))

    assert get_milestone(company, earlier_order, "space_booked")["plannedDate"] == get_date(82 - 17)
    assert get_milestone(company, create_scheduled_order(company), "space_booked")["plannedDate"] == get_date(82 - 21)


def test_disabled_step_is_left_out_of_new_orders(company):
    parse_success(put_template(company, build_template(company, "lab_dip_approved", isEnabled=False)))

    assert "lab_dip_approved" not in get_milestones(company, create_scheduled_order(company))


def test_custom_step_is_sorted_by_its_offset(company):
    parse_success(put_template(company, add_step(build_template(company), CUSTOM_STEP)))

    milestones = get_milestones(company, create_scheduled_order(company))

    assert list(milestones)[3:6] == ["materials_ordered", "custom", "fabric_received"]
    assert milestones["custom"]["name"] == "Fit sample approved"


def test_edited_lead_time_sets_the_scale_of_short_orders(company):
    parse_success(put_template(company, {**build_template(company), "leadTimeDays": 164}))

    order = create_scheduled_order(company)

    assert get_milestone(company, order, "pp_sample_approved")["plannedDate"] == get_date(82 - 20)


def test_shipped_step_cannot_be_disabled_or_moved(company):
    template = parse_success(put_template(company, build_template(company, "shipped", isEnabled=False, offsetDays=-5)))

    shipped_step = next(step for step in template["steps"] if step["code"] == "shipped")
    assert (shipped_step["isEnabled"], shipped_step["offsetDays"]) == (True, 0)


@pytest.mark.parametrize(
    ("step", "expected_code"),
    [
        ({"code": "shipped"}, "template_steps_incomplete"),
        ({**CUSTOM_STEP, "name": " "}, "step_name_required"),
        ({**CUSTOM_STEP, "offsetDays": -83}, "offset_exceeds_lead_time"),
    ],
)
def test_invalid_step_returns_422(company, step, expected_code):
    assert get_error(put_template(company, add_step(build_template(company), step))) == (422, expected_code)


def test_stale_template_returns_409(company):
    template = build_template(company)
    parse_success(put_template(company, template))

    assert get_error(put_template(company, template)) == (409, "stale_version")


def test_edit_leaves_the_template_of_another_company_unchanged(company, other_company):
    parse_success(put_template(company, {**build_template(company), "leadTimeDays": 100}))

    assert build_template(other_company)["leadTimeDays"] == 82
