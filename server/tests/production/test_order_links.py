"""Output shows on the order's tracking."""

from decimal import Decimal

from tests.follow_up.factories import get_milestone, get_tracking
from tests.production.factories import record_output, void_output
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date


def test_finished_output_sets_the_order_progress(company):
    order = create_confirmed_order(company)

    record_output(company, order, 400)

    assert Decimal(get_tracking(company, order)["progressPct"]) == 40


def test_first_cutting_output_completes_cutting_started_on_its_date(company):
    order = create_confirmed_order(company, orderDate=get_date(-10))

    record_output(company, order, process="cutting", date=get_date(-2))

    assert get_milestone(company, order, "cutting_started")["completedDate"] == get_date(-2)


def test_voiding_the_only_cutting_output_reopens_cutting_started(company):
    order = create_confirmed_order(company)

    void_output(company, record_output(company, order, process="cutting"))

    assert get_milestone(company, order, "cutting_started")["completedDate"] is None


def test_order_list_tracking_and_production_report_the_same_progress(company):
    order = create_confirmed_order(company)
    record_output(company, order, 400)
    record_output(company, order, 900, "sewing")
    void_output(company, record_output(company, order, 50))

    [list_item] = company.admin.list_items("/orders")
    production = company.admin.get(f"/orders/{order['id']}/production")

    assert [read["progressPct"] for read in (list_item, get_tracking(company, order), production)] == ["40.0"] * 3
