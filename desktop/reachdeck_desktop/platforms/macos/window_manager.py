"""Lists windows through Quartz, and raises them through the accessibility API."""

import sys
from typing import Any

assert sys.platform == "darwin"

import ApplicationServices as Accessibility
import objc
import Quartz

from reachdeck_desktop.screen.backend import Bounds, ScreenError, Window

APPLICATION_WINDOW_LAYER = 0
# A hung application must not stop the capture, which shares this thread.
MESSAGING_TIMEOUT_SECONDS = 1.0


class MacWindowManager:
    def list_windows(self) -> list[Window]:
        with objc.autorelease_pool():
            return [_create_window(record) for record in _list_records()]

    def raise_window(self, window_id: str) -> None:
        with objc.autorelease_pool():
            for record in _list_records():
                if str(record[Quartz.kCGWindowNumber]) == window_id:
                    title = record.get(Quartz.kCGWindowName)
                    _raise_by_title(record[Quartz.kCGWindowOwnerPID], title)
                    return
        raise ScreenError("That window has closed.")


def _list_records() -> list[Any]:
    """Return the windows of the current Space, front to back."""
    options = Quartz.kCGWindowListOptionOnScreenOnly | Quartz.kCGWindowListExcludeDesktopElements
    return [
        record
        for record in Quartz.CGWindowListCopyWindowInfo(options, Quartz.kCGNullWindowID) or []
        if record[Quartz.kCGWindowLayer] == APPLICATION_WINDOW_LAYER
        and record[Quartz.kCGWindowAlpha] > 0
    ]


def _create_window(record: Any) -> Window:
    frame = record[Quartz.kCGWindowBounds]
    application = str(record.get(Quartz.kCGWindowOwnerName, ""))
    return Window(
        id=str(record[Quartz.kCGWindowNumber]),
        title=str(record.get(Quartz.kCGWindowName) or application),
        application=application,
        bounds=Bounds(*(float(frame[name]) for name in ("X", "Y", "Width", "Height"))),
        is_minimized=False,
    )


def _raise_by_title(process_id: int, title: str | None) -> None:
    """No public API maps a Quartz window to its accessibility element, so titles are compared."""
    application = Accessibility.AXUIElementCreateApplication(process_id)
    Accessibility.AXUIElementSetMessagingTimeout(application, MESSAGING_TIMEOUT_SECONDS)
    Accessibility.AXUIElementSetAttributeValue(
        application, Accessibility.kAXFrontmostAttribute, True
    )
    for window in _read_attribute(application, Accessibility.kAXWindowsAttribute) or []:
        if title and (_read_attribute(window, Accessibility.kAXTitleAttribute) or "").startswith(
            title
        ):
            Accessibility.AXUIElementPerformAction(window, Accessibility.kAXRaiseAction)
            return


def _read_attribute(element: Any, name: str) -> Any:
    error, value = Accessibility.AXUIElementCopyAttributeValue(element, name, None)
    return value if error == Accessibility.kAXErrorSuccess else None
