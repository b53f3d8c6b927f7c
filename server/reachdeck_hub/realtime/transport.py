"""The Socket.IO server and its wire encoding."""

import json
from typing import Any

import socketio
from pydantic_core import to_json

from reachdeck_hub.limits import MAX_MESSAGE_BYTES


class JsonCodec:
    """Encodes the UUIDs, datetimes and enums that `model_dump` leaves beside binary fields."""

    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return to_json(value).decode()


def create_socket_server(manager: socketio.AsyncManager) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        json=JsonCodec,
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # OriginMiddleware checks the Origin header for sockets and routes alike.
        cors_allowed_origins=[],
    )
