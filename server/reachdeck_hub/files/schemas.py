"""Payloads of the `files:*` events. Paths are opaque: only the host interprets them."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from reachdeck_hub.realtime.schemas import DeviceRequest
from reachdeck_hub.schemas import WireModel

MAX_PAGE_SIZE = 1000
MAX_CHUNK_SIZE = 1024 * 1024
# The largest integer that JavaScript represents exactly.
MAX_FILE_SIZE = 2**53 - 1

HostPath = Annotated[str, Field(min_length=1, max_length=8192, pattern=r"^[^\x00]*$")]
FileName = Annotated[str, Field(min_length=1, max_length=1024)]
FileVersion = Annotated[str, Field(min_length=1, max_length=128)]
PageCursor = Annotated[str, Field(min_length=1, max_length=4096)]
ByteCount = Annotated[int, Field(ge=0, le=MAX_FILE_SIZE)]
ChunkData = Annotated[bytes, Field(max_length=MAX_CHUNK_SIZE)]

FileRootKind = Literal[
    "home",
    "desktop",
    "documents",
    "downloads",
    "pictures",
    "music",
    "videos",
    "volume",
    "appDirectory",
    "sharedDirectory",
]


class FileEntry(WireModel):
    device_id: UUID
    path: HostPath
    name: FileName
    is_dir: bool
    size: ByteCount = Field(description="For a volume its capacity, for other directories 0.")
    modified_at: datetime | None
    mime: str = Field(max_length=255)
    is_link: bool = False
    is_broken: bool = Field(False, description="A link without a target, or a lost grant.")
    is_special: bool = Field(False, description="A FIFO, socket or device, which can't be read.")
    root_kind: FileRootKind | None = Field(None, description="Set in the list of roots only.")
    free_size: ByteCount | None = Field(None, description="Set for volumes only.")


class FileBreadcrumb(WireModel):
    name: FileName
    path: HostPath


class FileListRequest(DeviceRequest):
    path: HostPath | None = Field(None, description="Omitted to list the device's roots.")
    base_path: HostPath | None = Field(None, description="Where a relative `path` starts.")
    cursor: PageCursor | None = None
    limit: int = Field(200, ge=1, le=MAX_PAGE_SIZE)
    sort_key: Literal["name", "size", "modifiedAt"] = "name"
    descending: bool = False
    query: str = Field("", max_length=255, description="Keeps the names that contain it.")
    include_hidden: bool = False
    directories_only: bool = False


class FilePage(WireModel):
    entry: FileEntry | None = Field(description="What `path` names. A file has no items.")
    breadcrumbs: list[FileBreadcrumb] = Field(
        max_length=2048, description="The directories from a root down to `entry`'s directory."
    )
    items: list[FileEntry] = Field(max_length=MAX_PAGE_SIZE, description="Directories first.")
    next_cursor: PageCursor | None
    total_count: int = Field(ge=0)


class FileRequest(DeviceRequest):
    path: HostPath


class FileStatus(WireModel):
    entry: FileEntry
    version: FileVersion = Field(description="Changes whenever the content may have changed.")


class FileReadRequest(FileRequest):
    version: FileVersion | None = Field(None, description="Another version is `file_changed`.")
    offset: ByteCount
    length: int = Field(ge=1, le=MAX_CHUNK_SIZE)


class FileChunk(WireModel):
    data: ChunkData = Field(description="Shorter than `length` only at the end of the file.")


class FileDownload(FileStatus):
    download_id: UUID
    url: str = Field(description="To be appended to the hub's URL.")
    expires_at: datetime


class FileDownloadProgress(WireModel):
    download_id: UUID
    offset: ByteCount = Field(description="Every byte before it has been received.")


class FileUploadReference(DeviceRequest):
    upload_id: UUID = Field(description="Chosen by the sender, and kept when it resumes.")
    directory: HostPath


class FileUploadRequest(FileUploadReference):
    name: FileName
    size: ByteCount


class FileUploadStatus(WireModel):
    offset: ByteCount = Field(description="How many bytes the host has stored.")


class FileWriteRequest(FileUploadReference):
    offset: ByteCount
    data: ChunkData
