"""The end-to-end tests cover delivery and TLS verification against a real SMTP server."""

import logging
import smtplib
from unittest.mock import create_autospec

import pytest

from app.auth.mailer import SmtpMailer
from app.settings import SmtpSettings
from tests.support import EMAIL

SETTINGS = SmtpSettings(smtp_host="smtp.example.com", smtp_sender="Marzano <hello@example.com>")


@pytest.fixture
def smtp_client(monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    smtp_class.return_value.__enter__.return_value = smtp_class.return_value
    smtp_class.return_value.__exit__.return_value = None
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    return smtp_class.return_value


def test_nothing_is_sent_to_a_server_without_starttls(smtp_client):
    smtp_client.starttls.side_effect = smtplib.SMTPNotSupportedError()

    SmtpMailer(SETTINGS).send_code(EMAIL, "123456")

    smtp_client.send_message.assert_not_called()


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (smtplib.SMTPDataError(554, f"{EMAIL}: 123456 rejected"), "SMTPDataError (status 554)"),
        (smtplib.SMTPRecipientsRefused({EMAIL: (550, b"")}), "SMTPRecipientsRefused (status None)"),
        (ValueError(EMAIL), "ValueError (status None)"),
    ],
)
def test_delivery_failure_is_logged_without_address_or_code(smtp_client, caplog, error, expected):
    smtp_client.send_message.side_effect = error

    with caplog.at_level(logging.DEBUG):
        SmtpMailer(SETTINGS).send_code(EMAIL, "123456")

    assert caplog.messages == [f"Sign-in code not sent: {expected}"]
