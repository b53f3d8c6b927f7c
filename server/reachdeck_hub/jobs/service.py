"""Creating, finding and changing jobs. Every query is limited to one account."""

import re
from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.sessions import lock_account
from reachdeck_hub.devices.schemas import Capability, DeviceKind
from reachdeck_hub.devices.service import get_device
from reachdeck_hub.errors import CapabilityUnavailableError, LimitExceededError, NotFoundError
from reachdeck_hub.hub import Hub
from reachdeck_hub.jobs import limits, states
from reachdeck_hub.jobs.models import JobRecord
from reachdeck_hub.jobs.schemas import AgentJob, JobCreation, JobFailure, JobFailureCode

IS_ACTIVE = JobRecord.finished_at.is_(None)
CODE_BLOCK = re.compile(r"(`{3,}).*?(\1|\Z)", re.DOTALL)


async def get_job(
    database: AsyncSession,
    user_id: UUID,
    job_id: UUID,
    *conditions: ColumnElement[bool],
    for_update: bool = False,
) -> JobRecord:
    """Another account's job raises the same NotFoundError as one that does not exist."""
    query = select(JobRecord).where(
        JobRecord.id == job_id, JobRecord.user_id == user_id, *conditions
    )
    job = await database.scalar(query.with_for_update(key_share=True) if for_update else query)
    if job is None:
        raise NotFoundError("Job not found")
    return job


async def lock_active_jobs(database: AsyncSession, device_id: UUID) -> Sequence[JobRecord]:
    query = select(JobRecord).where(JobRecord.device_id == device_id, IS_ACTIVE)
    ordered = query.order_by(JobRecord.created_at, JobRecord.id)
    return (await database.scalars(ordered.with_for_update(key_share=True))).all()


async def change_job(
    hub: Hub,
    user_id: UUID,
    job_id: UUID,
    change: Callable[[JobRecord], None],
    *conditions: ColumnElement[bool],
) -> AgentJob:
    """Applies one of `states`' functions under the row's lock, commits, and announces the job."""
    async with hub.database.begin() as database:
        job = await get_job(database, user_id, job_id, *conditions, for_update=True)
        change(job)
        job.revision += 1
    return await announce_job(hub, job)


async def announce_job(hub: Hub, job: JobRecord) -> AgentJob:
    snapshot = AgentJob.model_validate(job)
    await hub.relay.emit_to_account(job.user_id, "job:update", snapshot)
    return snapshot


def fail_jobs(jobs: Sequence[JobRecord], code: JobFailureCode) -> None:
    for job in jobs:
        states.fail_job(job, JobFailure(code=code))
        job.revision += 1


async def fail_device_jobs(database: AsyncSession, device_id: UUID) -> Sequence[JobRecord]:
    """Ends the jobs of a device that is being deleted. Announce each one after the commit."""
    jobs = await lock_active_jobs(database, device_id)
    fail_jobs(jobs, JobFailureCode.DEVICE_REMOVED)
    return jobs


async def fail_abandoned_jobs(hub: Hub, condition: ColumnElement[bool]) -> None:
    """Ends the started jobs that match `condition`, because their desktop client has stopped."""
    query = select(JobRecord).where(IS_ACTIVE, JobRecord.runner_id.is_not(None), condition)
    ordered = query.order_by(JobRecord.created_at, JobRecord.id)
    async with hub.database.begin() as database:
        jobs = (await database.scalars(ordered.with_for_update(key_share=True))).all()
        fail_jobs(jobs, JobFailureCode.CLIENT_RESTARTED)
    for job in jobs:
        await announce_job(hub, job)


def create_title(instruction: str) -> str:
    """Returns the first line that is outside a code block, or else the first line of all."""
    prose = CODE_BLOCK.sub("", instruction).strip() or instruction
    title = " ".join(prose.split("\n")[0].split())
    is_too_long = len(title) > limits.MAX_TITLE_LENGTH
    return title[: limits.MAX_TITLE_LENGTH - 1].rstrip() + "…" if is_too_long else title


async def find_or_create_job(
    database: AsyncSession, user_id: UUID, creation: JobCreation
) -> JobRecord:
    await lock_account(database, user_id)
    is_repeat = (JobRecord.user_id == user_id) & (JobRecord.request_id == creation.request_id)
    if job := await database.scalar(select(JobRecord).where(is_repeat)):
        return job

    device = await get_device(database, user_id, creation.device_id)
    if device.kind != DeviceKind.COMPUTER:
        raise CapabilityUnavailableError("Only computers accept jobs")
    if Capability.AGENT not in device.capabilities:
        raise CapabilityUnavailableError("No model is set up on this computer")
    await check_job_limits(database, user_id)
    await check_storage_limits(database, user_id, added_bytes=1)
    job = JobRecord(
        user_id=user_id,
        request_id=creation.request_id,
        device_id=device.id,
        device_name=device.name,
        title=create_title(creation.instruction),
        instruction=creation.instruction,
        work_dir=creation.work_dir,
    )
    database.add(job)
    return job


async def check_job_limits(database: AsyncSession, user_id: UUID) -> None:
    query = select(func.count(), func.count().filter(IS_ACTIVE)).where(JobRecord.user_id == user_id)
    job_count, active_job_count = (await database.execute(query)).one()
    if job_count >= limits.MAX_JOBS_PER_ACCOUNT:
        raise LimitExceededError(
            f"An account can keep {limits.MAX_JOBS_PER_ACCOUNT:,} jobs. Delete some first."
        )
    if active_job_count >= limits.MAX_ACTIVE_JOBS_PER_ACCOUNT:
        raise LimitExceededError(
            f"An account can have {limits.MAX_ACTIVE_JOBS_PER_ACCOUNT} unfinished jobs. "
            "Cancel one, or wait for it."
        )


async def check_storage_limits(database: AsyncSession, user_id: UUID, added_bytes: int) -> None:
    """Sums the jobs' own counters, so the cost does not grow with the number of steps."""
    totals = select(func.sum(JobRecord.step_count), func.sum(JobRecord.stored_bytes))
    query = totals.where(JobRecord.user_id == user_id)
    step_count, stored_bytes = (await database.execute(query)).one()
    if (step_count or 0) >= limits.MAX_STEPS_PER_ACCOUNT:
        raise LimitExceededError(
            f"An account can keep {limits.MAX_STEPS_PER_ACCOUNT:,} job steps. Delete old jobs."
        )
    if (stored_bytes or 0) + added_bytes > limits.MAX_STORED_BYTES_PER_ACCOUNT:
        megabytes = limits.MAX_STORED_BYTES_PER_ACCOUNT // 1_000_000
        raise LimitExceededError(
            f"An account can keep {megabytes:,} MB of job output. Delete old jobs."
        )
