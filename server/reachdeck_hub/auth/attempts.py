"""Attempt limits, counted in PostgreSQL so that all hub processes share them."""

import ipaddress
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.errors import WrongCredentialsError
from reachdeck_hub.auth.models import Attempt
from reachdeck_hub.auth.tokens import compute_keyed_hash
from reachdeck_hub.database import get_current_time
from reachdeck_hub.errors import RateLimitedError
from reachdeck_hub.hub import Hub


@dataclass(frozen=True)
class AttemptRule:
    name: str
    max_count: int
    period: timedelta


WRONG_PASSWORDS_PER_EMAIL = AttemptRule("wrong password", 10, timedelta(minutes=15))
WRONG_CODES_PER_EMAIL = AttemptRule("wrong code", 10, timedelta(days=1))
CODE_REQUESTS_PER_EMAIL = AttemptRule("code request", 10, timedelta(hours=1))
FAILURES_PER_CLIENT = AttemptRule("client failure", 100, timedelta(minutes=15))
CODE_REQUESTS_PER_CLIENT = AttemptRule("client code request", 100, timedelta(hours=1))
SIGNUPS_PER_CLIENT = AttemptRule("client sign-up", 300, timedelta(hours=1))
EMAIL_RULES = (WRONG_PASSWORDS_PER_EMAIL, WRONG_CODES_PER_EMAIL, CODE_REQUESTS_PER_EMAIL)


def get_client_network(client_address: str) -> str:
    """An IPv6 client controls its whole /64, so that prefix is what gets counted."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


async def record_attempt(hub: Hub, *subjects: tuple[AttemptRule, str]) -> list[UUID]:
    """Counts one attempt against each subject, or raises RateLimitedError and counts none."""
    now = get_current_time()
    attempts = []
    async with hub.database.begin() as database:
        for rule, subject in subjects:
            subject_hash = compute_keyed_hash(hub.settings, rule.name, subject)
            await database.execute(select(func.pg_advisory_xact_lock(func.hashtext(subject_hash))))
            count_query = select(func.count()).where(
                Attempt.subject_hash == subject_hash, Attempt.expires_at > now
            )
            if (await database.execute(count_query)).scalar_one() >= rule.max_count:
                raise RateLimitedError
            attempts.append(Attempt(subject_hash=subject_hash, expires_at=now + rule.period))
        database.add_all(attempts)
    return [attempt.id for attempt in attempts]


@asynccontextmanager
async def limit_failures(
    hub: Hub, rule: AttemptRule, email: str, client_address: str
) -> AsyncIterator[None]:
    """Counts the block as a failure in advance, so that parallel guesses cannot pass the limit.

    The count is withdrawn unless the block raises WrongCredentialsError.
    """
    client = get_client_network(client_address)
    attempt_ids = await record_attempt(hub, (rule, email), (FAILURES_PER_CLIENT, client))
    try:
        yield
    except WrongCredentialsError:
        attempt_ids = []
        raise
    finally:
        if attempt_ids:
            async with hub.database.begin() as database:
                await database.execute(delete(Attempt).where(Attempt.id.in_(attempt_ids)))


async def delete_email_attempts(hub: Hub, database: AsyncSession, email: str) -> None:
    hashes = [compute_keyed_hash(hub.settings, rule.name, email) for rule in EMAIL_RULES]
    await database.execute(delete(Attempt).where(Attempt.subject_hash.in_(hashes)))
