from functools import partial

from tests.ledger.factories import (
    REASON,
    build_entry,
    build_payment,
    create_deposit,
    create_receivable,
    get_entry,
    get_open_amount,
    list_open_amounts,
    list_posted_entries,
    pay_entry,
)
from tests.sales_orders.factories import create_confirmed_order
from tests.shipments.factories import build_shipment, create_shipment
from tests.support.api import generate_id, run_concurrently


def post_concurrently(company, requests):
    """Send each `(path, body)` at the same instant and return the sorted status codes."""
    responses = run_concurrently([partial(company.admin.request, "POST", path, body) for path, body in requests])
    return sorted(response.status_code for response in responses)


def test_concurrent_payments_cannot_over_settle_an_entry(company):
    receivable = create_receivable(company, 1000)

    statuses = post_concurrently(company, [("/ledger-entries", build_payment(receivable, 600))] * 4)

    assert (statuses, get_open_amount(company, receivable)) == ([201, 422, 422, 422], 400)


def test_concurrent_default_allocations_stop_at_the_open_amount(company):
    receivable = create_receivable(company, 1000)

    post_concurrently(company, [("/ledger-entries", build_entry("cash_in", 600, partyId=receivable["partyId"]))] * 3)

    assert sorted(list_open_amounts(company, "cash_in")) == [0, 200, 600]


def test_concurrent_replays_of_a_payment_settle_once(company):
    receivable = create_receivable(company, 1000)

    statuses = post_concurrently(company, [("/ledger-entries", build_payment(receivable, 600, id=generate_id()))] * 4)

    assert (statuses, get_open_amount(company, receivable)) == ([201] * 4, 400)


def test_deposit_is_not_both_refunded_and_applied(company):
    order = create_confirmed_order(company)
    deposit = create_deposit(company, order, 3000)
    requests = [("/ledger-entries", build_payment(deposit, 3000)), ("/shipments", build_shipment(order, isFinal=True))]

    post_concurrently(company, requests)

    assert [allocation["amount"] for allocation in get_entry(company, deposit)["allocations"]] == ["3000.00"]


def test_concurrent_voids_of_a_shipment_and_its_payment_both_succeed(company):
    shipment = create_shipment(company, create_confirmed_order(company))
    payment = pay_entry(company, list_posted_entries(company, "receivable")[0])
    requests = [(f"/shipments/{shipment['id']}/void", REASON), (f"/ledger-entries/{payment['id']}/void", REASON)]

    statuses = post_concurrently(company, requests)

    assert (statuses, get_entry(company, payment)["deposits"]) == ([200, 200], [])
