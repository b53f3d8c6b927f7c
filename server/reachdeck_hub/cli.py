"""The `reachdeck-hub` command."""

import gc
import json
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from reachdeck_hub.settings import DatabaseSettings, Settings

app = typer.Typer(
    help="The Reachdeck hub. Settings come from the environment.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)

# A full garbage collection stops the process for 0.8 s at 5,000 sockets. This threshold, in place
# of Python's default of 700, allows one per million net allocations at most.
GC_ALLOCATION_THRESHOLD = 10_000

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"{str(problem['loc'][0]).upper()}: {problem['msg'].removeprefix('Value error, ')}"
                for problem in error.errors()
            )
        )


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    from reachdeck_hub.schema_migration import migrate_database

    try:
        migrate_database(load_settings(DatabaseSettings))
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL: {error.orig}")


@app.command("serve")
def run_server(
    port: Annotated[int, typer.Option(min=0, max=65535, help="0 picks a free port.")] = 8000,
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
) -> None:
    """Serve the API and the socket."""
    settings = load_settings(Settings)

    from reachdeck_hub.hub import Hub
    from reachdeck_hub.logs import configure_logging
    from reachdeck_hub.server import HubServer

    configure_logging(settings.log_level)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    HubServer(Hub(settings), host, port).run()


@app.command("openapi")
def print_contract() -> None:
    """Print the contract: every route and socket event."""
    from reachdeck_hub.app import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))
