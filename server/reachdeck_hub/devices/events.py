from reachdeck_hub.devices.presence import Presence
from reachdeck_hub.devices.schemas import Device, DeviceRegistration, DeviceRemoval
from reachdeck_hub.devices.service import register_device
from reachdeck_hub.hub import Hub
from reachdeck_hub.jobs.models import JobRecord
from reachdeck_hub.jobs.service import fail_abandoned_jobs
from reachdeck_hub.realtime.connection import Connection, Role
from reachdeck_hub.realtime.router import Delivery, EventRouter
from reachdeck_hub.realtime.schemas import DeviceRequest
from reachdeck_hub.schemas import Empty

events = EventRouter()
events.add_device_request("device:ping", DeviceRequest)
events.add_push("device:update", Device)
events.add_push("device:remove", DeviceRemoval)


@events.on("device:register", DeviceRegistration, Device)
async def handle_registration(
    hub: Hub, connection: Connection, registration: DeviceRegistration
) -> Device:
    device = await register_device(hub, connection, registration)
    if not registration.reachable:
        await close_hosted_streams(hub, connection)
    return Device.model_validate(device)


@events.on("device:heartbeat", Empty, delivery=Delivery.HUB_UNORDERED)
async def handle_heartbeat(hub: Hub, connection: Connection, _payload: Empty) -> None:
    hub.get_service(Presence).record_heartbeat(connection)


@events.on("device:leave", Empty)
async def handle_leave(hub: Hub, connection: Connection, _payload: Empty) -> None:
    await close_hosted_streams(hub, connection)
    # A computer leaves only when its desktop client stops, which ends the jobs that it runs.
    if await hub.get_service(Presence).mark_offline(connection):
        await fail_abandoned_jobs(hub, JobRecord.device_id == connection.device_id)


async def close_hosted_streams(hub: Hub, connection: Connection) -> None:
    for stream_id, stream in list(connection.streams.items()):
        if stream.role is Role.HOST:
            await hub.relay.abort_stream(connection, stream_id, "disconnected")
