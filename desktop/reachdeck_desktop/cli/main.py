"""The `reachdeck` command. Commands import their dependencies when run, so `--help` is quick."""

from typing import Annotated

import typer

from reachdeck_desktop.cli import account, devices, files, handoff, jobs, serve, shell, view

app = typer.Typer(
    no_args_is_help=True,
    add_completion=False,
    # A rich traceback could print local variables, such as a password.
    pretty_exceptions_enable=False,
)

for module in (account, serve, devices, files, shell, view, handoff, jobs):
    app.add_typer(module.commands)


def print_version(is_requested: bool) -> None:
    if is_requested:
        from importlib.metadata import version

        typer.echo(version("reachdeck-desktop"))
        raise typer.Exit


@app.callback()
def parse_global_options(
    _version: Annotated[
        bool,
        typer.Option("--version", callback=print_version, is_eager=True, help="Show the version."),
    ] = False,
) -> None:
    """Make this computer reachable from your Reachdeck account, and reach your other devices."""
