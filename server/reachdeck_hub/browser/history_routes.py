from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.browser import limits
from reachdeck_hub.browser.models import BrowserUsage, HistoryRecord
from reachdeck_hub.browser.schemas import HistoryPage, HistoryUpload, HistoryVisit
from reachdeck_hub.browser.search import SearchQuery, build_search_text, prepare_search
from reachdeck_hub.browser.urls import hash_url
from reachdeck_hub.browser.usage import lock_usage
from reachdeck_hub.database import get_current_time
from reachdeck_hub.dependencies import CurrentSession, DatabaseSession
from reachdeck_hub.errors import NotFoundError
from reachdeck_hub.pagination import PageParameters, fetch_page

router = APIRouter(prefix="/history", tags=["history"])

SORT_KEY = (HistoryRecord.visited_at, HistoryRecord.id)
EARLIEST_VISIT_TIME = datetime(1970, 1, 1, tzinfo=UTC)


async def store_visits(
    database: AsyncSession, usage: BrowserUsage, visits: list[HistoryVisit]
) -> None:
    query = select(HistoryRecord).where(
        HistoryRecord.user_id == usage.user_id,
        HistoryRecord.url_hash.in_([hash_url(visit.url) for visit in visits]),
    )
    records = {record.url: record for record in await database.scalars(query)}
    for visit in visits:
        # A device whose clock is ahead must not keep its visits at the top of the list.
        visited_at = min(visit.visited_at, get_current_time())
        record = records.get(visit.url)
        if record is None:
            record = records[visit.url] = HistoryRecord(
                user_id=usage.user_id, url=visit.url, url_hash=hash_url(visit.url)
            )
            database.add(record)
            usage.history_count += 1
        elif record.visited_at > visited_at:
            continue
        record.title = visit.title
        record.search_text = build_search_text(visit.title, visit.url)
        record.visited_at = visited_at


async def delete_excess_items(database: AsyncSession, usage: BrowserUsage) -> None:
    excess_count = usage.history_count - limits.MAX_HISTORY_ITEMS_PER_ACCOUNT
    if excess_count > 0:
        item_ids = select(HistoryRecord.id).filter_by(user_id=usage.user_id).order_by(*SORT_KEY)
        await database.execute(
            delete(HistoryRecord).where(HistoryRecord.id.in_(item_ids.limit(excess_count)))
        )
        usage.history_count -= excess_count


@router.get("")
async def list_history(
    session: CurrentSession,
    database: DatabaseSession,
    page: PageParameters,
    query: SearchQuery = "",
) -> HistoryPage:
    """Lists the latest visit to each URL, newest first."""
    statement = select(HistoryRecord).where(
        HistoryRecord.user_id == session.user_id,
        *await prepare_search(database, HistoryRecord.search_text, query),
    )
    items, next_cursor = await fetch_page(database, statement, page, SORT_KEY, descending=True)
    return HistoryPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=204)
async def upload_history(
    body: HistoryUpload, session: CurrentSession, database: DatabaseSession
) -> None:
    """Is safe to repeat. Visits from before the last clear are dropped, whoever queued them."""
    usage = await lock_usage(database, session.user_id)
    start_time = usage.history_cleared_at or EARLIEST_VISIT_TIME
    await store_visits(
        database, usage, [visit for visit in body.visits if visit.visited_at > start_time]
    )
    await delete_excess_items(database, usage)


@router.delete("", status_code=204)
async def clear_history(session: CurrentSession, database: DatabaseSession) -> None:
    usage = await lock_usage(database, session.user_id)
    await database.execute(delete(HistoryRecord).filter_by(user_id=session.user_id))
    usage.history_count = 0
    usage.history_cleared_at = get_current_time()


@router.delete("/{itemId}", status_code=204)
async def delete_history_item(
    item_id: Annotated[UUID, Path(alias="itemId")],
    session: CurrentSession,
    database: DatabaseSession,
) -> None:
    usage = await lock_usage(database, session.user_id)
    record = await database.get(HistoryRecord, item_id)
    if record is None or record.user_id != session.user_id:
        raise NotFoundError("History item not found")
    await database.delete(record)
    usage.history_count -= 1
