"""Stores a batch of records, last write wins."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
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

        stored_times = await get_update_times(connection, account_id, records)
        new_ids = [record.id for record in records if record.id not in stored_times]
        check_quota(key.record_count, new_ids)
        changed_records = [
            record
            for record in records
            if record.id not in stored_times or record.updated_at > stored_times[record.id]
        ]
        if not changed_records:
            return

        start_time = max(now, key.last_changed_at or now)
        change_times = [start_time + CURSOR_STEP * (i + 1) for i in range(len(changed_records))]
        await upsert_records(connection, account_id, changed_records, change_times)
        await connection.execute(
            update(SyncKey)
            .where(SyncKey.account_id == account_id)
            .values(record_count=key.record_count + len(new_ids), last_changed_at=change_times[-1])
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
    remaining_count = MAX_ACCOUNT_RECORDS - record_count
    if len(new_ids) > remaining_count:
        raise QuotaExceededError(
            f"Record {new_ids[remaining_count]}: the account is limited to "
            f"{MAX_ACCOUNT_RECORDS} records."
        )


async def get_update_times(
    connection: AsyncConnection, account_id: UUID, records: list[EncryptedRecord]
) -> dict[UUID, datetime]:
    result = await connection.execute(
        select(Record.id, Record.updated_at).where(
            Record.account_id == account_id, Record.id.in_([record.id for record in records])
        )
    )
    return {row.id: row.updated_at for row in result}


async def upsert_records(
    connection: AsyncConnection,
    account_id: UUID,
    records: list[EncryptedRecord],
    change_times: list[datetime],
) -> None:
    statement = insert(Record)
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.account_id, Record.id],
            set_={column.name: column for column in statement.excluded if not column.primary_key},
        ),
        [
            {**record.model_dump(), "account_id": account_id, "changed_at": changed_at}
            for record, changed_at in zip(records, change_times, strict=True)
        ],
    )
