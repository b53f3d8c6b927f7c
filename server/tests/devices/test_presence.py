import asyncio
from datetime import timedelta

from sqlalchemy import update

from reachdeck_hub.database import get_current_time
from reachdeck_hub.devices.models import DeviceRecord
from tests.support.database import wait_until_blocking
from tests.support.waiting import wait_until


async def get_device(account, device):
    devices = (await account.http.get("/devices")).json()["items"]
    return next(item for item in devices if item["id"] == device.id)


async def wait_for_presence(account, device, is_online):
    async def has_presence():
        return (await get_device(account, device))["online"] is is_online

    return await wait_until(has_presence)


async def backdate_last_heartbeat(hub, device, seconds):
    async with hub.database.begin() as database:
        await database.execute(
            update(DeviceRecord)
            .where(DeviceRecord.id == device.id)
            .values(last_seen_at=get_current_time() - timedelta(seconds=seconds))
        )


async def test_registered_device_is_online(account, computer):
    assert (await get_device(account, computer))["online"]


async def test_unreachable_phone_is_offline(account):
    phone = await account.connect_device("phone", reachable=False)

    assert not (await get_device(account, phone))["online"]


async def test_unreachable_phone_still_reaches_a_computer(account, computer):
    phone = await account.connect_device("phone", reachable=False)

    assert (await phone.call("device:ping", {"deviceId": computer.id}))["ok"]


async def test_leave_is_announced_to_the_other_devices(phone, computer):
    await computer.receive("device:update")

    await phone.request("device:leave")

    update = await computer.receive("device:update")
    assert (update["id"], update["online"]) == (phone.id, False)


async def test_closed_socket_takes_the_device_offline(account, computer):
    await computer.socket.disconnect()

    assert await wait_for_presence(account, computer, is_online=False)


async def test_device_goes_offline_after_30_seconds_without_a_heartbeat(
    hub, account, computer, phone
):
    await backdate_last_heartbeat(hub, phone, seconds=10)
    await backdate_last_heartbeat(hub, computer, seconds=30)

    await wait_for_presence(account, computer, is_online=False)

    assert (await get_device(account, phone))["online"]


async def test_heartbeat_brings_a_timed_out_device_back(hub, account, computer):
    await backdate_last_heartbeat(hub, computer, seconds=30)
    await wait_for_presence(account, computer, is_online=False)

    await computer.request("device:heartbeat")

    assert await wait_for_presence(account, computer, is_online=True)


async def test_old_socket_closing_after_a_reconnect_leaves_the_device_online(
    hub, clients, account, computer, phone
):
    reconnected = clients.create_client(hub.url, computer.token)
    await reconnected.connect()
    await reconnected.register()

    await computer.socket.disconnect()
    await phone.socket.disconnect()
    await wait_for_presence(account, phone, is_online=False)

    assert (await get_device(account, computer))["online"]


async def test_socket_that_never_registered_does_not_change_presence(
    hub, clients, account, computer
):
    command = clients.create_client(hub.url, computer.token)
    await command.connect()

    await command.request("device:leave")

    assert (await get_device(account, computer))["online"]


async def test_locked_device_does_not_delay_the_presence_of_another(hub, account, computer, phone):
    await backdate_last_heartbeat(hub, computer, seconds=30)
    await wait_for_presence(account, computer, is_online=False)

    async with hub.database.create_session.begin() as database:
        await database.get(DeviceRecord, phone.id, with_for_update=True)
        await phone.request("device:heartbeat")
        await computer.request("device:heartbeat")

        assert await wait_for_presence(account, computer, is_online=True)


async def test_reconnect_that_waits_for_the_old_sockets_disconnect_ends_online(
    hub, clients, account, computer
):
    reconnected = clients.create_client(hub.url, computer.token)
    await reconnected.connect()

    async with hub.database.create_session.begin() as database:
        await database.execute(
            update(DeviceRecord).where(DeviceRecord.id == computer.id).values(online=False)
        )
        registration = asyncio.create_task(reconnected.register())
        await wait_until_blocking(database)
    await registration

    assert (await get_device(account, computer))["online"]
