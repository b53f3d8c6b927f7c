"""The Socket.IO server and its wire encoding."""

import asyncio
import json
from typing import Any

import socketio
from pydantic_core import to_json
from socketio.packet import Packet

from reachdeck_hub import limits


class JsonCodec:
    """Encodes the UUIDs, datetimes and enums that `model_dump` leaves beside binary fields."""

    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return to_json(value).decode()


def has_binary_field(value: object) -> bool:
    if isinstance(value, dict):
        return any(map(has_binary_field, value.values()))
    return isinstance(value, bytes)


def extract_binary_fields(value: object, attachments: list[bytes]) -> object:
    if isinstance(value, dict):
        return {key: extract_binary_fields(item, attachments) for key, item in value.items()}
    if isinstance(value, bytes):
        attachments.append(value)
        return {"_placeholder": True, "num": len(attachments) - 1}
    return value


class FieldPacket(Packet):  # type: ignore[misc]
    """Looks for outgoing binary data in fields only, since no list in the contract holds any.

    The base class visits every item of a frame's layers or a directory's entries, twice.
    """

    @classmethod
    def data_is_binary(cls, data: object) -> bool:
        return isinstance(data, list) and any(map(has_binary_field, data))

    @classmethod
    def deconstruct_binary(cls, data: list[object]) -> tuple[list[object], list[bytes]]:
        attachments: list[bytes] = []
        return [extract_binary_fields(item, attachments) for item in data], attachments


def get_packet_size(packet: Any) -> int:
    """`packet` is an Engine.IO packet, or the None that ends a queue."""
    return len(packet.data) if packet and isinstance(packet.data, str | bytes) else 0


class SendQueue(asyncio.Queue[Any]):
    """A socket's unsent packets. It counts their bytes, since python-socketio sets no bound."""

    added_bytes = 0
    removed_bytes = 0

    def put_nowait(self, item: Any) -> None:
        # A signed-in socket is disconnected long before this. Any socket can cause refusals.
        if item is not None and self.qsize() >= 2 * limits.MAX_QUEUED_PACKETS_PER_SOCKET:
            return
        super().put_nowait(item)
        self.added_bytes += get_packet_size(item)

    def get_nowait(self) -> Any:
        item = super().get_nowait()
        self.removed_bytes += get_packet_size(item)
        return item

    def discard_packets(self) -> None:
        for _ in range(self.qsize()):
            item = self.get_nowait()
            self.task_done()
            if item is None:
                self.put_nowait(None)


def create_socket_server(manager: socketio.AsyncManager) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        serializer=FieldPacket,
        json=JsonCodec,
        transports=["websocket"],
        max_http_buffer_size=limits.MAX_MESSAGE_BYTES,
        # OriginMiddleware checks the Origin header for sockets and routes alike.
        cors_allowed_origins=[],
    )
    server.eio.create_queue = SendQueue
    return server
