"""Walks every route and event of the contract. One without a case in cases.py fails here."""

import pytest

from reachdeck_hub.app import create_api
from reachdeck_hub.features import EVENT_DEFINITIONS
from tests.contract import cases
from tests.contract.requests import send_route_case
from tests.contract.resources import PRIVATE_TEXT, ResourceIds, read_rows
from tests.support.raw_socket import open_raw_socket

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]
BEARER_ROUTES = sorted(set(ROUTES) - cases.PUBLIC_ROUTES - {cases.DOWNLOAD_ROUTE})
CLIENT_EVENTS = [item.name for item in EVENT_DEFINITIONS if item.handler]
HUB_EVENTS = [item.name for item in EVENT_DEFINITIONS if not item.handler]


@pytest.fixture
async def intruder(other_account):
    client = await other_account.log_in()
    await client.connect()
    return client


@pytest.fixture
async def assert_owner_untouched(hub, ids, account, phone, computer):
    """Returns a check that the owner's rows are the same, and that its devices got no event."""

    async def count_events():
        # A socket's acknowledgement arrives behind every event that was queued for it.
        await phone.request("device:heartbeat")
        await computer.request("device:heartbeat")
        return sum(queue.qsize() for item in (phone, computer) for queue in item.events.values())

    async def read_owner_rows():
        rows = set().union(*(await read_rows(hub)).values())
        return {row for row in rows if account.id in row or ids.job in row}

    expected = (await read_owner_rows(), await count_events())

    async def check():
        assert (await read_owner_rows(), await count_events()) == expected

    return check


def describe_response(response):
    return response.status_code, response.json() if response.is_error else None


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_case_is_valid_for_the_owner(route, ids, phone):
    case = cases.create_route_cases(ids)[route]

    response = await send_route_case(phone, route, case)

    assert (response.json()["code"] if response.is_error else None) == case.expected_error


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_refuses_a_missing_token(route, anonymous):
    case = cases.create_route_cases(ResourceIds())[route]

    assert (await send_route_case(anonymous, route, case)).json()["code"] == "unauthorized"


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_refuses_a_revoked_token(route, phone):
    case = cases.create_route_cases(ResourceIds())[route]
    await phone.http.post("/auth/logout")

    assert (await send_route_case(phone, route, case)).json()["code"] == "unauthorized"


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_treats_another_accounts_ids_as_unknown(
    route, hub, clients, ids, assert_owner_untouched
):
    responses = []
    for named_ids in (ids, ResourceIds()):
        intruder = await (await clients.create_account(hub.url)).connect_device()
        case = cases.create_route_cases(named_ids)[route]
        responses.append(await send_route_case(intruder, route, case))

    assert describe_response(responses[0]) == describe_response(responses[1])
    assert PRIVATE_TEXT not in responses[0].text
    await assert_owner_untouched()


async def get_download_url(client, ids):
    return (await client.request("files:get", {"deviceId": ids.computer, "path": "/file"}))["url"]


async def test_download_works_with_its_ticket_alone(ids, phone, anonymous):
    assert (await anonymous.http.get(await get_download_url(phone, ids))).content == b"x"


async def test_download_refuses_a_missing_ticket(phone):
    assert (await phone.http.get("/files/download")).is_client_error


async def test_download_refuses_the_ticket_of_a_revoked_session(ids, phone, anonymous):
    url = await get_download_url(phone, ids)
    await phone.http.post("/auth/logout")

    assert (await anonymous.http.get(url)).json()["code"] == "unauthorized"


async def test_download_refuses_a_session_token_as_its_ticket(phone):
    response = await phone.http.get("/files/download", params={"ticket": phone.token})

    assert response.is_client_error


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_event_case_is_valid_for_the_owner(event, ids, phone, computer):
    sender = computer if event in cases.create_host_events(ids) else phone

    acknowledgement = await sender.call(event, cases.create_event_cases(ids)[event])

    assert acknowledgement["ok"], acknowledgement


async def assert_event_is_ignored(socket, event, ids):
    await socket.send_event(event, cases.create_event_cases(ids)[event])
    await socket.send_handshake("invalid")

    packets = await socket.receive_until("44")

    assert not [packet for packet in packets if packet.startswith(("43", "46"))]


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_event_is_ignored_without_a_token(event, hub, clients, ids, assert_owner_untouched):
    await assert_event_is_ignored(await open_raw_socket(hub.url, clients), event, ids)

    await assert_owner_untouched()


@pytest.fixture
async def revoked_socket(hub, clients, account, ids):
    """A socket of the owner that stays open after its session has ended."""
    session = await account.log_in()
    socket = await open_raw_socket(hub.url, clients)
    await socket.sign_in(session.token)
    await session.http.post("/auth/logout")
    return socket


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_event_is_ignored_after_revocation(
    event, ids, revoked_socket, assert_owner_untouched
):
    await assert_event_is_ignored(revoked_socket, event, ids)

    await assert_owner_untouched()


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_event_treats_another_accounts_ids_as_unknown(
    event, ids, intruder, assert_owner_untouched
):
    # Only a session's first registration can name a device.
    if event != "device:register":
        await intruder.register()

    foreign = await intruder.call(event, cases.create_event_cases(ids)[event])
    unknown = await intruder.call(event, cases.create_event_cases(ResourceIds())[event])

    assert foreign.get("error") == unknown.get("error")
    assert PRIVATE_TEXT not in repr(foreign)
    await assert_owner_untouched()


@pytest.mark.parametrize("event", HUB_EVENTS)
async def test_client_cannot_send_an_event_of_the_hub(event, phone):
    assert await phone.get_error_code(event, {}) == "unknown_event"
