"""A directory's names in display order, from which pages are read."""

import heapq
import json
import os
import re
import unicodedata
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Literal

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.backend import FileSystemBackend

# `list.sort` holds the GIL until it returns, which stalls the event loop and with it every
# terminal. A run of this length sorts in about 2 ms, and pages are merged from the runs.
RUN_LENGTH = 4096
# Numbers in names are padded to this many digits, so that `file2` sorts before `file10`.
NUMBER_WIDTH = 20

NUMBER_PATTERN = re.compile("[0-9]+")
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")

SortKey = tuple[bool, int, str, str]
"""The group (directory or file), the size or time, the collation key, and the name."""


@dataclass(frozen=True)
class ListingOptions:
    sort_key: Literal["name", "size", "modifiedAt"] = "name"
    descending: bool = False
    query: str = ""
    include_hidden: bool = False
    directories_only: bool = False


def fold_text(text: str) -> str:
    """Return `text` without the differences that search ignores: case, accents, normal form."""
    if text.isascii():
        return text.lower()
    return ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text.casefold()))


def get_collation_key(name: str) -> str:
    return NUMBER_PATTERN.sub(lambda match: match[0].zfill(NUMBER_WIDTH), fold_text(name))


def encode_cursor(key: SortKey) -> str:
    group, value, _, name = key
    return json.dumps([group, value, name])


def decode_cursor(cursor: str) -> SortKey:
    try:
        fields = json.loads(cursor)
    except (ValueError, RecursionError):
        fields = None
    match fields:
        case [bool(group), int(value), str(name)]:
            return (group, value, get_collation_key(name), name)
    raise RequestError("invalid_request", "cursor is not a nextCursor of this device.")


def is_directory(entry: os.DirEntry[str]) -> bool:
    try:
        return entry.is_dir()
    except OSError:
        return False


def get_sort_value(entry: os.DirEntry[str], options: ListingOptions) -> int:
    try:
        if options.sort_key == "modifiedAt":
            return entry.stat().st_mtime_ns
        if options.sort_key == "size" and not entry.is_dir():
            return entry.stat().st_size
    except OSError:
        pass
    return 0


def scan_directory(
    directory: Path, options: ListingOptions, backend: FileSystemBackend
) -> Iterator[SortKey]:
    query = fold_text(options.query.strip())
    with os.scandir(directory) as entries:
        for entry in entries:
            if not options.include_hidden and backend.is_hidden(entry):
                continue
            if query and query not in fold_text(entry.name):
                continue
            is_file = not is_directory(entry)
            if is_file and options.directories_only:
                continue
            # Directories come first in either direction.
            group = is_file != options.descending
            yield (group, get_sort_value(entry, options), get_collation_key(entry.name), entry.name)


class DirectoryIndex:
    """A cursor is the sort key of a page's last entry, so it also works on a newer index."""

    def __init__(
        self, directory: Path, options: ListingOptions, backend: FileSystemBackend
    ) -> None:
        self._descending = options.descending
        self._runs: list[list[SortKey]] = []
        keys = scan_directory(directory, options, backend)
        while run := sorted(islice(keys, RUN_LENGTH)):
            self._runs.append(run)
        self.entry_count = sum(len(run) for run in self._runs)

    def read_page(self, cursor: str | None, limit: int) -> tuple[list[str], str | None]:
        """Return up to `limit` names after `cursor`, and the cursor of the following page."""
        last_key = decode_cursor(cursor) if cursor else None
        tails = [self._iterate_after(run, last_key) for run in self._runs]
        keys = list(islice(heapq.merge(*tails, reverse=self._descending), limit + 1))
        next_cursor = encode_cursor(keys[limit - 1]) if len(keys) > limit else None
        return [name for *_, name in keys[:limit]], next_cursor

    def _iterate_after(self, run: list[SortKey], last_key: SortKey | None) -> Iterator[SortKey]:
        if self._descending:
            indexes = range((bisect_left(run, last_key) if last_key else len(run)) - 1, -1, -1)
        else:
            indexes = range(bisect_right(run, last_key) if last_key else 0, len(run))
        return (run[index] for index in indexes)
