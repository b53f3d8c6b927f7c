"""The services of one hub process, handed to every route and event handler."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from reachdeck_hub.database import Database
from reachdeck_hub.mail import Mailer
from reachdeck_hub.realtime.cluster import Cluster
from reachdeck_hub.realtime.connection import ConnectionRegistry
from reachdeck_hub.realtime.relay import Relay
from reachdeck_hub.realtime.transport import create_socket_server
from reachdeck_hub.settings import Settings

Service = TypeVar("Service")


class Hub:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.database = Database(settings.get_engine_url())
        self.mailer = Mailer(settings)
        self.cluster = Cluster(settings.redis_url)
        self.socket_server = create_socket_server(self.cluster.manager)
        self.connections = ConnectionRegistry()
        self.relay = Relay(self.cluster, self.connections)
        self.is_stopping = False
        self._services: dict[Callable[[Hub], Any], Any] = {}

    def get_service(self, service_class: Callable[["Hub"], Service]) -> Service:
        """Returns this process's one instance of a feature's stateful service."""
        if service_class not in self._services:
            self._services[service_class] = service_class(self)
        return cast(Service, self._services[service_class])
