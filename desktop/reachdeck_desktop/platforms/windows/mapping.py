"""Key and coordinate rules of Windows. It makes no system call, so it is tested anywhere."""

import struct
from collections.abc import Mapping
from dataclasses import dataclass

from reachdeck_desktop.screen.backend import Bounds

ABSOLUTE_RANGE = 65536
NO_KEY = -1


@dataclass(frozen=True, slots=True)
class KeyStroke:
    virtual_key: int
    # Without this flag, an arrow or navigation key is read as the keypad's.
    is_extended: bool = False
    modifiers: tuple[str, ...] = ()


NAMED_KEY_STROKES = {
    "Backspace": KeyStroke(0x08),
    "Tab": KeyStroke(0x09),
    "Enter": KeyStroke(0x0D),
    "Escape": KeyStroke(0x1B),
    "PageUp": KeyStroke(0x21, is_extended=True),
    "PageDown": KeyStroke(0x22, is_extended=True),
    "End": KeyStroke(0x23, is_extended=True),
    "Home": KeyStroke(0x24, is_extended=True),
    "ArrowLeft": KeyStroke(0x25, is_extended=True),
    "ArrowUp": KeyStroke(0x26, is_extended=True),
    "ArrowRight": KeyStroke(0x27, is_extended=True),
    "ArrowDown": KeyStroke(0x28, is_extended=True),
    "PrintScreen": KeyStroke(0x2C, is_extended=True),
    "Insert": KeyStroke(0x2D, is_extended=True),
    "Delete": KeyStroke(0x2E, is_extended=True),
    "Meta": KeyStroke(0x5B, is_extended=True),
    "ContextMenu": KeyStroke(0x5D, is_extended=True),
    "Shift": KeyStroke(0xA0),
    "Control": KeyStroke(0xA2),
    "Alt": KeyStroke(0xA4),
    **{f"F{index + 1}": KeyStroke(0x70 + index) for index in range(12)},
}
SCAN_MODIFIER_BITS = {"Shift": 0x100, "Control": 0x200, "Alt": 0x400}


def decode_key_scan(character: str, scan_result: int) -> KeyStroke | None:
    """Return the stroke for `character`, given what `VkKeyScanExW` returned for it."""
    if scan_result != NO_KEY:
        modifiers = tuple(name for name, bit in SCAN_MODIFIER_BITS.items() if scan_result & bit)
        return KeyStroke(scan_result & 0xFF, modifiers=modifiers)
    # A non-Latin layout types no Latin letter, but keeps their virtual keys for shortcuts.
    if character.isascii() and character.isalnum():
        return KeyStroke(ord(character.upper()))
    return None


def split_utf16_units(text: str) -> list[int]:
    return [unit for (unit,) in struct.iter_unpack("<H", text.encode("utf-16-le"))]


def normalize_point(x: float, y: float, desktop: Bounds) -> tuple[int, int]:
    """Convert to the 0 to 65535 range of `SendInput`, aiming at the centre of the pixel."""
    return (
        int((round(x) - desktop.x + 0.5) * ABSOLUTE_RANGE / desktop.width),
        int((round(y) - desktop.y + 0.5) * ABSOLUTE_RANGE / desktop.height),
    )


def convert_rectangle(left: int, top: int, right: int, bottom: int) -> Bounds:
    return Bounds(left, top, right - left, bottom - top)


def format_environment_block(environment: Mapping[str, str]) -> str:
    """`CreateProcessW` needs the variables sorted by name, and a final empty one."""
    names = sorted(environment, key=str.upper)
    return "".join(f"{name}={environment[name]}\0" for name in names) + "\0"
