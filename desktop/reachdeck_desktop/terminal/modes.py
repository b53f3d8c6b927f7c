"""Follows the terminal modes that output sets, without emulating a screen."""

import re

MODE_SEQUENCE = re.compile(rb"\x1b(?:\[\?([0-9;]{1,64})([hl])|([=>c]))")
CURSOR_KEYS, AUTOWRAP, CURSOR_VISIBLE, SGR_MOUSE, BRACKETED_PASTE = 1, 7, 25, 1006, 2004
MOUSE_TRACKING_MODES = (9, 1000, 1002, 1003)
ALTERNATE_SCREEN_MODES = (47, 1047, 1049)
# The modes of one group replace each other.
MODE_GROUPS: dict[int, str] = {
    CURSOR_KEYS: "cursor_keys",
    AUTOWRAP: "autowrap",
    CURSOR_VISIBLE: "cursor_visible",
    SGR_MOUSE: "sgr_mouse",
    BRACKETED_PASTE: "bracketed_paste",
    **dict.fromkeys(MOUSE_TRACKING_MODES, "mouse_tracking"),
    **dict.fromkeys(ALTERNATE_SCREEN_MODES, "alternate_screen"),
}
MODES_SET_BY_DEFAULT = (AUTOWRAP, CURSOR_VISIBLE)


class ModeTracker:
    def __init__(self) -> None:
        self._sequences: dict[str, str] = {}

    def scan_output(self, output: bytes) -> None:
        """Follow `output`, which must not start or end inside a mode sequence."""
        for parameters, action, command in MODE_SEQUENCE.findall(output):
            if command == b"c":
                self._sequences.clear()
            elif command:
                self._sequences["keypad"] = "\x1b=" if command == b"=" else ""
            else:
                for mode in map(int, filter(None, parameters.split(b";"))):
                    self._set_mode(mode, action.decode())

    def get_sequences(self) -> str:
        """Return the sequences that take a terminal from its defaults to the tracked modes."""
        return "".join(self._sequences.values())

    def get_reset_sequences(self) -> str:
        """Return the sequences that take a terminal from the tracked modes to its defaults."""
        return self.get_sequences().translate(str.maketrans("hl=", "lh>"))

    def _set_mode(self, mode: int, action: str) -> None:
        if mode in MODE_GROUPS:
            is_default = (action == "h") == (mode in MODES_SET_BY_DEFAULT)
            self._sequences[MODE_GROUPS[mode]] = "" if is_default else f"\x1b[?{mode}{action}"
