"""Tracks the partial files of uploads, so that abandoned ones are deleted.

A sender that signed out or was uninstalled can't send `files:discard`.
"""

import logging
import time
from pathlib import Path
from uuid import UUID

from reachdeck_desktop.files.paths import decode_path, encode_path

logger = logging.getLogger(__name__)

# An upload that resumes later than this starts over.
MAX_IDLE_SECONDS = 24 * 60 * 60


def get_partial_name(upload_id: UUID | str) -> str:
    return f".reachdeck-{upload_id}.part"


class PartialUploadRegistry:
    """Keeps one record per upload: a file named by its id, which holds its directory."""

    def __init__(self, record_directory: Path) -> None:
        self._record_directory = record_directory

    def add_upload(self, upload_id: UUID, directory: Path) -> None:
        self._record_directory.mkdir(exist_ok=True)
        (self._record_directory / str(upload_id)).write_bytes(encode_path(directory).encode())

    def remove_upload(self, upload_id: UUID) -> None:
        (self._record_directory / str(upload_id)).unlink(missing_ok=True)

    def delete_abandoned_uploads(self) -> None:
        for record_path in self._record_directory.glob("*"):
            try:
                self._delete_if_abandoned(record_path)
            except (OSError, ValueError) as error:
                logger.warning("Couldn't clean up upload %s: %s", record_path.name, error)

    def _delete_if_abandoned(self, record_path: Path) -> None:
        directory = Path(decode_path(record_path.read_bytes().decode()))
        partial_path = directory / get_partial_name(record_path.name)
        # The record is as old as the last `files:put`, and the file as the last `files:write`.
        paths = [path for path in (partial_path, record_path) if path.exists()]
        if all(time.time() - path.stat().st_mtime > MAX_IDLE_SECONDS for path in paths):
            for path in paths:
                path.unlink()
