import json

import pytest

from app.cli import main
from dev.database import create_temporary_database
from tests.support import EMAIL


@pytest.fixture
def run_cli(database_url, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def get_printed_entitlement(*arguments):
        monkeypatch.setattr("sys.argv", ["cli", *arguments])
        main()
        return json.loads(capsys.readouterr().out)["entitlement"]

    return get_printed_entitlement


def test_grant_before_the_first_sign_in_applies_to_the_normalized_email(run_cli, client):
    run_cli("grant", EMAIL.upper())

    assert client.sign_in().put_key().status_code == 201


def test_grant_replaces_the_previous_grant(run_cli):
    run_cli("grant", EMAIL)
    run_cli("grant", EMAIL, "--product-id", "monthly", "--expires-at", "2999-01-01T02:00+02:00")

    expected = {"premium": True, "productId": "monthly", "expiresAt": "2999-01-01T00:00:00.000Z"}
    assert run_cli("show", EMAIL) == expected


def test_revoke_ends_premium(run_cli, device):
    run_cli("revoke", EMAIL)

    assert device.pull().status_code == 403


@pytest.mark.parametrize("command", ["show", "revoke"])
def test_unknown_account_is_an_error(run_cli, command):
    with pytest.raises(SystemExit, match=f"no account has the email address {EMAIL}"):
        run_cli(command, EMAIL)


def test_expiry_without_an_offset_is_refused(run_cli, capsys):
    with pytest.raises(SystemExit):
        run_cli("grant", EMAIL, "--expires-at", "2999-01-01")

    assert "--expires-at: must be an ISO 8601 time with an offset" in capsys.readouterr().err


def test_database_without_tables_is_reported_with_the_migration_command(run_cli, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        with pytest.raises(SystemExit, match="alembic upgrade head"):
            run_cli("show", EMAIL)
