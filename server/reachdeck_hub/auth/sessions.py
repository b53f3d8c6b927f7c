"""Creating, checking and revoking sessions."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.models import Session, User
from reachdeck_hub.auth.schemas import Account, SignInResult
from reachdeck_hub.auth.tokens import TokenClaims, encode_token
from reachdeck_hub.errors import UnauthorizedError
from reachdeck_hub.hub import Hub
from reachdeck_hub.limits import MAX_UNBOUND_SESSIONS_PER_ACCOUNT


async def get_session(hub: Hub, session_id: UUID) -> Session:
    async with hub.database.begin() as database:
        session = await database.get(Session, session_id)
    if session is None:
        raise UnauthorizedError
    return session


async def lock_account(database: AsyncSession, user_id: UUID) -> None:
    """Serializes the transactions that change which sessions, devices and jobs an account has."""
    await database.get(User, user_id, with_for_update={"key_share": True})


async def delete_sessions(database: AsyncSession, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Returns the deleted ids. Commit, then pass them to `hub.relay.disconnect_sessions`."""
    return list(await database.scalars(delete(Session).where(*conditions).returning(Session.id)))


async def create_session(hub: Hub, database: AsyncSession, user: User) -> SignInResult:
    """A device has one session. Past the limit, the oldest session without a device ends."""
    surplus_sessions = (
        select(Session.id)
        .where(Session.user_id == user.id, Session.device_id.is_(None))
        .order_by(Session.created_at.desc())
        .offset(MAX_UNBOUND_SESSIONS_PER_ACCOUNT - 1)
    )
    await delete_sessions(database, Session.id.in_(surplus_sessions))
    session = Session(user_id=user.id)
    database.add(session)
    await database.flush()
    token = encode_token(hub.settings, TokenClaims(user.id, session.id))
    return SignInResult(token=token, user=Account.model_validate(user))
