from reachdeck_hub.errors import NotFoundError
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.connection import Connection
from reachdeck_hub.realtime.router import Delivery, EventRouter
from reachdeck_hub.realtime.schemas import StreamClose

events = EventRouter()


@events.on("stream:close", StreamClose, delivery=Delivery.STREAM_MESSAGE)
async def close_stream(hub: Hub, connection: Connection, payload: StreamClose) -> None:
    stream_id = str(payload.stream_id)
    async with connection.relay_lock:
        if stream_id not in connection.streams:
            raise NotFoundError("Stream not found")
        await hub.relay.close_stream(connection, stream_id, payload.reason, payload.message)
