"""Storing and deleting bookmarks together with their folders."""

import asyncio
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.browser import limits
from reachdeck_hub.browser.models import ROOT_FOLDER, BookmarkRecord, BrowserUsage, FolderRecord
from reachdeck_hub.browser.schemas import BookmarkInput, ImportedLink
from reachdeck_hub.browser.search import build_search_text
from reachdeck_hub.browser.urls import hash_url, parse_web_url
from reachdeck_hub.browser.usage import lock_usage
from reachdeck_hub.errors import LimitExceededError, NotFoundError

FOLDER_SEPARATOR = " / "
# Each statement is prepared on the event loop, which also relays every stream.
INSERT_BATCH_SIZE = 500


class BookmarkRow(NamedTuple):
    url: str
    url_hash: bytes
    title: str
    folder: str
    search_text: str


def list_ancestor_paths(path: str) -> list[str]:
    """Returns `path` and the folders around it, innermost first, without the root."""
    paths = []
    while path != ROOT_FOLDER:
        paths.append(path)
        path = path.rpartition(FOLDER_SEPARATOR)[0]
    return paths


def build_bookmark_rows(links: Sequence[BookmarkInput | ImportedLink]) -> list[BookmarkRow]:
    return [
        BookmarkRow(
            url,
            hash_url(url),
            link.title,
            link.folder or ROOT_FOLDER,
            build_search_text(link.title, url),
        )
        for link in links
        if (url := parse_web_url(link.url)) is not None
    ]


async def insert_rows(database: AsyncSession, user_id: UUID, rows: list[BookmarkRow]) -> list[str]:
    """Returns the folder of each new row. One array per column binds far faster than VALUES."""
    arrays = [
        literal(list(values), ARRAY(BookmarkRecord.__table__.c[name].type))
        for name, values in zip(BookmarkRow._fields, zip(*rows, strict=True), strict=True)
    ]
    source = select(func.gen_random_uuid(), literal(user_id), *map(func.unnest, arrays))
    statement = insert(BookmarkRecord).from_select(["id", "user_id", *BookmarkRow._fields], source)
    return list(
        await database.scalars(statement.on_conflict_do_nothing().returning(BookmarkRecord.folder))
    )


async def insert_folders(database: AsyncSession, usage: BrowserUsage, paths: Iterable[str]) -> None:
    ancestor_paths = (ancestor for path in paths for ancestor in list_ancestor_paths(path))
    rows = []
    for path in dict.fromkeys(ancestor_paths):
        parent_path, _, name = path.rpartition(FOLDER_SEPARATOR)
        rows.append(
            {"user_id": usage.user_id, "path": path, "parent_path": parent_path, "name": name}
        )
    if rows:
        statement = insert(FolderRecord).on_conflict_do_nothing().returning(FolderRecord.path)
        usage.folder_count += len((await database.scalars(statement, rows)).all())


def check_limits(usage: BrowserUsage) -> None:
    if usage.bookmark_count > limits.MAX_BOOKMARKS_PER_ACCOUNT:
        raise LimitExceededError(
            f"An account can have {limits.MAX_BOOKMARKS_PER_ACCOUNT:,} bookmarks. None were added."
        )
    if usage.folder_count > limits.MAX_FOLDERS_PER_ACCOUNT:
        raise LimitExceededError(
            f"An account can have {limits.MAX_FOLDERS_PER_ACCOUNT:,} bookmark folders. "
            "No bookmarks were added."
        )


async def insert_bookmarks(
    database: AsyncSession, user_id: UUID, links: Sequence[BookmarkInput | ImportedLink]
) -> int:
    """Returns how many of `links` were new web URLs. The first link with a given URL wins."""
    rows = await asyncio.to_thread(build_bookmark_rows, links)
    usage = await lock_usage(database, user_id)
    previous_count = usage.bookmark_count
    for offset in range(0, len(rows), INSERT_BATCH_SIZE):
        folder_paths = await insert_rows(
            database, user_id, rows[offset : offset + INSERT_BATCH_SIZE]
        )
        usage.bookmark_count += len(folder_paths)
        await insert_folders(database, usage, folder_paths)
        check_limits(usage)
    return usage.bookmark_count - previous_count


async def delete_empty_folders(database: AsyncSession, usage: BrowserUsage, path: str) -> None:
    for ancestor_path in list_ancestor_paths(path):
        has_bookmarks = exists().where(
            BookmarkRecord.user_id == usage.user_id, BookmarkRecord.folder == ancestor_path
        )
        has_folders = exists().where(
            FolderRecord.user_id == usage.user_id, FolderRecord.parent_path == ancestor_path
        )
        if await database.scalar(select(has_bookmarks | has_folders)):
            return
        await database.execute(
            delete(FolderRecord).filter_by(user_id=usage.user_id, path=ancestor_path)
        )
        usage.folder_count -= 1


async def remove_bookmark(database: AsyncSession, user_id: UUID, bookmark_id: UUID) -> None:
    usage = await lock_usage(database, user_id)
    path = await database.scalar(
        delete(BookmarkRecord)
        .filter_by(user_id=user_id, id=bookmark_id)
        .returning(BookmarkRecord.folder)
    )
    if path is None:
        raise NotFoundError("Bookmark not found")
    usage.bookmark_count -= 1
    await delete_empty_folders(database, usage, path)
