from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from reachdeck_hub.browser.search import define_search_index
from reachdeck_hub.database import Base, get_current_time

RecordId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
InsertionOrder = Annotated[int, mapped_column(BigInteger, Identity())]

ROOT_FOLDER = ""


class BrowserUsage(Base):
    """An account's row counts, which spare its limits a scan. Writers lock this row first."""

    __tablename__ = "browser_usage"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    bookmark_count: Mapped[int] = mapped_column(default=0)
    folder_count: Mapped[int] = mapped_column(default=0)
    history_count: Mapped[int] = mapped_column(default=0)
    history_cleared_at: Mapped[datetime | None]


class TabRecord(Base):
    __tablename__ = "browser_tabs"
    __table_args__ = (Index(None, "user_id", "device_id", "order"),)

    id: Mapped[RecordId]
    user_id: Mapped[UserId]
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    url: Mapped[str]
    title: Mapped[str]
    order: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class BookmarkRecord(Base):
    __tablename__ = "bookmarks"
    __table_args__ = (
        UniqueConstraint("user_id", "url_hash"),
        Index(None, "user_id", "position"),
        Index(None, "user_id", "folder", "position"),
        define_search_index("ix_bookmarks_search_text"),
    )

    id: Mapped[RecordId]
    user_id: Mapped[UserId]
    position: Mapped[InsertionOrder]
    title: Mapped[str]
    url: Mapped[str]
    url_hash: Mapped[bytes]
    # ROOT_FOLDER rather than NULL, because only an equality lets the index supply the order.
    folder: Mapped[str]
    search_text: Mapped[str]
    imported_at: Mapped[datetime] = mapped_column(default=get_current_time)


class FolderRecord(Base):
    """A folder exists for as long as it holds a bookmark, at any depth."""

    __tablename__ = "bookmark_folders"
    __table_args__ = (Index(None, "user_id", "parent_path", "position"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    path: Mapped[str] = mapped_column(primary_key=True)
    parent_path: Mapped[str]
    name: Mapped[str]
    position: Mapped[InsertionOrder]


class HistoryRecord(Base):
    """The latest visit to a URL."""

    __tablename__ = "history_items"
    __table_args__ = (
        UniqueConstraint("user_id", "url_hash"),
        Index(None, "user_id", "visited_at", "id"),
        define_search_index("ix_history_items_search_text"),
    )

    id: Mapped[RecordId]
    user_id: Mapped[UserId]
    url: Mapped[str]
    url_hash: Mapped[bytes]
    title: Mapped[str]
    search_text: Mapped[str]
    visited_at: Mapped[datetime]
