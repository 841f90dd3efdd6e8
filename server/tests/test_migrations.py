from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.database import build_driver_url
from app.models import metadata
from dev.database import build_alembic_config, create_temporary_database, migrate_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
