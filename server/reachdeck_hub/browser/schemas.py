from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from reachdeck_hub.browser.limits import (
    MAX_FOLDER_LENGTH,
    MAX_INPUT_TEXT_LENGTH,
    MAX_TABS_PER_DEVICE,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
    MAX_VISITS_PER_UPLOAD,
)
from reachdeck_hub.browser.urls import require_web_url
from reachdeck_hub.schemas import WireModel, WithoutNul


def truncate_text(text: str, max_length: int) -> str:
    return " ".join(text.split())[:max_length].rstrip()


WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(require_web_url)]
InputText = Annotated[str, Field(max_length=MAX_INPUT_TEXT_LENGTH), WithoutNul]
Title = Annotated[InputText, AfterValidator(lambda text: truncate_text(text, MAX_TITLE_LENGTH))]
FolderPath = Annotated[
    InputText, AfterValidator(lambda text: truncate_text(text, MAX_FOLDER_LENGTH))
]


class TabInput(WireModel):
    url: WebUrl
    title: Title = ""


class TabList(WireModel):
    tabs: list[TabInput] = Field(max_length=MAX_TABS_PER_DEVICE)


class BrowserTab(WireModel):
    id: UUID
    device_id: UUID
    url: str
    title: str
    order: int
    updated_at: datetime


class BrowserTabPage(WireModel):
    items: list[BrowserTab]
    next_cursor: str | None


class TabsChange(WireModel):
    device_id: UUID


class BookmarkInput(WireModel):
    """`folder` is a path whose names are separated by " / "."""

    url: WebUrl
    title: Title = ""
    folder: FolderPath | None = None


class ImportedLink(WireModel):
    """A link of a bookmarks file, as the file has it."""

    url: str = Field(max_length=MAX_INPUT_TEXT_LENGTH)
    title: Title = ""
    folder: FolderPath | None = None


class BookmarkImportResult(WireModel):
    added_count: int
    skipped_count: int


class Bookmark(WireModel):
    id: UUID
    title: str
    url: str
    folder: Annotated[str | None, AfterValidator(lambda path: path or None)]
    imported_at: datetime


class BookmarkPage(WireModel):
    items: list[Bookmark]
    next_cursor: str | None


class BookmarkFolder(WireModel):
    path: str
    name: str


class BookmarkFolderPage(WireModel):
    items: list[BookmarkFolder]
    next_cursor: str | None


class HistoryVisit(WireModel):
    url: WebUrl
    title: Title = ""
    visited_at: AwareDatetime


class HistoryUpload(WireModel):
    visits: list[HistoryVisit] = Field(max_length=MAX_VISITS_PER_UPLOAD)


class HistoryItem(WireModel):
    id: UUID
    url: str
    title: str
    visited_at: datetime


class HistoryPage(WireModel):
    items: list[HistoryItem]
    next_cursor: str | None
