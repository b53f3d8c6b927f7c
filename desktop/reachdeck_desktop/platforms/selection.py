"""Chooses this computer's back ends. Each is imported only where it runs."""

import os
import sys
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TYPE_CHECKING, Literal

from reachdeck_desktop.files.backend import FileSystemBackend
from reachdeck_desktop.terminal.backend import TerminalBackend

# The screen's types import NumPy, which the file commands don't need.
if TYPE_CHECKING:
    from reachdeck_desktop.screen.backend import ScreenBackend, ScreenSupport


@dataclass(frozen=True)
class ScreenPlatform:
    create_backend: Callable[[], "ScreenBackend"]
    check_support: Callable[[], "ScreenSupport"]
    # Shows the system's permission dialogs without waiting. The argument asks for control too.
    request_permissions: Callable[[bool], None] = lambda _include_control: None


def detect_linux_session(environment: Mapping[str, str]) -> Literal["wayland", "x11", "headless"]:
    # Wayland sessions set DISPLAY too, but XWayland would be captured as a black picture.
    if environment.get("WAYLAND_DISPLAY") or environment.get("XDG_SESSION_TYPE") == "wayland":
        return "wayland"
    return "x11" if environment.get("DISPLAY") else "headless"


def create_screen_backend() -> "ScreenBackend":
    return _select_screen_platform().create_backend()


def check_screen_support() -> "ScreenSupport":
    return _select_screen_platform().check_support()


def request_screen_permissions(include_control: bool) -> None:
    _select_screen_platform().request_permissions(include_control)


def create_terminal_backend() -> TerminalBackend:
    if sys.platform == "win32":
        from reachdeck_desktop.platforms.windows.terminal import WindowsTerminalBackend

        return WindowsTerminalBackend()
    else:
        from reachdeck_desktop.platforms.posix.pty import PosixTerminalBackend

        return PosixTerminalBackend()


def create_file_system() -> FileSystemBackend:
    if sys.platform == "win32":
        from reachdeck_desktop.platforms.windows.file_system import WindowsFileSystem

        return WindowsFileSystem()
    elif sys.platform == "darwin":
        from reachdeck_desktop.platforms.macos.file_system import MacFileSystem

        return MacFileSystem()
    else:
        from reachdeck_desktop.files.linux_backend import LinuxFileSystem

        return LinuxFileSystem()


def _select_screen_platform() -> ScreenPlatform:
    if sys.platform == "win32":
        from reachdeck_desktop.platforms.windows import backend as windows

        return ScreenPlatform(windows.WindowsBackend, windows.check_screen_support)
    elif sys.platform == "darwin":
        from reachdeck_desktop.platforms.macos import backend as macos

        return ScreenPlatform(
            macos.MacBackend, macos.check_screen_support, macos.request_permissions
        )
    elif detect_linux_session(os.environ) == "wayland":
        from reachdeck_desktop.platforms.wayland import backend as wayland
        from reachdeck_desktop.platforms.wayland import consent

        return ScreenPlatform(
            wayland.WaylandBackend, consent.check_screen_support, consent.request_permissions
        )
    elif detect_linux_session(os.environ) == "x11":
        from reachdeck_desktop.platforms.x11 import backend as x11

        return ScreenPlatform(x11.X11Backend, x11.check_screen_support)
    else:
        from reachdeck_desktop.platforms import headless

        return ScreenPlatform(headless.create_backend, headless.check_screen_support)
