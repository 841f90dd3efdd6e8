"""The collaborators that an entry point hands to the application."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

from app.accounts.entitlements import EntitlementPolicy, evaluate_grant
from app.auth.mailer import Mailer
from app.database import Database


def get_utc_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True, kw_only=True)
class Context:
    database: Database
    secret_key: str = field(repr=False)
    mailer: Mailer
    entitlement_policy: EntitlementPolicy = evaluate_grant
    get_time: Callable[[], datetime] = get_utc_time


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
