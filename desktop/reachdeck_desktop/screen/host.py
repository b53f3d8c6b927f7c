"""The open screen streams, and the source that they share."""

import asyncio
import time
from collections.abc import Callable
from uuid import UUID

import cv2

from reachdeck_desktop.capabilities import Capability
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.generated.models import ScreenOpen, ScreenOpened, StreamClose
from reachdeck_desktop.screen.backend import ScreenBackend, ScreenError
from reachdeck_desktop.screen.sessions import ViewerSession, ViewerSessions
from reachdeck_desktop.screen.source import ScreenSource
from reachdeck_desktop.screen.stream import ScreenStream

MAX_STREAM_COUNT = 8
# A session that returns within this time has only reconnected, and is not announced again.
SILENT_RECONNECT_SECONDS = 120


class ScreenHost:
    def __init__(
        self, context: FeatureContext, create_backend: Callable[[], ScreenBackend]
    ) -> None:
        self._context = context
        self._create_backend = create_backend
        self._sessions = ViewerSessions()
        self._streams: dict[UUID, ScreenStream] = {}
        self._source: ScreenSource | None = None
        self._lock = asyncio.Lock()
        # Each viewer encodes on its own thread, and OpenCV's pool would only add spinning.
        cv2.setNumThreads(0)

    def get_stream(self, stream_id: UUID) -> ScreenStream | None:
        return self._streams.get(stream_id)

    async def open_stream(self, request: ScreenOpen) -> ScreenOpened:
        is_control = request.mode == "control"
        capability = Capability.SCREEN_CONTROL if is_control else Capability.SCREEN_VIEW
        device_id = request.origin.device_id if request.origin else None
        session = self._sessions.get_or_create(device_id, request.session_id)
        previous_stream_id = session.stream_id

        async def handle_close(payload: StreamClose) -> None:
            if session.stream_id == payload.stream_id:
                session.stream_id, session.closed_at = None, time.monotonic()
            await self._close_stream(payload.stream_id)

        async with self._lock:
            if len(self._streams) >= MAX_STREAM_COUNT:
                message = f"{MAX_STREAM_COUNT} viewers are already watching this computer."
                raise RequestError("limit_exceeded", message)
            self._context.accept_stream(request, capability, handle_close)
            try:
                source = await self._get_source()
            except ScreenError as error:
                raise RequestError("capture_failed", error.message) from error
            stream = ScreenStream(self._context, source, session, request)
            self._streams[request.stream_id] = stream
        self._replace_stream(session, request.stream_id)
        if previous_stream_id:
            # Its input must have stopped before the new stream reports on it or adds to it.
            await self._close_stream(previous_stream_id)
        self._announce(request, session)
        opened = stream.describe()
        session.was_input_interrupted = False
        return opened

    async def close(self) -> None:
        for stream_id in list(self._streams):
            await self._close_stream(stream_id)

    async def _get_source(self) -> ScreenSource:
        if self._source is None or self._source.error:
            source = ScreenSource(self._create_backend)
            await source.open()
            self._source = source
        return self._source

    def _replace_stream(self, session: ViewerSession, stream_id: UUID) -> None:
        """A viewer can reconnect before the hub detects that its previous socket is dead.

        Until it is closed, the previous stream holds its keys, buttons and credit.
        """
        if session.stream_id:
            self._context.connection.close_stream(session.stream_id, "disconnected")
        session.stream_id = stream_id

    async def _close_stream(self, stream_id: UUID) -> None:
        async with self._lock:
            stream = self._streams.pop(stream_id, None)
            if stream is None:
                return
            await stream.close()
            if all(other.source is not stream.source for other in self._streams.values()):
                if self._source is stream.source:
                    self._source = None
                await stream.source.close()

    def _announce(self, request: ScreenOpen, session: ViewerSession) -> None:
        self._context.log_access(request.origin, "screen.open", request.mode)
        if session.closed_at and time.monotonic() - session.closed_at > SILENT_RECONNECT_SECONDS:
            session.announced_modes.clear()
        session.closed_at = None
        if session.announced_modes.isdisjoint({request.mode, "control"}):
            session.announced_modes.add(request.mode)
            name = request.origin.name if request.origin else "Another device"
            activity = "viewing and controlling" if request.mode == "control" else "viewing"
            self._context.notify_user("Screen opened", f"{name} is {activity} this screen.")
