"""Delivers events, requests and stream messages to sockets, in whichever process they are.

Callers have already authorized the delivery: see `router.py`.

Redis drops messages while a process is disconnected from it. Stream messages are therefore
numbered, and a stream with a gap is closed, so that its viewer opens a new one and resumes.
"""

import asyncio
from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from reachdeck_hub.errors import ConflictError, DeviceOfflineError, HubError
from reachdeck_hub.limits import MAX_QUEUED_BYTES_PER_STREAM
from reachdeck_hub.realtime.acknowledgements import (
    Result,
    create_error_acknowledgement,
    parse_acknowledgement,
)
from reachdeck_hub.realtime.cluster import Cluster, ClusterMessage
from reachdeck_hub.realtime.connection import Connection, ConnectionRegistry, Payload, Role, Stream
from reachdeck_hub.schemas import WireModel

REQUEST_TIMEOUT_SECONDS = 10
CLOSE_EVENT = "stream:close"
# Passes between hub processes only, and reveals the loss of a stream's latest messages.
KEEPALIVE_EVENT = "stream:keepalive"
STREAM_CHECK_INTERVAL_SECONDS = 2
MAX_SILENT_CHECK_COUNT = 7
# Its messages hold `user_id` and `session_ids`.
SESSIONS_REVOKED_TOPIC = "sessions-revoked"


