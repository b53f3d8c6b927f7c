"""Downloads a file from another device, resuming after a cut or an earlier run."""

import asyncio
import hashlib
import time
from collections.abc import Callable
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import aiohttp

from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import ClientError, RequestError
from reachdeck_desktop.files.saving import require_free_space
from reachdeck_desktop.generated.models import FileDownload, FileEntry, FileRequest

RETRY_DELAY_SECONDS = 1
# How long a download that has begun may go without progress.
RETRY_TIMEOUT_SECONDS = 60
RETRIED_CODES = frozenset({"device_offline", "hub_unreachable", "unavailable"})
# How often a download starts over because its source changed.
MAX_RESTART_COUNT = 3
HTTP_TIMEOUT = aiohttp.ClientTimeout(total=None, connect=30, sock_read=30)
READ_BUFFER_SIZE = 1024 * 1024

ProgressHandler = Callable[[int, int], None]
"""Receives the bytes that are stored, and the size of the file."""


def get_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:16]


class Downloader:
    def __init__(
        self, connection: HubConnection, api: HubApi, device_id: UUID, wire_path: str
    ) -> None:
        self._connection = connection
        self._api = api
        self._request = FileRequest(device_id=device_id, path=wire_path)

    async def download(
        self, directory: Path, on_progress: ProgressHandler
    ) -> tuple[Path, FileEntry]:
        """Return the complete content's temporary path in `directory`, and its source."""
        download = await self._request_download()
        versions: set[str] = set()
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while True:
            versions.add(download.version)
            if len(versions) > MAX_RESTART_COUNT + 1:
                raise RequestError("file_changed", "The file keeps changing while it is read.")
            partial_path = self._prepare_partial_file(directory, download)
            offset = partial_path.stat().st_size
            on_progress(offset, download.entry.size)
            if offset < download.entry.size:
                require_free_space(directory, download.entry.size - offset)
                await self._fetch_range(download, partial_path, offset, on_progress)

            size = partial_path.stat().st_size
            if size == download.entry.size:
                return partial_path, download.entry
            if size > offset:
                deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
            download = await self._renew_download(deadline)

    async def _request_download(self) -> FileDownload:
        if not self._connection.is_connected:
            await self._connection.connect()
        return await self._connection.request("files:get", self._request, FileDownload)

    async def _renew_download(self, deadline: float) -> FileDownload:
        reason = "The download was interrupted"
        while time.monotonic() < deadline:
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            try:
                return await self._request_download()
            except RequestError as error:
                if error.code not in RETRIED_CODES:
                    raise
                reason = error.message
        raise ClientError(f"{reason}. Run the same command again to resume.")

    def _prepare_partial_file(self, directory: Path, download: FileDownload) -> Path:
        """Return the partial file of this version, after removing those of other versions."""
        source = f"{self._request.device_id} {download.entry.path}"
        prefix = f".reachdeck-{get_digest(source)}"
        partial_path = directory / f"{prefix}-{get_digest(download.version)}.part"
        for path in directory.glob(f"{prefix}-*.part"):
            if path != partial_path or path.stat().st_size > download.entry.size:
                path.unlink()
        partial_path.touch()
        return partial_path

    async def _fetch_range(
        self, download: FileDownload, partial_path: Path, offset: int, on_progress: ProgressHandler
    ) -> None:
        """Store what arrives. The next `files:get` explains a request that ends early."""
        try:
            async with self._api.http.get(
                self._api.hub_url + download.url,
                headers={"Range": f"bytes={offset}-"},
                allow_redirects=False,
                timeout=HTTP_TIMEOUT,
                read_bufsize=READ_BUFFER_SIZE,
            ) as response:
                if response.status != HTTPStatus.PARTIAL_CONTENT:
                    return
                # Unlike appending, this stays correct if two commands fetch the same file.
                with partial_path.open("r+b") as file:
                    file.seek(offset)
                    async for data in response.content.iter_any():
                        file.write(data)
                        on_progress(file.tell(), download.entry.size)
        except (aiohttp.ClientError, TimeoutError):
            return
