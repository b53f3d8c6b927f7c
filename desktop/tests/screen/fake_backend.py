"""A back end without change events or pointer, which records its input."""

import time

import numpy as np

from reachdeck_desktop.screen.backend import Bounds, Display, ScreenError

# A 1920x1080 (logical) monitor with two pixels per unit, to the left of the primary one.
RETINA_DISPLAY = Display("left", "Left", Bounds(-1920, 0, 1920, 1080), 3840, 2160, False)
PRIMARY_DISPLAY = Display("main", "Main", Bounds(0, 0, 320, 200), 320, 200, True)
UNSUPPORTED_KEY = "ж"
# How long each call of `type_text` takes.
TYPING_SECONDS = 0.05


class FakeBackend:
    def __init__(self):
        self.capture_error = None
        self.brightness = 0
        self.calls = []
        self.capture = _FakeCapture(self)
        self.input = self.pointer = self.clipboard = self

    def move_pointer(self, x, y):
        self.calls.append(("move", x, y))

    def set_button(self, button, is_down):
        self.calls.append((button, is_down))

    def set_key(self, key, is_down):
        if key == UNSUPPORTED_KEY and is_down:
            raise ScreenError("The layout has no such key.")
        self.calls.append((key, is_down))

    def type_text(self, text):
        time.sleep(TYPING_SECONDS)
        self.calls.append(("text", text))

    def write_text(self, text):
        self.calls.append(("clipboard", text))

    def get_position(self):
        return None

    def get_shape(self):
        return None

    def close(self):
        self.calls.append(("close",))


class _FakeCapture:
    def __init__(self, backend):
        self._backend = backend

    def list_displays(self):
        return [RETINA_DISPLAY, PRIMARY_DISPLAY]

    def get_change_count(self):
        return None

    def capture(self, display):
        if self._backend.capture_error:
            raise ScreenError(self._backend.capture_error)
        shape = (display.pixel_height, display.pixel_width, 4)
        return np.full(shape, self._backend.brightness, np.uint8)
