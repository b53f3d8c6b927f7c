"""The real `reachdeck` command, as a child process."""

import asyncio
from asyncio.subprocess import PIPE
from dataclasses import dataclass

from tests.support.hub import SCRIPT_DIRECTORY
from tests.support.wait import TIMEOUT_SECONDS


@dataclass
class CommandResult:
    exit_code: int
    stdout: str
    stderr: str


class CommandRunner:
    def __init__(self):
        self._processes = []

    async def start(self, *args, **options):
        """Return an asyncio process with pipes. `options` go to `create_subprocess_exec`."""
        options = {"stdin": PIPE, "stdout": PIPE, "stderr": PIPE, **options}
        # Without a controlling terminal, password prompts read standard input.
        process = await asyncio.create_subprocess_exec(
            SCRIPT_DIRECTORY / "reachdeck", *map(str, args), start_new_session=True, **options
        )
        self._processes.append(process)
        return process

    async def run(self, *args, stdin="", **options):
        return await self.finish(await self.start(*args, **options), stdin)

    async def finish(self, process, stdin=""):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            stdout, stderr = await process.communicate(stdin.encode())
        return CommandResult(process.returncode, stdout.decode(), stderr.decode())

    async def stop_all(self):
        for process in self._processes:
            if process.returncode is None:
                process.terminate()
                await process.communicate()
