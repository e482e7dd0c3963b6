import re
from html import unescape

import pytest

from tests.base_data.factories import create_material, create_supplier
from tests.follow_up.factories import build_custom_milestone, run_action
from tests.purchasing.factories import build_purchase_line, create_placed_purchase_order, create_purchase_order
from tests.sales_orders.factories import build_line, create_confirmed_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import get_date
from tests.trade_docs.factories import (
    build_carton_range,
    create_invoice,
    create_packing_list,
    create_two_size_order,
    void_trade_doc,
)


def get_page_text(user, path):
    """Return the visible text of a printable page, with whitespace collapsed."""
    response = user.request("GET", path)
    assert response.headers["content-type"].startswith("text/html"), response.text
    body = response.text.partition("<body>")[2]
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", body)).split())


def get_document_text(company, document):
    return get_page_text(company.admin, f"/trade-docs/{document['id']}/html")


def get_proforma_text(company, order):
    return get_page_text(company.admin, f"/orders/{order['id']}/proforma/html")


def get_status_report_text(company, order):
    return get_page_text(company.admin, f"/orders/{order['id']}/status-report/html")


def test_invoice_prints_the_company_profile(company):
    profile = {"englishName": "Hailan Garments Ltd", "address": "88 Jinyuan Road", "bankDetails": "SWIFT YJCBCN2N"}
    company.update_settings(**profile)

    text = get_document_text(company, create_invoice(company))

    assert [value for value in profile.values() if value not in text] == []


def test_invoice_prints_every_header_field(company):
    names = ["consignee", "lcNo", "tradeTerms", "portOfLoading", "portOfDischarge", "vessel", "shippingMarks"]
    header = {name: f"value of {name}" for name in [*names, "description", "composition", "hsCode", "origin", "notes"]}

    text = get_document_text(company, create_invoice(company, **header))

    assert [value for value in header.values() if value not in text] == []


def test_invoice_prints_the_total_in_figures_and_words(company):
    text = get_document_text(company, create_invoice(company))

    assert "TOTAL 2,400 CNY 24,000.00 Total in words SAY CHINESE YUAN TWENTY-FOUR THOUSAND ONLY" in text


def test_markup_and_non_ascii_text_print_as_typed(company):
    typed_text = "宁波 Müller € <b>bold</b> &amp;"

    assert typed_text in get_document_text(company, create_invoice(company, consignee=typed_text))


def test_voided_invoice_is_stamped(company):
    assert "Commercial invoice Void" in get_document_text(company, void_trade_doc(company, create_invoice(company)))


def test_packing_list_prints_the_header_of_its_invoice(company):
    packing_list = create_packing_list(company, create_invoice(company, vessel="Anna V.12"))

    assert "Anna V.12" in get_document_text(company, packing_list)


def test_packing_list_numbers_cartons_consecutively(company):
    lines = [build_carton_range(cartonCount=count) for count in (79, 1, 20)]

    text = get_document_text(company, create_packing_list(company, lines=lines))

    assert re.findall(r"(\S+) \d+ Navy M ×", text) == ["1–79", "80", "81–100"]


def test_packing_list_summarises_colours_and_sizes(company):
    text = get_document_text(company, create_packing_list(company))

    assert "Colour M L All sizes Navy 1,000 1,400 2,400" in text


@pytest.mark.parametrize(
    ("terms", "expected_text"),
    [
        ({"depositPct": "30"}, "30% deposit by T/T, balance by T/T within 30 days after shipment"),
        ({"depositPct": "100"}, "100% by T/T in advance"),
        ({"paymentMethod": "lc"}, "100% by irrevocable L/C at 30 days after shipment"),
    ],
)
def test_proforma_states_the_payment_terms(company, terms, expected_text):
    assert expected_text in get_proforma_text(company, create_order(company, **terms))


def test_proforma_splits_the_total_into_deposit_and_balance(company):
    text = get_proforma_text(company, create_order(company, depositPct="30"))

    assert "Deposit CNY 3,000.00 Balance CNY 7,000.00" in text


def test_proforma_omits_the_order_notes(company):
    assert "Margin is thin" not in get_proforma_text(company, create_order(company, notes="Margin is thin"))


def test_status_report_lists_milestones(company):
    text = get_status_report_text(company, create_confirmed_order(company))

    assert re.search(r"Order confirmed .+ Done Lab dip approved .+ Scheduled", text)


def test_status_report_lists_shipments(company):
    order = create_two_size_order(company)
    create_shipment(company, order, qty=600, vessel="Anna V.12", billOfLadingNo="BL-77")

    assert "Anna V.12 BL-77 600" in get_status_report_text(company, order)


def test_status_report_omits_prices_suppliers_and_internal_text(company):
    order = create_confirmed_order(company, lines=[build_line(unitPrice="12.34")], notes="Secret note")
    create_placed_purchase_order(
        company, supplierId=create_supplier(company, name="Secret Mill")["id"], orderIds=[order["id"]]
    )
    company.admin.post("/milestones", build_custom_milestone(order, name="Secret step", note="Secret"))
    run_action(company, order, "lab_dip_approved", "reschedule", plannedDate=get_date(30), reason="Secret reason")

    text = get_status_report_text(company, order)

    assert re.findall(r"Secret|12\.34|12,340|CNY", text) == []


def test_status_report_of_a_draft_order_awaits_confirmation(company):
    assert "Awaiting confirmation" in get_status_report_text(company, create_order(company))


def test_purchase_order_prints_its_lines(company):
    material = create_material(company, code="F-1042", name="全棉汗布")
    purchase_order = create_placed_purchase_order(company, lines=[build_purchase_line(material, "1260", "12.8")])

    text = get_page_text(company.get_user("buyer"), f"/purchase-orders/{purchase_order['id']}/html")

    assert "1 F-1042 全棉汗布 1,260 m 12.80 16,128.00" in text


@pytest.mark.parametrize(
    ("create", "is_stamped"), [(create_purchase_order, True), (create_placed_purchase_order, False)]
)
def test_purchase_order_is_stamped_until_it_is_placed(company, create, is_stamped):
    text = get_page_text(company.admin, f"/purchase-orders/{create(company)['id']}/html")

    assert ("not an order" in text) is is_stamped
