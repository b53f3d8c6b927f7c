"""Opens a shell that the account's other devices can continue."""

from typing import Annotated

import typer

from reachdeck_desktop.cli.runner import run_command

commands = typer.Typer()


@commands.command("shell")
def open_shell(
    device: Annotated[
        str | None, typer.Argument(help="A computer's name or id. The default is this computer.")
    ] = None,
) -> None:
    """Open a shell that you can continue on your phone."""
    from pathlib import Path
    from uuid import uuid4

    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.files.paths import encode_path
    from reachdeck_desktop.generated.models import TerminalSession
    from reachdeck_desktop.handoff.report import report_handoff
    from reachdeck_desktop.terminal.attach import attach_terminal

    async def run() -> None:
        async with open_session() as session:
            device_id = (await session.find_device(device)).id if device else session.device_id
            is_local = device_id == session.device_id

            async def report_terminal(terminal: TerminalSession) -> None:
                title = terminal.display_directory
                await report_handoff(session.api, "terminal", str(terminal.id), title, device_id)

            await attach_terminal(
                await session.connect(),
                device_id,
                uuid4(),
                create=True,
                working_directory=encode_path(Path.cwd()) if is_local else None,
                on_open=report_terminal,
            )

    run_command(run())
