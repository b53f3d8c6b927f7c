"""One viewer's stream: its frames, and the requests that it makes of the computer."""

import asyncio
import contextlib
import logging
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.generated import models
from reachdeck_desktop.screen import messages
from reachdeck_desktop.screen.backend import Display, Pixels, ScreenBackend, ScreenError
from reachdeck_desktop.screen.input import Action, InputState, split_actions, validate_actions
from reachdeck_desktop.screen.jpeg import encode_screenshot
from reachdeck_desktop.screen.sender import FrameSender
from reachdeck_desktop.screen.sessions import ViewerSession
from reachdeck_desktop.screen.source import ScreenSource

logger = logging.getLogger(__name__)

T = TypeVar("T")

MAX_CLIPBOARD_LENGTH = 262_144
MAX_WINDOW_COUNT = 256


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
        self._input = InputState()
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
        )

    async def close(self) -> None:
        self._task.cancel()
        self._window.close()
        await self._release_input()

    async def acknowledge(self, payload: models.ScreenAck) -> None:
        self._window.acknowledge(payload.sequence)

    async def refresh(self, _payload: models.ScreenRefresh) -> None:
        self._sender.request_refresh()

    async def configure(self, payload: models.ScreenConfiguration) -> None:
        self._sender.configure(payload)

    async def handle_input(self, payload: models.ScreenInput) -> None:
        error_code = None
        try:
            self._require_control()
            if payload.sequence > self._session.input_sequence:
                self._session.input_sequence = payload.sequence
                await self._apply_actions(payload.actions)
        except RequestError as error:
            error_code = error.code
        except ScreenError as error:
            logger.warning("Input failed: %s", error.message)
            error_code = "input_failed"
        self._sender.input_sequence = self._session.input_sequence
        acknowledgement = models.ScreenInputAck(
            stream_id=payload.stream_id, sequence=payload.sequence, error_code=error_code
        )
        self._context.connection.emit("screen:inputAck", acknowledgement)

    async def take_screenshot(self, _payload: models.ScreenCaptureRequest) -> models.ScreenCapture:
        display = self._sender.display
        pixels: Pixels = await self._call(lambda backend: backend.capture.capture(display))
        return models.ScreenCapture(data=await asyncio.to_thread(encode_screenshot, pixels))

    async def list_windows(self, _payload: models.ScreenWindowsRequest) -> models.ScreenWindowList:
        return models.ScreenWindowList(windows=await self._describe_windows())

    async def raise_window(self, payload: models.ScreenRaiseWindow) -> models.ScreenWindow:
        self._require_control()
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
        text = await self._call(lambda backend: backend.clipboard.read_text())
        if len(text) > MAX_CLIPBOARD_LENGTH:
            raise RequestError("limit_exceeded", "The computer's clipboard holds too much text.")
        self._context.log_access(self._request.origin, "screen.read_clipboard")
        return models.ScreenClipboard(text=text)

    async def write_clipboard(self, payload: models.ScreenClipboardWrite) -> None:
        self._require_control()
        await self._call(lambda backend: backend.clipboard.write_text(payload.text))
        self._context.log_access(self._request.origin, "screen.write_clipboard")

    def _require_control(self) -> None:
        if self._request.mode != "control":
            raise RequestError("view_only", "This session is view-only.")

    async def _call(self, function: Callable[[ScreenBackend], T]) -> T:
        try:
            return await self.source.call(function)
        except ScreenError as error:
            raise RequestError("unavailable", error.message) from error

    async def _describe_windows(self) -> list[models.ScreenWindow]:
        windows = await self._call(lambda backend: backend.windows.list_windows())
        displays = self.source.displays
        return [messages.describe_window(window, displays) for window in windows[:MAX_WINDOW_COUNT]]

    async def _apply_actions(self, actions: list[Action]) -> None:
        display = self._sender.display
        try:
            validate_actions(actions, display)
            for action in split_actions(actions):
                await self.source.call(partial(self._apply_action, action, display))
        except (RequestError, ScreenError):
            # The actions that were not applied may include a release, which is never resent.
            await self._release_input()
            raise
        self.source.record_input()

    async def _release_input(self) -> None:
        with contextlib.suppress(ScreenError):
            await self.source.call(lambda backend: self._input.release_all(backend.input))

    def _apply_action(self, action: Action, display: Display, backend: ScreenBackend) -> None:
        self._input.apply(backend.input, action, display)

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
