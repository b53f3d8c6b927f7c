"""Holds a response back by the receiver's reports, so that TCP doesn't fill the link's queue."""

import asyncio
import time
from contextlib import suppress

from reachdeck_hub.files.window import DelayWindow

# What a paced download adds to the round trip of the receiver's terminals and screens.
RECEIVER_QUEUE_DELAY_SECONDS = 0.02
# A receiver that wants pacing reports twice a second, also when nothing has arrived.
REPORT_TIMEOUT_SECONDS = 2


class Pacer:
    """Pacing begins with a report, and ends when the reports stop."""

    def __init__(self, offset: int) -> None:
        self._sent_offset = offset
        self._window: DelayWindow | None = None
        self._reported_at = 0.0
        self._report_event = asyncio.Event()

    def record_report(self, offset: int) -> None:
        self._reported_at = time.monotonic()
        if self._window is None:
            self._window = DelayWindow(min(offset, self._sent_offset), RECEIVER_QUEUE_DELAY_SECONDS)
            self._window.sent_offset = self._sent_offset
        self._window.acknowledge(offset, self._reported_at)
        self._report_event.set()

    async def reserve(self, max_size: int) -> int:
        """Waits for room, and returns how many bytes, up to `max_size`, to send now."""
        size = max_size
        while window := self._window:
            timeout = self._reported_at + REPORT_TIMEOUT_SECONDS - time.monotonic()
            if timeout <= 0:
                self._window = None
            elif window.available_size > 0:
                size = min(max_size, window.available_size, window.chunk_size)
                window.record_sent(size, time.monotonic())
                break
            else:
                await self._wait_for_report(timeout)
        self._sent_offset += size
        return size

    async def _wait_for_report(self, timeout: float) -> None:
        self._report_event.clear()
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout):
                await self._report_event.wait()
