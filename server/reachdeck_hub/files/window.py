"""How many bytes of a download may be in flight on one link."""

from collections import deque
from dataclasses import dataclass

from reachdeck_hub.files.schemas import MAX_CHUNK_SIZE

MIN_WINDOW_SIZE = 16 * 1024
INITIAL_WINDOW_SIZE = 64 * 1024
# Bounds the hub's memory per download.
MAX_WINDOW_SIZE = 4 * MAX_CHUNK_SIZE
MIN_CHUNK_SIZE = 2 * 1024
INITIAL_CHUNK_SIZE = 16 * 1024
# A full window gives `MAX_CHUNK_SIZE`. Each chunk has a fixed CPU cost at both ends.
MIN_CHUNKS_PER_WINDOW = 4


@dataclass(frozen=True)
class SentChunk:
    end_offset: int
    sent_at: float
    in_flight_size: int


class DelayWindow:
    """Keeps the link busy while adding at most `queue_delay` seconds to its round trip.

    Once per round trip, the size becomes the best delivery rate of that round multiplied by the
    shortest round trip plus `queue_delay`.
    """

    def __init__(self, offset: int, queue_delay: float) -> None:
        self.size = INITIAL_WINDOW_SIZE
        self.chunk_size = INITIAL_CHUNK_SIZE
        self.sent_offset = offset
        self._acknowledged_offset = offset
        self._queue_delay = queue_delay
        self._chunks: deque[SentChunk] = deque()
        self._base_round_trip = float("inf")
        self._round_end_offset = offset + INITIAL_WINDOW_SIZE
        self._round_rate = 0.0

    @property
    def available_size(self) -> int:
        return self.size - (self.sent_offset - self._acknowledged_offset)

    def record_sent(self, size: int, now: float) -> None:
        self.sent_offset += size
        in_flight_size = self.sent_offset - self._acknowledged_offset
        self._chunks.append(SentChunk(self.sent_offset, now, in_flight_size))

    def acknowledge(self, offset: int, now: float) -> None:
        self._acknowledged_offset = max(self._acknowledged_offset, min(offset, self.sent_offset))
        while self._chunks and self._chunks[0].end_offset <= offset:
            chunk = self._chunks.popleft()
            round_trip = max(now - chunk.sent_at, 1e-6)
            self._base_round_trip = min(self._base_round_trip, round_trip)
            self._round_rate = max(self._round_rate, chunk.in_flight_size / round_trip)
            if chunk.end_offset >= self._round_end_offset:
                self._finish_round(round_trip)

    def _finish_round(self, round_trip: float) -> None:
        if self.size == MIN_WINDOW_SIZE:
            # So little in flight queues nothing: the path itself has become longer.
            self._base_round_trip = round_trip
        target_size = int(self._round_rate * (self._base_round_trip + self._queue_delay))
        self.size = max(MIN_WINDOW_SIZE, min(target_size, 4 * self.size, MAX_WINDOW_SIZE))
        # The time that a chunk takes to transmit is measured as delay, so it gets half the budget.
        chunk_size = int(self._round_rate * self._queue_delay / 2)
        self.chunk_size = max(MIN_CHUNK_SIZE, min(chunk_size, self.size // MIN_CHUNKS_PER_WINDOW))
        self._round_end_offset = self.sent_offset + 1
        self._round_rate = 0.0
