"""Creates and migrates databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from app.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parent.parent


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database in the cluster of DATABASE_URL, and drop it on exit."""
    name = f"marzano_test_{uuid4().hex}"
    url = make_url(DevSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_cluster(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
