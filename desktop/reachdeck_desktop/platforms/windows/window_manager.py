"""Lists and raises top-level windows."""

import contextlib
import ctypes
import sys
from ctypes import wintypes
from pathlib import Path

assert sys.platform == "win32"

import psutil
import pywintypes
import win32api
import win32con
import win32gui
import win32process

from reachdeck_desktop.platforms.windows.errors import translate_errors
from reachdeck_desktop.platforms.windows.mapping import convert_rectangle
from reachdeck_desktop.screen.backend import Bounds, Window

DWMWA_EXTENDED_FRAME_BOUNDS = 9
DWMWA_CLOAKED = 14
S_OK = 0

dwmapi = ctypes.WinDLL("dwmapi")
dwmapi.DwmGetWindowAttribute.argtypes = (
    wintypes.HWND,
    wintypes.DWORD,
    wintypes.LPVOID,
    wintypes.DWORD,
)


class WindowsWindowManager:
    @translate_errors()
    def list_windows(self) -> list[Window]:
        handles: list[int] = []
        win32gui.EnumWindows(lambda handle, _: handles.append(handle), None)
        windows = []
        for handle in handles:
            # A window or its process can end at any moment.
            with contextlib.suppress(pywintypes.error, psutil.Error):
                if _is_application_window(handle):
                    windows.append(_read_window(handle))
        return windows

    @translate_errors()
    def raise_window(self, window_id: str) -> None:
        handle = int(window_id)
        if win32gui.IsIconic(handle):
            win32gui.ShowWindow(handle, win32con.SW_RESTORE)
        # Windows lets a process take the foreground if it sent the last input.
        win32api.mouse_event(win32con.MOUSEEVENTF_MOVE, 0, 0, 0, 0)
        win32gui.SetForegroundWindow(handle)


def _is_application_window(handle: int) -> bool:
    if not win32gui.IsWindowVisible(handle) or not win32gui.GetWindowText(handle):
        return False
    # Suspended apps, and windows on other virtual desktops, are visible but cloaked.
    cloak_reason = wintypes.DWORD()
    _read_attribute(handle, DWMWA_CLOAKED, cloak_reason)
    style = win32gui.GetWindowLong(handle, win32con.GWL_EXSTYLE)
    return not cloak_reason.value and not style & win32con.WS_EX_TOOLWINDOW


def _read_window(handle: int) -> Window:
    _, process_id = win32process.GetWindowThreadProcessId(handle)
    return Window(
        id=str(handle),
        title=win32gui.GetWindowText(handle),
        application=Path(psutil.Process(process_id).name()).stem,
        bounds=_read_bounds(handle),
        is_minimized=bool(win32gui.IsIconic(handle)),
    )


def _read_bounds(handle: int) -> Bounds:
    if win32gui.IsIconic(handle):
        *_, restored_rectangle = win32gui.GetWindowPlacement(handle)
        return convert_rectangle(*restored_rectangle)
    # Unlike `GetWindowRect`, this leaves out the invisible resize borders.
    frame = wintypes.RECT()
    if _read_attribute(handle, DWMWA_EXTENDED_FRAME_BOUNDS, frame):
        return convert_rectangle(frame.left, frame.top, frame.right, frame.bottom)
    return convert_rectangle(*win32gui.GetWindowRect(handle))


def _read_attribute(handle: int, attribute: int, value: wintypes.DWORD | wintypes.RECT) -> bool:
    result: int = dwmapi.DwmGetWindowAttribute(
        handle, attribute, ctypes.byref(value), ctypes.sizeof(value)
    )
    return result == S_OK
