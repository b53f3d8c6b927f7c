"""Wire models of a screen stream's input. Coordinates are in display pixels, as in `schemas`."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from reachdeck_hub.realtime.schemas import StreamMessage
from reachdeck_hub.schemas import WireModel
from reachdeck_hub.screens.schemas import Coordinate, Counter, Identifier


class ScreenButton(StrEnum):
    LEFT = "left"
    MIDDLE = "middle"
    RIGHT = "right"


class ScreenModifier(StrEnum):
    """`Meta` is Command on macOS, the Windows key on Windows, and Super on Linux."""

    CONTROL = "Control"
    ALT = "Alt"
    SHIFT = "Shift"
    META = "Meta"


class ScreenPressState(StrEnum):
    """`press` is `down` followed by `up`. The host releases what is down when the stream ends."""

    PRESS = "press"
    DOWN = "down"
    UP = "up"


class ScreenMoveAction(WireModel):
    """Moves the pointer to a point with 0 <= `x` <= width and 0 <= `y` <= height."""

    type: Literal["move"]
    x: Coordinate
    y: Coordinate


class ScreenButtonAction(WireModel):
    """Moves the pointer, then operates a button. Two presses in a row are a double click.

    `modifiers` are held for a `press`, or from a `down` until that button's `up`.
    """

    type: Literal["button"]
    x: Coordinate
    y: Coordinate
    button: ScreenButton
    state: ScreenPressState
    modifiers: list[ScreenModifier] = Field(default=[], max_length=4)


class ScreenScrollAction(WireModel):
    """Moves the pointer, then scrolls by about `deltaX` and `deltaY` display pixels.

    A positive `deltaY` reveals content further down, as a finger that moves up does. The host
    accumulates deltas that are smaller than a step of its wheel.
    """

    type: Literal["scroll"]
    x: Coordinate
    y: Coordinate
    delta_x: float = Field(ge=-10_000, le=10_000)
    delta_y: float = Field(ge=-10_000, le=10_000)


class ScreenKeyAction(WireModel):
    """Operates a key, with `modifiers` held as for a button.

    `key` is one printable character (lower case in a shortcut, " " for the space bar), or one of
    Escape, Tab, Enter, Backspace, Delete, Insert, Home, End, PageUp, PageDown, ArrowLeft,
    ArrowRight, ArrowUp, ArrowDown, F1 to F12, PrintScreen, ContextMenu, Control, Alt, Shift, Meta.
    """

    type: Literal["key"]
    key: str = Field(min_length=1, max_length=32)
    state: ScreenPressState
    modifiers: list[ScreenModifier] = Field(default=[], max_length=4)


class ScreenTextAction(WireModel):
    """Presses Backspace `deleteCount` times, then types `text`, whatever the host's layout."""

    type: Literal["text"]
    text: str = Field(max_length=4096)
    delete_count: int = Field(default=0, ge=0, le=4096)


ScreenAction = (
    ScreenMoveAction | ScreenButtonAction | ScreenScrollAction | ScreenKeyAction | ScreenTextAction
)


class ScreenInput(StreamMessage):
    """Actions to apply in order. If one is invalid, none is applied.

    `sequence` increases within a `sessionId`, from 1. The host ignores a number that it has
    already handled, so input can be sent again after a reconnect. `sentAtMs` is when the input
    was made, on the host's clock. The host refuses a batch that is stale when it arrives.
    """

    sequence: Counter
    actions: list[ScreenAction] = Field(min_length=1, max_length=64)
    sent_at_ms: float | None = None


class ScreenInputAck(StreamMessage):
    """Input `sequence` was handled. With `errorCode` it was refused, and the stream goes on.

    The codes are `out_of_range`, `unknown_key`, `view_only`, `input_failed` and `input_expired`.
    After `input_expired`, the stream takes no more input. With `isPending`, the host has accepted
    the input and not yet finished it, and another acknowledgement follows.
    """

    sequence: Counter
    error_code: Identifier | None = None
    is_pending: bool = False
