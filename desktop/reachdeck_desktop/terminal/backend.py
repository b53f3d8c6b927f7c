"""The interface between terminal sessions and a platform's pseudo-terminals."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol


@dataclass(frozen=True)
class ForegroundProcess:
    # None while the shell itself is in the foreground, or if the platform cannot tell.
    command: str | None
    working_directory: Path | None


class Pty(Protocol):
    """A login shell on a pseudo-terminal. No method blocks the event loop."""

    async def read(self, max_size: int) -> bytes:
        """Wait for output and return at most `max_size` bytes of it.

        Returns b"" once the shell has exited and its output is drained. The shell must block
        while nobody calls this method, because flow control depends on it.
        """

    async def write(self, data: bytes) -> None:
        """Write all of `data`, waiting for a slow reader. Discards it if the shell has exited."""

    def resize(self, cols: int, rows: int) -> None: ...

    def get_foreground_process(self) -> ForegroundProcess: ...

    def is_reading_secret(self) -> bool:
        """Return whether a line is being read with echo off. False if the platform cannot tell."""

    async def wait_for_exit(self) -> int:
        """Return the shell's exit code, which is 128 + N if signal N ended it."""

    async def close(self) -> None:
        """End the shell and its processes, and release the pseudo-terminal. Idempotent."""


class TerminalBackend(Protocol):
    async def spawn_shell(
        self, cols: int, rows: int, working_directory: Path, environment: Mapping[str, str]
    ) -> Pty:
        """Start the user's login shell. Raises OSError if it cannot start."""
