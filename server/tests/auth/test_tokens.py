import jwt
import pytest

from tests.support import SECRET_KEY, Device, get_error

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/health"}


def test_every_other_route_requires_a_token(client):
    errors = {
        get_error(client.request(method, path))
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert errors == {(401, "invalid_token")}


@pytest.mark.parametrize(("key", "algorithm"), [("another key" * 4, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_refused(client, key, algorithm):
    claims = jwt.decode(client.sign_in().token, SECRET_KEY, ["HS256"])

    device = Device(client, jwt.encode(claims, key, algorithm))

    assert device.request("GET", "/account").status_code == 401


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, 200), (180, 401)])
def test_token_expires_after_180_days(client, clock, elapsed_days, expected_status):
    device = client.sign_in()

    clock.advance(days=elapsed_days)

    assert device.request("GET", "/account").status_code == expected_status


def test_logout_revokes_only_its_own_token(client):
    phone, tablet = client.sign_in(), client.sign_in()

    assert phone.request("POST", "/auth/logout").status_code == 204

    assert phone.request("GET", "/account").status_code == 401
    assert tablet.request("GET", "/account").status_code == 200
