import pytest

from tests.support import OTHER_EMAIL, build_record, get_error


@pytest.fixture
def other_device(client, device):
    """A device of another account that has stored the same `keyId`."""
    client.grant_premium(OTHER_EMAIL)
    other_device = client.sign_in(OTHER_EMAIL)
    other_device.key = device.key
    other_device.put_key().raise_for_status()
    return other_device


def test_account_pulls_only_its_own_records(stored_record, other_device):
    own_record = build_record()
    other_device.push([own_record])

    assert other_device.pull_records() == [own_record]


def test_push_of_the_same_id_does_not_change_another_account(device, stored_record, other_device):
    tombstone = stored_record | {"updatedAt": "2031-01-01T00:00:00.000Z", "deleted": True}

    other_device.push([tombstone]).raise_for_status()

    assert device.pull_records() == [stored_record]


def test_key_id_of_another_account_grants_no_access(client, device, stored_record):
    other_device = client.create_sync_device(OTHER_EMAIL)
    other_device.key = device.key

    assert get_error(other_device.pull()) == (409, "key_mismatch")
    assert get_error(other_device.push([stored_record])) == (409, "key_mismatch")


@pytest.mark.parametrize("path", ["/sync", "/sync?keyId={keyId}", "/account"])
def test_deletion_does_not_affect_another_account(device, stored_record, other_device, path):
    other_device.request("DELETE", path.format(**device.key)).raise_for_status()

    assert device.pull_records() == [stored_record]
