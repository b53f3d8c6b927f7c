"""Wire models of a screen stream.

Every coordinate is in *display pixels*: the captured (physical) pixels of the selected display,
with the origin at its top left corner and y pointing down. Only the host knows where a display
lies on the desktop, and its scale factor.
"""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBytes

from reachdeck_hub.realtime.schemas import StreamMessage, StreamOpen
from reachdeck_hub.schemas import WireModel

MAX_IMAGE_COUNT = 48
MAX_DISPLAY_SIZE = 32_768
MAX_CLIPBOARD_LENGTH = 262_144

Identifier = Annotated[str, Field(min_length=1, max_length=128)]
Label = Annotated[str, Field(max_length=256)]
Counter = Annotated[int, Field(ge=0, lt=2**53)]
PixelCount = Annotated[int, Field(ge=1, le=MAX_DISPLAY_SIZE)]
Coordinate = Annotated[float, Field(allow_inf_nan=False)]
Extent = Annotated[float, Field(gt=0, le=2 * MAX_DISPLAY_SIZE)]


class ScreenMode(StrEnum):
    VIEW = "view"
    CONTROL = "control"


class ScreenQuality(StrEnum):
    AUTO = "auto"
    SHARP = "sharp"
    DATA_SAVER = "dataSaver"


class ScreenRectangle(WireModel):
    """A rectangle in display pixels. The values can be fractional."""

    x: Coordinate
    y: Coordinate
    width: Extent
    height: Extent


class ScreenDisplay(WireModel):
    """A monitor. `width` and `height` are in display pixels."""

    id: Identifier
    name: Label
    width: PixelCount
    height: PixelCount
    is_primary: bool


class ScreenViewport(WireModel):
    """What the viewer shows: `region`, fitted into `pixelWidth` x `pixelHeight` physical pixels.

    Without `region`, the whole display is fitted. `region` can extend past the display's edges.
    The host encodes `region` at that scale (at most 1:1), and the rest of the display coarsely.
    """

    pixel_width: PixelCount
    pixel_height: PixelCount
    region: ScreenRectangle | None = None


class ScreenOpen(StreamOpen):
    """Opens a stream. Frames follow at once, and can arrive before the acknowledgement.

    `sessionId` is chosen by the viewer and kept when it opens another stream after a reconnect.
    It scopes the input sequence numbers. An absent or unknown `displayId` selects the primary
    display. The host refuses with `capture_failed` when it cannot capture.
    """

    session_id: UUID
    mode: ScreenMode
    viewport: ScreenViewport
    quality: ScreenQuality = ScreenQuality.AUTO
    display_id: Identifier | None = None


class ScreenOpened(WireModel):
    """`inputSequence` is the last input of `sessionId` that the host has handled, or 0.

    `hostTimeMs` is the host's clock, for `ScreenInput.sentAtMs`. `wasInputInterrupted` is set if
    the session's previous stream closed before the host had applied all input that it accepted.
    """

    displays: list[ScreenDisplay] = Field(max_length=32)
    display_id: Identifier
    input_sequence: Counter = 0
    host_time_ms: float | None = None
    was_input_interrupted: bool = False


class ScreenConfiguration(StreamMessage):
    """Replaces the viewport, the quality and the display that `ScreenOpen` set."""

    viewport: ScreenViewport
    quality: ScreenQuality
    display_id: Identifier


class ScreenImage(WireModel):
    """A JPEG of `pixelWidth` x `pixelHeight`, stretched (bilinear) over a rectangle.

    The rectangle is in display pixels, before its layer's offset is added. It can be fractional,
    and its aspect ratio can differ from the JPEG's. An image never changes, and its `id` is
    never reused within a stream.
    """

    id: Counter
    x: Coordinate
    y: Coordinate
    width: Extent
    height: Extent
    pixel_width: PixelCount
    pixel_height: PixelCount
    byte_length: int = Field(ge=1)


