"""Capture through mss, for the platforms that report no change events."""

import mss
import numpy as np

from reachdeck_desktop.screen.backend import Display, Pixels, ScreenError


class PolledCapture:
    def __init__(self) -> None:
        self._mss = mss.MSS()

    def get_change_count(self) -> None:
        return None

    def capture(self, display: Display) -> Pixels:
        bounds = display.bounds
        region = {
            "left": round(bounds.x),
            "top": round(bounds.y),
            "width": round(bounds.width),
            "height": round(bounds.height),
        }
        try:
            picture = self._mss.grab(region)
        except mss.ScreenShotError as error:
            raise ScreenError("The screen can't be captured right now.") from error
        return np.frombuffer(picture.raw, np.uint8).reshape(picture.height, picture.width, 4)

    def close(self) -> None:
        self._mss.close()
