"""A phone's side of screen streams, through a real hub."""

from collections import defaultdict
from uuid import uuid4

from reachdeck_desktop.generated import models
from tests.screen.composer import Composer
from tests.support.wait import wait_until

HOST_EVENTS = {
    "screen:frame": models.ScreenFrame,
    "screen:displays": models.ScreenDisplayList,
    "screen:pointerPosition": models.ScreenPointerPosition,
    "screen:pointerShape": models.ScreenPointerShape,
    "screen:inputAck": models.ScreenInputAck,
    "screen:failure": models.ScreenFailure,
}
VIEWPORT = models.ScreenViewport(pixel_width=1170, pixel_height=2000)


def create_text(text, delete_count=0):
    return {"type": "text", "text": text, "deleteCount": delete_count}


def create_key(key, state="press", modifiers=()):
    return {"type": "key", "key": key, "state": state, "modifiers": modifiers}


def create_button(x=400, y=300, state="press", button="left", modifiers=()):
    fields = {"button": button, "state": state, "modifiers": modifiers}
    return {"type": "button", "x": x, "y": y, **fields}


class Viewer:
    def __init__(self, connection, session_id, is_acknowledging):
        self.stream_id = uuid4()
        self.session_id = session_id or uuid4()
        self.opened = None
        self.composer = Composer()
        self.received = defaultdict(list)
        self.input_sequence = 0
        self._connection = connection
        self._is_acknowledging = is_acknowledging

    def emit(self, event, model, **fields):
        self._connection.emit(event, model(stream_id=self.stream_id, **fields))

    async def request(self, event, model, result_model=models.Empty, **fields):
        payload = model(stream_id=self.stream_id, **fields)
        return await self._connection.request(event, payload, result_model)

    async def send_input(self, *actions):
        """Return the host's error code, or None."""
        self.input_sequence += 1
        self.received["screen:inputAck"].clear()
        self.emit("screen:input", models.ScreenInput, sequence=self.input_sequence, actions=actions)
        return (await self.wait_for("screen:inputAck", lambda ack: not ack.is_pending)).error_code

    async def wait_for(self, event, predicate=lambda payload: True):
        return await wait_until(lambda: next(filter(predicate, self.received[event]), None))

    async def wait_for_color(self, x, y, color):
        """Wait until the composed picture has about the BGR `color` at a point."""

        def has_color():
            return self.composer.frame and abs(self.composer.compose()[y, x] - color).max() < 8

        await wait_until(has_color)

    def receive(self, event, payload):
        self.received[event].append(payload)
        if event == "screen:frame":
            self.composer.apply(payload)
            if self._is_acknowledging:
                self.emit("screen:ack", models.ScreenAck, sequence=payload.sequence)


class Viewers:
    def __init__(self, connection, device_id):
        self._connection = connection
        self._device_id = device_id
        self._viewers = {}
        for event, model in HOST_EVENTS.items():
            connection.on(event, model, self._create_handler(event))

    async def open(self, mode="control", session_id=None, is_acknowledging=True):
        viewer = Viewer(self._connection, session_id, is_acknowledging)
        self._viewers[viewer.stream_id] = viewer
        self._connection.track_stream(viewer.stream_id, viewer.received["stream:close"].append)
        viewer.opened = await viewer.request(
            "screen:open",
            models.ScreenOpen,
            models.ScreenOpened,
            device_id=self._device_id,
            session_id=viewer.session_id,
            mode=mode,
            viewport=VIEWPORT,
        )
        return viewer

    def _create_handler(self, event):
        return lambda payload: self._viewers[payload.stream_id].receive(event, payload)
