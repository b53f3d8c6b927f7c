"""Flow control for streams: one delay-based budget per viewer device, shared by its streams.

The budget estimates the link's rate from acknowledgements, and paces messages so that they wait
in the sender, where they can still be replaced or interrupted, and not in the network.
"""

import asyncio
import contextlib
import math
import time
from collections import deque
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from weakref import WeakValueDictionary

Clock = Callable[[], float]

MIN_WINDOW_BYTES = 16 * 1024
MAX_WINDOW_BYTES = 1024 * 1024
# A stream can always have this much in flight, so an echo never waits for another stream's bulk.
INTERACTIVE_BYTES = 2 * 1024
MAX_MESSAGE_BYTES = 64 * 1024
# A message occupies the link for about this long, and pacing tolerates a timer this late.
PACING_INTERVAL_SECONDS = 0.01
INITIAL_ROUND_TRIP_SECONDS = 0.1
# Delay above the base round trip that is attributed to a queue, not to jitter.
QUEUE_DELAY_THRESHOLD_SECONDS = 0.02
# A queue is drained down to this delay, so that the base round trip is measured again.
DRAINED_DELAY_SECONDS = 0.004
# The base round trip is the minimum of the current and the previous period.
BASE_ROUND_TRIP_PERIOD_SECONDS = 10.0
# The window holds 1.5 bandwidth-delay products, and on a short path at least this much more.
MIN_HEADROOM_SECONDS = 0.04
DRAIN_GAIN = 0.92
PROBE_GAIN = 1.2
STARTUP_GAIN = 2.0


@dataclass(frozen=True, slots=True)
class SentMessage:
    position: int
    byte_count: int
    sent_at: float
    # The budget's delivery count when this was sent, and the time at which it had that value.
    delivered_bytes: int
    delivered_at: float


@dataclass(frozen=True, slots=True, order=True)
class RoundTripSample:
    round_trip: float
    byte_count: int


class SendBudget:
    """The rate estimate, window and pacing of the link to one device."""

    def __init__(self) -> None:
        self.rate = MIN_WINDOW_BYTES / INITIAL_ROUND_TRIP_SECONDS
        self.window_bytes = MIN_WINDOW_BYTES
        self.in_flight_bytes = 0
        self.delivered_bytes = 0
        self.delivered_at = 0.0
        self.next_send_at = -math.inf
        self.changed = asyncio.Event()
        self.pacing_gain = STARTUP_GAIN
        self._queue_delays: deque[float] = deque([0.0], maxlen=3)

    def record_sent(self, position: int, byte_count: int, now: float) -> SentMessage:
        if self.in_flight_bytes == 0:
            self.delivered_at = now
        self.in_flight_bytes += byte_count
        start = max(self.next_send_at, now - PACING_INTERVAL_SECONDS)
        self.next_send_at = start + byte_count / (self.rate * self.pacing_gain)
        return SentMessage(position, byte_count, now, self.delivered_bytes, self.delivered_at)

    def record_delivered(
        self, message: SentMessage, round_trip: float, base: RoundTripSample
    ) -> None:
        """Update the estimate from `message`, whose stream's fastest recent message was `base`."""
        delivered_bytes = self.delivered_bytes - message.delivered_bytes
        excess = round_trip - base.round_trip
        extra_bytes = max(message.byte_count - base.byte_count, 0)
        self._queue_delays.append(excess - extra_bytes / self.rate)
        is_draining = self.pacing_gain == DRAIN_GAIN
        threshold = DRAINED_DELAY_SECONDS if is_draining else QUEUE_DELAY_THRESHOLD_SECONDS
        is_queueing = min(self._queue_delays) > threshold

        # Both are lower bounds: the throughput, and the speed at which the extra bytes crossed.
        sample = max(
            delivered_bytes
            / max(self.delivered_at - message.delivered_at, PACING_INTERVAL_SECONDS),
            extra_bytes / max(excess, QUEUE_DELAY_THRESHOLD_SECONDS),
        )
        # A low sample otherwise only shows that the sender had little to send.
        is_saturated = is_queueing and delivered_bytes >= MIN_WINDOW_BYTES
        if sample > self.rate:
            self.rate = sample
        elif is_saturated:
            self.rate += (sample - self.rate) * min(message.byte_count / delivered_bytes * 2, 1)

        if is_saturated:
            self.pacing_gain = DRAIN_GAIN
        elif is_draining:
            self.pacing_gain = PROBE_GAIN
        window = self.rate * max(1.5 * base.round_trip, base.round_trip + MIN_HEADROOM_SECONDS)
        self.window_bytes = round(min(max(window, MIN_WINDOW_BYTES), MAX_WINDOW_BYTES))

    def release(self, byte_count: int, now: float) -> None:
        self.in_flight_bytes -= byte_count
        if self.in_flight_bytes == 0:
            self.next_send_at = min(self.next_send_at, now)
        self.changed.set()


