from collections import Counter

import pytest

from app.auth.rate_limits import normalize_client_address
from tests.support import get_error, run_in_parallel


def request_codes(client, request_count):
    return [client.request_code().status_code for _ in range(request_count)]


def test_eleventh_code_in_an_hour_waits_for_the_first_to_leave_the_window(client, clock):
    request_codes(client, 1)
    clock.advance(minutes=20)
    assert request_codes(client, 9) == [204] * 9

    response = client.request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "2400"


def test_refused_requests_do_not_extend_the_window(client, clock):
    request_codes(client, 10)
    clock.advance(minutes=59)
    request_codes(client, 10)

    clock.advance(minutes=1)

    assert request_codes(client, 1) == [204]


def test_refused_request_keeps_the_last_code_valid(client):
    request_codes(client, 9)
    code = client.receive_code()

    assert request_codes(client, 1) == [429]
    assert client.verify_code(code).status_code == 200


def test_each_client_address_gets_a_hundred_codes_across_parallel_workers(start_worker):
    workers = [start_worker(), start_worker()]

    statuses = run_in_parallel(
        lambda index: workers[index % 2].request_code(f"user{index}@example.com").status_code,
        range(105),
    )

    assert Counter(statuses) == {204: 100, 429: 5}
    assert start_worker(client_address="192.0.2.2").request_code().status_code == 204


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_address_is_normalized_to_one_subscriber(host, expected):
    assert normalize_client_address(host) == expected
