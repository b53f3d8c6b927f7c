"""Passes the body of an upload to its host, with several writes in flight."""

import asyncio
import time
from collections import deque
from collections.abc import AsyncIterator
from typing import Any

from reachdeck_hub.files.host_reader import HOST_QUEUE_DELAY_SECONDS
from reachdeck_hub.files.schemas import FileUploadReference, FileUploadStatus, FileWriteRequest
from reachdeck_hub.files.window import DelayWindow
from reachdeck_hub.realtime.relay import Relay


class HostWriter:
    def __init__(
        self, relay: Relay, host_socket_id: str, upload: FileUploadReference, offset: int
    ) -> None:
        self._relay = relay
        self._host_socket_id = host_socket_id
        self._upload = upload
        self._window = DelayWindow(offset, HOST_QUEUE_DELAY_SECONDS)
        self._replies: deque[asyncio.Future[Any]] = deque()

    async def write_body(self, body: AsyncIterator[bytes]) -> FileUploadStatus:
        buffer = bytearray()
        try:
            async for data in body:
                buffer += data
                while len(buffer) >= self._window.chunk_size:
                    await self._write_chunk(buffer)
            while buffer:
                await self._write_chunk(buffer)
            while self._replies:
                await self._relay.wait_for_result(self._replies.popleft(), FileUploadStatus)
        finally:
            for reply in self._replies:
                reply.cancel()
        return FileUploadStatus(offset=self._window.sent_offset)

    async def _write_chunk(self, buffer: bytearray) -> None:
        """Sends the start of `buffer` once the window has room, and removes it from `buffer`."""
        window = self._window
        while self._replies and (self._replies[0].done() or window.available_size <= 0):
            await self._relay.wait_for_result(self._replies.popleft(), FileUploadStatus)
        data = bytes(buffer[: window.chunk_size])
        del buffer[: len(data)]
        request = FileWriteRequest(**dict(self._upload), offset=window.sent_offset, data=data)
        window.record_sent(len(data), time.monotonic())
        end_offset = window.sent_offset
        reply = await self._relay.send_request(self._host_socket_id, "files:write", request)
        reply.add_done_callback(lambda _reply: window.acknowledge(end_offset, time.monotonic()))
        self._replies.append(reply)
