"""Checks passwords and emailed codes, within the attempt limits."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth import attempts
from reachdeck_hub.auth.errors import WrongCredentialsError
from reachdeck_hub.auth.models import EmailCode, User
from reachdeck_hub.auth.passwords import verify_password
from reachdeck_hub.auth.tokens import compute_keyed_hash
from reachdeck_hub.database import get_current_time
from reachdeck_hub.hub import Hub

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5


async def find_user(hub: Hub, email: str) -> User | None:
    async with hub.database.begin() as database:
        return await database.scalar(select(User).where(User.email == email))


async def check_password(hub: Hub, email: str, password: str, client_address: str) -> User:
    rule = attempts.WRONG_PASSWORDS_PER_EMAIL
    async with attempts.limit_failures(hub, rule, email, client_address):
        user = await find_user(hub, email)
        is_correct = await verify_password(password, user.password_hash if user else None)
        if user is None or not is_correct:
            raise WrongCredentialsError
        return user


async def lock_user(database: AsyncSession, checked_user: User) -> User:
    """Locks the row of a user whose credentials were checked, unless the password has changed."""
    user = await database.get(User, checked_user.id, with_for_update={"key_share": True})
    if user is None or user.password_hash != checked_user.password_hash:
        raise WrongCredentialsError
    return user


def hash_code(hub: Hub, user_id: UUID, code: str) -> str:
    return compute_keyed_hash(hub.settings, "email code", str(user_id), code)


async def create_code(hub: Hub, user: User) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(hub, user.id, code),
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    async with hub.database.begin() as database:
        await database.execute(
            insert(EmailCode)
            .values(user_id=user.id, **values)
            .on_conflict_do_update(index_elements=[EmailCode.user_id], set_=values)
        )
    return code


async def check_code(hub: Hub, email: str, code: str, client_address: str) -> User:
    """Leaves a correct code valid. `consume_code` uses it up, with the change that it permits."""
    async with attempts.limit_failures(hub, attempts.WRONG_CODES_PER_EMAIL, email, client_address):
        async with hub.database.begin() as database:
            query = (
                select(User, EmailCode)
                .join(EmailCode)
                .where(
                    User.email == email,
                    EmailCode.expires_at > get_current_time(),
                    EmailCode.failure_count < MAX_FAILURES_PER_CODE,
                )
            )
            if row := (await database.execute(query.with_for_update(of=EmailCode))).first():
                user, stored_code = row
                if hmac.compare_digest(stored_code.code_hash, hash_code(hub, user.id, code)):
                    return user
                stored_code.failure_count += 1
        raise WrongCredentialsError


async def consume_code(hub: Hub, database: AsyncSession, user: User, code: str) -> None:
    """Deletes a checked code and confirms the address. Of parallel uses, only one succeeds."""
    deleted_id = await database.scalar(
        delete(EmailCode)
        .where(EmailCode.user_id == user.id, EmailCode.code_hash == hash_code(hub, user.id, code))
        .returning(EmailCode.user_id)
    )
    if deleted_id is None:
        raise WrongCredentialsError
    user.email_confirmed = True
