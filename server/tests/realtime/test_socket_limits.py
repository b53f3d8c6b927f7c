import asyncio
from uuid import UUID, uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from reachdeck_hub import limits
from reachdeck_hub.maintenance import Maintenance
from tests.support.raw_socket import open_raw_socket
from tests.support.streams import create_frame, create_screen_request, open_screen_stream
from tests.support.waiting import wait_until

FRAME_DATA = bytes(limits.MIB)


@pytest.fixture
async def raw_socket(hub, clients):
    return await open_raw_socket(hub.url, clients)


@pytest.fixture
async def stalled_stream_id(raw_socket, phone, computer):
    """A stream whose viewer never reads again."""
    stream_id = str(uuid4())
    computer.answer("screen:open", {"displays": [], "displayId": "main"})
    await raw_socket.sign_in(phone.token)
    await raw_socket.call("screen:open", create_screen_request(computer, stream_id))
    return stream_id


async def count_accepted_frames(host, stream_id):
    for frame_count in range(200):
        if not (await host.call("screen:frame", create_frame(stream_id, data=FRAME_DATA)))["ok"]:
            return frame_count
    pytest.fail("The hub accepted 200 MiB for a viewer that does not read")


async def test_stream_to_a_stalled_viewer_is_closed_at_the_ceiling(computer, stalled_stream_id):
    frame_count = await count_accepted_frames(computer, stalled_stream_id)

    assert (await computer.receive("stream:close"))["reason"] == "overflow"
    # The kernel's socket buffers hold the part above the hub's own ceiling.
    assert frame_count < 4 * limits.MAX_QUEUED_BYTES_PER_STREAM / len(FRAME_DATA)


async def test_stalled_viewer_does_not_hold_up_another(phone, computer, stalled_stream_id):
    stream_id = await open_screen_stream(phone, computer)
    await count_accepted_frames(computer, stalled_stream_id)

    await computer.request("screen:frame", create_frame(stream_id))

    assert (await phone.receive("screen:frame"))["streamId"] == stream_id


async def test_viewer_that_reads_is_never_cut_off(phone, computer):
    stream_id = await open_screen_stream(phone, computer)

    for _ in range(3 * limits.MAX_QUEUED_BYTES_PER_STREAM // len(FRAME_DATA)):
        await computer.request("screen:frame", create_frame(stream_id, data=FRAME_DATA))
        await phone.receive("screen:frame")

    assert phone.events["stream:close"].empty()


async def test_oversized_message_disconnects_only_its_sender(phone, computer):
    await computer.socket.emit("device:heartbeat", {"data": bytes(limits.MAX_MESSAGE_BYTES + 1)})

    await wait_until(lambda: not computer.socket.connected)

    assert (await phone.call("device:heartbeat"))["ok"]


async def test_events_past_the_rate_are_refused(monkeypatch, account):
    monkeypatch.setattr(limits, "REQUEST_EVENTS_PER_SECOND", 1)
    phone = await account.connect_device("phone")

    acknowledgements = await asyncio.gather(*(phone.call("device:heartbeat") for _ in range(100)))

    assert acknowledgements[-1]["error"]["code"] == "rate_limited"


async def test_socket_past_the_account_limit_is_refused(monkeypatch, account, phone):
    monkeypatch.setattr(limits, "MAX_SOCKETS_PER_ACCOUNT", 1)

    with pytest.raises(SocketConnectionError):
        await account.connect()

    assert account.refusal["data"]["code"] == "limit_exceeded"


async def test_socket_that_never_signs_in_is_closed(hub, raw_socket):
    maintenance = Maintenance(hub)

    await maintenance.close_anonymous_transports()
    await maintenance.close_anonymous_transports()

    assert await raw_socket.receive_until("1") == ["1"]


async def test_socket_that_does_not_read_its_acknowledgements_is_disconnected(
    hub, raw_socket, account, computer
):
    computer.answer("files:read", {"data": FRAME_DATA})
    await raw_socket.sign_in(computer.token)
    request = {"deviceId": computer.id, "path": "/file", "offset": 0, "length": len(FRAME_DATA)}

    def count_sockets():
        return len(hub.connections.list_for_account(UUID(account.id)))

    for request_count in range(1, 4 * limits.MAX_QUEUED_BYTES_PER_SOCKET // len(FRAME_DATA)):
        await raw_socket.send_event("files:read", request)
        await wait_until(
            lambda count=request_count: (
                computer.events["files:read"].qsize() == count or count_sockets() == 1
            )
        )
        if count_sockets() == 1:
            break

    assert count_sockets() == 1


async def test_request_past_the_unanswered_bytes_is_refused(
    monkeypatch, hub, account, computer, raw_socket
):
    monkeypatch.setattr(limits, "MAX_PENDING_BYTES_PER_SOCKET", 15 * limits.KIB)
    await raw_socket.sign_in(computer.token)
    registration = {"name": "Silent", "kind": "computer", "platform": "linux", "capabilities": []}
    await raw_socket.call("device:register", registration)
    phone = await account.connect_device("phone")
    request = {"deviceId": computer.id, "padding": bytes(10 * limits.KIB)}

    await phone.socket.emit("device:ping", request)

    assert await phone.get_error_code("device:ping", request) == "limit_exceeded"
