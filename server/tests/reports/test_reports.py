from datetime import UTC, datetime

import pytest
import time_machine

from tests.costing.factories import create_costed_order
from tests.inventory.factories import create_stocked_material, issue_stock
from tests.ledger.factories import create_entry, create_payable, create_receivable, pay_entry, void_entry
from tests.payroll.factories import get_period
from tests.sales_orders.factories import build_line, cancel_order, create_confirmed_order, create_order
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import ApiCompany, get_date


def get_filled_buckets(company):
    buckets = company.admin.get("/reports/receivables-ageing")["buckets"]
    return {bucket["code"]: bucket["amount"] for bucket in buckets if bucket["amount"] != "0.00"}


@pytest.mark.parametrize(
    ("days_past_due", "code"),
    [
        (0, "not_due"),
        (1, "days_1_30"),
        (30, "days_1_30"),
        (31, "days_31_60"),
        (60, "days_31_60"),
        (61, "days_61_90"),
        (90, "days_61_90"),
        (91, "over_90"),
    ],
)
def test_ageing_bucket_follows_the_days_past_due(company, days_past_due, code):
    create_receivable(company, 100, dueDate=get_date(-days_past_due))

    assert get_filled_buckets(company) == {code: "100.00"}


def test_ageing_lists_every_bucket_youngest_first(company):
    codes = [bucket["code"] for bucket in company.admin.get("/reports/receivables-ageing")["buckets"]]

    assert codes == ["not_due", "days_1_30", "days_31_60", "days_61_90", "over_90"]


def test_ageing_values_the_open_amount_at_its_booked_rate(company):
    pay_entry(company, create_receivable(company, 100, currency="USD", exchangeRate="7.10"), 40, exchangeRate="7.20")

    assert get_filled_buckets(company) == {"not_due": "426.00"}


def test_ageing_uses_the_date_in_the_time_zone_of_the_company(client):
    with time_machine.travel(datetime(2027, 1, 31, 16, 5, tzinfo=UTC)):
        company = ApiCompany(client)
        create_receivable(company, 100, dueDate="2027-01-31")

        assert get_filled_buckets(company) == {"days_1_30": "100.00"}


def test_ageing_rows_list_the_largest_balance_first(company):
    create_receivable(company, 100)
    create_receivable(company, 300)

    rows = company.admin.get("/reports/receivables-ageing")["rows"]

    assert [row["amount"] for row in rows] == ["300.00", "100.00"]


def test_summary_totals_what_is_owed(company):
    create_receivable(company, 1000)
    create_receivable(company, 300, dueDate=get_date(-1))
    create_payable(company, 500)

    summary = company.admin.get("/reports/finance-summary")

    amounts = [summary[name] for name in ("receivableAmount", "overdueAmount", "payableAmount")]
    assert amounts == ["1300.00", "300.00", "500.00"]


def test_net_cash_leaves_out_other_months_voids_and_opening_balances(company):
    create_entry(company, "cash_in", 100, currency="USD", exchangeRate="7.10")
    create_entry(company, "cash_out", 200)
    create_entry(company, "cash_in", 5000, date=get_date(-40))
    create_entry(company, "cash_in", 6000, category="opening_balance")
    void_entry(company, create_entry(company, "cash_in", 7000))

    assert company.admin.get("/reports/finance-summary")["monthNetCashAmount"] == "510.00"


def test_sales_by_month_totals_shipments_in_the_base_currency(company):
    order = create_confirmed_order(company, currency="USD", exchangeRate="7.10", lines=[build_line(unitPrice="5")])
    create_shipment(company, order, 100)
    create_shipment(company, order, 300)
    void_shipment(company, create_shipment(company, order, 50))

    month = company.admin.get("/reports/sales-by-month")["rows"][-1]

    assert month == {"period": get_period(), "shipmentCount": 2, "qty": 400, "amount": "14200.00"}


def test_sales_by_month_covers_the_twelve_months_up_to_the_end_period(company):
    rows = company.admin.get("/reports/sales-by-month", endPeriod="2026-03")["rows"]

    assert (len(rows), rows[0]["period"], rows[-1]["period"]) == (12, "2025-04", "2026-03")


def test_month_opens_its_shipments(company):
    shipment = create_shipment(company, create_confirmed_order(company), 100)

    rows = company.admin.list_items("/reports/sales-by-month/shipments", period=get_period())

    assert [(row["id"], row["baseAmount"]) for row in rows] == [(shipment["id"], "1000.00")]


def test_stock_value_totals_fabric_and_trims(company):
    issue_stock(company, create_stocked_material(company, 100, "10"), 40)
    create_stocked_material(company, 500, "0.1", kind="trim")

    report = company.admin.get("/reports/stock-value")

    assert (report["fabricAmount"], report["trimAmount"], report["totalAmount"]) == ("600.00", "50.00", "650.00")


def test_stock_value_leaves_out_materials_that_are_used_up(company):
    issue_stock(company, create_stocked_material(company, 100), 100)

    assert company.admin.get("/reports/stock-value")["rows"] == []


def test_order_profit_totals_cover_every_page(company):
    for _ in range(2):
        create_costed_order(company, shipDate=get_date())

    report = company.admin.get("/reports/order-profit", limit=1)

    assert (len(report["items"]), report["totals"]["profit"], report["totals"]["marginPct"]) == (1, "20000.00", "25.0")


def test_order_profit_leaves_out_drafts_and_cancelled_orders(company):
    create_order(company, shipDate=get_date())
    cancel_order(company, create_confirmed_order(company, shipDate=get_date()))

    report = company.admin.get("/reports/order-profit")

    assert (report["items"], report["totals"]["orderCount"]) == ([], 0)


def test_order_profit_ends_with_the_ship_month_of_the_last_open_order(company):
    create_costed_order(company, shipDate=get_date(90))

    months = company.admin.get("/reports/order-profit")["months"]

    assert (months[-1]["period"], months[-1]["provisionalCount"]) == (get_period(90), 1)


def test_order_profit_can_leave_out_orders_that_have_not_finished_shipping(company):
    create_confirmed_order(company)
    create_shipment(company, create_costed_order(company, shipDate=get_date()), isFinal=True)

    report = company.admin.get("/reports/order-profit", finishedOnly=True)

    assert (len(report["items"]), report["totals"]["profit"]) == (1, "10000.00")


def test_order_profit_of_finished_orders_leaves_out_an_order_whose_shipments_are_voided(company):
    order = create_confirmed_order(company, shipDate=get_date())
    void_shipment(company, create_shipment(company, order, isFinal=True))
    report = company.admin.get("/reports/order-profit", finishedOnly=True)
    assert (report["items"], report["totals"]["orderCount"]) == ([], 0)
