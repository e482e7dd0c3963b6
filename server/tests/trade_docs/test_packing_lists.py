import pytest

from tests.sales_orders.factories import build_line
from tests.support.api import get_error
from tests.trade_docs.factories import (
    build_carton_range,
    build_packing_list,
    create_invoice,
    create_mismatched_packing_list,
    create_packing_list,
    create_two_size_order,
    request_document_mail,
    update_trade_doc,
    void_trade_doc,
)


def reload_document(company, document):
    return company.admin.get(f"/trade-docs/{document['id']}")


def request_packing_list(company, invoice, **overrides):
    return company.admin.request("POST", "/trade-docs", build_packing_list(invoice, **overrides))


@pytest.fixture(params=["invoice", "packing_list"])
def mismatched_document(request, company):
    """Each side of a pair whose totals are equal and whose two sizes are swapped."""
    invoice = create_invoice(company)
    packing_list = create_mismatched_packing_list(company, invoice)
    return reload_document(company, invoice if request.param == "invoice" else packing_list)


def test_totals_are_computed_from_the_carton_ranges(company):
    packing_list = create_packing_list(company)

    totals = [packing_list[name] for name in ("cartons", "totalQty", "netKg", "grossKg", "cbm")]
    assert totals == [100, 2400, "720.000", "840.000", "7.200"]


def test_gross_below_net_returns_422_on_that_range(company):
    lines = [build_carton_range(), build_carton_range(grossKg="7.1")]

    response = request_packing_list(company, create_invoice(company), lines=lines)

    assert get_error(response) == (422, "gross_below_net")
    assert list(response.json()["fields"]) == ["lines.1.grossKg"]


def test_more_than_2000_ranges_returns_422(company):
    response = request_packing_list(company, create_invoice(company), lines=[build_carton_range()] * 2001)

    assert get_error(response) == (422, "validation_failed")


def test_invoice_of_another_order_returns_422(company):
    response = request_packing_list(company, create_invoice(company), orderId=create_two_size_order(company)["id"])

    assert get_error(response) == (422, "order_mismatch")


def test_packing_list_of_a_voided_invoice_returns_409(company):
    invoice = void_trade_doc(company, create_invoice(company))

    assert get_error(request_packing_list(company, invoice)) == (409, "already_voided")


def test_update_with_invoice_lines_returns_422(company):
    path = f"/trade-docs/{create_packing_list(company)['id']}"

    response = company.admin.request("PATCH", path, {"version": 1, "lines": [build_line()]})

    assert get_error(response) == (422, "wrong_document_type")


def test_cells_are_summed_across_solid_and_assorted_ranges(company):
    lines = [build_carton_range({"M": 10, "L": 10}), build_carton_range({"L": 20}, cartonCount=20)]

    assert create_packing_list(company, lines=lines)["mismatch"] is None


def test_mismatch_names_the_cells(mismatched_document):
    assert mismatched_document["mismatch"]["cells"] == [
        {"colour": "Navy", "size": "M", "invoicedQty": 1000, "packedQty": 1400},
        {"colour": "Navy", "size": "L", "invoicedQty": 1400, "packedQty": 1000},
    ]


def test_mismatch_removes_the_share_and_email_actions(mismatched_document):
    assert mismatched_document["allowedActions"] == ["edit", "void"]


def test_mismatch_blocks_email(company, mailer, mismatched_document):
    response = request_document_mail(company.admin, mismatched_document)

    assert get_error(response) == (422, "packing_list_mismatch")
    assert mailer.messages == []


def test_mismatch_blocks_the_final_page(company, mismatched_document):
    response = company.admin.request("GET", f"/trade-docs/{mismatched_document['id']}/html", params={"final": True})

    assert get_error(response) == (422, "packing_list_mismatch")
    assert response.json()["params"]["cellNames"] == "Navy / M, Navy / L"


def test_mismatch_stamps_the_preview(company, mismatched_document):
    response = company.admin.request("GET", f"/trade-docs/{mismatched_document['id']}/html")

    assert "Draft: invoice and packing list differ" in response.text


def test_packed_size_that_is_not_invoiced_is_a_mismatch(company):
    lines = [build_carton_range(), build_carton_range({"XL": 5}, cartonCount=1)]

    cells = create_packing_list(company, lines=lines)["mismatch"]["cells"]

    assert cells == [{"colour": "Navy", "size": "XL", "invoicedQty": 0, "packedQty": 5}]


def test_correcting_the_packing_list_unblocks_the_invoice(company):
    invoice = create_invoice(company)
    update_trade_doc(company, create_mismatched_packing_list(company, invoice), lines=[build_carton_range()])

    assert "share" in reload_document(company, invoice)["allowedActions"]


def test_voiding_the_packing_list_unblocks_the_invoice(company):
    invoice = create_invoice(company)
    void_trade_doc(company, create_mismatched_packing_list(company, invoice))

    assert "share" in reload_document(company, invoice)["allowedActions"]


def test_editing_the_invoice_blocks_its_packing_list(company):
    invoice = create_invoice(company)
    packing_list = create_packing_list(company, invoice)

    update_trade_doc(company, invoice, lines=[build_line(size="M", qty=1000)])

    assert "share" not in reload_document(company, packing_list)["allowedActions"]


def test_list_filters_by_mismatch(company):
    create_packing_list(company)
    create_mismatched_packing_list(company)

    documents = company.admin.list_items("/trade-docs", hasMismatch=True)

    assert [document["docNo"] for document in documents] == ["PL-0002", "INV-0002"]
