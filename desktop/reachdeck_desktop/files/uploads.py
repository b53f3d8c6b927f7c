"""Receives files. An upload's progress is its partial file's size, so it survives restarts."""

from pathlib import Path
from uuid import UUID

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.backend import FileSystemBackend
from reachdeck_desktop.files.entries import describe_child
from reachdeck_desktop.files.partial_uploads import PartialUploadRegistry, get_partial_name
from reachdeck_desktop.files.paths import resolve_path
from reachdeck_desktop.files.saving import rename_to_unused_name, require_free_space, sanitize_name
from reachdeck_desktop.generated.models import (
    FileEntry,
    FileUploadReference,
    FileUploadRequest,
    FileUploadStatus,
    FileWriteRequest,
)

MAX_COMMITTED_COUNT = 100


def get_partial_path(request: FileUploadReference | FileUploadRequest | FileWriteRequest) -> Path:
    return resolve_path(request.directory) / get_partial_name(request.upload_id)


def require_size(partial_path: Path, expected_size: int) -> None:
    size = partial_path.stat().st_size
    if size != expected_size:
        raise RequestError("conflict", f"The upload holds {size} bytes, not {expected_size}.")


class UploadReceiver:
    """Blocking. The calls for one upload must not overlap."""

    def __init__(self, backend: FileSystemBackend, registry: PartialUploadRegistry) -> None:
        self._backend = backend
        self._registry = registry
        # A sender that missed the answer to its commit asks again, and must not create a copy.
        self._committed_entries: dict[UUID, FileEntry] = {}

    def prepare(self, request: FileUploadRequest) -> FileUploadStatus:
        if request.upload_id in self._committed_entries:
            return FileUploadStatus(offset=request.size)
        partial_path = get_partial_path(request)
        offset = partial_path.stat().st_size if partial_path.exists() else 0
        require_free_space(partial_path.parent, request.size - offset)
        self._registry.add_upload(request.upload_id, partial_path.parent)
        partial_path.touch()
        return FileUploadStatus(offset=offset)

    def write(self, request: FileWriteRequest) -> FileUploadStatus:
        partial_path = get_partial_path(request)
        require_size(partial_path, request.offset)
        with partial_path.open("ab") as file:
            file.write(request.data)
        return FileUploadStatus(offset=request.offset + len(request.data))

    def commit(self, request: FileUploadRequest) -> FileEntry:
        if entry := self._committed_entries.get(request.upload_id):
            return entry
        partial_path = get_partial_path(request)
        require_size(partial_path, request.size)
        path = rename_to_unused_name(partial_path, sanitize_name(request.name, self._backend))
        entry = describe_child(request.device_id, path)
        self._committed_entries[request.upload_id] = entry
        self._registry.remove_upload(request.upload_id)
        if len(self._committed_entries) > MAX_COMMITTED_COUNT:
            del self._committed_entries[next(iter(self._committed_entries))]
        return entry

    def discard(self, request: FileUploadReference) -> None:
        get_partial_path(request).unlink(missing_ok=True)
        self._registry.remove_upload(request.upload_id)
