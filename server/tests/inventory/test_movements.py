from collections import Counter

import pytest

from tests.base_data.factories import create_material
from tests.inventory.factories import (
    adjust_stock,
    build_adjustment,
    build_movement,
    create_stocked_material,
    get_balance,
    issue_stock,
    receive_stock,
    return_stock,
)
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.support.api import generate_id, get_date, get_error, run_concurrently


def request_issue(company, material, qty, order=None, **overrides):
    return company.admin.request("POST", "/stock/issue", build_movement(material, qty, order, **overrides))


def request_return(company, material, qty, order):
    return company.admin.request("POST", "/stock/return", build_movement(material, qty, order))


def build_order_issue(order, *lines, **overrides):
    return {"orderId": order["id"], "lines": [build_movement(material, qty) for material, qty in lines], **overrides}


def test_issue_above_on_hand_returns_422_and_leaves_stock_unchanged(company):
    material = create_stocked_material(company, 20)

    response = request_issue(company, material, 50)

    assert get_error(response) == (422, "not_enough_stock")
    assert response.json()["message"] == "Not enough stock"
    assert get_balance(company, material) == (20, 200)


def test_exactly_20_of_50_concurrent_issues_from_a_stock_of_20_succeed(company):
    material = create_stocked_material(company, 20)

    responses = run_concurrently([lambda: request_issue(company, material, 1)] * 50)

    assert Counter(response.status_code for response in responses) == {201: 20, 422: 30}
    assert get_balance(company, material) == (0, 0)


def test_concurrent_first_receipts_share_one_balance(company):
    material = create_material(company)

    run_concurrently([lambda: receive_stock(company, material, 1)] * 8)

    assert get_balance(company, material) == (8, 80)


def test_concurrent_replays_of_an_issue_have_one_effect(company):
    material, movement_id = create_stocked_material(company, 20), generate_id()

    issues = run_concurrently([lambda: issue_stock(company, material, 20, id=movement_id)] * 5)

    assert {issue["id"] for issue in issues} == {movement_id}
    assert get_balance(company, material) == (0, 0)


def test_movement_id_of_another_user_returns_409(company):
    material = create_stocked_material(company, 20)
    request = build_movement(material, 1, id=issue_stock(company, material, 1)["id"])

    assert get_error(company.get_user("warehouse").request("POST", "/stock/issue", request)) == (409, "id_in_use")


@pytest.mark.parametrize("qty", ["0", "-1", "0.00001", "NaN", "1e9"])
def test_invalid_quantity_returns_422(company, qty):
    assert request_issue(company, create_stocked_material(company, 20), qty).status_code == 422


def test_future_date_returns_422(company):
    response = request_issue(company, create_stocked_material(company, 20), 1, date=get_date(1))

    assert get_error(response) == (422, "date_in_future")


def test_issue_to_a_cancelled_order_returns_409(company):
    order = cancel_order(company, create_confirmed_order(company))

    assert get_error(request_issue(company, create_stocked_material(company, 20), 1, order)) == (409, "order_read_only")


def test_return_above_the_net_issued_quantity_returns_422(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 20)
    issue_stock(company, material, 10, order)
    return_stock(company, material, 4, order)

    assert get_error(request_return(company, material, "6.5", order)) == (422, "return_exceeds_issued")


def test_concurrent_returns_do_not_exceed_the_issued_quantity(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 3)
    issue_stock(company, material, 3, order)

    responses = run_concurrently([lambda: request_return(company, material, 1, order)] * 8)

    assert Counter(response.status_code for response in responses) == {201: 3, 422: 5}


def test_cancelled_order_accepts_a_return(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 20)
    issue_stock(company, material, 10, order)
    cancel_order(company, order)

    return_stock(company, material, 10, order)

    assert get_balance(company, material) == (20, 200)


def test_adjustment_posts_the_difference_to_the_count(company):
    adjustment = adjust_stock(company, create_stocked_material(company, 100), "96.5")

    assert (adjustment["qty"], adjustment["onHandAfter"]) == ("-3.5", "96.5")


def test_matching_count_is_kept_as_a_movement_of_zero(company):
    assert adjust_stock(company, create_stocked_material(company, 100), 100)["qty"] == "0"


def test_adjustment_with_a_stale_on_hand_returns_409(company):
    material = create_stocked_material(company, 100)
    issue_stock(company, material, 1)

    response = company.admin.request("POST", "/stock/adjust", build_adjustment(material, 100, 96))

    assert get_error(response) == (409, "stock_changed")


def test_adjustment_without_a_reason_returns_422(company):
    request = build_adjustment(create_stocked_material(company, 100), 100, 96, reason=" ")

    assert company.admin.request("POST", "/stock/adjust", request).status_code == 422


def test_replayed_adjustment_returns_the_stored_movement(company):
    request = build_adjustment(create_stocked_material(company, 100), 100, 96, id=generate_id())

    assert company.admin.post("/stock/adjust", request) == company.admin.post("/stock/adjust", request)


def test_order_issue_posts_one_movement_per_line(company):
    fabric, trim = create_stocked_material(company, 100), create_stocked_material(company, 50)

    company.admin.post(
        "/stock/issue-order", build_order_issue(create_confirmed_order(company), (fabric, 60), (trim, 5))
    )

    assert [get_balance(company, fabric), get_balance(company, trim)] == [(40, 400), (45, 450)]


def test_order_issue_with_one_short_line_posts_nothing(company):
    fabric, trim = create_stocked_material(company, 100), create_stocked_material(company, 50)
    request = build_order_issue(create_confirmed_order(company), (fabric, 60), (trim, 51))

    response = company.admin.request("POST", "/stock/issue-order", request)

    assert get_error(response) == (422, "not_enough_stock")
    assert get_balance(company, fabric) == (100, 1000)


def test_replayed_order_issue_returns_the_stored_movements(company):
    fabric, trim = create_stocked_material(company, 100), create_stocked_material(company, 50)
    request = build_order_issue(create_confirmed_order(company), (fabric, 100), (trim, 5), id=generate_id())

    assert company.admin.post("/stock/issue-order", request) == company.admin.post("/stock/issue-order", request)


def test_concurrent_order_issues_with_opposite_line_order_do_not_deadlock(company):
    lines = [(create_stocked_material(company, 100), 1) for _ in range(4)]
    requests = [build_order_issue(create_confirmed_order(company), *lines[::step]) for step in (1, -1) * 4]

    run_concurrently(
        [lambda request=request: company.admin.post("/stock/issue-order", request) for request in requests]
    )

    assert {get_balance(company, material) for material, _ in lines} == {(92, 920)}
