from datetime import timedelta

import pytest
import time_machine

from seamport.core.clock import get_now
from tests.base_data.factories import create_material
from tests.follow_up.factories import (
    build_template,
    complete_due_milestones,
    create_fabric,
    create_scheduled_order,
    create_scheduled_order_needing,
    get_milestones,
    get_risk_codes,
    get_tracking,
    place_purchase,
    put_template,
    receive_payment,
    reschedule_milestone,
    run_action,
)
from tests.inventory.factories import issue_stock, receive_stock
from tests.letters_of_credit.factories import create_letter_of_credit
from tests.production.factories import record_output
from tests.purchasing.factories import build_purchase_line, create_purchase_order, receive_purchase_order
from tests.sales_orders.factories import build_line, cancel_order
from tests.samples.factories import build_bom_line, create_sample
from tests.shipments.factories import create_shipment
from tests.support.api import PASSWORD, get_date, parse_success

# Days from the order date, with the template's full lead time.
MATERIALS_ORDERED_DAY = 12
SEWING_DAY = 48


def create_order_on_schedule(company, material, age_days):
    order = create_scheduled_order_needing(company, material, age_days=age_days)
    complete_due_milestones(company, order)
    return order


def test_late_forecast_names_the_step(company):
    order = create_scheduled_order(company, age_days=12)

    [risk] = get_tracking(company, order)["risks"]

    assert (risk["code"], risk["stepCode"], risk["days"]) == ("forecast_late", "lab_dip_approved", 2)


@pytest.mark.parametrize(("latest_ship_day", "expected_codes"), [(81, ["lc_ship_date_exceeded"]), (82, [])])
def test_forecast_after_the_latest_ship_date_of_the_credit_is_a_risk(company, latest_ship_day, expected_codes):
    order = create_scheduled_order(company, paymentMethod="lc")

    create_letter_of_credit(company, order, latestShipDate=get_date(latest_ship_day))

    assert get_risk_codes(company, order) == expected_codes


@pytest.mark.parametrize(
    ("kind", "age_days", "expected_codes"),
    [
        ("fabric", MATERIALS_ORDERED_DAY, []),
        ("fabric", MATERIALS_ORDERED_DAY + 1, ["fabric_short"]),
        ("trim", SEWING_DAY, []),
        ("trim", SEWING_DAY + 1, ["trim_short"]),
    ],
)
def test_shortage_becomes_a_risk_after_the_planned_date(company, kind, age_days, expected_codes):
    order = create_order_on_schedule(company, create_material(company, kind=kind), age_days)

    assert get_risk_codes(company, order) == expected_codes


def test_shortage_is_measured_without_wastage(company):
    fabric = create_fabric(company)
    order = create_order_on_schedule(company, fabric, MATERIALS_ORDERED_DAY + 1)

    receive_stock(company, fabric, "1150")

    [risk] = get_tracking(company, order)["risks"]
    assert (risk["materialId"], float(risk["shortageQty"])) == (fabric["id"], 50)


def test_list_reports_the_same_shortages_as_tracking(company):
    fabric = create_fabric(company)
    receive_stock(company, fabric, "1500")
    orders = [create_order_on_schedule(company, fabric, MATERIALS_ORDERED_DAY + 1) for _ in range(3)]

    listed_risks = [item["risks"] for item in company.admin.list_items("/orders")]

    assert [[float(risk["shortageQty"]) for risk in risks] for risks in listed_risks] == [[], [900], [1200]]
    assert listed_risks == [get_tracking(company, order)["risks"] for order in orders]


def test_shortage_is_reported_when_the_template_has_no_materials_step(company):
    parse_success(put_template(company, build_template(company, "materials_ordered", isEnabled=False)))

    order = create_order_on_schedule(company, create_fabric(company), MATERIALS_ORDERED_DAY + 1)

    assert get_risk_codes(company, order) == ["fabric_short"]


@pytest.mark.parametrize(("expected_day", "expected_codes"), [(-1, ["purchase_order_overdue"]), (0, [])])
def test_linked_purchase_order_is_a_risk_after_its_expected_date(company, expected_day, expected_codes):
    fabric = create_fabric(company)
    order = create_scheduled_order_needing(company, fabric)

    place_purchase(company, order, fabric, expectedDate=get_date(expected_day))

    assert get_risk_codes(company, order) == expected_codes


