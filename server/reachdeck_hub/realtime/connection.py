"""The authenticated sockets of this process, and the stream grants that are kept with them."""

import asyncio
import marshal
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

import socketio
from socketio import packet

from reachdeck_hub import limits
from reachdeck_hub.errors import DeviceOfflineError, LimitExceededError, NotRegisteredError
from reachdeck_hub.realtime.acknowledgements import create_error_acknowledgement
from reachdeck_hub.realtime.rate_limit import TokenBucket
from reachdeck_hub.realtime.transport import SendQueue

Payload = dict[str, Any]


class Role(StrEnum):
    HOST = "host"
    VIEWER = "viewer"


@dataclass(slots=True)
class Stream:
    """One end of an authorized stream. `peer_socket_id` is None until the host is known."""

    kind: str
    role: Role
    capability: str
    peer_socket_id: str | None = None
    queued_bytes: int = 0
    sent_message_count: int = 0
    received_message_count: int = 0
    # Consecutive runs of `Relay.check_remote_streams` with no message from the peer's process.
    silent_check_count: int = 0


class Connection:
    def __init__(
        self, server: socketio.AsyncServer, socket_id: str, user_id: UUID, session_id: UUID
    ) -> None:
        self.socket_id = socket_id
        self.user_id = user_id
        self.session_id = session_id
        self.device_id: UUID | None = None
        self.is_reachable = False
        self.streams: dict[str, Stream] = {}
        self.pending_request_count = 0
        self._pending_bytes = 0
        self.stream_rate = TokenBucket(limits.STREAM_EVENTS_PER_SECOND)
        self.request_rate = TokenBucket(limits.REQUEST_EVENTS_PER_SECOND)
        # python-socketio runs each event in its own task. These locks restore the sender's order,
        # separately, so that a slow database never holds up a stream.
        self.relay_lock = asyncio.Lock()
        self.handler_lock = asyncio.Lock()
        self._pending_replies: set[asyncio.Future[Any]] = set()

        self._server = server
        self._transport_id = server.manager.eio_sid_from_sid(socket_id, "/")
        self._send_queue: SendQueue = server.eio.sockets[self._transport_id].queue
        # Each unsent stream message: its end offset in the send queue, its size and its stream.
        self._stream_messages: deque[tuple[int, int, Stream]] = deque()

    def require_device_id(self) -> UUID:
        if self.device_id is None:
            raise NotRegisteredError
        return self.device_id

    def add_stream(self, stream_id: str, stream: Stream) -> None:
        if len(self.streams) >= limits.MAX_STREAMS_PER_SOCKET:
            raise LimitExceededError(
                f"A device can have {limits.MAX_STREAMS_PER_SOCKET} streams open at once"
            )
        self.streams[stream_id] = stream

    @contextmanager
    def count_pending_request(self) -> Iterator[None]:
        if self.pending_request_count >= limits.MAX_PENDING_REQUESTS_PER_SOCKET:
            raise LimitExceededError(
                f"A socket can have {limits.MAX_PENDING_REQUESTS_PER_SOCKET} unanswered requests"
            )
        self.pending_request_count += 1
        try:
            yield
        finally:
            self.pending_request_count -= 1

    @contextmanager
    def count_pending_bytes(self, data: Payload | None) -> Iterator[None]:
        """Bounds the payloads that the hub holds while this socket's handlers wait."""
        # The message's own size is not passed to handlers, and this is the cheapest estimate.
        byte_count = len(marshal.dumps(data))
        if self._pending_bytes + byte_count > limits.MAX_PENDING_BYTES_PER_SOCKET:
            mebibytes = limits.MAX_PENDING_BYTES_PER_SOCKET // limits.MIB
            raise LimitExceededError(f"A socket can have {mebibytes} MiB of unanswered events")
        self._pending_bytes += byte_count
        try:
            yield
        finally:
            self._pending_bytes -= byte_count

    @property
    def is_stalled(self) -> bool:
        """Whether the client has left more unread than the hub holds for one socket."""
        queue = self._send_queue
        return (
            queue.added_bytes - queue.removed_bytes > limits.MAX_QUEUED_BYTES_PER_SOCKET
            or queue.qsize() > limits.MAX_QUEUED_PACKETS_PER_SOCKET
        )

    async def send_event(self, event: str, payload: Payload, stream: Stream | None = None) -> None:
        """Queues an event. With `stream`, it also updates that stream's `queued_bytes`."""
        if self.is_stalled:
            await self.disconnect()
            return
        encoded = self._server.packet_class(packet.EVENT, data=[event, payload]).encode()
        byte_count = 0
        for part in encoded if isinstance(encoded, list) else [encoded]:
            await self._server.eio.send(self._transport_id, part)
            byte_count += len(part)
        if stream:
            self._release_sent_messages()
            self._stream_messages.append((self._send_queue.added_bytes, byte_count, stream))
            stream.queued_bytes += byte_count

    async def send_request(self, event: str, payload: Payload, reply: asyncio.Future[Any]) -> None:
        """Emits an event whose acknowledgement resolves `reply`."""

        def resolve_reply(acknowledgement: Any = None, *_extra: Any) -> None:
            if not reply.done():
                reply.set_result(acknowledgement)

        def remove_callback(_reply: asyncio.Future[Any]) -> None:
            self._pending_replies.discard(reply)
            # python-socketio keeps an unanswered callback until the socket closes.
            callbacks = self._server.manager.callbacks.get(self.socket_id, {})
            for callback_id in [key for key, value in callbacks.items() if value is resolve_reply]:
                del callbacks[callback_id]

        self._pending_replies.add(reply)
        reply.add_done_callback(remove_callback)
        await self._server.emit(
            event, payload, to=self.socket_id, callback=resolve_reply, ignore_queue=True
        )

    def fail_pending_replies(self) -> None:
        for reply in self._pending_replies:
            if not reply.done():
                reply.set_result(create_error_acknowledgement(DeviceOfflineError()))

    async def disconnect(self) -> None:
        await self._server.disconnect(self.socket_id, ignore_queue=True)

    def _release_sent_messages(self) -> None:
        messages = self._stream_messages
        while messages and messages[0][0] <= self._send_queue.removed_bytes:
            _end_offset, byte_count, stream = messages.popleft()
            stream.queued_bytes -= byte_count


class ConnectionRegistry:
    def __init__(self) -> None:
        self._by_socket_id: dict[str, Connection] = {}
        self._by_user_id: dict[UUID, set[Connection]] = {}

    def __iter__(self) -> Iterator[Connection]:
        return iter(list(self._by_socket_id.values()))

    def __len__(self) -> int:
        return len(self._by_socket_id)

    def get(self, socket_id: str) -> Connection | None:
        return self._by_socket_id.get(socket_id)

    def list_for_account(self, user_id: UUID) -> list[Connection]:
        return list(self._by_user_id.get(user_id, ()))

    def add(self, connection: Connection) -> None:
        account_connections = self._by_user_id.setdefault(connection.user_id, set())
        if len(account_connections) >= limits.MAX_SOCKETS_PER_ACCOUNT:
            raise LimitExceededError(
                f"An account can have {limits.MAX_SOCKETS_PER_ACCOUNT} connections at once"
            )
        account_connections.add(connection)
        self._by_socket_id[connection.socket_id] = connection

    def remove(self, connection: Connection) -> None:
        connection.fail_pending_replies()
        if self._by_socket_id.pop(connection.socket_id, None) is None:
            return
        account_connections = self._by_user_id[connection.user_id]
        account_connections.remove(connection)
        if not account_connections:
            del self._by_user_id[connection.user_id]
