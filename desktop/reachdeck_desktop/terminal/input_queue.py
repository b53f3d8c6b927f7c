"""What was typed into the local terminal, kept until the host has acknowledged it."""

import time
from typing import NamedTuple

from reachdeck_desktop.connection.input_age import MAX_INPUT_AGE_SECONDS


class InputChunk(NamedTuple):
    offset: int
    data: bytes
    queued_at: float


class InputQueue:
    def __init__(self) -> None:
        self.chunks: list[InputChunk] = []
        self._end_offset = 0

    def append(self, data: bytes) -> InputChunk:
        self.chunks.append(InputChunk(self._end_offset, data, time.time()))
        self._end_offset += len(data)
        return self.chunks[-1]

    def acknowledge(self, offset: int) -> None:
        self.chunks = [chunk for chunk in self.chunks if chunk.offset >= offset]

    def resume_at(self, offset: int) -> bool:
        """Keep the input from `offset`. If its start is stale, drop it all and return True."""
        self.acknowledge(offset)
        if not self.chunks or time.time() - self.chunks[0].queued_at < MAX_INPUT_AGE_SECONDS:
            return False
        self.chunks = []
        self._end_offset = offset
        return True
