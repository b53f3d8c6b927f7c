import asyncio
import contextlib
import os
import termios
import time

import pytest

from reachdeck_desktop.connection.input_age import MAX_INPUT_AGE_SECONDS
from reachdeck_desktop.terminal import viewer_stream
from reachdeck_desktop.terminal.input_queue import InputQueue
from tests.support.wait import wait_until


class LocalTerminal:
    def __init__(self):
        self.master_fd, self.slave_fd = os.openpty()
        os.set_blocking(self.master_fd, False)
        termios.tcsetwinsize(self.slave_fd, (30, 100))
        self._output = b""

    async def start_command(self, cli, *args):
        return await cli.start(*args, **dict.fromkeys(("stdin", "stdout", "stderr"), self.slave_fd))

    def type_text(self, data):
        os.write(self.master_fd, data)

    async def wait_for_output(self, expected):
        await wait_until(lambda: expected in self._read_output())

    def _read_output(self):
        with contextlib.suppress(BlockingIOError):
            self._output += os.read(self.master_fd, 65536)
        return self._output


@pytest.fixture
def local_terminal():
    terminal = LocalTerminal()
    yield terminal
    os.close(terminal.master_fd)
    os.close(terminal.slave_fd)


@pytest.fixture
async def command(local_terminal, cli, client):
    process = await local_terminal.start_command(cli, "shell")
    await local_terminal.wait_for_output(b"ready$ ")
    return process


async def test_phone_continues_a_shell_that_was_left_running(command, local_terminal, client):
    local_terminal.type_text(b"value=$((6 * 7)); echo set$value\r")
    await local_terminal.wait_for_output(b"set42")
    local_terminal.type_text(b"\x1d")
    await command.wait()

    [session] = await client.list_sessions()
    stream = await client.open_stream(terminal_id=session.id)

    assert b"is 42" in await stream.run_command("echo is $value")


async def test_exit_restores_the_local_terminal(command, local_terminal, client):
    local_terminal.type_text(b"exit 3\r")

    await local_terminal.wait_for_output(b"The shell exited with status 3.")
    await command.wait()

    assert termios.tcgetattr(local_terminal.slave_fd)[3] & termios.ECHO
    assert await client.list_sessions() == []


async def test_continues_after_a_hub_restart(command, local_terminal, hub):
    await asyncio.to_thread(hub.stop)
    await asyncio.to_thread(hub.start)
    await local_terminal.wait_for_output(b"Reconnected")

    local_terminal.type_text(b"echo is $((6 * 7))\r")

    await local_terminal.wait_for_output(b"is 42")


async def test_marks_output_that_was_not_kept(command, local_terminal, home, monkeypatch):
    monkeypatch.setattr(viewer_stream, "STALL_SECONDS", 0.1)

    # Nothing reads the local terminal meanwhile, so the command stops acknowledging output.
    local_terminal.type_text(b"seq 600000; touch ~/end\r")
    await wait_until((home / "end").exists)

    await local_terminal.wait_for_output(b"[Some output was not kept.]")


def test_resends_only_the_input_that_the_host_lacks():
    queue = InputQueue()
    queue.append(b"ls")
    queue.append(b"\r")

    assert not queue.resume_at(2)
    assert [chunk.data for chunk in queue.chunks] == [b"\r"]


def test_drops_stale_input(monkeypatch):
    queue = InputQueue()
    queue.append(b"rm -r build")
    later = time.time() + MAX_INPUT_AGE_SECONDS + 1
    monkeypatch.setattr(time, "time", lambda: later)

    assert queue.resume_at(0)
    assert queue.append(b"ls").offset == 0


async def test_refuses_to_run_without_a_terminal(cli, client):
    result = await cli.run("shell")

    assert (result.exit_code, result.stderr) == (1, "Run this command in a terminal.\n")
