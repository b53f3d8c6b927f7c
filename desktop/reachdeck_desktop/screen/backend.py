"""What a platform provides for the screen. Diffing, encoding and pacing are shared.

Methods block, and are called outside the event loop. All calls to one back end, from
`create_screen_backend` to `close`, come from one thread, except those to its `Clipboard`. They
raise `ScreenError` with a message for the user.

*Desktop coordinates* are the units that the platform's pointer API takes, across all displays.
*Display pixels* are the pixels of one display's capture.
"""

from dataclasses import dataclass
from typing import Literal, Protocol

import numpy as np
from numpy.typing import NDArray

from reachdeck_desktop.errors import ClientError

# Shape (height, width, 4), in BGRA order. The alpha of a capture is ignored.
Pixels = NDArray[np.uint8]
Button = Literal["left", "middle", "right"]

MODIFIER_KEYS = ("Control", "Alt", "Shift", "Meta")
NAMED_KEYS = frozenset(
    {
        *MODIFIER_KEYS,
        *("Escape", "Tab", "Enter", "Backspace", "Delete", "Insert", "PrintScreen", "ContextMenu"),
        *("Home", "End", "PageUp", "PageDown", "ArrowLeft", "ArrowRight", "ArrowUp", "ArrowDown"),
        *(f"F{number}" for number in range(1, 13)),
    }
)


class ScreenError(ClientError):
    """The platform refused or failed an operation."""


@dataclass(frozen=True, slots=True)
class Bounds:
    """A rectangle in desktop coordinates."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True, slots=True)
class Display:
    id: str
    name: str
    bounds: Bounds
    pixel_width: int
    pixel_height: int
    is_primary: bool

    def convert_to_desktop(self, x: float, y: float) -> tuple[float, float]:
        """Convert a point in display pixels to desktop coordinates."""
        return (
            self.bounds.x + x * self.bounds.width / self.pixel_width,
            self.bounds.y + y * self.bounds.height / self.pixel_height,
        )

    def convert_to_pixels(self, x: float, y: float) -> tuple[float, float]:
        """Convert a point in desktop coordinates to display pixels."""
        return (
            (x - self.bounds.x) * self.pixel_width / self.bounds.width,
            (y - self.bounds.y) * self.pixel_height / self.bounds.height,
        )


@dataclass(frozen=True, slots=True)
class Window:
    id: str
    title: str
    application: str
    bounds: Bounds
    is_minimized: bool


@dataclass(frozen=True, slots=True)
class PointerShape:
    """`pixels` has straight (not premultiplied) alpha. `id` changes when the picture does."""

    id: int
    pixels: Pixels
    hotspot_x: int
    hotspot_y: int


class CaptureSource(Protocol):
    def list_displays(self) -> list[Display]:
        """Return at least one display. Polled every second while someone views."""

    def get_change_count(self) -> int | None:
        """Return a number that increases whenever a display may have changed.

        Polled up to 250 times a second, so it must be cheap. A platform without change events
        returns None, and is captured periodically instead.
        """

    def capture(self, display: Display) -> Pixels:
        """Return the picture without the pointer, in an array that is not written to again."""


class InputSink(Protocol):
    def move_pointer(self, x: float, y: float) -> None:
        """Move to desktop coordinates. It is a drag while a button is down."""

    def set_button(self, button: Button, is_down: bool) -> None: ...

    def scroll(self, step_count_x: int, step_count_y: int) -> None:
        """Turn the wheel by whole notches. Positive values reveal content right and below."""

    def set_key(self, key: str, is_down: bool) -> None:
        """Operate one of `NAMED_KEYS`, or the key that produces the one character `key`."""

    def type_text(self, text: str) -> None:
        """Type `text`, which has no control characters, whatever the keyboard layout."""


class PointerSource(Protocol):
    def get_position(self) -> tuple[float, float] | None:
        """Return desktop coordinates, or None if the platform does not tell."""

    def get_shape(self) -> PointerShape | None:
        """Return None if the platform does not tell; the viewer then draws an arrow."""


class WindowManager(Protocol):
    def list_windows(self) -> list[Window]:
        """Return application windows, topmost first."""

    def raise_window(self, window_id: str) -> None:
        """Restore, raise and focus a window that `list_windows` returned."""


class Clipboard(Protocol):
    """Called from any thread, so it shares no state with the rest of the back end."""

    def read_text(self) -> str:
        """Return "" when the clipboard holds no text."""

    def write_text(self, text: str) -> None: ...


class ScreenBackend(Protocol):
    """Opened for the first viewer, and closed after the last one has left."""

    @property
    def capture(self) -> CaptureSource: ...

    @property
    def input(self) -> InputSink: ...

    @property
    def pointer(self) -> PointerSource: ...

    @property
    def windows(self) -> WindowManager: ...

    @property
    def clipboard(self) -> Clipboard: ...

    def close(self) -> None: ...


@dataclass(frozen=True, slots=True)
class ScreenSupport:
    """The result of a platform's `check_screen_support`. A reason is None if the part works."""

    view_reason: str | None = None
    control_reason: str | None = None
