"""What `reachdeck ls` and `reachdeck get` do with another device's files."""

import os
from pathlib import Path
from uuid import UUID

import platformdirs
from rich.console import Console
from rich.filesize import decimal as format_size
from rich.progress import (
    BarColumn,
    DownloadColumn,
    Progress,
    TimeRemainingColumn,
    TransferSpeedColumn,
)

from reachdeck_desktop.cli.output import print_table
from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.files.downloader import Downloader
from reachdeck_desktop.files.errors import translate_os_errors
from reachdeck_desktop.files.saving import rename_exclusively, rename_to_unused_name, sanitize_name
from reachdeck_desktop.generated.models import FileEntry, FileListRequest, FilePage
from reachdeck_desktop.platforms.selection import create_file_system

PAGE_SIZE = 1000


async def list_entries(
    connection: HubConnection, device_id: UUID, wire_path: str | None
) -> tuple[FileEntry | None, list[FileEntry]]:
    """Return what `wire_path` names, and every entry in it. A file lists itself."""
    request = FileListRequest(
        device_id=device_id, path=wire_path, limit=PAGE_SIZE, include_hidden=True
    )
    entries: list[FileEntry] = []
    while True:
        page = await connection.request("files:list", request, FilePage)
        if page.entry and not page.entry.is_dir:
            return page.entry, [page.entry]
        entries += page.items
        if page.next_cursor is None:
            return page.entry, entries
        request.cursor = page.next_cursor


def describe_content(entry: FileEntry) -> str:
    if entry.is_broken:
        return "broken"
    if entry.is_special:
        return "special"
    return "folder" if entry.is_dir else format_size(entry.size)


def print_entries(entries: list[FileEntry]) -> None:
    if entries and entries[0].root_kind:
        print_table(["Name", "Path"], [[entry.name, entry.path] for entry in entries])
        return
    rows = [
        [
            describe_content(entry),
            f"{entry.modified_at.astimezone():%Y-%m-%d %H:%M}" if entry.modified_at else "",
            entry.name,
        ]
        for entry in entries
    ]
    print_table(["Size", "Modified", "Name"], rows)


def split_destination(destination: str) -> tuple[Path, str | None]:
    """Return the directory to save in, and the new file's name if `destination` gives one."""
    path = Path(os.path.expanduser(destination))
    if path.is_dir():
        return path, None
    if os.path.lexists(path):
        raise ClientError(f"{path} already exists.")
    directory = path if destination.endswith(("/", os.sep)) else path.parent
    if not directory.is_dir():
        raise ClientError(f"The folder {directory} doesn't exist.")
    return directory, path.name


async def save_file(
    connection: HubConnection, api: HubApi, device_id: UUID, wire_path: str, destination: str
) -> tuple[Path, FileEntry]:
    """Download with a progress bar, and return where the file was saved, and its source."""
    console = Console(stderr=True)
    columns = (BarColumn(), DownloadColumn(), TransferSpeedColumn(), TimeRemainingColumn())
    with translate_os_errors():
        directory, chosen_name = split_destination(destination)
        with Progress(
            *columns, console=console, transient=True, disable=not console.is_terminal
        ) as progress:
            task_id = progress.add_task("", total=None)
            content_path, source = await Downloader(connection, api, device_id, wire_path).download(
                directory, lambda size, total: progress.update(task_id, completed=size, total=total)
            )
        if chosen_name is None:
            name = sanitize_name(source.name, create_file_system())
            return rename_to_unused_name(content_path, name), source
        rename_exclusively(content_path, directory / chosen_name)
        return directory / chosen_name, source


async def open_remote_path(
    connection: HubConnection, api: HubApi, device_id: UUID, wire_path: str
) -> Path | None:
    """Print a directory's listing, or save a file to Downloads and return its path."""
    entry, entries = await list_entries(connection, device_id, wire_path)
    if entry is None or entry.is_dir:
        print_entries(entries)
        return None
    directory = platformdirs.user_downloads_path()
    with translate_os_errors():
        directory.mkdir(exist_ok=True)
    saved_path, _ = await save_file(connection, api, device_id, wire_path, str(directory))
    return saved_path
