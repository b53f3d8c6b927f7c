"""Validates one viewer's input, applies it, and releases what that viewer still holds."""

import re
import unicodedata
from collections.abc import Iterator, Sequence

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import (
    ScreenButtonAction,
    ScreenKeyAction,
    ScreenMoveAction,
    ScreenScrollAction,
    ScreenTextAction,
)
from reachdeck_desktop.screen.backend import NAMED_KEYS, Button, Display, InputSink

PointerAction = ScreenMoveAction | ScreenButtonAction | ScreenScrollAction
Action = PointerAction | ScreenKeyAction | ScreenTextAction

# How far a wheel notch scrolls in most applications, in desktop coordinates.
WHEEL_STEP_DISTANCE = 80
# Long text is typed in parts, between which the back end's thread can capture.
TEXT_CHUNK_LENGTH = 16
CONTROL_CHARACTER_KEYS = {"\n": "Enter", "\r": "Enter", "\r\n": "Enter", "\t": "Tab"}
TEXT_CHUNK_PATTERN = re.compile(rf"\r\n|[\r\n\t]|[^\x00-\x1f\x7f-\x9f]{{1,{TEXT_CHUNK_LENGTH}}}")


def validate_actions(actions: Sequence[Action], display: Display) -> None:
    for action in actions:
        if isinstance(action, PointerAction):
            width, height = display.pixel_width, display.pixel_height
            if not (0 <= action.x <= width and 0 <= action.y <= height):
                message = f"({action.x}, {action.y}) is outside the {width}x{height} display"
                raise RequestError("out_of_range", message)
        elif isinstance(action, ScreenKeyAction):
            is_character = len(action.key) == 1 and unicodedata.category(action.key) != "Cc"
            if not is_character and action.key not in NAMED_KEYS:
                raise RequestError("unknown_key", "key is neither a character nor a named key")


def split_actions(actions: Sequence[Action]) -> Iterator[Action]:
    """Turn each text action into key presses and short runs without control characters."""
    for action in actions:
        if not isinstance(action, ScreenTextAction):
            yield action
            continue
        for _ in range(action.delete_count):
            yield ScreenKeyAction(type="key", key="Backspace", state="press")
        for chunk in TEXT_CHUNK_PATTERN.findall(action.text):
            if key := CONTROL_CHARACTER_KEYS.get(chunk):
                yield ScreenKeyAction(type="key", key=key, state="press")
            else:
                yield ScreenTextAction(type="text", text=chunk)


class InputState:
    """Its methods run on the back end's thread."""

    def __init__(self) -> None:
        # Each held key or button, with the modifiers that were pressed for it.
        self._held_keys: dict[str, list[str]] = {}
        self._held_buttons: dict[Button, list[str]] = {}
        self._wheel_x = self._wheel_y = 0.0

    def apply(self, sink: InputSink, action: Action, display: Display) -> None:
        """Apply a valid action from `split_actions`."""
        if isinstance(action, PointerAction):
            x, y = min(action.x, display.pixel_width - 1), min(action.y, display.pixel_height - 1)
            sink.move_pointer(*display.convert_to_desktop(x, y))
        match action:
            case ScreenButtonAction():
                if action.state != "up" and action.button not in self._held_buttons:
                    modifiers = self._press_modifiers(sink, action.modifiers)
                    self._held_buttons[action.button] = modifiers
                    sink.set_button(action.button, True)
                if action.state != "down":
                    self._release_button(sink, action.button)
            case ScreenKeyAction():
                if action.state != "up" and action.key not in self._held_keys:
                    self._press_key(sink, action.key, self._press_modifiers(sink, action.modifiers))
                if action.state != "down":
                    self._release_key(sink, action.key)
            case ScreenScrollAction():
                self._scroll(sink, action, display)
            case ScreenTextAction():
                sink.type_text(action.text)

    def release_all(self, sink: InputSink) -> None:
        for button in list(self._held_buttons):
            self._release_button(sink, button)
        for key in reversed(list(self._held_keys)):
            self._release_key(sink, key)

    def _press_modifiers(self, sink: InputSink, modifiers: Sequence[str] | None) -> list[str]:
        pressed = [key for key in dict.fromkeys(modifiers or []) if key not in self._held_keys]
        for key in pressed:
            self._press_key(sink, key, [])
        return pressed

    def _press_key(self, sink: InputSink, key: str, modifiers: list[str]) -> None:
        self._held_keys[key] = modifiers
        sink.set_key(key, True)

    def _release_key(self, sink: InputSink, key: str) -> None:
        if key in self._held_keys:
            sink.set_key(key, False)
            for modifier in reversed(self._held_keys.pop(key)):
                self._release_key(sink, modifier)

    def _release_button(self, sink: InputSink, button: Button) -> None:
        if button in self._held_buttons:
            sink.set_button(button, False)
            for modifier in reversed(self._held_buttons.pop(button)):
                self._release_key(sink, modifier)

    def _scroll(self, sink: InputSink, action: ScreenScrollAction, display: Display) -> None:
        step_pixels = WHEEL_STEP_DISTANCE * display.pixel_width / display.bounds.width
        self._wheel_x += action.delta_x / step_pixels
        self._wheel_y += action.delta_y / step_pixels
        # Rounding, unlike truncating, answers a new swipe after half a step.
        step_count_x, step_count_y = round(self._wheel_x), round(self._wheel_y)
        self._wheel_x -= step_count_x
        self._wheel_y -= step_count_y
        if step_count_x or step_count_y:
            sink.scroll(step_count_x, step_count_y)
