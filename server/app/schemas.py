"""The base schema and the field types that the domains share."""

from base64 import b64decode, b64encode
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def parse_time(value: object) -> datetime:
    """Parse ISO 8601 with an offset. Unlike Pydantic's parser, refuse Unix timestamps."""
    try:
        time = datetime.fromisoformat(value) if isinstance(value, str) else value
    except ValueError:
        time = None
    if not isinstance(time, datetime) or time.tzinfo is None:
        raise ValueError("must be an ISO 8601 time with an offset")
    if not MIN_TIME <= time < MAX_TIME:
        raise ValueError(f"must be in the years {MIN_TIME.year} to {MAX_TIME.year - 1}")
    return time.astimezone(UTC)


def truncate_to_milliseconds(time: datetime) -> datetime:
    return time.replace(microsecond=time.microsecond // 1000 * 1000)


def format_time(time: datetime) -> str:
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def decode_base64(value: object) -> object:
    """Decode a JSON string. Unlike Pydantic's decoder, refuse characters outside the alphabet."""
    if not isinstance(value, str):
        return value
    try:
        return b64decode(value, validate=True)
    except ValueError:
        raise ValueError("must be padded base64") from None


def encode_base64(value: bytes) -> str:
    return b64encode(value).decode()


# The precision and format of JavaScript's Date, so that both sides compare the same values.
Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_time),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_time, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

Base64 = Annotated[
    bytes,
    BeforeValidator(decode_base64),
    PlainSerializer(encode_base64, when_used="json"),
    WithJsonSchema({"type": "string", "contentEncoding": "base64"}),
]
