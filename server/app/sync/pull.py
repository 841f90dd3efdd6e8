"""Reads an account's changes, one page at a time."""

from collections.abc import Sequence
from datetime import datetime
from math import ceil
from uuid import UUID

from sqlalchemy import RowMapping, exists, select

from app.database import Database
from app.errors import KeyMismatchError
from app.principal import Principal
from app.sync.limits import MAX_BATCH_RECORDS, MAX_PAGE_BYTES
from app.sync.models import Record, SyncKey
from app.sync.schemas import EncryptedRecord, PullResponse

# An upper bound on the JSON around a ciphertext, and on the JSON around a page's records.
JSON_OVERHEAD_BYTES = 160


async def read_page(
    database: Database, principal: Principal, key_id: UUID, since: datetime, now: datetime
) -> PullResponse:
    if principal.sync_key_id != key_id:
        raise KeyMismatchError
    if principal.last_changed_at is None or principal.last_changed_at <= since:
        return PullResponse(records=[], next_cursor=since, has_more=False, server_time=now)

    rows = await select_changes(database, principal.account_id, key_id, since)
    if not rows:
        # Changes after `since` existed at authentication, so the key was reset in between.
        raise KeyMismatchError
    page_rows = rows[: count_page_rows(rows)]
    return PullResponse(
        records=[EncryptedRecord.model_validate(dict(row)) for row in page_rows],
        next_cursor=page_rows[-1]["changed_at"],
        has_more=len(page_rows) < len(rows),
        server_time=now,
    )


async def select_changes(
    database: Database, account_id: UUID, key_id: UUID, since: datetime
) -> Sequence[RowMapping]:
    """Return up to one row more than a page holds, or none if `key_id` is not current."""
    is_current_key = exists().where(SyncKey.account_id == account_id, SyncKey.key_id == key_id)
    async with database.connect() as connection:
        result = await connection.execute(
            select(
                Record.id,
                Record.type,
                Record.updated_at,
                Record.deleted,
                Record.ciphertext,
                Record.changed_at,
            )
            .where(Record.account_id == account_id, Record.changed_at > since, is_current_key)
            .order_by(Record.changed_at)
            .limit(MAX_BATCH_RECORDS + 1)
        )
    return result.mappings().all()


def count_page_rows(rows: Sequence[RowMapping]) -> int:
    """Return how many leading rows fit both the record limit and the byte limit of a page."""
    page_bytes = JSON_OVERHEAD_BYTES
    for index, row in enumerate(rows):
        page_bytes += JSON_OVERHEAD_BYTES + ceil(len(row["ciphertext"]) / 3) * 4
        if index == MAX_BATCH_RECORDS or page_bytes > MAX_PAGE_BYTES:
            return index
    return len(rows)
