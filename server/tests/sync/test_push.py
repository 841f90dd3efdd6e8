import pytest
from sqlalchemy import update

from app.sync.models import SyncKey
from tests.support import build_base64, build_record, build_records, get_error

LATER_TIME = "2029-06-01T12:00:00.001Z"


@pytest.fixture
def set_record_count(engine):
    def update_record_count(record_count):
        with engine.begin() as connection:
            connection.execute(update(SyncKey).values(record_count=record_count))

    return update_record_count


@pytest.mark.parametrize("record_type", ["session", "tag", "settings", "active_timer"])
def test_record_is_returned_unchanged(device, record_type):
    record = build_record(type=record_type, ciphertext="AP8A+/8=")

    assert device.push([record]).status_code == 204
    assert device.pull_records() == [record]


def test_update_time_is_returned_as_the_same_instant_in_utc(device):
    device.push([build_record(updatedAt="2029-06-01T14:00:00.123+02:00")])

    assert device.pull_records()[0]["updatedAt"] == "2029-06-01T12:00:00.123Z"


def test_empty_batch_is_accepted(device):
    assert device.push([]).status_code == 204


def test_later_write_replaces_the_record(device, stored_record):
    tombstone = stored_record | {"updatedAt": LATER_TIME, "deleted": True, "ciphertext": "AAAA"}

    device.push([tombstone])

    assert device.pull_records() == [tombstone]


@pytest.mark.parametrize(
    "updated_at",
    ["2029-06-01T11:59:59.999Z", "2029-06-01T12:00:00.000Z", "2029-06-01T12:00:00.0009Z"],
)
def test_write_that_is_not_a_millisecond_later_is_ignored(device, stored_record, updated_at):
    response = device.push([stored_record | {"updatedAt": updated_at, "ciphertext": "AAAA"}])

    assert response.status_code == 204
    assert device.pull_records() == [stored_record]


def test_repeated_push_is_not_a_change(device, stored_record):
    cursor = device.pull().json()["nextCursor"]

    device.push([stored_record])

    assert device.pull_records(cursor) == []


@pytest.mark.parametrize(
    ("change", "expected_status"),
    [
        ({"ciphertext": "not base64!"}, 422),
        ({"ciphertext": "AAAA\0AAAA"}, 422),
        ({"ciphertext": ""}, 422),
        ({"type": "note"}, 422),
        ({"deleted": "yes"}, 422),
        ({"updatedAt": "2029-06-01T12:00:00"}, 422),
        ({"updatedAt": "0001-01-01T00:00:00+14:00"}, 422),
        ({"updatedAt": "9999-12-31T23:59:59-14:00"}, 422),
        ({"updatedAt": 1875009600000}, 422),
        ({"ciphertext": build_base64(16 * 1024 + 1)}, 413),
    ],
)
def test_invalid_record_is_named_and_its_batch_is_not_stored(device, change, expected_status):
    invalid_record = build_record(**change)

    response = device.push([build_record(), invalid_record])

    assert response.status_code == expected_status
    assert invalid_record["id"] in response.json()["detail"]
    assert device.pull_records() == []


def test_record_with_an_invalid_id_is_named_by_its_index(device):
    response = device.push([build_record(), build_record(id="7")])

    assert response.json()["detail"].startswith("body.1.id: ")


def test_duplicate_id_in_a_batch_is_named(device):
    record = build_record()

    response = device.push([record, record | {"id": record["id"].upper()}])

    assert get_error(response) == (422, "invalid_request")
    assert record["id"] in response.json()["detail"]


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 204), (501, 413)])
def test_batch_is_limited_to_500_records(device, record_count, expected_status):
    assert device.push(build_records(record_count)).status_code == expected_status


def test_quota_admits_the_500_000th_record_and_no_more(device, set_record_count):
    set_record_count(499_999)

    assert device.push(build_records(1)).status_code == 204
    assert get_error(device.push(build_records(1))) == (413, "quota_exceeded")


def test_batch_that_crosses_the_quota_is_not_stored(device, set_record_count):
    set_record_count(499_999)
    records = build_records(2)

    assert records[1]["id"] in device.push(records).json()["detail"]
    assert device.pull_records() == []


@pytest.mark.parametrize("record_count", [500_000, 500_001])
@pytest.mark.parametrize("deleted", [False, True])
def test_updates_and_tombstones_pass_at_and_above_the_quota(
    device, stored_record, set_record_count, deleted, record_count
):
    set_record_count(record_count)
    changed_record = stored_record | {"updatedAt": LATER_TIME, "deleted": deleted}

    device.push([changed_record])

    assert device.pull_records() == [changed_record]
