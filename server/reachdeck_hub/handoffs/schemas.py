from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from reachdeck_hub.browser.schemas import Title
from reachdeck_hub.browser.urls import require_web_url
from reachdeck_hub.schemas import WireModel, WithoutNul

MAX_REF_LENGTH = 8192


class HandoffKind(StrEnum):
    URL = "url"
    FILE = "file"
    TERMINAL = "terminal"
    JOB = "job"


class HandoffReport(WireModel):
    """A device's last open item.

    `ref` is the URL, the path, the terminal's id or the job's id. `deviceId` is the device that
    holds a file or a terminal. Each opening of an item has a new `reportId`: a report that repeats
    it updates the title but not `updatedAt`, so that a dismissed item stays dismissed.
    """

    report_id: UUID
    kind: HandoffKind
    ref: Annotated[str, Field(max_length=MAX_REF_LENGTH), WithoutNul]
    title: Title = ""
    device_id: UUID | None = None

    @model_validator(mode="after")
    def check_ref(self) -> Self:
        if self.kind is HandoffKind.URL:
            self.ref = require_web_url(self.ref)
        if self.kind in (HandoffKind.TERMINAL, HandoffKind.JOB):
            self.ref = str(UUID(self.ref))
        if self.kind in (HandoffKind.FILE, HandoffKind.TERMINAL) and self.device_id is None:
            raise ValueError(f"deviceId is required for kind {self.kind}")
        return self


class Handoff(WireModel):
    from_device_id: UUID
    kind: HandoffKind
    ref: str
    title: str
    device_id: UUID | None
    updated_at: datetime


class HandoffPage(WireModel):
    items: list[Handoff]
    next_cursor: str | None
