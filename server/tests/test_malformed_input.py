"""Seeded property tests: any input gets a status that the OpenAPI file declares, never a 500."""

import json
from datetime import timedelta, timezone

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.support import EMAIL, build_key, build_record, get_error

EDGE_STRINGS = st.sampled_from(
    [
        "",
        "\0",
        "a\0@example.com",
        "\ud800",
        "a\ud800@example.com",
        "a@\ud800.com",
        "AAA",
        "AAAA====",
        "ÄÄÄÄ",
        "123456\n",
        "١٢٣٤٥٦",
        "0000-00-00T00:00:00Z",
        "0001-01-01T00:00:00+23:59",
        "9998-12-31T23:59:59.999999Z",
        "9999-12-31T23:59:59-23:59",
        "+275760-09-13T00:00:00.000Z",
        "infinity",
        "'; DROP TABLE records; --",
    ]
)
OFFSETS = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
TIMES = st.datetimes(timezones=st.none() | OFFSETS).map(lambda time: time.isoformat())
STRINGS = EDGE_STRINGS | TIMES | st.text() | st.uuids().map(str) | st.emails()
VALUES = STRINGS | st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | STRINGS,
    lambda children: st.lists(children) | st.dictionaries(STRINGS, children),
    max_leaves=5,
)


def mutate_fields(body):
    """Generate `body` with up to two fields replaced by arbitrary values."""
    return st.dictionaries(st.sampled_from(list(body)), VALUES, max_size=2).map(body.__or__)


# The records share three ids, so that batches hold duplicates and update stored records.
RECORDS = st.one_of(
    mutate_fields(build_record(id=f"00000000-0000-4000-8000-00000000000{i}")) for i in range(3)
)
KEY = build_key()
BODIES_BY_ROUTE = {
    ("POST", "/auth/code"): mutate_fields({"email": EMAIL}),
    ("POST", "/auth/verify"): mutate_fields({"email": EMAIL, "code": "123456"}),
    ("PUT", "/sync/key"): mutate_fields(KEY)
    | mutate_fields(KEY["kdf"]).map(lambda kdf: KEY | {"kdf": kdf}),
    ("POST", "/sync/push"): st.lists(RECORDS, max_size=3),
}


def assert_declared_response(client, response):
    request = response.request
    operation = client.app.openapi()["paths"][request.url.path][request.method.lower()]
    assert response.status_code < 500
    assert str(response.status_code) in operation["responses"]
    assert response.is_success or response.json().keys() == {"code", "detail"}


@pytest.mark.parametrize(("method", "path"), BODIES_BY_ROUTE)
@given(data=st.data())
def test_malformed_fields_get_a_declared_response(client, device, method, path, data):
    content = json.dumps(data.draw(BODIES_BY_ROUTE[method, path]))

    response = device.request(method, f"{path}?keyId={device.key['keyId']}", content=content)

    assert_declared_response(client, response)


@given(
    route=st.sampled_from(list(BODIES_BY_ROUTE)),
    content=st.binary() | VALUES.map(json.dumps) | st.lists(VALUES, max_size=2).map(json.dumps),
)
def test_arbitrary_body_gets_a_declared_response(client, device, route, content):
    method, path = route

    response = device.request(method, f"{path}?keyId={device.key['keyId']}", content=content)

    assert_declared_response(client, response)


@given(
    route=st.sampled_from([("GET", "/sync/pull"), ("POST", "/sync/push"), ("DELETE", "/sync")]),
    name=st.sampled_from(["keyId", "since"]),
    value=STRINGS,
)
def test_arbitrary_parameter_gets_a_declared_response(client, device, route, name, value):
    device.put_key()
    device.push([build_record()])
    encoded_value = "".join(f"%{byte:02x}" for byte in value.encode(errors="surrogatepass"))
    parameters = {"keyId": device.key["keyId"], name: encoded_value}
    method, path = route

    response = device.request(method, f"{path}?{'&'.join(map('='.join, parameters.items()))}")

    assert_declared_response(client, response)


@given(token=st.from_regex(rb"[!-\xff]*(\.[\w-]*){0,2}", fullmatch=True))
@example(token=b"eyJhbGciOltdfQ.e30.AA")  # The header is {"alg": []}.
def test_arbitrary_bearer_token_gets_401(client, token):
    response = client.get("/account", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    "content",
    [b"", b"[", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "invalid_utf8", "deep_nesting", "long_integer"],
)
def test_unparsable_json_gets_422(device, content):
    response = device.request("POST", f"/sync/push?keyId={device.key['keyId']}", content=content)

    assert get_error(response) == (422, "invalid_request")
