"""Key, click and coordinate rules of macOS. It makes no system call, so it is tested anywhere."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from reachdeck_desktop.screen.backend import Bounds, Button, Display

# CGEventFlags.
SHIFT_FLAG = 1 << 17
MODIFIER_FLAGS = {"Shift": SHIFT_FLAG, "Control": 1 << 18, "Alt": 1 << 19, "Meta": 1 << 20}
NUMERIC_PAD_FLAG = 1 << 21
FUNCTION_FLAG = 1 << 23

MAX_CLICK_DISTANCE = 5
# Virtual key codes below this one are the keyboard's main block, without the keypad.
MAIN_BLOCK_KEY_COUNT = 51


@dataclass(frozen=True, slots=True)
class KeyStroke:
    key_code: int
    flags: int = 0


_FUNCTION_KEY_CODES = (122, 120, 99, 118, 96, 97, 98, 100, 101, 109, 103, 111)
# A real keyboard sets these flags, and system shortcuts such as Control-Left require them.
_ARROW_FLAGS = FUNCTION_FLAG | NUMERIC_PAD_FLAG

NAMED_KEY_STROKES = {
    "Meta": KeyStroke(55),
    "Shift": KeyStroke(56),
    "Alt": KeyStroke(58),
    "Control": KeyStroke(59),
    "Enter": KeyStroke(36),
    "Tab": KeyStroke(48),
    "Backspace": KeyStroke(51),
    "Escape": KeyStroke(53),
    "ContextMenu": KeyStroke(110),
    # macOS reads a PC keyboard's Print Screen as F13, and its Insert as Help.
    "PrintScreen": KeyStroke(105, FUNCTION_FLAG),
    "Insert": KeyStroke(114, FUNCTION_FLAG),
    "Home": KeyStroke(115, FUNCTION_FLAG),
    "PageUp": KeyStroke(116, FUNCTION_FLAG),
    "Delete": KeyStroke(117, FUNCTION_FLAG),
    "End": KeyStroke(119, FUNCTION_FLAG),
    "PageDown": KeyStroke(121, FUNCTION_FLAG),
    "ArrowLeft": KeyStroke(123, _ARROW_FLAGS),
    "ArrowRight": KeyStroke(124, _ARROW_FLAGS),
    "ArrowDown": KeyStroke(125, _ARROW_FLAGS),
    "ArrowUp": KeyStroke(126, _ARROW_FLAGS),
    **{
        f"F{number}": KeyStroke(key_code, FUNCTION_FLAG)
        for number, key_code in enumerate(_FUNCTION_KEY_CODES, start=1)
    },
}

# The character at index N is the one that key code N types on a US keyboard.
_US_CHARACTERS = "asdfhgzxcv§bqweryt123465=97-80]ou[ip\rlj'k;\\,/nm.\t `"
_US_SHIFTED_CHARACTERS = 'ASDFHGZXCV±BQWERYT!@#$^%+(&_*)}OU{IP\rLJ"K:|<?NM>\t ~'


def find_key_stroke(key: str, layout: Mapping[str, int]) -> KeyStroke | None:
    """Return the stroke for `key`, where `layout` maps the active layout's unshifted characters.

    A character that the layout lacks takes its US position, as macOS does for shortcuts.
    """
    if key in NAMED_KEY_STROKES:
        return NAMED_KEY_STROKES[key]
    if key in layout:
        return KeyStroke(layout[key])
    if key.lower() in layout:
        return KeyStroke(layout[key.lower()], SHIFT_FLAG)
    if key in _US_CHARACTERS:
        return KeyStroke(_US_CHARACTERS.index(key))
    if key in _US_SHIFTED_CHARACTERS:
        return KeyStroke(_US_SHIFTED_CHARACTERS.index(key), SHIFT_FLAG)
    return None


def get_modifier_flags(held_keys: Iterable[str]) -> int:
    return sum(MODIFIER_FLAGS.get(key, 0) for key in set(held_keys))


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def create_display(
    display_id: int, name: str, bounds: Bounds, scale: float, is_primary: bool
) -> Display:
    """`bounds` is in points, and `scale` is the number of pixels per point."""
    pixel_size = round(bounds.width * scale), round(bounds.height * scale)
    return Display(str(display_id), name, bounds, *pixel_size, is_primary)


class ClickCounter:
    """macOS leaves it to an event's sender to say that a click is the second of a double click."""

    def __init__(self, interval_seconds: float) -> None:
        self.count = 0
        self._interval_seconds = interval_seconds
        self._button: Button | None = None
        self._position = (0.0, 0.0)
        self._pressed_at = -math.inf

    def record_press(self, button: Button, position: tuple[float, float], now: float) -> None:
        is_repeat = (
            button == self._button
            and now - self._pressed_at <= self._interval_seconds
            and math.dist(position, self._position) <= MAX_CLICK_DISTANCE
        )
        self.count = self.count + 1 if is_repeat else 1
        self._button, self._position, self._pressed_at = button, position, now
