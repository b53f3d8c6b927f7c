from collections import deque

import pytest

from reachdeck_hub.files.window import MAX_WINDOW_SIZE, DelayWindow

QUEUE_DELAY = 0.02


def simulate_link(window, rate, round_trip, start_time=0.0, duration=20):
    """Returns the share of `rate` that the last half used, and its longest wait in the queue."""
    now = idle_at = start_time
    acknowledgements = deque()
    measured_size = longest_wait = 0
    while now < start_time + duration or acknowledgements:
        while window.available_size > 0 and now < start_time + duration:
            size = min(window.available_size, window.chunk_size, 16_384)
            window.record_sent(size, now)
            if now > start_time + duration / 2:
                measured_size += size
                longest_wait = max(longest_wait, idle_at - now)
            idle_at = max(idle_at, now) + size / rate
            acknowledgements.append((idle_at + round_trip, window.sent_offset))
        now, offset = acknowledgements.popleft()
        window.acknowledge(offset, now)
    return measured_size / (rate * duration / 2), longest_wait


@pytest.mark.parametrize(("rate", "round_trip"), [(250e3, 0.15), (1.25e6, 0.08), (12e6, 0.03)])
def test_link_is_full_and_its_queue_is_short(rate, round_trip):
    used_share, longest_wait = simulate_link(DelayWindow(0, QUEUE_DELAY), rate, round_trip)

    assert used_share > 0.97
    assert longest_wait < round_trip


def test_link_fills_again_after_the_path_becomes_longer():
    window = DelayWindow(0, QUEUE_DELAY)
    simulate_link(window, 1.25e6, 0.01)

    used_share, _ = simulate_link(window, 1.25e6, 0.15, start_time=30)

    assert used_share > 0.97


def test_size_is_bounded_on_a_fast_link():
    window = DelayWindow(0, QUEUE_DELAY)

    simulate_link(window, 1e9, 0.01, duration=1)

    assert window.size == MAX_WINDOW_SIZE


def test_report_of_unsent_bytes_adds_no_credit():
    window = DelayWindow(0, QUEUE_DELAY)

    window.acknowledge(10**12, now=0)

    assert window.available_size == window.size
