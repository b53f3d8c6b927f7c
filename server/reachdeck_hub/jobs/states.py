"""The job state machine. Every function takes a row that its transaction has locked."""

from uuid import UUID

from reachdeck_hub.database import get_current_time
from reachdeck_hub.errors import ConflictError, LimitExceededError
from reachdeck_hub.jobs import limits
from reachdeck_hub.jobs.models import JobRecord
from reachdeck_hub.jobs.schemas import (
    JobAction,
    JobControl,
    JobDecision,
    JobFailure,
    JobFollowUp,
    JobPrompt,
    JobPromptKind,
    JobReply,
    JobState,
)

_ABNORMAL_ENDS = {JobState.FAILED, JobState.CANCELLED}
_NEXT_STATES: dict[str, set[JobState]] = {
    JobState.QUEUED: {JobState.RUNNING, *_ABNORMAL_ENDS},
    JobState.RUNNING: {
        JobState.PAUSED,
        JobState.AWAITING_INPUT,
        JobState.SUCCEEDED,
        *_ABNORMAL_ENDS,
    },
    JobState.PAUSED: {JobState.RUNNING, *_ABNORMAL_ENDS},
    JobState.AWAITING_INPUT: {JobState.RUNNING, *_ABNORMAL_ENDS},
}


def _change_state(job: JobRecord, state: JobState, *, source: JobState | None = None) -> None:
    """`source` names the only state to come from, for a state that has several ways in."""
    if state not in _NEXT_STATES.get(job.state, ()) or source not in (None, job.state):
        raise ConflictError(
            f"That isn't possible in the job's state ({job.state.replace('_', ' ')})."
        )
    job.state = state
    job.prompt = None
    if state not in _NEXT_STATES:
        job.finished_at = get_current_time()


def check_accepts_steps(job: JobRecord) -> None:
    if job.state == JobState.QUEUED or job.finished_at:
        raise ConflictError(f"A job that is {job.state} takes no steps.")


def claim_job(job: JobRecord, runner_id: UUID, model_name: str | None) -> None:
    """Only the process that won the claim may repeat it, so a job starts at most once."""
    if job.runner_id == runner_id and not job.finished_at:
        return
    _change_state(job, JobState.RUNNING, source=JobState.QUEUED)
    job.runner_id = runner_id
    job.model_name = model_name


def prompt_user(job: JobRecord, prompt: JobPrompt) -> None:
    """Does nothing if the user was faster. The computer sees why in the returned job."""
    if prompt.kind is JobPromptKind.QUESTION:
        is_answered = bool(job.follow_ups)
    else:
        is_answered = job.reply is not None and job.reply.prompt_seq >= prompt.seq
    if job.state == JobState.RUNNING and not is_answered:
        _change_state(job, JobState.AWAITING_INPUT)
        job.prompt = prompt


def complete_job(job: JobRecord) -> None:
    """Does nothing while the job is paused or has a follow-up that the model has not seen."""
    if job.state == JobState.RUNNING and not job.follow_ups:
        _change_state(job, JobState.SUCCEEDED)


def fail_job(job: JobRecord, failure: JobFailure) -> None:
    if not job.finished_at:
        _change_state(job, JobState.FAILED)
        job.failure = failure


def apply_control(job: JobRecord, control: JobControl) -> None:
    match control:
        case JobControl(action=JobAction.PAUSE):
            _change_state(job, JobState.PAUSED)
        case JobControl(action=JobAction.RESUME):
            _change_state(job, JobState.RUNNING, source=JobState.PAUSED)
        case JobControl(action=JobAction.CANCEL):
            _change_state(job, JobState.CANCELLED)
        case JobControl(action=JobAction.FOLLOWUP, follow_up=JobFollowUp() as follow_up):
            _add_follow_up(job, follow_up)
        case JobControl(action=JobAction.REPLY, reply=JobReply() as reply):
            _record_reply(job, reply)


def _add_follow_up(job: JobRecord, follow_up: JobFollowUp) -> None:
    if follow_up.id == job.last_follow_up_id:
        return
    if job.finished_at:
        raise ConflictError("This job has finished.")
    if len(job.follow_ups) >= limits.MAX_PENDING_FOLLOW_UPS:
        raise LimitExceededError(f"{limits.MAX_PENDING_FOLLOW_UPS} follow-ups are already waiting.")
    job.follow_ups = [*job.follow_ups, follow_up]
    job.last_follow_up_id = follow_up.id
    if job.prompt and job.prompt.kind is JobPromptKind.QUESTION:
        _change_state(job, JobState.RUNNING)


def _record_reply(job: JobRecord, reply: JobReply) -> None:
    """A reply names its prompt, so a late or repeated one can never approve the next action."""
    if reply == job.reply:
        return
    if job.prompt != JobPrompt(kind=JobPromptKind.APPROVAL, seq=reply.prompt_seq):
        raise ConflictError("This request is no longer waiting for an answer.")
    _change_state(job, JobState.RUNNING)
    job.reply = reply
    job.allows_everything = reply.decision is JobDecision.ALLOW_EVERYTHING
