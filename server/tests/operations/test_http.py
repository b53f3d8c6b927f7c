import asyncio
from urllib.parse import urlsplit

import aiohttp
import pytest

from reachdeck_hub import HUB_VERSION
from reachdeck_hub.limits import MAX_BODY_BYTES
from tests.support.server import run_hub

PREVIEW_ORIGIN = "http://localhost:5173"
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_gives_the_version(anonymous):
    assert (await anonymous.http.get("/health")).json()["version"] == HUB_VERSION


async def test_hub_with_a_database_is_ready(anonymous):
    assert (await anonymous.http.get("/ready")).status_code == 204


async def test_response_may_not_be_cached(account):
    assert (await account.http.get("/devices")).headers["Cache-Control"] == "no-store"


async def test_oversized_body_is_refused_before_it_is_sent(hub, account):
    reader, writer = await asyncio.open_connection("127.0.0.1", urlsplit(hub.url).port)
    writer.write(
        "POST /account/confirm HTTP/1.1\r\nHost: localhost\r\n"
        f"Authorization: Bearer {account.token}\r\n"
        f"Content-Length: {MAX_BODY_BYTES + 1}\r\n\r\n".encode()
    )

    status_line = await reader.readline()

    writer.close()
    assert b" 413 " in status_line


async def test_anonymous_body_without_a_length_is_cut_off(anonymous):
    async def generate_chunks():
        for _ in range(10):
            yield b" " * 4096

    response = await anonymous.http.post("/auth/login", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "limit_exceeded")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 8000, b'{"email": "a@example.com", "password": "\\ud800"}'],
    ids=["truncated", "not UTF-8", "deeply nested", "lone surrogate"],
)
async def test_malformed_body_gets_a_typed_error(anonymous, body):
    response = await anonymous.http.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


@pytest.fixture
async def restricted_client(database_url, clients):
    settings = {"allowed_hosts": "localhost,127.0.0.1", "allowed_origins": PREVIEW_ORIGIN}
    async with run_hub(database_url, **settings) as hub:
        yield clients.create_client(hub.url)


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        ({}, 200),
        ({"Origin": PREVIEW_ORIGIN}, 200),
        ({"Origin": "http://localhost:9999"}, 403),
        ({"Host": "rebound.example.com"}, 403),
    ],
)
async def test_allowed_hosts_checks_host_and_origin(restricted_client, headers, expected_status):
    response = await restricted_client.http.get("/health", headers=headers)

    assert response.status_code == expected_status


async def test_allowed_hosts_refuses_a_socket_from_another_origin(restricted_client):
    url = f"{restricted_client.hub_url}/socket.io/?EIO=4&transport=websocket"

    async with aiohttp.ClientSession() as session:
        with pytest.raises(aiohttp.WSServerHandshakeError, match="403"):
            await session.ws_connect(url, origin="https://example.com")


async def test_metrics_are_off_by_default(anonymous):
    assert (await anonymous.http.get("/metrics")).status_code == 404


@pytest.mark.parametrize(("token", "expected_status"), [("scraper", 200), ("wrong", 401)])
async def test_metrics_need_their_token(database_url, clients, token, expected_status):
    async with run_hub(database_url, metrics_token="scraper") as hub:
        response = await clients.create_client(hub.url, token).http.get("/metrics")

    assert response.status_code == expected_status


async def test_metrics_count_sockets(database_url, clients, account):
    async with run_hub(database_url, metrics_token="scraper") as hub:
        await account.connect_device(hub_url=hub.url)

        response = await clients.create_client(hub.url, "scraper").http.get("/metrics")

    assert "reachdeck_sockets 1.0" in response.text
    assert 'reachdeck_events_total{outcome="ok"} 1.0' in response.text
