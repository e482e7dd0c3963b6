import pytest

from tests.base_data.factories import create_customer, create_material, create_supplier
from tests.purchasing.factories import (
    build_purchase_line,
    build_purchase_order,
    create_pending_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
    receive_purchase_order,
)
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.support.api import generate_id, get_date, get_error, parse_success, run_concurrently


def request_create(company, **overrides):
    return company.admin.request("POST", "/purchase-orders", build_purchase_order(company, **overrides))


def request_update(company, purchase_order, **changes):
    body = {"version": purchase_order["version"], **changes}
    return company.admin.request("PATCH", f"/purchase-orders/{purchase_order['id']}", body)


def update_purchase_order(company, purchase_order, **changes):
    return parse_success(request_update(company, purchase_order, **changes))


def test_total_sums_the_rounded_lines(company):
    lines = [build_purchase_line(create_material(company), "1", "1.005") for _ in range(2)]

    assert create_purchase_order(company, lines=lines)["totalAmount"] == "2.02"


def test_concurrent_creates_get_distinct_numbers(company):
    request = build_purchase_order(company)

    drafts = run_concurrently([lambda: company.admin.post("/purchase-orders", request)] * 20)

    assert {draft["poNo"] for draft in drafts} == {f"PO-{number:04d}" for number in range(1, 21)}


def test_replayed_create_returns_the_stored_draft(company):
    request = build_purchase_order(company, id=generate_id())
    company.admin.post("/purchase-orders", request)

    assert company.admin.post("/purchase-orders", request)["poNo"] == "PO-0001"


def test_supplier_in_a_foreign_currency_requires_a_rate(company):
    response = request_create(company, supplierId=create_supplier(company, currency="USD")["id"])

    assert get_error(response) == (422, "exchange_rate_required")


def test_customer_as_supplier_returns_422(company):
    response = request_create(company, supplierId=create_customer(company)["id"])

    assert get_error(response) == (422, "wrong_party_type")


def test_repeated_material_returns_422(company):
    response = request_create(company, lines=[build_purchase_line(create_material(company))] * 2)

    assert get_error(response) == (422, "duplicate_material")


@pytest.mark.parametrize("line_count", [0, 501])
def test_line_count_outside_the_limits_returns_422(company, line_count):
    lines = [build_purchase_line({"id": generate_id()}) for _ in range(line_count)]

    assert request_create(company, lines=lines).status_code == 422


@pytest.mark.parametrize(("qty", "price"), [("0", "1"), ("-1", "1"), ("1.00001", "1"), ("1", "-1"), ("NaN", "1")])
def test_invalid_qty_or_price_returns_422(company, qty, price):
    response = request_create(company, lines=[build_purchase_line(create_material(company), qty, price)])

    assert response.status_code == 422


def test_linking_a_cancelled_order_returns_409(company):
    order = cancel_order(company, create_confirmed_order(company))

    assert get_error(request_create(company, orderIds=[order["id"]])) == (409, "order_read_only")


def test_editing_a_draft_replaces_its_lines(company):
    draft = create_purchase_order(company)
    material = create_material(company)

    updated = update_purchase_order(company, draft, lines=[build_purchase_line(material, "3", "7")])

    assert ([line["materialId"] for line in updated["lines"]], updated["totalAmount"]) == ([material["id"]], "21.00")


def test_editing_a_draft_replaces_its_linked_orders(company):
    draft = create_purchase_order(company, orderIds=[create_confirmed_order(company)["id"]])
    order_ids = [create_confirmed_order(company)["id"]]

    assert update_purchase_order(company, draft, orderIds=order_ids)["orderIds"] == order_ids


def test_changing_the_currency_recomputes_the_base_amount(company):
    updated = update_purchase_order(company, create_purchase_order(company), currency="USD", exchangeRate="7.1")

    assert updated["baseAmount"] == "7100.00"


def test_changing_to_a_foreign_currency_requires_a_rate(company):
    response = request_update(company, create_purchase_order(company), currency="USD")

    assert get_error(response) == (422, "exchange_rate_required")


def test_stale_version_returns_409(company):
    draft = create_purchase_order(company)
    update_purchase_order(company, draft, notes="First edit")

    assert get_error(request_update(company, draft, notes="Second edit")) == (409, "stale_version")


def test_expected_date_is_editable_once_placed(company):
    updated = update_purchase_order(company, create_placed_purchase_order(company), expectedDate=get_date(9))

    assert updated["expectedDate"] == get_date(9)


def test_lines_are_locked_once_placed(company):
    lines = [build_purchase_line(create_material(company))]

    response = request_update(company, create_placed_purchase_order(company), lines=lines)

    assert get_error(response) == (409, "purchase_order_locked")


def test_pending_purchase_order_is_locked(company):
    response = request_update(company, create_pending_purchase_order(company), expectedDate=get_date(9))

    assert get_error(response) == (409, "purchase_order_locked")


def test_received_purchase_order_is_locked(company):
    received = receive_purchase_order(company, create_placed_purchase_order(company))

    assert get_error(request_update(company, received, notes="Late")) == (409, "purchase_order_locked")