class Relay:
    def __init__(self, cluster: Cluster, connections: ConnectionRegistry) -> None:
        self._cluster = cluster
        self._connections = connections
        self._remote_replies: dict[str, asyncio.Future[Any]] = {}
        self._reply_tasks: set[asyncio.Task[None]] = set()
        cluster.subscribe("account-event", self._deliver_account_event)
        cluster.subscribe("stream-message", self._deliver_stream_message)
        cluster.subscribe("request", self._deliver_remote_request)
        cluster.subscribe("reply", self._deliver_remote_reply)
        cluster.subscribe(SESSIONS_REVOKED_TOPIC, self._disconnect_sessions)
        cluster.subscribe("socket-lost", self._close_streams_of_lost_socket)

    async def emit_to_account(self, user_id: UUID, event: str, payload: WireModel) -> None:
        message = {"user_id": str(user_id), "event": event, "payload": payload.model_dump()}
        await self._cluster.publish("account-event", message)

    async def disconnect_sessions(self, user_id: UUID, session_ids: Collection[UUID]) -> None:
        message = {"user_id": str(user_id), "session_ids": [str(value) for value in session_ids]}
        await self._cluster.publish(SESSIONS_REVOKED_TOPIC, message)

    async def report_lost_socket(self, user_id: UUID, socket_id: str) -> None:
        """Ends the streams of a socket that is half-open, or whose process has died."""
        await self._cluster.publish(
            "socket-lost", {"user_id": str(user_id), "socket_id": socket_id}
        )

    # Requests

    async def request(
        self, socket_id: str, event: str, payload: WireModel, result_model: type[Result]
    ) -> Result:
        """Returns the device's result. Raises DeviceRefusalError or DeviceOfflineError."""
        reply = await self.send_request(socket_id, event, payload)
        return await self.wait_for_result(reply, result_model)

    async def send_request(
        self, socket_id: str, event: str, payload: WireModel, grant: ClusterMessage | None = None
    ) -> asyncio.Future[Any]:
        """With `grant`, the target socket becomes a stream's host before it sees the request."""
        reply: asyncio.Future[Any] = asyncio.get_running_loop().create_future()
        message = {
            "socket_id": socket_id,
            "event": event,
            "payload": payload.model_dump(),
            "grant": grant,
        }
        if target := self._connections.get(socket_id):
            await self._deliver_request(target, message, reply)
        elif self._cluster.has_peers:
            request_id = uuid4().hex
            self._remote_replies[request_id] = reply
            reply.add_done_callback(lambda _reply: self._remote_replies.pop(request_id))
            await self._cluster.publish("request", {**message, "request_id": request_id})
        else:
            raise DeviceOfflineError
        return reply

    async def wait_for_result(self, reply: asyncio.Future[Any], model: type[Result]) -> Result:
        try:
            acknowledgement = await asyncio.wait_for(reply, REQUEST_TIMEOUT_SECONDS)
        except TimeoutError as error:
            raise DeviceOfflineError from error
        return parse_acknowledgement(acknowledgement, model)

    async def _deliver_request(
        self, target: Connection, message: ClusterMessage, reply: asyncio.Future[Any]
    ) -> None:
        try:
            if target.is_stalled:
                raise DeviceOfflineError
            if grant := message["grant"]:
                if grant["stream_id"] in target.streams:
                    raise ConflictError("streamId is already in use")
                stream = Stream(grant["kind"], Role.HOST, grant["capability"], grant["viewer_id"])
                target.add_stream(grant["stream_id"], stream)
        except HubError as error:
            reply.set_result(create_error_acknowledgement(error))
        else:
            await target.send_request(message["event"], message["payload"], reply)

    async def _deliver_remote_request(self, message: ClusterMessage) -> None:
        if target := self._connections.get(message["socket_id"]):
            reply: asyncio.Future[Any] = asyncio.get_running_loop().create_future()
            await self._deliver_request(target, message, reply)
            task = asyncio.create_task(self._publish_reply(message["request_id"], reply))
            self._reply_tasks.add(task)
            task.add_done_callback(self._reply_tasks.discard)

    async def _publish_reply(self, request_id: str, reply: asyncio.Future[Any]) -> None:
        try:
            acknowledgement = await asyncio.wait_for(reply, REQUEST_TIMEOUT_SECONDS)
        except TimeoutError:
            return
        await self._cluster.publish("reply", {"request_id": request_id, "value": acknowledgement})

    async def _deliver_remote_reply(self, message: ClusterMessage) -> None:
        reply = self._remote_replies.get(message["request_id"])
        if reply and not reply.done():
            reply.set_result(message["value"])

    # Streams

    async def send_stream_message(
        self, sender: Connection, stream_id: str, stream: Stream, event: str, payload: Payload
    ) -> None:
        """Hold `sender.relay_lock` while the stream is open, or messages may be reordered."""
        if stream.peer_socket_id is None:
            return
        stream.sent_message_count += 1
        message = {
            "socket_id": stream.peer_socket_id,
            "sender_id": sender.socket_id,
            "stream_id": stream_id,
            "sequence": stream.sent_message_count,
            "event": event,
            "payload": payload,
        }
        if self._connections.get(stream.peer_socket_id):
            await self._deliver_stream_message(message)
        else:
            await self._cluster.publish("stream-message", message)

    async def close_stream(
        self, connection: Connection, stream_id: str, reason: str, message: str | None = None
    ) -> None:
        """Removes the grant at both ends, and tells the peer of `connection`."""
        if stream := connection.streams.pop(stream_id, None):
            payload = {"streamId": stream_id, "reason": reason, "message": message}
            await self.send_stream_message(connection, stream_id, stream, CLOSE_EVENT, payload)

    async def abort_stream(self, connection: Connection, stream_id: str, reason: str) -> None:
        """Closes a stream on the hub's own decision, and tells both ends."""
        await self.close_stream(connection, stream_id, reason)
        payload = {"streamId": stream_id, "reason": reason, "message": None}
        await connection.send_event(CLOSE_EVENT, payload)

    async def check_remote_streams(self) -> None:
        """Sends a keepalive on each stream to another process, and closes the silent ones."""
        if self._cluster.has_peers:
            connections = (item for item in self._connections if item.streams)
            await asyncio.gather(*map(self._check_streams_of_connection, connections))

    async def _check_streams_of_connection(self, connection: Connection) -> None:
        async with connection.relay_lock:
            for stream_id, stream in list(connection.streams.items()):
                if stream.peer_socket_id is None or self._connections.get(stream.peer_socket_id):
                    continue
                stream.silent_check_count += 1
                if stream.silent_check_count > MAX_SILENT_CHECK_COUNT:
                    await self.abort_stream(connection, stream_id, "disconnected")
                else:
                    await self.send_stream_message(
                        connection, stream_id, stream, KEEPALIVE_EVENT, {}
                    )

    async def _deliver_stream_message(self, message: ClusterMessage) -> None:
        stream_id, event = message["stream_id"], message["event"]
        target = self._connections.get(message["socket_id"])
        stream = target.streams.get(stream_id) if target else None
        if target is None or stream is None or stream.peer_socket_id != message["sender_id"]:
            return
        stream.received_message_count += 1
        stream.silent_check_count = 0
        if message["sequence"] != stream.received_message_count:
            await self.abort_stream(target, stream_id, "disconnected")
        elif event == CLOSE_EVENT:
            del target.streams[stream_id]
            await target.send_event(CLOSE_EVENT, message["payload"])
        elif event != KEEPALIVE_EVENT:
            await target.send_event(event, message["payload"], stream)
            if stream.queued_bytes > MAX_QUEUED_BYTES_PER_STREAM:
                await self.abort_stream(target, stream_id, "overflow")

    async def _close_streams_of_lost_socket(self, message: ClusterMessage) -> None:
        for connection in self._connections.list_for_account(UUID(message["user_id"])):
            for stream_id, stream in list(connection.streams.items()):
                if stream.peer_socket_id == message["socket_id"]:
                    await self.abort_stream(connection, stream_id, "disconnected")

    # Events without an acknowledgement

    async def _deliver_account_event(self, message: ClusterMessage) -> None:
        for connection in self._connections.list_for_account(UUID(message["user_id"])):
            await connection.send_event(message["event"], message["payload"])

    async def _disconnect_sessions(self, message: ClusterMessage) -> None:
        for connection in self._connections.list_for_account(UUID(message["user_id"])):
            if str(connection.session_id) in message["session_ids"]:
                await connection.send_event("session:revoke", {})
                await connection.disconnect()
