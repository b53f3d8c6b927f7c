from uuid import uuid4

from reachdeck_hub import limits
from tests.support.streams import create_frame, create_screen_request, open_screen_stream


async def test_messages_arrive_in_order_with_their_bytes(phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    expected = [bytes([index]) * (index * 1000) for index in range(100)]

    for data in expected:
        await computer.socket.emit("screen:frame", create_frame(stream_id, data=data))

    assert [(await phone.receive("screen:frame"))["data"] for _ in expected] == expected


async def test_relaying_makes_no_database_call(monkeypatch, hub, phone, computer):
    stream_id = await open_screen_stream(phone, computer)

    with monkeypatch.context() as patch:
        patch.setattr(hub, "database", None)
        await computer.request("screen:frame", create_frame(stream_id))

    assert (await phone.receive("screen:frame"))["streamId"] == stream_id


async def test_third_device_of_the_account_cannot_use_the_stream(account, phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    third_device = await account.connect_device()

    assert await third_device.get_error_code("screen:frame", create_frame(stream_id)) == "not_found"


async def test_third_device_cannot_take_over_a_stream_id(account, phone, computer):
    stream_id = await open_screen_stream(phone, computer)
    third_device = await account.connect_device()

    await third_device.get_error_code("screen:open", create_screen_request(computer, stream_id))
    await computer.request("screen:frame", create_frame(stream_id))

    assert (await phone.receive("screen:frame"))["streamId"] == stream_id


async def test_viewer_cannot_send_a_host_event(phone, computer):
    stream_id = await open_screen_stream(phone, computer)

    assert await phone.get_error_code("screen:frame", create_frame(stream_id)) == "forbidden"


async def test_refused_stream_leaves_no_grant(phone, computer):
    stream_id = str(uuid4())
    computer.refuse("screen:open", "capture_failed", "No display")

    await phone.get_error_code("screen:open", create_screen_request(computer, stream_id))

    assert await computer.get_error_code("screen:frame", create_frame(stream_id)) == "not_found"


async def test_close_reaches_the_peer_with_its_reason(phone, computer):
    stream_id = await open_screen_stream(phone, computer)

    await phone.request("stream:close", {"streamId": stream_id, "reason": "stopped"})

    assert (await computer.receive("stream:close"))["reason"] == "stopped"


async def test_close_during_opening_leaves_no_grant(phone, computer):
    stream_id = str(uuid4())

    await phone.socket.emit("screen:open", create_screen_request(computer, stream_id))
    await phone.request("stream:close", {"streamId": stream_id})
    await open_screen_stream(phone, computer)

    assert await computer.get_error_code("screen:frame", create_frame(stream_id)) == "not_found"


async def test_disconnect_closes_the_stream(phone, computer):
    await open_screen_stream(phone, computer)

    await computer.socket.disconnect()

    assert (await phone.receive("stream:close"))["reason"] == "disconnected"


async def test_revoking_the_viewer_closes_the_stream(phone, computer):
    await open_screen_stream(phone, computer)

    await computer.http.delete(f"/devices/{phone.id}")

    assert (await computer.receive("stream:close"))["reason"] == "disconnected"


async def test_leaving_closes_the_streams_that_a_phone_serves(phone, computer):
    await open_screen_stream(computer, phone, "view")

    await phone.request("device:leave")

    assert (await computer.receive("stream:close"))["reason"] == "disconnected"


async def test_reconnect_closes_the_streams_of_a_half_open_socket(hub, clients, phone, computer):
    await open_screen_stream(phone, computer)
    reconnected = clients.create_client(hub.url, phone.token)
    await reconnected.connect()

    await reconnected.register("phone")

    assert (await computer.receive("stream:close"))["reason"] == "disconnected"


async def test_stream_past_the_limit_is_refused(monkeypatch, phone, computer):
    monkeypatch.setattr(limits, "MAX_STREAMS_PER_SOCKET", 1)
    await open_screen_stream(phone, computer)

    request = create_screen_request(computer, str(uuid4()))

    assert await phone.get_error_code("screen:open", request) == "limit_exceeded"
