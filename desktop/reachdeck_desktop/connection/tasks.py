"""Runs event handlers so that related events keep their order."""

import asyncio
import inspect
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import ParamSpec, TypeVar

logger = logging.getLogger(__name__)

P = ParamSpec("P")
T = TypeVar("T")


async def call_handler(
    handler: Callable[P, T | Awaitable[T]], *args: P.args, **kwargs: P.kwargs
) -> T:
    """Call a synchronous or asynchronous `handler` and return its result."""
    result = handler(*args, **kwargs)
    return await result if inspect.isawaitable(result) else result


@dataclass
class _CountedLock:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    reference_count: int = 0


class KeyedLock:
    """One first-in, first-out lock per key, kept only while it is in use."""

    def __init__(self) -> None:
        self._locks: dict[Hashable, _CountedLock] = {}

    def get_active_keys(self) -> list[Hashable]:
        return list(self._locks)

    @asynccontextmanager
    async def acquire(self, key: Hashable) -> AsyncIterator[None]:
        entry = self._locks.get(key) or self._locks.setdefault(key, _CountedLock())
        entry.reference_count += 1
        try:
            async with entry.lock:
                yield
        finally:
            entry.reference_count -= 1
            if entry.reference_count == 0:
                del self._locks[key]


class BackgroundTasks:
    """Keeps tasks referenced until they finish, and logs their failures."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[object]] = set()

    def start(self, coroutine: Coroutine[object, object, object]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._handle_done)

    async def close(self, timeout: float = 0) -> None:
        """Give the tasks `timeout` seconds to finish, then cancel them."""
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=timeout)
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _handle_done(self, task: asyncio.Task[object]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and task.exception():
            logger.error("Background task failed", exc_info=task.exception())
