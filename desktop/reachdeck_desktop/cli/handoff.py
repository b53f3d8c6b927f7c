"""Moves work between this computer and the account's other devices."""

from typing import Annotated

import typer

from reachdeck_desktop.cli.runner import run_command

commands = typer.Typer()


@commands.command("open")
def open_url(url: Annotated[str, typer.Argument(help="An http or https address.")]) -> None:
    """Open a page in the default browser, and offer it on your other devices."""
    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.handoff.pages import open_page, parse_address

    async def run() -> None:
        parsed_url = parse_address(url)
        async with open_session() as session:
            await open_page(session, parsed_url)

    run_command(run())


@commands.command("continue")
def continue_item(
    device: Annotated[
        str | None, typer.Argument(help="A name or an id. By default, the last device you used.")
    ] = None,
) -> None:
    """Resume the page, file, terminal or job that another device had open last."""
    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.handoff.resume import continue_from_device

    async def run() -> None:
        async with open_session() as session:
            await continue_from_device(session, device)

    run_command(run())
