"""Answers `files:stat` and `files:read`. Nothing is kept between requests."""

import os
import stat
from pathlib import Path
from typing import BinaryIO

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.entries import describe_status
from reachdeck_desktop.files.paths import resolve_path
from reachdeck_desktop.generated.models import FileChunk, FileReadRequest, FileRequest, FileStatus


def read_status(path: Path) -> os.stat_result:
    try:
        return path.stat()
    except FileNotFoundError:
        if os.path.islink(path):
            raise RequestError("broken_link", "The link's target does not exist.") from None
        raise


def get_version(status: os.stat_result) -> str:
    # The change time also reveals a write whose modification time was set back.
    return f"{status.st_size:x}-{status.st_mtime_ns:x}-{status.st_ctime_ns:x}"


def open_regular_file(path: Path) -> BinaryIO:
    # Opening a FIFO blocks until it has a writer, and opening a device can have side effects.
    if not stat.S_ISREG(read_status(path).st_mode):
        raise RequestError("not_regular_file", "Only regular files can be read.")
    return path.open("rb")


def get_file_status(request: FileRequest) -> FileStatus:
    path = resolve_path(request.path)
    with open_regular_file(path) as file:
        status = os.fstat(file.fileno())
    entry = describe_status(request.device_id, path, status)
    return FileStatus(entry=entry, version=get_version(status))


def read_chunk(request: FileReadRequest) -> FileChunk:
    with open_regular_file(resolve_path(request.path)) as file:
        file.seek(request.offset)
        data = file.read(request.length)
        # Checked after the read, to catch a write that overlaps it.
        if request.version and request.version != get_version(os.fstat(file.fileno())):
            raise RequestError("file_changed", "The file changed while it was being read.")
    return FileChunk(data=data)
