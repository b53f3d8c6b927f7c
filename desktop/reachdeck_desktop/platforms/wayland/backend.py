"""The screen back end for Wayland desktops, on the ScreenCast and RemoteDesktop portals."""

import os
import subprocess
import sys

assert sys.platform == "linux"

from reachdeck_desktop.platforms.wayland.capture import WaylandCapture
from reachdeck_desktop.platforms.wayland.consent import restore_session
from reachdeck_desktop.platforms.wayland.input import WaylandInput
from reachdeck_desktop.platforms.wayland.portal import Portal
from reachdeck_desktop.screen.backend import ScreenError, Window

CLIPBOARD_TIMEOUT_SECONDS = 3


class WaylandPointer:
    """Wayland tells an application neither where the pointer is nor how it looks."""

    def get_position(self) -> None:
        return None

    def get_shape(self) -> None:
        return None


class WaylandWindowManager:
    """Wayland doesn't let an application list or raise the windows of others."""

    def list_windows(self) -> list[Window]:
        return []

    def raise_window(self, window_id: str) -> None:
        raise ScreenError("Wayland doesn't let Reachdeck raise a window.")


class WaylandClipboard:
    def read_text(self) -> str:
        # It fails when the clipboard holds no text, and then prints nothing.
        result = _run_clipboard_command(["wl-paste", "--no-newline", "--type", "text"])
        return result.stdout.decode(errors="replace")

    def write_text(self, text: str) -> None:
        command = ["wl-copy", "--type", "text/plain;charset=utf-8"]
        if _run_clipboard_command(command, text.encode()).returncode != 0:
            raise ScreenError("The computer's clipboard refused the text.")


class WaylandBackend:
    def __init__(self) -> None:
        self._portal = Portal()
        try:
            session = restore_session(self._portal)
        except ScreenError:
            self._portal.close()
            raise
        is_gnome = "GNOME" in os.environ.get("XDG_CURRENT_DESKTOP", "").split(":")
        self.capture = WaylandCapture(self._portal, session)
        self.input = WaylandInput(session, self.capture, is_gnome)
        self.pointer = WaylandPointer()
        self.windows = WaylandWindowManager()
        self.clipboard = WaylandClipboard()

    def close(self) -> None:
        self.capture.close()
        self._portal.close()


def _run_clipboard_command(
    command: list[str], input_bytes: bytes | None = None
) -> subprocess.CompletedProcess[bytes]:
    # wl-copy stays in the background to serve the text, and would hold a pipe open.
    stdout = subprocess.PIPE if input_bytes is None else subprocess.DEVNULL
    try:
        return subprocess.run(
            command,
            input=input_bytes,
            stdout=stdout,
            stderr=subprocess.DEVNULL,
            timeout=CLIPBOARD_TIMEOUT_SECONDS,
        )
    except FileNotFoundError as error:
        raise ScreenError("Install wl-clipboard on the computer to use its clipboard.") from error
    except subprocess.TimeoutExpired as error:
        raise ScreenError("The computer's clipboard didn't answer.") from error
