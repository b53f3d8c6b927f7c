"""Reading, registering and removing devices."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.models import Session
from reachdeck_hub.auth.sessions import delete_sessions, lock_account
from reachdeck_hub.database import get_current_time
from reachdeck_hub.devices.models import DeviceRecord
from reachdeck_hub.devices.schemas import Capability, Device, DeviceKind, DeviceRegistration
from reachdeck_hub.errors import (
    CapabilityUnavailableError,
    DeviceOfflineError,
    LimitExceededError,
    NotFoundError,
    UnauthorizedError,
    ViewOnlyError,
)
from reachdeck_hub.hub import Hub
from reachdeck_hub.limits import MAX_DEVICES_PER_ACCOUNT
from reachdeck_hub.realtime.connection import Connection

PHONE_CAPABILITIES = {Capability.FILES, Capability.SCREEN_VIEW}


async def get_device(
    database: AsyncSession, user_id: UUID, device_id: UUID, *, for_update: bool = False
) -> DeviceRecord:
    """Another account's device raises the same NotFoundError as one that does not exist."""
    query = select(DeviceRecord).where(
        DeviceRecord.id == device_id, DeviceRecord.user_id == user_id
    )
    device = await database.scalar(query.with_for_update(key_share=True) if for_update else query)
    if device is None:
        raise NotFoundError("Device not found")
    return device


def get_host_socket_id(device: DeviceRecord, capability: Capability | None) -> str:
    """Returns the socket that serves `capability` of `device`, or raises why none does."""
    if capability is Capability.SCREEN_CONTROL and device.kind == DeviceKind.PHONE:
        raise ViewOnlyError("Phone screens are view-only")
    if not device.online or device.socket_id is None:
        raise DeviceOfflineError
    if capability is not None and capability not in device.capabilities:
        reasons = {item["capability"]: item["reason"] for item in device.unavailable_capabilities}
        raise CapabilityUnavailableError(reasons.get(capability))
    return device.socket_id


async def announce_device(hub: Hub, device: DeviceRecord) -> None:
    await hub.relay.emit_to_account(device.user_id, "device:update", Device.model_validate(device))


async def register_device(
    hub: Hub, connection: Connection, registration: DeviceRegistration
) -> DeviceRecord:
    replaced_session_ids: list[UUID] = []
    async with hub.database.begin() as database:
        await lock_account(database, connection.user_id)
        session = await database.get(Session, connection.session_id)
        if session is None:
            raise UnauthorizedError
        if session.device_id is None:
            device = await find_or_create_device(database, session.user_id, registration)
            replaced_session_ids = await delete_sessions(database, Session.device_id == device.id)
            session.device_id = device.id
        else:
            device = await get_device(database, session.user_id, session.device_id, for_update=True)
        previous_socket_id = device.socket_id
        apply_registration(device, registration)
        device.socket_id = connection.socket_id

    connection.device_id = device.id
    connection.is_reachable = registration.reachable
    if replaced_session_ids:
        await hub.relay.disconnect_sessions(device.user_id, replaced_session_ids)
    if previous_socket_id not in (None, connection.socket_id):
        await hub.relay.report_lost_socket(device.user_id, str(previous_socket_id))
    await announce_device(hub, device)
    return device


async def find_or_create_device(
    database: AsyncSession, user_id: UUID, registration: DeviceRegistration
) -> DeviceRecord:
    is_owned = DeviceRecord.user_id == user_id
    device = await database.scalar(
        select(DeviceRecord)
        .where(
            is_owned,
            DeviceRecord.id == registration.device_id,
            DeviceRecord.kind == registration.kind,
        )
        .with_for_update(key_share=True)
    )
    if device is None:
        device_count = (await database.execute(select(func.count()).where(is_owned))).scalar_one()
        if device_count >= MAX_DEVICES_PER_ACCOUNT:
            raise LimitExceededError(
                f"An account can have {MAX_DEVICES_PER_ACCOUNT} devices. Remove one first."
            )
        device = DeviceRecord(user_id=user_id, kind=registration.kind)
        database.add(device)
    device.name = registration.name
    apply_registration(device, registration)
    await database.flush()
    return device


def apply_registration(device: DeviceRecord, registration: DeviceRegistration) -> None:
    allowed = PHONE_CAPABILITIES if device.kind == DeviceKind.PHONE else set(Capability)
    device.platform = registration.platform
    device.capabilities = [
        capability.value
        for capability in dict.fromkeys(registration.capabilities)
        if capability in allowed
    ]
    device.unavailable_capabilities = [
        item.model_dump(mode="json") for item in registration.unavailable_capabilities
    ]
    device.online = registration.reachable
    device.last_seen_at = get_current_time()
