from collections.abc import Callable

from reachdeck_hub.hub import Hub
from reachdeck_hub.jobs import service, states
from reachdeck_hub.jobs.models import JobRecord
from reachdeck_hub.jobs.schemas import (
    AgentJob,
    JobClaim,
    JobControl,
    JobFailureCode,
    JobFailureReport,
    JobPromptReport,
    JobReference,
    JobStepEvent,
    JobSync,
    JobSyncResult,
)
from reachdeck_hub.jobs.steps import append_step
from reachdeck_hub.realtime.connection import Connection
from reachdeck_hub.realtime.router import EventRouter

events = EventRouter()
events.add_push("job:update", AgentJob)
events.add_push("job:remove", JobReference)


async def change_own_job(
    hub: Hub, connection: Connection, report: JobReference, change: Callable[[JobRecord], None]
) -> AgentJob:
    is_own = JobRecord.device_id == connection.require_device_id()
    return await service.change_job(hub, connection.user_id, report.job_id, change, is_own)


@events.on("job:control", JobControl, AgentJob)
async def handle_control(hub: Hub, connection: Connection, control: JobControl) -> AgentJob:
    return await service.change_job(
        hub, connection.user_id, control.job_id, lambda job: states.apply_control(job, control)
    )


@events.on("job:sync", JobSync, JobSyncResult)
async def handle_sync(hub: Hub, connection: Connection, sync: JobSync) -> JobSyncResult:
    async with hub.database.begin() as database:
        jobs = await service.lock_active_jobs(database, connection.require_device_id())
        interrupted_jobs = [job for job in jobs if job.runner_id not in (None, sync.runner_id)]
        service.fail_jobs(interrupted_jobs, JobFailureCode.CLIENT_RESTARTED)
    for job in interrupted_jobs:
        await service.announce_job(hub, job)
    return JobSyncResult(
        active_jobs=[AgentJob.model_validate(job) for job in jobs if not job.finished_at],
        interrupted_job_ids=[job.id for job in interrupted_jobs],
    )


@events.on("job:claim", JobClaim, AgentJob)
async def handle_claim(hub: Hub, connection: Connection, claim: JobClaim) -> AgentJob:
    return await change_own_job(
        hub, connection, claim, lambda job: states.claim_job(job, claim.runner_id, claim.model_name)
    )


@events.on("job:prompt", JobPromptReport, AgentJob)
async def handle_prompt(hub: Hub, connection: Connection, report: JobPromptReport) -> AgentJob:
    return await change_own_job(
        hub, connection, report, lambda job: states.prompt_user(job, report.prompt)
    )


@events.on("job:succeed", JobReference, AgentJob)
async def handle_success(hub: Hub, connection: Connection, report: JobReference) -> AgentJob:
    return await change_own_job(hub, connection, report, states.complete_job)


@events.on("job:fail", JobFailureReport, AgentJob)
async def handle_failure(hub: Hub, connection: Connection, report: JobFailureReport) -> AgentJob:
    return await change_own_job(
        hub, connection, report, lambda job: states.fail_job(job, report.failure)
    )


@events.on("job:step", JobStepEvent)
async def handle_step(hub: Hub, connection: Connection, step: JobStepEvent) -> None:
    is_own = JobRecord.device_id == connection.require_device_id()
    async with hub.database.begin() as database:
        job = await service.get_job(
            database, connection.user_id, step.job_id, is_own, for_update=True
        )
        record = await append_step(database, job, step)
    if record is None:
        return
    stored_step = step.model_copy(update={"image": None, "image_ref": record.image_ref})
    await hub.relay.emit_to_account(job.user_id, "job:step", stored_step)
    if step.follow_up_id:
        await service.announce_job(hub, job)