def test_draft_purchase_order_is_never_overdue(company):
    fabric = create_fabric(company)
    order = create_scheduled_order_needing(company, fabric)

    lines = [build_purchase_line(fabric)]
    create_purchase_order(company, orderIds=[order["id"]], lines=lines, expectedDate=get_date(-1))

    assert get_risk_codes(company, order) == []


def test_ordered_colour_without_fabric_is_named(company):
    sample = create_sample(company, bom=[build_bom_line(create_fabric(company), colours=["Navy"])])

    order = create_scheduled_order(company, sampleId=sample["id"], lines=[build_line(), build_line(colour="White")])

    assert get_tracking(company, order)["risks"] == [{"code": "colour_without_fabric", "colours": ["White"]}]


def test_fabric_without_a_colour_limit_covers_the_other_colours(company):
    bom = [build_bom_line(create_fabric(company), colours=["Navy"]), build_bom_line(create_fabric(company))]
    sample = create_sample(company, bom=bom)

    order = create_scheduled_order(company, sampleId=sample["id"], lines=[build_line(), build_line(colour="White")])

    assert get_risk_codes(company, order) == []


def test_cancelled_order_is_not_at_risk(company):
    order = create_scheduled_order(company)
    reschedule_milestone(company, order, "fabric_received", 60)

    cancel_order(company, order)

    assert get_risk_codes(company, order) == []


def test_order_that_runs_to_plan_is_never_at_risk(company):
    fabric, trim = create_fabric(company), create_material(company, kind="trim")
    sample = create_sample(company, bom=[build_bom_line(fabric), build_bom_line(trim)])
    order = create_scheduled_order(company, sampleId=sample["id"], depositPct="30")
    purchases = []

    def place_purchases():
        purchases.extend(place_purchase(company, order, item, expectedDate=get_date(23)) for item in (fabric, trim))

    def start_cutting():
        issue_stock(company, fabric, "1260", order)
        record_output(company, order, 1000, "cutting")

    work_by_day = {
        5: lambda: receive_payment(company, order, "3000"),
        10: lambda: run_action(company, order, "lab_dip_approved", "complete"),
        12: place_purchases,
        35: lambda: [receive_purchase_order(company, purchase) for purchase in purchases],
        42: lambda: run_action(company, order, "pp_sample_approved", "complete"),
        45: start_cutting,
        48: lambda: record_output(company, order, 100, "sewing"),
        58: lambda: run_action(company, order, "inline_inspection", "complete"),
        65: lambda: run_action(company, order, "space_booked", "complete"),
        71: lambda: record_output(company, order, 1000, "packing"),
        72: lambda: run_action(company, order, "final_inspection", "complete"),
        82: lambda: create_shipment(company, order, isFinal=True),
    }
    start_time = get_now()

    for day in range(84):
        with time_machine.travel(start_time + timedelta(day)):
            if day % 20 == 0:
                # The 84 days outlast a token.
                credentials = {"email": company.admin.email, "password": PASSWORD}
                company.admin.token = company.admin.post("/auth/login", credentials)["token"]
            assert get_risk_codes(company, order) == [], f"at risk on day {day}"
            if day in work_by_day:
                work_by_day[day]()
            milestones = get_milestones(company, order)

    assert [code for code, step in milestones.items() if step["status"] != "completed"] == ["balance_received"]


def test_backdated_order_whose_fabric_is_in_stock_at_confirmation_is_on_track(company):
    fabric = create_fabric(company)
    receive_stock(company, fabric, "5000", date=get_date(-70))
    receive_stock(company, fabric, "1")

    order = create_order_on_schedule(company, fabric, age_days=40)

    assert get_risk_codes(company, order) == []


def test_colour_limit_of_a_fabric_ignores_case(company):
    sample = create_sample(company, bom=[build_bom_line(create_fabric(company), colours=["Navy"])])

    order = create_scheduled_order(company, sampleId=sample["id"], lines=[build_line(colour="navy")])

    tracking = get_tracking(company, order)
    assert (tracking["risks"], tracking["materials"][0]["requiredQty"]) == ([], "1260")
