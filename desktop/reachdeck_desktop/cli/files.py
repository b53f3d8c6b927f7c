"""`reachdeck ls` and `reachdeck get`."""

import json
from typing import Annotated

import typer

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.runner import run_command
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.files.paths import decode_path, encode_path

MAX_PATH_LENGTH = 8192

commands = typer.Typer()

DeviceArgument = Annotated[str, typer.Argument(help="A device's name or id.")]


def to_wire_path(argument: str) -> str:
    """Accept a path as the shell passes it, or as `ls --json` printed it."""
    wire_path = encode_path(decode_path(argument))
    if not 0 < len(wire_path) <= MAX_PATH_LENGTH:
        raise ClientError(f"PATH must have 1 to {MAX_PATH_LENGTH} characters.")
    return wire_path


@commands.command("ls")
def list_files(
    device: DeviceArgument,
    path: Annotated[
        str | None, typer.Argument(help="A folder or file. Without it, the starting folders.")
    ] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print a JSON array.")] = False,
) -> None:
    """List a folder on another device, hidden files included."""
    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.files.remote import list_entries, print_entries
    from reachdeck_desktop.handoff.report import report_handoff

    async def run_listing() -> None:
        async with open_session() as session:
            host = await session.find_device(device)
            wire_path = to_wire_path(path) if path else None
            listed, entries = await list_entries(await session.connect(), host.id, wire_path)
            if listed:
                await report_handoff(session.api, "file", listed.path, listed.name, host.id)
        if as_json:
            # ASCII output keeps control codes in names away from the terminal.
            items = [entry.model_dump(mode="json", by_alias=True) for entry in entries]
            typer.echo(json.dumps(items))
        else:
            print_entries(entries)

    run_command(run_listing())


@commands.command("get")
def get_file(
    device: DeviceArgument,
    path: Annotated[str, typer.Argument(help="The file on that device.")],
    destination: Annotated[str, typer.Argument(help="A folder, or the path of a new file.")],
) -> None:
    """Download a file from another device. Run it again to resume. Nothing is overwritten."""
    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.files.remote import save_file
    from reachdeck_desktop.handoff.report import report_handoff

    async def run_download() -> None:
        async with open_session() as session:
            host = await session.find_device(device)
            connection = await session.connect()
            saved_path, source = await save_file(
                connection, session.api, host.id, to_wire_path(path), destination
            )
            await report_handoff(session.api, "file", source.path, source.name, host.id)
        print_line(str(saved_path))

    run_command(run_download())
