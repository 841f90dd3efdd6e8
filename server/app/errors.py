"""Every error that the API returns. Each class carries its status and its `code`."""

from datetime import timedelta
from enum import StrEnum, auto
from math import ceil
from typing import Any, ClassVar

from app.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_CODE = auto()
    INVALID_TOKEN = auto()
    PREMIUM_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    KEY_EXISTS = auto()
    KEY_MISMATCH = auto()
    PAYLOAD_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    INVALID_REQUEST = auto()
    SIGN_IN_LOCKED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    description: ClassVar[str]

    def __init__(self, detail: str | None = None) -> None:
        self.detail = detail or self.description
        self.headers: dict[str, str] = {}
        super().__init__(self.detail)


class InvalidCodeError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CODE
    description = "The sign-in code is wrong, expired or already used."


class InvalidTokenError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_TOKEN
    description = "The bearer token is missing, invalid, expired or revoked."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class PremiumRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.PREMIUM_REQUIRED
    description = "The account has no current premium entitlement."


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    description = "The resource does not exist."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    description = "The path does not support this method."


class KeyExistsError(ApiError):
    status_code = 409
    code = ErrorCode.KEY_EXISTS
    description = "The account already has a different sync key."


class KeyMismatchError(ApiError):
    status_code = 409
    code = ErrorCode.KEY_MISMATCH
    description = "keyId is not the account's current sync key."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE
    description = "The request exceeds a size limit."


class QuotaExceededError(ApiError):
    status_code = 413
    code = ErrorCode.QUOTA_EXCEEDED
    description = "A new record id would exceed the account's record quota."


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST
    description = "The body or a parameter is malformed."


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(ceil(retry_after.total_seconds()))


class SignInLockedError(TooManyRequestsError):
    code = ErrorCode.SIGN_IN_LOCKED
    description = "The email address is locked after too many wrong codes."


class RateLimitedError(TooManyRequestsError):
    code = ErrorCode.RATE_LIMITED
    description = "Too many codes were requested for the email address or by the client address."


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR
    description = "The server failed to handle the request."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE
    description = "The database is unavailable. Retry with backoff."


RETRY_AFTER_HEADER = {
    "description": "Seconds until the request can succeed.",
    "schema": {"type": "integer"},
}


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that raises `error_types`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status_code in sorted({error_type.status_code for error_type in error_types}):
        description = " ".join(
            f"`{error_type.code}`: {error_type.description}"
            for error_type in error_types
            if error_type.status_code == status_code
        )
        responses[status_code] = {"model": ErrorResponse, "description": description}
        if status_code == TooManyRequestsError.status_code:
            responses[status_code]["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return responses
