from collections.abc import Callable
from datetime import datetime

from app.accounts.schemas import Entitlement

# Maps the `product_id` and `expires_at` of an account's PremiumGrant, both None if it has no
# grant, and the current time to its entitlement.
EntitlementPolicy = Callable[[str | None, datetime | None, datetime], Entitlement]


def evaluate_grant(
    product_id: str | None, expires_at: datetime | None, now: datetime
) -> Entitlement:
    is_expired = expires_at is not None and expires_at <= now
    return Entitlement(
        premium=product_id is not None and not is_expired,
        product_id=product_id,
        expires_at=expires_at,
    )
