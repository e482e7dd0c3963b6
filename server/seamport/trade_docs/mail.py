"""Builds and records the e-mail that carries a trade document."""

from datetime import timedelta
from email.message import EmailMessage
from pathlib import PureWindowsPath
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator
from pydantic_core import PydanticCustomError
from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.rate_limits import consume_attempt
from seamport.core.records import get_record
from seamport.core.schemas import Email, LongText, Schema
from seamport.identity.models import Company, User
from seamport.sales_orders.models import SalesOrder
from seamport.trade_docs.models import TradeDoc, TradeDocType
from seamport.trade_docs.reads import build_trade_doc_read, validate_sendable
from seamport.trade_docs.schemas import TradeDocRead
from seamport.trade_docs.service import record_document_activity

MAX_MAILS_PER_HOUR = 60
MAX_FILE_NAME_LENGTH = 120
PDF_SIGNATURE = b"%PDF-"
# The email package decodes an RFC 2047 encoded word in a header value, including any line break that it holds.
ENCODED_WORD_PREFIX = "=?"
TITLES = {TradeDocType.INVOICE: "Commercial invoice", TradeDocType.PACKING_LIST: "Packing list"}


def reject_line_break(value: object) -> object:
    """A line break could add a header. This runs before address parsing, which would strip a line break."""
    if isinstance(value, str) and ("\r" in value or "\n" in value):
        raise PydanticCustomError("value_error", "recipient must not contain a line break")
    return value


class TradeDocEmailRequest(Schema):
    recipient: Annotated[Email, BeforeValidator(reject_line_break)]
    file: UploadFile
    message: LongText = ""


def prepare_document_mail(
    session: Session, actor: Actor, document_id: UUID, request: TradeDocEmailRequest
) -> EmailMessage:
    """Check that the document may be sent, count the attempt against the hourly limit and build the message."""
    document = get_record(session, actor, TradeDoc, document_id)
    validate_sendable(session, actor, document)
    pdf = request.file.file.read()
    if not pdf.startswith(PDF_SIGNATURE):
        raise RuleError("not_a_pdf", "file does not start with the PDF signature", field="file")
    consume_attempt(session, f"document_mail:{actor.user_id}", MAX_MAILS_PER_HOUR, timedelta(hours=1))

    company = session.get_one(Company, actor.company_id)
    company_name = company.english_name or company.name
    order = get_record(session, actor, SalesOrder, document.order_id)
    order_reference = f"PO {order.customer_po_no}" if order.customer_po_no else f"order {order.order_no}"
    document_reference = f"{TITLES[document.type]} {document.doc_no} for {order_reference}"

    message = EmailMessage()
    message["To"] = request.recipient
    message["Reply-To"] = get_record(session, actor, User, actor.user_id).email
    message["Subject"] = _sanitize_header(f"{document_reference} - {company_name}")
    text = request.message or f"Dear Sir or Madam,\n\n{document_reference} is attached."
    message.set_content(f"{text}\n\nBest regards,\n{actor.name}\n{company_name}\n", cte="quoted-printable")
    file_name = _get_attachment_name(request.file.filename, document)
    message.add_attachment(pdf, maintype="application", subtype="pdf", filename=file_name)
    return message


def record_document_mail(session: Session, actor: Actor, document_id: UUID, recipient: str) -> TradeDocRead:
    document = get_record(session, actor, TradeDoc, document_id)
    record_document_activity(session, actor, document, "trade_doc_emailed", {"recipient": recipient})
    return build_trade_doc_read(session, actor, document)


def _sanitize_header(text: str) -> str:
    return " ".join(text.split()).replace(ENCODED_WORD_PREFIX, "= ?")


def _get_attachment_name(uploaded_name: str | None, document: TradeDoc) -> str:
    """Return the uploaded file's base name if it is a usable PDF name, and the document number otherwise."""
    # PureWindowsPath splits on both path separators.
    name = PureWindowsPath(uploaded_name or "").name
    is_usable = name.lower().endswith(".pdf") and name.isprintable() and len(name) <= MAX_FILE_NAME_LENGTH
    return _sanitize_header(name) if is_usable else f"{document.doc_no}.pdf"
