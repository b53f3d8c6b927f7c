"""Runs the Alembic migrations, which stand beside the package."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from reachdeck_hub.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(Path(__file__).parent.parent / "alembic.ini")
    config.attributes["settings"] = settings
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
