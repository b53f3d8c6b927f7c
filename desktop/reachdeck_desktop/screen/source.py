"""The platform back end as all viewers share it: one thread, one poll, one capture per change."""

import asyncio
import contextlib
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import TypeVar

from reachdeck_desktop.screen.backend import (
    Clipboard,
    Display,
    Pixels,
    PointerShape,
    ScreenBackend,
    ScreenError,
)

logger = logging.getLogger(__name__)

T = TypeVar("T")

# The picture is polled fast while an input's effect is awaited, and slowly once it is still.
INPUT_POLL_SECONDS = 0.001
INPUT_PERIOD_SECONDS = 0.05
ACTIVE_POLL_SECONDS = 0.006
ACTIVE_PERIOD_SECONDS = 0.5
IDLE_POLL_SECONDS = 0.1
# Without change events, each poll costs a capture and a comparison.
ACTIVE_CAPTURE_SECONDS = 1 / 60
IDLE_CAPTURE_SECONDS = 0.3
POINTER_POLL_SECONDS = 0.05
DISPLAY_POLL_SECONDS = 1.0


@dataclass(frozen=True, slots=True)
class Capture:
    """`pixels` is the same object for as long as the platform reports no change."""

    display: Display
    pixels: Pixels
    change_count: int


class ScreenSource:
    def __init__(self, create_backend: Callable[[], ScreenBackend]) -> None:
        self.displays: list[Display] = []
        self.pointer_position: tuple[float, float] | None = None
        self.pointer_shape: PointerShape | None = None
        # Set when polling has failed, which ends every stream.
        self.error: ScreenError | None = None
        # Called when the picture or any attribute above may have changed.
        self.listeners: set[Callable[[], None]] = set()
        self._create_backend = create_backend
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="screen")
        self._captures: dict[str, Capture] = {}
        self._change_count = 0
        self._has_change_events = True
        self._polled_state: object = None
        self._input_at = self._changed_at = self._pointer_polled_at = self._displays_polled_at = 0.0
        self._input_applied = asyncio.Event()

    async def open(self) -> None:
        loop = asyncio.get_running_loop()
        try:
            self._backend = await loop.run_in_executor(self._executor, self._create_backend)
        except BaseException:
            self._executor.shutdown(wait=False)
            raise
        self._poll_task = asyncio.create_task(self._poll_repeatedly())
        try:
            await self.call(self._poll)
        except BaseException:
            await self.close()
            raise

    async def close(self) -> None:
        self._poll_task.cancel()
        await self.call(lambda backend: backend.close())
        self._executor.shutdown(wait=False)

    async def call(self, function: Callable[[ScreenBackend], T]) -> T:
        """Run `function` on the back end's thread."""
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, function, self._backend)

    async def call_clipboard(self, function: Callable[[Clipboard], T]) -> T:
        """Run `function` on another thread, since the clipboard's owner can be slow to answer."""
        return await asyncio.to_thread(function, self._backend.clipboard)

    def get_display(self, display_id: str | None) -> Display:
        """Return the display `display_id`, or the primary one if there is no such display."""
        return max(
            self.displays, key=lambda display: (display.id == display_id, display.is_primary)
        )

    async def capture(self, display_id: str) -> Capture:
        return await self.call(lambda backend: self._capture(backend, display_id))

    def record_input(self) -> None:
        """Poll at once. The pointer's position from before the input is no longer reported."""
        self.pointer_position = None
        self._input_at = time.monotonic()
        self._input_applied.set()

    def record_change(self) -> None:
        self._changed_at = time.monotonic()

    def _capture(self, backend: ScreenBackend, display_id: str) -> Capture:
        reported_count = backend.capture.get_change_count()
        change_count = self._change_count if reported_count is None else reported_count
        display = self.get_display(display_id)
        capture = self._captures.get(display.id)
        if capture and (capture.display, capture.change_count) == (display, change_count):
            return capture
        try:
            pixels = backend.capture.capture(display)
        except ScreenError:
            # The resolution may have changed since the last poll.
            self._update_displays(backend)
            display = self.get_display(display_id)
            pixels = backend.capture.capture(display)
        self._captures[display.id] = Capture(display, pixels, change_count)
        return self._captures[display.id]

    async def _poll_repeatedly(self) -> None:
        while self.error is None:
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout(self._get_poll_interval()):
                    await self._input_applied.wait()
            self._input_applied.clear()
            try:
                if not await self.call(self._poll):
                    continue
            except ScreenError as error:
                self.error = error
            except Exception:
                logger.exception("Polling the screen failed")
                self.error = ScreenError("The computer's screen can't be captured.")
            for listener in self.listeners:
                listener()

    def _get_poll_interval(self) -> float:
        now = time.monotonic()
        is_active = now - max(self._input_at, self._changed_at) < ACTIVE_PERIOD_SECONDS
        if not self._has_change_events:
            return ACTIVE_CAPTURE_SECONDS if is_active else IDLE_CAPTURE_SECONDS
        if now - self._input_at < INPUT_PERIOD_SECONDS and self._changed_at < self._input_at:
            return INPUT_POLL_SECONDS
        return ACTIVE_POLL_SECONDS if is_active else IDLE_POLL_SECONDS

    def _poll(self, backend: ScreenBackend) -> bool:
        """Update the shared state, and tell whether any of it changed."""
        now = time.monotonic()
        if now - self._displays_polled_at >= DISPLAY_POLL_SECONDS:
            self._update_displays(backend)
        if now - self._pointer_polled_at >= POINTER_POLL_SECONDS:
            self._pointer_polled_at = now
            self.pointer_position = backend.pointer.get_position()
            self.pointer_shape = backend.pointer.get_shape()
        count = backend.capture.get_change_count()
        self._has_change_events = count is not None
        self._change_count = self._change_count + 1 if count is None else count
        shape_id = self.pointer_shape and self.pointer_shape.id
        state = self._change_count, self.displays, self.pointer_position, shape_id
        previous_state, self._polled_state = self._polled_state, state
        return state != previous_state

    def _update_displays(self, backend: ScreenBackend) -> None:
        self._displays_polled_at = time.monotonic()
        displays = backend.capture.list_displays()
        if displays != self.displays:
            self.displays = displays
            self._captures.clear()