class CreditWindow:
    """One stream's use of a budget.

    A `position` is any number that increases along the stream, such as a frame's sequence number
    or the byte offset at which a chunk ends.
    """

    def __init__(self, budget: SendBudget, clock: Clock = time.monotonic) -> None:
        self.in_flight_bytes = 0
        self.smoothed_round_trip: float | None = None
        self._budget = budget
        self._clock = clock
        self._messages: deque[SentMessage] = deque()
        # Each stream has its own base, as it includes the viewer's time to draw or parse.
        self._base_samples = deque([RoundTripSample(math.inf, 0)], maxlen=2)
        self._period_started_at = clock()

    @property
    def rate(self) -> float:
        """The bytes per second to aim for: the estimate, or more until a limit has been found."""
        budget = self._budget
        return budget.rate * (STARTUP_GAIN if budget.pacing_gain == STARTUP_GAIN else 1)

    @property
    def available_bytes(self) -> int:
        """The size of the message to send now, or 0. An indivisible message can exceed it."""
        budget = self._budget
        shared_bytes = 0
        if self._clock() >= budget.next_send_at:
            paced_bytes = max(round(budget.rate * PACING_INTERVAL_SECONDS), 2 * INTERACTIVE_BYTES)
            free_bytes = budget.window_bytes - budget.in_flight_bytes
            shared_bytes = min(free_bytes, paced_bytes, MAX_MESSAGE_BYTES)
        return max(shared_bytes, INTERACTIVE_BYTES - self.in_flight_bytes, 0)

    @property
    def overdue_seconds(self) -> float:
        """How much longer than the base round trip the oldest message has been in flight."""
        if not self._messages:
            return 0.0
        age = self._clock() - self._messages[0].sent_at
        return max(age - min(self._base_samples).round_trip, 0.0)

    async def wait_for_credit(self) -> int:
        """Wait until `available_bytes` is positive, and return it."""
        while (byte_count := self.available_bytes) == 0:
            budget = self._budget
            is_full = budget.in_flight_bytes >= budget.window_bytes
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout(
                    None if is_full else budget.next_send_at - self._clock()
                ):
                    await self.wait_for_release()
        return byte_count

    async def wait_for_release(self) -> None:
        """Wait until any stream of the budget returns credit."""
        self._budget.changed.clear()
        await self._budget.changed.wait()

    def record_sent(self, position: int, byte_count: int) -> None:
        self._messages.append(self._budget.record_sent(position, byte_count, self._clock()))
        self.in_flight_bytes += byte_count

    def acknowledge(self, position: int) -> None:
        """Return the credit of every message up to `position`. A repeated position is ignored."""
        now = self._clock()
        byte_count = 0
        latest = None
        while self._messages and self._messages[0].position <= position:
            latest = self._messages.popleft()
            byte_count += latest.byte_count
        if latest is None:
            return
        round_trip = now - latest.sent_at
        self._record_round_trip(RoundTripSample(round_trip, latest.byte_count), now)
        self.in_flight_bytes -= byte_count
        self._budget.delivered_bytes += byte_count
        self._budget.delivered_at = now
        self._budget.record_delivered(latest, round_trip, min(self._base_samples))
        self._budget.release(byte_count, now)

    def close(self) -> None:
        """Return this stream's unacknowledged bytes to the budget."""
        self._budget.release(self.in_flight_bytes, self._clock())
        self.in_flight_bytes = 0
        self._messages.clear()

    def _record_round_trip(self, sample: RoundTripSample, now: float) -> None:
        if now - self._period_started_at > BASE_ROUND_TRIP_PERIOD_SECONDS:
            self._base_samples.append(sample)
            self._period_started_at = now
        self._base_samples[-1] = min(self._base_samples[-1], sample)
        previous = self.smoothed_round_trip or sample.round_trip
        self.smoothed_round_trip = previous + (sample.round_trip - previous) / 8


class SendBudgets:
    """The budgets of all viewer devices. A budget lives as long as one of its windows."""

    def __init__(self, clock: Clock = time.monotonic) -> None:
        self._clock = clock
        self._budgets: WeakValueDictionary[Hashable, SendBudget] = WeakValueDictionary()

    def open_window(self, device_id: Hashable) -> CreditWindow:
        return CreditWindow(self._budgets.setdefault(device_id, SendBudget()), self._clock)
