"""Pointer and keyboard input through the RemoteDesktop portal."""

from reachdeck_desktop.platforms.wayland.mapping import locate_point
from reachdeck_desktop.platforms.wayland.session import PortalSession
from reachdeck_desktop.platforms.x11.keymap import get_keysym
from reachdeck_desktop.screen.backend import Button, CaptureSource

# Linux evdev codes.
BUTTON_CODES: dict[Button, int] = {"left": 0x110, "right": 0x111, "middle": 0x112}
VERTICAL_AXIS = 0
HORIZONTAL_AXIS = 1


class WaylandInput:
    def __init__(self, session: PortalSession, capture: CaptureSource, is_gnome: bool) -> None:
        self._session = session
        self._capture = capture
        self._is_gnome = is_gnome

    def move_pointer(self, x: float, y: float) -> None:
        index, *point = locate_point(self._capture.list_displays(), x, y)
        node_id = self._session.streams[index].node_id
        self._session.send_input("NotifyPointerMotionAbsolute", "udd", node_id, *point)

    def set_button(self, button: Button, is_down: bool) -> None:
        self._session.send_input("NotifyPointerButton", "iu", BUTTON_CODES[button], int(is_down))

    def scroll(self, step_count_x: int, step_count_y: int) -> None:
        for axis, step_count in ((HORIZONTAL_AXIS, step_count_x), (VERTICAL_AXIS, step_count_y)):
            if step_count:
                self._session.send_input("NotifyPointerAxisDiscrete", "ui", axis, step_count)

    def set_key(self, key: str, is_down: bool) -> None:
        self._session.send_input("NotifyKeyboardKeysym", "iu", get_keysym(key), int(is_down))

    def type_text(self, text: str) -> None:
        for character in text:
            if self._is_gnome and not character.isascii():
                self._type_code_point(ord(character))
            else:
                self._press_keys(character)

    def _type_code_point(self, code_point: int) -> None:
        """GNOME drops a keysym that the layout lacks, but its input method takes Ctrl+Shift+U."""
        self._press_keys("Control", "Shift", "U")
        for digit in f"{code_point:x} ":
            self._press_keys(digit)

    def _press_keys(self, *keys: str) -> None:
        for key in keys:
            self.set_key(key, True)
        for key in reversed(keys):
            self.set_key(key, False)
