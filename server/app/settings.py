"""Configuration, read from environment variables."""

from typing import Annotated, Literal, Self

from pydantic import Field, NameEmail, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    # Validation errors reach the log, and the input holds passwords.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: Annotated[int, Field(ge=1)] = 10

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except ValueError:
            # The parser's message can quote the password.
            raise ValueError(
                "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME"
            ) from None
        return database_url


class ServerSettings(DatabaseSettings):
    secret_key: SecretStr

    @field_validator("secret_key")
    @classmethod
    def validate_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_sender: NameEmail
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        password = self.smtp_password.get_secret_value() if self.smtp_password else ""
        if not f"{self.smtp_username}{password}".isascii():
            # smtplib encodes credentials as ASCII, so every delivery would fail.
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be ASCII")
        return self


class ProductionSettings(ServerSettings, SmtpSettings):
    pass
