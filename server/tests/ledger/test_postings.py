from tests.base_data.factories import create_customer, create_supplier
from tests.ledger.factories import (
    REASON,
    create_entry,
    get_entry,
    list_open_amounts,
    list_posted_entries,
    pay_entry,
)
from tests.purchasing.factories import create_placed_purchase_order, receive_purchase_order, reverse_latest_receipt
from tests.sales_orders.factories import build_line, create_confirmed_order
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import get_date, get_error


def test_shipment_posts_a_receivable_at_the_prices_and_rate_of_the_order(company):
    order = create_confirmed_order(company, currency="USD", exchangeRate="7.10", lines=[build_line(unitPrice="5")])

    create_shipment(company, order, 400)

    [entry] = list_posted_entries(company, "receivable", orderId=order["id"])
    assert (entry["currency"], entry["amount"], entry["baseAmount"]) == ("USD", "2000.00", "14200.00")


def test_receivable_falls_due_after_the_payment_terms_of_the_customer(company):
    order = create_confirmed_order(company, customerId=create_customer(company, paymentTermsDays=45)["id"])

    create_shipment(company, order)

    assert list_posted_entries(company, "receivable")[0]["dueDate"] == get_date(45)


def test_receivables_of_partial_shipments_sum_to_the_order_total(company):
    order = create_confirmed_order(company, lines=[build_line(unitPrice="1.005")])

    for qty in (333, 333, 334):
        create_shipment(company, order, qty)

    assert sum(list_open_amounts(company)) == 1005


def test_shipment_that_is_free_of_charge_posts_nothing(company):
    order = create_confirmed_order(company, lines=[build_line(unitPrice="0"), build_line(size="L")])

    create_shipment(company, order, 10)

    assert list_posted_entries(company, "receivable") == []


def test_receipt_posts_a_payable_due_after_the_payment_terms_of_the_supplier(company):
    supplier = create_supplier(company, paymentTermsDays=60)

    receive_purchase_order(company, create_placed_purchase_order(company, supplierId=supplier["id"]), "40")

    [entry] = list_posted_entries(company, "payable")
    assert (entry["partyId"], entry["amount"], entry["dueDate"]) == (supplier["id"], "400.00", get_date(60))


def test_voiding_a_shipment_voids_its_receivable(company):
    void_shipment(company, create_shipment(company, create_confirmed_order(company)))

    [entry] = list_posted_entries(company, "receivable")
    assert (entry["status"], entry["openAmount"]) == ("voided", "0.00")


def test_reversing_a_paid_receipt_turns_the_payment_into_a_deposit_on_the_purchase_order(company):
    purchase_order = receive_purchase_order(company, create_placed_purchase_order(company), "40")
    payment = pay_entry(company, list_posted_entries(company, "payable")[0])

    reverse_latest_receipt(company, purchase_order)

    [deposit] = get_entry(company, payment)["deposits"]
    assert (deposit["purchaseOrderId"], deposit["amount"]) == (purchase_order["id"], "400.00")


def test_posted_entry_cannot_be_voided_apart_from_its_document(company):
    create_shipment(company, create_confirmed_order(company))
    [entry] = list_posted_entries(company, "receivable")

    response = company.admin.request("POST", f"/ledger-entries/{entry['id']}/void", REASON)

    assert get_error(response) == (409, "entry_action_not_allowed")


def test_base_currency_is_fixed_once_an_entry_exists(company):
    create_entry(company, "cash_in", 100, category="opening_balance")
    changes = {"version": company.admin.get("/company")["version"], "baseCurrency": "USD"}

    assert get_error(company.admin.request("PATCH", "/company", changes)) == (422, "base_currency_fixed")
