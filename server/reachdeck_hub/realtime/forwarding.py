"""Decides whether one device may reach another."""

from dataclasses import dataclass

from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.devices.service import get_device, get_host_socket_id
from reachdeck_hub.errors import (
    ConflictError,
    DeviceOfflineError,
    ForbiddenError,
    NotFoundError,
    ViewOnlyError,
)
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.acknowledgements import Result
from reachdeck_hub.realtime.connection import Connection, Role, Stream
from reachdeck_hub.realtime.schemas import DeviceRequest, RequestOrigin, StreamOpen


@dataclass(frozen=True, slots=True)
class StreamRule:
    """Who may send one event on a stream. It is checked against the grant, not the database."""

    kind: str
    sender: Role | None
    capability: Capability | None

    def authorize_sender(self, connection: Connection, stream_id: str) -> str:
        """Returns the socket id of the stream's other end."""
        stream = connection.streams.get(stream_id)
        if stream is None or stream.kind != self.kind or stream.peer_socket_id is None:
            raise NotFoundError("Stream not found")
        if self.sender not in (None, stream.role):
            raise ForbiddenError(f"Only the stream's {self.sender} sends this event")
        if self.capability not in (None, stream.capability):
            raise ViewOnlyError
        return stream.peer_socket_id


async def authorize_request(
    hub: Hub, sender: Connection, request: DeviceRequest, capability: Capability | None
) -> str:
    """Sets `request.origin`, and returns the socket id of the device that it is for."""
    async with hub.database.begin() as database:
        target = await get_device(database, sender.user_id, request.device_id)
        origin = await get_device(database, sender.user_id, sender.require_device_id())
    request.origin = RequestOrigin(device_id=origin.id, name=origin.name, kind=origin.kind)
    return get_host_socket_id(target, capability)


async def open_stream(
    hub: Hub,
    viewer: Connection,
    event: str,
    request: StreamOpen,
    result_model: type[Result],
    kind: str,
    capability: Capability,
) -> Result:
    stream_id = str(request.stream_id)
    if stream_id in viewer.streams:
        raise ConflictError("streamId is already in use")
    # The viewer's end exists from here on, so that a stream:close during the lookup cancels it.
    stream = Stream(kind, Role.VIEWER, capability)
    viewer.add_stream(stream_id, stream)
    grant = {
        "stream_id": stream_id,
        "kind": kind,
        "capability": capability,
        "viewer_id": viewer.socket_id,
    }
    try:
        host_socket_id = await authorize_request(hub, viewer, request, capability)
        async with viewer.relay_lock:
            if viewer.streams.get(stream_id) is not stream:
                raise NotFoundError("The stream was closed while it was opening")
            if host_socket_id == viewer.socket_id:
                raise ConflictError("A socket cannot open a stream to itself")
            stream.peer_socket_id = host_socket_id
            reply = await hub.relay.send_request(host_socket_id, event, request, grant)
        return await hub.relay.wait_for_result(reply, result_model)
    except Exception as error:
        reason = "disconnected" if isinstance(error, DeviceOfflineError) else "refused"
        await hub.relay.close_stream(viewer, stream_id, reason)
        raise
