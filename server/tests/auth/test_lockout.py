from collections import Counter

from app.auth.models import SignInChallenge
from tests.support import OTHER_EMAIL, build_wrong_code, get_error, run_in_parallel


def submit_wrong_codes(client, attempt_count):
    """Request a code, guess wrongly, and return the code with the status of each guess."""
    code = client.receive_code()
    wrong_code = build_wrong_code(code)
    return code, [client.verify_code(wrong_code).status_code for _ in range(attempt_count)]


def submit_twenty_wrong_codes(client, clock):
    for _ in range(4):
        clock.advance(minutes=15)
        submit_wrong_codes(client, 5)


def test_five_failures_get_401_and_the_sixth_429(client):
    _, statuses = submit_wrong_codes(client, 6)

    assert statuses == [401] * 5 + [429]


def test_lockout_applies_to_both_routes_with_retry_after(client, clock):
    code, _ = submit_wrong_codes(client, 5)

    clock.advance(minutes=5)

    for response in (client.verify_code(code), client.request_code()):
        assert get_error(response) == (429, "sign_in_locked")
        assert response.headers["Retry-After"] == "600"


def test_lockout_voids_the_code(client, count_rows):
    submit_wrong_codes(client, 5)

    assert count_rows(SignInChallenge, SignInChallenge.code_hash.is_not(None)) == 0


def test_lockout_does_not_affect_another_email(client):
    submit_wrong_codes(client, 5)

    assert client.request_code(OTHER_EMAIL).status_code == 204


def test_new_code_does_not_reset_the_failure_count(client):
    submit_wrong_codes(client, 3)

    assert submit_wrong_codes(client, 3)[1] == [401, 401, 429]


def test_success_resets_the_failure_count(client):
    code, _ = submit_wrong_codes(client, 4)
    client.verify_code(code).raise_for_status()

    assert submit_wrong_codes(client, 6)[1] == [401] * 5 + [429]


def test_end_of_lockout_resets_the_failure_count(client, clock):
    submit_wrong_codes(client, 5)

    clock.advance(minutes=15)

    assert submit_wrong_codes(client, 6)[1] == [401] * 5 + [429]


def test_twenty_parallel_wrong_codes_spend_five_attempts(start_worker):
    workers = [start_worker(), start_worker()]
    wrong_code = build_wrong_code(workers[0].receive_code())

    statuses = run_in_parallel(
        lambda worker: worker.verify_code(wrong_code).status_code, workers * 10
    )

    assert Counter(statuses) == {401: 5, 429: 15}


def test_twenty_failures_in_a_day_lock_the_email_for_a_day(client, clock):
    submit_twenty_wrong_codes(client, clock)

    assert client.request_code().headers["Retry-After"] == "86400"


def test_end_of_daily_lockout_resets_the_daily_count(client, clock):
    submit_twenty_wrong_codes(client, clock)

    clock.advance(days=1)
    submit_wrong_codes(client, 5)

    assert client.request_code().headers["Retry-After"] == "900"
