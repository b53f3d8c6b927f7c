"""A fresh account, and devices signed in to it."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import dataclass
from uuid import UUID, uuid4

from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.credentials import Account, save_credentials
from reachdeck_desktop.generated.models import (
    Device,
    DeviceRegistration,
    LoginRequest,
    SignInResult,
    SignupRequest,
)
from reachdeck_desktop.host import Host
from tests.support.wait import wait_until

CHECK_INTERVAL_SECONDS = 0.1


@dataclass
class SignedInDevice:
    id: UUID
    token: str
    api: HubApi
    connection: HubConnection


@dataclass
class ServedComputer:
    id: UUID
    task: asyncio.Task

    async def stop(self):
        self.task.cancel()
        await asyncio.gather(self.task, return_exceptions=True)


class HubAccount:
    def __init__(self, hub_url, cleanup: AsyncExitStack):
        self.hub_url = hub_url
        self.email = f"{uuid4().hex}@example.com"
        self.password = uuid4().hex
        self.api = None
        self._cleanup = cleanup

    async def sign_up(self):
        body = SignupRequest(email=self.email, password=self.password)
        self.api = await self._open_api(await self._request_token("/auth/signup", body))

    async def connect_device(self, name, kind="phone", capabilities=()):
        """Sign in and register a device whose connection the test drives itself."""
        body = LoginRequest(email=self.email, password=self.password)
        token = await self._request_token("/auth/login", body)
        connection = HubConnection(self.hub_url, token)
        self._cleanup.push_async_callback(connection.close)
        await connection.connect()
        registration = DeviceRegistration(
            name=name,
            kind=kind,
            platform="android" if kind == "phone" else "linux",
            capabilities=list(capabilities),
        )
        device = await connection.request("device:register", registration, Device)
        return SignedInDevice(device.id, token, await self._open_api(token), connection)

    async def sign_in_computer(self, name="Laptop"):
        """Store credentials in the test's config directory, as `reachdeck login` does."""
        device = await self.connect_device(name, kind="computer")
        await device.connection.close()
        await self.wait_for_device(device.id, lambda listed: not listed.online)
        account = Account(
            hub_url=self.hub_url, email=self.email, device_id=device.id, device_name=name
        )
        save_credentials(account, device.token)
        return account, device.token

    async def serve_features(self, *features):
        """Serve `features` in this process, as `reachdeck serve` does, and wait until online."""
        account, token = await self.sign_in_computer()
        host = Host(account, token, list(features), check_interval=CHECK_INTERVAL_SECONDS)
        computer = ServedComputer(account.device_id, asyncio.create_task(host.run()))
        self._cleanup.push_async_callback(computer.stop)
        await self.wait_for_device(
            computer.id, lambda device: device.online or computer.task.done()
        )
        if computer.task.done():
            computer.task.result()
        return computer

    async def wait_for_device(self, device_id, predicate):
        async def find_match():
            devices = await self.api.list_devices()
            return next(
                (item for item in devices if item.id == device_id and predicate(item)), None
            )

        return await wait_until(find_match)

    async def _request_token(self, path, body):
        async with HubApi(self.hub_url) as api:
            return (await api.request("POST", path, SignInResult, body=body)).token

    async def _open_api(self, token):
        return await self._cleanup.enter_async_context(HubApi(self.hub_url, token))
