"""Streams a download until it is complete, abandoned or revoked."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing

import structlog
from starlette.responses import Response
from starlette.types import Receive, Scope, Send

from reachdeck_hub.errors import HubError
from reachdeck_hub.files.pacer import Pacer

logger = structlog.get_logger()


async def wait_for_disconnect(receive: Receive) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass


class DownloadResponse(Response):
    """A body that ends early is shorter than its Content-Length, which tells the client."""

    def __init__(
        self,
        chunks: AsyncGenerator[bytes],
        status_code: int,
        headers: dict[str, str],
        pacer: Pacer,
        revocation: asyncio.Event,
    ) -> None:
        super().__init__(status_code=status_code, headers=headers)
        self._chunks = chunks
        self._pacer = pacer
        self._revocation = revocation

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await send(
            {"type": "http.response.start", "status": self.status_code, "headers": self.raw_headers}
        )
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(self._send_body(send)),
                group.create_task(wait_for_disconnect(receive)),
                group.create_task(self._revocation.wait()),
            ]
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            for task in tasks:
                task.cancel()

    async def _send_body(self, send: Send) -> None:
        try:
            async with aclosing(self._chunks):
                async for chunk in self._chunks:
                    await self._send_chunk(send, chunk)
        except HubError as error:
            logger.info("download_interrupted", code=error.code)
        else:
            await send({"type": "http.response.body"})

    async def _send_chunk(self, send: Send, chunk: bytes) -> None:
        start = 0
        while start < len(chunk):
            end = start + await self._pacer.reserve(len(chunk) - start)
            await send({"type": "http.response.body", "body": chunk[start:end], "more_body": True})
            start = end
