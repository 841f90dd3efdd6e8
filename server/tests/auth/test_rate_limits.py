from collections import Counter
from dataclasses import replace

import pytest

from app.auth import service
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

    def request_code(index):
        return workers[index % 2].request_code(f"user{index}@example.com").status_code

    statuses = [*map(request_code, range(95)), *run_in_parallel(request_code, range(95, 115))]

    assert Counter(statuses) == {204: 100, 429: 15}


def test_limit_of_one_client_address_does_not_affect_another(client, start_worker, monkeypatch):
    monkeypatch.setattr(service, "CODES_PER_CLIENT", replace(service.CODES_PER_CLIENT, max_count=1))
    assert request_codes(client, 2) == [204, 429]

    assert request_codes(start_worker(client_address="192.0.2.2"), 1) == [204]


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
