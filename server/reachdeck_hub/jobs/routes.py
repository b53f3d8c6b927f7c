from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response
from sqlalchemy import select

from reachdeck_hub.dependencies import CurrentSession, DatabaseSession, HubDependency
from reachdeck_hub.errors import ConflictError, NotFoundError
from reachdeck_hub.jobs import limits, service
from reachdeck_hub.jobs.models import JobRecord, StepRecord
from reachdeck_hub.jobs.schemas import (
    AgentJob,
    AgentJobPage,
    AgentStepPage,
    JobCreation,
    JobReference,
)
from reachdeck_hub.pagination import PageParameters, fetch_page

router = APIRouter(prefix="/jobs", tags=["jobs"])

JobId = Annotated[UUID, Path(alias="jobId")]
AfterSeq = Annotated[int | None, Query(alias="afterSeq", ge=0, le=limits.MAX_STEPS_PER_ACCOUNT)]

# Whatever bytes a device stored, no browser treats them as a page.
IMAGE_HEADERS = {"X-Content-Type-Options": "nosniff"}


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("")
async def list_jobs(
    session: CurrentSession,
    database: DatabaseSession,
    page: PageParameters,
    status: Literal["active", "finished"] | None = None,
) -> AgentJobPage:
    """Lists the newest jobs first."""
    query = select(JobRecord).where(JobRecord.user_id == session.user_id)
    if status:
        query = query.where(service.IS_ACTIVE if status == "active" else ~service.IS_ACTIVE)
    sort_key = (JobRecord.created_at, JobRecord.id)
    jobs, next_cursor = await fetch_page(database, query, page, sort_key, descending=True)
    return AgentJobPage(items=jobs, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_job(
    body: JobCreation, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> AgentJob:
    """Queues a job. A computer that is offline starts it when it reconnects."""
    job = await service.find_or_create_job(database, session.user_id, body)
    await database.commit()
    return await service.announce_job(hub, job)


@router.get("/{jobId}")
async def get_job(job_id: JobId, session: CurrentSession, database: DatabaseSession) -> AgentJob:
    return AgentJob.model_validate(await service.get_job(database, session.user_id, job_id))


@router.delete("/{jobId}", status_code=204)
async def delete_job(
    job_id: JobId, session: CurrentSession, database: DatabaseSession, hub: HubDependency
) -> None:
    """Deletes a finished job with its steps and screenshots."""
    job = await service.get_job(database, session.user_id, job_id, for_update=True)
    if not job.finished_at:
        raise ConflictError("Cancel the job before deleting it")
    await database.delete(job)
    await database.commit()
    await hub.relay.emit_to_account(session.user_id, "job:remove", JobReference(job_id=job_id))


@router.get("/{jobId}/steps")
async def list_job_steps(
    job_id: JobId,
    session: CurrentSession,
    database: DatabaseSession,
    page: PageParameters,
    after_seq: AfterSeq = None,
) -> AgentStepPage:
    """Lists the newest steps first, or with `afterSeq` the steps after it, oldest first."""
    job = await service.get_job(database, session.user_id, job_id)
    query = select(StepRecord).where(StepRecord.job_id == job.id, StepRecord.seq > (after_seq or 0))
    steps, next_cursor = await fetch_page(
        database, query, page, (StepRecord.seq,), descending=after_seq is None
    )
    return AgentStepPage(items=steps, next_cursor=next_cursor)


@router.get("/{jobId}/steps/{seq}/image", response_class=JpegResponse)
async def get_job_step_image(
    job_id: JobId,
    seq: Annotated[int, Path(ge=1, le=limits.MAX_STEPS_PER_ACCOUNT)],
    session: CurrentSession,
    database: DatabaseSession,
) -> JpegResponse:
    job = await service.get_job(database, session.user_id, job_id)
    query = select(StepRecord.image).where(StepRecord.job_id == job.id, StepRecord.seq == seq)
    image = await database.scalar(query)
    if image is None:
        raise NotFoundError("Screenshot not found")
    return JpegResponse(image, headers=IMAGE_HEADERS)
