from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from app.schemas import Schema, Timestamp


def normalize_email(value: str) -> str:
    """Return the trimmed, lower-case ASCII form of an address, or raise ValueError."""
    # Mail libraries decode an RFC 2047 encoded word, which could name another recipient.
    if "=?" in value:
        raise ValueError("must not contain '=?'")
    address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]


class Entitlement(Schema):
    premium: bool
    product_id: str | None
    expires_at: Timestamp | None


class AccountResponse(Schema):
    email: str
    entitlement: Entitlement
