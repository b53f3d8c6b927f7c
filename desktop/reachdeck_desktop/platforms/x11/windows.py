"""Top-level windows, through the window manager's EWMH properties."""

import contextlib
import struct

import xcffib
from xcffib.xproto import EventMask

from reachdeck_desktop.platforms.x11.connection import X11Connection, translate_errors
from reachdeck_desktop.screen.backend import Bounds, Window

CLIENT_MESSAGE = 33
# Tells the window manager that the user asked, so focus-stealing prevention does not apply.
PAGER_SOURCE = 2
LISTED_TYPES = ("_NET_WM_WINDOW_TYPE_NORMAL", "_NET_WM_WINDOW_TYPE_DIALOG")


class X11Windows:
    def __init__(self, connection: X11Connection) -> None:
        self._connection = connection

    @translate_errors()
    def list_windows(self) -> list[Window]:
        connection = self._connection
        listed_types = {connection.get_atom(name) for name in LISTED_TYPES}
        windows = []
        for window in connection.read_integers(connection.root, "_NET_CLIENT_LIST_STACKING")[::-1]:
            # A window can close at any moment.
            with contextlib.suppress(xcffib.Error):
                types = connection.read_integers(window, "_NET_WM_WINDOW_TYPE")
                if not types or listed_types.intersection(types):
                    windows.append(self._describe_window(window))
        return windows

    @translate_errors()
    def raise_window(self, window_id: str) -> None:
        connection = self._connection
        window = int(window_id)
        for desktop in connection.read_integers(window, "_NET_WM_DESKTOP"):
            self._send_message(connection.root, "_NET_CURRENT_DESKTOP", desktop)
        self._send_message(window, "_NET_ACTIVE_WINDOW", PAGER_SOURCE)
        connection.synchronize()

    def _describe_window(self, window: int) -> Window:
        connection = self._connection
        size = connection.core.GetGeometry(window).reply()
        origin = connection.core.TranslateCoordinates(window, connection.root, 0, 0).reply()
        left, right, top, bottom, *_ = [
            *connection.read_integers(window, "_NET_FRAME_EXTENTS"),
            *(0, 0, 0, 0),
        ]
        title = self._read_text(window, "_NET_WM_NAME") or self._read_text(window, "WM_NAME")
        states = connection.read_integers(window, "_NET_WM_STATE")
        return Window(
            id=str(window),
            title=title,
            application=self._read_text(window, "WM_CLASS").rstrip("\0").rpartition("\0")[2],
            bounds=Bounds(
                origin.dst_x - left,
                origin.dst_y - top,
                size.width + left + right,
                size.height + top + bottom,
            ),
            is_minimized=connection.get_atom("_NET_WM_STATE_HIDDEN") in states,
        )

    def _read_text(self, window: int, name: str) -> str:
        return self._connection.decode_text(*self._connection.read_property(window, name))

    def _send_message(self, window: int, name: str, value: int) -> None:
        connection = self._connection
        event = struct.pack(
            "=BB2xIII16x", CLIENT_MESSAGE, 32, window, connection.get_atom(name), value
        )
        mask = EventMask.SubstructureRedirect | EventMask.SubstructureNotify
        connection.core.SendEvent(False, connection.root, mask, event)
