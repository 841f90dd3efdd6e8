"""Runs migrations against DATABASE_URL, or against the `database_url` that a caller passes in."""

import logging

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.database import build_driver_url
from app.models import metadata
from app.settings import DatabaseSettings

if context.config.cmd_opts:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
