import asyncio
import secrets
from contextlib import asynccontextmanager

from reachdeck_hub.hub import Hub
from reachdeck_hub.server import HubServer
from reachdeck_hub.settings import Settings
from tests.support.waiting import wait_until

SECRET_KEY = secrets.token_hex(32)


@asynccontextmanager
async def run_hub(database_url, **settings):
    """Yields a hub that serves on loopback from the test's event loop, with its URL as `url`."""
    hub = Hub(Settings(database_url=database_url, secret_key=SECRET_KEY, **settings))
    server = HubServer(hub, "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    hub.url = f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    try:
        yield hub
    finally:
        server.should_exit = True
        await task
