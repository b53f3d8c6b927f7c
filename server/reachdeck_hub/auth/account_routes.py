"""The signed-in account."""

from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth import attempts, credentials
from reachdeck_hub.auth.models import Session, User
from reachdeck_hub.auth.passwords import hash_password
from reachdeck_hub.auth.schemas import Account, EmailConfirmation, IdentityProof, PasswordChange
from reachdeck_hub.auth.sessions import delete_sessions
from reachdeck_hub.dependencies import (
    ClientAddress,
    CurrentSession,
    DatabaseSession,
    HubDependency,
)
from reachdeck_hub.errors import UnauthorizedError
from reachdeck_hub.hub import Hub

router = APIRouter(prefix="/account", tags=["account"])


async def get_current_user(session: CurrentSession, hub: HubDependency) -> User:
    async with hub.database.begin() as database:
        user = await database.get(User, session.user_id)
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def verify_identity(
    hub: Hub, database: AsyncSession, user: User, proof: IdentityProof, client_address: str
) -> User:
    """Returns the user's row, locked in `database`, whose commit uses up a code."""
    if proof.code is None:
        await credentials.check_password(hub, user.email, proof.password or "", client_address)
        return await credentials.lock_user(database, user)
    await credentials.check_code(hub, user.email, proof.code, client_address)
    user = await credentials.lock_user(database, user)
    await credentials.consume_code(hub, database, user, proof.code)
    return user


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.post("/confirm")
async def confirm_email(
    body: EmailConfirmation,
    user: CurrentUser,
    hub: HubDependency,
    database: DatabaseSession,
    client: ClientAddress,
) -> Account:
    """Takes a code from /auth/code/request."""
    user = await verify_identity(hub, database, user, IdentityProof(code=body.code), client)
    return Account.model_validate(user)


@router.post("/password")
async def change_password(
    body: PasswordChange,
    session: CurrentSession,
    user: CurrentUser,
    hub: HubDependency,
    database: DatabaseSession,
    client: ClientAddress,
) -> Account:
    """Signs out every other device."""
    user = await verify_identity(hub, database, user, body, client)
    user.password_hash = await hash_password(body.new_password)
    revoked_ids = await delete_sessions(
        database, Session.user_id == user.id, Session.id != session.id
    )
    await database.commit()
    await hub.relay.disconnect_sessions(user.id, revoked_ids)
    return Account.model_validate(user)


@router.post("/delete", status_code=204)
async def delete_account(
    body: IdentityProof,
    user: CurrentUser,
    hub: HubDependency,
    database: DatabaseSession,
    client: ClientAddress,
) -> None:
    """Removes all of the user's records."""
    user = await verify_identity(hub, database, user, body, client)
    revoked_ids = await delete_sessions(database, Session.user_id == user.id)
    await attempts.delete_email_attempts(hub, database, user.email)
    await database.delete(user)
    await database.commit()
    await hub.relay.disconnect_sessions(user.id, revoked_ids)
