from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field, StrictBool, WithJsonSchema

from app.schemas import Base64, Schema, Timestamp, parse_time
from app.sync.limits import MAX_CIPHERTEXT_BYTES

KdfParameter = Annotated[int, Field(strict=True, ge=1, le=2**30)]

# A `changed_at` value. Clients treat it as opaque, since Date would drop its microseconds.
Cursor = Annotated[datetime, BeforeValidator(parse_time), WithJsonSchema({"type": "string"})]


class Kdf(Schema):
    algorithm: Literal["scrypt"]
    n: KdfParameter
    r: KdfParameter
    p: KdfParameter


class KeyParameters(Schema):
    """What a device needs to derive the key from the passphrase and to check the result."""

    model_config = ConfigDict(from_attributes=True)

    key_id: UUID
    kdf: Kdf
    salt: Annotated[Base64, Field(min_length=16, max_length=64, description="16 to 64 bytes.")]
    verifier: Annotated[
        Base64, Field(min_length=1, max_length=1024, description="1 to 1024 bytes.")
    ]


class EncryptedRecord(Schema):
    id: UUID
    type: Literal["session", "tag", "settings", "active_timer"]
    updated_at: Timestamp
    deleted: StrictBool
    ciphertext: Annotated[
        Base64, Field(min_length=1, description=f"At most {MAX_CIPHERTEXT_BYTES} bytes, decoded.")
    ]


class PullResponse(Schema):
    records: list[EncryptedRecord]
    next_cursor: Annotated[Cursor, Field(description="Opaque; the `since` of the next pull.")]
    has_more: bool
    server_time: Timestamp
