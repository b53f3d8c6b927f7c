"""Detects input that waited in a stalled connection. Viewers stamp it with the host's clock."""

import time

MAX_INPUT_AGE_SECONDS = 5.0


def get_host_time_ms() -> float:
    return time.time() * 1000


def is_input_stale(sent_at_ms: float) -> bool:
    return get_host_time_ms() - sent_at_ms > MAX_INPUT_AGE_SECONDS * 1000
