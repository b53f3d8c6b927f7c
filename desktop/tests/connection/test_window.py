import asyncio
import random
import statistics
from collections import deque

import pytest

from reachdeck_desktop.connection.window import (
    INTERACTIVE_BYTES,
    MAX_WINDOW_BYTES,
    MIN_WINDOW_BYTES,
    SendBudgets,
)


class SimulatedLink:
    """A bottleneck with an unbounded queue, on a simulated clock, and one sender that fills it."""

    def __init__(self, rate, round_trip, jitter=0.0):
        self.rate = rate
        self.round_trip = round_trip
        self.jitter = jitter
        self.now = 0.0
        self.budgets = SendBudgets(lambda: self.now)
        self.window = self.budgets.open_window("phone")
        self._random = random.Random(1)
        self._busy_until = 0.0
        self._offset = 0
        self._acks = deque()

    def run(self, seconds, message_bytes=None):
        """Return the fraction of the link that was used, and the median queue delay."""
        end, start_offset, queue_delays = self.now + seconds, self._offset, []
        while self.now < end:
            self.now += 0.001
            while self._acks and self._acks[0][0] <= self.now:
                self.window.acknowledge(self._acks.popleft()[1])
            while available_bytes := self.window.available_bytes:
                byte_count = message_bytes or available_bytes
                queue_delays.append(max(self._busy_until - self.now, 0))
                self._busy_until = max(self._busy_until, self.now) + byte_count / self.rate
                self._offset += byte_count
                self.window.record_sent(self._offset, byte_count)
                delay = self.round_trip + self._random.uniform(0, self.jitter)
                self._acks.append((self._busy_until + delay, self._offset))
        utilization = (self._offset - start_offset) / seconds / self.rate
        return utilization, statistics.median(queue_delays)


@pytest.mark.parametrize("message_bytes", [None, 30_000])
@pytest.mark.parametrize(
    ("rate", "round_trip", "jitter"),
    [(250_000, 0.15, 0), (1_250_000, 0.08, 0), (1_250_000, 0.08, 0.04), (12_000_000, 0.01, 0)],
)
def test_fills_the_link_without_a_long_queue(rate, round_trip, jitter, message_bytes):
    link = SimulatedLink(rate, round_trip, jitter)
    link.run(40, message_bytes)

    utilization, queue_delay = link.run(10, message_bytes)

    assert utilization > 0.85
    assert queue_delay < max(round_trip / 2, 0.04)


def test_drains_the_queue_after_the_link_slows_down():
    link = SimulatedLink(1_250_000, 0.08)
    link.run(5)
    link.rate = 125_000
    link.run(4)

    _, queue_delay = link.run(2)

    assert queue_delay < 0.08


def test_uses_a_link_that_has_become_faster():
    link = SimulatedLink(250_000, 0.08)
    link.run(5)
    link.rate = 2_500_000
    link.run(4)

    utilization, _ = link.run(2)

    assert utilization > 0.85


def test_stops_at_the_minimum_window_without_acknowledgements():
    link = SimulatedLink(1_250_000, round_trip=60)

    link.run(5)

    assert link.window.in_flight_bytes == MIN_WINDOW_BYTES


def test_never_exceeds_the_maximum_window():
    link = SimulatedLink(1e9, round_trip=0.2)
    link.run(10)
    link.round_trip = 60

    link.run(1)

    assert link.window.in_flight_bytes == MAX_WINDOW_BYTES


def test_leaves_only_interactive_credit_to_a_device_whose_budget_is_full():
    budgets = SendBudgets()
    bulk, terminal = budgets.open_window("phone"), budgets.open_window("phone")

    bulk.record_sent(1, 500_000)

    assert terminal.available_bytes == INTERACTIVE_BYTES


def test_keeps_the_budgets_of_devices_apart():
    budgets = SendBudgets()
    slow, fast = budgets.open_window("slow"), budgets.open_window("fast")

    slow.record_sent(1, 500_000)

    assert fast.available_bytes > INTERACTIVE_BYTES


async def test_wakes_a_sender_when_another_stream_closes():
    budgets = SendBudgets()
    closing, waiting = budgets.open_window("phone"), budgets.open_window("phone")
    waiting.record_sent(1, INTERACTIVE_BYTES)
    closing.record_sent(1, MIN_WINDOW_BYTES)
    credit = asyncio.create_task(waiting.wait_for_credit())
    await asyncio.sleep(0)
    assert not credit.done()

    closing.close()

    assert await asyncio.wait_for(credit, 10) > 0
