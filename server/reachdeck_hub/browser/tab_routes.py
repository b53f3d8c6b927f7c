from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.models import Session
from reachdeck_hub.browser.limits import MAX_TABS_PER_DEVICE
from reachdeck_hub.browser.models import TabRecord
from reachdeck_hub.browser.schemas import BrowserTabPage, TabInput, TabList, TabsChange
from reachdeck_hub.dependencies import CurrentSession, DatabaseSession, HubDependency
from reachdeck_hub.devices.models import DeviceRecord
from reachdeck_hub.errors import NotFoundError
from reachdeck_hub.hub import Hub
from reachdeck_hub.pagination import PageParameters, fetch_page

router = APIRouter(prefix="/tabs", tags=["tabs"])


async def lock_tabs(database: AsyncSession, session: Session) -> list[TabRecord]:
    """Returns the tabs of the session's device, whose other writers wait for this transaction."""
    device_id = session.require_device_id()
    await database.get(DeviceRecord, device_id, with_for_update={"key_share": True})
    query = select(TabRecord).where(TabRecord.device_id == device_id)
    return list(await database.scalars(query.order_by(TabRecord.order)))


async def store_tabs(
    hub: Hub,
    database: AsyncSession,
    session: Session,
    old_records: list[TabRecord],
    tabs: list[TabInput],
) -> None:
    """A tab whose URL is unchanged keeps its record, and with it its id."""
    unused_records = list(old_records)
    for order, tab in enumerate(tabs):
        record = next((record for record in unused_records if record.url == tab.url), None)
        if record is None:
            record = TabRecord(user_id=session.user_id, device_id=session.device_id, url=tab.url)
            database.add(record)
        else:
            unused_records.remove(record)
        record.title = tab.title
        record.order = order
    for record in unused_records:
        await database.delete(record)
    await database.commit()
    change = TabsChange(device_id=session.device_id)
    await hub.relay.emit_to_account(session.user_id, "tabs:update", change)


@router.get("")
async def list_tabs(
    session: CurrentSession, database: DatabaseSession, page: PageParameters
) -> BrowserTabPage:
    """Lists the tabs of all of the account's devices."""
    query = select(TabRecord).where(TabRecord.user_id == session.user_id)
    sort_key = (TabRecord.device_id, TabRecord.order)
    tabs, next_cursor = await fetch_page(database, query, page, sort_key)
    return BrowserTabPage(items=tabs, next_cursor=next_cursor)


@router.put("", status_code=204)
async def replace_tabs(
    body: TabList, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> None:
    """Replaces the tabs of the calling device."""
    await store_tabs(hub, database, session, await lock_tabs(database, session), body.tabs)


@router.post("", status_code=204)
async def append_tab(
    body: TabInput, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> None:
    """Adds a tab for a device that cannot see its tabs close, and drops its oldest past 20."""
    records = await lock_tabs(database, session)
    tabs = [TabInput.model_validate(record) for record in records if record.url != body.url]
    await store_tabs(hub, database, session, records, [*tabs, body][-MAX_TABS_PER_DEVICE:])


@router.delete("/{tabId}", status_code=204)
async def delete_tab(
    tab_id: Annotated[UUID, Path(alias="tabId")],
    session: CurrentSession,
    database: DatabaseSession,
    hub: HubDependency,
) -> None:
    """Removes a tab from the list. The page stays open on its device."""
    device_id = await database.scalar(
        delete(TabRecord)
        .where(TabRecord.user_id == session.user_id, TabRecord.id == tab_id)
        .returning(TabRecord.device_id)
    )
    if device_id is None:
        raise NotFoundError("Tab not found")
    await database.commit()
    await hub.relay.emit_to_account(session.user_id, "tabs:update", TabsChange(device_id=device_id))
