from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import reachdeck_hub.features  # noqa: F401
from reachdeck_hub.database import Base
from reachdeck_hub.settings import DatabaseSettings

MIGRATION_LOCK_ID = 1

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.get_engine_url(), poolclass=NullPool).begin() as connection:
    # Several hub containers may start at once.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID, 0)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
