"""The viewer's end of a phone's screen stream, where each frame is one whole JPEG."""

import asyncio
import time
from uuid import UUID, uuid4

from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import (
    ScreenAck,
    ScreenFrame,
    ScreenOpen,
    ScreenOpened,
    ScreenViewport,
    StreamClose,
)

RESUME_TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 1
TRANSIENT_CLOSE_REASONS = {"disconnected", "overflow"}
TRANSIENT_ERROR_CODES = {"device_offline", "hub_unreachable", "unavailable"}
# The protocol requires one, but a phone always sends its whole picture.
VIEWPORT = ScreenViewport(pixel_width=1600, pixel_height=1600)


class ShareStream:
    def __init__(self, connection: HubConnection, device_id: UUID) -> None:
        self.is_open = False
        self._connection = connection
        self._device_id = device_id
        self._session_id = uuid4()
        self._pending_frame: ScreenFrame | None = None
        self._close_reasons: asyncio.Queue[str] = asyncio.Queue()
        connection.on("screen:frame", ScreenFrame, self._keep_frame)

    async def open(self) -> None:
        request = ScreenOpen(
            device_id=self._device_id,
            stream_id=uuid4(),
            session_id=self._session_id,
            mode="view",
            viewport=VIEWPORT,
        )
        # Tracked first, because the stream can close before its acknowledgement is handled.
        close_reasons = self._close_reasons = asyncio.Queue[str]()

        def report_close(event: StreamClose) -> None:
            close_reasons.put_nowait(event.reason)

        self._connection.track_stream(request.stream_id, report_close)
        await self._connection.request("screen:open", request, ScreenOpened)
        self.is_open = True

    async def follow_until_ended(self) -> None:
        """Reopen a stream that is lost, and return once the phone stops sharing."""
        while await self._close_reasons.get() in TRANSIENT_CLOSE_REASONS:
            self.is_open = False
            if not await self._reopen():
                return

    def take_picture(self) -> bytes | None:
        """Return the newest JPEG that was not yet taken, and return the phone's credit."""
        frame, self._pending_frame = self._pending_frame, None
        if frame is None:
            return None
        self._connection.emit(
            "screen:ack", ScreenAck(stream_id=frame.stream_id, sequence=frame.sequence)
        )
        return frame.data

    def _keep_frame(self, frame: ScreenFrame) -> None:
        self._pending_frame = frame

    async def _reopen(self) -> bool:
        """Return False if the phone is back but no longer shares."""
        deadline = time.monotonic() + RESUME_TIMEOUT_SECONDS
        while True:
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            try:
                await self.open()
                return True
            except RequestError as error:
                if error.code == "capability_unavailable":
                    return False
                if error.code not in TRANSIENT_ERROR_CODES or time.monotonic() > deadline:
                    raise