class ScreenLayer(WireModel):
    """A clipped group of images that scroll together. It is transparent where it has no image.

    The images of `imageIds` are drawn in order, each at (`x` + `offsetX`, `y` + `offsetY`), and
    only inside `clip`, which the offset does not move. An absent `clip` is the whole display.
    `id` is stable between frames, while `clip`, the offset and `imageIds` change. The
    relative order of layers, and of a layer's images, never changes.
    """

    id: Counter
    clip: ScreenRectangle | None = None
    offset_x: int = 0
    offset_y: int = 0
    image_ids: list[Counter] = Field(max_length=MAX_IMAGE_COUNT)


class ScreenFrame(StreamMessage):
    """The next picture of a display of `width` x `height` display pixels.

    `images` are the new images. `data` is their JPEGs joined in the same order, and is empty when
    a frame only moves or removes images.

    `layers` is the complete scene, bottom to top, and covers the whole display. It refers to new
    images and to images of the previous frame's scene; an image that it omits is gone for good.
    One image can be in several layers, and all `imageIds` together have at most 48 entries.
    Without `layers`, the scene is just `images`, in order: a whole picture is one image.

    `sequence` counts from 1 in each stream. `inputSequence` is the last input that the host had
    applied when it captured the picture. `latencyMs` is the host's recent measurement from
    sending a frame to its acknowledgement.
    """

    sequence: Counter
    display_id: Identifier
    width: PixelCount
    height: PixelCount
    images: list[ScreenImage] = Field(max_length=MAX_IMAGE_COUNT)
    data: StrictBytes
    layers: list[ScreenLayer] | None = Field(default=None, max_length=MAX_IMAGE_COUNT)
    input_sequence: Counter = 0
    latency_ms: Counter | None = None


class ScreenAck(StreamMessage):
    """Returns the credit of all frames up to `sequence`, after they were drawn or refused."""

    sequence: Counter


class ScreenRefresh(StreamMessage):
    """Asks for a frame that refers to no earlier image, after the viewer refused a frame."""


class ScreenDisplayList(StreamMessage):
    """The host's displays, sent when they change. Frames name the display that is streamed."""

    displays: list[ScreenDisplay] = Field(max_length=32)


class ScreenPointerPosition(StreamMessage):
    """Where the host's pointer is, after input `inputSequence`. Frames never hold the pointer.

    The point is outside the display while the pointer is on another display. A viewer that has
    sent later pointer input keeps its own position.
    """

    x: Coordinate
    y: Coordinate
    input_sequence: Counter = 0


class ScreenPointerShape(StreamMessage):
    """The pointer's picture: `data` is a PNG with alpha, and the hotspot is in its pixels."""

    width: PixelCount
    height: PixelCount
    hotspot_x: Counter
    hotspot_y: Counter
    data: StrictBytes


class ScreenFailure(StreamMessage):
    """Why the host cannot go on, such as `capture_failed`. `stream:close` follows."""

    code: Identifier
    message: str = Field(max_length=1000)


class ScreenCaptureRequest(StreamMessage):
    """Asks for a screenshot of the streamed display."""


class ScreenCapture(WireModel):
    """`data` is a JPEG at the display's full resolution, unless that would exceed 3 MB."""

    data: StrictBytes


class ScreenWindow(WireModel):
    """A top-level window. `bounds` is relative to the display that holds most of it."""

    id: Identifier
    title: Label
    application: Label
    display_id: Identifier
    bounds: ScreenRectangle
    is_minimized: bool


class ScreenWindowsRequest(StreamMessage):
    """Asks for the host's windows."""


class ScreenWindowList(WireModel):
    """The host's windows, topmost first."""

    windows: list[ScreenWindow] = Field(max_length=256)


class ScreenRaiseWindow(StreamMessage):
    """Restores, raises and focuses a window. The result is that window, or `not_found`."""

    window_id: Identifier


class ScreenClipboardRequest(StreamMessage):
    """Asks for the host's clipboard text. Text over the limit gives `limit_exceeded`."""


class ScreenClipboard(WireModel):
    """`text` is empty when the clipboard holds no text."""

    text: str = Field(max_length=MAX_CLIPBOARD_LENGTH)


class ScreenClipboardWrite(StreamMessage):
    """Replaces the host's clipboard."""

    text: str = Field(max_length=MAX_CLIPBOARD_LENGTH)
