"""A directory's names in display order, from which pages are read."""

import heapq
import os
import re
import time
import unicodedata
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Literal

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.backend import FileSystemBackend
from reachdeck_desktop.files.paths import decode_path, encode_path

# `list.sort` holds the GIL until it returns, which stalls the event loop and with it every
# terminal. A run of this length sorts in about 2 ms, and pages are merged from the runs.
RUN_LENGTH = 4096
# `scandir` releases the GIL for each entry, but takes it back before a waiting thread wakes, and
# each release restarts that thread's switch interval. Only a real pause hands the GIL over.
RUN_PAUSE_SECONDS = 0.001
# Numbers in names are padded to this many digits, so that `file2` sorts before `file10`.
NUMBER_WIDTH = 20
MAX_SORT_VALUE = 10**NUMBER_WIDTH - 1
RANK_LENGTH = 1 + NUMBER_WIDTH

NUMBER_PATTERN = re.compile("[0-9]+")
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
CURSOR_PATTERN = re.compile(f"([0-9]{{{RANK_LENGTH}}})(.+)", re.DOTALL)

SortKey = str
"""The rank, the collation key, NUL, and the name.

The rank is one digit for the group (directory or file), then the padded size or time.
"""

SortedRun = tuple[SortKey, ...]
"""The garbage collector, which holds the GIL throughout, stops traversing a tuple of strings."""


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


def create_sort_key(rank: str, name: str) -> SortKey:
    return f"{rank}{get_collation_key(name)}\0{name}"


def get_entry_name(key: SortKey) -> str:
    return key.rpartition("\0")[2]


def encode_cursor(key: SortKey) -> str:
    return key[:RANK_LENGTH] + encode_path(get_entry_name(key))


def decode_cursor(cursor: str) -> SortKey:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise RequestError("invalid_request", "cursor is not a nextCursor of this device.")
    return create_sort_key(match[1], decode_path(match[2]))


def is_directory(entry: os.DirEntry[str]) -> bool:
    try:
        return entry.is_dir()
    except OSError:
        return False


def get_sort_value(entry: os.DirEntry[str], options: ListingOptions) -> int:
    try:
        if options.sort_key == "modifiedAt":
            return min(max(entry.stat().st_mtime_ns, 0), MAX_SORT_VALUE)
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
            group = "1" if is_file != options.descending else "0"
            value = str(get_sort_value(entry, options)).zfill(NUMBER_WIDTH)
            yield create_sort_key(group + value, entry.name)


class DirectoryIndex:
    """A cursor is the sort key of a page's last entry, so it also works on a newer index."""

    def __init__(
        self, directory: Path, options: ListingOptions, backend: FileSystemBackend
    ) -> None:
        self._descending = options.descending
        self._runs: list[SortedRun] = []
        keys = scan_directory(directory, options, backend)
        while run := tuple(sorted(islice(keys, RUN_LENGTH))):
            self._runs.append(run)
            time.sleep(RUN_PAUSE_SECONDS)
        self.entry_count = sum(len(run) for run in self._runs)

    def read_page(self, cursor: str | None, limit: int) -> tuple[list[str], str | None]:
        """Return up to `limit` names after `cursor`, and the cursor of the following page."""
        last_key = decode_cursor(cursor) if cursor else None
        tails = [self._iterate_after(run, last_key) for run in self._runs]
        keys = list(islice(heapq.merge(*tails, reverse=self._descending), limit + 1))
        next_cursor = encode_cursor(keys[limit - 1]) if len(keys) > limit else None
        return [get_entry_name(key) for key in keys[:limit]], next_cursor

    def _iterate_after(self, run: SortedRun, last_key: SortKey | None) -> Iterator[SortKey]:
        if self._descending:
            indexes = range((bisect_left(run, last_key) if last_key else len(run)) - 1, -1, -1)
        else:
            indexes = range(bisect_right(run, last_key) if last_key else 0, len(run))
        return (run[index] for index in indexes)
