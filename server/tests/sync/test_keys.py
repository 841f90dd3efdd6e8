import pytest

from app.sync.models import Record
from tests.support import Device, build_base64, build_key, build_records, get_error, run_in_parallel


def test_account_without_a_key_gets_404(client):
    client.grant_premium()

    assert get_error(client.sign_in().request("GET", "/sync/key")) == (404, "not_found")


def test_second_device_reads_the_stored_key(client, device):
    assert client.sign_in().request("GET", "/sync/key").json() == device.key


def test_repeating_the_same_key_keeps_the_records(device):
    records = build_records(1)
    device.push(records)

    assert device.put_key().status_code == 201
    assert device.pull_records() == records


@pytest.mark.parametrize("change", [build_key(), {"salt": build_base64(17)}])
def test_different_key_is_refused(device, change):
    response = device.request("PUT", "/sync/key", json=device.key | change)

    assert get_error(response) == (409, "key_exists")
    assert device.request("GET", "/sync/key").json() == device.key


def test_one_of_several_parallel_keys_is_stored(client):
    client.grant_premium()
    token = client.sign_in().token

    responses = run_in_parallel(Device.put_key, [Device(client, token) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_reset_removes_the_key_and_the_records(device, count_rows):
    device.push(build_records(2))

    assert device.request("DELETE", "/sync").status_code == 204

    assert device.request("GET", "/sync/key").status_code == 404
    assert count_rows(Record) == 0


def test_reset_is_allowed_after_a_lapse(client, device, clock, count_rows):
    device.push(build_records(1))
    client.grant_premium(expires_at=clock.now)

    assert device.request("DELETE", "/sync").status_code == 204
    assert count_rows(Record) == 0


def test_retried_reset_does_not_remove_a_newer_key(client, device):
    reset_path = f"/sync?keyId={device.key['keyId']}"
    device.request("DELETE", reset_path)
    new_device = client.create_sync_device()

    assert device.request("DELETE", reset_path).status_code == 204
    assert device.request("GET", "/sync/key").json() == new_device.key


def test_push_and_pull_are_refused_after_a_reset(device):
    device.request("DELETE", "/sync")

    assert get_error(device.push(build_records(1))) == (409, "key_mismatch")
    assert get_error(device.pull()) == (409, "key_mismatch")


def test_push_under_a_replaced_key_is_refused(client, device):
    device.request("DELETE", "/sync")
    new_device = client.create_sync_device()

    assert get_error(device.push(build_records(1))) == (409, "key_mismatch")
    assert new_device.pull_records() == []
