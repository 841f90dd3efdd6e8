import pytest
from pydantic import ValidationError

from app.settings import ProductionSettings
from tests.support import SECRET_KEY

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://user:database-password@db.example.com/marzano",
    "SECRET_KEY": SECRET_KEY,
    "SMTP_HOST": "smtp.example.com",
    "SMTP_SENDER": "Marzano <hello@example.com>",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_four_variables_are_a_complete_configuration():
    assert ProductionSettings().smtp_host == "smtp.example.com"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, "") for name in ENVIRONMENT),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///marzano.db"),
        ("DATABASE_URL", "postgresql://user:password@db.example.com:port/marzano"),
        ("SMTP_SECURITY", "none"),
        ("SMTP_SENDER", "Marzano"),
        ("SMTP_USERNAME", "user-without-password"),
    ],
)
def test_missing_or_unsafe_value_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=f"(?i){name}"):
        ProductionSettings()


def test_smtp_password_that_smtplib_cannot_encode_is_refused(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "user")
    monkeypatch.setenv("SMTP_PASSWORD", "pässword")

    with pytest.raises(ValidationError, match="SMTP_PASSWORD must be ASCII"):
        ProductionSettings()


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "hunter2"), ("DATABASE_URL", "postgresql://user:hunter2")]
)
def test_configuration_error_quotes_no_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError) as error:
        ProductionSettings()

    assert "hunter2" not in str(error.value)
