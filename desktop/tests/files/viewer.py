"""A device that uses another one's files through the hub."""

import pytest

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import FileDownload, FileListRequest, FilePage, FileRequest


class Viewer:
    def __init__(self, device, host_id):
        self.device = device
        self.host_id = host_id

    async def list_page(self, path=None, **options):
        request = FileListRequest(device_id=self.host_id, path=path and str(path), **options)
        return await self.device.connection.request("files:list", request, FilePage)

    async def list_names(self, path, **options):
        return [entry.name for entry in (await self.list_page(path, **options)).items]

    async def download(self, path):
        request = FileRequest(device_id=self.host_id, path=str(path))
        download = await self.device.connection.request("files:get", request, FileDownload)
        async with self.device.api.http.get(self.device.api.hub_url + download.url) as response:
            return await response.read()


async def get_error_code(awaitable):
    with pytest.raises(RequestError) as refusal:
        await awaitable
    return refusal.value.code
