"""Serves this computer's files."""

import asyncio
from collections.abc import Callable
from typing import TypeVar

from pydantic import BaseModel

from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.connection.tasks import BackgroundTasks, KeyedLock
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.files.errors import translate_os_errors
from reachdeck_desktop.files.listing import DirectoryLister
from reachdeck_desktop.files.partial_uploads import PartialUploadRegistry
from reachdeck_desktop.files.reading import get_file_status, read_chunk
from reachdeck_desktop.files.uploads import UploadReceiver
from reachdeck_desktop.generated.models import (
    FileListRequest,
    FileReadRequest,
    FileRequest,
    FileUploadReference,
    FileUploadRequest,
    FileWriteRequest,
)
from reachdeck_desktop.platforms.selection import create_file_system
from reachdeck_desktop.settings import Settings
from reachdeck_desktop.storage import get_config_directory

CLEANUP_INTERVAL_SECONDS = 60 * 60
# Twice what the hub keeps in flight for one transfer.
MMAP_THRESHOLD = 8 * 1024 * 1024

Request = TypeVar(
    "Request",
    FileListRequest,
    FileRequest,
    FileReadRequest,
    FileUploadRequest,
    FileUploadReference,
    FileWriteRequest,
)


def describe_access(request: BaseModel) -> str | None:
    """Return the access log's detail, or None if `request` continues an access that is logged."""
    match request:
        case FileListRequest(cursor=None) | FileRequest() | FileReadRequest(offset=0):
            return request.path
        case FileUploadRequest():
            return f"{request.name} in {request.directory}"
    return None


def raise_malloc_thresholds() -> None:
    """Make glibc reuse the memory of chunks, instead of releasing it and faulting it in again.

    Freeing a block raises M_MMAP_THRESHOLD to its size, and M_TRIM_THRESHOLD to twice that: see
    mallopt(3).
    """
    bytes(MMAP_THRESHOLD)


async def run_upload_cleanup(registry: PartialUploadRegistry) -> None:
    while True:
        await asyncio.to_thread(registry.delete_abandoned_uploads)
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)


class FilesFeature(Feature):
    def __init__(self) -> None:
        self._tasks = BackgroundTasks()

    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        return {Capability.FILES: None}

    async def start(self, context: FeatureContext) -> None:
        raise_malloc_thresholds()
        backend = create_file_system()
        lister = DirectoryLister(backend)
        registry = PartialUploadRegistry(get_config_directory() / "uploads")
        self._tasks.start(run_upload_cleanup(registry))
        uploads = UploadReceiver(backend, registry)
        upload_locks = KeyedLock()

        def add_handler(
            event: str, model: type[Request], handler: Callable[[Request], BaseModel | None]
        ) -> None:
            async def run_in_thread(request: Request) -> BaseModel | None:
                context.require_capability(Capability.FILES)
                # The hub's own requests have no origin. They follow a request that had one.
                if request.origin and (detail := describe_access(request)):
                    context.log_access(request.origin, event.replace(":", "."), detail)
                # The requests of one upload keep their order, and all others run concurrently.
                async with upload_locks.acquire(getattr(request, "upload_id", object())):
                    with translate_os_errors(backend.permission_hint):
                        return await asyncio.to_thread(handler, request)

            context.connection.on_request(event, model, run_in_thread)

        add_handler("files:list", FileListRequest, lister.list_page)
        add_handler("files:stat", FileRequest, get_file_status)
        add_handler("files:read", FileReadRequest, read_chunk)
        add_handler("files:put", FileUploadRequest, uploads.prepare)
        add_handler("files:write", FileWriteRequest, uploads.write)
        add_handler("files:commit", FileUploadRequest, uploads.commit)
        add_handler("files:discard", FileUploadReference, uploads.discard)

    async def close(self) -> None:
        await self._tasks.close()
