from tests.base_data.factories import create_customer
from tests.ledger.factories import (
    REASON,
    build_allocation,
    build_payment,
    create_deposit,
    create_entry,
    create_receivable,
    list_posted_entries,
    write_off_entry,
)
from tests.purchasing.factories import create_partly_received_purchase_order
from tests.sales_orders.factories import create_confirmed_order
from tests.support.route_case import FINANCE, RouteCase, RouteRequest, build_list_request, build_record_request


def create_receipt(company):
    return create_entry(company, "cash_in", 100, create_customer(company))


def create_written_off_entry(company):
    return write_off_entry(company, create_receivable(company))


def build_entry_list(company):
    order = create_confirmed_order(company)
    create_deposit(company, order, 100)
    return RouteRequest(query={"orderId": order["id"], "partyId": order["customerId"]})


def build_entry_create(company):
    purchase_order = create_partly_received_purchase_order(company)
    [payable] = list_posted_entries(company, "payable")
    order_id = create_confirmed_order(company)["id"]
    return RouteRequest(json=build_payment(payable, 100, purchaseOrderId=purchase_order["id"], orderId=order_id))


def build_allocate(company):
    receipt = create_receipt(company)
    allocations = [build_allocation(create_receivable(company, customer={"id": receipt["partyId"]}), 100)]
    return RouteRequest(path={"id": receipt["id"]}, json={"expectedOpenAmount": "100", "allocations": allocations})


def build_move_deposit(company):
    receipt = create_receipt(company)
    order = create_confirmed_order(company, customerId=receipt["partyId"])
    return RouteRequest(path={"id": receipt["id"]}, json={"orderId": order["id"]})


ROUTE_CASES = [
    RouteCase("GET /ledger-entries", FINANCE, build_entry_list),
    RouteCase("POST /ledger-entries", FINANCE, build_entry_create),
    RouteCase("GET /ledger-entries/{id}", FINANCE, build_record_request(create_receivable)),
    RouteCase("POST /ledger-entries/{id}/allocate", FINANCE, build_allocate),
    RouteCase("POST /ledger-entries/{id}/move-deposit", FINANCE, build_move_deposit),
    RouteCase("POST /ledger-entries/{id}/write-off", FINANCE, build_record_request(create_receivable, REASON)),
    RouteCase("POST /ledger-entries/{id}/reverse-write-off", FINANCE, build_record_request(create_written_off_entry)),
    RouteCase("POST /ledger-entries/{id}/void", FINANCE, build_record_request(create_receivable, REASON)),
    RouteCase("GET /party-balances", FINANCE, build_list_request(create_receivable, kind="receivable")),
    RouteCase("GET /cash-book", FINANCE, build_list_request(create_receipt, currency="CNY")),
    RouteCase("GET /cash-balances", FINANCE, build_list_request(create_receipt)),
]
