"""`reachdeck devices`."""

import json
from typing import Annotated

import typer

from reachdeck_desktop.cli.output import print_table
from reachdeck_desktop.cli.runner import run_command

commands = typer.Typer()


@commands.command("devices")
def list_devices(
    as_json: Annotated[bool, typer.Option("--json", help="Print a JSON array.")] = False,
) -> None:
    """List the account's devices."""
    run_command(_print_devices(as_json))


async def _print_devices(as_json: bool) -> None:
    from reachdeck_desktop.cli.session import open_session

    async with open_session() as session:
        devices = await session.api.list_devices()
    if as_json:
        items = [device.model_dump(mode="json", by_alias=True) for device in devices]
        typer.echo(json.dumps(items, indent=2))
        return
    print_table(
        ["Name", "Platform", "Status", "Last seen", "Capabilities", "Id"],
        (
            [
                device.name + (" (this computer)" if device.id == session.device_id else ""),
                device.platform,
                "online" if device.online else "offline",
                f"{device.last_seen_at.astimezone():%Y-%m-%d %H:%M}",
                ", ".join(device.capabilities),
                str(device.id),
            ]
            for device in devices
        ),
    )
