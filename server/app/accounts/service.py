from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.accounts.models import Account, PremiumGrant
from app.database import Database


class UnknownAccountError(Exception):
    pass


async def get_or_create_account(connection: AsyncConnection, email: str) -> UUID:
    """Return the account's id, with its row locked against deletion until the commit."""
    result = await connection.execute(
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return result.scalar_one()


async def delete_account(database: Database, account_id: UUID) -> None:
    """Delete the account. Foreign keys cascade to its tokens, grant, sync key and records."""
    async with database.connect() as connection:
        await connection.execute(delete(Account).where(Account.id == account_id))


async def grant_premium(
    database: Database, email: str, product_id: str, expires_at: datetime | None
) -> None:
    values = {"product_id": product_id, "expires_at": expires_at}
    async with database.begin() as connection:
        account_id = await get_or_create_account(connection, email)
        await connection.execute(
            insert(PremiumGrant)
            .values(account_id=account_id, **values)
            .on_conflict_do_update(index_elements=[PremiumGrant.account_id], set_=values)
        )


async def revoke_premium(database: Database, email: str) -> None:
    account_id = select(Account.id).where(Account.email == email).scalar_subquery()
    async with database.connect() as connection:
        await connection.execute(delete(PremiumGrant).where(PremiumGrant.account_id == account_id))


async def get_grant(database: Database, email: str) -> tuple[str | None, datetime | None]:
    """Return the grant's `product_id` and `expires_at`, both None if the account has no grant."""
    async with database.connect() as connection:
        result = await connection.execute(
            select(PremiumGrant.product_id, PremiumGrant.expires_at)
            .outerjoin_from(Account, PremiumGrant)
            .where(Account.email == email)
        )
    row = result.one_or_none()
    if row is None:
        raise UnknownAccountError(f"no account has the email address {email}")
    return row.product_id, row.expires_at
