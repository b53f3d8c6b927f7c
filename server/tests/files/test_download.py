from contextlib import AsyncExitStack
from datetime import timedelta

import httpx
import pytest

from reachdeck_hub.files import events, pacer
from reachdeck_hub.files.transfers import MAX_TRANSFERS_PER_SESSION, TransferRegistry
from reachdeck_hub.files.window import INITIAL_WINDOW_SIZE, MAX_WINDOW_SIZE
from tests.files.file_host import MIB, FileHost
from tests.support.server import run_hub
from tests.support.waiting import wait_until


@pytest.fixture
def lasting_reports(monkeypatch):
    """Keeps a paced download waiting for its next report, however slow the test is."""
    monkeypatch.setattr(pacer, "REPORT_TIMEOUT_SECONDS", 600)


def open_paced(client, download):
    return client.http.stream("GET", download["url"] + "&paced=true")


async def test_url_serves_the_whole_file(anonymous, host, download):
    response = await anonymous.http.get(download["url"])

    assert (response.status_code, response.content) == (200, host.content)


async def test_empty_file_is_served(anonymous, computer, phone):
    download = await FileHost(computer, size=0).request_download(phone)

    response = await anonymous.http.get(download["url"])

    assert (response.status_code, response.content) == (200, b"")


async def test_range_serves_those_bytes(anonymous, host, download):
    response = await anonymous.http.get(download["url"], headers={"Range": "bytes=100-2000099"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 100-2000099/{len(host.content)}"
    assert response.content == host.content[100:2000100]


async def test_range_past_the_end_is_refused(anonymous, host, download):
    response = await anonymous.http.get(download["url"], headers={"Range": "bytes=99999999-"})

    assert response.status_code == 416
    assert response.headers["Content-Range"] == f"bytes */{len(host.content)}"


async def test_html_is_served_as_an_inert_attachment(anonymous, host, download):
    host.name, host.mime = "page.html", "text/html"

    headers = (await anonymous.http.get(download["url"])).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''page.html"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]


async def test_name_and_type_cannot_add_a_header(anonymous, host, download):
    host.name, host.mime = 'a"\r\nX-Added: 1', "video/mp4\r\nX-Added: 1"

    response = await anonymous.http.get(download["url"])

    assert response.status_code == 200
    assert "X-Added" not in response.headers


async def test_changed_file_is_refused(anonymous, host, download):
    host.version = "2"

    response = await anonymous.http.get(download["url"])

    assert (response.status_code, response.json()["code"]) == (412, "file_changed")


async def test_short_read_ends_the_response_early(anonymous, host, download):
    host.client.answer("files:read", {"data": b"short"})

    with pytest.raises(httpx.RemoteProtocolError):
        await anonymous.http.get(download["url"])


async def test_refusal_of_the_host_reaches_the_requester(computer, phone):
    computer.refuse("files:stat", "permission_denied", "Permission denied")

    code = await phone.get_error_code("files:get", {"deviceId": computer.id, "path": "/secret"})

    assert code == "permission_denied"


async def test_another_account_gets_no_url(host, other_account):
    stranger = await other_account.connect_device("phone")

    code = await stranger.get_error_code("files:get", {"deviceId": host.client.id, "path": "/a"})

    assert code == "not_found"


async def test_ticket_with_another_signature_is_refused(anonymous, host, phone, download):
    signature = (await host.request_download(phone))["url"].rpartition(".")[2]

    response = await anonymous.http.get(f"{download['url'].rpartition('.')[0]}.{signature}")

    assert response.status_code == 401


async def test_session_token_is_not_a_ticket(anonymous, phone):
    response = await anonymous.http.get("/files/download", params={"ticket": phone.token})

    assert response.status_code == 401


@pytest.fixture
async def expired_url(host, phone, monkeypatch):
    monkeypatch.setattr(events, "TICKET_LIFETIME", timedelta(seconds=-1))
    return (await host.request_download(phone))["url"]


async def test_expired_url_is_refused(anonymous, expired_url):
    assert (await anonymous.http.get(expired_url)).status_code == 401


async def test_expired_url_works_with_the_token_of_its_session(host, phone, expired_url):
    assert (await phone.http.get(expired_url)).content == host.content


async def test_expired_url_is_refused_with_the_token_of_another_session(computer, expired_url):
    assert (await computer.http.get(expired_url)).status_code == 401


async def test_expired_url_is_refused_with_the_token_of_its_revoked_session(phone, expired_url):
    await phone.http.post("/auth/logout")

    assert (await phone.http.get(expired_url)).status_code == 401


async def test_url_ends_with_its_session(anonymous, phone, download):
    await phone.http.post("/auth/logout")

    assert (await anonymous.http.get(download["url"])).status_code == 401


@pytest.mark.usefixtures("lasting_reports")
async def test_revoking_the_session_stops_a_running_download(anonymous, phone, download):
    async with open_paced(anonymous, download) as response:
        await phone.http.post("/auth/logout")

        with pytest.raises(httpx.RemoteProtocolError):
            await response.aread()


async def test_url_outlives_the_hub_process(database_url, clients):
    async with run_hub(database_url) as first_hub:
        account = await clients.create_account(first_hub.url)
        host = FileHost(await account.connect_device())
        download = await host.request_download(await account.connect_device("phone"))

    async with run_hub(database_url) as second_hub:
        computer = clients.create_client(second_hub.url, host.client.token)
        await computer.connect()
        await computer.register()
        FileHost(computer)
        response = await clients.create_client(second_hub.url).http.get(download["url"])

    assert response.content == host.content


@pytest.mark.usefixtures("lasting_reports")
async def test_paced_download_stays_within_a_window_of_the_reports(
    anonymous, host, phone, download
):
    content = b""
    async with open_paced(anonymous, download) as response:
        chunks = response.aiter_raw()
        while len(content) < INITIAL_WINDOW_SIZE:
            content += await anext(chunks)
        first_size = len(content)
        while len(content) < len(host.content):
            progress = {"downloadId": download["downloadId"], "offset": len(content)}
            await phone.request("files:progress", progress)
            content += await anext(chunks)

    assert first_size == INITIAL_WINDOW_SIZE
    assert content == host.content


async def test_pacing_ends_when_the_reports_stop(anonymous, host, download, monkeypatch):
    monkeypatch.setattr(pacer, "REPORT_TIMEOUT_SECONDS", 0.05)

    async with open_paced(anonymous, download) as response:
        assert await response.aread() == host.content


@pytest.mark.usefixtures("lasting_reports")
async def test_abandoned_download_stops_reading_from_the_host(hub, anonymous, computer, phone):
    host = FileHost(computer, size=32 * MIB)
    registry = hub.get_service(TransferRegistry)

    async with open_paced(anonymous, await host.request_download(phone)) as response:
        await anext(response.aiter_raw())
    await wait_until(lambda: registry.transfer_count == 0)

    assert host.read_size <= 2 * MAX_WINDOW_SIZE


@pytest.mark.usefixtures("lasting_reports")
async def test_one_download_too_many_is_refused(anonymous, download):
    async with AsyncExitStack() as stack:
        for _ in range(MAX_TRANSFERS_PER_SESSION):
            await stack.enter_async_context(open_paced(anonymous, download))

        response = await anonymous.http.get(download["url"])

    assert response.json()["code"] == "limit_exceeded"
