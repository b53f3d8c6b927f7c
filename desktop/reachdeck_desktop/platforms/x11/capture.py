"""Displays (RandR), change events (Damage), pictures (MIT-SHM) and the pointer (XFixes)."""

import contextlib

import cv2
import mss
import numpy as np
import xcffib
import xcffib.damage
import xcffib.randr
import xcffib.xfixes

from reachdeck_desktop.platforms.x11.connection import X11Connection, translate_errors
from reachdeck_desktop.screen.backend import Bounds, Display, Pixels, PointerShape

# GetMonitors was added in this version.
RANDR_VERSION = (1, 5)
ARROW_OUTLINE = [(0, 0), (0, 16), (4, 12), (7, 18), (9, 17), (7, 11), (12, 11)]


class X11Capture:
    """Both the capture and the pointer source, as they share the connection's event queue."""

    def __init__(self, connection: X11Connection) -> None:
        self._connection = connection
        self._grabber: mss.MSS | None = None
        self._root_size = (0, 0)
        self._change_count = 0
        self._shape: PointerShape | None = None
        self._is_shape_stale = True
        self._damage_id: int | None = None
        xcb = connection.xcb

        self._has_monitors = False
        if connection.has_extension("RANDR"):
            version = xcb(xcffib.randr.key).QueryVersion(*RANDR_VERSION).reply()
            self._has_monitors = (version.major_version, version.minor_version) >= RANDR_VERSION
        self._has_xfixes = connection.has_extension("XFIXES")
        if self._has_xfixes:
            xfixes = xcb(xcffib.xfixes.key)
            xfixes.QueryVersion(4, 0).reply()
            xfixes.SelectCursorInput(connection.root, xcffib.xfixes.CursorNotifyMask.DisplayCursor)
        if connection.has_extension("DAMAGE"):
            damage = xcb(xcffib.damage.key)
            damage.QueryVersion(1, 1).reply()
            self._damage_id = xcb.generate_id()
            damage.Create(self._damage_id, connection.root, xcffib.damage.ReportLevel.NonEmpty)
        connection.synchronize()

    @translate_errors()
    def list_displays(self) -> list[Display]:
        connection = self._connection
        root = connection.core.GetGeometry(connection.root).reply()
        if (root.width, root.height) != self._root_size:
            # The grabber's shared memory is sized for the root window.
            self.close()
            self._root_size = (root.width, root.height)
        monitors = []
        if self._has_monitors:
            randr = connection.xcb(xcffib.randr.key)
            monitors = randr.GetMonitors(connection.root, True).reply().monitors
        displays = []
        for monitor in monitors:
            name = connection.core.GetAtomName(monitor.name).reply().name.to_string()
            x, y = max(monitor.x, 0), max(monitor.y, 0)
            width = min(monitor.x + monitor.width, root.width) - x
            height = min(monitor.y + monitor.height, root.height) - y
            if width > 0 and height > 0:
                bounds = Bounds(x, y, width, height)
                displays.append(Display(name, name, bounds, width, height, bool(monitor.primary)))
        whole = Bounds(0, 0, root.width, root.height)
        return displays or [Display("root", "Screen", whole, root.width, root.height, True)]

    @translate_errors()
    def get_change_count(self) -> int | None:
        self._read_events()
        return None if self._damage_id is None else self._change_count

    @translate_errors()
    def capture(self, display: Display) -> Pixels:
        if self._grabber is None:
            self._grabber = mss.MSS(display=self._connection.display_name)
        left, top = int(display.bounds.x), int(display.bounds.y)
        width, height = display.pixel_width, display.pixel_height
        raw = self._grabber.grab((left, top, left + width, top + height)).raw
        return np.frombuffer(raw, np.uint8).reshape(height, width, 4)

    @translate_errors()
    def get_position(self) -> tuple[float, float]:
        reply = self._connection.core.QueryPointer(self._connection.root).reply()
        return reply.root_x, reply.root_y

    @translate_errors()
    def get_shape(self) -> PointerShape | None:
        self._read_events()
        if self._is_shape_stale and self._has_xfixes:
            self._is_shape_stale = False
            try:
                self._shape = self._read_shape()
            except xcffib.Error:
                # The server refuses to read a cursor whose creator, such as xsetroot, has exited.
                self._shape = _draw_arrow()
        return self._shape

    def close(self) -> None:
        grabber, self._grabber = self._grabber, None
        if grabber:
            with contextlib.suppress(mss.ScreenShotError):
                grabber.close()

    def _read_shape(self) -> PointerShape | None:
        reply = self._connection.xcb(xcffib.xfixes.key).GetCursorImage().reply()
        if reply.width == 0 or reply.height == 0:
            return None
        premultiplied = np.frombuffer(reply.cursor_image.buf(), np.uint8)
        pixels = cv2.cvtColor(
            premultiplied.reshape(reply.height, reply.width, 4), cv2.COLOR_mRGBA2RGBA
        )
        return PointerShape(reply.cursor_serial, pixels.astype(np.uint8), reply.xhot, reply.yhot)

    def _read_events(self) -> None:
        xcb = self._connection.xcb
        while event := xcb.poll_for_event():
            if isinstance(event, xcffib.xfixes.CursorNotifyEvent):
                self._is_shape_stale = True
            elif isinstance(event, xcffib.damage.NotifyEvent):
                self._change_count += 1
                xcb(xcffib.damage.key).Subtract(self._damage_id, 0, 0)
                # A capture uses another connection, so it could otherwise precede the reset, and
                # a change between the two would be neither captured nor reported.
                self._connection.synchronize()
                return


def _draw_arrow() -> PointerShape:
    pixels = np.zeros((20, 14, 4), np.uint8)
    outline = [np.array(ARROW_OUTLINE, np.int32)]
    cv2.fillPoly(pixels, outline, (0, 0, 0, 255))
    cv2.polylines(pixels, outline, True, (255, 255, 255, 255))
    return PointerShape(id=-1, pixels=pixels, hotspot_x=0, hotspot_y=0)
