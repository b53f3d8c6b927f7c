"""Numbers a job's steps, and keeps each until the hub has acknowledged it."""

import asyncio
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from reachdeck_desktop.agent.errors import JobError
from reachdeck_desktop.agent.job_hub import request_until_answered
from reachdeck_desktop.agent.text import shorten_middle, to_storable_text
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import Empty, JobStepEvent

# The hub's limit on a step's text.
_MAX_TEXT_LENGTH = 80_000


class StepOutbox:
    def __init__(
        self, connection: HubConnection, job_id: UUID, redact: Callable[[str], str]
    ) -> None:
        self._connection = connection
        self._job_id = job_id
        self._redact = redact
        self._queue: asyncio.Queue[JobStepEvent] = asyncio.Queue()
        self.last_action_seq = 0
        self._last_seq = 0

    def add(self, kind: str, text: str, diff: str | None = None, **fields: Any) -> int:
        """Queues a step without waiting for the hub, and returns its seq."""
        self._last_seq += 1
        if kind == "action":
            self.last_action_seq = self._last_seq
        step = JobStepEvent(
            id=uuid4(),
            job_id=self._job_id,
            seq=self._last_seq,
            kind=kind,
            text=self.prepare_text(text),
            diff=None if diff is None else self.prepare_text(diff),
            at=datetime.now(UTC),
            **fields,
        )
        self._queue.put_nowait(step)
        return step.seq

    def add_text(self, kind: str, text: str) -> None:
        if text:
            self.add(kind, text)

    def prepare_text(self, text: str) -> str:
        return shorten_middle(to_storable_text(self._redact(text)), _MAX_TEXT_LENGTH)

    async def flush(self) -> None:
        await self._queue.join()

    async def send_forever(self) -> None:
        """Sends one step at a time, which keeps their order across reconnects."""
        while True:
            step = await self._queue.get()
            try:
                await request_until_answered(self._connection, "job:step", step, Empty)
            except RequestError as error:
                raise JobError("hub_refused", error.message) from error
            self._queue.task_done()
