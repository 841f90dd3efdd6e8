import re

import pytest

from dev.__main__ import main
from dev.application import create_dev_app
from dev.settings import DevSettings
from tests.support import EMAIL, ApiClient, Device

PREVIEW_ORIGIN = {"Origin": "http://localhost:8081"}


@pytest.fixture
def dev_client(database_url):
    with ApiClient(create_dev_app(DevSettings(database_url=database_url))) as client:
        yield client


def test_printed_code_signs_in_to_a_premium_account(dev_client, capsys):
    dev_client.request_code()
    code = re.fullmatch(rf"Sign-in code for {EMAIL}: (\d{{6}})\n", capsys.readouterr().out)[1]

    device = Device(dev_client, dev_client.verify_code(code).json()["token"])

    assert device.put_key().status_code == 201


def test_browser_preview_can_read_retry_after(dev_client):
    headers = dev_client.get("/health", headers=PREVIEW_ORIGIN).headers

    assert headers["Access-Control-Allow-Origin"] == "*"
    assert headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_production_application_allows_no_cross_origin_access(client):
    headers = client.get("/health", headers=PREVIEW_ORIGIN).headers

    assert "Access-Control-Allow-Origin" not in headers


def test_unreachable_database_is_reported_in_one_line(monkeypatch, tmp_path, capsys):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///marzano_dev?host={tmp_path}")

    main()

    assert re.fullmatch(r"Sync server not started: .*DATABASE_URL\.\n", capsys.readouterr().out)
