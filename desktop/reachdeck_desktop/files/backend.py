"""The parts of file access that differ between operating systems."""

import os
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Volume:
    name: str
    path: str


class FileSystemBackend(Protocol):
    """Every method may block, and is called from a worker thread."""

    permission_hint: str | None
    """Shown with a `permission_denied` error, such as where to grant Full Disk Access."""

    def list_volumes(self) -> list[Volume]:
        """Return the mounted volumes that hold the user's files, the system volume first."""
        ...

    def is_hidden(self, entry: os.DirEntry[str]) -> bool:
        """Return whether the system's file manager hides `entry`. Called for every entry."""
        ...

    def replace_reserved_name(self, name: str) -> str:
        """Return `name`, changed only as far as this system needs to create such a file.

        `name` is not empty, `.` or `..`, and has no slash, backslash or control character.
        """
        ...
