from datetime import timedelta

from app.accounts.models import Account, PremiumGrant
from app.auth.models import Token
from app.sync.models import Record, SyncKey
from tests.support import build_records, get_error


def get_entitlement(device):
    return device.request("GET", "/account").json()["entitlement"]


def test_new_account_is_not_premium(client):
    expected = {"premium": False, "productId": None, "expiresAt": None}

    assert get_entitlement(client.sign_in()) == expected


def test_grant_is_reported_with_product_and_expiry(client, clock):
    client.grant_premium(expires_at=clock.now + timedelta(days=30))

    expected = {"premium": True, "productId": "yearly", "expiresAt": "2030-01-31T00:00:00.000Z"}
    assert get_entitlement(client.sign_in()) == expected


def test_lapse_refuses_sync(client, device, clock):
    client.grant_premium(expires_at=clock.now)

    responses = [
        device.request("GET", "/sync/key"),
        device.put_key(),
        device.push([]),
        device.pull(),
    ]

    assert set(map(get_error, responses)) == {(403, "premium_required")}


def test_records_are_available_again_after_a_lapse(client, device, clock):
    records = build_records(2)
    device.push(records)
    client.grant_premium(expires_at=clock.now)

    client.grant_premium(expires_at=None)

    assert device.pull_records() == records


def test_deletion_removes_all_account_data(device, count_rows):
    device.push(build_records(2))

    assert device.request("DELETE", "/account").status_code == 204

    assert {count_rows(model) for model in (Account, PremiumGrant, Token, SyncKey, Record)} == {0}
