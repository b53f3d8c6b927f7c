"""Appending a step to a job."""

from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.errors import ConflictError
from reachdeck_hub.jobs import states
from reachdeck_hub.jobs.models import JobRecord, StepRecord
from reachdeck_hub.jobs.schemas import JobStepEvent
from reachdeck_hub.jobs.service import check_storage_limits


async def append_step(
    database: AsyncSession, job: JobRecord, step: JobStepEvent
) -> StepRecord | None:
    """Returns None for a seq that is already stored. `job` must be locked."""
    if step.seq <= job.step_count:
        return None
    states.check_accepts_steps(job)
    if step.seq != job.step_count + 1:
        raise ConflictError(f"The next seq is {job.step_count + 1}, not {step.seq}")
    byte_count = len((step.text + (step.diff or "")).encode()) + len(step.image or b"")
    await check_storage_limits(database, job.user_id, byte_count)

    record = StepRecord(**dict(step))
    record.image_ref = f"/jobs/{job.id}/steps/{step.seq}/image" if step.image else None
    database.add(record)
    job.step_count = step.seq
    job.stored_bytes += byte_count
    if step.follow_up_id:
        job.follow_ups = [item for item in job.follow_ups if item.id != step.follow_up_id]
        job.revision += 1
    return record
