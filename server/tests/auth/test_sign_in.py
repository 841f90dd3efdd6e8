import pytest
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select

from app.accounts.models import Account
from app.auth.models import SignInChallenge
from tests.support import EMAIL, OTHER_EMAIL, build_wrong_code, get_error, run_in_parallel


def test_emailed_code_signs_in(client):
    device = client.sign_in()

    assert device.request("GET", "/account").json()["email"] == EMAIL


def test_code_response_is_identical_for_known_and_unknown_addresses(client):
    client.sign_in(EMAIL)

    known, unknown = client.request_code(EMAIL), client.request_code(OTHER_EMAIL)

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


def test_code_request_creates_no_account(client, count_rows):
    client.receive_code()

    assert count_rows(Account) == 0


def test_email_is_trimmed_and_lower_cased(client, mailer):
    client.request_code("  Ada@Example.COM ")

    assert client.verify_code(mailer.code_by_email[EMAIL], "ADA@example.com").status_code == 200


def test_second_sign_in_returns_the_same_account(client):
    first, second = (client.verify_code(client.receive_code()).json() for _ in range(2))

    assert first["accountId"] == second["accountId"]


@pytest.mark.parametrize(
    "email",
    [
        "ada",
        "ada\0@example.com",
        "ada@example.com\r\nBcc: grace@example.com",
        "ada@example.com, grace@example.com",
        "=?utf-8?q?grace?=@example.com",
        "a" * 300 + "@example.com",
    ],
)
def test_malformed_email_is_refused(client, email):
    assert get_error(client.request_code(email)) == (422, "invalid_request")


def test_wrong_code_is_refused(client):
    code = client.receive_code()

    assert get_error(client.verify_code(build_wrong_code(code))) == (401, "invalid_code")


def test_code_is_bound_to_its_email(client):
    assert client.verify_code(client.receive_code(EMAIL), OTHER_EMAIL).status_code == 401


def test_code_works_once(client):
    code = client.receive_code()

    assert [client.verify_code(code).status_code for _ in range(2)] == [200, 401]


def test_code_works_once_across_parallel_workers(start_worker):
    workers = [start_worker(), start_worker()]
    code = workers[0].receive_code()

    statuses = run_in_parallel(lambda worker: worker.verify_code(code).status_code, workers * 2)

    assert sorted(statuses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(client, clock, elapsed_seconds, expected_status):
    code = client.receive_code()

    clock.advance(seconds=elapsed_seconds)

    assert client.verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    monkeypatch.setattr("app.auth.codes.generate_code", iter(["111111", "222222"]).__next__)
    codes = [client.receive_code(), client.receive_code()]

    assert [client.verify_code(code).status_code for code in codes] == [401, 200]


def test_stored_hash_cannot_be_checked_against_the_bare_code(client, engine):
    code = client.receive_code()

    with engine.connect() as connection:
        code_hash = connection.scalar(select(SignInChallenge.code_hash))

    assert not pbkdf2_sha256.verify(code, code_hash)


def test_code_is_bound_to_the_secret_key(client, start_worker):
    other_worker = start_worker(secret_key="fedcba9876543210" * 4)

    assert other_worker.verify_code(client.receive_code()).status_code == 401


def test_new_code_is_hashed_without_holding_a_connection(client, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_):
        connection_counts.append(client.context.database.engine.pool.checkedout())
        return "hash"

    monkeypatch.setattr("app.auth.codes.hash_code", record_connection_count)

    client.request_code()

    assert connection_counts == [0]
