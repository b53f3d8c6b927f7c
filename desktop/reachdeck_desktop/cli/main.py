"""The `reachdeck` command. Commands import their dependencies when run, so `--help` is quick."""

import io
import sys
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
def prepare_command(
    _version: Annotated[
        bool,
        typer.Option("--version", callback=print_version, is_eager=True, help="Show the version."),
    ] = False,
) -> None:
    """Make this computer reachable from your Reachdeck account, and reach your other devices."""
    # Windows gives a pipe its legacy code page, which can't hold most file and device names.
    for stream in (sys.stdin, sys.stdout):
        if isinstance(stream, io.TextIOWrapper):
            stream.reconfigure(encoding="utf-8", errors="replace")
