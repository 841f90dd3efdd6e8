"""Stores a batch of records, last write wins."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Boolean, Row, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import Database
from app.errors import (
    InvalidRequestError,
    KeyMismatchError,
    PayloadTooLargeError,
    QuotaExceededError,
)
from app.sync.limits import MAX_ACCOUNT_RECORDS, MAX_BATCH_RECORDS, MAX_CIPHERTEXT_BYTES
from app.sync.models import Record, SyncKey
from app.sync.schemas import EncryptedRecord

CURSOR_STEP = timedelta(microseconds=1)

# In an upsert's RETURNING clause, the system column `xmax` is 0 only for an inserted row. A prior
# SELECT of the ids would scan the whole account until the statistics catch up with a first sync.
IS_NEW_ROW = literal_column("xmax = 0", Boolean).label("is_new")


async def store_records(
    database: Database,
    account_id: UUID,
    key_id: UUID,
    records: list[EncryptedRecord],
    now: datetime,
) -> None:
    validate_batch(records)
    async with database.begin() as connection:
        # The row lock serializes the account's pushes, so commit order equals `changed_at` order
        # and a reader's cursor never passes a record that has yet to commit.
        result = await connection.execute(
            select(SyncKey.record_count, SyncKey.last_changed_at)
            .where(SyncKey.account_id == account_id, SyncKey.key_id == key_id)
            .with_for_update()
        )
        key = result.one_or_none()
        if key is None:
            raise KeyMismatchError

        start_time = max(now, key.last_changed_at or now)
        stored_rows = await upsert_records(connection, account_id, records, start_time)
        if not stored_rows:
            return
        new_ids = [row.id for row in stored_rows if row.is_new]
        check_quota(key.record_count, new_ids)
        await connection.execute(
            update(SyncKey)
            .where(SyncKey.account_id == account_id)
            .values(
                record_count=key.record_count + len(new_ids),
                last_changed_at=max(row.changed_at for row in stored_rows),
            )
        )


def validate_batch(records: list[EncryptedRecord]) -> None:
    if len(records) > MAX_BATCH_RECORDS:
        raise PayloadTooLargeError(
            f"The batch has {len(records)} records; the limit is {MAX_BATCH_RECORDS}."
        )
    seen_ids: set[UUID] = set()
    for record in records:
        if len(record.ciphertext) > MAX_CIPHERTEXT_BYTES:
            raise PayloadTooLargeError(
                f"Record {record.id}: ciphertext exceeds {MAX_CIPHERTEXT_BYTES} bytes."
            )
        if record.id in seen_ids:
            raise InvalidRequestError(f"Record {record.id}: id occurs twice in the batch.")
        seen_ids.add(record.id)


def check_quota(record_count: int, new_ids: list[UUID]) -> None:
    remaining_count = max(MAX_ACCOUNT_RECORDS - record_count, 0)
    if len(new_ids) > remaining_count:
        raise QuotaExceededError(
            f"Record {new_ids[remaining_count]}: the account is limited to "
            f"{MAX_ACCOUNT_RECORDS} records."
        )


async def upsert_records(
    connection: AsyncConnection,
    account_id: UUID,
    records: list[EncryptedRecord],
    start_time: datetime,
) -> Sequence[Row[UUID, datetime, bool]]:
    """Return `id`, `changed_at` and `is_new` of each record that was inserted or replaced."""
    if not records:
        return []
    statement = insert(Record)
    result = await connection.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.account_id, Record.id],
            set_={column.name: column for column in statement.excluded if not column.primary_key},
            where=statement.excluded.updated_at > Record.updated_at,
        ).returning(Record.id, Record.changed_at, IS_NEW_ROW),
        [
            {
                **record.model_dump(),
                "account_id": account_id,
                "changed_at": start_time + CURSOR_STEP * step,
            }
            for step, record in enumerate(records, start=1)
        ],
    )
    return result.all()
