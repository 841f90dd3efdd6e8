from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import event

from app.sync import pull
from app.sync.keys import create_key, delete_key
from app.sync.push import store_records
from app.sync.schemas import EncryptedRecord, KeyParameters
from tests.support import Device, build_base64, build_key, build_record, build_records, get_error


def test_idle_poll_returns_its_cursor_and_the_server_time(device, clock):
    device.push(build_records(1))
    cursor = device.pull().json()["nextCursor"]
    clock.advance(seconds=5)

    assert device.pull(cursor).json() == {
        "records": [],
        "nextCursor": cursor,
        "hasMore": False,
        "serverTime": "2030-01-01T00:00:05.000Z",
    }


def test_idle_poll_executes_one_statement(client, device):
    device.push(build_records(1))
    cursor = device.pull().json()["nextCursor"]
    statements = []
    engine = client.context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    device.pull(cursor).raise_for_status()

    assert len(statements) == 1


def test_cursor_of_an_empty_account_yields_its_first_record(device):
    cursor = device.pull().json()["nextCursor"]
    records = build_records(1)

    device.push(records)

    assert device.pull_records(cursor) == records


def test_offline_edit_pushed_late_is_pulled(device):
    device.push(build_records(1))
    cursor = device.pull().json()["nextCursor"]
    old_records = build_records(1, updatedAt="2001-01-01T00:00:00.000Z")

    device.push(old_records)

    assert device.pull_records(cursor) == old_records


def test_change_is_pulled_after_the_server_clock_moves_back(device, clock):
    device.push(build_records(1))
    cursor = device.pull().json()["nextCursor"]
    clock.advance(hours=-1)
    records = build_records(1)

    device.push(records)

    assert device.pull_records(cursor) == records


@pytest.mark.parametrize(("extra_count", "expected_sizes"), [(0, [500]), (1, [500, 1])])
def test_page_is_limited_to_500_records(device, extra_count, expected_sizes):
    device.push(build_records(500))
    device.push(build_records(extra_count))

    assert [len(page["records"]) for page in device.pull_pages()] == expected_sizes


@pytest.mark.parametrize(("byte_count", "batch_size"), [(16 * 1024, 40), (1500, 250)])
def test_page_is_limited_to_one_mebibyte(device, byte_count, batch_size):
    records = build_records(
        batch_size * 2, type="active_timer", ciphertext=build_base64(byte_count)
    )
    device.push(records[:batch_size])
    device.push(records[batch_size:])

    assert len(device.pull().content) <= 1024 * 1024
    assert device.pull_records() == records


def test_reader_paging_during_parallel_pushes_misses_nothing(device, start_worker, monkeypatch):
    monkeypatch.setattr(pull, "MAX_BATCH_RECORDS", 200)
    writers = [Device(start_worker(), device.token) for _ in range(3)]
    for writer in writers:
        writer.key = device.key
    # Unequal sizes make a short push overtake a long one unless they are serialized.
    batches = [build_records(record_count) for record_count in ([300] + [1] * 9) * 8]
    pulled_ids, cursor, is_last_pass = [], None, False

    with ThreadPoolExecutor(3) as executor:
        pushes = [executor.submit(writers[i % 3].push, batch) for i, batch in enumerate(batches)]
        while not is_last_pass:
            is_last_pass = all(push.done() for push in pushes)
            pages = device.pull_pages(cursor)
            pulled_ids += [record["id"] for page in pages for record in page["records"]]
            cursor = pages[-1]["nextCursor"]

    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)


def test_key_replaced_during_a_pull_yields_no_record_of_the_new_key(device, clock, monkeypatch):
    device.push(build_records(1))
    select_changes = pull.select_changes

    async def replace_key_and_select(database, account_id, *arguments):
        key = build_key()
        await delete_key(database, account_id, key_id=None)
        await create_key(database, account_id, KeyParameters(**key))
        records = [EncryptedRecord(**build_record())]
        await store_records(database, account_id, UUID(key["keyId"]), records, clock.now)
        return await select_changes(database, account_id, *arguments)

    monkeypatch.setattr(pull, "select_changes", replace_key_and_select)

    assert get_error(device.pull()) == (409, "key_mismatch")
