"""Follows a job in a terminal, and passes on what the user types there."""

import asyncio
import contextlib
import sys
import threading
from collections.abc import Callable
from uuid import UUID, uuid4

from pydantic import ValidationError

from reachdeck_desktop.agent.timeline_text import (
    format_state,
    format_step,
)
from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import (
    AgentJob,
    AgentStepPage,
    JobControl,
    JobFollowUp,
    JobReference,
    JobReply,
)
from reachdeck_desktop.handoff.report import report_handoff

_RECONNECT_DELAY_SECONDS = 2
# Events announce every change, except on a socket that has died without closing.
_POLL_INTERVAL_SECONDS = 15
_DECISIONS = {"y": "allow", "yes": "allow", "n": "deny", "no": "deny", "a": "allow_everything"}
_PROMPT_HINTS = {
    "approval": "Allow? y = yes, n [reason] = no, a = everything in this job",
    "question": "Type your answer.",
}


def create_control(job: AgentJob, line: str) -> JobControl:
    """A typed line is a decision if `job` shows an approval, and else a follow-up."""
    word, _, reason = line.strip().partition(" ")
    decision = _DECISIONS.get(word.lower())
    is_approval = job.prompt is not None and job.prompt.kind == "approval"
    # "a better idea: …" and "yes but …" must not approve.
    if job.prompt and is_approval and decision and (decision == "deny" or not reason):
        reply = JobReply(prompt_seq=job.prompt.seq, decision=decision, reason=reason)
        return JobControl(job_id=job.id, action="reply", reply=reply)
    follow_up = JobFollowUp(id=uuid4(), text=line.strip())
    return JobControl(job_id=job.id, action="followup", follow_up=follow_up)


async def print_job_timeline(connection: HubConnection, api: HubApi, job_id: UUID) -> AgentJob:
    """Prints every step until the job ends, and returns it. An unknown job raises `not_found`."""
    job = await api.request("GET", f"/jobs/{job_id}", AgentJob)
    await report_handoff(api, "job", str(job.id), job.title, job.device_id)
    return await _JobFollower(connection, api, job).run()


class _JobFollower:
    def __init__(self, connection: HubConnection, api: HubApi, job: AgentJob) -> None:
        self._connection = connection
        self._api = api
        self._job = job
        self._last_seq = 0
        self._last_status = ""
        self._typed_lines: list[str] = []
        self._changed = asyncio.Event()

    async def run(self) -> AgentJob:
        heading = f"{self._job.device_name}: {self._job.instruction}"
        print_line(heading, keep_layout=True)
        self._connection.on("job:update", AgentJob, lambda job: self._note_change(job.id))
        self._connection.on("job:step", JobReference, lambda step: self._note_change(step.job_id))
        self._connection.on_disconnect(self._changed.set)
        if sys.stdin.isatty():
            _read_lines_in_background(self._queue_typed_line)
        while True:
            self._changed.clear()
            try:
                await self._refresh()
            except RequestError as error:
                if error.code not in ("hub_unreachable", "unavailable"):
                    raise
                await asyncio.sleep(_RECONNECT_DELAY_SECONDS)
                continue
            if self._job.finished_at:
                return self._job
            with contextlib.suppress(TimeoutError):
                await asyncio.wait_for(self._changed.wait(), _POLL_INTERVAL_SECONDS)

    def _note_change(self, job_id: UUID) -> None:
        if job_id == self._job.id:
            self._changed.set()

    def _queue_typed_line(self, line: str) -> None:
        if line.strip():
            self._typed_lines.append(line)
            self._changed.set()

    async def _refresh(self) -> None:
        if not self._connection.is_connected:
            await self._connection.connect()
        # Lines go first, so that they apply to the prompt that was on screen when they were typed.
        while self._typed_lines:
            await self._send_line(self._typed_lines.pop(0))
        job = await self._api.request("GET", f"/jobs/{self._job.id}", AgentJob)
        await self._print_new_steps()
        if not self._typed_lines:
            self._job = job
            self._print_status()

    async def _send_line(self, line: str) -> None:
        try:
            await self._connection.request("job:control", create_control(self._job, line), AgentJob)
        except ValidationError:
            print_line("Not sent: that is too long.", is_error=True)
        except RequestError as error:
            print_line(f"Not sent: {error.message}", is_error=True)

    async def _print_new_steps(self) -> None:
        path = f"/jobs/{self._job.id}/steps"
        while True:
            query = {"afterSeq": self._last_seq}
            page = await self._api.request("GET", path, AgentStepPage, query=query)
            for step in page.items:
                print(format_step(step), end="", flush=True)
                self._last_seq = step.seq
            if not page.next_cursor:
                return

    def _print_status(self) -> None:
        job = self._job
        status = f"{job.state} {job.prompt}"
        if status != self._last_status and job.state != "running":
            hint = _PROMPT_HINTS[job.prompt.kind] if job.prompt and sys.stdin.isatty() else ""
            print_line(f"\n{format_state(job)} {hint}".rstrip(), keep_layout=True)
        self._last_status = status


def _read_lines_in_background(on_line: Callable[[str], None]) -> None:
    """Uses a daemon thread, because a blocked read would keep an executor from shutting down."""
    loop = asyncio.get_running_loop()

    def read_lines() -> None:
        # Unbuffered, because a daemon thread that holds the buffer's lock aborts the exit.
        with (
            open(sys.stdin.fileno(), "rb", buffering=0, closefd=False) as stdin,
            contextlib.suppress(RuntimeError),
        ):
            for line in stdin:
                loop.call_soon_threadsafe(on_line, line.decode(errors="replace"))

    threading.Thread(target=read_lines, daemon=True).start()
