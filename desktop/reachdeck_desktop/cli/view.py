"""`reachdeck view`."""

from importlib import import_module
from typing import Annotated

import typer

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.runner import run_command
from reachdeck_desktop.errors import ClientError

commands = typer.Typer()


def require_tkinter() -> None:
    try:
        import_module("tkinter")
    except ImportError as error:
        raise ClientError(
            "`reachdeck view` needs Python's Tk support: python3-tk on Debian and Ubuntu, "
            "or python-tk from Homebrew."
        ) from error


@commands.command("view")
def view_phone(device: Annotated[str, typer.Argument(help="A phone's name or id.")]) -> None:
    """Watch a phone's screen share in a window. Start the share on the phone first."""
    from reachdeck_desktop.cli.session import open_session

    async def run_viewer() -> None:
        async with open_session() as session:
            phone = await session.find_device(device)
            if phone.kind != "phone":
                raise ClientError(f'"{phone.name}" is a computer. Use the phone app to view it.')
            require_tkinter()
            from reachdeck_desktop.phone_view.viewer import watch_phone

            if await watch_phone(await session.connect(), phone):
                print_line(f"{phone.name} stopped sharing.")

    run_command(run_viewer())
