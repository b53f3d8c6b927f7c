"""A session that ends while one of its requests is under way."""

import asyncio
from uuid import UUID

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from reachdeck_hub.auth.sessions import get_session, lock_account
from reachdeck_hub.realtime import gateway
from tests.jobs.job_driver import create_job
from tests.support.database import wait_until_blocking
from tests.support.waiting import wait_until


async def test_session_that_ends_during_its_handshake_is_refused(monkeypatch, account):
    async def get_session_then_log_out(hub, session_id):
        session = await get_session(hub, session_id)
        await account.http.post("/auth/logout")
        return session

    monkeypatch.setattr(gateway, "get_session", get_session_then_log_out)

    with pytest.raises(SocketConnectionError):
        await account.connect()

    assert account.refusal["data"]["code"] == "unauthorized"


async def test_event_that_is_queued_when_its_session_ends_has_no_effect(
    hub, account, phone, computer
):
    job = await create_job(account, computer)
    connections = hub.connections.list_for_account(UUID(account.id))
    connection = next(item for item in connections if str(item.device_id) == phone.id)

    async with connection.handler_lock:
        await phone.socket.emit("job:control", {"jobId": job.id, "action": "cancel"})
        await wait_until(lambda: connection.pending_request_count == 1)
        await phone.http.post("/auth/logout")
    await wait_until(lambda: connection.pending_request_count == 0)

    assert await job.fetch_state() == "queued"


async def test_deleting_a_device_waits_for_a_registration_or_job_of_the_account(
    hub, account, computer
):
    async with hub.database.create_session.begin() as database:
        await lock_account(database, UUID(account.id))
        deletion = asyncio.create_task(account.http.delete(f"/devices/{computer.id}"))
        await wait_until_blocking(database)

    assert (await deletion).status_code == 204
