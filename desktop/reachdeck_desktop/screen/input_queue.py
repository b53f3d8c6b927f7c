"""Applies one stream's input in order, on a task that holds up none of its other events."""

import asyncio
import contextlib
import logging
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import ScreenInput, ScreenInputAck
from reachdeck_desktop.screen.backend import Display, ScreenBackend, ScreenError
from reachdeck_desktop.screen.input import Action, InputState, split_actions, validate_actions
from reachdeck_desktop.screen.source import ScreenSource

logger = logging.getLogger(__name__)

# A batch that is unfinished after this time is acknowledged as pending.
PENDING_ACK_SECONDS = 1.0
# Input that arrived just before its stream closed has this long to finish.
CLOSE_TIMEOUT_SECONDS = 1.0


@dataclass(frozen=True, slots=True)
class _Batch:
    payload: ScreenInput
    display: Display
    refusal_code: str | None
    pending_timer: asyncio.TimerHandle


class InputQueue:
    def __init__(self, source: ScreenSource, acknowledge: Callable[[ScreenInputAck], None]) -> None:
        self._source = source
        self._acknowledge = acknowledge
        self._state = InputState()
        self._batches: asyncio.Queue[_Batch] = asyncio.Queue()
        self._task = asyncio.create_task(self._handle_batches())

    def add_batch(self, payload: ScreenInput, display: Display, refusal_code: str | None) -> None:
        """With `refusal_code`, the batch is refused in its turn instead of being applied."""
        timer = asyncio.get_running_loop().call_later(
            PENDING_ACK_SECONDS, self._acknowledge_pending, payload, refusal_code
        )
        self._batches.put_nowait(_Batch(payload, display, refusal_code, timer))

    async def wait_until_empty(self) -> None:
        await self._batches.join()

    async def close(self) -> bool:
        """Stop, and release what is held. Returns whether any input was left unapplied."""
        is_interrupted = False
        try:
            await asyncio.wait_for(self.wait_until_empty(), CLOSE_TIMEOUT_SECONDS)
        except TimeoutError:
            is_interrupted = True
        self._task.cancel()
        while not self._batches.empty():
            self._batches.get_nowait().pending_timer.cancel()
            self._batches.task_done()
        await self._release_input()
        return is_interrupted

    def _acknowledge_pending(self, payload: ScreenInput, refusal_code: str | None) -> None:
        if refusal_code is None:
            self._acknowledge(
                ScreenInputAck(
                    stream_id=payload.stream_id, sequence=payload.sequence, is_pending=True
                )
            )

    async def _handle_batches(self) -> None:
        while True:
            batch = await self._batches.get()
            try:
                await self._handle_batch(batch)
            except Exception:
                logger.exception("Handling input %d failed", batch.payload.sequence)
            finally:
                batch.pending_timer.cancel()
                self._batches.task_done()

    async def _handle_batch(self, batch: _Batch) -> None:
        payload = batch.payload
        error_code = batch.refusal_code or await self._apply_actions(payload.actions, batch.display)
        if error_code:
            # The actions that were not applied may include a release, which is never resent.
            await self._release_input()
        self._acknowledge(
            ScreenInputAck(
                stream_id=payload.stream_id, sequence=payload.sequence, error_code=error_code
            )
        )

    async def _apply_actions(self, actions: list[Action], display: Display) -> str | None:
        """Return an error code, or None if every action was applied."""
        try:
            validate_actions(actions, display)
            for action in split_actions(actions):
                await self._source.call(partial(self._apply_action, action, display))
        except RequestError as error:
            return error.code
        except ScreenError as error:
            logger.warning("Input failed: %s", error.message)
            return "input_failed"
        self._source.record_input()
        return None

    def _apply_action(self, action: Action, display: Display, backend: ScreenBackend) -> None:
        self._state.apply(backend.input, action, display)

    async def _release_input(self) -> None:
        with contextlib.suppress(ScreenError):
            await self._source.call(lambda backend: self._state.release_all(backend.input))
