"""`reachdeck serve` and `reachdeck status`."""

import contextlib
import gc
import logging
import signal
import sys

import typer

from reachdeck_desktop.cli.output import escape_text
from reachdeck_desktop.cli.runner import run_command
from reachdeck_desktop.errors import SignedOutError

commands = typer.Typer()


@commands.command("serve")
def serve_computer() -> None:
    """Keep this computer reachable until you press Ctrl-C."""
    handler = logging.StreamHandler()
    handler.setFormatter(_EscapingFormatter("%(asctime)s %(message)s", "%H:%M:%S"))
    logger = logging.getLogger("reachdeck_desktop")
    logger.addHandler(handler)
    logger.setLevel(logging.INFO)
    run_command(_serve_until_stopped())


@commands.command("status")
def show_status() -> None:
    """Show the sign-in, the connection and each capability."""
    from reachdeck_desktop.cli.status_report import print_status

    run_command(print_status())


class _EscapingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return escape_text(super().format(record), keep_layout=True)


async def _serve_until_stopped() -> None:
    import asyncio

    from reachdeck_desktop.credentials import delete_token, load_credentials
    from reachdeck_desktop.feature_registry import create_features
    from reachdeck_desktop.host import Host
    from reachdeck_desktop.instance import lock_instance
    from reachdeck_desktop.platforms.selection import request_screen_permissions
    from reachdeck_desktop.settings import load_settings

    with lock_instance("Reachdeck is already running on this computer."):
        account, token = load_credentials()
        switches = load_settings().capabilities
        if switches.screen_view:
            request_screen_permissions(include_control=switches.screen_control)
        host = Host(account, token, create_features())
        # A full collection would traverse every imported object, and stall each terminal for 50 ms.
        gc.freeze()
        serving = asyncio.create_task(host.run())
        for signal_number in _get_stop_signals():
            signal.signal(
                signal_number, lambda *_: serving.get_loop().call_soon_threadsafe(serving.cancel)
            )
        try:
            with contextlib.suppress(asyncio.CancelledError):
                await serving
        except SignedOutError:
            delete_token()
            raise


def _get_stop_signals() -> list[signal.Signals]:
    stop_signals = [signal.SIGINT, signal.SIGTERM]
    # `nohup` ignores SIGHUP, and it must stay ignored.
    if sys.platform != "win32" and signal.getsignal(signal.SIGHUP) != signal.SIG_IGN:
        stop_signals.append(signal.SIGHUP)
    return stop_signals
