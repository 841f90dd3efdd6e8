from threading import Event

from sqlalchemy import func, select

from app.auth.cleanup import CLEANUP_LOCK_ID, delete_expired_rows
from app.auth.models import RateLimitEvent, SignInChallenge, Token
from tests.support import build_wrong_code


def run_cleanup(client):
    client.portal.call(delete_expired_rows, client.context)


def test_expired_code_is_cleared(client, clock, count_rows):
    client.receive_code()
    clock.advance(minutes=10)

    run_cleanup(client)

    assert count_rows(SignInChallenge, SignInChallenge.code_hash.is_not(None)) == 0


def test_expired_rows_are_deleted(client, clock, count_rows):
    client.sign_in()
    clock.advance(days=180)

    run_cleanup(client)

    assert [count_rows(model) for model in (SignInChallenge, RateLimitEvent, Token)] == [0, 0, 0]


def test_unexpired_code_and_token_are_kept(client):
    device, code = client.sign_in(), client.receive_code()

    run_cleanup(client)

    assert device.request("GET", "/account").status_code == 200
    assert client.verify_code(code).status_code == 200


def test_lockout_outlasts_the_cleanup_of_its_code(client, clock):
    wrong_code = build_wrong_code(client.receive_code())
    for _ in range(5):
        client.verify_code(wrong_code)
    clock.advance(minutes=14)

    run_cleanup(client)

    assert client.request_code().status_code == 429


def test_run_is_skipped_while_another_worker_holds_the_lock(client, clock, engine, count_rows):
    client.sign_in()
    clock.advance(days=180)

    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(CLEANUP_LOCK_ID)))
        run_cleanup(client)

    assert count_rows(Token) == 1


def test_worker_schedules_the_cleanup(start_worker, monkeypatch):
    cleanup_started = Event()
    monkeypatch.setattr("app.application.CLEANUP_INTERVAL_MINUTES", 0.001)
    monkeypatch.setattr("app.application.delete_expired_rows", lambda _: cleanup_started.set())

    start_worker()

    assert cleanup_started.wait(timeout=30)
