"""Assembles and runs one claimed job."""

import asyncio
import logging
import os
from pathlib import Path
from typing import cast

from reachdeck_desktop.agent.errors import JobError
from reachdeck_desktop.agent.job_session import JobSession
from reachdeck_desktop.agent.loop import AgentLoop
from reachdeck_desktop.agent.model.chat_completions import ChatCompletionsClient
from reachdeck_desktop.agent.processes import kill_command_processes
from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.screen import AgentScreen
from reachdeck_desktop.agent.settings import AgentSettings
from reachdeck_desktop.agent.tool_runner import ToolRunner
from reachdeck_desktop.agent.tools.base import ToolContext
from reachdeck_desktop.agent.tools.registry import select_tools
from reachdeck_desktop.agent.workspace import Workspace
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.files.paths import resolve_path
from reachdeck_desktop.platforms.selection import create_screen_backend
from reachdeck_desktop.storage import get_config_directory

logger = logging.getLogger(__name__)


async def run_job(session: JobSession, settings: AgentSettings, context: FeatureContext) -> None:
    """Runs the job to a final state. Unless it succeeds, no process that it started survives."""
    try:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(session.steps.send_forever())
            try:
                await _run_loop(session, settings, context)
            except JobError as error:
                await session.steps.flush()
                await session.report_failure(error)
            sender.cancel()
    except* JobError as refusals:
        await session.report_failure(cast(JobError, refusals.exceptions[0]))
    except* Exception:
        logger.exception("Job %s failed", session.job.id)
        await session.report_failure(JobError("internal_error"))
    finally:
        if session.job.state != "succeeded":
            await asyncio.to_thread(kill_command_processes, str(session.job.id))


async def _run_loop(session: JobSession, settings: AgentSettings, context: FeatureContext) -> None:
    workspace = _create_workspace(session.job.work_dir)
    tool_context = ToolContext(
        job_id=session.job.id,
        workspace=workspace,
        command_timeout_seconds=settings.command_timeout_seconds,
        report_output=lambda text: session.steps.add_text("output", text),
        wait_for_answer=session.wait_for_answer,
        screen=AgentScreen(create_screen_backend),
        redactor=Redactor(settings),
    )
    runner = ToolRunner(lambda: select_tools(context.has_capability), tool_context, session)
    loop = AgentLoop(settings, ChatCompletionsClient(settings), runner, session)
    await loop.run(workspace.working_directory)


def _create_workspace(work_dir: str | None) -> Workspace:
    working_directory = Path(os.path.realpath(resolve_path(work_dir or "~")))
    if not working_directory.is_dir():
        raise JobError("work_dir_missing", str(working_directory))
    return Workspace(working_directory, Path.home().resolve(), get_config_directory().resolve())
