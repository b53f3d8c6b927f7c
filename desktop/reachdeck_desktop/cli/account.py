"""`reachdeck login` and `reachdeck logout`."""

import sys
from typing import Annotated

import typer

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.runner import report_errors, run_command
from reachdeck_desktop.errors import ClientError, RequestError, SignedOutError

commands = typer.Typer()


@commands.command("login")
def log_in(
    hub: Annotated[
        str | None, typer.Option(metavar="URL", help="Your hub's address, as the app shows it.")
    ] = None,
    email: Annotated[str | None, typer.Option(help="The account's email address.")] = None,
    name: Annotated[
        str | None, typer.Option(help="What your other devices call this computer.")
    ] = None,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
    use_code: Annotated[
        bool, typer.Option("--code", help="Sign in with an emailed code, without a password.")
    ] = False,
) -> None:
    """Sign this computer in, by password or emailed code."""
    from reachdeck_desktop.cli.sign_in import SignInPrompts
    from reachdeck_desktop.credentials import load_account
    from reachdeck_desktop.instance import lock_instance

    if password_stdin and (use_code or not hub or not email):
        raise typer.BadParameter("--password-stdin needs --hub and --email, and excludes --code.")

    busy_message = "Reachdeck is running on this computer. Run `reachdeck logout` first."
    with report_errors(), lock_instance(busy_message):
        previous = load_account()
        prompts = SignInPrompts(
            hub or typer.prompt("Hub", default=previous and previous.hub_url),
            email or typer.prompt("Email", default=previous and previous.email),
            name,
        )
        if use_code:
            account = prompts.sign_in_with_code()
        elif password_stdin:
            account = prompts.sign_in_with_password(sys.stdin.readline().rstrip("\r\n"))
        else:
            account = prompts.ask_and_sign_in()
    print_line(f'Signed in as {account.email}. This computer is "{account.device_name}".')
    print_line("Run `reachdeck serve` to make it reachable.")


@commands.command("logout")
def log_out() -> None:
    """Sign this computer out. A running `reachdeck serve` stops."""
    run_command(_end_session())
    print_line("Signed out.")


async def _end_session() -> None:
    from reachdeck_desktop.cli.session import open_session
    from reachdeck_desktop.credentials import delete_token
    from reachdeck_desktop.instance import stop_instance

    async with open_session() as session:
        delete_token()
        try:
            await session.api.send("POST", "/auth/logout")
        except SignedOutError:
            pass
        except RequestError as error:
            # The hub can't end `serve`, which would come back online with the token that it holds.
            stop_instance()
            raise ClientError(
                f"Signed out on this computer, but the hub wasn't told ({error.message}). "
                "Remove this computer in the app to end its session there."
            ) from error
