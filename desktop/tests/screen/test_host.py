"""The rules that the host keeps by itself, whatever the hub lets through."""

from uuid import uuid4

import pytest

from reachdeck_desktop.capabilities import Capability
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.connection.input_age import MAX_INPUT_AGE_SECONDS, get_host_time_ms
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.generated import models
from reachdeck_desktop.screen.backend import ScreenError
from reachdeck_desktop.screen.host import MAX_STREAM_COUNT, ScreenHost
from reachdeck_desktop.settings import Settings
from tests.screen.composer import Composer
from tests.screen.fake_backend import UNSUPPORTED_KEY, FakeBackend
from tests.screen.viewer import VIEWPORT, create_button, create_key, create_text
from tests.support.wait import wait_until

ORIGIN = models.RequestOrigin(device_id=uuid4(), name="Pixel", kind="phone")
STALE_AGE_SECONDS = MAX_INPUT_AGE_SECONDS + 1
# Each line takes the fake back end one call of `type_text`.
LONG_TEXT = "a\n" * 200


class RecordingConnection(HubConnection):
    """A connection that is never opened."""

    def __init__(self):
        super().__init__("http://localhost", "token")
        self.emitted = []

    def emit(self, event, payload):
        self.emitted.append((event, payload))

    def list_payloads(self, event):
        return [payload for name, payload in self.emitted if name == event]


@pytest.fixture
async def context():
    context = FeatureContext(
        connection=RecordingConnection(), api=None, device_id=uuid4(), settings=Settings()
    )
    context.update_capabilities({Capability.SCREEN_VIEW: None, Capability.SCREEN_CONTROL: None})
    context.notifications = []
    context.notify_user = lambda _title, message: context.notifications.append(message)
    yield context
    await context.close()


@pytest.fixture
def backend():
    return FakeBackend()


@pytest.fixture
async def host(context, backend):
    host = ScreenHost(context, lambda: backend)
    yield host
    await host.close()


def create_open_request(mode="control", session_id=None, display_id=None):
    return models.ScreenOpen(
        device_id=uuid4(),
        stream_id=uuid4(),
        session_id=session_id or uuid4(),
        origin=ORIGIN,
        mode=mode,
        viewport=VIEWPORT,
        display_id=display_id,
    )


async def open_stream(host, mode="control", session_id=None, display_id=None):
    request = create_open_request(mode, session_id, display_id)
    await host.open_stream(request)
    return request.stream_id


async def queue_action(host, stream_id, action, sequence=1, age_seconds=0):
    payload = models.ScreenInput(
        stream_id=stream_id,
        sequence=sequence,
        actions=[action],
        sent_at_ms=get_host_time_ms() - age_seconds * 1000,
    )
    await host.get_stream(stream_id).handle_input(payload)


async def send_action(host, stream_id, action, sequence=1, age_seconds=0):
    await queue_action(host, stream_id, action, sequence, age_seconds)
    await host.get_stream(stream_id).wait_for_input()


def list_error_codes(context):
    acks = context.connection.list_payloads("screen:inputAck")
    return [ack.error_code for ack in acks if not ack.is_pending]


async def test_clicks_the_logical_centre_of_a_scaled_display(host, backend):
    stream_id = await open_stream(host, display_id="left")

    await send_action(host, stream_id, create_button(1920, 1080))

    assert backend.calls == [("move", -960, 540), ("left", True), ("left", False)]


async def test_releases_a_button_when_its_release_is_out_of_range(host, backend):
    stream_id = await open_stream(host)
    await send_action(host, stream_id, create_button(10, 10, "down"))

    await send_action(host, stream_id, create_button(5000, 10, "up"), sequence=2)

    assert backend.calls[-1] == ("left", False)


async def test_releases_the_modifiers_of_a_key_that_fails(host, backend):
    stream_id = await open_stream(host)

    await send_action(host, stream_id, create_key(UNSUPPORTED_KEY, modifiers=["Control"]))

    assert backend.calls[-1] == ("Control", False)


async def test_releases_the_input_of_a_previous_stream_when_its_session_reopens(host, backend):
    session_id = uuid4()
    stream_id = await open_stream(host, session_id=session_id)
    await send_action(host, stream_id, create_button(10, 10, "down"))

    await open_stream(host, session_id=session_id)

    await wait_until(lambda: ("left", False) in backend.calls)
    assert host.get_stream(stream_id) is None


async def test_refuses_stale_input_and_the_input_after_it(host, context, backend):
    stream_id = await open_stream(host)

    await send_action(host, stream_id, create_key("a"), age_seconds=STALE_AGE_SECONDS)
    await send_action(host, stream_id, create_key("Enter"), sequence=2)

    assert list_error_codes(context) == ["input_expired", "input_expired"]
    assert backend.calls == []


async def test_does_not_count_stale_input_as_handled(host):
    stream_id = await open_stream(host)

    await send_action(host, stream_id, create_key("a"), age_seconds=STALE_AGE_SECONDS)

    assert host.get_stream(stream_id).describe().input_sequence == 0


