from datetime import date

import pytest

from seamport.letters_of_credit.terms import calculate_presentation_deadline
from tests.activity.factories import list_activity
from tests.follow_up.factories import get_milestone
from tests.letters_of_credit.factories import (
    build_letter_of_credit,
    create_letter_of_credit,
    create_presented_credit,
    run_credit_action,
)
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import generate_id, get_date, get_error, run_concurrently
from tests.trade_docs.factories import create_invoice, void_trade_doc


def request_credit(company, order, **overrides):
    return company.admin.request("POST", "/letters-of-credit", build_letter_of_credit(order, **overrides))


def create_expired_credit(company):
    return create_letter_of_credit(company, latestShipDate=get_date(-20), expiry=get_date(-1))


@pytest.mark.parametrize(
    ("expiry", "expected_deadline"), [(date(2027, 8, 15), date(2027, 8, 5)), (date(2027, 7, 30), date(2027, 7, 30))]
)
def test_presentation_deadline_is_the_earlier_of_21_days_and_expiry(expiry, expected_deadline):
    assert calculate_presentation_deadline(date(2027, 7, 15), 21, expiry) == expected_deadline


def test_deadline_counts_from_the_shipment(company):
    order = create_confirmed_order(company)
    create_shipment(company, order)

    assert create_letter_of_credit(company, order)["presentationDeadline"] == get_date(21)


def test_deadline_counts_from_the_latest_ship_date_without_a_shipment(company):
    order = create_confirmed_order(company)
    void_shipment(company, create_shipment(company, order))

    credit = create_letter_of_credit(company, order, latestShipDate=get_date(100), presentationDays=15)

    assert credit["presentationDeadline"] == get_date(115)


def test_credit_that_covers_the_order_has_no_warning(company):
    order = create_confirmed_order(company)
    create_invoice(company, order)

    assert create_letter_of_credit(company, order, latestShipDate=order["shipDate"])["warnings"] == []


def test_ship_date_after_the_latest_ship_date_warns(company):
    assert create_letter_of_credit(company, latestShipDate=get_date(89))["warnings"] == ["ship_date_too_late"]


def test_early_final_shipment_clears_the_ship_date_warning(company):
    order = create_confirmed_order(company)
    create_shipment(company, order, isFinal=True)

    assert create_letter_of_credit(company, order, latestShipDate=get_date(89))["warnings"] == []


def test_different_currency_warns(company):
    assert create_letter_of_credit(company, currency="USD")["warnings"] == ["currency_differs"]


@pytest.mark.parametrize(("tolerance_pct", "expected_warnings"), [("0", ["amount_exceeded"]), ("5", [])])
def test_invoiced_amount_is_compared_with_the_amount_plus_tolerance(company, tolerance_pct, expected_warnings):
    order = create_confirmed_order(company)
    create_invoice(company, order)

    credit = create_letter_of_credit(company, order, amount="9600", tolerancePct=tolerance_pct)

    assert credit["warnings"] == expected_warnings


def test_credits_of_one_order_cover_its_invoices_together(company):
    order = create_confirmed_order(company)
    create_invoice(company, order)
    create_letter_of_credit(company, order, amount="5000")

    assert create_letter_of_credit(company, order, amount="5000")["warnings"] == []


def test_voided_invoice_is_not_counted(company):
    order = create_confirmed_order(company)
    void_trade_doc(company, create_invoice(company, order))

    assert create_letter_of_credit(company, order)["invoicedAmount"] == "0.00"


def test_credit_is_valid_on_its_expiry_date(company):
    assert create_letter_of_credit(company, latestShipDate=get_date(), expiry=get_date())["status"] == "received"


def test_credit_is_expired_after_its_expiry_date(company):
    assert create_expired_credit(company)["status"] == "expired"


def test_extending_the_expiry_restores_an_expired_credit(company):
    path = f"/letters-of-credit/{create_expired_credit(company)['id']}"

    assert company.admin.patch(path, {"version": 1, "expiry": get_date(30)})["status"] == "received"


def test_list_separates_received_from_expired(company):
    expected_ids = {"received": create_letter_of_credit(company)["id"], "expired": create_expired_credit(company)["id"]}

    for status, expected_id in expected_ids.items():
        assert [item["id"] for item in company.admin.list_items("/letters-of-credit", status=status)] == [expected_id]


def test_paying_records_the_date(company):
    credit = run_credit_action(company, create_presented_credit(company), "pay", date=get_date(-1))

    assert (credit["status"], credit["paidDate"]) == ("paid", get_date(-1))


def test_paying_before_presentation_returns_409(company):
    response = company.admin.request("POST", f"/letters-of-credit/{create_letter_of_credit(company)['id']}/pay", {})

    assert get_error(response) == (409, "invalid_transition")


def test_one_of_two_concurrent_presentations_succeeds(company):
    path = f"/letters-of-credit/{create_letter_of_credit(company)['id']}/present"

    responses = run_concurrently([lambda: company.admin.request("POST", path, {})] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_revert_undoes_the_presentation(company):
    credit = run_credit_action(company, create_presented_credit(company), "revert")

    assert (credit["status"], credit["presentedDate"]) == ("received", None)


def test_editing_a_paid_credit_returns_409(company):
    credit = run_credit_action(company, create_presented_credit(company), "pay")

    changes = {"version": credit["version"], "amount": "1"}
    response = company.admin.request("PATCH", f"/letters-of-credit/{credit['id']}", changes)

    assert get_error(response) == (409, "lc_paid")


def test_expiry_before_the_latest_ship_date_returns_422(company):
    response = request_credit(company, create_confirmed_order(company), expiry=get_date(99))

    assert get_error(response) == (422, "lc_expiry_before_shipment")


def test_duplicate_number_returns_422(company):
    order = create_confirmed_order(company)
    create_letter_of_credit(company, order, lcNo="LC-1")

    assert get_error(request_credit(company, order, lcNo="lc-1")) == (422, "duplicate_value")


def test_credit_on_a_cancelled_order_returns_409(company):
    order = cancel_order(company, create_confirmed_order(company))

    assert get_error(request_credit(company, order)) == (409, "order_read_only")


def test_replayed_create_returns_the_stored_credit(company):
    order = create_confirmed_order(company)
    request = build_letter_of_credit(order, id=generate_id())

    assert company.admin.post("/letters-of-credit", request) == company.admin.post("/letters-of-credit", request)


def test_sales_has_no_actions(company):
    credit = create_letter_of_credit(company)

    assert company.get_user("sales").get(f"/letters-of-credit/{credit['id']}")["allowedActions"] == []


def test_credit_completes_the_deposit_milestone(company):
    order = create_confirmed_order(company, paymentMethod="lc")

    create_letter_of_credit(company, order)

    assert get_milestone(company, order, "deposit_received")["completedDate"] == get_date()


def test_moving_the_credit_to_another_order_reopens_the_deposit_milestone(company):
    order = create_confirmed_order(company, paymentMethod="lc")
    credit = create_letter_of_credit(company, order)

    changes = {"version": 1, "orderId": create_confirmed_order(company)["id"]}
    company.admin.patch(f"/letters-of-credit/{credit['id']}", changes)

    assert get_milestone(company, order, "deposit_received")["completedDate"] is None


def test_moving_the_credit_appears_in_the_history_of_the_previous_order(company):
    credit = create_letter_of_credit(company)

    changes = {"version": 1, "orderId": create_confirmed_order(company)["id"]}
    company.admin.patch(f"/letters-of-credit/{credit['id']}", changes)

    history = list_activity(company.admin, {"id": credit["orderId"]})
    assert "lc_updated" in [entry["code"] for entry in history]
