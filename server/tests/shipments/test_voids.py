from functools import partial

import pytest

from tests.sales_orders.factories import advance_order, build_line, create_confirmed_order, read_order, request_advance
from tests.shipments.factories import create_shipment, request_shipment, void_shipment
from tests.support.api import get_date, get_error, run_concurrently


@pytest.fixture
def order_awaiting_replacement(company, order):
    void_shipment(company, create_shipment(company, order, isFinal=True))
    return read_order(company, order)


def request_void(company, shipment, reason="Entered twice"):
    return company.admin.request("POST", f"/shipments/{shipment['id']}/void", {"reason": reason})


def test_void_undoes_the_shipped_qty(company, order):
    void_shipment(company, create_shipment(company, order, 400))

    assert read_order(company, order)["shippedQty"] == 0


def test_voided_shipment_stays_readable_with_its_reason(company, order):
    shipment = void_shipment(company, create_shipment(company, order), "Wrong order")

    voided = company.admin.get(f"/shipments/{shipment['id']}")
    assert (voided["voidReason"], voided["voidedByName"], voided["allowedActions"]) == ("Wrong order", "Admin", [])


def test_void_voids_the_receivable(company, order):
    shipment = void_shipment(company, create_shipment(company, order))

    assert company.admin.get(f"/ledger-entries/{shipment['receivableId']}")["voidedAt"] is not None


def test_void_keeps_the_stage(order_awaiting_replacement):
    assert order_awaiting_replacement["stage"] == "shipped"


def test_void_restores_the_previous_balance_date(company, order):
    create_shipment(company, order, 100, balanceShipDate=get_date(95))

    void_shipment(company, create_shipment(company, order, 100, balanceShipDate=get_date(100)))

    assert read_order(company, order)["balanceShipDate"] == get_date(95)


def test_rounding_ignores_a_voided_shipment(company):
    order = create_confirmed_order(company, lines=[build_line(unitPrice="1.005")])
    void_shipment(company, create_shipment(company, order, 333))

    assert create_shipment(company, order, 333)["amount"] == "334.67"


def test_blank_reason_returns_422(company, order):
    assert get_error(request_void(company, create_shipment(company, order), " ")) == (422, "validation_failed")


def test_one_of_two_concurrent_voids_returns_409(company, order):
    responses = run_concurrently([partial(request_void, company, create_shipment(company, order))] * 2)

    assert sorted(get_error(response) for response in responses) == [(200, None), (409, "already_voided")]


def test_void_on_a_closed_order_returns_409(company, order):
    shipment = create_shipment(company, order, isFinal=True)
    advance_order(company, order, "closed")

    assert get_error(request_void(company, shipment)) == (409, "order_read_only")


def test_shipped_order_accepts_a_replacement(company, order_awaiting_replacement):
    assert request_shipment(company, order_awaiting_replacement, 990, isFinal=True).status_code == 201


def test_replacement_may_be_split_in_two(company, order_awaiting_replacement):
    create_shipment(company, order_awaiting_replacement, 600)

    assert request_shipment(company, order_awaiting_replacement, 400, isFinal=True).status_code == 201


def test_shipment_after_the_replacement_returns_409(company, order_awaiting_replacement):
    create_shipment(company, order_awaiting_replacement, 990, isFinal=True)

    assert get_error(request_shipment(company, order_awaiting_replacement, 10)) == (409, "order_fully_shipped")


def test_closing_with_only_voided_shipments_returns_422(company, order_awaiting_replacement):
    response = request_advance(company, order_awaiting_replacement, "closed")

    assert get_error(response) == (422, "shipment_required")
