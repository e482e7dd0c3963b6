"""Sends a document through the real mailer to SMTP servers on loopback."""

import socket
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from threading import Event, Thread

import pytest
from pydantic import SecretStr

from dev.smtp_server import HOST, PASSWORD, run_smtp_server
from seamport.core.mailer import SMTP_TIMEOUT_SECONDS, SmtpMailer
from tests.support.api import get_error
from tests.trade_docs.factories import PDF_BYTES, create_invoice, request_document_mail

APP_TIMEOUT_SECONDS = 15
DELIVERY_FAILED = (502, "mail_delivery_failed")


@pytest.fixture
def install_mailer(app, settings, monkeypatch):
    def install(port, timeout_seconds=SMTP_TIMEOUT_SECONDS, **overrides):
        smtp_settings = {
            "smtp_host": HOST,
            "smtp_port": port,
            "smtp_from": "documents@example.com",
            "smtp_username": "documents",
            "smtp_password": SecretStr(PASSWORD),
            **overrides,
        }
        monkeypatch.setattr(app.state, "mailer", SmtpMailer(settings.model_copy(update=smtp_settings), timeout_seconds))

    return install


@pytest.fixture
def smtp_server(request, monkeypatch):
    """A server whose certificate the mailer trusts. An indirect parameter sets its security."""
    with run_smtp_server(getattr(request, "param", "starttls")) as server:
        monkeypatch.setenv("SSL_CERT_FILE", str(server.certificate_path))
        yield server


@contextmanager
def run_endless_greeting_server():
    """Serve a greeting that never ends, with lines so frequent that no single read times out."""
    stopped = Event()

    def send_greeting(listener):
        with listener.accept()[0] as connection, suppress(OSError):
            while not stopped.wait(0.05):
                connection.sendall(b"220-wait\r\n")

    with socket.create_server((HOST, 0)) as listener:
        Thread(target=send_greeting, args=[listener], daemon=True).start()
        try:
            yield listener.getsockname()[1]
        finally:
            stopped.set()


@pytest.mark.parametrize(
    ("smtp_server", "security"), [("starttls", "starttls"), ("tls", "tls")], indirect=["smtp_server"]
)
def test_pdf_with_a_chinese_name_is_delivered_intact(company, install_mailer, smtp_server, security):
    install_mailer(smtp_server.port, smtp_security=security)

    response = request_document_mail(company.admin, create_invoice(company), file_name="商业发票 INV-0001.pdf")

    assert response.status_code == 200
    message = message_from_bytes(smtp_server.message_path.read_bytes(), policy=policy.default)
    [attachment] = message.iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("商业发票 INV-0001.pdf", PDF_BYTES)


def test_rejected_recipient_returns_502(company, install_mailer, smtp_server):
    install_mailer(smtp_server.port)

    response = request_document_mail(company.admin, create_invoice(company), recipient="unknown@example.com")

    assert get_error(response) == DELIVERY_FAILED


def test_wrong_password_returns_502(company, install_mailer, smtp_server):
    install_mailer(smtp_server.port, smtp_password=SecretStr("wrong"))

    response = request_document_mail(company.admin, create_invoice(company))

    assert get_error(response) == DELIVERY_FAILED


def test_untrusted_certificate_returns_502(company, install_mailer, smtp_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    install_mailer(smtp_server.port)

    response = request_document_mail(company.admin, create_invoice(company))

    assert get_error(response) == DELIVERY_FAILED


def test_refused_connection_returns_502(company, install_mailer):
    # A bound socket that does not listen reserves the port and refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        install_mailer(reserved_socket.getsockname()[1])
        response = request_document_mail(company.admin, create_invoice(company))

    assert get_error(response) == DELIVERY_FAILED


def test_hung_connection_returns_502(company, install_mailer):
    with socket.create_server((HOST, 0)) as listener:
        install_mailer(listener.getsockname()[1], timeout_seconds=0.5)
        response = request_document_mail(company.admin, create_invoice(company))

    assert get_error(response) == DELIVERY_FAILED


def test_default_timeout_is_below_the_timeout_of_the_app():
    assert SMTP_TIMEOUT_SECONDS < APP_TIMEOUT_SECONDS


def test_timeout_bounds_the_whole_delivery(company, install_mailer):
    with run_endless_greeting_server() as port:
        install_mailer(port, timeout_seconds=0.5)
        response = request_document_mail(company.admin, create_invoice(company))

    assert get_error(response) == DELIVERY_FAILED


def test_missing_smtp_host_returns_502(company, install_mailer):
    install_mailer(0, smtp_host=None)

    assert get_error(request_document_mail(company.admin, create_invoice(company))) == (502, "mail_not_configured")
