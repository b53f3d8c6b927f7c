"""Authenticates sockets, and validates and dispatches their events."""

from collections.abc import Iterable
from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from reachdeck_hub.auth.sessions import get_session
from reachdeck_hub.auth.tokens import decode_token
from reachdeck_hub.devices.presence import Presence
from reachdeck_hub.errors import (
    HubError,
    InvalidRequestError,
    LimitExceededError,
    UnauthorizedError,
    convert_exception,
)
from reachdeck_hub.hub import Hub
from reachdeck_hub.metrics import Metrics
from reachdeck_hub.realtime.acknowledgements import (
    create_error_acknowledgement,
    create_success_acknowledgement,
)
from reachdeck_hub.realtime.cluster import ClusterMessage
from reachdeck_hub.realtime.connection import Connection
from reachdeck_hub.realtime.relay import SESSIONS_REVOKED_TOPIC
from reachdeck_hub.realtime.router import Delivery, EventDefinition, EventHandler
from reachdeck_hub.realtime.schemas import Handshake
from reachdeck_hub.schemas import WireModel


class UnknownEventError(HubError):
    code = "unknown_event"
    message = "This hub does not accept that event. It may need an update."


class Gateway:
    def __init__(self, hub: Hub, definitions: Iterable[EventDefinition]) -> None:
        self._hub = hub
        self._metrics = hub.get_service(Metrics)
        self._definitions = {definition.name: definition for definition in definitions}
        # The session id of each socket whose handshake is waiting for the database.
        self._pending_handshakes: dict[str, str] = {}
        hub.cluster.subscribe(SESSIONS_REVOKED_TOPIC, self._revoke_pending_handshakes)
        hub.socket_server.on("connect", self.accept_socket)
        hub.socket_server.on("disconnect", self.release_socket)
        hub.socket_server.on("*", self.dispatch_event)

    async def accept_socket(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            await self._authenticate_socket(socket_id, auth)
        except Exception as error:
            refusal = convert_exception(error).to_body()
            raise HandshakeRefusedError(refusal.message, refusal.model_dump()) from None

    async def release_socket(self, socket_id: str, _reason: object = None) -> None:
        connection = self._hub.connections.get(socket_id)
        if connection is None:
            return
        self._hub.connections.remove(connection)
        for stream_id in list(connection.streams):
            await self._hub.relay.close_stream(connection, stream_id, "disconnected")
        self._hub.get_service(Presence).record_disconnect(connection)

    async def dispatch_event(self, event: object, socket_id: str, *arguments: object) -> Any:
        try:
            connection = self._hub.connections.get(socket_id)
            if connection is None:
                raise UnauthorizedError
            if connection.is_stalled:
                await connection.disconnect()
                raise LimitExceededError("The socket has too much unread data")
            if len(arguments) > 1:
                raise InvalidRequestError("An event takes one payload object")
            result = await self._run_handler(connection, str(event), next(iter(arguments), None))
            self._metrics.accepted_event_count += 1
            return create_success_acknowledgement(result)
        except Exception as error:
            self._metrics.refused_event_count += 1
            return create_error_acknowledgement(convert_exception(error))

    async def _authenticate_socket(self, socket_id: str, auth: object) -> None:
        if not isinstance(auth, dict) or not auth.get("token"):
            raise UnauthorizedError
        claims = decode_token(self._hub.settings, Handshake.model_validate(auth).token)
        server = self._hub.socket_server
        connection = Connection(server, socket_id, claims.user_id, claims.session_id)
        self._pending_handshakes[socket_id] = str(claims.session_id)
        try:
            connection.device_id = (await get_session(self._hub, claims.session_id)).device_id
        finally:
            is_revoked = self._pending_handshakes.pop(socket_id, None) is None
        if is_revoked:
            raise UnauthorizedError
        if not server.manager.is_pre_disconnected(socket_id, "/"):
            self._hub.connections.add(connection)

    async def _revoke_pending_handshakes(self, message: ClusterMessage) -> None:
        for socket_id, session_id in list(self._pending_handshakes.items()):
            if session_id in message["session_ids"]:
                del self._pending_handshakes[socket_id]

    async def _run_handler(
        self, connection: Connection, event: str, data: object
    ) -> WireModel | None:
        definition = self._definitions.get(event)
        is_stream_message = definition and definition.delivery is Delivery.STREAM_MESSAGE
        (connection.stream_rate if is_stream_message else connection.request_rate).take_token()
        if definition is None or definition.handler is None:
            raise UnknownEventError
        if not isinstance(data, dict | None):
            raise InvalidRequestError("The payload must be an object")
        payload = definition.payload_model.model_validate(data or {})
        if not is_stream_message:
            with connection.count_pending_request(), connection.count_pending_bytes(data):
                return await self._run_request(
                    connection, definition.delivery, definition.handler, payload
                )
        if not self._hub.cluster.has_peers:
            return await definition.handler(self._hub, connection, payload)
        try:
            # Redis can be slower than the sender.
            with connection.count_pending_bytes(data):
                return await definition.handler(self._hub, connection, payload)
        except LimitExceededError:
            # Dropping one message would leave a gap in its stream.
            await connection.disconnect()
            raise

    async def _run_request(
        self,
        connection: Connection,
        delivery: Delivery,
        handler: EventHandler,
        payload: WireModel,
    ) -> WireModel | None:
        if delivery is not Delivery.HUB:
            return await handler(self._hub, connection, payload)
        async with connection.handler_lock:
            # The socket may have been revoked or replaced while this event was queued.
            if self._hub.connections.get(connection.socket_id) is None:
                raise UnauthorizedError
            return await handler(self._hub, connection, payload)
