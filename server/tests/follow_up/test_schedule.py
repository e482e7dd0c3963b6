import pytest

from seamport.follow_up.schedule import scale_offset
from tests.base_data.factories import create_customer
from tests.follow_up.factories import (
    create_scheduled_order,
    get_milestone,
    get_milestones,
    get_status,
    get_tracking,
    reschedule_milestone,
)
from tests.sales_orders.factories import (
    amend_order,
    create_confirmed_order,
    create_order,
    create_pending_order,
)
from tests.shipments.factories import create_shipment
from tests.support.api import get_date


def test_confirming_creates_the_template_steps_counted_back_from_the_ship_date(company):
    customer = create_customer(company, paymentTermsDays=45)
    order = create_confirmed_order(company, customerId=customer["id"], shipDate=get_date(100))

    planned_dates = [(code, milestone["plannedDate"]) for code, milestone in get_milestones(company, order).items()]

    assert planned_dates == [
        ("order_confirmed", get_date(0)),
        ("deposit_received", get_date(100 - 77)),
        ("lab_dip_approved", get_date(100 - 72)),
        ("materials_ordered", get_date(100 - 70)),
        ("fabric_received", get_date(100 - 47)),
        ("pp_sample_approved", get_date(100 - 40)),
        ("cutting_started", get_date(100 - 37)),
        ("sewing_started", get_date(100 - 34)),
        ("inline_inspection", get_date(100 - 24)),
        ("space_booked", get_date(100 - 17)),
        ("packing_completed", get_date(100 - 11)),
        ("final_inspection", get_date(100 - 10)),
        ("shipped", get_date(100)),
        ("balance_received", get_date(100 + 45)),
    ]


@pytest.mark.parametrize("create_unconfirmed_order", [create_order, create_pending_order])
def test_unconfirmed_order_has_no_milestones(company, create_unconfirmed_order):
    assert get_tracking(company, create_unconfirmed_order(company))["milestones"] == []


def test_confirming_completes_order_confirmed(company):
    assert get_milestone(company, create_scheduled_order(company), "order_confirmed")["completedDate"] == get_date()


def test_lead_time_of_41_days_puts_pp_sample_20_days_before_the_ship_date(company):
    order = create_confirmed_order(company, shipDate=get_date(41))

    assert get_milestone(company, order, "pp_sample_approved")["plannedDate"] == get_date(41 - 20)


@pytest.mark.parametrize(
    ("offset_days", "available_days", "expected_days"),
    [(-77, 41, -39), (-37, 41, -19), (-40, 82, -40), (-40, 200, -40), (-40, 0, 0), (-40, -3, 0), (14, 41, 14)],
)
def test_scale_offset_compresses_negative_offsets_rounding_half_away_from_zero(
    offset_days, available_days, expected_days
):
    assert scale_offset(offset_days, available_days, 82) == expected_days


@pytest.mark.parametrize(
    ("terms", "expected_status"), [({}, "skipped"), ({"depositPct": "30"}, "open"), ({"paymentMethod": "lc"}, "open")]
)
def test_deposit_step_starts_skipped_without_a_deposit_or_credit(company, terms, expected_status):
    assert get_status(company, create_scheduled_order(company, **terms), "deposit_received") == expected_status


def test_repeat_order_can_skip_both_sample_approvals(company):
    original = create_scheduled_order(company)

    repeat = create_scheduled_order(company, repeatOfId=original["id"], skipSampleApprovals=True, depositPct="30")

    skipped_codes = [code for code, step in get_milestones(company, repeat).items() if step["status"] == "skipped"]
    assert skipped_codes == ["lab_dip_approved", "pp_sample_approved"]


def test_amending_the_ship_date_shifts_open_and_completed_baselines(company):
    order = create_scheduled_order(company)

    amend_order(company, order, shipDate=get_date(92))

    milestones = get_milestones(company, order)
    assert milestones["order_confirmed"]["baselineDate"] == get_date(10)
    assert milestones["fabric_received"]["baselineDate"] == get_date(45)
    assert milestones["fabric_received"]["plannedDate"] == get_date(45)


def test_amending_the_ship_date_keeps_a_planned_date_set_by_hand(company):
    order = create_scheduled_order(company)
    reschedule_milestone(company, order, "fabric_received", 38)

    amend_order(company, order, shipDate=get_date(92))

    assert get_milestone(company, order, "fabric_received")["plannedDate"] == get_date(38)


def test_balance_date_of_a_partial_shipment_becomes_the_date_of_the_shipped_step(company):
    order = create_scheduled_order(company)

    create_shipment(company, order, 400, balanceShipDate=get_date(100))

    tracking = get_tracking(company, order)
    assert get_milestone(company, order, "shipped")["plannedDate"] == get_date(100)
    assert (tracking["forecastShipDate"], tracking["risks"]) == (get_date(100), [])
