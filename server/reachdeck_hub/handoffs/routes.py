from fastapi import APIRouter
from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert

from reachdeck_hub.database import get_current_time
from reachdeck_hub.dependencies import CurrentSession, DatabaseSession, HubDependency
from reachdeck_hub.devices.service import get_device
from reachdeck_hub.handoffs.models import HandoffRecord
from reachdeck_hub.handoffs.schemas import Handoff, HandoffPage, HandoffReport
from reachdeck_hub.pagination import PageParameters, fetch_page

router = APIRouter(prefix="/handoffs", tags=["handoffs"])


@router.get("")
async def list_handoffs(
    session: CurrentSession, database: DatabaseSession, page: PageParameters
) -> HandoffPage:
    """Lists each device's last open item, newest first."""
    query = select(HandoffRecord).where(HandoffRecord.user_id == session.user_id)
    sort_key = (HandoffRecord.updated_at, HandoffRecord.from_device_id)
    handoffs, next_cursor = await fetch_page(database, query, page, sort_key, descending=True)
    return HandoffPage(items=handoffs, next_cursor=next_cursor)


@router.post("", status_code=204)
async def report_handoff(
    body: HandoffReport, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> None:
    """Replaces the calling device's item, and pushes handoff:update."""
    from_device_id = session.require_device_id()
    if body.device_id is not None:
        await get_device(database, session.user_id, body.device_id)
    fields = body.model_dump(by_alias=False)
    now = get_current_time()
    is_repeated = HandoffRecord.report_id == body.report_id
    record = await database.scalar(
        insert(HandoffRecord)
        .values(from_device_id=from_device_id, user_id=session.user_id, updated_at=now, **fields)
        .on_conflict_do_update(
            index_elements=[HandoffRecord.from_device_id],
            set_={**fields, "updated_at": case((is_repeated, HandoffRecord.updated_at), else_=now)},
        )
        .returning(HandoffRecord)
    )
    await database.commit()
    handoff = Handoff.model_validate(record)
    await hub.relay.emit_to_account(session.user_id, "handoff:update", handoff)
