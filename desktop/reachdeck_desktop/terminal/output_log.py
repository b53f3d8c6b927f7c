"""A session's most recent output, addressed by byte offset."""

import bisect
import re
from typing import NamedTuple

from reachdeck_desktop.terminal.modes import ModeTracker

# Fills the app's 10,000 lines of scrollback at 200 bytes a line.
DEFAULT_CAPACITY = 2 * 1024 * 1024
# The log is cut after a newline or before an escape sequence, if there is one this near.
CUT_SEARCH_SIZE = 4096
CUT_POINT = re.compile(rb"(?<=\n)|(?=\x1b)")
MAX_SIZE_CHANGE_COUNT = 1024


class GridSize(NamedTuple):
    cols: int
    rows: int


class SizeChange(NamedTuple):
    offset: int
    size: GridSize


class OutputLog:
    def __init__(self, size: GridSize, capacity: int = DEFAULT_CAPACITY) -> None:
        self.start_offset = 0
        self._capacity = capacity
        self._output = bytearray()
        self._size_changes = [SizeChange(0, size)]
        self._modes = ModeTracker()

    @property
    def end_offset(self) -> int:
        return self.start_offset + len(self._output)

    @property
    def size(self) -> GridSize:
        return self._size_changes[-1].size

    def get_start_modes(self) -> str:
        """Return the sequences that set the modes in effect at `start_offset`."""
        return self._modes.get_sequences()

    def append(self, output: bytes) -> None:
        self._output += output
        if len(self._output) > self._capacity:
            # An extra eighth goes too, so that not every append has to discard.
            self._discard(len(self._output) - self._capacity * 7 // 8)

    def record_size(self, size: GridSize) -> None:
        self._size_changes.append(SizeChange(self.end_offset, size))
        del self._size_changes[:-MAX_SIZE_CHANGE_COUNT]

    def read(self, offset: int, max_size: int) -> tuple[bytes, GridSize]:
        """Return output from `offset` up to the next resize, and the size it was written for."""
        next_index = max(bisect.bisect(self._size_changes, offset, key=lambda c: c.offset), 1)
        end_offset = offset + max_size
        if next_index < len(self._size_changes):
            end_offset = min(end_offset, self._size_changes[next_index].offset)
        output = self._output[offset - self.start_offset : end_offset - self.start_offset]
        return bytes(output), self._size_changes[next_index - 1].size

    def _discard(self, min_size: int) -> None:
        search_end = min(min_size + CUT_SEARCH_SIZE, len(self._output))
        cut_point = CUT_POINT.search(self._output, min_size, search_end)
        size = cut_point.start() if cut_point else search_end
        self._modes.scan_output(bytes(self._output[:size]))
        del self._output[:size]
        self.start_offset += size
