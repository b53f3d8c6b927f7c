"""How a feature declares its socket events. The declarations are also the contract's event map."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, TypeVar

from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime import forwarding
from reachdeck_hub.realtime.connection import Connection, Role
from reachdeck_hub.realtime.forwarding import StreamRule
from reachdeck_hub.realtime.schemas import DeviceRequest, StreamMessage, StreamOpen
from reachdeck_hub.schemas import Empty, WireModel

EventHandler = Callable[[Hub, Connection, Any], Awaitable[WireModel | None]]
Handler = TypeVar("Handler", bound=EventHandler)
OpenPayload = TypeVar("OpenPayload", bound=StreamOpen)


class Delivery(StrEnum):
    HUB = "Handled by the hub, in the order sent."
    HUB_UNORDERED = "Handled by the hub, without waiting for earlier events."
    PUSH = "Sent by the hub only."
    DEVICE_REQUEST = "Forwarded to the device `deviceId`, which acknowledges it."
    STREAM_MESSAGE = "Relayed to the other end of the stream. The hub acknowledges it."
    STREAM_REQUEST = "Relayed to the other end of the stream, which acknowledges it."


@dataclass(frozen=True, slots=True)
class EventDefinition:
    name: str
    delivery: Delivery
    payload_model: type[WireModel]
    result_model: type[WireModel]
    handler: EventHandler | None


class EventRouter:
    def __init__(self) -> None:
        self.definitions: list[EventDefinition] = []
        self.services: list[Callable[[Hub], object]] = []

    def add_service(self, service_class: Callable[[Hub], object]) -> None:
        """Creates a `hub.get_service` instance at start-up, as a cluster subscriber needs."""
        self.services.append(service_class)

    def on(
        self,
        name: str,
        payload_model: type[WireModel],
        result_model: type[WireModel] = Empty,
        *,
        delivery: Delivery = Delivery.HUB,
    ) -> Callable[[Handler], Handler]:
        """Registers a handler. One socket's `Delivery.HUB` handlers run one at a time, in order."""

        def register_handler(handler: Handler) -> Handler:
            self.definitions.append(
                EventDefinition(name, delivery, payload_model, result_model, handler)
            )
            return handler

        return register_handler

    def add_push(
        self, name: str, payload_model: type[WireModel], result_model: type[WireModel] = Empty
    ) -> None:
        """Declares an event, or with `result_model` a request, that only the hub sends."""
        self.definitions.append(
            EventDefinition(name, Delivery.PUSH, payload_model, result_model, None)
        )

    def add_device_request(
        self,
        name: str,
        payload_model: type[DeviceRequest],
        result_model: type[WireModel] = Empty,
        *,
        capability: Capability | None = None,
    ) -> None:
        @self.on(name, payload_model, result_model, delivery=Delivery.DEVICE_REQUEST)
        async def forward_request(hub: Hub, sender: Connection, payload: Any) -> WireModel:
            socket_id = await forwarding.authorize_request(hub, sender, payload, capability)
            return await hub.relay.request(socket_id, name, payload, result_model)

    def add_stream(
        self,
        name: str,
        payload_model: type[OpenPayload],
        result_model: type[WireModel] = Empty,
        *,
        kind: str,
        get_capability: Callable[[OpenPayload], Capability],
    ) -> None:
        @self.on(name, payload_model, result_model, delivery=Delivery.DEVICE_REQUEST)
        async def open_stream(hub: Hub, viewer: Connection, payload: Any) -> WireModel:
            return await forwarding.open_stream(
                hub, viewer, name, payload, result_model, kind, get_capability(payload)
            )

    def add_stream_message(
        self,
        name: str,
        payload_model: type[StreamMessage],
        *,
        kind: str,
        sender: Role | None = None,
        capability: Capability | None = None,
    ) -> None:
        rule = StreamRule(kind, sender, capability)

        @self.on(name, payload_model, delivery=Delivery.STREAM_MESSAGE)
        async def relay_message(hub: Hub, connection: Connection, payload: Any) -> None:
            stream_id = str(payload.stream_id)
            async with connection.relay_lock:
                rule.authorize_sender(connection, stream_id)
                await hub.relay.send_stream_message(
                    connection, stream_id, connection.streams[stream_id], name, payload.model_dump()
                )

    def add_stream_request(
        self,
        name: str,
        payload_model: type[StreamMessage],
        result_model: type[WireModel] = Empty,
        *,
        kind: str,
        sender: Role | None = None,
        capability: Capability | None = None,
    ) -> None:
        rule = StreamRule(kind, sender, capability)

        @self.on(name, payload_model, result_model, delivery=Delivery.STREAM_REQUEST)
        async def relay_request(hub: Hub, connection: Connection, payload: Any) -> WireModel:
            async with connection.relay_lock:
                peer_socket_id = rule.authorize_sender(connection, str(payload.stream_id))
                reply = await hub.relay.send_request(peer_socket_id, name, payload)
            return await hub.relay.wait_for_result(reply, result_model)
