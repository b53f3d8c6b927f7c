"""The event rate of one socket."""

import time

from reachdeck_hub.errors import RateLimitedError
from reachdeck_hub.limits import EVENT_BURST_SECONDS


class TokenBucket:
    __slots__ = ("_capacity", "_rate", "_token_count", "_updated_at")

    def __init__(self, events_per_second: int) -> None:
        self._rate = events_per_second
        self._capacity = events_per_second * EVENT_BURST_SECONDS
        self._token_count = float(self._capacity)
        self._updated_at = time.monotonic()

    def take_token(self) -> None:
        now = time.monotonic()
        refill = (now - self._updated_at) * self._rate
        self._token_count = min(self._capacity, self._token_count + refill)
        self._updated_at = now
        if self._token_count < 1:
            raise RateLimitedError(f"More than {self._rate} events a second")
        self._token_count -= 1
