"""A shell that outlives the connections of its viewers."""

import asyncio
import contextlib
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol
from uuid import UUID

from reachdeck_desktop.terminal.backend import ForegroundProcess, Pty
from reachdeck_desktop.terminal.output_log import GridSize, OutputLog

READ_SIZE = 16 * 1024
MAX_QUEUED_INPUT_SIZE = 8 * 1024 * 1024
# The foreground process is looked up this long after output, so a flood costs few lookups.
FOREGROUND_POLL_SECONDS = 0.2
BACKLOG_POLL_SECONDS = 1.0
# Long enough for a program to notice a size before it changes back.
REDRAW_SECONDS = 0.15


class Viewer(Protocol):
    size: GridSize

    @property
    def is_backlogged(self) -> bool:
        """Whether the session must wait for this viewer before it reads more output."""

    def notify_change(self) -> None:
        """Called when the output, the size or the status has changed."""


class ShellSession:
    def __init__(self, terminal_id: UUID, pty: Pty, size: GridSize, directory: Path) -> None:
        self.id = terminal_id
        self.created_at = datetime.now(UTC)
        self.log = OutputLog(size)
        self.command: str | None = None
        self.working_directory = directory
        self.is_reading_secret = False
        self.exit_code: int | None = None
        # The number of input bytes received, by viewer id.
        self.input_offsets: dict[UUID, int] = {}
        self._pty = pty
        # The last viewer is the active one: it sets the size and answers queries.
        self._viewers: list[Viewer] = []
        self._backlog_changed = asyncio.Event()
        self._input = bytearray()
        self._input_queued = asyncio.Event()
        self._foreground_timer: asyncio.TimerHandle | None = None
        self._reader = asyncio.create_task(self._read_output())
        self._writer = asyncio.create_task(self._write_input())

    def activate_viewer(self, viewer: Viewer) -> None:
        """Attach `viewer` if it is new, and give the terminal its size."""
        if not self.is_active_viewer(viewer):
            self._viewers = [*(other for other in self._viewers if other is not viewer), viewer]
        self._apply_active_size()

    def is_active_viewer(self, viewer: Viewer) -> bool:
        return self._viewers[-1:] == [viewer]

    def detach_viewer(self, viewer: Viewer) -> None:
        self._viewers.remove(viewer)
        self._apply_active_size()
        self.notify_backlog_change()

    def notify_backlog_change(self) -> None:
        self._backlog_changed.set()

    def queue_input(self, data: bytes) -> bool:
        """Queue `data` for the shell. Returns False, and queues nothing, if the queue is full."""
        if len(self._input) + len(data) > MAX_QUEUED_INPUT_SIZE:
            return False
        self._input += data
        self._input_queued.set()
        return True

    def request_redraw(self) -> None:
        """Make a full-screen program repaint. Most ignore SIGWINCH unless the size has changed."""
        cols, rows = self.log.size
        self._resize(GridSize(cols, rows - 1 if rows > 1 else 2))
        asyncio.get_running_loop().call_later(REDRAW_SECONDS, self._apply_active_size)

    def refresh_foreground_process(self) -> None:
        self._foreground_timer = None
        process = ForegroundProcess(command=None, working_directory=None)
        if self.exit_code is None:
            process = self._pty.get_foreground_process()
            self.is_reading_secret = self._pty.is_reading_secret()
        self.command = process.command
        self.working_directory = process.working_directory or self.working_directory
        self._notify_viewers()

    async def close(self) -> None:
        """End the shell and its processes."""
        await self._pty.close()
        self._viewers.clear()
        self.notify_backlog_change()
        await self._reader

    def _apply_active_size(self) -> None:
        if self._viewers and self._viewers[-1].size != self.log.size:
            self._resize(self._viewers[-1].size)

    def _resize(self, size: GridSize) -> None:
        self._pty.resize(size.cols, size.rows)
        self.log.record_size(size)
        self._notify_viewers()

    def _notify_viewers(self) -> None:
        for viewer in self._viewers:
            viewer.notify_change()

    async def _read_output(self) -> None:
        loop = asyncio.get_running_loop()
        while output := await self._pty.read(READ_SIZE):
            self.log.append(output)
            self.is_reading_secret = self._pty.is_reading_secret()
            self._foreground_timer = self._foreground_timer or loop.call_later(
                FOREGROUND_POLL_SECONDS, self.refresh_foreground_process
            )
            self._notify_viewers()
            await self._wait_for_viewers()
        self.exit_code = await self._pty.wait_for_exit()
        self._writer.cancel()
        self.refresh_foreground_process()
        await self._pty.close()

    async def _wait_for_viewers(self) -> None:
        # A flood makes every read return at once, which would starve the event loop.
        await asyncio.sleep(0)
        while any(viewer.is_backlogged for viewer in self._viewers):
            self._backlog_changed.clear()
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout(BACKLOG_POLL_SECONDS):
                    await self._backlog_changed.wait()

    async def _write_input(self) -> None:
        while await self._input_queued.wait():
            self._input_queued.clear()
            data = bytes(self._input)
            await self._pty.write(data)
            del self._input[: len(data)]
