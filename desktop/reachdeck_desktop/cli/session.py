"""A signed-in session for one-shot commands. It never registers, so `serve` keeps presence."""

import unicodedata
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.credentials import Account, load_credentials
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.generated.models import Device


class Session:
    def __init__(self, account: Account, api: HubApi, connection: HubConnection) -> None:
        self.account = account
        self.device_id = account.device_id
        self.api = api
        self.connection = connection

    async def connect(self) -> HubConnection:
        """Return the connection, connecting first if it is down."""
        if not self.connection.is_connected:
            await self.connection.connect()
        return self.connection

    async def find_device(self, name_or_id: str) -> Device:
        return resolve_device(await self.api.list_devices(), name_or_id)


@asynccontextmanager
async def open_session() -> AsyncIterator[Session]:
    account, token = load_credentials()
    connection = HubConnection(account.hub_url, token)
    async with HubApi(account.hub_url, token) as api:
        try:
            yield Session(account, api, connection)
        finally:
            await connection.close()


def resolve_device(devices: list[Device], name_or_id: str) -> Device:
    """Match an id, then an exact name, then a name as it is usually typed."""
    query = _fold_name(name_or_id)
    matches = (
        [device for device in devices if str(device.id) == query]
        or [device for device in devices if device.name == name_or_id]
        or [device for device in devices if _fold_name(device.name) == query]
    )
    if not matches:
        raise ClientError(f'No device is named "{name_or_id}". `reachdeck devices` lists them.')
    if len(matches) > 1:
        device_ids = ", ".join(str(device.id) for device in matches)
        raise ClientError(f'Several devices are named "{name_or_id}". Use an id: {device_ids}')
    return matches[0]


def _fold_name(name: str) -> str:
    # iOS names devices with a typographic apostrophe, which a keyboard doesn't type.
    return unicodedata.normalize("NFKC", name).strip().casefold().replace("\u2019", "'")
