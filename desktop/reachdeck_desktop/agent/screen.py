"""The primary display, as the screen tools of one job see it."""

import asyncio
import contextlib
import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

import cv2
import numpy as np

from reachdeck_desktop.screen.backend import Display, ScreenBackend
from reachdeck_desktop.screen.jpeg import encode_jpeg

# Vision models shrink larger pictures, and then report coordinates at an unknown scale.
_MAX_SCREENSHOT_SIDE = 1280
_JPEG_QUALITY = 75
# Lets applications read the keys before the keymap is restored, and redraw before a screenshot.
_INPUT_SETTLE_SECONDS = 0.4

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Screenshot:
    jpeg: bytes
    width: int
    height: int
    display: Display


class AgentScreen:
    def __init__(self, create_backend: Callable[[], ScreenBackend]) -> None:
        self._create_backend = create_backend
        self.last_screenshot: Screenshot | None = None

    async def take_screenshot(self) -> Screenshot:
        self.last_screenshot = await self._use_backend(_capture_screenshot)
        return self.last_screenshot

    async def send_input(self, operate: Callable[[ScreenBackend], None]) -> None:
        def operate_and_wait(backend: ScreenBackend) -> None:
            operate(backend)
            time.sleep(_INPUT_SETTLE_SECONDS)

        await self._use_backend(operate_and_wait)

    async def _use_backend(self, operate: Callable[[ScreenBackend], ResultT]) -> ResultT:
        def run() -> ResultT:
            with contextlib.closing(self._create_backend()) as backend:
                return operate(backend)

        return await asyncio.to_thread(run)


def _capture_screenshot(backend: ScreenBackend) -> Screenshot:
    display = max(backend.capture.list_displays(), key=lambda display: display.is_primary)
    scale = min(1, _MAX_SCREENSHOT_SIDE / max(display.pixel_width, display.pixel_height))
    width, height = round(display.pixel_width * scale), round(display.pixel_height * scale)
    pixels = backend.capture.capture(display)
    scaled = np.asarray(cv2.resize(pixels, (width, height), interpolation=cv2.INTER_AREA), np.uint8)
    jpeg = encode_jpeg(scaled, _JPEG_QUALITY)
    return Screenshot(jpeg, width, height, display)
