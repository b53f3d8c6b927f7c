"""Conversion between local paths and their form on the wire.

Python represents a byte of a file name that is not valid UTF-8 as a lone surrogate, which JSON
cannot carry. On the wire such a code point, and U+FFFD itself, is U+FFFD followed by its four
hexadecimal digits. Every other path is sent unchanged.
"""

import os
import re
from pathlib import Path

UNENCODABLE_PATTERN = re.compile("[\ud800-\udfff\ufffd]")
ESCAPE_PATTERN = re.compile("\ufffd(D[89A-F][0-9A-F]{2}|FFFD)")


def encode_path(path: str | Path) -> str:
    return UNENCODABLE_PATTERN.sub(lambda match: f"\ufffd{ord(match[0]):04X}", str(path))


def decode_path(wire_path: str) -> str:
    return ESCAPE_PATTERN.sub(lambda match: chr(int(match[1], 16)), wire_path)


def get_display_name(name: str) -> str:
    return UNENCODABLE_PATTERN.sub("\ufffd", name)


def resolve_path(wire_path: str, wire_base_path: str | None = None) -> Path:
    """Return the absolute path for `wire_path`, keeping the names of symbolic links.

    `~` is expanded, and a relative path starts at `wire_base_path`, or else at the home directory.
    """
    base_path = resolve_path(wire_base_path) if wire_base_path else Path.home()
    return Path(os.path.normpath(base_path / os.path.expanduser(decode_path(wire_path))))
