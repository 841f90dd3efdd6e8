import pytest

from app.application import create_app
from tests.support import ApiClient, get_error


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/unknown", (404, "not_found")),
        ("/health/", (404, "not_found")),
        ("/auth/code", (405, "method_not_allowed")),
    ],
)
def test_routing_error_has_the_api_error_format(client, path, expected):
    assert get_error(client.get(path)) == expected


def test_json_syntax_error_is_not_described_as_a_record_index(device):
    response = device.request("POST", f"/sync/push?keyId={device.key['keyId']}", content="[{},")

    assert response.json()["detail"] == "body: invalid JSON at character 4"


def test_unexpected_exception_is_not_disclosed(client):
    app = create_app(client.context)

    @app.get("/failure")
    async def raise_exception():
        raise RuntimeError("internal state")

    response = ApiClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal state" not in response.text