async def test_releases_a_button_when_input_is_stale(host, backend):
    stream_id = await open_stream(host)
    await send_action(host, stream_id, create_button(10, 10, "down"))

    await send_action(host, stream_id, create_key("a"), sequence=2, age_seconds=STALE_AGE_SECONDS)

    assert backend.calls[-1] == ("left", False)


async def test_applies_input_that_ages_behind_earlier_input(host, backend, monkeypatch):
    stream_id = await open_stream(host)
    await queue_action(host, stream_id, create_text("a"))
    await queue_action(host, stream_id, create_key("Enter"), sequence=2)

    monkeypatch.setattr("reachdeck_desktop.connection.input_age.MAX_INPUT_AGE_SECONDS", -1)
    await host.get_stream(stream_id).wait_for_input()

    assert backend.calls == [("text", "a"), ("Enter", True), ("Enter", False)]


async def test_acknowledges_a_long_text_as_pending_while_typing_it(host, context):
    stream_id = await open_stream(host)

    await queue_action(host, stream_id, create_text(LONG_TEXT))

    [ack] = await wait_until(lambda: context.connection.list_payloads("screen:inputAck"))
    assert ack.is_pending


async def test_stops_a_long_text_at_close_and_reports_it_on_the_next_stream(host, backend):
    session_id = uuid4()
    stream_id = await open_stream(host, session_id=session_id)
    await queue_action(host, stream_id, create_text(LONG_TEXT))

    opened = await host.open_stream(create_open_request(session_id=session_id))

    assert opened.was_input_interrupted
    assert backend.calls.count(("text", "a")) < LONG_TEXT.count("a")


async def test_applies_a_key_that_arrives_just_before_the_close(host, backend, monkeypatch):
    monkeypatch.setattr("reachdeck_desktop.screen.input_queue.CLOSE_TIMEOUT_SECONDS", 60)
    stream_id = await open_stream(host)
    await queue_action(host, stream_id, create_key("Enter"))

    await host.close()

    assert backend.calls == [("Enter", True), ("Enter", False), ("close",)]


async def test_writes_the_clipboard_after_earlier_input(host, backend):
    stream_id = await open_stream(host)
    await queue_action(host, stream_id, create_text("a\nb"))

    payload = models.ScreenClipboardWrite(stream_id=stream_id, text="new")
    await host.get_stream(stream_id).write_clipboard(payload)

    assert backend.calls[-2:] == [("text", "b"), ("clipboard", "new")]


async def test_refuses_input_to_a_view_only_stream(host, context, backend):
    stream_id = await open_stream(host, mode="view")

    await send_action(host, stream_id, create_button(10, 10))

    assert list_error_codes(context) == ["view_only"]
    assert backend.calls == []


async def test_refuses_the_clipboard_to_a_view_only_stream(host):
    stream_id = await open_stream(host, mode="view")

    with pytest.raises(RequestError, match="view-only"):
        await host.get_stream(stream_id).read_clipboard(None)


async def test_refuses_control_when_it_is_turned_off(host, context):
    context.update_capabilities({Capability.SCREEN_VIEW: None, Capability.SCREEN_CONTROL: "Off"})

    with pytest.raises(RequestError, match="Off"):
        await open_stream(host)


async def test_notifies_once_for_a_session_that_reopens(host, context):
    session_id = uuid4()

    for mode in ("control", "view", "control"):
        await open_stream(host, mode, session_id)

    assert context.notifications == ["Pixel is viewing and controlling this screen."]


async def test_notifies_again_when_a_viewer_takes_control(host, context):
    session_id = uuid4()

    for mode in ("view", "control"):
        await open_stream(host, mode, session_id)

    assert len(context.notifications) == 2


async def test_refuses_more_viewers_than_the_limit(host):
    for _ in range(MAX_STREAM_COUNT):
        await open_stream(host)

    with pytest.raises(RequestError, match="already watching"):
        await open_stream(host)


async def test_notices_a_change_on_a_platform_without_change_events(host, context, backend):
    def get_shown_brightness():
        composer = Composer()
        for frame in context.connection.list_payloads("screen:frame"):
            composer.apply(frame)
        return composer.frame and composer.compose()[0, 0, 0]

    await open_stream(host)
    await wait_until(lambda: get_shown_brightness() == 0)

    backend.brightness = 200

    await wait_until(lambda: get_shown_brightness() == 200)


async def test_refuses_to_open_with_the_reason_when_the_back_end_fails(context):
    def create_backend():
        raise ScreenError("Allow Screen Recording.")

    with pytest.raises(RequestError, match="Allow Screen Recording"):
        await open_stream(ScreenHost(context, create_backend))


async def test_reports_a_failed_capture_and_closes_the_back_end(host, context, backend):
    await open_stream(host)

    backend.capture_error = "The desktop is locked."

    await wait_until(lambda: ("close",) in backend.calls)
    [failure] = context.connection.list_payloads("screen:failure")
    assert (failure.code, failure.message) == ("capture_failed", "The desktop is locked.")
