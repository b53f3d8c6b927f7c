"""Gives a received file its final name, inside its directory and without replacing anything."""

import os
import re
import shutil
from collections.abc import Iterator
from itertools import count
from pathlib import Path

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.backend import FileSystemBackend

# Separators, control characters, and the controls that reverse how an extension is displayed.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
EXTENSION_PATTERN = re.compile(r"(?<=.)(\.tar)?\.[A-Za-z0-9]{1,16}$")
MAX_NAME_SIZE = 255


def sanitize_name(name: str, backend: FileSystemBackend) -> str:
    """Return a single path component for a `name` that another device chose."""
    cleaned_name = UNSAFE_CHARACTER_PATTERN.sub("_", name)
    return backend.replace_reserved_name(cleaned_name if cleaned_name.strip(". ") else "_")


def generate_names(name: str) -> Iterator[str]:
    """Yield `a.txt`, `a (2).txt`, `a (3).txt` and so on, each within `MAX_NAME_SIZE` bytes."""
    match = EXTENSION_PATTERN.search(name)
    extension = match[0] if match else ""
    stem = name.removesuffix(extension).encode()
    for number in count(1):
        suffix = extension if number == 1 else f" ({number}){extension}"
        yield stem[: MAX_NAME_SIZE - len(suffix)].decode(errors="ignore") + suffix


def rename_exclusively(source: Path, target: Path) -> None:
    """Rename `source`, or raise FileExistsError. `os.rename` would replace `target`."""
    try:
        os.link(source, target)
    except FileExistsError:
        raise
    except OSError:
        # FAT and some network file systems have no hard links.
        target.touch(exist_ok=False)
        source.replace(target)
    else:
        source.unlink()


def rename_to_unused_name(source: Path, name: str) -> Path:
    names = generate_names(name)
    while True:
        target = source.with_name(next(names))
        try:
            rename_exclusively(source, target)
        except FileExistsError:
            continue
        return target


def require_free_space(directory: Path, required_size: int) -> None:
    free_size = shutil.disk_usage(directory).free
    if required_size > free_size:
        raise RequestError(
            "disk_full", f"Not enough space: {required_size} bytes needed, {free_size} free."
        )
