from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from reachdeck_hub.schemas import WireModel, WithoutNul


class DeviceKind(StrEnum):
    COMPUTER = "computer"
    PHONE = "phone"


class Capability(StrEnum):
    FILES = "files"
    SCREEN_VIEW = "screenView"
    SCREEN_CONTROL = "screenControl"
    TERMINAL = "terminal"
    AGENT = "agent"


def reject_control_characters(value: str) -> str:
    if any(character < " " or "\x7f" <= character <= "\x9f" for character in value):
        raise ValueError("must not contain control characters")
    return value


DeviceName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=40),
    AfterValidator(reject_control_characters),
]


class UnavailableCapability(WireModel):
    capability: Capability
    reason: Annotated[str, Field(max_length=500), WithoutNul]


class Device(WireModel):
    id: UUID
    user_id: UUID
    name: str
    kind: DeviceKind
    platform: str
    capabilities: list[Capability]
    unavailable_capabilities: list[UnavailableCapability]
    online: bool
    last_seen_at: datetime
    created_at: datetime


class DevicePage(WireModel):
    items: list[Device]
    next_cursor: str | None


class DeviceRegistration(WireModel):
    """Binds the session to a device, and makes this socket the one that serves it.

    `deviceId` is the id from an earlier sign-in, if any. It and `name` count only in a session's
    first registration. `platform` is linux, macos, windows, ios or android.
    """

    device_id: UUID | None = None
    name: DeviceName
    kind: DeviceKind
    platform: Annotated[str, Field(min_length=1, max_length=40), WithoutNul]
    capabilities: list[Capability] = Field(max_length=20)
    unavailable_capabilities: list[UnavailableCapability] = Field(default=[], max_length=20)
    reachable: bool = True


class DeviceRename(WireModel):
    name: DeviceName


class DeviceRemoval(WireModel):
    device_id: UUID
