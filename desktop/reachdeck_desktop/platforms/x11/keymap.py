"""Finds the keycode that produces a keysym, and borrows a spare keycode if none does."""

import time
from dataclasses import dataclass

from xcffib import keysymdef

from reachdeck_desktop.platforms.x11.connection import X11Connection
from reachdeck_desktop.screen.backend import ScreenError

NO_SYMBOL = 0
UNICODE_KEYSYM_BASE = 0x0100_0000
# An application looks a keycode up when it reads the event, so the mapping must outlast that.
MIN_BORROW_SECONDS = 0.25

NAMED_KEYSYMS: dict[str, int] = {
    "Control": keysymdef.XK_Control_L,
    "Alt": keysymdef.XK_Alt_L,
    "Shift": keysymdef.XK_Shift_L,
    "Meta": keysymdef.XK_Super_L,
    "Escape": keysymdef.XK_Escape,
    "Tab": keysymdef.XK_Tab,
    "Enter": keysymdef.XK_Return,
    "Backspace": keysymdef.XK_BackSpace,
    "Delete": keysymdef.XK_Delete,
    "Insert": keysymdef.XK_Insert,
    "PrintScreen": keysymdef.XK_Print,
    "ContextMenu": keysymdef.XK_Menu,
    "Home": keysymdef.XK_Home,
    "End": keysymdef.XK_End,
    "PageUp": keysymdef.XK_Page_Up,
    "PageDown": keysymdef.XK_Page_Down,
    "ArrowLeft": keysymdef.XK_Left,
    "ArrowRight": keysymdef.XK_Right,
    "ArrowUp": keysymdef.XK_Up,
    "ArrowDown": keysymdef.XK_Down,
    **{f"F{index + 1}": keysymdef.XK_F1 + index for index in range(12)},
}


def get_keysym(key: str) -> int:
    """Return the keysym of a named key or of one character."""
    if key in NAMED_KEYSYMS:
        return NAMED_KEYSYMS[key]
    code_point = ord(key)
    return code_point if code_point <= 0xFF else UNICODE_KEYSYM_BASE + code_point


@dataclass(frozen=True, slots=True)
class KeyStroke:
    keycode: int
    needs_shift: bool = False


class Keymap:
    """The first two levels of the keyboard's first layout."""

    def __init__(self, connection: X11Connection) -> None:
        self._connection = connection
        self._mapping = b""
        self._strokes: dict[int, KeyStroke] = {}
        self._free_keycodes: list[int] = []
        # Maps each borrowed keycode to its keysym and last use, least recently used first.
        self._borrowed: dict[int, tuple[int, float]] = {}

    def reload(self) -> None:
        setup = self._connection.xcb.setup
        keycodes = range(setup.min_keycode, setup.max_keycode + 1)
        reply = self._connection.core.GetKeyboardMapping(keycodes[0], len(keycodes)).reply()
        if reply.keysyms.buf() == self._mapping:
            return
        self._mapping = reply.keysyms.buf()
        width = reply.keysyms_per_keycode
        rows = {code: reply.keysyms[i * width : (i + 1) * width] for i, code in enumerate(keycodes)}
        self._strokes = {}
        for level in range(min(width, 2)):
            for keycode, row in rows.items():
                self._strokes.setdefault(row[level], KeyStroke(keycode, needs_shift=level == 1))
        # Toolkits treat the lowest keycode as "no key".
        self._free_keycodes = [code for code in keycodes[1:] if not any(rows[code])]
        # A change of layout takes borrowed keycodes back.
        self._borrowed = {
            keycode: entry
            for keycode, entry in self._borrowed.items()
            if rows[keycode][0] == entry[0]
        }

    def find_stroke(self, keysym: int) -> KeyStroke:
        stroke = self._strokes.get(keysym) or self._borrow_keycode(keysym)
        if self._borrowed.pop(stroke.keycode, None):
            self._borrowed[stroke.keycode] = (keysym, time.monotonic())
        return stroke

    def restore(self) -> None:
        """Return every borrowed keycode."""
        if self._borrowed:
            self.reload()
        while self._borrowed:
            self._map_keycode(self._reclaim_keycode(), NO_SYMBOL)

    def _borrow_keycode(self, keysym: int) -> KeyStroke:
        if not self._free_keycodes and not self._borrowed:
            raise ScreenError("The computer's keyboard layout has no room for this character.")
        keycode = self._free_keycodes.pop() if self._free_keycodes else self._reclaim_keycode()
        self._map_keycode(keycode, keysym)
        self._borrowed[keycode] = (keysym, time.monotonic())
        self._strokes[keysym] = KeyStroke(keycode)
        return self._strokes[keysym]

    def _reclaim_keycode(self) -> int:
        keycode = next(iter(self._borrowed))
        keysym, used_at = self._borrowed.pop(keycode)
        self._strokes.pop(keysym, None)
        self._connection.synchronize()
        time.sleep(max(used_at + MIN_BORROW_SECONDS - time.monotonic(), 0))
        return keycode

    def _map_keycode(self, keycode: int, keysym: int) -> None:
        self._mapping = b""
        # With one keysym only, the server would put a letter's lower case on the first level.
        self._connection.core.ChangeKeyboardMapping(1, keycode, 2, [keysym, keysym])
