"""The screen back end for macOS. Desktop coordinates are points."""

import os
import subprocess
import sys

assert sys.platform == "darwin"

import AppKit
import ApplicationServices as Accessibility
import mss.darwin
import objc
import Quartz

from reachdeck_desktop.platforms.macos.input import MacInput, MacPointer
from reachdeck_desktop.platforms.macos.mapping import create_display
from reachdeck_desktop.platforms.macos.window_manager import MacWindowManager
from reachdeck_desktop.platforms.polled_capture import PolledCapture
from reachdeck_desktop.screen.backend import Bounds, Display, ScreenError, ScreenSupport

MAX_DISPLAY_COUNT = 16
NO_SESSION_REASON = "Log in at this Mac, and start `reachdeck serve` in that session."
SCREEN_RECORDING_REASON = (
    "Allow Screen Recording in this Mac's System Settings > Privacy & Security, "
    "then restart `reachdeck serve`."
)
ACCESSIBILITY_REASON = "Allow Accessibility in this Mac's System Settings > Privacy & Security."

# mss's documented switch for Retina pixels. Its default scales a capture down to points.
mss.darwin.IMAGE_OPTIONS = 0


class MacCapture(PolledCapture):
    def list_displays(self) -> list[Display]:
        # Online displays, unlike active ones, include those that are asleep.
        error, display_ids, _ = Quartz.CGGetOnlineDisplayList(MAX_DISPLAY_COUNT, None, None)
        if error or not display_ids:
            raise ScreenError("This Mac has no display.")
        return [
            _read_display(display_id, number)
            for number, display_id in enumerate(display_ids, start=1)
            if Quartz.CGDisplayMirrorsDisplay(display_id) == Quartz.kCGNullDirectDisplay
        ]


class MacClipboard:
    def read_text(self) -> str:
        with objc.autorelease_pool():
            pasteboard = AppKit.NSPasteboard.generalPasteboard()
            return str(pasteboard.stringForType_(AppKit.NSPasteboardTypeString) or "")

    def write_text(self, text: str) -> None:
        with objc.autorelease_pool():
            pasteboard = AppKit.NSPasteboard.generalPasteboard()
            pasteboard.clearContents()
            if not pasteboard.setString_forType_(text, AppKit.NSPasteboardTypeString):
                raise ScreenError("The computer's clipboard refused the text.")


class MacBackend:
    def __init__(self) -> None:
        # Without the permission, macOS returns an empty desktop instead of an error.
        if reason := check_screen_support().view_reason:
            raise ScreenError(reason)
        self.capture = MacCapture()
        self.input = MacInput()
        self.pointer = MacPointer()
        self.windows = MacWindowManager()
        self.clipboard = MacClipboard()
        # Wakes the displays, and keeps them awake while someone views.
        self._caffeinate = subprocess.Popen(["/usr/bin/caffeinate", "-du", "-w", str(os.getpid())])

    def close(self) -> None:
        self._caffeinate.terminate()
        self._caffeinate.wait()
        self.capture.close()


def check_screen_support() -> ScreenSupport:
    if Quartz.CGSessionCopyCurrentDictionary() is None:
        return ScreenSupport(NO_SESSION_REASON, NO_SESSION_REASON)
    return ScreenSupport(
        view_reason=None if Quartz.CGPreflightScreenCaptureAccess() else SCREEN_RECORDING_REASON,
        control_reason=None if Accessibility.AXIsProcessTrusted() else ACCESSIBILITY_REASON,
    )


def request_permissions(include_control: bool) -> None:
    """Each request also adds this program to its list in System Settings."""
    if Quartz.CGSessionCopyCurrentDictionary() is None:
        return
    Quartz.CGRequestScreenCaptureAccess()
    if include_control:
        options = {Accessibility.kAXTrustedCheckOptionPrompt: True}
        Accessibility.AXIsProcessTrustedWithOptions(options)


def _read_display(display_id: int, number: int) -> Display:
    frame = Quartz.CGDisplayBounds(display_id)
    mode = Quartz.CGDisplayCopyDisplayMode(display_id)
    if mode is None:
        raise ScreenError("A display was disconnected.")
    return create_display(
        display_id,
        "Built-in display" if Quartz.CGDisplayIsBuiltin(display_id) else f"Display {number}",
        Bounds(frame.origin.x, frame.origin.y, frame.size.width, frame.size.height),
        scale=Quartz.CGDisplayModeGetPixelWidth(mode) / Quartz.CGDisplayModeGetWidth(mode),
        is_primary=bool(Quartz.CGDisplayIsMain(display_id)),
    )
