"""Which devices are online.

Heartbeats are collected in memory and stored in one statement per interval, so that thousands of
devices cost the database almost nothing. Every statement is safe to run in every process.
"""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.database import get_current_time, match_any
from reachdeck_hub.devices.models import DeviceRecord
from reachdeck_hub.devices.service import announce_device
from reachdeck_hub.errors import convert_exception
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.connection import Connection

OFFLINE_TIMEOUT = timedelta(seconds=30)
SYNC_INTERVAL_SECONDS = 2


def match_sockets(connections: Sequence[Connection]) -> ColumnElement[bool]:
    """Matches the devices whose latest registration came from one of `connections`."""
    return and_(
        match_any(DeviceRecord.id, (item.device_id for item in connections)),
        match_any(DeviceRecord.socket_id, (item.socket_id for item in connections)),
    )


def skip_locked(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Leaves out locked rows, so that one account's long transaction delays no other account."""
    query = select(DeviceRecord.id).where(condition).correlate(None)
    return DeviceRecord.id.in_(query.with_for_update(key_share=True, skip_locked=True))


async def update_devices(
    database: AsyncSession, condition: ColumnElement[bool], **values: object
) -> Sequence[DeviceRecord]:
    statement = update(DeviceRecord).where(condition).values(values).returning(DeviceRecord)
    return (await database.scalars(statement)).all()


class Presence:
    def __init__(self, hub: Hub) -> None:
        self._hub = hub
        self._unsaved_heartbeats: set[Connection] = set()
        self._did_last_sync_succeed = False
        self._disconnect_tasks: set[asyncio.Task[None]] = set()

    def record_heartbeat(self, connection: Connection) -> None:
        if connection.is_reachable:
            self._unsaved_heartbeats.add(connection)

    def record_disconnect(self, connection: Connection) -> None:
        # Devices return within seconds of a restart, so a stopping hub leaves them to the timeout.
        if not self._hub.is_stopping:
            task = asyncio.create_task(self._store_disconnect(connection))
            self._disconnect_tasks.add(task)
            task.add_done_callback(self._disconnect_tasks.discard)

    async def mark_offline(self, connection: Connection) -> bool:
        """Returns whether `connection` was the socket that served its device."""
        connection.is_reachable = False
        if connection.device_id is None:
            return False
        async with self._hub.database.begin() as database:
            devices = await update_devices(
                database,
                match_sockets([connection]),
                online=False,
                socket_id=None,
                last_seen_at=get_current_time(),
            )
        for device in devices:
            await announce_device(self._hub, device)
        return bool(devices)

    async def sync_presence(self) -> None:
        """Stores this process's heartbeats, then marks silent devices offline."""
        # After a start or a database outage, other processes get one interval to store theirs.
        should_expire, self._did_last_sync_succeed = self._did_last_sync_succeed, False
        await self._store_heartbeats()
        if should_expire:
            await self._expire_devices()
        self._did_last_sync_succeed = True

    async def _store_disconnect(self, connection: Connection) -> None:
        try:
            # A registration that is still running ends first.
            async with connection.handler_lock:
                await self.mark_offline(connection)
        except Exception as error:
            # The device goes offline by the timeout instead.
            convert_exception(error)

    async def _store_heartbeats(self) -> None:
        connections = [item for item in self._unsaved_heartbeats if item.is_reachable]
        self._unsaved_heartbeats = set()
        # This runs without heartbeats too, so that `sync_presence` learns of a database outage.
        is_alive = skip_locked(match_sockets(connections))
        try:
            async with self._hub.database.begin() as database:
                await database.execute(
                    update(DeviceRecord).where(is_alive).values(last_seen_at=get_current_time()),
                    execution_options={"synchronize_session": False},
                )
                is_reachable = match_sockets([item for item in connections if item.is_reachable])
                returned_devices = await update_devices(
                    database, skip_locked(is_reachable & ~DeviceRecord.online), online=True
                )
        except Exception:
            self._unsaved_heartbeats.update(connections)
            raise
        for device in returned_devices:
            await announce_device(self._hub, device)

    async def _expire_devices(self) -> None:
        is_silent = DeviceRecord.last_seen_at < get_current_time() - OFFLINE_TIMEOUT
        async with self._hub.database.begin() as database:
            devices = await update_devices(
                database, skip_locked(DeviceRecord.online & is_silent), online=False
            )
        for device in devices:
            await announce_device(self._hub, device)
            if device.socket_id is not None:
                await self._hub.relay.report_lost_socket(device.user_id, device.socket_id)
