"""Resolves a bearer token to the caller's account, entitlement and sync state."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from app.accounts.models import Account, PremiumGrant
from app.accounts.schemas import Entitlement
from app.auth.models import Token
from app.auth.tokens import decode_token
from app.context import get_context
from app.errors import InvalidTokenError, PremiumRequiredError
from app.sync.models import SyncKey

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)

# This join is the only statement of an idle poll, the bulk of all traffic, so it is built once.
SELECT_PRINCIPAL = (
    select(
        Account.id,
        Account.email,
        PremiumGrant.product_id,
        PremiumGrant.expires_at,
        SyncKey.key_id,
        SyncKey.last_changed_at,
    )
    .join_from(Token, Account)
    .outerjoin(PremiumGrant)
    .outerjoin(SyncKey)
    .where(Token.id == bindparam("token_id"), Token.expires_at > bindparam("now"))
)


@dataclass(frozen=True, kw_only=True)
class Principal:
    token_id: UUID
    account_id: UUID
    email: str
    entitlement: Entitlement
    sync_key_id: UUID | None
    last_changed_at: datetime | None


async def authenticate_request(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    context = await get_context(request)
    token_id = decode_token(credentials.credentials, context.secret_key)
    now = context.get_time()
    async with context.database.connect() as connection:
        result = await connection.execute(SELECT_PRINCIPAL, {"token_id": token_id, "now": now})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    account_id, email, product_id, expires_at, sync_key_id, last_changed_at = row
    return Principal(
        token_id=token_id,
        account_id=account_id,
        email=email,
        entitlement=context.entitlement_policy(product_id, expires_at, now),
        sync_key_id=sync_key_id,
        last_changed_at=last_changed_at,
    )


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def require_premium(principal: CurrentPrincipal) -> Principal:
    if not principal.entitlement.premium:
        raise PremiumRequiredError
    return principal


PremiumPrincipal = Annotated[Principal, Depends(require_premium)]
