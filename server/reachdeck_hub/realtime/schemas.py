"""Payloads that every relayed feature builds on."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from reachdeck_hub.devices.schemas import DeviceKind
from reachdeck_hub.schemas import ErrorBody, WireModel


class Handshake(WireModel):
    """The `auth` object of the Socket.IO handshake."""

    token: str = Field(max_length=2000)
    protocol_version: int = Field(default=1, ge=1)


class RequestOrigin(WireModel):
    device_id: UUID
    name: str
    kind: DeviceKind


class DeviceRequest(WireModel):
    """A request for the device `deviceId`. The hub sets `origin`, whatever the sender put there."""

    device_id: UUID
    origin: RequestOrigin | None = None


class StreamOpen(DeviceRequest):
    """A request that opens the stream `streamId`, which is a fresh UUID chosen by the viewer."""

    stream_id: UUID


class StreamMessage(WireModel):
    stream_id: UUID


class StreamClose(StreamMessage):
    """Ends a stream. The hub's own reasons are `disconnected` and `overflow`."""

    reason: str = Field(default="closed", max_length=100)
    message: Annotated[str, Field(max_length=1000)] | None = None


class SuccessAcknowledgement(WireModel):
    ok: Literal[True]
    result: dict[str, Any] = Field(default_factory=dict)


class ErrorAcknowledgement(WireModel):
    ok: Literal[False]
    error: ErrorBody
