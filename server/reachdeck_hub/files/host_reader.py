"""Pulls a range of a file from its host, with several reads in flight."""

import asyncio
import time
from collections import deque
from collections.abc import AsyncGenerator

from reachdeck_hub.files.errors import FileChangedError
from reachdeck_hub.files.schemas import FileChunk, FileReadRequest
from reachdeck_hub.files.tickets import DownloadTicket
from reachdeck_hub.files.window import DelayWindow
from reachdeck_hub.realtime.relay import Relay

# The host's terminals and screens wait behind these reads, when its uplink is the slowest link.
HOST_QUEUE_DELAY_SECONDS = 0.05


async def read_range(
    relay: Relay, host_socket_id: str, ticket: DownloadTicket, offsets: range
) -> AsyncGenerator[bytes]:
    """Yields the bytes in order. Reading ahead stops while the caller takes none."""
    window = DelayWindow(offsets.start, HOST_QUEUE_DELAY_SECONDS)
    reads: deque[asyncio.Task[bytes]] = deque()
    yielded_offset = offsets.start

    async def read_chunk(offset: int, length: int) -> bytes:
        request = FileReadRequest(
            device_id=ticket.device_id,
            path=ticket.path,
            version=ticket.version,
            offset=offset,
            length=length,
        )
        chunk = await relay.request(host_socket_id, "files:read", request, FileChunk)
        if len(chunk.data) != length:
            raise FileChangedError
        window.acknowledge(offset + length, time.monotonic())
        return chunk.data

    try:
        while yielded_offset < offsets.stop:
            while window.sent_offset < offsets.stop:
                length = min(window.chunk_size, offsets.stop - window.sent_offset)
                if window.sent_offset + length - yielded_offset > window.size:
                    break
                reads.append(asyncio.create_task(read_chunk(window.sent_offset, length)))
                window.record_sent(length, time.monotonic())
            # Awaiting the task would pass a cancellation to its `wait_for`, which can drop it.
            await asyncio.wait([reads[0]])
            data = reads.popleft().result()
            yielded_offset += len(data)
            yield data
    finally:
        for read in reads:
            read.cancel()
        await asyncio.gather(*reads, return_exceptions=True)
