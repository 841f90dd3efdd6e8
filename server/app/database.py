"""The connection pool and the declarative base of every table."""

from contextlib import AbstractAsyncContextManager
from datetime import datetime

from sqlalchemy import URL, DateTime, MetaData, Text, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from app.settings import DatabaseSettings

# Both are below the app's 15-second request timeout, so that it receives the 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 5

SESSION_SETTINGS = {
    # psycopg returns times in the session's zone, and Python's arithmetic on them is off by an
    # hour when daylight saving time ends.
    "TimeZone": "UTC",
    # Without these, a worker that disappears in a transaction keeps its locks for hours, and the
    # requests that wait for them exhaust the pool of every other worker.
    "lock_timeout": "5s",
    "idle_in_transaction_session_timeout": "30s",
}


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "%(table_name)s_pkey",
                "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
                "uq": "%(table_name)s_%(column_0_N_name)s_key",
                "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def apply_session_settings(connection: DBAPIConnection, _connection_record: object) -> None:
    cursor = connection.cursor()
    for name, value in SESSION_SETTINGS.items():
        cursor.execute("SELECT set_config(%s, %s, false)", (name, value))
    cursor.close()


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        # There is no pre-ping, which would double the round trips of an idle poll. After a
        # database restart, one request gets 503 and SQLAlchemy replaces the whole pool.
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # These detect a database host that disappears without closing its sockets.
                "keepalives_idle": CONNECT_TIMEOUT_SECONDS,
                "keepalives_interval": 1,
                "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000,
            },
        )
        event.listen(self.engine.sync_engine, "connect", apply_session_settings)
        self._transactional_engine = self.engine.execution_options(isolation_level="READ COMMITTED")

    def connect(self) -> AsyncConnection:
        """Check out an autocommit connection, for a single statement without BEGIN and COMMIT."""
        return self.engine.connect()

    def begin(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return self._transactional_engine.begin()
