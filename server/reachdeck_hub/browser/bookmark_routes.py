from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path, Query
from sqlalchemy import select

from reachdeck_hub.browser.bookmarks import insert_bookmarks, remove_bookmark
from reachdeck_hub.browser.limits import MAX_BOOKMARKS_PER_IMPORT, MAX_FOLDER_LENGTH
from reachdeck_hub.browser.models import ROOT_FOLDER, BookmarkRecord, FolderRecord
from reachdeck_hub.browser.schemas import (
    Bookmark,
    BookmarkFolderPage,
    BookmarkImportResult,
    BookmarkInput,
    BookmarkPage,
    ImportedLink,
    WebUrl,
)
from reachdeck_hub.browser.search import SearchQuery, prepare_search
from reachdeck_hub.browser.urls import hash_url
from reachdeck_hub.dependencies import CurrentSession, DatabaseSession
from reachdeck_hub.errors import ConflictError
from reachdeck_hub.pagination import PageParameters, fetch_page
from reachdeck_hub.schemas import WithoutNul

router = APIRouter(prefix="/bookmarks", tags=["bookmarks"])

FolderParameter = Annotated[str, Query(max_length=MAX_FOLDER_LENGTH), WithoutNul]


class BookmarkExistsError(ConflictError):
    code = "bookmark_exists"
    message = "This page is already in your bookmarks"


@router.get("")
async def list_bookmarks(
    session: CurrentSession,
    database: DatabaseSession,
    page: PageParameters,
    folder: FolderParameter | None = None,
    query: SearchQuery = "",
    url: WebUrl | None = None,
) -> BookmarkPage:
    """Lists bookmarks, oldest first. An empty `folder` is the top level, and none means all."""
    statement = select(BookmarkRecord).where(
        BookmarkRecord.user_id == session.user_id,
        *await prepare_search(database, BookmarkRecord.search_text, query),
    )
    if folder is not None:
        statement = statement.where(BookmarkRecord.folder == folder)
    if url is not None:
        statement = statement.where(BookmarkRecord.url_hash == hash_url(url))
    bookmarks, next_cursor = await fetch_page(database, statement, page, [BookmarkRecord.position])
    return BookmarkPage(items=bookmarks, next_cursor=next_cursor)


@router.get("/folders")
async def list_bookmark_folders(
    session: CurrentSession,
    database: DatabaseSession,
    page: PageParameters,
    parent: FolderParameter = ROOT_FOLDER,
) -> BookmarkFolderPage:
    """Lists the folders directly inside `parent`."""
    statement = select(FolderRecord).filter_by(user_id=session.user_id, parent_path=parent)
    folders, next_cursor = await fetch_page(database, statement, page, [FolderRecord.position])
    return BookmarkFolderPage(items=folders, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_bookmark(
    body: BookmarkInput, session: CurrentSession, database: DatabaseSession
) -> Bookmark:
    if await insert_bookmarks(database, session.user_id, [body]) == 0:
        raise BookmarkExistsError
    bookmark = await database.scalar(
        select(BookmarkRecord).filter_by(user_id=session.user_id, url_hash=hash_url(body.url))
    )
    return Bookmark.model_validate(bookmark)


@router.post("/import")
async def import_bookmarks(
    links: Annotated[list[ImportedLink], Body(max_length=MAX_BOOKMARKS_PER_IMPORT)],
    session: CurrentSession,
    database: DatabaseSession,
) -> BookmarkImportResult:
    """Adds links in one transaction, and skips duplicates and URLs that are not http(s)."""
    added_count = await insert_bookmarks(database, session.user_id, links)
    return BookmarkImportResult(added_count=added_count, skipped_count=len(links) - added_count)


@router.delete("/{bookmarkId}", status_code=204)
async def delete_bookmark(
    bookmark_id: Annotated[UUID, Path(alias="bookmarkId")],
    session: CurrentSession,
    database: DatabaseSession,
) -> None:
    await remove_bookmark(database, session.user_id, bookmark_id)
