"""PowerShell on a Windows pseudoconsole."""

import asyncio
import contextlib
import errno
import shutil
import sys
from collections.abc import Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import TypeVar

assert sys.platform == "win32"

import psutil

from reachdeck_desktop.platforms.windows.pseudo_console import PseudoConsoleProcess, Size
from reachdeck_desktop.terminal.backend import ForegroundProcess

T = TypeVar("T")

# The first one that is installed is used.
SHELL_COMMANDS = (["pwsh.exe", "-NoLogo"], ["powershell.exe", "-NoLogo"], ["cmd.exe"])
DRAIN_BYTES = 64 * 1024


class WindowsTerminalBackend:
    async def spawn_shell(
        self, cols: int, rows: int, working_directory: Path, environment: Mapping[str, str]
    ) -> "WindowsPty":
        for name, *arguments in SHELL_COMMANDS:
            if shell_path := shutil.which(name):
                process = await asyncio.to_thread(
                    PseudoConsoleProcess,
                    [shell_path, *arguments],
                    Size(cols, rows),
                    working_directory,
                    environment,
                )
                return WindowsPty(process)
        raise FileNotFoundError(errno.ENOENT, "PowerShell is not on PATH")


class WindowsPty:
    """The pipes only block, so reading, writing and waiting each have a thread of their own."""

    def __init__(self, process: PseudoConsoleProcess) -> None:
        self._process = process
        self._reader, self._writer, self._waiter = (ThreadPoolExecutor(1) for _ in range(3))
        self._pending_read: asyncio.Future[bytes] | None = None
        self._is_closed = False
        self._exit = _run_in_executor(self._waiter, process.wait_for_exit)
        self._console_closure = asyncio.create_task(self._close_console_after_exit())

    async def read(self, max_size: int) -> bytes:
        if self._is_closed:
            return b""
        # A cancelled caller leaves its read pending, so that no output is lost.
        if self._pending_read is None:
            self._pending_read = _run_in_executor(
                self._reader, lambda: self._process.output.read(max_size)
            )
        output = await asyncio.shield(self._pending_read)
        self._pending_read = None
        return output

    async def write(self, data: bytes) -> None:
        remaining = memoryview(data)
        with contextlib.suppress(OSError):
            while remaining and not self._is_closed and not self._exit.done():
                write = self._writer.submit(self._process.input.write, remaining)
                remaining = remaining[await asyncio.wrap_future(write) :]

    def resize(self, cols: int, rows: int) -> None:
        if not self._exit.done():
            self._process.resize(Size(cols, rows))

    def get_foreground_process(self) -> ForegroundProcess:
        """Windows has no foreground process group, so the shell's newest child stands for it."""
        try:
            shell = psutil.Process(self._process.process_id)
            child = max(shell.children(), key=psutil.Process.create_time, default=None)
            command = Path(child.name()).stem if child else None
            return ForegroundProcess(command, Path((child or shell).cwd()))
        except psutil.Error:
            return ForegroundProcess(command=None, working_directory=None)

    def is_reading_secret(self) -> bool:
        return False

    async def wait_for_exit(self) -> int:
        return await asyncio.shield(self._exit)

    async def close(self) -> None:
        if self._is_closed:
            return
        self._is_closed = True
        # After a normal exit, the remaining programs were left running on purpose.
        if not self._exit.done():
            self._process.terminate_tree()
        await _run_in_executor(self._reader, self._discard_output)
        await self._console_closure
        await _run_in_executor(self._writer, self._process.input.close)
        for executor in (self._reader, self._writer, self._waiter):
            executor.shutdown(wait=False)

    async def _close_console_after_exit(self) -> None:
        # The console outlives its shell, and only closing it ends the output.
        await self._exit
        await _run_in_executor(self._waiter, self._process.close_console)

    def _discard_output(self) -> None:
        with self._process.output as output:
            while output.read(DRAIN_BYTES):
                pass


def _run_in_executor(executor: ThreadPoolExecutor, function: Callable[[], T]) -> asyncio.Future[T]:
    return asyncio.wrap_future(executor.submit(function))
