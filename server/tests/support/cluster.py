"""Several hubs that share a database and a Redis server of their own."""

import asyncio
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from subprocess import DEVNULL

from redis.asyncio import Redis
from redis.exceptions import ConnectionError as RedisConnectionError

from tests.support.server import run_hub
from tests.support.waiting import wait_until


@asynccontextmanager
async def run_cluster(database_url, hub_count):
    """Yields the hubs and a Redis client, once every hub has subscribed."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    redis_url = f"redis://127.0.0.1:{port}"
    server = await asyncio.create_subprocess_exec(
        "redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", "", stdout=DEVNULL
    )
    async with AsyncExitStack() as stack:
        stack.push_async_callback(server.wait)
        stack.callback(server.terminate)
        redis = await stack.enter_async_context(Redis.from_url(redis_url))

        async def has_subscribers(expected_count):
            try:
                return (await redis.pubsub_numsub("reachdeck"))[0][1] == expected_count
            except RedisConnectionError:
                return False

        await wait_until(lambda: has_subscribers(0))
        hubs = [
            await stack.enter_async_context(run_hub(database_url, redis_url=redis_url))
            for _ in range(hub_count)
        ]
        await wait_until(lambda: has_subscribers(hub_count))
        yield hubs, redis
