"""Dispatch rules, with a real hub forwarding `device:ping` to the connection under test."""

import asyncio

import pytest
from pydantic import BaseModel

from reachdeck_desktop.connection.tasks import KeyedLock
from reachdeck_desktop.errors import HubUnreachableError, RequestError
from reachdeck_desktop.generated.models import DeviceRequest, Empty


class PayloadWithPath(BaseModel):
    path: str


@pytest.fixture
async def computer(account):
    return await account.connect_device("Laptop", kind="computer")


async def send_ping(phone, computer):
    return await phone.connection.request(
        "device:ping", DeviceRequest(device_id=computer.id), Empty
    )


async def get_ping_error(phone, computer):
    with pytest.raises(RequestError) as failure:
        await send_ping(phone, computer)
    return failure.value


async def test_refusal_reaches_the_requester(phone, computer):
    def refuse(_request):
        raise RequestError("busy", "Try later.")

    computer.connection.on_request("device:ping", DeviceRequest, refuse)

    error = await get_ping_error(phone, computer)
    assert (error.code, error.message) == ("busy", "Try later.")


async def test_crashing_handler_leaves_the_connection_up(phone, computer):
    computer.connection.on_request("device:ping", DeviceRequest, lambda _request: 1 / 0)

    assert (await get_ping_error(phone, computer)).code == "internal_error"
    assert computer.connection.is_connected


async def test_malformed_payload_is_refused(phone, computer):
    computer.connection.on_request("device:ping", PayloadWithPath, lambda _request: None)

    assert (await get_ping_error(phone, computer)).code == "invalid_request"


async def test_unknown_event_asks_for_an_update(phone, computer):
    assert "Update the desktop client" in (await get_ping_error(phone, computer)).message


async def test_requests_run_concurrently(phone, computer):
    barrier = asyncio.Barrier(2)

    async def wait_for_other_request(_request):
        await barrier.wait()

    computer.connection.on_request("device:ping", DeviceRequest, wait_for_other_request)

    results = await asyncio.gather(send_ping(phone, computer), send_ping(phone, computer))
    assert results == [Empty(), Empty()]


async def test_request_fails_while_disconnected(phone, computer):
    await phone.connection.disconnect()

    assert isinstance(await get_ping_error(phone, computer), HubUnreachableError)


async def test_keyed_lock_keeps_arrival_order_when_earlier_work_is_slower():
    lock = KeyedLock()
    finished = []

    async def work(index):
        async with lock.acquire("stream"):
            for _ in range(10 - index):
                await asyncio.sleep(0)
            finished.append(index)

    await asyncio.gather(*map(work, range(10)))

    assert finished == list(range(10))
    assert lock.get_active_keys() == []
