import sys
from collections.abc import Iterator
from contextlib import contextmanager

assert sys.platform == "win32"

import pywintypes

from reachdeck_desktop.screen.backend import ScreenError


@contextmanager
def translate_errors() -> Iterator[None]:
    """Turn pywin32's error, which is not an `OSError`, into a `ScreenError`."""
    try:
        yield
    except pywintypes.error as error:
        raise ScreenError(f"Windows refused: {error.strerror}") from error
