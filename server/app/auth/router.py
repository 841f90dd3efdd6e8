from fastapi import APIRouter, BackgroundTasks, Request

from app.auth import service, tokens
from app.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from app.context import AppContext
from app.errors import (
    InvalidCodeError,
    InvalidRequestError,
    InvalidTokenError,
    PayloadTooLargeError,
    RateLimitedError,
    SignInLockedError,
    describe_errors,
)
from app.principal import CurrentPrincipal

router = APIRouter(prefix="/auth", tags=["auth"])

SIGN_IN_ERRORS = (InvalidRequestError, PayloadTooLargeError, SignInLockedError)


@router.post("/code", status_code=204, responses=describe_errors(*SIGN_IN_ERRORS, RateLimitedError))
async def request_code(
    body: CodeRequest, request: Request, background_tasks: BackgroundTasks, context: AppContext
) -> None:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    client_address = request.client.host if request.client else "unknown"
    code = await service.create_code(context, body.email, client_address)
    background_tasks.add_task(context.mailer.send_code, body.email, code)


@router.post("/verify", responses=describe_errors(*SIGN_IN_ERRORS, InvalidCodeError))
async def verify_code(body: VerifyRequest, context: AppContext) -> VerifyResponse:
    """Exchange a sign-in code for a bearer token."""
    return await service.redeem_code(context, body.email, body.code)


@router.post("/logout", status_code=204, responses=describe_errors(InvalidTokenError))
async def revoke_token(principal: CurrentPrincipal, context: AppContext) -> None:
    """Revoke the token of this request."""
    await tokens.revoke_token(context.database, principal.token_id)
