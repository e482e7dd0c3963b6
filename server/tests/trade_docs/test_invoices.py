import pytest

from tests.activity.factories import list_activity
from tests.base_data.factories import create_customer
from tests.letters_of_credit.factories import create_letter_of_credit
from tests.sales_orders.factories import build_line, cancel_order
from tests.samples.factories import create_sample
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import generate_id, get_error, run_concurrently
from tests.trade_docs.factories import (
    build_invoice,
    create_invoice,
    create_packing_list,
    create_two_size_order,
    update_trade_doc,
    void_trade_doc,
)


def get_draft(company, order, **params):
    return company.admin.get(f"/orders/{order['id']}/invoice-draft", **params)


def get_qty_by_size(document):
    return {line["size"]: line["qty"] for line in document["lines"]}


def request_invoice(company, order, **overrides):
    return company.admin.request("POST", "/trade-docs", build_invoice(order, **overrides))


def test_draft_has_the_pieces_not_yet_invoiced(company):
    order = create_two_size_order(company)
    create_invoice(company, order, lines=[build_line(size="M", qty=400)])

    assert get_qty_by_size(get_draft(company, order)) == {"M": 600, "L": 1400}


def test_draft_qty_is_zero_for_an_over_invoiced_cell(company):
    order = create_two_size_order(company)
    create_invoice(company, order, lines=[build_line(size="M", qty=1020)])

    assert get_qty_by_size(get_draft(company, order))["M"] == 0


def test_draft_ignores_voided_invoices(company):
    order = create_two_size_order(company)
    void_trade_doc(company, create_invoice(company, order))

    assert get_qty_by_size(get_draft(company, order)) == {"M": 1000, "L": 1400}


def test_draft_from_a_shipment_has_its_pieces_and_vessel(company):
    order = create_two_size_order(company)
    shipment = create_shipment(company, order, qty=300, vessel="Anna V.12")

    draft = get_draft(company, order, shipmentId=shipment["id"])

    assert (get_qty_by_size(draft), draft["vessel"]) == ({"M": 300, "L": 0}, "Anna V.12")


def test_draft_keeps_the_consignee_of_the_previous_invoice(company):
    order = create_two_size_order(company)
    create_invoice(company, order, consignee="To order of Handelsbank")

    assert get_draft(company, order)["consignee"] == "To order of Handelsbank"


def test_omitted_header_fields_come_from_the_order(company):
    customer = create_customer(company, address="Hamngatan 14")
    sample = create_sample(company, composition="100% cotton", hsCode="6105.10")
    order = create_two_size_order(company, customerId=customer["id"], sampleId=sample["id"], tradeTerms="FOB")
    create_letter_of_credit(company, order, lcNo="LC-778")

    invoice = create_invoice(company, order)

    expected = {
        "consignee": "Nordvik\nHamngatan 14",
        "lcNo": "LC-778",
        "tradeTerms": "FOB",
        "description": "Piqué polo",
        "composition": "100% cotton",
        "hsCode": "6105.10",
        "origin": "China",
    }
    assert {name: invoice[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("trade_terms", "expected"), [("FOB", "FOB Ningbo"), ("CIF", "CIF Hamburg"), ("FOB Shanghai", "FOB Shanghai")]
)
def test_draft_completes_an_incoterm_with_its_port(company, trade_terms, expected):
    order = create_two_size_order(company, tradeTerms=trade_terms, portOfLoading="Ningbo", portOfDischarge="Hamburg")

    assert get_draft(company, order)["tradeTerms"] == expected


def test_total_rounds_each_line_before_summing(company):
    lines = [build_line(size="M", qty=1, unitPrice="1.005"), build_line(size="L", qty=1, unitPrice="1.005")]

    assert create_invoice(company, lines=lines)["totalAmount"] == "2.02"


def test_concurrent_creates_get_distinct_numbers(company):
    order = create_two_size_order(company)

    invoices = run_concurrently([lambda: create_invoice(company, order)] * 5)

    assert sorted(invoice["docNo"] for invoice in invoices) == [f"INV-000{number}" for number in range(1, 6)]


def test_replayed_create_has_no_second_effect(company):
    order, invoice_id = create_two_size_order(company), generate_id()

    run_concurrently([lambda: create_invoice(company, order, id=invoice_id)] * 2)

    assert [document["id"] for document in company.admin.list_items("/trade-docs")] == [invoice_id]


def test_line_outside_the_order_returns_422(company):
    response = request_invoice(company, create_two_size_order(company), lines=[build_line(colour="Red")])

    assert get_error(response) == (422, "cell_not_ordered")


def test_repeated_cell_returns_422(company):
    response = request_invoice(company, create_two_size_order(company), lines=[build_line(), build_line()])

    assert get_error(response) == (422, "duplicate_line")


def test_shipment_of_another_order_returns_422(company):
    shipment = create_shipment(company, create_two_size_order(company))

    response = request_invoice(company, create_two_size_order(company), shipmentId=shipment["id"])

    assert get_error(response) == (422, "order_mismatch")


def test_invoice_for_a_voided_shipment_returns_409(company):
    order = create_two_size_order(company)
    shipment = void_shipment(company, create_shipment(company, order))

    assert get_error(request_invoice(company, order, shipmentId=shipment["id"])) == (409, "already_voided")


def test_invoice_on_a_cancelled_order_returns_409(company):
    order = cancel_order(company, create_two_size_order(company))

    assert get_error(request_invoice(company, order)) == (409, "order_read_only")


def test_update_recalculates_the_totals(company):
    invoice = update_trade_doc(company, create_invoice(company), lines=[build_line(qty=10)])

    assert (invoice["totalQty"], invoice["totalAmount"]) == (10, "100.00")


def test_update_with_a_stale_version_returns_409(company):
    invoice = create_invoice(company)
    update_trade_doc(company, invoice, vessel="Anna")

    response = company.admin.request("PATCH", f"/trade-docs/{invoice['id']}", {"version": 1, "vessel": "Berta"})

    assert get_error(response) == (409, "stale_version")


def test_voiding_an_invoice_voids_its_packing_list(company):
    invoice = create_invoice(company)
    packing_list = create_packing_list(company, invoice)

    void_trade_doc(company, invoice)

    assert company.admin.get(f"/trade-docs/{packing_list['id']}")["voidedAt"] is not None


def test_create_adds_an_activity_entry(company):
    invoice = create_invoice(company)

    entry = list_activity(company.admin, {"id": invoice["orderId"]})[0]

    assert (entry["code"], entry["params"]) == ("invoice_created", {"docNo": "INV-0001"})


def test_list_search_matches_the_customer_name(company):
    customer = create_customer(company, name="Müller & Söhne")
    invoice = create_invoice(company, create_two_size_order(company, customerId=customer["id"]))
    create_invoice(company)

    assert [item["id"] for item in company.admin.list_items("/trade-docs", search="müller")] == [invoice["id"]]
