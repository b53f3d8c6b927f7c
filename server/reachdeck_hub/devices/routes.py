from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import select

from reachdeck_hub.auth.models import Session
from reachdeck_hub.auth.sessions import delete_sessions, lock_account
from reachdeck_hub.dependencies import CurrentSession, DatabaseSession, HubDependency
from reachdeck_hub.devices.models import DeviceRecord
from reachdeck_hub.devices.schemas import Device, DevicePage, DeviceRemoval, DeviceRename
from reachdeck_hub.devices.service import announce_device, get_device
from reachdeck_hub.jobs.service import announce_job, fail_device_jobs
from reachdeck_hub.pagination import PageParameters, fetch_page

router = APIRouter(prefix="/devices", tags=["devices"])

DeviceId = Annotated[UUID, Path(alias="deviceId")]


@router.get("")
async def list_devices(
    session: CurrentSession, database: DatabaseSession, page: PageParameters
) -> DevicePage:
    query = select(DeviceRecord).where(DeviceRecord.user_id == session.user_id)
    sort_key = (DeviceRecord.created_at, DeviceRecord.id)
    devices, next_cursor = await fetch_page(database, query, page, sort_key)
    return DevicePage(items=devices, next_cursor=next_cursor)


@router.patch("/{deviceId}")
async def rename_device(
    device_id: DeviceId,
    body: DeviceRename,
    session: CurrentSession,
    database: DatabaseSession,
    hub: HubDependency,
) -> Device:
    device = await get_device(database, session.user_id, device_id, for_update=True)
    device.name = body.name
    await database.commit()
    await announce_device(hub, device)
    return Device.model_validate(device)


@router.delete("/{deviceId}", status_code=204)
async def delete_device(
    device_id: DeviceId, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> None:
    """Removes the device with its handoff and tabs, and signs it out. Its active jobs fail."""
    await lock_account(database, session.user_id)
    device = await get_device(database, session.user_id, device_id)
    session_ids = await delete_sessions(database, Session.device_id == device_id)
    failed_jobs = await fail_device_jobs(database, device_id)
    await database.delete(device)
    await database.commit()
    await hub.relay.disconnect_sessions(session.user_id, session_ids)
    removal = DeviceRemoval(device_id=device_id)
    await hub.relay.emit_to_account(session.user_id, "device:remove", removal)
    for job in failed_jobs:
        await announce_job(hub, job)
