"""The download's request, the phone and the host are each on another hub process."""

import asyncio
import socket
from contextlib import AsyncExitStack
from subprocess import DEVNULL

import httpx
import pytest
from redis.asyncio import Redis
from redis.exceptions import ConnectionError as RedisConnectionError

from reachdeck_hub.files import pacer
from tests.files.file_host import MIB, FileHost
from tests.support.clients import ClientFactory
from tests.support.server import run_hub
from tests.support.waiting import wait_until

PROCESS_COUNT = 3


@pytest.fixture(scope="module")
async def hubs(database_url):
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
            for _ in range(PROCESS_COUNT)
        ]
        await wait_until(lambda: has_subscribers(PROCESS_COUNT))
        yield hubs


@pytest.fixture
async def paced_download(hubs, monkeypatch):
    monkeypatch.setattr(pacer, "REPORT_TIMEOUT_SECONDS", 600)
    async with ClientFactory() as clients:
        account = await clients.create_account(hubs[0].url)
        host = FileHost(await account.connect_device("computer"), size=MIB)
        phone = await account.connect_device("phone", hubs[1].url)
        download = await host.request_download(phone)
        http = clients.create_client(hubs[2].url).http
        async with http.stream("GET", download["url"] + "&paced=true") as response:
            yield host, phone, download["downloadId"], response


async def test_reports_reach_the_download(paced_download):
    host, phone, download_id, response = paced_download
    content = b""

    async for chunk in response.aiter_raw():
        content += chunk
        await phone.request("files:progress", {"downloadId": download_id, "offset": len(content)})

    assert content == host.content


async def test_revocation_reaches_the_download(paced_download):
    _, phone, _, response = paced_download

    await phone.http.post("/auth/logout")

    with pytest.raises(httpx.RemoteProtocolError):
        await response.aread()
