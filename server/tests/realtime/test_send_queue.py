import pytest
from engineio.packet import MESSAGE, Packet

from reachdeck_hub import limits
from reachdeck_hub.realtime.transport import SendQueue


@pytest.fixture
async def queue(monkeypatch):
    """A queue whose client has caused 100 packets and read none."""
    monkeypatch.setattr(limits, "MAX_QUEUED_PACKETS_PER_SOCKET", 5)
    queue = SendQueue()
    for _ in range(100):
        await queue.put(Packet(MESSAGE, "refused"))
    return queue


async def test_queue_stops_growing_at_twice_the_limit(queue):
    assert queue.qsize() == 10


async def test_discarding_keeps_only_the_end_marker(queue):
    await queue.put(None)

    queue.discard_packets()

    assert (queue.get_nowait(), queue.removed_bytes) == (None, queue.added_bytes)
