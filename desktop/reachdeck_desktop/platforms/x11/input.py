"""Pointer and keyboard input through XTEST."""

from collections.abc import Iterator
from contextlib import contextmanager

import xcffib.xkb
import xcffib.xproto
import xcffib.xtest

from reachdeck_desktop.platforms.x11.connection import X11Connection, translate_errors
from reachdeck_desktop.platforms.x11.keymap import Keymap, KeyStroke, get_keysym
from reachdeck_desktop.screen.backend import Button

KEY_PRESS, KEY_RELEASE, BUTTON_PRESS, BUTTON_RELEASE, MOTION_NOTIFY = range(2, 7)
BUTTON_NUMBERS: dict[Button, int] = {"left": 1, "middle": 2, "right": 3}
WHEEL_UP, WHEEL_DOWN, WHEEL_LEFT, WHEEL_RIGHT = range(4, 8)
CORE_KEYBOARD = xcffib.xkb.ID.UseCoreKbd
CAPS_LOCK = xcffib.xproto.ModMask.Lock


class X11Input:
    def __init__(self, connection: X11Connection) -> None:
        self._connection = connection
        self._keymap = Keymap(connection)
        self._held_keycodes: dict[str, int] = {}
        self._xkb = connection.xcb(xcffib.xkb.key)
        # Without XKB, the server would not let the lock state be read and set.
        self._has_xkb = connection.has_extension("XKEYBOARD") and bool(
            self._xkb.UseExtension(1, 0).reply().supported
        )

    @translate_errors()
    def move_pointer(self, x: float, y: float) -> None:
        self._send_event(MOTION_NOTIFY, 0, int(x), int(y))
        self._connection.xcb.flush()

    @translate_errors()
    def set_button(self, button: Button, is_down: bool) -> None:
        self._send_event(BUTTON_PRESS if is_down else BUTTON_RELEASE, BUTTON_NUMBERS[button])
        self._connection.xcb.flush()

    @translate_errors()
    def scroll(self, step_count_x: int, step_count_y: int) -> None:
        horizontal = [WHEEL_RIGHT if step_count_x > 0 else WHEEL_LEFT] * abs(step_count_x)
        vertical = [WHEEL_DOWN if step_count_y > 0 else WHEEL_UP] * abs(step_count_y)
        for number in horizontal + vertical:
            self._send_event(BUTTON_PRESS, number)
            self._send_event(BUTTON_RELEASE, number)
        self._connection.xcb.flush()

    @translate_errors()
    def set_key(self, key: str, is_down: bool) -> None:
        if is_down:
            with self._use_first_layout():
                stroke = self._keymap.find_stroke(get_keysym(key))
                self._held_keycodes[key] = stroke.keycode
                self._press_key(stroke)
        elif key in self._held_keycodes:
            self._send_event(KEY_RELEASE, self._held_keycodes.pop(key))
            self._connection.xcb.flush()

    @translate_errors()
    def type_text(self, text: str) -> None:
        with self._use_first_layout():
            for character in text:
                stroke = self._keymap.find_stroke(get_keysym(character))
                self._press_key(stroke)
                self._send_event(KEY_RELEASE, stroke.keycode)

    @translate_errors()
    def close(self) -> None:
        self._keymap.restore()
        self._connection.synchronize()

    def _press_key(self, stroke: KeyStroke) -> None:
        if not stroke.needs_shift or "Shift" in self._held_keycodes:
            self._send_event(KEY_PRESS, stroke.keycode)
            return
        shift = self._keymap.find_stroke(get_keysym("Shift"))
        self._send_event(KEY_PRESS, shift.keycode)
        self._send_event(KEY_PRESS, stroke.keycode)
        self._send_event(KEY_RELEASE, shift.keycode)

    @contextmanager
    def _use_first_layout(self) -> Iterator[None]:
        """Load the keymap, and suspend Caps Lock and any other layout, which would alter keys."""
        # The core keyboard has the keymap of the device that was used last. Releasing a key that
        # is not down makes that the XTEST device, and reaches no application.
        self._send_event(KEY_RELEASE, self._connection.xcb.setup.min_keycode)
        self._keymap.reload()
        state = self._xkb.GetState(CORE_KEYBOARD).reply() if self._has_xkb else None
        locks = (state.lockedMods & CAPS_LOCK, state.lockedGroup) if state else (0, 0)
        if any(locks):
            self._set_locks(0, 0)
        try:
            yield
        finally:
            if any(locks):
                self._set_locks(*locks)
            self._connection.xcb.flush()

    def _set_locks(self, caps_lock: int, group: int) -> None:
        self._xkb.LatchLockState(CORE_KEYBOARD, CAPS_LOCK, caps_lock, True, group, 0, False, 0)

    def _send_event(self, event_type: int, detail: int, x: int = 0, y: int = 0) -> None:
        xtest = self._connection.xcb(xcffib.xtest.key)
        xtest.FakeInput(event_type, detail, 0, self._connection.root, x, y, 0)
