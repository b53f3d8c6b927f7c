"""Messages between hub processes, carried by python-socketio's client manager.

A message is an emit to a namespace that no client can join. The Redis manager hands every emit to
its base class in every process, which is where `LocalManager` takes these out.
"""

from collections.abc import Awaitable, Callable
from typing import Any

import socketio
from pydantic import SecretStr

CLUSTER_NAMESPACE = "/cluster"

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
    pass


class Cluster:
    def __init__(self, redis_url: SecretStr | None) -> None:
        self.has_peers = redis_url is not None
        self.manager = (
            RedisManager(redis_url.get_secret_value(), channel="reachdeck")
            if redis_url
            else LocalManager()
        )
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
