"""Pointer and keyboard input through `SendInput`, which pywin32 doesn't wrap."""

import ctypes
import sys
from ctypes import wintypes

assert sys.platform == "win32"

import pywintypes
import win32api
import win32con
import win32gui
import win32process

from reachdeck_desktop.platforms.windows import mapping
from reachdeck_desktop.screen.backend import Bounds, Button, ScreenError

INPUT_MOUSE = 0
INPUT_KEYBOARD = 1
MOUSEEVENTF_HWHEEL = 0x1000
MOUSEEVENTF_VIRTUALDESK = 0x4000
KEYEVENTF_UNICODE = 0x0004
MAPVK_VK_TO_VSC = 0

BUTTON_FLAGS: dict[tuple[Button, bool], int] = {
    ("left", True): win32con.MOUSEEVENTF_LEFTDOWN,
    ("left", False): win32con.MOUSEEVENTF_LEFTUP,
    ("middle", True): win32con.MOUSEEVENTF_MIDDLEDOWN,
    ("middle", False): win32con.MOUSEEVENTF_MIDDLEUP,
    ("right", True): win32con.MOUSEEVENTF_RIGHTDOWN,
    ("right", False): win32con.MOUSEEVENTF_RIGHTUP,
}
VIRTUAL_SCREEN_METRICS = (
    win32con.SM_XVIRTUALSCREEN,
    win32con.SM_YVIRTUALSCREEN,
    win32con.SM_CXVIRTUALSCREEN,
    win32con.SM_CYVIRTUALSCREEN,
)


class MouseInput(ctypes.Structure):
    _fields_ = (
        ("dx", wintypes.LONG),
        ("dy", wintypes.LONG),
        ("mouseData", wintypes.LONG),
        ("dwFlags", wintypes.DWORD),
        ("time", wintypes.DWORD),
        ("dwExtraInfo", ctypes.c_size_t),
    )


class KeyboardInput(ctypes.Structure):
    _fields_ = (
        ("wVk", wintypes.WORD),
        ("wScan", wintypes.WORD),
        ("dwFlags", wintypes.DWORD),
        ("time", wintypes.DWORD),
        ("dwExtraInfo", ctypes.c_size_t),
    )


class InputData(ctypes.Union):
    _fields_ = (("mi", MouseInput), ("ki", KeyboardInput))


class Input(ctypes.Structure):
    _fields_ = (("type", wintypes.DWORD), ("data", InputData))


user32 = ctypes.WinDLL("user32", use_last_error=True)
user32.SendInput.argtypes = (wintypes.UINT, ctypes.POINTER(Input), ctypes.c_int)
user32.SendInput.restype = wintypes.UINT
user32.VkKeyScanExW.argtypes = (wintypes.WORD, wintypes.HKL)
user32.VkKeyScanExW.restype = wintypes.SHORT


class WindowsPointer:
    def get_position(self) -> tuple[float, float] | None:
        try:
            return win32gui.GetCursorPos()
        except pywintypes.error:
            return None

    def get_shape(self) -> None:
        return None


class WindowsInput:
    def __init__(self) -> None:
        # Each held key, with the strokes that were pressed for it.
        self._held_keys: dict[str, list[mapping.KeyStroke]] = {}

    def move_pointer(self, x: float, y: float) -> None:
        desktop = Bounds(*map(win32api.GetSystemMetrics, VIRTUAL_SCREEN_METRICS))
        flags = win32con.MOUSEEVENTF_MOVE | win32con.MOUSEEVENTF_ABSOLUTE | MOUSEEVENTF_VIRTUALDESK
        _send_inputs([_create_mouse_input(flags, point=mapping.normalize_point(x, y, desktop))])

    def set_button(self, button: Button, is_down: bool) -> None:
        # The flags name physical buttons, which a left-handed user has swapped.
        if button != "middle" and win32api.GetSystemMetrics(win32con.SM_SWAPBUTTON):
            button = "right" if button == "left" else "left"
        _send_inputs([_create_mouse_input(BUTTON_FLAGS[button, is_down])])

    def scroll(self, step_count_x: int, step_count_y: int) -> None:
        # A positive turn of the vertical wheel reveals content above.
        turns = {MOUSEEVENTF_HWHEEL: step_count_x, win32con.MOUSEEVENTF_WHEEL: -step_count_y}
        for flags, step_count in turns.items():
            if step_count:
                _send_inputs(
                    [_create_mouse_input(flags, wheel_delta=step_count * win32con.WHEEL_DELTA)]
                )

    def set_key(self, key: str, is_down: bool) -> None:
        if is_down:
            stroke = _find_key_stroke(key)
            missing = [name for name in stroke.modifiers if name not in self._held_keys]
            strokes = [*(mapping.NAMED_KEY_STROKES[name] for name in missing), stroke]
            self._held_keys[key] = strokes
        else:
            strokes = self._held_keys.pop(key, [])[::-1]
        _send_inputs([_create_stroke_input(stroke, is_down) for stroke in strokes])

    def type_text(self, text: str) -> None:
        _send_inputs(
            [
                _create_key_input(0, unit, KEYEVENTF_UNICODE, is_down)
                for unit in mapping.split_utf16_units(text)
                for is_down in (True, False)
            ]
        )


def _find_key_stroke(key: str) -> mapping.KeyStroke:
    if key in mapping.NAMED_KEY_STROKES:
        return mapping.NAMED_KEY_STROKES[key]
    # Each application has its own layout.
    thread_id, _ = win32process.GetWindowThreadProcessId(win32gui.GetForegroundWindow())
    first_unit = mapping.split_utf16_units(key)[0]
    scan_result = user32.VkKeyScanExW(first_unit, win32api.GetKeyboardLayout(thread_id))
    stroke = mapping.decode_key_scan(key, scan_result)
    if stroke is None:
        raise ScreenError(f"The computer's keyboard has no {key} key.")
    return stroke


def _create_mouse_input(flags: int, point: tuple[int, int] = (0, 0), wheel_delta: int = 0) -> Input:
    return Input(INPUT_MOUSE, InputData(mi=MouseInput(*point, wheel_delta, flags)))


def _create_stroke_input(stroke: mapping.KeyStroke, is_down: bool) -> Input:
    scan_code = user32.MapVirtualKeyW(stroke.virtual_key, MAPVK_VK_TO_VSC)
    flags = win32con.KEYEVENTF_EXTENDEDKEY if stroke.is_extended else 0
    return _create_key_input(stroke.virtual_key, scan_code, flags, is_down)


def _create_key_input(virtual_key: int, scan_code: int, flags: int, is_down: bool) -> Input:
    flags |= 0 if is_down else win32con.KEYEVENTF_KEYUP
    return Input(INPUT_KEYBOARD, InputData(ki=KeyboardInput(virtual_key, scan_code, flags)))


def _send_inputs(inputs: list[Input]) -> None:
    array = (Input * len(inputs))(*inputs)
    if user32.SendInput(len(inputs), array, ctypes.sizeof(Input)) != len(inputs):
        raise ScreenError("Windows blocked the input. The computer may be locked.")
