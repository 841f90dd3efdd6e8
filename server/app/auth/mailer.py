"""Delivery of sign-in codes."""

import logging
import smtplib
import ssl
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from pydantic import NameEmail

from app.auth.codes import CODE_LIFETIME
from app.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_code(self, email: str, code: str) -> None:
        """Deliver `code`. Runs in a worker thread, after the response has been sent."""


class SmtpMailer:
    """Sends over TLS only, and verifies the server's certificate and host name."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            with self._connect() as client:
                if settings.smtp_security == "starttls":
                    client.starttls(context=self._tls_context)
                if settings.smtp_username and settings.smtp_password:
                    client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                client.send_message(build_code_message(settings.smtp_sender, email, code))
        except Exception as error:
            # The exception's text is omitted, because SMTP replies quote the recipient.
            status = getattr(error, "smtp_code", getattr(error, "errno", None))
            logger.error("Sign-in code not sent: %s (status %s)", type(error).__name__, status)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def build_code_message(sender: NameEmail, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = Address(sender.name, addr_spec=sender.email)
    message["To"] = recipient
    message["Subject"] = f"{code} is your Marzano sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Marzano sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
