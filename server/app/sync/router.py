from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query
from pydantic import FailFast

from app.context import AppContext
from app.errors import (
    InvalidRequestError,
    InvalidTokenError,
    KeyExistsError,
    KeyMismatchError,
    NotFoundError,
    PayloadTooLargeError,
    PremiumRequiredError,
    QuotaExceededError,
    describe_errors,
)
from app.principal import CurrentPrincipal, PremiumPrincipal
from app.schemas import MIN_TIME
from app.sync import keys, pull, push
from app.sync.limits import MAX_BATCH_RECORDS
from app.sync.schemas import Cursor, EncryptedRecord, KeyParameters, PullResponse

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(InvalidTokenError))

KeyId = Annotated[UUID, Query(alias="keyId")]
Batch = Annotated[
    list[EncryptedRecord], FailFast(), Body(json_schema_extra={"maxItems": MAX_BATCH_RECORDS})
]


@router.get(
    "/pull", responses=describe_errors(PremiumRequiredError, KeyMismatchError, InvalidRequestError)
)
async def pull_records(
    principal: PremiumPrincipal,
    context: AppContext,
    key_id: KeyId,
    since: Annotated[Cursor | None, Query()] = None,
) -> PullResponse:
    """Return the next page of changes after the cursor `since`, or the first page without it."""
    return await pull.read_page(
        context.database, principal, key_id, since or MIN_TIME, context.get_time()
    )


@router.post(
    "/push",
    status_code=204,
    responses=describe_errors(
        PremiumRequiredError,
        KeyMismatchError,
        PayloadTooLargeError,
        QuotaExceededError,
        InvalidRequestError,
    ),
)
async def push_records(
    principal: PremiumPrincipal, context: AppContext, key_id: KeyId, records: Batch
) -> None:
    """Store each record that is new or has a later `updatedAt`. Atomic and idempotent."""
    await push.store_records(
        context.database, principal.account_id, key_id, records, context.get_time()
    )


@router.get("/key", responses=describe_errors(PremiumRequiredError, NotFoundError))
async def get_sync_key(principal: PremiumPrincipal, context: AppContext) -> KeyParameters:
    """Return the parameters of the account's sync key."""
    return await keys.get_key(context.database, principal.account_id)


@router.put(
    "/key",
    status_code=201,
    responses=describe_errors(
        PremiumRequiredError, KeyExistsError, PayloadTooLargeError, InvalidRequestError
    ),
)
async def create_sync_key(
    principal: PremiumPrincipal, context: AppContext, key: KeyParameters
) -> KeyParameters:
    """Store the parameters of the account's sync key. Repeating the same body is harmless."""
    await keys.create_key(context.database, principal.account_id, key)
    return key


@router.delete("", status_code=204, responses=describe_errors(InvalidRequestError))
async def reset_sync(
    principal: CurrentPrincipal,
    context: AppContext,
    key_id: Annotated[UUID | None, Query(alias="keyId")] = None,
) -> None:
    """Delete the records and the key, even without premium. With `keyId`, only if it is current."""
    await keys.delete_key(context.database, principal.account_id, key_id)
