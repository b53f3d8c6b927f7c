"""Starts this computer's jobs, and keeps them in step with the hub."""

import asyncio
import contextlib
from dataclasses import dataclass
from uuid import UUID, uuid4

from reachdeck_desktop.agent.endpoint import check_endpoint
from reachdeck_desktop.agent.job_hub import request_until_answered
from reachdeck_desktop.agent.job_session import JobSession
from reachdeck_desktop.agent.processes import kill_command_processes
from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.settings import AgentSettings
from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.generated.models import AgentJob, JobClaim, JobSync, JobSyncResult
from reachdeck_desktop.settings import Settings, SettingsError

NO_MODEL_REASON = "No model is set up on this computer"


@dataclass(frozen=True)
class _Run:
    session: JobSession
    task: asyncio.Task[None]


class AgentFeature(Feature):
    def __init__(self) -> None:
        # Tells the hub whether the process that claimed a job is still the one that is serving.
        self._runner_id = uuid4()
        self._runs: dict[UUID, _Run] = {}
        self._settings = AgentSettings()

    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        try:
            self._settings = settings.read_section("agent", AgentSettings)
        except SettingsError as error:
            return {Capability.AGENT: error.message}
        return {Capability.AGENT: None if self._settings.has_endpoint else NO_MODEL_REASON}

    async def diagnose(self, settings: Settings) -> dict[Capability, str]:
        reason = (await self.check_capabilities(settings))[Capability.AGENT]
        if reason == NO_MODEL_REASON:
            reason = f"{reason}. Run `reachdeck jobs setup --url URL --model NAME`."
        problem = reason or await check_endpoint(self._settings)
        return {Capability.AGENT: problem} if problem else {}

    async def start(self, context: FeatureContext) -> None:
        self._context = context
        context.connection.on("job:update", AgentJob, self._apply_job)
        context.connection.on_connect(self._synchronize_jobs)

    async def close(self) -> None:
        """The hub fails these jobs at `device:leave`, or else at the next process's `job:sync`."""
        tasks = [run.task for run in self._runs.values()]
        for job_id in self._runs:
            self._stop_job(job_id)
        await asyncio.gather(*tasks, return_exceptions=True)

    async def _synchronize_jobs(self) -> None:
        known_job_ids = set(self._runs)
        result = await request_until_answered(
            self._context.connection, "job:sync", JobSync(runner_id=self._runner_id), JobSyncResult
        )
        for job_id in known_job_ids - {job.id for job in result.active_jobs}:
            self._stop_job(job_id)
        for job in result.active_jobs:
            self._apply_job(job)
        for job_id in result.interrupted_job_ids:
            await asyncio.to_thread(kill_command_processes, str(job_id))

    def _apply_job(self, job: AgentJob) -> None:
        if run := self._runs.get(job.id):
            run.session.update_job(job)
            if job.state == "cancelled":
                self._stop_job(job.id)
        elif job.state == "queued" and job.device_id == self._context.device_id:
            redact = Redactor(self._settings).redact_text
            session = JobSession(self._context.connection, job, redact)
            task = asyncio.create_task(self._claim_and_run(session, self._settings))
            task.add_done_callback(lambda _: self._runs.pop(job.id))
            self._runs[job.id] = _Run(session, task)

    def _stop_job(self, job_id: UUID) -> None:
        # A second cancellation would interrupt the ending of the job's processes.
        if (run := self._runs.get(job_id)) and not run.task.cancelling():
            run.task.cancel()

    async def _claim_and_run(self, session: JobSession, settings: AgentSettings) -> None:
        # Imported here because the screen tools load the imaging libraries.
        from reachdeck_desktop.agent.job_runner import run_job

        context, job = self._context, session.job
        claim = JobClaim(job_id=job.id, runner_id=self._runner_id, model_name=settings.model)
        # A refusal means that the job was cancelled or deleted meanwhile.
        with contextlib.suppress(RequestError):
            session.update_job(
                await request_until_answered(context.connection, "job:claim", claim, AgentJob)
            )
            context.log_access(None, "agent.start", job.title)
            context.notify_user("Agent job started", job.title)
            await run_job(session, settings, context)
