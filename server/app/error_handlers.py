"""Converts every exception to the API's `{code, detail}` response."""

import logging
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
)

logger = logging.getLogger(__name__)

# The statuses that the router, FastAPI's body parser and BodyLimitMiddleware raise.
ERROR_TYPE_BY_HTTP_STATUS: dict[int, type[ApiError]] = {
    400: InvalidRequestError,
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: PayloadTooLargeError,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    """Name the first invalid field and, in a batch, the id of its record."""
    first_error = error.errors()[0]
    location = first_error["loc"]
    if first_error["type"] == "json_invalid":
        return f"body: invalid JSON at character {location[-1]}"
    description = f"{'.'.join(map(str, location))}: {first_error['msg']}"
    match location:
        case ("body", int(index), _) if record_id := parse_record_id(error.body[index]):
            return f"Record {record_id}: {description}"
    return description


def parse_record_id(record: dict[str, object]) -> UUID | None:
    try:
        return UUID(str(record.get("id")))
    except ValueError:
        return None


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_error(error)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        api_error = ERROR_TYPE_BY_HTTP_STATUS[error.status_code](error.detail)
        api_error.headers.update(error.headers or {})
        return build_error_response(api_error)

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", str(error).partition("\n")[0])
        return build_error_response(DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and Uvicorn logs it.
        return build_error_response(InternalError())
