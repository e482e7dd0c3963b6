from decimal import Decimal

import pytest

from tests.base_data.factories import create_customer
from tests.follow_up.factories import get_tracking
from tests.ledger.factories import (
    build_allocation,
    build_entry,
    build_payment,
    create_deposit,
    create_entry,
    create_receivable,
    get_entry,
    get_open_amount,
    list_open_amounts,
    list_posted_entries,
    pay_entry,
    void_entry,
)
from tests.purchasing.factories import create_placed_purchase_order, receive_purchase_order
from tests.sales_orders.factories import (
    advance_order,
    build_line,
    cancel_order,
    create_confirmed_order,
    create_order,
    update_order,
)
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import get_error


@pytest.fixture
def order(company):
    """An order of 1,000 pieces worth CNY 10,000."""
    return create_confirmed_order(company)


@pytest.fixture(params=["customer", "currency"])
def order_changed_after_its_deposit(request, company):
    """An order worth 1,000 that took a deposit of 300 as a draft, and then changed its customer or its currency."""
    draft = create_order(company, lines=[build_line(unitPrice="1")])
    create_deposit(company, draft, 300)
    if request.param == "customer":
        update_order(company, draft, customerId=create_customer(company)["id"])
    else:
        update_order(company, draft, currency="USD", exchangeRate="7.10")
    return company.admin.post(f"/orders/{draft['id']}/submit")


def list_deposits(company, payment):
    return {deposit["orderId"]: Decimal(deposit["amount"]) for deposit in get_entry(company, payment)["deposits"]}


def test_payment_on_an_order_without_receivables_is_a_deposit(company, order):
    payment = create_entry(company, "cash_in", 3000, orderId=order["id"])

    assert list_deposits(company, payment) == {order["id"]: 3000}


def test_shipping_half_applies_half_of_the_deposit(company, order):
    create_deposit(company, order, 3000)

    create_shipment(company, order, 500)

    assert list_open_amounts(company) == [3500]


def test_last_shipment_takes_the_rounding_remainder(company, order):
    deposit = create_deposit(company, order, "1000.01")

    for qty in (333, 333, 334):
        create_shipment(company, order, qty)

    assert get_open_amount(company, deposit) == 0


def test_short_final_shipment_takes_the_rest_of_the_deposit(company, order):
    create_deposit(company, order, 3000)
    create_shipment(company, order, 500)

    create_shipment(company, order, 400, isFinal=True)

    assert list_open_amounts(company) == [3500, 2500]


def test_remainder_above_the_final_receivable_goes_to_the_earlier_one(company, order):
    create_deposit(company, order, 3000)
    create_shipment(company, order, 500)

    create_shipment(company, order, 100, isFinal=True)

    assert list_open_amounts(company) == [3000, 0]


def test_ending_an_order_short_applies_the_rest_of_the_deposit(company, order):
    create_deposit(company, order, 3000)
    create_shipment(company, order, 500)

    advance_order(company, order, "shipped")

    assert list_open_amounts(company) == [2000]


def test_deposit_above_the_shipped_value_stays_open(company, order):
    deposit = create_deposit(company, order, 3000)

    create_shipment(company, order, 200, isFinal=True)

    assert get_open_amount(company, deposit) == 1000


def test_applied_deposit_records_its_exchange_difference(company):
    order = create_confirmed_order(company, currency="USD", exchangeRate="7.10", lines=[build_line(unitPrice="1")])
    deposit = create_deposit(company, order, 300, exchangeRate="7.00")

    create_shipment(company, order, isFinal=True)

    assert get_entry(company, deposit)["exchangeGain"] == "-30.00"


def test_deposit_on_a_purchase_order_is_applied_in_proportion(company):
    purchase_order = create_placed_purchase_order(company)
    create_entry(company, "cash_out", 300, purchaseOrderId=purchase_order["id"])

    receive_purchase_order(company, purchase_order, "40")

    assert list_open_amounts(company, "payable") == [280]


def test_closing_a_purchase_order_short_applies_the_rest_of_the_deposit(company):
    purchase_order = create_placed_purchase_order(company)
    create_entry(company, "cash_out", 300, purchaseOrderId=purchase_order["id"])
    receive_purchase_order(company, purchase_order, "40")

    company.admin.post(f"/purchase-orders/{purchase_order['id']}/close", {"reason": "Out of stock"})

    assert list_open_amounts(company, "payable") == [100]


def test_voiding_a_shipment_turns_its_allocations_back_into_the_deposit(company, order):
    deposit = create_deposit(company, order, 3000)

    void_shipment(company, create_shipment(company, order, 500))

    assert list_deposits(company, deposit) == {order["id"]: 3000}


def test_replacement_shipment_takes_the_payment_of_the_voided_one(company, order):
    shipment = create_shipment(company, order, isFinal=True)
    pay_entry(company, list_posted_entries(company, "receivable")[0])
    void_shipment(company, shipment)

    create_shipment(company, order, isFinal=True)

    assert [entry["status"] for entry in list_posted_entries(company, "receivable")] == ["voided", "settled"]


