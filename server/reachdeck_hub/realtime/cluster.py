"""Messages between hub processes, carried by python-socketio's client manager.

A message is an emit to a namespace that no client can join. The Redis manager hands every emit to
its base class in every process, which is where `LocalManager` takes these out.
"""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Any

import socketio
from pydantic import SecretStr

CLUSTER_NAMESPACE = "/cluster"
# redis-py refuses a command beyond 100 connections, and python-socketio then replaces the pool.
MAX_CONCURRENT_PUBLISH_COUNT = 64

ClusterMessage = dict[str, Any]
ClusterHandler = Callable[[ClusterMessage], Awaitable[None]]


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    cluster_handlers: dict[str, list[ClusterHandler]]

    async def emit(self, event: str, data: Any, namespace: str, **options: Any) -> None:
        if namespace != CLUSTER_NAMESPACE:
            await super().emit(event, data, namespace, **options)
            return
        for handler in self.cluster_handlers.get(event, ()):
            await handler(data)


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    def __init__(self, url: str) -> None:
        super().__init__(url, channel="reachdeck")
        self._publish_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PUBLISH_COUNT)

    async def _publish(self, data: object) -> None:
        """The pub/sub manager's hook for subclasses. The local handlers have already run."""
        async with self._publish_semaphore:
            await super()._publish(data)


class Cluster:
    def __init__(self, redis_url: SecretStr | None) -> None:
        self.has_peers = redis_url is not None
        self.manager = RedisManager(redis_url.get_secret_value()) if redis_url else LocalManager()
        self.manager.cluster_handlers = {}

    def start(self) -> None:
        """Starts listening now: python-socketio would wait for this process's first socket."""
        self.manager.server.manager_initialized = True
        self.manager.initialize()

    def subscribe(self, topic: str, handler: ClusterHandler) -> None:
        """`handler` must return quickly, since it holds up the messages behind it."""
        self.manager.cluster_handlers.setdefault(topic, []).append(handler)

    async def publish(self, topic: str, message: ClusterMessage) -> None:
        """Runs the topic's handlers in every process. `message` holds JSON values and bytes."""
        await self.manager.emit(topic, message, CLUSTER_NAMESPACE)
