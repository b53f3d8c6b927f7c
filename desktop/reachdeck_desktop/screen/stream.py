"""One viewer's stream: its frames, and the requests that it makes of the computer."""

import asyncio
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from reachdeck_desktop.connection.input_age import get_host_time_ms, is_input_stale
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.generated import models
from reachdeck_desktop.screen import messages
from reachdeck_desktop.screen.backend import Clipboard, Pixels, ScreenBackend, ScreenError
from reachdeck_desktop.screen.input_queue import InputQueue
from reachdeck_desktop.screen.jpeg import encode_screenshot
from reachdeck_desktop.screen.sender import FrameSender
from reachdeck_desktop.screen.sessions import ViewerSession
from reachdeck_desktop.screen.source import ScreenSource

logger = logging.getLogger(__name__)

T = TypeVar("T")

MAX_CLIPBOARD_LENGTH = 262_144
MAX_WINDOW_COUNT = 256


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ScreenError as error:
        raise RequestError("unavailable", error.message) from error


class ScreenStream:
    def __init__(
        self,
        context: FeatureContext,
        source: ScreenSource,
        session: ViewerSession,
        request: models.ScreenOpen,
    ) -> None:
        self.source = source
        self._context = context
        self._session = session
        self._request = request
        self._input = InputQueue(source, self._acknowledge_input)
        self._has_stale_input = False
        self._window = context.budgets.open_window(request.origin and request.origin.device_id)
        configuration = models.ScreenConfiguration(
            stream_id=request.stream_id,
            viewport=request.viewport,
            quality=request.quality,
            display_id=source.get_display(request.display_id).id,
        )
        self._sender = FrameSender(source, self._window, context.connection.emit, configuration)
        self._sender.input_sequence = session.input_sequence
        self._task = asyncio.create_task(self._send_frames())

    def describe(self) -> models.ScreenOpened:
        return models.ScreenOpened(
            displays=messages.describe_displays(self.source.displays),
            display_id=self._sender.display.id,
            input_sequence=self._session.input_sequence,
            host_time_ms=get_host_time_ms(),
            was_input_interrupted=self._session.was_input_interrupted,
        )

    async def close(self) -> None:
        self._task.cancel()
        self._window.close()
        if await self._input.close():
            self._session.was_input_interrupted = True

    def acknowledge(self, payload: models.ScreenAck) -> None:
        self._window.acknowledge(payload.sequence)

    async def refresh(self, _payload: models.ScreenRefresh) -> None:
        self._sender.request_refresh()

    async def configure(self, payload: models.ScreenConfiguration) -> None:
        self._sender.configure(payload)

    async def handle_input(self, payload: models.ScreenInput) -> None:
        if self._request.mode != "control":
            self._input.add_batch(payload, self._sender.display, "view_only")
        elif payload.sequence > self._session.input_sequence:
            self._queue_input(payload)
        else:
            self._acknowledge_input(
                models.ScreenInputAck(stream_id=payload.stream_id, sequence=payload.sequence)
            )

    async def wait_for_input(self) -> None:
        """Wait for the input so far. A request that overtook it could change its effect."""
        await self._input.wait_until_empty()

    async def take_screenshot(self, _payload: models.ScreenCaptureRequest) -> models.ScreenCapture:
        display = self._sender.display
        pixels: Pixels = await self._call(lambda backend: backend.capture.capture(display))
        return models.ScreenCapture(data=await asyncio.to_thread(encode_screenshot, pixels))

    async def list_windows(self, _payload: models.ScreenWindowsRequest) -> models.ScreenWindowList:
        return models.ScreenWindowList(windows=await self._describe_windows())

    async def raise_window(self, payload: models.ScreenRaiseWindow) -> models.ScreenWindow:
        self._require_control()
        await self.wait_for_input()
        for window in await self._describe_windows():
            if window.id == payload.window_id:
                await self._call(lambda backend: backend.windows.raise_window(payload.window_id))
                self.source.record_input()
                return window.model_copy(update={"is_minimized": False})
        raise RequestError("not_found", "That window has closed.")

    async def read_clipboard(
        self, _payload: models.ScreenClipboardRequest
    ) -> models.ScreenClipboard:
        self._require_control()
        await self.wait_for_input()
        text = await self._call_clipboard(lambda clipboard: clipboard.read_text())
        if len(text) > MAX_CLIPBOARD_LENGTH:
            raise RequestError("limit_exceeded", "The computer's clipboard holds too much text.")
        self._context.log_access(self._request.origin, "screen.read_clipboard")
        return models.ScreenClipboard(text=text)

    async def write_clipboard(self, payload: models.ScreenClipboardWrite) -> None:
        self._require_control()
        await self.wait_for_input()
        await self._call_clipboard(lambda clipboard: clipboard.write_text(payload.text))
        self._context.log_access(self._request.origin, "screen.write_clipboard")

    def _require_control(self) -> None:
        if self._request.mode != "control":
            raise RequestError("view_only", "This session is view-only.")

    async def _call(self, function: Callable[[ScreenBackend], T]) -> T:
        with _translate_errors():
            return await self.source.call(function)

    async def _call_clipboard(self, function: Callable[[Clipboard], T]) -> T:
        with _translate_errors():
            return await self.source.call_clipboard(function)

    async def _describe_windows(self) -> list[models.ScreenWindow]:
        windows = await self._call(lambda backend: backend.windows.list_windows())
        displays = self.source.displays
        return [messages.describe_window(window, displays) for window in windows[:MAX_WINDOW_COUNT]]

    def _queue_input(self, payload: models.ScreenInput) -> None:
        if payload.sent_at_ms is not None and is_input_stale(payload.sent_at_ms):
            self._has_stale_input = True
        if self._has_stale_input:
            # Later input is refused too, since the rest of a command is no safer. It does not
            # count as handled, so a viewer that misses the refusal still reports it as dropped.
            self._input.add_batch(payload, self._sender.display, "input_expired")
        else:
            self._session.input_sequence = payload.sequence
            self._input.add_batch(payload, self._sender.display, None)

    def _acknowledge_input(self, acknowledgement: models.ScreenInputAck) -> None:
        self._sender.input_sequence = max(self._sender.input_sequence, acknowledgement.sequence)
        self._context.connection.emit("screen:inputAck", acknowledgement)

    async def _send_frames(self) -> None:
        try:
            await self._sender.run()
        except ScreenError as error:
            self._fail("capture_failed", error.message)
        except Exception:
            logger.exception("Sending frames failed")
            self._fail("internal_error", "The computer couldn't send its screen.")

    def _fail(self, code: str, message: str) -> None:
        connection, stream_id = self._context.connection, self._request.stream_id
        failure = models.ScreenFailure(stream_id=stream_id, code=code, message=message)
        connection.emit("screen:failure", failure)
        connection.close_stream(stream_id, "failed", message)
