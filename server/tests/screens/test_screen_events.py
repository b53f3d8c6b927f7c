from uuid import uuid4

import pytest

DISPLAY = {"id": "main", "name": "Main", "width": 1920, "height": 1080, "isPrimary": True}
CLICK = {"type": "button", "x": 10, "y": 20, "button": "left", "state": "press"}
IMAGE = {
    "id": 1,
    "x": 0,
    "y": 0,
    "width": 1920,
    "height": 1080,
    "pixelWidth": 960,
    "pixelHeight": 540,
    "byteLength": 4,
}
FRAME = {
    "sequence": 1,
    "displayId": "main",
    "width": 1920,
    "height": 1080,
    "images": [IMAGE],
    "data": b"\xff\xd8\xff\xd9",
}


def create_open_request(host, mode):
    return {
        "deviceId": host.id,
        "streamId": str(uuid4()),
        "sessionId": str(uuid4()),
        "mode": mode,
        "viewport": {"pixelWidth": 1170, "pixelHeight": 2000},
    }


async def open_screen(viewer, host, mode):
    host.answer("screen:open", {"displays": [DISPLAY], "displayId": "main"})
    request = create_open_request(host, mode)
    await viewer.request("screen:open", request)
    return {"streamId": request["streamId"]}


async def test_relays_a_frame_with_its_bytes(phone, computer):
    stream = await open_screen(phone, computer, "view")

    await computer.request("screen:frame", stream | FRAME)

    frame = await phone.receive("screen:frame")
    assert (frame["images"], frame["data"]) == ([IMAGE], FRAME["data"])


async def test_relays_input_in_control_mode(phone, computer):
    stream = await open_screen(phone, computer, "control")

    await phone.request("screen:input", stream | {"sequence": 1, "actions": [CLICK]})

    assert (await computer.receive("screen:input"))["actions"] == [CLICK | {"modifiers": []}]


@pytest.mark.parametrize(
    ("event", "payload"),
    [
        ("screen:input", {"sequence": 1, "actions": [CLICK]}),
        ("screen:raiseWindow", {"windowId": "1"}),
        ("screen:readClipboard", {}),
        ("screen:writeClipboard", {"text": "x"}),
    ],
)
async def test_refuses_control_in_view_mode(phone, computer, event, payload):
    stream = await open_screen(phone, computer, "view")

    assert await phone.get_error_code(event, stream | payload) == "view_only"


async def test_refuses_control_mode_without_the_capability(account, phone):
    host = await account.connect_device("computer", capabilities=["screenView"])

    code = await phone.get_error_code("screen:open", create_open_request(host, "control"))

    assert code == "capability_unavailable"


async def test_hides_the_screen_of_another_account(other_account, computer):
    stranger = await other_account.connect_device("phone")

    code = await stranger.get_error_code("screen:open", create_open_request(computer, "view"))

    assert code == "not_found"


async def test_refuses_a_frame_from_the_viewer(phone, computer):
    stream = await open_screen(phone, computer, "control")

    assert await phone.get_error_code("screen:frame", stream | FRAME) == "forbidden"


@pytest.mark.parametrize("fields", [{"data": "text"}, {"width": 0}, {"images": [IMAGE] * 49}])
async def test_keeps_the_stream_after_a_malformed_frame(phone, computer, fields):
    stream = await open_screen(phone, computer, "view")

    code = await computer.get_error_code("screen:frame", stream | FRAME | fields)
    await computer.request("screen:frame", stream | FRAME | {"sequence": 2})

    assert code == "invalid_request"
    assert (await phone.receive("screen:frame"))["sequence"] == 2


async def test_returns_the_clipboard_of_the_host(phone, computer):
    stream = await open_screen(phone, computer, "control")
    computer.answer("screen:readClipboard", {"text": "日本語"})

    assert await phone.request("screen:readClipboard", stream) == {"text": "日本語"}
