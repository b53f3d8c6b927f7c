"""Pictures, displays, windows and the clipboard of a real X server, through the hub."""

import asyncio
import threading
from contextlib import closing

import cv2
import numpy as np
import pytest

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated import models
from reachdeck_desktop.platforms.x11.backend import X11Backend
from reachdeck_desktop.platforms.x11.clipboard import X11Clipboard
from reachdeck_desktop.screen.backend import ScreenError
from reachdeck_desktop.screen.feature import ScreenFeature
from tests.screen.viewer import VIEWPORT, Viewers, create_button
from tests.screen.x_server import HEIGHT, WIDTH
from tests.support.wait import wait_until

RED, BLUE = np.array([0, 0, 255]), np.array([255, 0, 0])


async def list_windows(viewer):
    request = ("screen:windows", models.ScreenWindowsRequest, models.ScreenWindowList)
    return (await viewer.request(*request)).windows


async def read_clipboard(viewer):
    request = ("screen:readClipboard", models.ScreenClipboardRequest, models.ScreenClipboard)
    return (await viewer.request(*request)).text


async def test_streams_changes_of_the_picture(x_server, viewer):
    await x_server.run("xsetroot", "-solid", "red")
    await viewer.wait_for_color(10, 10, RED)

    await x_server.run("xsetroot", "-solid", "blue")

    await viewer.wait_for_color(10, 10, BLUE)


async def test_keeps_streaming_to_one_viewer_while_another_stalls(
    x_server, account, computer, viewer
):
    stalled_phone = await account.connect_device("Stalled")
    stalled = await Viewers(stalled_phone.connection, computer.id).open(is_acknowledging=False)

    for name, color in [("red", RED), ("blue", BLUE)] * 8:
        await x_server.run("xsetroot", "-solid", name)
        await viewer.wait_for_color(10, 10, color)

    assert len(stalled.received["screen:frame"]) < 16


async def test_sends_an_independent_frame_on_refresh(viewer):
    first = await viewer.wait_for("screen:frame")

    viewer.emit("screen:refresh", models.ScreenRefresh)

    await viewer.wait_for("screen:frame", lambda frame: frame.layers[0].id > first.layers[0].id)


async def test_follows_a_change_of_resolution(x_server, viewer):
    await viewer.wait_for("screen:frame")

    await x_server.run("xrandr", "--newmode", "small", *["0", *["640"] * 4, *["480"] * 4])
    await x_server.run("xrandr", "--addmode", "screen", "small")
    await x_server.run("xrandr", "--output", "screen", "--mode", "small")

    await viewer.wait_for("screen:frame", lambda frame: (frame.width, frame.height) == (640, 480))
    assert (await viewer.wait_for("screen:displays")).displays[0].width == 640


async def test_streams_and_clicks_the_selected_display(x_server, viewer):
    await x_server.run("xrandr", "--setmonitor", "Right", "300/80x200/50+500+100", "none")
    await viewer.wait_for("screen:displays")

    configuration = {"viewport": VIEWPORT, "quality": "auto", "display_id": "Right"}
    viewer.emit("screen:configure", models.ScreenConfiguration, **configuration)
    await viewer.send_input(create_button(150, 100))

    await viewer.wait_for("screen:frame", lambda frame: frame.width == 300)
    assert (await x_server.run("xdotool", "getmouselocation")).startswith("x:650 y:200 ")


async def test_sends_the_position_of_the_pointer(x_server, viewer):
    await x_server.run("xdotool", "mousemove", "123", "45")

    await viewer.wait_for("screen:pointerPosition", lambda point: (point.x, point.y) == (123, 45))


async def test_sends_the_shape_of_the_pointer_when_it_changes(x_server, viewer):
    first = await viewer.wait_for("screen:pointerShape")
    await x_server.open_terminal()

    await x_server.run("xdotool", "mousemove", "150", "150")

    shape = await viewer.wait_for("screen:pointerShape", lambda shape: shape.data != first.data)
    picture = cv2.imdecode(np.frombuffer(shape.data, np.uint8), cv2.IMREAD_UNCHANGED)
    assert picture.shape == (shape.height, shape.width, 4)


async def test_sends_an_arrow_for_a_cursor_that_cannot_be_read(x_server, viewers):
    await x_server.run("xsetroot", "-cursor_name", "crosshair")

    viewer = await viewers.open()

    assert (await viewer.wait_for("screen:pointerShape")).data.startswith(b"\x89PNG")


