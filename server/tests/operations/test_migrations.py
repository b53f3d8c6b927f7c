from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from reachdeck_hub.database import Base
from reachdeck_hub.schema_migration import create_alembic_config
from reachdeck_hub.settings import DatabaseSettings
from tests.support.database import create_migrated_database


def connect_database(settings):
    return create_engine(settings.get_engine_url(), poolclass=NullPool).connect()


def test_migrations_match_the_models(database_url):
    with connect_database(DatabaseSettings(database_url=database_url)) as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_migrated_database() as url:
        settings = DatabaseSettings(database_url=url)

        command.downgrade(create_alembic_config(settings), "base")

        with connect_database(settings) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
