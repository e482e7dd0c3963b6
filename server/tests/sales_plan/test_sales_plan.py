from tests.base_data.factories import create_customer
from tests.sales_orders.factories import build_line, cancel_order, create_confirmed_order, create_order
from tests.sales_plan.factories import MARCH, NEXT_YEAR, build_target, create_target, get_plan_month
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import get_date, get_error, parse_success

SHIP_DATE = f"{MARCH}-15"


def replace_targets(company, targets, **scope):
    return company.admin.request("PUT", "/sales-targets", {"year": NEXT_YEAR, "targets": targets, **scope})


def test_plan_has_twelve_months(company):
    months = company.admin.get("/sales-plan", year=2030)["months"]

    assert [month["period"] for month in months] == [f"2030-{month:02d}" for month in range(1, 13)]


def test_confirmed_order_is_booked_in_its_ship_month(company):
    create_confirmed_order(company, shipDate=SHIP_DATE)

    assert get_plan_month(company)["bookedAmount"] == "10000.00"


def test_booked_amount_is_in_base_currency(company):
    create_confirmed_order(company, shipDate=SHIP_DATE, currency="USD", exchangeRate="7.1", lines=[build_line(qty=100)])

    assert get_plan_month(company)["bookedAmount"] == "7100.00"


def test_draft_and_cancelled_orders_are_not_booked(company):
    create_order(company, shipDate=SHIP_DATE)
    cancel_order(company, create_confirmed_order(company, shipDate=SHIP_DATE))

    assert get_plan_month(company)["bookedAmount"] == "0.00"


def test_shipment_counts_in_its_own_month(company):
    create_shipment(company, create_confirmed_order(company, shipDate=SHIP_DATE), qty=400)

    assert get_plan_month(company, get_date()[:7])["shippedAmount"] == "4000.00"
    assert get_plan_month(company)["shippedAmount"] == "0.00"


def test_voided_shipment_is_not_shipped(company):
    void_shipment(company, create_shipment(company, create_confirmed_order(company), qty=400))

    assert get_plan_month(company, get_date()[:7])["shippedAmount"] == "0.00"


def test_scopes_are_never_added_together(company):
    customer_id = create_customer(company)["id"]
    create_target(company, amount="100000")
    create_target(company, amount="40000", customerId=customer_id)
    create_target(company, amount="70000", ownerId=company.admin.id)

    assert get_plan_month(company)["targetAmount"] == "100000.00"
    assert get_plan_month(company, customerId=customer_id)["targetAmount"] == "40000.00"
    assert get_plan_month(company, ownerId=company.admin.id)["targetAmount"] == "70000.00"


def test_customer_plan_books_only_that_customer(company):
    order = create_confirmed_order(company, shipDate=SHIP_DATE)
    create_confirmed_order(company, shipDate=SHIP_DATE)

    assert get_plan_month(company, customerId=order["customerId"])["bookedQty"] == 1000


def test_breakdown_includes_a_customer_with_only_a_target(company):
    create_target(company, customerId=create_customer(company, name="Arlet")["id"])

    items = company.admin.list_items("/sales-plan/breakdown", year=NEXT_YEAR, groupBy="customer")

    assert [(item["name"], item["targetAmount"]) for item in items] == [("Arlet", "100000.00")]


def test_month_lists_its_booked_orders(company):
    order = create_confirmed_order(company, shipDate=f"{MARCH}-31")
    create_confirmed_order(company, shipDate=f"{NEXT_YEAR}-04-01")

    assert [item["id"] for item in company.admin.list_items("/sales-plan/orders", period=MARCH)] == [order["id"]]


def test_search_of_a_month_matches_the_customer_po_number(company):
    create_confirmed_order(company, shipDate=SHIP_DATE)
    order = create_confirmed_order(company, shipDate=SHIP_DATE, customerPoNo="45001")

    items = company.admin.list_items("/sales-plan/orders", period=MARCH, search="4500")

    assert [item["id"] for item in items] == [order["id"]]


def test_search_of_targets_matches_the_period(company):
    create_target(company, period=f"{NEXT_YEAR}-01")
    create_target(company)

    assert [target["period"] for target in company.admin.list_items("/sales-targets", search=MARCH)] == [MARCH]


def test_targets_create_no_purchase_suggestions(company):
    create_target(company, qty=5000)

    assert company.admin.list_items("/purchase-suggestions") == []


def test_second_target_for_a_month_returns_409(company):
    create_target(company)

    assert get_error(company.admin.request("POST", "/sales-targets", build_target())) == (409, "target_exists")


def test_target_with_two_scopes_returns_422(company):
    target = build_target(customerId=create_customer(company)["id"], ownerId=company.admin.id)

    assert get_error(company.admin.request("POST", "/sales-targets", target)) == (422, "target_scope_conflict")


def test_replacing_a_year_updates_adds_and_removes_months(company):
    create_target(company, period=f"{NEXT_YEAR}-01")
    create_target(company)

    parse_success(replace_targets(company, [build_target(amount="5"), build_target(period=f"{NEXT_YEAR}-04")]))

    targets = company.admin.list_items("/sales-targets")
    assert [(target["period"][5:], target["amount"]) for target in targets] == [("03", "5"), ("04", "100000")]


def test_replacing_a_year_leaves_other_scopes_unchanged(company):
    create_target(company)

    parse_success(replace_targets(company, [], ownerId=company.admin.id))

    assert get_plan_month(company)["targetAmount"] == "100000.00"


def test_replacing_with_a_month_of_another_year_returns_422(company):
    assert get_error(replace_targets(company, [build_target(period="2001-01")])) == (422, "target_periods_invalid")
