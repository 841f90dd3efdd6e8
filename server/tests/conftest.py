from contextlib import ExitStack

import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy import create_engine, func, select

from app.application import create_app
from app.context import Context
from app.database import Database, build_driver_url
from app.models import metadata
from app.settings import DatabaseSettings
from dev.database import create_temporary_database, migrate_database
from tests.support import SECRET_KEY, ApiClient, FakeClock, FakeMailer

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
def engine(migrated_database_url):
    engine = create_engine(build_driver_url(migrated_database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(migrated_database_url, engine):
    """The URL of a migrated database without rows."""
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def count_rows(engine):
    def count_model_rows(model, *conditions):
        with engine.connect() as connection:
            return connection.scalar(select(func.count()).select_from(model).where(*conditions))

    return count_model_rows


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def start_worker(database_url, clock, mailer):
    """Start an application with its own event loop and pool, as a Uvicorn worker has."""
    with ExitStack() as stack:

        def create_client(database_url=database_url, client_address="192.0.2.1", **overrides):
            defaults = {"secret_key": SECRET_KEY, "mailer": mailer, "get_time": clock.get_time}
            database = Database(DatabaseSettings(database_url=database_url, database_pool_size=5))
            app = create_app(Context(database=database, **defaults | overrides))
            return stack.enter_context(ApiClient(app, client=(client_address, 1)))

        yield create_client


@pytest.fixture
def client(start_worker):
    return start_worker()


@pytest.fixture
def device(client):
    """A signed-in premium device whose sync key is stored."""
    return client.create_sync_device()
