from decimal import Decimal

import pytest

from tests.base_data.factories import create_material
from tests.inventory.factories import get_balance, issue_stock, receive_stock
from tests.purchasing.factories import (
    build_purchase_line,
    build_receipt,
    create_partly_received_purchase_order,
    create_pending_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
    receive_purchase_order,
    reverse_latest_receipt,
)
from tests.support.api import generate_id, get_date, get_error, run_concurrently


@pytest.fixture
def material(company):
    return create_material(company)


def place_line(company, material, qty="100", price="10", **overrides):
    return create_placed_purchase_order(company, lines=[build_purchase_line(material, qty, price)], **overrides)


def request_receipt(company, purchase_order, qty=None, **overrides):
    path = f"/purchase-orders/{purchase_order['id']}/receipts"
    return company.admin.request("POST", path, build_receipt(purchase_order, qty, **overrides))


def request_reversal(company, purchase_order, reason="Wrong delivery"):
    path = f"/purchase-receipts/{purchase_order['receipts'][0]['id']}/reverse"
    return company.admin.request("POST", path, {"reason": reason})


def list_payables(company):
    entries = company.admin.list_items("/ledger-entries", kind="payable")
    return [entry for entry in entries if entry["voidedAt"] is None]


def test_partial_receipt_leaves_the_rest_open(company, material):
    received = receive_purchase_order(company, place_line(company, material), "40")

    assert (received["status"], received["lines"][0]["unreceivedQty"]) == ("partly_received", "60")


def test_last_part_completes_the_purchase_order(company):
    assert receive_purchase_order(company, create_partly_received_purchase_order(company), "60")["status"] == "received"


def test_purchase_order_stays_open_until_every_line_arrives(company, material):
    lines = [build_purchase_line(material), build_purchase_line(create_material(company))]
    purchase_order = create_placed_purchase_order(company, lines=lines)

    received = receive_purchase_order(company, purchase_order, lines=[{"materialId": material["id"], "qty": "110"}])

    assert (received["status"], received["receivedPct"]) == ("partly_received", 50)


def test_receipt_updates_the_moving_average(company, material):
    receive_stock(company, material, 10, unit_cost="10")

    receive_purchase_order(company, place_line(company, material, "10", "20"))

    assert Decimal(company.admin.get(f"/stock/{material['id']}")["avgCost"]) == 15


def test_foreign_receipt_is_valued_in_the_base_currency(company, material):
    receive_purchase_order(company, place_line(company, material, "100", "2", currency="USD", exchangeRate="7.1"))

    assert get_balance(company, material) == (100, 1420)


def test_receipt_posts_a_payable_due_after_the_payment_terms(company, material):
    receive_purchase_order(company, place_line(company, material), "40", date=get_date(-2))

    [payable] = list_payables(company)

    assert (payable["amount"], payable["dueDate"]) == ("400.00", get_date(28))


def test_partial_receipts_sum_to_the_line_amount(company, material):
    purchase_order = place_line(company, material, "1000", "1.005")

    for qty in ("333", "333", "334"):
        receive_purchase_order(company, purchase_order, qty)

    assert sum(Decimal(payable["amount"]) for payable in list_payables(company)) == 1005
    assert get_balance(company, material) == (1000, 1005)


@pytest.mark.parametrize(("qty", "expected_status_code"), [("110", 201), ("110.0001", 422)])
def test_receipt_may_exceed_its_line_by_ten_percent(company, material, qty, expected_status_code):
    assert request_receipt(company, place_line(company, material), qty).status_code == expected_status_code


def test_over_receipt_error_names_the_remaining_allowance(company):
    response = request_receipt(company, create_partly_received_purchase_order(company), "71")

    assert get_error(response) == (422, "over_receipt")
    assert response.json()["params"]["maxQty"] == "70"


def test_over_receipt_follows_the_company_setting(company, material):
    company.update_settings(overReceiptPct="0")

    assert get_error(request_receipt(company, place_line(company, material), "101")) == (422, "over_receipt")


def test_over_receipt_leaves_another_purchase_order_on_order(company, material):
    place_line(company, material, "50")

    receive_purchase_order(company, place_line(company, material, "100"), "105")

    assert company.admin.get(f"/stock/{material['id']}")["onOrder"] == "50"


