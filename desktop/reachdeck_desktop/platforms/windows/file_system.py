"""Drives, hidden files and reserved names on Windows."""

import os
import re
import stat

import psutil

from reachdeck_desktop.files.backend import Volume

# A colon would also name a drive or an alternate data stream.
RESERVED_CHARACTERS = re.compile(r'[<>:"|?*]')
# Windows drops these silently, so that two names would mean one file.
TRAILING_DOTS_AND_SPACES = re.compile(r"[. ]+$")
# These name a device in every directory, with or without an extension.
DEVICE_NAME = re.compile(
    r"(CON|PRN|AUX|NUL|CONIN\$|CONOUT\$|(COM|LPT)[0-9¹²³]) *(\.|$)", re.IGNORECASE
)


def create_volumes(drive_paths: list[str], system_drive: str) -> list[Volume]:
    """`drive_paths` are roots such as `C:\\`, and `system_drive` is a name such as `C:`."""
    volumes = [Volume(path.rstrip("\\"), path) for path in drive_paths]
    return sorted(volumes, key=lambda volume: (volume.name != system_drive.upper(), volume.name))


class WindowsFileSystem:
    permission_hint: str | None = None

    def list_volumes(self) -> list[Volume]:
        # A drive without a file system is an empty card reader or optical drive.
        paths = [drive.mountpoint for drive in psutil.disk_partitions(all=True) if drive.fstype]
        return create_volumes(paths, os.environ.get("SYSTEMDRIVE", "C:"))

    def is_hidden(self, entry: os.DirEntry[str]) -> bool:
        # The listing already holds the attributes, which only Windows has.
        attributes: int = getattr(entry.stat(follow_symlinks=False), "st_file_attributes", 0)
        return bool(attributes & stat.FILE_ATTRIBUTE_HIDDEN)

    def replace_reserved_name(self, name: str) -> str:
        name = TRAILING_DOTS_AND_SPACES.sub("_", RESERVED_CHARACTERS.sub("_", name))
        return f"_{name}" if DEVICE_NAME.match(name) else name
