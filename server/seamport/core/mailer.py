import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from time import monotonic
from typing import Protocol

from seamport.core.errors import MailDeliveryError
from seamport.core.settings import Settings

logger = logging.getLogger(__name__)

# The limit of one whole delivery. It leaves time for the upload within the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Deliver `message` or raise `MailDeliveryError`. The mailer sets the From header."""


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    def send(self, message: EmailMessage) -> None:
        host = self._settings.smtp_host
        if not host or not self._settings.smtp_from:
            raise MailDeliveryError("mail_not_configured", "SMTP_HOST and SMTP_FROM are not set")
        message["From"] = self._settings.smtp_from
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=host)

        # A socket timeout bounds each read, but neither their sum nor the DNS lookup. Waiting on a thread bounds all.
        executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="smtp")
        delivery = executor.submit(self._deliver, host, message, monotonic() + self._timeout_seconds)
        executor.shutdown(wait=False)
        try:
            delivery.result(self._timeout_seconds)
        except (OSError, UnicodeError) as error:
            logger.warning("SMTP delivery through %s failed: %r", host, error)
            raise MailDeliveryError("mail_delivery_failed", "The SMTP server did not accept the message") from error

    def _deliver(self, host: str, message: EmailMessage, deadline: float) -> None:
        settings = self._settings
        context = ssl.create_default_context()
        with closing(self._open_connection(host, context)) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            # After the deadline the caller has reported a failure, so the message must not be sent.
            if monotonic() >= deadline:
                raise TimeoutError(f"The SMTP handshake exceeded {self._timeout_seconds} s")
            connection.send_message(message)
            # The message is accepted, so the reply to QUIT is not awaited.
            with suppress(OSError):
                connection.putcmd("QUIT")

    def _open_connection(self, host: str, context: ssl.SSLContext) -> smtplib.SMTP:
        port = self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=self._timeout_seconds, context=context)
        return smtplib.SMTP(host, port, timeout=self._timeout_seconds)
