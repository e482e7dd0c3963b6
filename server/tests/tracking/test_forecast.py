import pytest

from tests.base_data.factories import create_material
from tests.follow_up.factories import (
    build_custom_milestone,
    complete_due_milestones,
    create_fabric,
    create_scheduled_order,
    create_scheduled_order_needing,
    get_tracking,
    place_purchase,
    reschedule_milestone,
    run_action,
)
from tests.inventory.factories import receive_stock
from tests.sales_orders.factories import amend_order
from tests.shipments.factories import create_shipment
from tests.support.api import get_date

# Days from the order date, with the template's full lead time.
FABRIC_DAY = 35
PP_SAMPLE_DAY = 42
SPACE_BOOKING_DAY = 65


def get_delay_days(company, order):
    return get_tracking(company, order)["delayDays"]


def test_fabric_rescheduled_6_days_later_moves_the_forecast_6_days(company):
    order = create_scheduled_order(company)

    reschedule_milestone(company, order, "fabric_received", FABRIC_DAY + 6)

    assert get_tracking(company, order)["forecastShipDate"] == get_date(82 + 6)


def test_space_booking_6_days_late_leaves_the_forecast_unchanged(company):
    order = create_scheduled_order(company, age_days=SPACE_BOOKING_DAY + 6)

    complete_due_milestones(company, order, except_codes=["space_booked"])

    assert get_tracking(company, order)["forecastShipDate"] == order["shipDate"]


def test_overdue_critical_step_slips_until_today(company):
    order = create_scheduled_order(company, age_days=FABRIC_DAY + 2)

    complete_due_milestones(company, order, except_codes=["fabric_received"])

    assert get_delay_days(company, order) == 2


def test_largest_slip_counts_rather_than_the_sum(company):
    order = create_scheduled_order(company)

    reschedule_milestone(company, order, "fabric_received", FABRIC_DAY + 6)
    reschedule_milestone(company, order, "pp_sample_approved", PP_SAMPLE_DAY + 4)

    assert get_delay_days(company, order) == 6


def test_step_moved_earlier_never_puts_the_forecast_before_the_ship_date(company):
    order = create_scheduled_order(company)

    reschedule_milestone(company, order, "fabric_received", FABRIC_DAY - 6)

    assert get_tracking(company, order)["forecastShipDate"] == order["shipDate"]


def test_late_completion_delays_the_forecast(company):
    order = create_scheduled_order(company, age_days=FABRIC_DAY + 3)
    complete_due_milestones(company, order, except_codes=["fabric_received"])

    run_action(company, order, "fabric_received", "complete")

    assert get_delay_days(company, order) == 3


def test_later_step_completed_on_time_recovers_the_delay(company):
    order = create_scheduled_order(company, age_days=PP_SAMPLE_DAY)
    run_action(company, order, "fabric_received", "complete", completedDate=get_date(-2))

    complete_due_milestones(company, order)

    assert get_delay_days(company, order) == 0


def test_skipped_step_does_not_slip(company):
    order = create_scheduled_order(company, age_days=11)

    run_action(company, order, "lab_dip_approved", "skip")

    assert get_delay_days(company, order) == 0


@pytest.mark.parametrize(("is_critical", "expected_days"), [(True, 4), (False, 0)])
def test_custom_step_slips_the_forecast_only_if_critical(company, is_critical, expected_days):
    order = create_scheduled_order(company)

    company.admin.post("/milestones", build_custom_milestone(order, plannedDate=get_date(-4), isCritical=is_critical))

    assert get_delay_days(company, order) == expected_days


def test_later_expected_date_of_a_fabric_purchase_delays_the_forecast_and_is_named(company):
    fabric = create_fabric(company)
    order = create_scheduled_order_needing(company, fabric)

    purchase_order = place_purchase(company, order, fabric, expectedDate=get_date(FABRIC_DAY + 5))

    [risk] = get_tracking(company, order)["risks"]
    assert (risk["code"], risk["days"], risk["poNo"]) == ("forecast_late", 5, purchase_order["poNo"])


def test_expected_date_of_a_trim_purchase_does_not_delay_the_forecast(company):
    trim = create_material(company, kind="trim")
    order = create_scheduled_order_needing(company, trim)

    place_purchase(company, order, trim, expectedDate=get_date(FABRIC_DAY + 5))

    assert get_delay_days(company, order) == 0


def test_expected_date_stops_counting_once_the_fabric_is_in_house(company):
    fabric = create_fabric(company)
    order = create_scheduled_order_needing(company, fabric)
    place_purchase(company, order, fabric, expectedDate=get_date(FABRIC_DAY + 5))

    receive_stock(company, fabric, "1200")

    assert get_delay_days(company, order) == 0


def test_fabric_10_days_late_with_the_ship_date_moved_10_days_is_on_track(company):
    order = create_scheduled_order(company, age_days=FABRIC_DAY + 10)
    run_action(company, order, "fabric_received", "complete")
    complete_due_milestones(company, order, except_codes=["pp_sample_approved", "cutting_started"])
    assert get_delay_days(company, order) == 10

    amend_order(company, order, shipDate=get_date(47))

    assert get_tracking(company, order)["risks"] == []


def test_forecast_of_a_shipped_order_is_the_day_it_shipped(company):
    order = create_scheduled_order(company)

    create_shipment(company, order, isFinal=True)

    assert get_tracking(company, order)["forecastShipDate"] == get_date()
