from functools import partial

import pytest

from tests.approvals.factories import approve_request, reject_request, request_decision
from tests.sales_orders.factories import (
    amend_order,
    build_line,
    cancel_order,
    create_confirmed_order,
    create_order,
    create_pending_order,
    read_order,
    request_amendment,
)
from tests.shipments.factories import create_shipment
from tests.support.api import generate_id, get_date, get_error, run_concurrently


@pytest.fixture
def order(company):
    """A confirmed order of CNY 49,000."""
    return create_confirmed_order(company, lines=[build_line(qty=4900)])


@pytest.fixture
def large_order(company):
    """A confirmed order of CNY 60,000."""
    return approve_request(company, create_pending_order(company)["approval"])["order"]


@pytest.fixture
def pending_amendment(company, order):
    return amend_order(company, order, lines=[build_line(qty=6100)])


def test_amendment_within_the_threshold_applies_at_once(company, order):
    amend_order(company, order, lines=[build_line(qty=4000, unitPrice="11")], shipDate=get_date(100))

    amended_order = read_order(company, order)
    assert (amended_order["totalAmount"], amended_order["shipDate"]) == ("44000.00", get_date(100))


def test_history_holds_old_and_new_values(company, order):
    amend_order(company, order, lines=[build_line(qty=4000, unitPrice="11"), build_line(size="L", qty=50)])

    (amendment,) = company.admin.list_items(f"/orders/{order['id']}/amendments")
    assert amendment["lineChanges"] == [
        {"colour": "Navy", "size": "M", "oldQty": 4900, "newQty": 4000, "oldUnitPrice": "10", "newUnitPrice": "11"},
        {"colour": "Navy", "size": "L", "oldQty": 0, "newQty": 50, "oldUnitPrice": None, "newUnitPrice": "10"},
    ]


def test_history_lists_the_newest_amendment_first(company, order):
    amend_order(company, order, shipDate=get_date(100))
    amend_order(company, read_order(company, order), shipDate=get_date(110))

    amendments = company.admin.list_items(f"/orders/{order['id']}/amendments")

    assert [(item["number"], item["oldShipDate"]) for item in amendments] == [(2, get_date(100)), (1, get_date(90))]


def test_history_withholds_prices_from_other_roles(company, order):
    amendment = amend_order(company, order, lines=[build_line(qty=4000, unitPrice="11")])

    read = company.get_user("warehouse").get(f"/amendments/{amendment['id']}")

    (change,) = read["lineChanges"]
    assert {read["oldTotalAmount"], read["newTotalAmount"], change["oldUnitPrice"], change["newUnitPrice"]} == {None}


def test_amendment_requires_a_reason(company, order):
    response = request_amendment(company, order, reason=" ", shipDate=get_date(100))

    assert list(response.json()["fields"]) == ["reason"]


def test_amendment_without_a_change_returns_422(company, order):
    response = request_amendment(company, order, lines=[build_line(qty=4900, unitPrice="10.00")])

    assert get_error(response) == (422, "amendment_unchanged")


def test_amendment_of_an_outdated_version_returns_409(company, order):
    amend_order(company, order, shipDate=get_date(100))

    assert get_error(request_amendment(company, order, shipDate=get_date(110))) == (409, "stale_version")


def test_draft_cannot_be_amended(company):
    response = request_amendment(company, create_order(company), shipDate=get_date(100))

    assert get_error(response) == (409, "order_not_amendable")


def test_concurrent_replays_apply_one_amendment(company, order):
    company.get_user("sales")
    amend = partial(amend_order, company, order, id=generate_id(), shipDate=get_date(100))

    run_concurrently([amend, amend])

    assert read_order(company, order)["amendmentCount"] == 1


@pytest.mark.parametrize("line", [build_line(qty=499), build_line(size="L", qty=4900)])
def test_line_cannot_drop_below_its_shipped_qty(company, order, line):
    create_shipment(company, order, qty=500)

    assert get_error(request_amendment(company, order, lines=[line])) == (422, "line_below_shipped")


def test_line_may_drop_to_its_shipped_qty(company, order):
    create_shipment(company, order, qty=500)

    assert amend_order(company, order, lines=[build_line(qty=500)])["status"] == "applied"


def test_total_cannot_drop_below_the_shipped_total(company):
    order = create_confirmed_order(company, lines=[build_line(qty=100), build_line(size="L", qty=100)])
    create_shipment(company, order, qty=150)

    assert get_error(request_amendment(company, order, lines=[build_line(qty=100)])) == (422, "total_below_shipped")


def test_new_ship_date_replaces_the_date_of_the_balance(company, order):
    create_shipment(company, order, qty=500, balanceShipDate=get_date(95))

    amend_order(company, order, shipDate=get_date(100))

    assert read_order(company, order)["balanceShipDate"] is None


def test_order_keeps_its_values_while_an_amendment_is_pending(company, order, pending_amendment):
    current_order = read_order(company, order)

    assert pending_amendment["status"] == "pending"
    assert (current_order["stage"], current_order["totalAmount"]) == ("confirmed", "49000.00")


def test_reducing_a_total_above_the_threshold_needs_approval(company, large_order):
    assert amend_order(company, large_order, lines=[build_line(qty=100)])["status"] == "pending"


def test_amendment_that_keeps_the_total_needs_no_approval(company, large_order):
    lines = [build_line(qty=3000), build_line(size="L", qty=3000)]

    assert amend_order(company, large_order, lines=lines, shipDate=get_date(100))["status"] == "applied"


def test_approving_applies_the_amendment(company, order, pending_amendment):
    approve_request(company, pending_amendment["approval"])

    assert read_order(company, order)["totalAmount"] == "61000.00"


def test_rejecting_keeps_the_stage_and_values(company, pending_amendment):
    detail = reject_request(company, pending_amendment["approval"])

    assert detail["amendment"]["status"] == "rejected"
    assert (detail["order"]["stage"], detail["order"]["totalAmount"]) == ("confirmed", "49000.00")


@pytest.mark.usefixtures("pending_amendment")
def test_second_amendment_waits_for_the_pending_one(company, order):
    assert get_error(request_amendment(company, order, shipDate=get_date(100))) == (409, "amendment_pending")


def test_withdrawing_allows_another_amendment(company, pending_amendment):
    detail = company.get_user("sales").post(f"/approvals/{pending_amendment['approval']['id']}/withdraw")

    assert "amend" in detail["order"]["allowedActions"]


def test_approving_rechecks_the_shipped_qty(company, large_order):
    amendment = amend_order(company, large_order, lines=[build_line(qty=100)])
    create_shipment(company, large_order, qty=500)

    assert get_error(request_decision(company.admin, amendment["approval"])) == (422, "line_below_shipped")


def test_approving_rechecks_the_stage(company, order, pending_amendment):
    create_shipment(company, order, isFinal=True)

    assert get_error(request_decision(company.admin, pending_amendment["approval"])) == (409, "order_not_amendable")


def test_cancelling_the_order_withdraws_its_pending_amendment(company, order, pending_amendment):
    cancel_order(company, order)

    amendment = company.admin.get(f"/amendments/{pending_amendment['id']}")
    assert (amendment["status"], amendment["approval"]["status"]) == ("withdrawn", "withdrawn")
