from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.browser.models import BrowserUsage


async def lock_usage(database: AsyncSession, user_id: UUID) -> BrowserUsage:
    """Makes the account's other browser writes wait for this transaction."""
    await database.execute(insert(BrowserUsage).values(user_id=user_id).on_conflict_do_nothing())
    return await database.get_one(BrowserUsage, user_id, with_for_update=True)
