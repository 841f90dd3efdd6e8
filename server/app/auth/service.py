"""Sign-in with an emailed one-time code."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.accounts.service import get_or_create_account
from app.auth import codes, rate_limits
from app.auth.models import SignInChallenge
from app.auth.rate_limits import CODES_PER_CLIENT, CODES_PER_EMAIL, FAILURES_PER_EMAIL
from app.auth.schemas import VerifyResponse
from app.auth.tokens import issue_token
from app.context import Context
from app.errors import InvalidCodeError, SignInLockedError

MAX_CONSECUTIVE_FAILURES = 5
SHORT_LOCKOUT = timedelta(minutes=15)
LONG_LOCKOUT = timedelta(days=1)


@dataclass(frozen=True)
class ChallengeState:
    unexpired_code_hash: str | None
    failure_count: int


async def create_code(context: Context, email: str, client_address: str) -> str:
    """Replace the pending code of `email` and return the new one, for the caller to send."""
    now = context.get_time()
    email_digest = codes.compute_digest(context.secret_key, email)
    client_digest = codes.compute_digest(
        context.secret_key, rate_limits.normalize_client_address(client_address)
    )
    async with context.database.begin() as connection:
        await acquire_challenge(connection, email_digest, now)
        await rate_limits.enforce_limit(connection, CODES_PER_EMAIL, email_digest, now)
        await rate_limits.enforce_limit(connection, CODES_PER_CLIENT, client_digest, now)

    # Hashing is slow, so it runs after the limits and without a connection: under the client
    # address's lock, one client's parallel requests would exhaust the pool.
    code = codes.generate_code()
    code_hash = await codes.hash_code(context.secret_key, email, code)
    async with context.database.begin() as connection:
        await acquire_challenge(connection, email_digest, now)
        await update_challenge(
            connection, email_digest, code_hash=code_hash, code_expires_at=now + codes.CODE_LIFETIME
        )
    return code


async def redeem_code(context: Context, email: str, code: str) -> VerifyResponse:
    """Exchange the pending code for a token, creating the account on the first sign-in."""
    now = context.get_time()
    email_digest = codes.compute_digest(context.secret_key, email)
    async with context.database.begin() as connection:
        challenge = await acquire_challenge(connection, email_digest, now)
        code_hash = challenge.unexpired_code_hash
        if code_hash and await codes.verify_code_hash(context.secret_key, email, code, code_hash):
            await reset_challenge(connection, email_digest, locked_until=None)
            account_id = await get_or_create_account(connection, email)
            token = await issue_token(connection, account_id, context.secret_key, now)
            return VerifyResponse(token=token, account_id=account_id)
        await record_failure(connection, email_digest, challenge.failure_count + 1, now)
    # Raised after the commit: a rollback would discard the recorded failure.
    raise InvalidCodeError


async def acquire_challenge(
    connection: AsyncConnection, email_digest: bytes, now: datetime
) -> ChallengeState:
    """Take the challenge's row lock, which serializes all attempts for one email address."""
    expires_at = now + LONG_LOCKOUT
    result = await connection.execute(
        insert(SignInChallenge)
        .values(email_digest=email_digest, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[SignInChallenge.email_digest], set_={"expires_at": expires_at}
        )
        .returning(SignInChallenge)
    )
    row = result.one()
    if row.locked_until is not None and row.locked_until > now:
        raise SignInLockedError(retry_after=row.locked_until - now)
    has_code = row.code_hash is not None and row.code_expires_at > now
    return ChallengeState(row.code_hash if has_code else None, row.failure_count)


async def record_failure(
    connection: AsyncConnection, email_digest: bytes, failure_count: int, now: datetime
) -> None:
    daily_events = await rate_limits.record_event(connection, FAILURES_PER_EMAIL, email_digest, now)
    if len(daily_events) >= FAILURES_PER_EMAIL.max_count:
        await reset_challenge(connection, email_digest, locked_until=now + LONG_LOCKOUT)
    elif failure_count >= MAX_CONSECUTIVE_FAILURES:
        await reset_challenge(connection, email_digest, locked_until=now + SHORT_LOCKOUT)
    else:
        await update_challenge(connection, email_digest, failure_count=failure_count)


async def reset_challenge(
    connection: AsyncConnection, email_digest: bytes, locked_until: datetime | None
) -> None:
    await update_challenge(
        connection,
        email_digest,
        code_hash=None,
        code_expires_at=None,
        failure_count=0,
        locked_until=locked_until,
    )


async def update_challenge(
    connection: AsyncConnection, email_digest: bytes, **values: object
) -> None:
    await connection.execute(
        update(SignInChallenge).where(SignInChallenge.email_digest == email_digest).values(values)
    )
