import pytest

from seamport.core.errors import MailDeliveryError
from tests.activity.factories import list_activity
from tests.support.api import get_error
from tests.trade_docs.factories import (
    PDF_BYTES,
    create_invoice,
    create_two_size_order,
    request_document_mail,
    void_trade_doc,
)

ENCODED_LINE_BREAK = "=?utf-8?q?a=0D=0ABcc=3A_b?="


def get_latest_activity(company, document):
    return list_activity(company.admin, {"id": document["orderId"]})[0]


def test_message_goes_to_the_recipient_with_replies_to_the_sender(company, mailer):
    sender = company.get_user("sales")

    request_document_mail(sender, create_invoice(company), recipient="elin@example.com")

    [message] = mailer.messages
    assert (message["To"], message["Reply-To"]) == ("elin@example.com", sender.email)


def test_subject_names_the_document_and_the_customer_po(company, mailer):
    invoice = create_invoice(company, create_two_size_order(company, customerPoNo="45001\nB"))

    request_document_mail(company.admin, invoice)

    assert mailer.messages[0]["Subject"] == "Commercial invoice INV-0001 for PO 45001 B - Test Garments"


def test_encoded_word_in_the_customer_po_adds_no_header(company, mailer):
    invoice = create_invoice(company, create_two_size_order(company, customerPoNo=ENCODED_LINE_BREAK))

    request_document_mail(company.admin, invoice)

    assert b"\nBcc:" not in mailer.messages[0].as_bytes()


def test_encoded_word_in_the_file_name_adds_no_header(company, mailer):
    request_document_mail(company.admin, create_invoice(company), file_name=f"{ENCODED_LINE_BREAK}.pdf")

    assert b"\nBcc:" not in mailer.messages[0].as_bytes()


def test_message_attaches_the_uploaded_pdf(company, mailer):
    request_document_mail(company.admin, create_invoice(company))

    [attachment] = mailer.messages[0].iter_attachments()
    assert attachment.get_content() == PDF_BYTES


def test_body_contains_the_typed_message(company, mailer):
    request_document_mail(company.admin, create_invoice(company), message="Originals follow by courier.")

    assert mailer.messages[0].get_body().get_content().startswith("Originals follow by courier.")


@pytest.mark.parametrize(
    ("file_name", "expected_name"), [("发票.pdf", "发票.pdf"), ("cache/a.pdf", "a.pdf"), ("blob", "INV-0001.pdf")]
)
def test_attachment_keeps_a_usable_file_name(company, mailer, file_name, expected_name):
    request_document_mail(company.admin, create_invoice(company), file_name=file_name)

    [attachment] = mailer.messages[0].iter_attachments()
    assert attachment.get_filename() == expected_name


def test_delivery_adds_an_activity_entry(company):
    invoice = create_invoice(company)

    request_document_mail(company.admin, invoice, recipient="elin@example.com")

    entry = get_latest_activity(company, invoice)
    assert (entry["code"], entry["params"]["recipient"]) == ("trade_doc_emailed", "elin@example.com")


def test_failed_delivery_adds_no_activity_entry(company, mailer, monkeypatch):
    def refuse_message(message):
        raise MailDeliveryError("mail_delivery_failed", "Refused")

    monkeypatch.setattr(mailer, "send", refuse_message)
    invoice = create_invoice(company)

    request_document_mail(company.admin, invoice)

    assert get_latest_activity(company, invoice)["code"] == "invoice_created"


def test_no_database_connection_is_held_during_delivery(app, company, mailer, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(mailer, "send", lambda _: connection_counts.append(app.state.database.engine.pool.checkedout()))

    request_document_mail(company.admin, create_invoice(company))

    assert connection_counts == [0]


@pytest.mark.parametrize(
    "recipient",
    ["a@example.com\r\nBcc: b@example.com", "a@example.com\n", f"{ENCODED_LINE_BREAK}@example.com", "not an address"],
)
def test_invalid_recipient_returns_422(company, recipient):
    response = request_document_mail(company.admin, create_invoice(company), recipient=recipient)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["recipient"])


def test_file_that_is_not_a_pdf_returns_422(company):
    response = request_document_mail(company.admin, create_invoice(company), content=b"<html></html>")

    assert get_error(response) == (422, "not_a_pdf")


def test_voided_document_returns_409(company):
    invoice = void_trade_doc(company, create_invoice(company))

    assert get_error(request_document_mail(company.admin, invoice)) == (409, "already_voided")


def test_61st_mail_in_an_hour_returns_429(company):
    invoice = create_invoice(company)

    status_codes = [request_document_mail(company.admin, invoice).status_code for _ in range(61)]

    assert status_codes == [200] * 60 + [429]
