"""Scheduled jobs. Each is safe to run in every hub process at once."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, exists, select

from reachdeck_hub.auth.models import Attempt, EmailCode, Session
from reachdeck_hub.auth.sessions import delete_sessions
from reachdeck_hub.database import get_current_time, match_any
from reachdeck_hub.devices.models import DeviceRecord
from reachdeck_hub.devices.presence import SYNC_INTERVAL_SECONDS, Presence
from reachdeck_hub.errors import convert_exception
from reachdeck_hub.hub import Hub
from reachdeck_hub.jobs.models import JobRecord
from reachdeck_hub.jobs.service import fail_abandoned_jobs
from reachdeck_hub.realtime.relay import STREAM_CHECK_INTERVAL_SECONDS

UNBOUND_SESSION_LIFETIME = timedelta(days=30)


class Maintenance:
    def __init__(self, hub: Hub) -> None:
        self._hub = hub
        self._anonymous_transport_ids: set[str] = set()

    async def delete_expired_rows(self) -> None:
        now = get_current_time()
        async with self._hub.database.begin() as database:
            await database.execute(delete(EmailCode).where(EmailCode.expires_at < now))
            await database.execute(delete(Attempt).where(Attempt.expires_at < now))
            await delete_sessions(
                database,
                Session.device_id.is_(None),
                Session.created_at < now - UNBOUND_SESSION_LIFETIME,
            )

    async def disconnect_revoked_sessions(self) -> None:
        """Catches a revocation that this process missed, as it would while Redis is down."""
        user_ids = {item.session_id: item.user_id for item in self._hub.connections}
        async with self._hub.database.begin() as database:
            valid_ids = set(
                await database.scalars(select(Session.id).where(match_any(Session.id, user_ids)))
            )
        for session_id in user_ids.keys() - valid_ids:
            await self._hub.relay.disconnect_sessions(user_ids[session_id], [session_id])

    async def fail_jobs_of_signed_out_devices(self) -> None:
        """A desktop client stops when its session ends, and can no longer report that."""
        has_session = exists().where(Session.device_id == DeviceRecord.id)
        signed_out_ids = select(DeviceRecord.id).where(~has_session)
        await fail_abandoned_jobs(self._hub, JobRecord.device_id.in_(signed_out_ids))

    async def close_anonymous_transports(self) -> None:
        """Closes each WebSocket that has been without a session for a whole interval."""
        server = self._hub.socket_server
        anonymous_ids = {
            transport_id
            for transport_id in server.eio.sockets
            if server.manager.sid_from_eio_sid(transport_id, "/") is None
        }
        overdue_ids = anonymous_ids & self._anonymous_transport_ids
        self._anonymous_transport_ids = anonymous_ids
        for transport_id in overdue_ids:
            # A client that never reads would keep its queue for as long as its TCP connection.
            server.eio.sockets[transport_id].queue.discard_packets()
        with suppress(TimeoutError):
            async with asyncio.timeout(1):
                await asyncio.gather(*map(server.eio.disconnect, overdue_ids))


async def run_job(job: Callable[[], Awaitable[None]]) -> None:
    try:
        await job()
    except Exception as error:
        convert_exception(error)


def create_scheduler(hub: Hub) -> AsyncIOScheduler:
    maintenance = Maintenance(hub)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in (
        (hub.get_service(Presence).sync_presence, SYNC_INTERVAL_SECONDS),
        (hub.relay.check_remote_streams, STREAM_CHECK_INTERVAL_SECONDS),
        (maintenance.disconnect_revoked_sessions, 15),
        (maintenance.fail_jobs_of_signed_out_devices, 15),
        (maintenance.close_anonymous_transports, 15),
        (maintenance.delete_expired_rows, 300),
    ):
        scheduler.add_job(run_job, "interval", [job], seconds=interval_seconds)
    return scheduler
