"""The download's request, the phone and the host are each on another hub process."""

import httpx
import pytest

from reachdeck_hub.files import pacer
from tests.files.file_host import MIB, FileHost
from tests.support.clients import ClientFactory
from tests.support.cluster import run_cluster

PROCESS_COUNT = 3


@pytest.fixture(scope="module")
async def hubs(database_url):
    async with run_cluster(database_url, PROCESS_COUNT) as (hubs, _redis):
        yield hubs


@pytest.fixture
async def paced_download(hubs, monkeypatch):
    monkeypatch.setattr(pacer, "REPORT_TIMEOUT_SECONDS", 600)
    async with ClientFactory() as clients:
        account = await clients.create_account(hubs[0].url)
        host = FileHost(await account.connect_device("computer"), size=MIB)
        phone = await account.connect_device("phone", hubs[1].url)
        download = await host.request_download(phone)
        http = clients.create_client(hubs[2].url).http
        async with http.stream("GET", download["url"] + "&paced=true") as response:
            yield host, phone, download["downloadId"], response


async def test_reports_reach_the_download(paced_download):
    host, phone, download_id, response = paced_download
    content = b""

    async for chunk in response.aiter_raw():
        content += chunk
        await phone.request("files:progress", {"downloadId": download_id, "offset": len(content)})

    assert content == host.content


async def test_revocation_reaches_the_download(paced_download):
    _, phone, _, response = paced_download

    await phone.http.post("/auth/logout")

    with pytest.raises(httpx.RemoteProtocolError):
        await response.aread()
