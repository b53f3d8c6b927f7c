"""Login shells on Linux and macOS pseudo-terminals."""

import asyncio
import contextlib
import errno
import os
import sys
from collections.abc import Callable, Mapping
from pathlib import Path

import psutil

from reachdeck_desktop.terminal.backend import ForegroundProcess

assert sys.platform != "win32"

import pwd
import termios

EXEC_SHELL_SCRIPT = Path(__file__).with_name("exec_shell.py")
HANGUP_TIMEOUT_SECONDS = 1.0
PROCESS_POLL_SECONDS = 0.05
# The termios module does not export IUTF8, which makes backspace erase a whole character.
IUTF8 = 0x4000
INPUT_FLAGS_INDEX = 0
LOCAL_FLAGS_INDEX = 3


class PosixTerminalBackend:
    async def spawn_shell(
        self, cols: int, rows: int, working_directory: Path, environment: Mapping[str, str]
    ) -> "PosixPty":
        shell_path = environment.get("SHELL") or pwd.getpwuid(os.getuid()).pw_shell
        if not os.access(shell_path, os.X_OK):
            raise FileNotFoundError(errno.ENOENT, "The login shell is not executable", shell_path)
        master_fd, slave_fd = os.openpty()
        try:
            attributes = termios.tcgetattr(slave_fd)
            attributes[INPUT_FLAGS_INDEX] |= IUTF8
            termios.tcsetattr(slave_fd, termios.TCSANOW, attributes)
            termios.tcsetwinsize(slave_fd, (rows, cols))
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-I", "-S", EXEC_SHELL_SCRIPT, shell_path),
                stdin=slave_fd,
                cwd=working_directory,
                env={**environment, "SHELL": shell_path},
            )
        except BaseException:
            os.close(master_fd)
            os.close(slave_fd)
            raise
        return PosixPty(master_fd, slave_fd, process)


class PosixPty:
    """Holds the slave open too, so that only the shell's exit ends the output.

    The end of the file would come too late when a background job outlives the shell.
    """

    def __init__(self, master_fd: int, slave_fd: int, process: asyncio.subprocess.Process) -> None:
        os.set_blocking(master_fd, False)
        self._master_fd = master_fd
        self._slave_fd = slave_fd
        self._process = process
        self._is_closed = False
        self._loop = asyncio.get_running_loop()
        self._readable = asyncio.Event()
        self._writable = asyncio.Event()
        self._exit = asyncio.create_task(process.wait())
        self._exit.add_done_callback(lambda _: self._wake_waiters())

    async def read(self, max_size: int) -> bytes:
        while not self._is_closed:
            has_exited = self._exit.done()
            output = self._read_available(max_size)
            if output or has_exited:
                return output
            await self._wait_for_fd(self._readable, self._loop.add_reader, self._loop.remove_reader)
        return b""

    async def write(self, data: bytes) -> None:
        remaining = memoryview(data)
        while remaining and not self._is_closed and not self._exit.done():
            try:
                remaining = remaining[os.write(self._master_fd, remaining) :]
            except BlockingIOError:
                await self._wait_for_fd(
                    self._writable, self._loop.add_writer, self._loop.remove_writer
                )

    def resize(self, cols: int, rows: int) -> None:
        if not self._is_closed:
            with contextlib.suppress(termios.error):
                termios.tcsetwinsize(self._master_fd, (rows, cols))

    def get_foreground_process(self) -> ForegroundProcess:
        unknown = ForegroundProcess(command=None, working_directory=None)
        if self._is_closed:
            return unknown
        try:
            # The group is 0 until the shell has acquired the terminal.
            process = psutil.Process(os.tcgetpgrp(self._master_fd) or self._process.pid)
            arguments = process.cmdline()
        except (OSError, psutil.Error):
            return unknown
        command = None
        if process.pid != self._process.pid and arguments:
            command = " ".join([os.path.basename(arguments[0]), *arguments[1:]]).strip()
        try:
            return ForegroundProcess(command, Path(process.cwd()))
        except psutil.Error:
            return ForegroundProcess(command, None)

    def is_reading_secret(self) -> bool:
        if self._is_closed:
            return False
        try:
            flags: int = termios.tcgetattr(self._master_fd)[LOCAL_FLAGS_INDEX]
        except termios.error:
            return False
        # Line editors and full-screen programs turn echo off too, but also leave canonical mode.
        return flags & (termios.ECHO | termios.ICANON) == termios.ICANON

    async def wait_for_exit(self) -> int:
        return_code = await asyncio.shield(self._exit)
        return return_code if return_code >= 0 else 128 - return_code

    async def close(self) -> None:
        if self._is_closed:
            return
        self._is_closed = True
        self._loop.remove_reader(self._master_fd)
        self._loop.remove_writer(self._master_fd)
        self._wake_waiters()
        # After a normal exit the remaining jobs were left on purpose, as with `nohup`.
        has_exited = self._exit.done()
        # Closing the master sends SIGHUP to the shell, which passes it on to its jobs.
        os.close(self._master_fd)
        os.close(self._slave_fd)
        if not has_exited:
            await self._end_processes()
        await self._exit

    async def _end_processes(self) -> None:
        """Give the session's processes time to save their state, then kill those that remain."""
        deadline = self._loop.time() + HANGUP_TIMEOUT_SECONDS
        while processes := await asyncio.to_thread(self._list_processes):
            if self._loop.time() >= deadline:
                for process in processes:
                    with contextlib.suppress(psutil.Error):
                        process.kill()
                return
            await asyncio.sleep(PROCESS_POLL_SECONDS)

    async def _wait_for_fd(
        self,
        ready: asyncio.Event,
        add_watch: Callable[[int, Callable[[], None]], None],
        remove_watch: Callable[[int], object],
    ) -> None:
        ready.clear()
        add_watch(self._master_fd, ready.set)
        try:
            await ready.wait()
        finally:
            # After `close`, the descriptor's number may belong to another file.
            if not self._is_closed:
                remove_watch(self._master_fd)

    def _read_available(self, max_size: int) -> bytes:
        output = b""
        # One read returns at most 4 KiB. macOS reports EIO after the shell has exited.
        with contextlib.suppress(OSError):
            while chunk := os.read(self._master_fd, max_size - len(output)):
                output += chunk
        return output

    def _wake_waiters(self) -> None:
        self._readable.set()
        self._writable.set()

    def _list_processes(self) -> list[psutil.Process]:
        """Return the shell and the members of its session. Daemons such as tmux have left it."""
        processes = []
        for process in psutil.process_iter():
            with contextlib.suppress(OSError, psutil.Error):
                is_member = self._process.pid in (process.pid, os.getsid(process.pid))
                if is_member and process.status() != psutil.STATUS_ZOMBIE:
                    processes.append(process)
        return processes
