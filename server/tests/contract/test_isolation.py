"""Walks every route and event of the contract. One without a case in cases.py fails here."""

import pytest

from tests.contract import cases
from tests.contract.operations import BEARER_ROUTES, CLIENT_EVENTS, HUB_EVENTS
from tests.contract.requests import send_route_case
from tests.contract.resources import PRIVATE_TEXT, ResourceIds, create_resources, read_rows
from tests.support.clients import ClientFactory
from tests.support.raw_socket import open_raw_socket


@pytest.fixture(scope="module")
async def account(hub):
    """The owner. No test here may change it, so they all share it, with its devices and `ids`."""
    async with ClientFactory() as factory:
        yield await factory.create_account(hub.url)


@pytest.fixture(scope="module")
async def phone(account):
    return await account.connect_device("phone")


@pytest.fixture(scope="module")
async def computer(account):
    return await account.connect_device("computer", name=PRIVATE_TEXT)


@pytest.fixture(scope="module")
async def ids(phone, computer):
    return await create_resources(phone, computer)


@pytest.fixture(autouse=True)
async def send_heartbeats(phone, computer):
    """Keeps the owner's devices online for as long as the module runs."""
    for device in (phone, computer):
        await device.request("device:heartbeat")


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
        return await read_rows(hub, containing=f"{account.id}|{ids.job}")

    expected = (await read_owner_rows(), await count_events())
    assert expected[0]["agent_steps"]

    async def check():
        assert (await read_owner_rows(), await count_events()) == expected

    return check


def describe_response(response):
    return response.status_code, response.json() if response.is_error else None


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_refuses_a_missing_token(route, anonymous):
    case = cases.create_route_cases(ResourceIds())[route]

    assert (await send_route_case(anonymous, route, case)).json()["code"] == "unauthorized"


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_refuses_a_revoked_token(route, other_account):
    case = cases.create_route_cases(ResourceIds())[route]
    await other_account.http.post("/auth/logout")

    assert (await send_route_case(other_account, route, case)).json()["code"] == "unauthorized"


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
