from fastapi import APIRouter

from app.accounts import service
from app.accounts.schemas import AccountResponse
from app.context import AppContext
from app.errors import InvalidTokenError, describe_errors
from app.principal import CurrentPrincipal

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(InvalidTokenError)
)


@router.get("")
async def get_account(principal: CurrentPrincipal) -> AccountResponse:
    """Return the account's email address and entitlement."""
    return AccountResponse(email=principal.email, entitlement=principal.entitlement)


@router.delete("", status_code=204)
async def delete_account(principal: CurrentPrincipal, context: AppContext) -> None:
    """Delete the account with its tokens, entitlement, sync key and records."""
    await service.delete_account(context.database, principal.account_id)
