"""Describes local paths as wire entries."""

import mimetypes
import os
import shutil
import stat
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Literal
from uuid import UUID

import platformdirs

from reachdeck_desktop.files.backend import FileSystemBackend
from reachdeck_desktop.files.paths import encode_path, get_display_name
from reachdeck_desktop.generated.models import FileBreadcrumb, FileEntry

UserDirectoryKind = Literal[
    "home", "desktop", "documents", "downloads", "pictures", "music", "videos"
]

DIRECTORY_MIME_TYPE = "inode/directory"
UNKNOWN_MIME_TYPE = "application/octet-stream"


def get_path_name(path: Path) -> str:
    return get_display_name(path.name or path.anchor)


def get_mime_type(name: str) -> str:
    # The leading slash keeps a name such as `data:a` from being read as a URL.
    mime_type, compression = mimetypes.guess_type(f"/{name}")
    return mime_type if mime_type and not compression else UNKNOWN_MIME_TYPE


def get_modified_time(status: os.stat_result) -> datetime | None:
    try:
        return datetime.fromtimestamp(status.st_mtime, UTC)
    except (OSError, OverflowError, ValueError):
        return None


def describe_status(device_id: UUID, path: Path, status: os.stat_result) -> FileEntry:
    is_directory = stat.S_ISDIR(status.st_mode)
    is_regular = stat.S_ISREG(status.st_mode)
    return FileEntry(
        device_id=device_id,
        path=encode_path(path),
        name=get_path_name(path),
        is_dir=is_directory,
        size=status.st_size if is_regular else 0,
        modified_at=get_modified_time(status),
        mime=DIRECTORY_MIME_TYPE if is_directory else get_mime_type(path.name),
        is_link=os.path.islink(path),
        is_special=not is_directory and not is_regular,
    )


def describe_child(device_id: UUID, path: Path) -> FileEntry:
    """Describe an entry of a listing, which is shown even when its status can't be read."""
    try:
        return describe_status(device_id, path, path.stat())
    except OSError as error:
        is_link = os.path.islink(path)
        return FileEntry(
            device_id=device_id,
            path=encode_path(path),
            name=get_path_name(path),
            is_dir=False,
            size=0,
            modified_at=None,
            mime=UNKNOWN_MIME_TYPE,
            is_link=is_link,
            is_broken=is_link and not isinstance(error, PermissionError),
        )


def get_breadcrumbs(directory: Path) -> list[FileBreadcrumb]:
    """Return the ancestors of `directory` and itself, starting at the home directory if inside."""
    ancestors = [*reversed(directory.parents), directory]
    home = Path.home()
    start_index = ancestors.index(home) if home in ancestors else 0
    return [
        FileBreadcrumb(name=get_path_name(path), path=encode_path(path))
        for path in ancestors[start_index:]
    ]


def get_user_directories() -> dict[Path, UserDirectoryKind]:
    # The home directory comes last, to win over user directories that are configured to be it.
    directories: dict[Path, UserDirectoryKind] = {
        Path.home(): "home",
        platformdirs.user_desktop_path(): "desktop",
        platformdirs.user_documents_path(): "documents",
        platformdirs.user_downloads_path(): "downloads",
        platformdirs.user_pictures_path(): "pictures",
        platformdirs.user_music_path(): "music",
        platformdirs.user_videos_path(): "videos",
    }
    return directories | {Path.home(): "home"}


def list_roots(device_id: UUID, backend: FileSystemBackend) -> list[FileEntry]:
    roots = [
        describe_child(device_id, path).model_copy(update={"root_kind": kind})
        for path, kind in get_user_directories().items()
    ]
    for volume in backend.list_volumes():
        # An empty card reader or a disconnected share has no usage, and is left out.
        with suppress(OSError):
            usage = shutil.disk_usage(volume.path)
            details = {
                "name": get_display_name(volume.name),
                "root_kind": "volume",
                "size": usage.total,
                "free_size": usage.free,
            }
            roots.append(describe_child(device_id, Path(volume.path)).model_copy(update=details))
    return [root for root in roots if root.is_dir]
