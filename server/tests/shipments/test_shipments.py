from decimal import Decimal
from functools import partial

import pytest

from tests.sales_orders.factories import (
    advance_order,
    build_line,
    cancel_order,
    create_confirmed_order,
    create_order,
    read_order,
)
from tests.shipments.factories import build_shipment, create_shipment, request_shipment
from tests.support.api import generate_id, get_date, get_error, run_concurrently


def test_partial_shipment_keeps_the_stage(company, order):
    create_shipment(company, order, 400)

    assert read_order(company, order)["stage"] == "confirmed"


def test_order_lines_show_the_shipped_qty(company):
    order = create_confirmed_order(company, lines=[build_line(size="S"), build_line(size="M")])
    create_shipment(company, order, 400)
    create_shipment(company, order, 100)

    assert [line["shippedQty"] for line in read_order(company, order)["lines"]] == [500, 0]


def test_final_shipment_moves_the_order_to_shipped_on_its_date(company, order):
    create_shipment(company, order, isFinal=True, date=get_date(-1))

    shipped_order = read_order(company, order)
    assert (shipped_order["stage"], shipped_order["shippedDate"]) == ("shipped", get_date(-1))


def test_1030_of_1000_pieces_ship_at_3_pct(company, order):
    assert create_shipment(company, order, 1030)["totalQty"] == 1030


def test_1031_of_1000_pieces_return_422_at_3_pct(company, order):
    assert get_error(request_shipment(company, order, 1031)) == (422, "shipment_above_tolerance")


def test_tolerance_error_names_the_available_qty(company, order):
    create_shipment(company, order, 600)

    assert request_shipment(company, order, 431).json()["params"] == {"maxQty": 1030, "availableQty": 430}


def test_tolerance_is_rounded_down(company):
    order = create_confirmed_order(company, lines=[build_line(qty=99)])

    assert request_shipment(company, order, 102).json()["params"]["maxQty"] == 101


def test_concurrent_shipments_cannot_exceed_the_tolerance(company, order):
    responses = run_concurrently([partial(request_shipment, company, order, 600)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_one_line_above_its_tolerance_only_warns(company):
    order = create_confirmed_order(company, lines=[build_line(size="S", qty=100), build_line(size="M", qty=900)])

    warnings = create_shipment(company, order, 110)["warnings"]

    assert warnings == [{"code": "line_above_tolerance", "colour": "Navy", "size": "S", "excessQty": 7}]


def test_1000_at_1_005_in_three_shipments_total_1005(company):
    order = create_confirmed_order(company, lines=[build_line(unitPrice="1.005")])

    amounts = [create_shipment(company, order, qty)["amount"] for qty in (333, 333, 334)]

    assert amounts == ["334.67", "334.66", "335.67"]
    assert sum(map(Decimal, amounts)) == Decimal("1005.00")


def test_shipment_posts_a_receivable_due_after_the_payment_terms(company):
    order = create_confirmed_order(company, currency="USD", exchangeRate="7.1", lines=[build_line(unitPrice="2")])

    receivable = company.admin.get(f"/ledger-entries/{create_shipment(company, order, 400)['receivableId']}")

    assert (receivable["amount"], receivable["currency"], receivable["dueDate"]) == ("800.00", "USD", get_date(30))


def test_concurrent_replays_of_a_final_shipment_ship_once(company, order):
    create = partial(company.admin.post, "/shipments", build_shipment(order, id=generate_id(), isFinal=True))

    run_concurrently([create] * 3)

    assert read_order(company, order)["shippedQty"] == 1000


def test_partial_shipment_sets_the_balance_date(company, order):
    create_shipment(company, order, 400, balanceShipDate=get_date(100))

    assert read_order(company, order)["balanceShipDate"] == get_date(100)


def test_balance_date_before_the_shipment_returns_422(company, order):
    response = request_shipment(company, order, 400, balanceShipDate=get_date(-1))

    assert get_error(response) == (422, "balance_before_shipment")


def test_balance_date_on_a_final_shipment_returns_422(company, order):
    response = request_shipment(company, order, isFinal=True, balanceShipDate=get_date(1))

    assert get_error(response) == (422, "final_shipment_has_balance")


def test_cell_that_was_not_ordered_returns_422(company, order):
    response = request_shipment(company, order, lines=[{"colour": "Red", "size": "M", "qty": 1}])

    assert get_error(response) == (422, "cell_not_ordered")


@pytest.mark.parametrize("quantities", [[], [0], [-1], [1.5], [1, 1]], ids=str)
def test_invalid_lines_return_422(company, order, quantities):
    lines = [{"colour": "Navy", "size": "M", "qty": qty} for qty in quantities]

    assert get_error(request_shipment(company, order, lines=lines)) == (422, "validation_failed")


def test_shipment_of_a_draft_returns_409(company):
    assert get_error(request_shipment(company, create_order(company))) == (409, "shipment_before_confirmation")


def test_shipment_of_a_cancelled_order_returns_409(company, order):
    cancel_order(company, order)

    assert get_error(request_shipment(company, order)) == (409, "order_read_only")


def test_shipment_of_a_shipped_order_returns_409(company, order):
    create_shipment(company, order, 400)
    advance_order(company, order, "shipped")

    assert get_error(request_shipment(company, order, 100)) == (409, "order_fully_shipped")


def test_bill_of_lading_no_can_be_added_later(company, order):
    shipment = create_shipment(company, order)

    updated = company.admin.patch(f"/shipments/{shipment['id']}", {"version": 1, "billOfLadingNo": "NGB001"})

    assert updated["billOfLadingNo"] == "NGB001"


def test_list_holds_the_shipments_of_one_order_newest_first(company, order):
    create_shipment(company, create_confirmed_order(company))
    create_shipment(company, order, 100)
    create_shipment(company, order, 200, date=get_date(-3))

    assert [item["totalQty"] for item in company.admin.list_items("/shipments", orderId=order["id"])] == [100, 200]


@pytest.mark.parametrize("role", ["buyer", "production", "warehouse"])
def test_prices_are_withheld_from_the_detail(company, order, role):
    shipment = company.get_user(role).get(f"/shipments/{create_shipment(company, order)['id']}")

    line = shipment["lines"][0]
    assert [shipment["amount"], shipment["receivableId"], line["unitPrice"], line["amount"]] == [None] * 4


def test_amount_is_withheld_from_the_list(company, order):
    create_shipment(company, order)

    assert company.get_user("warehouse").list_items("/shipments")[0]["amount"] is None
