"""Volumes and hidden files on macOS."""

import os
import stat
from pathlib import Path

from reachdeck_desktop.files.backend import Volume


class MacFileSystem:
    permission_hint: str | None = (
        "macOS protects some folders. Allow Full Disk Access in this Mac's "
        "System Settings > Privacy & Security."
    )

    def __init__(self, volumes_directory: Path = Path("/Volumes")) -> None:
        self._volumes_directory = volumes_directory

    def list_volumes(self) -> list[Volume]:
        """The system volume appears in /Volumes as a link to `/`, under its own name."""
        system_volume = Volume("/", "/")
        other_volumes = []
        with os.scandir(self._volumes_directory) as entries:
            for entry in sorted(entries, key=lambda item: item.name):
                if entry.is_symlink() and os.readlink(entry) == "/":
                    system_volume = Volume(entry.name, "/")
                elif not entry.name.startswith((".", "com.apple.")):
                    other_volumes.append(Volume(entry.name, entry.path))
        return [system_volume, *other_volumes]

    def is_hidden(self, entry: os.DirEntry[str]) -> bool:
        if entry.name.startswith("."):
            return True
        try:
            # Finder hides ~/Library, for one, by this flag. Only BSD systems have the field.
            flags: int = getattr(entry.stat(follow_symlinks=False), "st_flags", 0)
        except OSError:
            return False
        return bool(flags & stat.UF_HIDDEN)

    def replace_reserved_name(self, name: str) -> str:
        return name
