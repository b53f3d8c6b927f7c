"""The screen of a computer without a display."""

from typing import NoReturn

from reachdeck_desktop.screen.backend import ScreenError, ScreenSupport

NO_DISPLAY_REASON = (
    "This computer has no display. If it has a desktop, start `reachdeck serve` inside it."
)


def check_screen_support() -> ScreenSupport:
    return ScreenSupport(NO_DISPLAY_REASON, NO_DISPLAY_REASON)


def create_backend() -> NoReturn:
    raise ScreenError(NO_DISPLAY_REASON)
