"""A running job's view of the hub: the job's current state, and the user's replies."""

import asyncio
from collections.abc import Callable
from uuid import UUID

from pydantic import BaseModel

from reachdeck_desktop.agent.errors import JobError
from reachdeck_desktop.agent.job_hub import request_until_answered
from reachdeck_desktop.agent.step_outbox import StepOutbox
from reachdeck_desktop.agent.text import shorten_middle
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.generated.models import (
    AgentJob,
    JobFailure,
    JobFailureReport,
    JobFollowUp,
    JobPrompt,
    JobPromptReport,
    JobReference,
    JobReply,
)

_MAX_FAILURE_DETAIL_LENGTH = 1000


class JobSession:
    """The hub owns the state. This class follows its snapshots, so a missed event costs nothing."""

    def __init__(
        self, connection: HubConnection, job: AgentJob, redact: Callable[[str], str]
    ) -> None:
        self.job = job
        self.steps = StepOutbox(connection, job.id, redact)
        self._connection = connection
        self._job_changed = asyncio.Event()
        self._taken_follow_up_ids: set[UUID] = set()

    def update_job(self, job: AgentJob) -> None:
        if job.revision > self.job.revision:
            self.job = job
            self._job_changed.set()

    async def wait_until_running(self) -> None:
        """In a final state this waits until the job's task is cancelled."""
        while self.job.state != "running":
            self._job_changed.clear()
            await self._job_changed.wait()

    def take_follow_up_text(self) -> str:
        """Returns the follow-ups that the model has not seen, and adds them to the timeline."""
        follow_ups = self._get_new_follow_ups()
        for follow_up in follow_ups:
            self._taken_follow_up_ids.add(follow_up.id)
            self.steps.add("message", follow_up.text, follow_up_id=follow_up.id)
        return "\n\n".join(follow_up.text for follow_up in follow_ups)

    async def wait_for_decision(self, action_seq: int) -> JobReply:
        while self.job.reply is None or self.job.reply.prompt_seq != action_seq:
            await self._prompt_user(JobPrompt(kind="approval", seq=action_seq))
        return self.job.reply

    async def wait_for_answer(self) -> str:
        question = JobPrompt(kind="question", seq=self.steps.last_action_seq)
        while not self._get_new_follow_ups():
            await self._prompt_user(question)
        return self.take_follow_up_text()

    async def report_success(self) -> bool:
        """Returns False if a follow-up arrived first, in which case the job goes on."""
        await self.steps.flush()
        while self.job.state != "succeeded":
            if self._get_new_follow_ups():
                return False
            await self.wait_until_running()
            await self._report("job:succeed", JobReference(job_id=self.job.id))
        return True

    async def report_failure(self, error: JobError) -> None:
        detail = shorten_middle(self.steps.prepare_text(error.detail), _MAX_FAILURE_DETAIL_LENGTH)
        failure = JobFailure(code=error.code, detail=detail)
        await self._report("job:fail", JobFailureReport(job_id=self.job.id, failure=failure))

    def _get_new_follow_ups(self) -> list[JobFollowUp]:
        return [item for item in self.job.follow_ups if item.id not in self._taken_follow_up_ids]

    async def _prompt_user(self, prompt: JobPrompt) -> None:
        await self.steps.flush()
        await self._report("job:prompt", JobPromptReport(job_id=self.job.id, prompt=prompt))
        await self.wait_until_running()

    async def _report(self, event: str, report: BaseModel) -> None:
        self.update_job(await request_until_answered(self._connection, event, report, AgentJob))
