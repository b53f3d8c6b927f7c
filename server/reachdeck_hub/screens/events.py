"""Events of a screen stream. The hub authorizes and relays them, and keeps no picture."""

from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.realtime.connection import Role
from reachdeck_hub.realtime.router import EventRouter
from reachdeck_hub.screens import input_schemas, schemas

KIND = "screen"
CONTROL = Capability.SCREEN_CONTROL


def get_required_capability(request: schemas.ScreenOpen) -> Capability:
    return CONTROL if request.mode is schemas.ScreenMode.CONTROL else Capability.SCREEN_VIEW


events = EventRouter()
events.add_stream(
    "screen:open",
    schemas.ScreenOpen,
    schemas.ScreenOpened,
    kind=KIND,
    get_capability=get_required_capability,
)

for event, model in (
    ("screen:frame", schemas.ScreenFrame),
    ("screen:displays", schemas.ScreenDisplayList),
    ("screen:pointerPosition", schemas.ScreenPointerPosition),
    ("screen:pointerShape", schemas.ScreenPointerShape),
    ("screen:inputAck", input_schemas.ScreenInputAck),
    ("screen:failure", schemas.ScreenFailure),
):
    events.add_stream_message(event, model, kind=KIND, sender=Role.HOST)

events.add_stream_message("screen:ack", schemas.ScreenAck, kind=KIND, sender=Role.VIEWER)
events.add_stream_message("screen:refresh", schemas.ScreenRefresh, kind=KIND, sender=Role.VIEWER)
events.add_stream_message(
    "screen:configure", schemas.ScreenConfiguration, kind=KIND, sender=Role.VIEWER
)
events.add_stream_message(
    "screen:input", input_schemas.ScreenInput, kind=KIND, sender=Role.VIEWER, capability=CONTROL
)
events.add_stream_request(
    "screen:capture",
    schemas.ScreenCaptureRequest,
    schemas.ScreenCapture,
    kind=KIND,
    sender=Role.VIEWER,
)
events.add_stream_request(
    "screen:windows",
    schemas.ScreenWindowsRequest,
    schemas.ScreenWindowList,
    kind=KIND,
    sender=Role.VIEWER,
)
events.add_stream_request(
    "screen:raiseWindow",
    schemas.ScreenRaiseWindow,
    schemas.ScreenWindow,
    kind=KIND,
    sender=Role.VIEWER,
    capability=CONTROL,
)
events.add_stream_request(
    "screen:readClipboard",
    schemas.ScreenClipboardRequest,
    schemas.ScreenClipboard,
    kind=KIND,
    sender=Role.VIEWER,
    capability=CONTROL,
)
events.add_stream_request(
    "screen:writeClipboard",
    schemas.ScreenClipboardWrite,
    kind=KIND,
    sender=Role.VIEWER,
    capability=CONTROL,
)
