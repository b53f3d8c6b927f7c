import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, text

from reachdeck_hub.schema_migration import migrate_database
from reachdeck_hub.settings import DatabaseSettings
from tests.support.waiting import wait_until

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres"))


def get_database_url(name):
    return SERVER_URL.set(drivername="postgresql", database=name).render_as_string(False)


@contextmanager
def create_migrated_database():
    """Yields the URL of a throwaway database on the server that DATABASE_URL names."""
    name = f"reachdeck_test_{uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            migrate_database(DatabaseSettings(database_url=get_database_url(name)))
            yield get_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


async def wait_until_blocking(database):
    """Waits until another transaction waits for a lock that the session `database` holds."""
    query = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    await wait_until(lambda: database.scalar(query))
