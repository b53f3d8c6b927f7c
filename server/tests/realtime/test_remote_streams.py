"""The viewer and the host are on different hub processes, and Redis may lose messages."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from reachdeck_hub import maintenance
from reachdeck_hub.realtime.cluster import MAX_CONCURRENT_PUBLISH_COUNT
from reachdeck_hub.realtime.relay import MAX_SILENT_CHECK_COUNT
from tests.support.cluster import run_cluster
from tests.support.streams import create_frame, open_screen_stream


@pytest.fixture(scope="module")
async def cluster(database_url):
    with pytest.MonkeyPatch.context() as patch:
        # The tests run each check themselves.
        patch.setattr(maintenance, "STREAM_CHECK_INTERVAL_SECONDS", 3600)
        async with run_cluster(database_url, 2) as cluster:
            yield cluster


@pytest.fixture
def hubs(cluster):
    return cluster[0]


@pytest.fixture
def drop_messages(cluster):
    redis = cluster[1]

    @asynccontextmanager
    async def deny_publishing():
        await redis.execute_command("ACL SETUSER", "default", "-publish")
        try:
            yield
        finally:
            await redis.execute_command("ACL SETUSER", "default", "+publish")

    return deny_publishing


@pytest.fixture
async def computer(account, hubs):
    return await account.connect_device("computer", hubs[0].url)


@pytest.fixture
async def phone(account, hubs):
    return await account.connect_device("phone", hubs[1].url)


async def test_concurrent_messages_arrive_in_order(phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    expected = list(range(1, 101))

    for sequence in expected:
        await computer.socket.emit("screen:frame", create_frame(stream_id, sequence))

    assert [(await phone.receive("screen:frame"))["sequence"] for _ in expected] == expected


async def test_message_after_a_gap_closes_both_ends(drop_messages, phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    async with drop_messages():
        await computer.request("screen:frame", create_frame(stream_id, 1))

    await computer.request("screen:frame", create_frame(stream_id, 2))

    assert (await phone.receive("stream:close"))["reason"] == "disconnected"
    assert (await computer.receive("stream:close"))["reason"] == "disconnected"
    assert phone.events["screen:frame"].empty()


async def test_keepalive_reveals_a_lost_last_message(drop_messages, hubs, phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    async with drop_messages():
        await computer.request("screen:frame", create_frame(stream_id))

    await hubs[0].relay.check_remote_streams()

    assert (await phone.receive("stream:close"))["reason"] == "disconnected"


async def test_stream_whose_close_was_lost_times_out(drop_messages, hubs, phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    async with drop_messages():
        await phone.request("stream:close", {"streamId": stream_id})

    for _ in range(MAX_SILENT_CHECK_COUNT + 1):
        await hubs[0].relay.check_remote_streams()

    assert (await computer.receive("stream:close"))["reason"] == "disconnected"


async def test_keepalives_keep_an_idle_stream_open(hubs, phone, computer):
    stream_id = await open_screen_stream(phone, computer)

    for _ in range(MAX_SILENT_CHECK_COUNT + 1):
        for hub in hubs:
            await hub.relay.check_remote_streams()
        # Its request and its reply follow the keepalives through Redis.
        await phone.request("device:ping", {"deviceId": computer.id})
    await computer.request("screen:frame", create_frame(stream_id))

    assert (await phone.receive("screen:frame"))["streamId"] == stream_id
    assert "stream:keepalive" not in phone.events


async def test_burst_of_messages_shares_one_pool_of_redis_connections(cluster):
    hubs, redis = cluster
    initial_count = (await redis.info("stats"))["total_connections_received"]

    await asyncio.gather(*(hubs[0].cluster.publish("burst", {}) for _ in range(500)))

    opened_count = (await redis.info("stats"))["total_connections_received"] - initial_count
    # The other hub may open a few meanwhile.
    assert opened_count < 2 * MAX_CONCURRENT_PUBLISH_COUNT
