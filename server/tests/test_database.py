from datetime import UTC, datetime

import pytest
from sqlalchemy import make_url, select
from sqlalchemy.exc import DBAPIError

from app.database import SESSION_SETTINGS
from app.sync.models import SyncKey
from tests.support import build_records, get_error

LOCK_SYNC_KEYS = select(SyncKey).with_for_update()


def test_cursor_increases_during_the_repeated_hour_of_the_database_time_zone(
    database_url, start_worker, clock
):
    url = make_url(database_url).update_query_dict({"options": "-c TimeZone=America/New_York"})
    # New York's second 01:30 of that day.
    clock.now = datetime(2030, 11, 3, 6, 30, tzinfo=UTC)
    device = start_worker(url.render_as_string(hide_password=False)).create_sync_device()
    device.push(build_records(1))
    cursor = device.pull().json()["nextCursor"]
    records = build_records(1)

    device.push(records)

    assert device.pull_records(cursor) == records


def test_request_that_waits_too_long_for_a_lock_gets_503(start_worker, engine, monkeypatch):
    monkeypatch.setitem(SESSION_SETTINGS, "lock_timeout", "100ms")
    device = start_worker().create_sync_device()

    with engine.begin() as connection:
        connection.execute(LOCK_SYNC_KEYS)

        assert get_error(device.push(build_records(1))) == (503, "database_unavailable")


def test_stalled_transaction_loses_its_locks(device, start_worker, monkeypatch):
    monkeypatch.setitem(SESSION_SETTINGS, "idle_in_transaction_session_timeout", "1s")
    worker = start_worker()
    transaction = worker.context.database.begin()

    with worker.portal.wrap_async_context_manager(transaction) as connection:
        worker.portal.call(connection.execute, LOCK_SYNC_KEYS)

        assert device.push(build_records(1)).status_code == 204
        with pytest.raises(DBAPIError):
            worker.portal.call(connection.commit)
