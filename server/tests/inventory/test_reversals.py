from collections import Counter

from tests.base_data.factories import create_material
from tests.inventory.factories import (
    adjust_stock,
    create_stocked_material,
    get_balance,
    issue_stock,
    receive_stock,
    request_reversal,
    return_stock,
    reverse_movement,
)
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import generate_id, get_error, run_concurrently


def test_reversing_a_receipt_removes_its_own_value(company):
    material = create_stocked_material(company, 10, unit_cost=10)

    reverse_movement(company, receive_stock(company, material, 10, unit_cost=20))

    assert get_balance(company, material) == (10, 100)


def test_reversing_a_receipt_to_zero_quantity_removes_all_value(company):
    material = create_stocked_material(company, 10, unit_cost=10)
    second_receipt = receive_stock(company, material, 10, unit_cost=20)
    issue_stock(company, material, 10)

    reverse_movement(company, second_receipt)

    assert get_balance(company, material) == (0, 0)


def test_reversed_receipt_value_is_capped_at_the_stock_value(company):
    material = create_stocked_material(company, 10, unit_cost=10)
    second_receipt = receive_stock(company, material, 10, unit_cost=20)
    issue_stock(company, material, 9)

    reverse_movement(company, second_receipt)

    assert get_balance(company, material) == (1, 0)


def test_reversing_a_receipt_needs_its_quantity_in_stock(company):
    material = create_material(company)
    receipt = receive_stock(company, material, 10)
    issue_stock(company, material, 1)

    assert get_error(request_reversal(company, receipt)) == (422, "not_enough_stock")


def test_reversing_an_issue_restores_its_value(company):
    material = create_stocked_material(company, 10, unit_cost=10)
    issue = issue_stock(company, material, 4)
    receive_stock(company, material, 10, unit_cost=20)

    reverse_movement(company, issue)

    assert get_balance(company, material) == (20, 300)


def test_reversing_an_issue_that_was_partly_returned_returns_422(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 10)
    issue = issue_stock(company, material, 10, order)
    return_stock(company, material, 1, order)

    assert get_error(request_reversal(company, issue)) == (422, "return_exceeds_issued")


def test_reversing_a_return_counts_it_as_issued_again(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 10)
    issue_stock(company, material, 10, order)

    reverse_movement(company, return_stock(company, material, 4, order))

    assert company.admin.get(f"/orders/{order['id']}/stock")["lines"][0]["issuedQty"] == "10"


def test_reversing_an_adjustment_restores_the_balance(company):
    material = create_stocked_material(company, 100)

    reverse_movement(company, adjust_stock(company, material, 60))

    assert get_balance(company, material) == (100, 1000)


def test_reversed_movement_stays_in_the_history_without_actions(company):
    receipt = receive_stock(company, create_material(company), 10)

    reverse_movement(company, receipt)

    history = company.admin.list_items("/stock-movements")
    assert [(row["reversalOfId"], row["isReversed"], row["allowedActions"]) for row in history] == [
        (receipt["id"], False, []),
        (None, True, []),
    ]


def test_only_one_of_concurrent_reversals_succeeds(company):
    issue = issue_stock(company, create_stocked_material(company, 10), 4)

    responses = run_concurrently([lambda: request_reversal(company, issue)] * 4)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 3}


def test_replayed_reversal_returns_the_stored_movement(company):
    issue, reversal_id = issue_stock(company, create_stocked_material(company, 10), 4), generate_id()

    assert reverse_movement(company, issue, id=reversal_id) == reverse_movement(company, issue, id=reversal_id)


def test_reversing_a_reversal_returns_422(company):
    reversal = reverse_movement(company, receive_stock(company, create_material(company), 10))

    assert get_error(request_reversal(company, reversal)) == (422, "reversal_not_reversible")


def test_reversal_without_a_reason_returns_422(company):
    assert request_reversal(company, receive_stock(company, create_material(company), 10), reason="").status_code == 422