def test_payment_for_two_orders_returns_to_each_when_both_shipments_are_voided(company, order):
    other_order = create_confirmed_order(company, customerId=order["customerId"])
    shipments = [create_shipment(company, order, 100), create_shipment(company, other_order, 200)]
    payment = create_entry(company, "cash_in", 3000, partyId=order["customerId"])

    for shipment in shipments:
        void_shipment(company, shipment)

    assert list_deposits(company, payment) == {order["id"]: 1000, other_order["id"]: 2000}


def test_refund_reduces_the_deposit(company, order):
    deposit = create_deposit(company, order, 3000)
    cancel_order(company, order)

    refund = pay_entry(company, deposit, 1000)

    assert refund["category"] == "refund"
    assert list_deposits(company, deposit) == {order["id"]: 2000}


def test_refund_without_allocations_returns_the_deposit_of_its_order(company, order):
    other_order = create_confirmed_order(company, customerId=order["customerId"])
    deposits = [create_deposit(company, other_order, 3000), create_deposit(company, order, 3000)]

    create_entry(company, "cash_out", 1000, partyId=order["customerId"], orderId=order["id"])

    assert [get_open_amount(company, deposit) for deposit in deposits] == [3000, 2000]


def test_refund_above_the_deposit_is_refused(company, order):
    request = build_payment(create_deposit(company, order, 3000), "3000.01")

    assert get_error(company.admin.request("POST", "/ledger-entries", request)) == (
        422,
        "allocation_exceeds_open_amount",
    )


def test_voiding_a_refund_restores_the_deposit(company, order):
    deposit = create_deposit(company, order, 3000)

    void_entry(company, pay_entry(company, deposit))

    assert list_deposits(company, deposit) == {order["id"]: 3000}


def test_voided_deposit_is_not_applied(company, order):
    void_entry(company, create_deposit(company, order, 3000))

    create_shipment(company, order, isFinal=True)

    assert list_open_amounts(company) == [10000]


def test_moved_deposit_is_applied_to_the_new_order(company, order):
    other_order = create_confirmed_order(company, customerId=order["customerId"])
    deposit = create_deposit(company, order, 3000)

    company.admin.post(f"/ledger-entries/{deposit['id']}/move-deposit", {"orderId": other_order["id"]})
    create_shipment(company, order)
    create_shipment(company, other_order)

    assert list_open_amounts(company) == [10000, 7000]


def test_deposit_cannot_move_to_the_order_of_another_customer(company, order):
    path = f"/ledger-entries/{create_deposit(company, order, 3000)['id']}/move-deposit"

    response = company.admin.request("POST", path, {"orderId": create_confirmed_order(company)["id"]})

    assert get_error(response) == (422, "ledger_party_mismatch")


def test_deposit_can_be_reallocated_to_another_entry_of_the_customer(company, order):
    deposit = create_deposit(company, order, 3000)
    receivable = create_receivable(company, 1000, {"id": order["customerId"]})
    request = {"expectedOpenAmount": "3000", "allocations": [build_allocation(receivable, 1000)]}

    company.admin.post(f"/ledger-entries/{deposit['id']}/allocate", request)

    assert (get_open_amount(company, receivable), list_deposits(company, deposit)) == (0, {order["id"]: 2000})


def test_repeated_allocate_request_has_no_second_effect(company, order):
    path = f"/ledger-entries/{create_deposit(company, order, 3000)['id']}/allocate"
    receivable = create_receivable(company, 5000, {"id": order["customerId"]})
    request = {"expectedOpenAmount": "3000", "allocations": [build_allocation(receivable, 1000)]}
    company.admin.post(path, request)

    assert get_error(company.admin.request("POST", path, request)) == (409, "open_amount_changed")


def test_deposit_in_another_currency_than_its_order_is_refused(company, order):
    request = build_entry("cash_in", 100, orderId=order["id"], currency="USD", exchangeRate="7.10")

    assert get_error(company.admin.request("POST", "/ledger-entries", request)) == (422, "ledger_currency_mismatch")


@pytest.mark.parametrize("is_final", [False, True])
def test_deposit_does_not_settle_another_party_or_currency(company, order_changed_after_its_deposit, is_final):
    create_shipment(company, order_changed_after_its_deposit, isFinal=is_final)

    assert list_open_amounts(company) == [1000]


def test_deposit_of_another_party_or_currency_does_not_count_as_paid(company, order_changed_after_its_deposit):
    assert Decimal(get_tracking(company, order_changed_after_its_deposit)["payment"]["paidAmount"]) == 0


def test_refund_that_names_an_order_takes_the_deposit_of_that_order(company, order):
    orders = [order, create_confirmed_order(company, customerId=order["customerId"])]
    shipments = [create_shipment(company, shipped_order, 100) for shipped_order in orders]
    payment = create_entry(company, "cash_in", 2000, partyId=order["customerId"])
    for shipment in shipments:
        void_shipment(company, shipment)
    first_order_id, second_order_id = list_deposits(company, payment)

    pay_entry(company, payment, 1000, orderId=second_order_id)

    assert list_deposits(company, payment) == {first_order_id: 1000}


def test_refund_without_allocations_returns_a_payment_that_became_a_deposit_of_its_order(company, order):
    shipment = create_shipment(company, order, 100)
    payment = create_entry(company, "cash_in", 1000, partyId=order["customerId"])
    void_shipment(company, shipment)

    create_entry(company, "cash_out", 1000, partyId=order["customerId"], orderId=order["id"])

    assert get_open_amount(company, payment) == 0
