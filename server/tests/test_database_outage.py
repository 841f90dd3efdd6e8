import asyncio
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url

from tests.support import EMAIL, build_records, get_error


class DatabaseProxy:
    """Forwards a Unix socket to PostgreSQL. Stopping it drops every connection."""

    def __init__(self, database_url, socket_directory, portal):
        self._target = make_url(database_url)
        self._socket_path = Path(socket_directory, ".s.PGSQL.5432")
        self._portal = portal
        self._writers = []
        url = self._target.update_query_dict({"host": socket_directory, "port": "5432"})
        self.database_url = url.render_as_string(hide_password=False)

    def start(self):
        self._server = self._portal.call(asyncio.start_unix_server, self._relay, self._socket_path)

    def stop(self):
        self._portal.call(self._server.close)
        for writer in self._writers:
            self._portal.call(writer.transport.abort)

    async def _relay(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(self._target.host, self._target.port or 5432)
        self._writers += [client_writer, writer]
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


@pytest.fixture
def proxy(database_url):
    # pytest's tmp_path can exceed the length limit of a socket path.
    with TemporaryDirectory() as socket_directory, start_blocking_portal() as portal:
        proxy = DatabaseProxy(database_url, socket_directory, portal)
        proxy.start()
        yield proxy
        proxy.stop()


@pytest.fixture
def client(proxy, start_worker):
    return start_worker(proxy.database_url)


def test_requests_get_503_while_the_database_is_down(proxy, client, device):
    proxy.stop()

    responses = [
        device.push(build_records(1)),
        device.pull(),
        client.request_code(),
        client.verify_code("123456"),
        client.get("/health"),
    ]

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


def test_requests_recover_when_the_database_returns(proxy, device):
    records = build_records(1)
    proxy.stop()
    assert device.push(records).status_code == 503

    proxy.start()

    assert device.push(records).status_code == 204
    assert device.pull_records() == records


def test_worker_starts_while_the_database_is_down(proxy, start_worker):
    proxy.stop()
    client = start_worker(proxy.database_url)
    assert client.get("/health").status_code == 503

    proxy.start()

    assert client.get("/health").json() == {"status": "ok"}


def test_outage_is_logged_without_request_data(proxy, client, device, caplog):
    proxy.stop()

    device.pull()
    client.request_code()

    assert "Database unavailable" in caplog.text
    assert EMAIL not in caplog.text
    assert device.token not in caplog.text


def test_exhausted_pool_gets_503(start_worker, monkeypatch):
    monkeypatch.setattr("app.database.POOL_TIMEOUT_SECONDS", 0.01)
    client = start_worker()
    database = client.context.database

    with ExitStack() as stack:
        for _ in range(database.engine.pool.size()):
            stack.enter_context(client.portal.wrap_async_context_manager(database.connect()))

        assert get_error(client.get("/health")) == (503, "database_unavailable")
