"""Sends one viewer its frames, the pointer and the display list."""

import asyncio
import contextlib
import time
from collections.abc import Callable
from uuid import UUID

from pydantic import BaseModel

from reachdeck_desktop.connection.window import CreditWindow
from reachdeck_desktop.generated.models import (
    ScreenConfiguration,
    ScreenDisplayList,
    ScreenFrame,
    ScreenPointerPosition,
)
from reachdeck_desktop.screen import messages
from reachdeck_desktop.screen.backend import Display
from reachdeck_desktop.screen.encoder import EncodedFrame, FrameEncoder
from reachdeck_desktop.screen.geometry import Rect
from reachdeck_desktop.screen.quality import PROFILES, Profile, QualityRate
from reachdeck_desktop.screen.source import Capture, ScreenSource
from reachdeck_desktop.screen.view import create_view

# A viewer that is this far behind is busy drawing, and more frames would only add to its lag.
MAX_OVERDUE_SECONDS = 0.08
# A change after a pause, such as a new page, may occupy the link this long.
MAX_FRAME_SECONDS = 0.1
# Timers fire late, so the frame interval is shortened to reach the profile's frame rate.
FRAME_INTERVAL_FACTOR = 0.85
# The approximate size of a frame's JSON, and of each image or layer in it.
FRAME_OVERHEAD_BYTES = 300
ENTRY_OVERHEAD_BYTES = 120


class FrameSender:
    """Captures only when it has credit, so a slow viewer skips pictures instead of queueing."""

    def __init__(
        self,
        source: ScreenSource,
        window: CreditWindow,
        emit: Callable[[str, BaseModel], None],
        configuration: ScreenConfiguration,
    ) -> None:
        # The last input that was applied.
        self.input_sequence = 0
        self._source = source
        self._window = window
        self._emit = emit
        self._configuration = configuration
        self._encoder = FrameEncoder()
        self._quality_rate = QualityRate()
        self._wakeup = asyncio.Event()
        self._needs_refresh = False
        self._sequence = 0
        self._changed_at = 0.0
        self._sent_displays = source.displays
        self._sent_position: tuple[float, float] | None = None
        self._sent_shape_id: int | None = None

    @property
    def display(self) -> Display:
        return self._source.get_display(self._configuration.display_id)

    @property
    def _stream_id(self) -> UUID:
        return self._configuration.stream_id

    def configure(self, configuration: ScreenConfiguration) -> None:
        previous, self._configuration = self._configuration, configuration
        if previous.quality != configuration.quality:
            self._needs_refresh = True
        self._handle_source_change()

    def request_refresh(self) -> None:
        self._needs_refresh = True
        self._wakeup.set()

    async def run(self) -> None:
        """Send until cancelled, or until the source fails with a `ScreenError`."""
        self._source.listeners.add(self._handle_source_change)
        try:
            self._handle_source_change()
            while self._source.error is None:
                await self._send_next_frame()
            raise self._source.error
        finally:
            self._source.listeners.discard(self._handle_source_change)

    async def _send_next_frame(self) -> None:
        await self._wait_for_credit()
        self._wakeup.clear()
        started_at = time.monotonic()
        input_sequence = self.input_sequence
        capture = await self._source.capture(self._configuration.display_id)
        profile = PROFILES[self._configuration.quality]
        frame = await self._encode(capture, profile)
        if frame:
            self._send_frame(frame, capture, input_sequence)
            interval = FRAME_INTERVAL_FACTOR / profile.max_frame_rate if frame.has_changes else 0
            await asyncio.sleep(started_at + interval - time.monotonic())
        refine_at = self._encoder.refine_at
        with contextlib.suppress(TimeoutError):
            async with asyncio.timeout(refine_at and refine_at - time.monotonic()):
                await self._wakeup.wait()

    async def _wait_for_credit(self) -> None:
        await self._window.wait_for_credit()
        while self._window.overdue_seconds > MAX_OVERDUE_SECONDS:
            await self._window.wait_for_release()

    async def _encode(self, capture: Capture, profile: Profile) -> EncodedFrame | None:
        if self._needs_refresh:
            self._needs_refresh = False
            self._encoder.reset()
        height, width = capture.pixels.shape[:2]
        view = create_view(self._configuration.viewport, width, height)
        now = time.monotonic()
        seconds = max(profile.frame_seconds, min((now - self._changed_at) / 2, MAX_FRAME_SECONDS))
        rate = self._quality_rate.update(self._window.rate, now)
        byte_budget = min(rate * seconds, profile.max_frame_bytes)
        return await asyncio.to_thread(
            self._encoder.encode, capture.pixels, view, profile, byte_budget, now
        )

    def _send_frame(self, frame: EncodedFrame, capture: Capture, input_sequence: int) -> None:
        if frame.has_changes:
            self._changed_at = time.monotonic()
            self._source.record_change()
        self._sequence += 1
        height, width = capture.pixels.shape[:2]
        round_trip = self._window.smoothed_round_trip
        message = ScreenFrame(
            stream_id=self._stream_id,
            sequence=self._sequence,
            display_id=capture.display.id,
            width=width,
            height=height,
            images=[messages.describe_image(image) for image in frame.images],
            data=b"".join(image.data for image in frame.images),
            layers=[
                messages.describe_layer(layer, Rect(0, 0, width, height)) for layer in frame.layers
            ],
            input_sequence=input_sequence,
            latency_ms=None if round_trip is None else round(round_trip * 1000),
        )
        self._emit("screen:frame", message)
        entry_count = len(frame.images) + len(frame.layers)
        overhead = FRAME_OVERHEAD_BYTES + ENTRY_OVERHEAD_BYTES * entry_count
        self._window.record_sent(self._sequence, len(message.data) + overhead)

    def _handle_source_change(self) -> None:
        self._wakeup.set()
        source, stream_id = self._source, self._stream_id
        if source.displays != self._sent_displays:
            self._sent_displays = source.displays
            displays = messages.describe_displays(source.displays)
            self._emit("screen:displays", ScreenDisplayList(stream_id=stream_id, displays=displays))
        shape = source.pointer_shape
        if shape and shape.id != self._sent_shape_id:
            self._sent_shape_id = shape.id
            self._emit("screen:pointerShape", messages.describe_pointer_shape(stream_id, shape))
        desktop_position = source.pointer_position
        position = desktop_position and self.display.convert_to_pixels(*desktop_position)
        if position and position != self._sent_position:
            self._sent_position = x, y = position
            self._emit(
                "screen:pointerPosition",
                ScreenPointerPosition(
                    stream_id=stream_id, x=x, y=y, input_sequence=self.input_sequence
                ),
            )
