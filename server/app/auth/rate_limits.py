"""Sliding-window limits. The events are rows in PostgreSQL, so all workers share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import BigInteger, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.auth.models import RateLimitEvent
from app.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


CODES_PER_EMAIL = RateLimit("codes_per_email", 10, timedelta(hours=1))
CODES_PER_CLIENT = RateLimit("codes_per_client", 100, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("failures_per_email", 20, timedelta(days=1))


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, which one subscriber controls entirely."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def record_event(
    connection: AsyncConnection, limit: RateLimit, subject_digest: bytes, now: datetime
) -> list[datetime]:
    """Add an event and return the expiry times of all events in the window, ascending.

    The subject stays locked until the transaction ends, so parallel requests count in sequence.
    """
    lock_id = int.from_bytes(subject_digest[:8], signed=True)
    await connection.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))
    await connection.execute(
        insert(RateLimitEvent).values(
            limit_name=limit.name, subject_digest=subject_digest, expires_at=now + limit.window
        )
    )
    expiry_times = await connection.scalars(
        select(RateLimitEvent.expires_at)
        .where(
            RateLimitEvent.limit_name == limit.name,
            RateLimitEvent.subject_digest == subject_digest,
            RateLimitEvent.expires_at > now,
        )
        .order_by(RateLimitEvent.expires_at)
    )
    return list(expiry_times)


async def enforce_limit(
    connection: AsyncConnection, limit: RateLimit, subject_digest: bytes, now: datetime
) -> None:
    """Count a request, or raise RateLimitedError, whose rollback leaves it uncounted."""
    expiry_times = await record_event(connection, limit, subject_digest, now)
    if len(expiry_times) > limit.max_count:
        raise RateLimitedError(retry_after=expiry_times[0] - now)
