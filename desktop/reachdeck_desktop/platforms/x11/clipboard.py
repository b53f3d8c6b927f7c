"""The CLIPBOARD selection. Each operation has its own connection, and so its own events."""

import contextlib
import select
import struct
import threading
import time
from collections.abc import Callable
from typing import Any

import xcffib
from xcffib import xproto

from reachdeck_desktop.platforms.x11.connection import X11Connection, translate_errors
from reachdeck_desktop.screen.backend import ScreenError

SELECTION_NOTIFY = 31
READ_TIMEOUT_SECONDS = 2
# More than the protocol's clipboard limit in any encoding, so the caller can refuse such a text.
MAX_READ_BYTES = 2 * 1024 * 1024
TRANSFER_PROPERTY = "REACHDECK_CLIPBOARD"
UTF8_TARGETS = ("UTF8_STRING", "text/plain;charset=utf-8", "TEXT")


class X11Clipboard:
    def __init__(self, display_name: str | None) -> None:
        self._display_name = display_name

    @translate_errors()
    def read_text(self) -> str:
        with contextlib.closing(X11Connection(self._display_name)) as connection:
            reader = _SelectionReader(connection)
            return reader.read_text("UTF8_STRING") or reader.read_text("STRING")

    @translate_errors()
    def write_text(self, text: str) -> None:
        """X11 keeps no copy, so a thread serves `text` until another program copies something."""
        connection = X11Connection(self._display_name)
        window = _create_window(connection)
        connection.core.SetSelectionOwner(window, connection.get_atom("CLIPBOARD"), 0)
        connection.synchronize()
        threading.Thread(target=_serve_selection, args=(connection, text), daemon=True).start()


def _create_window(connection: X11Connection) -> int:
    window: int = connection.xcb.generate_id()
    connection.core.CreateWindow(
        *(0, window, connection.root, 0, 0, 1, 1, 0, xproto.WindowClass.InputOnly, 0),
        xproto.CW.EventMask,
        [xproto.EventMask.PropertyChange],
    )
    return window


class _SelectionReader:
    def __init__(self, connection: X11Connection) -> None:
        self._connection = connection
        self._window = _create_window(connection)
        self._deadline = time.monotonic() + READ_TIMEOUT_SECONDS

    def read_text(self, target: str) -> str:
        connection = self._connection
        atoms = map(connection.get_atom, ("CLIPBOARD", target, TRANSFER_PROPERTY))
        connection.core.ConvertSelection(self._window, *atoms, 0)
        notification = self._wait_for(lambda event: isinstance(event, xproto.SelectionNotifyEvent))
        if not notification.property:
            return ""
        property_type, value = self._take_property()
        if property_type == connection.get_atom("INCR"):
            # A long text arrives in chunks, each after the previous one was deleted.
            value = b""
            while len(value) < MAX_READ_BYTES:
                self._wait_for(_is_new_value)
                property_type, chunk = self._take_property()
                value += chunk
                if not chunk:
                    break
        return connection.decode_text(property_type, value)

    def _take_property(self) -> tuple[int, bytes]:
        return self._connection.read_property(self._window, TRANSFER_PROPERTY, delete=True)

    def _wait_for(self, is_expected: Callable[[Any], bool]) -> Any:
        xcb = self._connection.xcb
        xcb.flush()
        while (timeout := self._deadline - time.monotonic()) > 0:
            event = xcb.poll_for_event()
            if event is None:
                select.select([xcb.get_file_descriptor()], [], [], timeout)
            elif is_expected(event):
                return event
        raise ScreenError("The program that holds the computer's clipboard didn't answer.")


def _is_new_value(event: Any) -> bool:
    return isinstance(event, xproto.PropertyNotifyEvent) and event.state == xproto.Property.NewValue


def _serve_selection(connection: X11Connection, text: str) -> None:
    with contextlib.closing(connection), contextlib.suppress(xcffib.ConnectionException):
        while True:
            # An error means that a requestor closed its window before the answer.
            with contextlib.suppress(xcffib.Error):
                event = connection.xcb.wait_for_event()
                if isinstance(event, xproto.SelectionClearEvent):
                    return
                if isinstance(event, xproto.SelectionRequestEvent):
                    _answer_request(connection, event, text)


def _answer_request(connection: X11Connection, request: Any, text: str) -> None:
    utf8_targets = [connection.get_atom(name) for name in UTF8_TARGETS]
    targets = [connection.get_atom("TARGETS"), xproto.Atom.STRING, *utf8_targets]
    # Requestors that predate ICCCM 2 name no property.
    destination = request.property or request.target

    def set_property(property_type: int, item_size: int, value: bytes) -> None:
        connection.core.ChangeProperty(
            *(xproto.PropMode.Replace, request.requestor, destination, property_type),
            *(item_size * 8, len(value) // item_size, value),
        )

    if request.target in utf8_targets:
        set_property(utf8_targets[0], 1, text.encode())
    elif request.target == xproto.Atom.STRING:
        set_property(xproto.Atom.STRING, 1, text.encode("latin-1", errors="replace"))
    elif request.target in targets:
        set_property(xproto.Atom.ATOM, 4, struct.pack(f"={len(targets)}I", *targets))
    else:
        destination = 0
    fields = (request.time, request.requestor, request.selection, request.target, destination)
    notification = struct.pack("=B3x5I8x", SELECTION_NOTIFY, *fields)
    connection.core.SendEvent(False, request.requestor, 0, notification)
    connection.xcb.flush()
