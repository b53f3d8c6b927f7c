"""The Wayland back end against a real compositor, portal and PipeWire."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from uuid import uuid4

import pytest

from reachdeck_desktop.generated.models import ScreenFrame, ScreenOpen, ScreenOpened
from reachdeck_desktop.platforms.selection import (
    check_screen_support,
    create_screen_backend,
    request_screen_permissions,
)
from reachdeck_desktop.platforms.wayland import consent
from reachdeck_desktop.platforms.wayland.capture import WaylandCapture
from reachdeck_desktop.platforms.wayland.frame_reader import FrameReader
from reachdeck_desktop.platforms.wayland.input import WaylandInput
from reachdeck_desktop.platforms.wayland.portal import Portal
from reachdeck_desktop.platforms.wayland.session import PortalSession
from reachdeck_desktop.screen.backend import ScreenError
from reachdeck_desktop.screen.feature import ScreenFeature
from tests.platforms.gnome import MONITOR_SIZE, poll_until, run_gnome
from tests.support.wait import TIMEOUT_SECONDS, wait_until

# wev, the Wayland event viewer, fills its window with these two greys.
EVENT_VIEWER_GREYS = (0x66, 0xEE)
# A compositor that renders in software on a busy machine can exceed each of these.
TIMEOUT_NAMES = (
    "backend.CLIPBOARD_TIMEOUT_SECONDS",
    "consent.RESTORE_TIMEOUT_SECONDS",
    "frame_reader.FIRST_FRAME_TIMEOUT_SECONDS",
    "portal.CALL_TIMEOUT_SECONDS",
)


@pytest.fixture
def gnome(monkeypatch):
    for name in TIMEOUT_NAMES:
        monkeypatch.setattr(f"reachdeck_desktop.platforms.wayland.{name}", TIMEOUT_SECONDS)
    with run_gnome() as session:
        for name, value in session.environment.items():
            monkeypatch.setenv(name, value)
        yield session


@pytest.fixture
def allowed_gnome(gnome):
    request_screen_permissions(include_control=True)
    gnome.allow_screen_cast()
    poll_until(lambda: check_screen_support().view_reason is None)
    return gnome


@pytest.fixture
def event_log(tmp_path):
    return tmp_path / "events.log"


@pytest.fixture
def remote_input(gnome, event_log):
    """Input to a window that logs its events. This portal needs the dialog for every session."""
    with closing(Portal()) as portal, ThreadPoolExecutor() as executor:
        starting = executor.submit(
            PortalSession, portal, with_input=True, restore_token=None, timeout=TIMEOUT_SECONDS
        )
        gnome.allow_remote_desktop()
        with closing(WaylandCapture(portal, starting.result())) as capture:
            open_event_viewer(gnome, capture, event_log)
            yield WaylandInput(starting.result(), capture, is_gnome=True)


def open_event_viewer(gnome, capture, event_log):
    """Wait until the capture shows the window at the centre of the monitor."""
    with event_log.open("w") as output:
        gnome.start_program("stdbuf", "--output=L", "wev", stdout=output)
    [display] = capture.list_displays()
    poll_until(lambda: set(capture.capture(display)[384, 512, :3]) <= set(EVENT_VIEWER_GREYS))


def wait_for_events(event_log, *texts):
    poll_until(lambda: all(text in event_log.read_text() for text in texts))


def test_screen_is_unavailable_while_the_dialog_is_open(gnome):
    request_screen_permissions(include_control=True)

    assert check_screen_support().view_reason == consent.ASKING_REASON
    gnome.cancel_dialog()


def test_refusal_says_how_to_be_asked_again(gnome):
    request_screen_permissions(include_control=True)

    gnome.cancel_dialog()

    poll_until(lambda: check_screen_support().view_reason == consent.NOT_ALLOWED_REASON)
    with pytest.raises(ScreenError, match="allow screen sharing"):
        create_screen_backend()


def test_permission_that_is_not_remembered_says_how_to_be_asked_again(gnome):
    request_screen_permissions(include_control=True)

    gnome.allow_screen_cast(should_remember=False)

    poll_until(lambda: check_screen_support().view_reason != consent.ASKING_REASON)
    assert check_screen_support().view_reason == consent.NOT_ALLOWED_REASON


def test_portal_that_cannot_restore_input_is_view_only(allowed_gnome):
    assert check_screen_support().control_reason == consent.NO_CONTROL_PORTAL_REASON


def test_each_later_session_is_restored_without_a_dialog(allowed_gnome):
    for _ in range(2):
        with closing(create_screen_backend()) as backend:
            [display] = backend.capture.list_displays()

        assert (display.pixel_width, display.pixel_height) == MONITOR_SIZE


def test_capture_reconnects_when_no_first_frame_arrives(allowed_gnome, monkeypatch):
    with closing(create_screen_backend()) as backend:

        def miss_once(_reader):
            monkeypatch.setattr(FrameReader, "wait_for_first_frame", wait_for_first_frame)
            return False

        wait_for_first_frame = FrameReader.wait_for_first_frame
        monkeypatch.setattr(FrameReader, "wait_for_first_frame", miss_once)

        [display] = backend.capture.list_displays()

    assert (display.pixel_width, display.pixel_height) == MONITOR_SIZE


def test_capture_reports_a_new_window(allowed_gnome, event_log):
    with closing(create_screen_backend()) as backend:
        backend.capture.list_displays()
        change_count = backend.capture.get_change_count()

        open_event_viewer(allowed_gnome, backend.capture, event_log)

        assert backend.capture.get_change_count() > change_count


async def test_phone_receives_the_screen(allowed_gnome, account, phone):
    computer = await account.serve_features(ScreenFeature())
    frames = []
    phone.connection.on("screen:frame", ScreenFrame, frames.append)
    request = ScreenOpen(
        device_id=computer.id,
        stream_id=uuid4(),
        session_id=uuid4(),
        mode="view",
        viewport={"pixel_width": 512, "pixel_height": 384},
    )

    await phone.connection.request("screen:open", request, ScreenOpened)

    frame, *_ = await wait_until(lambda: frames)
    assert (frame.width, frame.height) == MONITOR_SIZE
    assert frame.images


def test_clipboard_keeps_unicode_text(allowed_gnome):
    with closing(create_screen_backend()) as backend:
        backend.clipboard.write_text("âêË 日本語 🙂\n")

        assert backend.clipboard.read_text() == "âêË 日本語 🙂\n"


def test_click_reaches_the_window_under_the_pointer(remote_input, event_log):
    remote_input.move_pointer(512, 384)
    remote_input.set_button("right", True)
    remote_input.set_button("right", False)

    wait_for_events(event_log, "(right), state: 1", "(right), state: 0")


def test_scrolling_down_turns_the_vertical_wheel(remote_input, event_log):
    remote_input.move_pointer(512, 384)
    remote_input.scroll(0, 1)

    wait_for_events(event_log, "(vertical), discrete: 1")


def test_text_and_keys_reach_the_focused_window(remote_input, event_log):
    remote_input.type_text("q@")
    remote_input.set_key("PageDown", True)

    wait_for_events(event_log, "utf8: 'q'", "utf8: '@'", "sym: Next")
