"""Signing up, in and out."""

from fastapi import APIRouter, BackgroundTasks
from sqlalchemy.exc import IntegrityError

from reachdeck_hub.auth import attempts, credentials, notices
from reachdeck_hub.auth.errors import (
    EmailTakenError,
    PasswordChoiceRequiredError,
    SignupClosedError,
)
from reachdeck_hub.auth.models import Session, User
from reachdeck_hub.auth.passwords import hash_password
from reachdeck_hub.auth.schemas import (
    CodeRequest,
    CodeVerification,
    LoginRequest,
    SignInResult,
    SignupRequest,
)
from reachdeck_hub.auth.sessions import create_session, delete_sessions
from reachdeck_hub.dependencies import ClientAddress, CurrentSession, HubDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
async def sign_up(body: SignupRequest, hub: HubDependency, client: ClientAddress) -> SignInResult:
    if not hub.settings.signup_enabled:
        raise SignupClosedError
    network = attempts.get_client_network(client)
    await attempts.record_attempt(hub, (attempts.SIGNUPS_PER_CLIENT, network))
    user = User(email=body.email, password_hash=await hash_password(body.password))
    async with hub.database.begin() as database:
        database.add(user)
        try:
            await database.flush()
        except IntegrityError as error:
            raise EmailTakenError from error
        return await create_session(hub, database, user)


@router.post("/login")
async def log_in(
    body: LoginRequest, hub: HubDependency, client: ClientAddress, tasks: BackgroundTasks
) -> SignInResult:
    user = await credentials.check_password(hub, body.email, body.password, client)
    async with hub.database.begin() as database:
        result = await create_session(hub, database, await credentials.lock_user(database, user))
    notice = await notices.announce_sign_in(hub, user, body.device_name)
    tasks.add_task(notices.send_sign_in_email, hub, user, notice, client)
    return result


@router.post("/code/request", status_code=204)
async def request_code(
    body: CodeRequest, hub: HubDependency, client: ClientAddress, tasks: BackgroundTasks
) -> None:
    """Emails a code. The reply, and its timing, are the same for an address without an account."""
    await attempts.record_attempt(
        hub, (attempts.CODE_REQUESTS_PER_CLIENT, attempts.get_client_network(client))
    )
    await hub.mailer.check_server()
    await attempts.record_attempt(hub, (attempts.CODE_REQUESTS_PER_EMAIL, body.email))
    tasks.add_task(notices.send_code, hub, body.email)


@router.post("/code/verify")
async def verify_code(
    body: CodeVerification, hub: HubDependency, client: ClientAddress, tasks: BackgroundTasks
) -> SignInResult:
    user = await credentials.check_code(hub, body.email, body.code, client)
    # Whoever signed up may not own the address, so its owner must know the password or revoke it.
    should_discard_password = not user.email_confirmed and body.password is None
    if should_discard_password and not body.discard_password:
        raise PasswordChoiceRequiredError
    if not user.email_confirmed and body.password is not None:
        user = await credentials.check_password(hub, body.email, body.password, client)

    revoked_ids = []
    async with hub.database.begin() as database:
        user = await credentials.lock_user(database, user)
        await credentials.consume_code(hub, database, user, body.code)
        if should_discard_password:
            user.password_hash = None
            revoked_ids = await delete_sessions(database, Session.user_id == user.id)
        result = await create_session(hub, database, user)
    await hub.relay.disconnect_sessions(user.id, revoked_ids)
    notice = await notices.announce_sign_in(hub, user, body.device_name)
    tasks.add_task(notices.send_sign_in_email, hub, user, notice, client)
    return result


@router.post("/logout", status_code=204)
async def log_out(session: CurrentSession, hub: HubDependency) -> None:
    async with hub.database.begin() as database:
        await delete_sessions(database, Session.id == session.id)
    await hub.relay.disconnect_sessions(session.user_id, [session.id])
