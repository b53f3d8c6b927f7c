import asyncio
import inspect

TIMEOUT_SECONDS = 30


async def wait_until(get_value, timeout_seconds=TIMEOUT_SECONDS):
    """Returns the first truthy value of `get_value`, which may be a coroutine function."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if value := await value if inspect.isawaitable(value) else value:
                return value
            await asyncio.sleep(0.01)
