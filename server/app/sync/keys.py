"""The account's sync key: creation, lookup and reset."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.accounts.models import Account
from app.database import Database
from app.errors import InvalidTokenError, KeyExistsError, NotFoundError
from app.sync.models import SyncKey
from app.sync.schemas import KeyParameters


async def get_key(database: Database, account_id: UUID) -> KeyParameters:
    async with database.connect() as connection:
        result = await connection.execute(select(SyncKey).where(SyncKey.account_id == account_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("The account has no sync key.")
    return KeyParameters.model_validate(row)


async def create_key(database: Database, account_id: UUID, key: KeyParameters) -> None:
    async with database.begin() as connection:
        locked_account_id = await connection.scalar(
            select(Account.id).where(Account.id == account_id).with_for_update(read=True)
        )
        if locked_account_id is None:
            # The account was deleted after this request was authenticated.
            raise InvalidTokenError
        # The no-op update makes RETURNING yield the existing row.
        result = await connection.execute(
            insert(SyncKey)
            .values(account_id=account_id, **key.model_dump())
            .on_conflict_do_update(
                index_elements=[SyncKey.account_id], set_={"key_id": SyncKey.key_id}
            )
            .returning(SyncKey)
        )
        if KeyParameters.model_validate(result.one()) != key:
            raise KeyExistsError


async def delete_key(database: Database, account_id: UUID, key_id: UUID | None) -> None:
    """Delete the key and, by cascade, its records. With `key_id`, only if that key is current."""
    statement = delete(SyncKey).where(SyncKey.account_id == account_id)
    if key_id is not None:
        statement = statement.where(SyncKey.key_id == key_id)
    async with database.connect() as connection:
        await connection.execute(statement)
