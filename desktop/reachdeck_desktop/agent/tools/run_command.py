import asyncio
import contextlib
import os
import subprocess
import sys
import time
from uuid import uuid4

from pydantic import BaseModel, Field

from reachdeck_desktop.agent.processes import (
    COMMAND_ID_VARIABLE,
    kill_command_processes,
    kill_process_group,
)
from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolResult
from reachdeck_desktop.agent.tools.command_output import CommandOutput
from reachdeck_desktop.terminal.environment import CLIENT_PREFIX

_SHELL_NAME = "cmd.exe" if sys.platform == "win32" else "/bin/sh"
_NON_INTERACTIVE_ENVIRONMENT = {
    "TERM": "dumb",
    "NO_COLOR": "1",
    "PAGER": "cat",
    "GIT_TERMINAL_PROMPT": "0",
    "PYTHONUNBUFFERED": "1",
}
# Each report is a stored step, so the interval grows with the command's age.
_MIN_REPORT_INTERVAL_SECONDS = 0.1
_MAX_REPORT_INTERVAL_SECONDS = 2
# A background process keeps the pipe open after its shell has exited.
_DRAIN_TIMEOUT_SECONDS = 0.5


class RunCommandInput(BaseModel):
    command: str = Field(min_length=1)


def _create_environment(command_id: str) -> dict[str, str]:
    inherited = {
        name: value
        for name, value in os.environ.items()
        if not name.upper().startswith(CLIENT_PREFIX)
    }
    return {**inherited, **_NON_INTERACTIVE_ENVIRONMENT, COMMAND_ID_VARIABLE: command_id}


async def _wait_for_event(event: asyncio.Event, timeout_seconds: float) -> bool:
    with contextlib.suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await event.wait()
    return event.is_set()


async def _report_until_exit(output: CommandOutput, context: ToolContext) -> bool:
    """Returns False if the command is still running at its timeout."""
    start_time = time.monotonic()
    while (elapsed := time.monotonic() - start_time) < context.command_timeout_seconds:
        interval = min(_MIN_REPORT_INTERVAL_SECONDS + elapsed / 10, _MAX_REPORT_INTERVAL_SECONDS)
        if await _wait_for_event(output.exited, interval):
            return True
        context.report_output(output.take_live_text())
    return False


async def _run_command(command: str, context: ToolContext) -> ToolResult:
    command_id = f"{context.job_id}/{uuid4()}"
    transport, output = await asyncio.get_running_loop().subprocess_shell(
        lambda: CommandOutput(context.redactor),
        command,
        stdin=subprocess.DEVNULL,
        stderr=subprocess.STDOUT,
        cwd=context.workspace.working_directory,
        env=_create_environment(command_id),
        start_new_session=True,
    )
    try:
        has_exited = await _report_until_exit(output, context)
    finally:
        if not output.exited.is_set():
            kill_process_group(transport.get_pid())
            await asyncio.to_thread(kill_command_processes, command_id)
    await _wait_for_event(output.closed, _DRAIN_TIMEOUT_SECONDS)
    output.flush()

    exit_code = transport.get_returncode()
    timeout_status = f"Stopped after {context.command_timeout_seconds:g} seconds"
    status = f"Exit code {exit_code}" if has_exited else timeout_status
    text = output.get_text()
    status_line = ("\n" if text and not text.endswith("\n") else "") + f"[{status}]"
    is_error = exit_code != 0
    remaining_text = output.take_live_text() + output.get_tail_text()
    context.report_output(remaining_text + (status_line if is_error else ""))
    return ToolResult(text + status_line, is_error=is_error, is_only_for_model=True)


def _prepare(arguments: RunCommandInput, context: ToolContext) -> Action:
    command = arguments.command
    return Action(command, lambda: _run_command(command, context), needs_approval=True)


RUN_COMMAND = Tool(
    "run_command",
    f"Run a non-interactive {_SHELL_NAME} command in the working directory.",
    RunCommandInput,
    _prepare,
)
