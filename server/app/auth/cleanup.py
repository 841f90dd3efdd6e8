"""The scheduled job that removes expired sign-in data."""

import logging

from sqlalchemy import delete, func, select, update

from app.auth.models import RateLimitEvent, SignInChallenge, Token
from app.context import Context

logger = logging.getLogger(__name__)

CLEANUP_LOCK_ID = 1


async def delete_expired_rows(context: Context) -> None:
    """Every worker schedules this job; a run that overlaps another worker's does nothing."""
    now = context.get_time()
    async with context.database.begin() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_ID))):
            return
        # A challenge outlives its code, because it also holds the failure count.
        await connection.execute(
            update(SignInChallenge)
            .where(SignInChallenge.code_expires_at <= now)
            .values(code_hash=None, code_expires_at=None)
        )
        row_count = 0
        for model in (SignInChallenge, RateLimitEvent, Token):
            result = await connection.execute(delete(model).where(model.expires_at <= now))
            row_count += result.rowcount
    logger.info("Deleted %d expired rows", row_count)
