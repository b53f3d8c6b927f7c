"""Pointer and keyboard input as Quartz events."""

import sys
import time
from typing import Any, NamedTuple

assert sys.platform == "darwin"

import AppKit
import Quartz

from reachdeck_desktop.platforms.macos import mapping
from reachdeck_desktop.screen.backend import NAMED_KEYS, Button, ScreenError

SCROLL_STEP_PIXELS = 80
MAX_KEY_TEXT_LENGTH = 4


class ButtonEvents(NamedTuple):
    number: int
    down: int
    up: int
    drag: int


BUTTON_EVENTS: dict[Button, ButtonEvents] = {
    "left": ButtonEvents(
        Quartz.kCGMouseButtonLeft,
        Quartz.kCGEventLeftMouseDown,
        Quartz.kCGEventLeftMouseUp,
        Quartz.kCGEventLeftMouseDragged,
    ),
    "right": ButtonEvents(
        Quartz.kCGMouseButtonRight,
        Quartz.kCGEventRightMouseDown,
        Quartz.kCGEventRightMouseUp,
        Quartz.kCGEventRightMouseDragged,
    ),
    "middle": ButtonEvents(
        Quartz.kCGMouseButtonCenter,
        Quartz.kCGEventOtherMouseDown,
        Quartz.kCGEventOtherMouseUp,
        Quartz.kCGEventOtherMouseDragged,
    ),
}


class MacPointer:
    def get_position(self) -> tuple[float, float]:
        location = Quartz.CGEventGetLocation(Quartz.CGEventCreate(None))
        return location.x, location.y

    def get_shape(self) -> None:
        return None


class MacInput:
    def __init__(self) -> None:
        # Events are delivered asynchronously, so the system's position lags behind a move.
        self._position = MacPointer().get_position()
        self._held_buttons: list[Button] = []
        self._held_keys: dict[str, mapping.KeyStroke] = {}
        self._clicks = mapping.ClickCounter(AppKit.NSEvent.doubleClickInterval())

    def move_pointer(self, x: float, y: float) -> None:
        self._position = (x, y)
        if self._held_buttons:
            events = BUTTON_EVENTS[self._held_buttons[0]]
            self._post_mouse_event(events.drag, events.number, self._clicks.count)
        else:
            self._post_mouse_event(Quartz.kCGEventMouseMoved, Quartz.kCGMouseButtonLeft, 0)

    def set_button(self, button: Button, is_down: bool) -> None:
        self._held_buttons = [held for held in self._held_buttons if held != button]
        if is_down:
            self._held_buttons.append(button)
            self._clicks.record_press(button, self._position, time.monotonic())
        events = BUTTON_EVENTS[button]
        event_type = events.down if is_down else events.up
        self._post_mouse_event(event_type, events.number, self._clicks.count)

    def scroll(self, step_count_x: int, step_count_y: int) -> None:
        # The first wheel is the vertical one, and positive values reveal content above.
        distances = (-step_count_y * SCROLL_STEP_PIXELS, -step_count_x * SCROLL_STEP_PIXELS)
        unit = Quartz.kCGScrollEventUnitPixel
        self._post(Quartz.CGEventCreateScrollWheelEvent(None, unit, len(distances), *distances))

    def set_key(self, key: str, is_down: bool) -> None:
        stroke = self._held_keys.pop(key, None) or mapping.find_key_stroke(
            key, {} if key in NAMED_KEYS else _read_layout()
        )
        if stroke is None:
            raise ScreenError(f"The computer's keyboard has no {key} key.")
        if is_down:
            self._held_keys[key] = stroke
        self._post(Quartz.CGEventCreateKeyboardEvent(None, stroke.key_code, is_down), stroke.flags)

    def type_text(self, text: str) -> None:
        for character in text:
            for is_down in (True, False):
                event = Quartz.CGEventCreateKeyboardEvent(None, 0, is_down)
                length = mapping.count_utf16_units(character)
                Quartz.CGEventKeyboardSetUnicodeString(event, length, character)
                # With a held modifier, key code 0 would be read as a shortcut on the A key.
                Quartz.CGEventSetFlags(event, 0)
                Quartz.CGEventPost(Quartz.kCGHIDEventTap, event)

    def _post_mouse_event(self, event_type: int, button_number: int, click_count: int) -> None:
        event = Quartz.CGEventCreateMouseEvent(None, event_type, self._position, button_number)
        Quartz.CGEventSetIntegerValueField(event, Quartz.kCGMouseEventClickState, click_count)
        self._post(event)

    def _post(self, event: Any, extra_flags: int = 0) -> None:
        Quartz.CGEventSetFlags(event, mapping.get_modifier_flags(self._held_keys) | extra_flags)
        Quartz.CGEventPost(Quartz.kCGHIDEventTap, event)


def _read_layout() -> dict[str, int]:
    """Map each unshifted character of the active layout to its key code.

    Unposted events are used, because the text input source API needs the main thread.
    """
    layout: dict[str, int] = {}
    source = Quartz.CGEventSourceCreate(Quartz.kCGEventSourceStatePrivate)
    for key_code in range(mapping.MAIN_BLOCK_KEY_COUNT):
        event = Quartz.CGEventCreateKeyboardEvent(source, key_code, True)
        _, text = Quartz.CGEventKeyboardGetUnicodeString(event, MAX_KEY_TEXT_LENGTH, None, None)
        layout.setdefault(text, key_code)
    return layout
