from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.base_data.factories import create_material
from tests.inventory.factories import build_adjustment, build_movement, get_balance, request_reversal
from tests.sales_orders.factories import create_confirmed_order

EXPECTED_REFUSALS = {"not_enough_stock", "return_exceeds_issued", "already_voided", "reversal_not_reversible"}

# Small integers often empty the stock exactly; four decimals exercise rounding.
quantities = st.integers(1, 4).map(Decimal) | st.decimals("0.0001", 20, places=4)
unit_costs = st.decimals(0, 100, places=4)
receipts = st.tuples(st.just("receive"), quantities, unit_costs)
operations = st.one_of(
    receipts,
    st.tuples(st.sampled_from(["issue", "issue_to_order", "return", "adjust"]), quantities),
    st.tuples(st.just("reverse"), st.integers(0, 20)),
)


@pytest.fixture(scope="module")
def order(shared_company):
    return create_confirmed_order(shared_company)


def request_operation(company, material, order, movements, operation):
    match operation:
        case ("receive", qty, unit_cost):
            path, body = "/stock/receive", build_movement(material, qty, unitCost=str(unit_cost))
        case ("issue", qty):
            path, body = "/stock/issue", build_movement(material, qty)
        case ("issue_to_order", qty):
            path, body = "/stock/issue", build_movement(material, qty, order)
        case ("return", qty):
            path, body = "/stock/return", build_movement(material, qty, order)
        case ("adjust", counted_qty):
            path, body = "/stock/adjust", build_adjustment(material, movements[-1]["onHandAfter"], counted_qty)
        case ("reverse", index):
            return request_reversal(company, movements[index % len(movements)])
    return company.admin.request("POST", path, body)


def sum_movements(movements):
    return sum(Decimal(row["qty"]) for row in movements), sum(Decimal(row["value"]) for row in movements)


@given(first_receipt=receipts, later_operations=st.lists(operations, min_size=6, max_size=16))
def test_balance_is_the_non_negative_sum_of_its_movements(shared_company, order, first_receipt, later_operations):
    material, movements = create_material(shared_company), []

    for operation in [first_receipt, *later_operations]:
        response = request_operation(shared_company, material, order, movements, operation)
        if response.is_success:
            movements.append(response.json())
        else:
            assert response.json()["code"] in EXPECTED_REFUSALS

        qty, value = get_balance(shared_company, material)
        assert (qty, value) == sum_movements(movements)
        assert min(qty, value) >= 0
        assert qty > 0 or value == 0
        assert max(sum_movements([row for row in movements if row["orderId"]])) <= 0
