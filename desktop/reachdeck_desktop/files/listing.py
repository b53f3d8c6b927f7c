"""Answers `files:list`."""

import threading
from collections import OrderedDict
from pathlib import Path

from reachdeck_desktop.files.backend import FileSystemBackend
from reachdeck_desktop.files.directory_index import DirectoryIndex, ListingOptions
from reachdeck_desktop.files.entries import (
    describe_child,
    describe_status,
    get_breadcrumbs,
    list_roots,
)
from reachdeck_desktop.files.paths import resolve_path
from reachdeck_desktop.files.reading import read_status
from reachdeck_desktop.generated.models import FileListRequest, FilePage

# An index takes about 150 bytes per entry. An evicted one is rebuilt for its next page.
MAX_INDEX_COUNT = 3

IndexKey = tuple[Path, ListingOptions]


class DirectoryLister:
    """Blocking and thread-safe. Keeps the indexes of listings that have further pages."""

    def __init__(self, backend: FileSystemBackend) -> None:
        self._backend = backend
        self._indexes: OrderedDict[IndexKey, DirectoryIndex] = OrderedDict()
        self._lock = threading.Lock()

    def list_page(self, request: FileListRequest) -> FilePage:
        if request.path is None:
            roots = list_roots(request.device_id, self._backend)
            return FilePage(
                entry=None, breadcrumbs=[], items=roots, next_cursor=None, total_count=len(roots)
            )

        path = resolve_path(request.path, request.base_path)
        entry = describe_status(request.device_id, path, read_status(path))
        if not entry.is_dir:
            breadcrumbs = get_breadcrumbs(path.parent)
            return FilePage(
                entry=entry, breadcrumbs=breadcrumbs, items=[], next_cursor=None, total_count=0
            )

        options = ListingOptions(
            request.sort_key,
            request.descending,
            request.query,
            request.include_hidden,
            request.directories_only,
        )
        cached_index = self._take_index((path, options)) if request.cursor else None
        index = cached_index or DirectoryIndex(path, options, self._backend)
        names, next_cursor = index.read_page(request.cursor, request.limit)
        if next_cursor:
            self._store_index((path, options), index)
        return FilePage(
            entry=entry,
            breadcrumbs=get_breadcrumbs(path),
            items=[describe_child(request.device_id, path / name) for name in names],
            next_cursor=next_cursor,
            total_count=index.entry_count,
        )

    def _take_index(self, key: IndexKey) -> DirectoryIndex | None:
        with self._lock:
            return self._indexes.pop(key, None)

    def _store_index(self, key: IndexKey, index: DirectoryIndex) -> None:
        with self._lock:
            self._indexes[key] = index
            self._indexes.move_to_end(key)
            if len(self._indexes) > MAX_INDEX_COUNT:
                self._indexes.popitem(last=False)
