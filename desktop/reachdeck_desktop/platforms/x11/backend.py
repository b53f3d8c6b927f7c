"""The screen back end for X11."""

import contextlib

from reachdeck_desktop.platforms.x11.capture import X11Capture
from reachdeck_desktop.platforms.x11.clipboard import X11Clipboard
from reachdeck_desktop.platforms.x11.connection import X11Connection, translate_errors
from reachdeck_desktop.platforms.x11.input import X11Input
from reachdeck_desktop.platforms.x11.windows import X11Windows
from reachdeck_desktop.screen.backend import ScreenError, ScreenSupport

SUPPORTED_DEPTHS = (24, 32)


class X11Backend:
    """`display_name` defaults to the DISPLAY environment variable."""

    @translate_errors()
    def __init__(self, display_name: str | None = None) -> None:
        self._connection = X11Connection(display_name)
        self.capture = self.pointer = X11Capture(self._connection)
        self.input = X11Input(self._connection)
        self.windows = X11Windows(self._connection)
        self.clipboard = X11Clipboard(display_name)

    def close(self) -> None:
        with contextlib.suppress(ScreenError):
            self.input.close()
        self.capture.close()
        self._connection.close()


def check_screen_support(display_name: str | None = None) -> ScreenSupport:
    try:
        with translate_errors(), contextlib.closing(X11Connection(display_name)) as connection:
            depth = connection.core.GetGeometry(connection.root).reply().depth
            has_xtest = connection.has_extension("XTEST")
    except ScreenError:
        reason = "Can't open the display. Start `reachdeck serve` inside the desktop session."
        return ScreenSupport(reason, reason)
    if depth not in SUPPORTED_DEPTHS:
        reason = f"The display has {depth}-bit colour, and Reachdeck needs 24-bit."
        return ScreenSupport(reason, reason)
    if not has_xtest:
        return ScreenSupport(control_reason="The X server's XTEST extension is turned off.")
    return ScreenSupport()
