"""A real X server with a window manager, and programs that report the input they receive."""

import asyncio
import os
import re
from asyncio.subprocess import DEVNULL, PIPE

from tests.support.wait import wait_until

WIDTH, HEIGHT = 800, 600


class XServer:
    def __init__(self, cleanup, directory):
        self.name = ""
        self.process = None
        self._cleanup = cleanup
        self._directory = directory

    async def start(self):
        self.process = await self.start_program(
            *("Xvfb", "-displayfd", "1", "-nolisten", "tcp", "-noreset"),
            *("-screen", "0", f"{WIDTH}x{HEIGHT}x24"),
            stdout=PIPE,
        )
        self.name = ":" + (await self.process.stdout.readline()).decode().strip()
        command = ("openbox", "--sm-disable", "--startup", "echo managing")
        await (await self.start_program(*command, stdout=PIPE)).stdout.readline()

    async def start_program(self, *command, stdout=DEVNULL):
        environment = os.environ | {"DISPLAY": self.name, "LC_ALL": "C.UTF-8"}
        process = await asyncio.create_subprocess_exec(
            *command, env=environment, cwd=self._directory, stdout=stdout, stderr=DEVNULL
        )
        self._cleanup.push_async_callback(_stop_process, process)
        return process

    async def run(self, *command):
        process = await self.start_program(*command, stdout=PIPE)
        stdout, _ = await process.communicate()
        return stdout.decode()

    async def get_active_title(self):
        return (await self.run("xdotool", "getactivewindow", "getwindowname")).strip()

    async def wait_until_active(self, title):
        async def is_active():
            return await self.get_active_title() == title

        await wait_until(is_active)

    async def open_terminal(self, title="Terminal", geometry="60x15+50+60"):
        """Return a function that waits for a line typed into a new terminal, by its index."""
        path = self._directory / f"{title}.txt"
        script = 'stty iutf8; exec cat > "$0"'
        await self.start_program(
            *("xterm", "-T", title, "-geometry", geometry, "-e", "sh", "-c", script, str(path))
        )
        await wait_until(path.exists)
        await self.wait_until_active(title)

        async def read_line(line_index=0):
            await wait_until(lambda: path.read_bytes().count(b"\n") > line_index)
            return path.read_bytes().split(b"\n")[line_index].decode()

        return read_line

    async def open_event_log(self):
        """Return a function that waits for a number of events, as (type, state, detail)."""
        path = self._directory / "events.txt"
        with path.open("wb") as output:
            await self.start_program(
                *("xev", "-name", "Events", "-geometry", f"{WIDTH}x{HEIGHT}+0+0"),
                *("-event", "keyboard", "-event", "button"),
                stdout=output,
            )
        await self.wait_until_active("Events")
        pattern = re.compile(
            r"^(\w+) event.*\n.*\n\s+state (\w+), (?:button (\d+)|keycode \d+ \(keysym \w+, (\w+))",
            re.MULTILINE,
        )

        def parse_events():
            matches = pattern.findall(path.read_text())
            return [(kind, int(state, 16), button or key) for kind, state, button, key in matches]

        async def read_events(count):
            await wait_until(lambda: len(parse_events()) >= count)
            return parse_events()

        return read_events


async def _stop_process(process):
    if process.returncode is None:
        process.terminate()
    await process.wait()
