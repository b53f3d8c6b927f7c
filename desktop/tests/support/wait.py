import asyncio

from reachdeck_desktop.connection.tasks import call_handler

TIMEOUT_SECONDS = 60


async def wait_until(probe, timeout=TIMEOUT_SECONDS):
    """Poll a synchronous or asynchronous `probe`, and return its first truthy result."""
    async with asyncio.timeout(timeout):
        while not (result := await call_handler(probe)):
            await asyncio.sleep(0.02)
    return result
