"""The screen back end for Windows. Desktop coordinates are physical pixels."""

import ctypes
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

assert sys.platform == "win32"

import pywintypes
import win32api
import win32clipboard
import win32con
import win32service

from reachdeck_desktop.platforms.polled_capture import PolledCapture
from reachdeck_desktop.platforms.windows.errors import translate_errors
from reachdeck_desktop.platforms.windows.input import WindowsInput, WindowsPointer
from reachdeck_desktop.platforms.windows.mapping import convert_rectangle
from reachdeck_desktop.platforms.windows.window_manager import WindowsWindowManager
from reachdeck_desktop.screen.backend import Display, Pixels, ScreenError, ScreenSupport

DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2 = ctypes.c_void_p(-4)
CLIPBOARD_TIMEOUT_SECONDS = 0.5
CLIPBOARD_RETRY_SECONDS = 0.02
LOCKED_REASON = "This computer is locked, or is showing an administrator prompt."


class WindowsCapture(PolledCapture):
    @translate_errors()
    def list_displays(self) -> list[Display]:
        displays = []
        for number, (monitor, _, _) in enumerate(win32api.EnumDisplayMonitors(), start=1):
            details = win32api.GetMonitorInfo(int(monitor))
            bounds = convert_rectangle(*details["Monitor"])
            size = round(bounds.width), round(bounds.height)
            is_primary = bool(details["Flags"] & win32con.MONITORINFOF_PRIMARY)
            displays.append(
                Display(details["Device"], f"Display {number}", bounds, *size, is_primary)
            )
        return displays

    def capture(self, display: Display) -> Pixels:
        # The secure desktop would be captured as a black or frozen picture.
        if _is_desktop_locked():
            raise ScreenError(LOCKED_REASON)
        return super().capture(display)


class WindowsClipboard:
    def read_text(self) -> str:
        with translate_errors(), _open_clipboard():
            if not win32clipboard.IsClipboardFormatAvailable(win32con.CF_UNICODETEXT):
                return ""
            text: str = win32clipboard.GetClipboardData(win32con.CF_UNICODETEXT)
        return text.replace("\r\n", "\n")

    def write_text(self, text: str) -> None:
        windows_text = text.replace("\r\n", "\n").replace("\n", "\r\n")
        with translate_errors(), _open_clipboard():
            win32clipboard.EmptyClipboard()
            win32clipboard.SetClipboardText(windows_text, win32con.CF_UNICODETEXT)


class WindowsBackend:
    def __init__(self) -> None:
        # Otherwise Windows reports scaled coordinates for a display above 100%.
        ctypes.windll.user32.SetThreadDpiAwarenessContext(
            DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2
        )
        self.capture = WindowsCapture()
        self.input = WindowsInput()
        self.pointer = WindowsPointer()
        self.windows = WindowsWindowManager()
        self.clipboard = WindowsClipboard()

    def close(self) -> None:
        self.capture.close()


def check_screen_support() -> ScreenSupport:
    reason = LOCKED_REASON if _is_desktop_locked() else None
    return ScreenSupport(reason, reason)


def _is_desktop_locked() -> bool:
    """A user's process may not open the secure desktop, which takes the input while it shows."""
    try:
        desktop = win32service.OpenInputDesktop(0, False, win32con.DESKTOP_READOBJECTS)
    except pywintypes.error:
        return True
    desktop.CloseDesktop()
    return False


@contextmanager
def _open_clipboard() -> Iterator[None]:
    """One process at a time can open it, and clipboard managers do so after each change."""
    deadline = time.monotonic() + CLIPBOARD_TIMEOUT_SECONDS
    while True:
        try:
            win32clipboard.OpenClipboard()
            break
        except pywintypes.error:
            if time.monotonic() > deadline:
                raise
            time.sleep(CLIPBOARD_RETRY_SECONDS)
    try:
        yield
    finally:
        win32clipboard.CloseClipboard()
