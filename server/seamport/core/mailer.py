import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from seamport.core.errors import MailDeliveryError
from seamport.core.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Deliver `message` or raise `MailDeliveryError`. The mailer sets the From header."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send(self, message: EmailMessage) -> None:
        settings = self._settings
        if not settings.smtp_host or not settings.smtp_from:
            raise MailDeliveryError("mail_not_configured", "SMTP_HOST and SMTP_FROM are not set")
        message["From"] = settings.smtp_from
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_host)
        try:
            with self._open_connection(settings.smtp_host) as connection:
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                connection.send_message(message)
        except OSError as error:
            logger.warning("SMTP delivery through %s failed: %r", settings.smtp_host, error)
            raise MailDeliveryError("mail_delivery_failed", "The SMTP server did not accept the message") from error

    def _open_connection(self, host: str) -> smtplib.SMTP:
        context = ssl.create_default_context()
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, self._settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        connection = smtplib.SMTP(host, self._settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        connection.starttls(context=context)
        return connection
