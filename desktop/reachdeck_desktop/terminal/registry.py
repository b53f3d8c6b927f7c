"""The computer's shell sessions, by terminal id."""

import asyncio
import os
from pathlib import Path
from uuid import UUID

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files.paths import resolve_path
from reachdeck_desktop.terminal.backend import TerminalBackend
from reachdeck_desktop.terminal.environment import create_shell_environment
from reachdeck_desktop.terminal.output_log import GridSize
from reachdeck_desktop.terminal.session import ShellSession

MAX_SESSION_COUNT = 20


class SessionRegistry:
    """An exited session stays until a viewer has seen its status, or its slot is needed."""

    def __init__(self, backend: TerminalBackend) -> None:
        self.sessions: dict[UUID, ShellSession] = {}
        self._backend = backend

    async def create_session(
        self, terminal_id: UUID, size: GridSize, wire_directory: str | None
    ) -> ShellSession:
        directory = resolve_path(wire_directory) if wire_directory else Path.home()
        if not await asyncio.to_thread(os.path.isdir, directory):
            raise RequestError("directory_missing", "That folder no longer exists.")
        await self._free_slot()
        environment = create_shell_environment(os.environ, terminal_id)
        try:
            pty = await self._backend.spawn_shell(size.cols, size.rows, directory, environment)
        except OSError as error:
            message = f"The shell couldn't start: {error.strerror or error}."
            raise RequestError("shell_failed", message) from error
        self.sessions[terminal_id] = ShellSession(terminal_id, pty, size, directory)
        return self.sessions[terminal_id]

    async def close_session(self, terminal_id: UUID) -> None:
        if session := self.sessions.pop(terminal_id, None):
            await session.close()

    async def close(self) -> None:
        await asyncio.gather(*map(self.close_session, list(self.sessions)))

    async def _free_slot(self) -> None:
        if len(self.sessions) < MAX_SESSION_COUNT:
            return
        exited = [session for session in self.sessions.values() if session.exit_code is not None]
        if not exited:
            message = f"This computer has {MAX_SESSION_COUNT} terminals open. Close one first."
            raise RequestError("limit_exceeded", message)
        await self.close_session(exited[0].id)