def test_concurrent_receipts_cannot_exceed_the_limit(company, material):
    purchase_order = place_line(company, material)

    run_concurrently([lambda: request_receipt(company, purchase_order, "40")] * 5)

    assert get_balance(company, material) == (80, 800)


def test_replayed_final_receipt_posts_once(company, material):
    purchase_order, receipt_id = place_line(company, material), generate_id()

    run_concurrently([lambda: receive_purchase_order(company, purchase_order, id=receipt_id)] * 3)

    assert get_balance(company, material) == (100, 1000)


def test_receipt_id_of_another_purchase_order_returns_409(company, material):
    [receipt] = create_partly_received_purchase_order(company)["receipts"]

    assert get_error(request_receipt(company, place_line(company, material), id=receipt["id"])) == (409, "id_in_use")


@pytest.mark.parametrize("create_record", [create_purchase_order, create_pending_purchase_order])
def test_receiving_before_placement_returns_409(company, create_record):
    assert get_error(request_receipt(company, create_record(company))) == (409, "invalid_transition")


def test_receiving_a_material_that_was_not_ordered_returns_422(company, material):
    lines = [{"materialId": material["id"], "qty": "1"}]

    response = request_receipt(company, create_placed_purchase_order(company), lines=lines)

    assert get_error(response) == (422, "material_not_on_purchase_order")


def test_future_receipt_date_returns_422(company, material):
    response = request_receipt(company, place_line(company, material), date=get_date(1))

    assert get_error(response) == (422, "date_in_future")


def test_reversal_removes_the_stock(company, material):
    reverse_latest_receipt(company, receive_purchase_order(company, place_line(company, material)))

    assert get_balance(company, material) == (0, 0)


def test_reversal_voids_the_payable(company):
    reverse_latest_receipt(company, create_partly_received_purchase_order(company))

    assert list_payables(company) == []


def test_reversing_the_only_receipt_returns_to_ordered(company):
    reopened = reverse_latest_receipt(company, create_partly_received_purchase_order(company))

    assert (reopened["status"], reopened["lines"][0]["receivedQty"]) == ("ordered", "0")


def test_reversed_receipt_stays_in_the_history(company):
    reopened = reverse_latest_receipt(company, create_partly_received_purchase_order(company))

    assert [receipt["voidReason"] for receipt in reopened["receipts"]] == ["Wrong delivery"]


def test_reversal_reopens_a_purchase_order_that_was_closed_short(company):
    purchase_order = receive_purchase_order(company, create_partly_received_purchase_order(company), "10")
    closed = company.admin.post(f"/purchase-orders/{purchase_order['id']}/close")

    reopened = reverse_latest_receipt(company, closed)

    assert (reopened["status"], reopened["isClosedShort"]) == ("partly_received", False)


def test_receipts_after_a_reversal_sum_to_the_line_amount(company, material):
    purchase_order = place_line(company, material, "1000", "1.005")
    first_part = receive_purchase_order(company, purchase_order, "333")
    receive_purchase_order(company, purchase_order, "333")
    reverse_latest_receipt(company, first_part)

    receive_purchase_order(company, purchase_order, "667")

    assert sum(Decimal(payable["amount"]) for payable in list_payables(company)) == 1005


def test_reversal_value_is_capped_at_the_stock_value(company, material):
    receive_stock(company, material, 10, unit_cost="10")
    received = receive_purchase_order(company, place_line(company, material, "10", "20"))
    issue_stock(company, material, 10)

    reverse_latest_receipt(company, received)

    assert get_balance(company, material) == (0, 0)


def test_reversal_needs_the_quantity_in_stock(company, material):
    received = receive_purchase_order(company, place_line(company, material))
    issue_stock(company, material, 1)

    assert get_error(request_reversal(company, received)) == (422, "not_enough_stock")


def test_reversal_needs_a_reason(company):
    assert request_reversal(company, create_partly_received_purchase_order(company), " ").status_code == 422


def test_one_of_two_concurrent_reversals_succeeds(company):
    received = create_partly_received_purchase_order(company)

    responses = run_concurrently([lambda: request_reversal(company, received)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