async def test_takes_a_screenshot_at_full_resolution(viewer):
    request = ("screen:capture", models.ScreenCaptureRequest, models.ScreenCapture)

    data = (await viewer.request(*request)).data

    assert cv2.imdecode(np.frombuffer(data, np.uint8), cv2.IMREAD_COLOR).shape == (HEIGHT, WIDTH, 3)


async def test_lists_windows_topmost_first(x_server, viewer):
    await x_server.open_terminal("Below")
    await x_server.open_terminal("Above", "40x10+200+100")

    above, below = await list_windows(viewer)

    assert (above.title, above.application, below.title) == ("Above", "XTerm", "Below")
    assert (above.bounds.x, above.bounds.y) == (200, 100)


async def test_raises_a_minimized_window(x_server, viewer):
    await x_server.open_terminal("Hidden")
    await x_server.run("xdotool", "getactivewindow", "windowminimize", "--sync")
    await x_server.open_terminal("Other")
    [window] = [window for window in await list_windows(viewer) if window.is_minimized]

    await viewer.request("screen:raiseWindow", models.ScreenRaiseWindow, window_id=window.id)

    await x_server.wait_until_active("Hidden")


async def test_refuses_to_raise_an_unknown_window(viewer):
    with pytest.raises(RequestError, match="has closed"):
        await viewer.request("screen:raiseWindow", models.ScreenRaiseWindow, window_id="x")


@pytest.mark.parametrize("text", ["naïve 日本語\n🙂", "🙂" * 262_144], ids=["short", "longest"])
async def test_keeps_written_clipboard_text_after_the_viewer_leaves(x_server, phone, viewer, text):
    await viewer.request("screen:writeClipboard", models.ScreenClipboardWrite, text=text)
    await phone.connection.disconnect()

    assert await x_server.run("xclip", "-selection", "clipboard", "-out") == text


@pytest.mark.parametrize("text", ["naïve 日本語\n🙂", "🙂" * 262_144], ids=["short", "longest"])
async def test_reads_the_clipboard(x_server, viewer, tmp_path, text):
    (tmp_path / "copied.txt").write_text(text)
    await x_server.start_program("xclip", "-quiet", "-selection", "clipboard", "copied.txt")

    assert await wait_until(lambda: read_clipboard(viewer)) == text


async def test_reads_an_empty_clipboard(viewer):
    assert await read_clipboard(viewer) == ""


async def test_keeps_streaming_while_the_clipboard_owner_is_slow(x_server, viewer, monkeypatch):
    read_started, owner_answered = threading.Event(), threading.Event()

    def read_text_slowly(_clipboard):
        read_started.set()
        owner_answered.wait()
        return "late"

    monkeypatch.setattr(X11Clipboard, "read_text", read_text_slowly)
    # The hub's timeout may end the request first, which leaves the read itself running.
    request = asyncio.gather(read_clipboard(viewer), return_exceptions=True)
    await wait_until(read_started.is_set)

    try:
        # More frames than the credit window admits without acknowledgements.
        for name, color in [("red", RED), ("blue", BLUE)] * 8:
            await x_server.run("xsetroot", "-solid", name)
            await viewer.wait_for_color(10, 10, color)
    finally:
        owner_answered.set()
        await request


async def test_fails_with_the_reason_when_the_display_goes_away(x_server, viewer):
    await viewer.wait_for("screen:frame")

    x_server.process.terminate()

    assert "display" in (await viewer.wait_for("stream:close")).message


async def test_raises_a_screen_error_for_a_capture_after_the_x_server_exits(x_server):
    with closing(X11Backend(x_server.name)) as backend:
        [display] = backend.capture.list_displays()
        backend.capture.capture(display)

        x_server.process.terminate()
        await x_server.process.wait()

        with pytest.raises(ScreenError, match="can't be reached"):
            backend.capture.capture(display)


async def test_registers_the_reason_when_there_is_no_display(account):
    computer = await account.serve_features(ScreenFeature())

    device = await account.wait_for_device(computer.id, lambda device: device.online)

    reasons = {item.capability: item.reason for item in device.unavailable_capabilities}
    assert device.capabilities == []
    assert "display" in reasons["screenView"]
