import pytest

from tests.base_data.factories import create_customer, create_supplier
from tests.ledger.factories import (
    REASON,
    build_allocation,
    build_entry,
    build_payment,
    create_entry,
    create_payable,
    create_receivable,
    get_entry,
    get_open_amount,
    list_open_amounts,
    pay_entry,
    void_entry,
    write_off_entry,
)
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.support.api import generate_id, get_date, get_error

USD = {"currency": "USD", "exchangeRate": "7.10"}


def get_create_error(company, request):
    return get_error(company.admin.request("POST", "/ledger-entries", request))


def test_partial_payment_leaves_the_rest_open(company):
    receivable = create_receivable(company, 1000)

    pay_entry(company, receivable, 400)

    entry = get_entry(company, receivable)
    assert (entry["settledAmount"], entry["openAmount"], entry["status"]) == ("400.00", "600.00", "open")


def test_payment_without_allocations_settles_the_earliest_due_entry_first(company):
    customer = create_customer(company)
    create_receivable(company, 1000, customer, dueDate=get_date(10))
    create_receivable(company, 1000, customer, dueDate=get_date(-10))

    create_entry(company, "cash_in", 1500, customer)

    assert list_open_amounts(company) == [500, 0]


def test_payment_with_an_empty_allocation_list_settles_nothing(company):
    customer = create_customer(company)
    create_receivable(company, 1000, customer)

    create_entry(company, "cash_in", 1000, customer, allocations=[])

    assert list_open_amounts(company) == [1000]


def test_payment_in_a_general_category_settles_nothing(company):
    supplier = create_supplier(company)
    create_payable(company, 1000, supplier)

    payment = create_entry(company, "cash_out", 1000, supplier, category="rent")

    assert (payment["openAmount"], list_open_amounts(company, "payable")) == ("0.00", [1000])


@pytest.mark.parametrize("allocated_amount", [10000, 9965])
def test_bank_charge_settles_with_its_receipt(company, allocated_amount):
    receivable = create_receivable(company, 10000)

    pay_entry(company, receivable, 9965, bankCharge="35", allocations=[build_allocation(receivable, allocated_amount)])

    entry = get_entry(company, receivable)
    assert (entry["status"], entry["settledAmount"]) == ("settled", "10000.00")


def test_receipt_at_a_higher_rate_is_a_gain(company):
    receivable = create_receivable(company, 100, **USD)

    payment = pay_entry(company, receivable, exchangeRate="7.20")

    assert (get_entry(company, receivable)["status"], payment["exchangeGain"]) == ("settled", "10.00")


def test_supplier_payment_at_a_higher_rate_is_a_loss(company):
    payment = pay_entry(company, create_payable(company, 100, **USD), exchangeRate="7.20")

    assert payment["exchangeGain"] == "-10.00"


def test_allocation_above_the_open_amount_is_refused(company):
    request = build_payment(create_receivable(company, 1000), "1000.01")

    assert get_create_error(company, request) == (422, "allocation_exceeds_open_amount")


def test_two_allocations_to_one_entry_count_together(company):
    receivable = create_receivable(company, 1000)
    request = build_payment(receivable, 1200, allocations=[build_allocation(receivable, 600)] * 2)

    assert get_create_error(company, request) == (422, "allocation_exceeds_open_amount")


def test_allocation_above_the_payment_is_refused(company):
    receivable = create_receivable(company, 1000)
    request = build_payment(receivable, 500, allocations=[build_allocation(receivable, 600)])

    assert get_create_error(company, request) == (422, "allocation_exceeds_payment")


def test_allocation_to_an_entry_of_another_party_is_refused(company):
    request = build_payment(create_receivable(company), 100, partyId=create_customer(company)["id"])

    assert get_create_error(company, request) == (422, "ledger_party_mismatch")


def test_allocation_to_an_entry_in_another_currency_is_refused(company):
    request = build_payment(create_receivable(company), 100, **USD)

    assert get_create_error(company, request) == (422, "ledger_currency_mismatch")


def test_receipt_cannot_settle_a_payable(company):
    request = {**build_payment(create_payable(company), 100), "kind": "cash_in"}

    assert get_create_error(company, request) == (422, "allocation_kind_mismatch")


@pytest.mark.parametrize(
    ("request_body", "code"),
    [
        (build_entry("receivable", 100, currency="USD"), "exchange_rate_required"),
        (build_entry("receivable", "0.004"), "amount_too_small"),
        (build_entry("receivable", 100, category="rent"), "field_not_applicable"),
        (build_entry("cash_out", 100, bankCharge="5"), "field_not_applicable"),
        (build_entry("cash_in", 100, category="customer_payment"), "party_required"),
    ],
)
def test_inconsistent_entry_is_refused(company, request_body, code):
    assert get_create_error(company, request_body) == (422, code)


def test_receivable_from_a_supplier_is_refused(company):
    request = build_entry("receivable", 100, create_supplier(company))

    assert get_create_error(company, request) == (422, "wrong_party_type")


def test_receivable_on_a_cancelled_order_is_refused(company):
    order = cancel_order(company, create_confirmed_order(company))

    assert get_create_error(company, build_entry("receivable", 100, orderId=order["id"])) == (409, "order_read_only")


def test_replayed_payment_settles_once(company):
    receivable = create_receivable(company, 1000)
    request = build_payment(receivable, 600, id=generate_id())

    entry_nos = {company.admin.post("/ledger-entries", request)["entryNo"] for _ in range(2)}

    assert (entry_nos, get_open_amount(company, receivable)) == ({"RCV-0001"}, 400)


def test_voiding_a_payment_reopens_the_entry_and_undoes_the_exchange_gain(company):
    receivable = create_receivable(company, 100, **USD)

    void_entry(company, pay_entry(company, receivable, exchangeRate="7.20"))

    entry = get_entry(company, receivable)
    assert (entry["openAmount"], entry["exchangeGain"]) == ("100.00", "0.00")


def test_voided_allocation_stays_in_the_history(company):
    receivable = create_receivable(company)

    void_entry(company, pay_entry(company, receivable))

    [allocation] = get_entry(company, receivable)["allocations"]
    assert allocation["voidedAt"] is not None


def test_second_void_returns_409(company):
    path = f"/ledger-entries/{void_entry(company, create_receivable(company))['id']}/void"

    assert get_error(company.admin.request("POST", path, REASON)) == (409, "already_voided")


def test_write_off_closes_the_rest_of_an_entry(company):
    receivable = create_receivable(company, 1000)
    pay_entry(company, receivable, 900)

    entry = write_off_entry(company, receivable)

    assert (entry["status"], entry["writtenOffAmount"], entry["openAmount"]) == ("written_off", "100.00", "0.00")


def test_settled_entry_cannot_be_written_off(company):
    receivable = create_receivable(company)
    pay_entry(company, receivable)

    response = company.admin.request("POST", f"/ledger-entries/{receivable['id']}/write-off", REASON)

    assert get_error(response) == (409, "entry_action_not_allowed")


def test_reversing_a_write_off_reopens_the_entry(company):
    receivable = write_off_entry(company, create_receivable(company, 1000))

    entry = company.admin.post(f"/ledger-entries/{receivable['id']}/reverse-write-off")

    assert (entry["status"], entry["openAmount"]) == ("open", "1000.00")
