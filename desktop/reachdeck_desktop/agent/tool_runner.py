"""Validates, approves, runs and records one tool call."""

import asyncio
import time
from collections.abc import Callable
from typing import Any

from pydantic import ValidationError

from reachdeck_desktop.agent.job_session import JobSession
from reachdeck_desktop.agent.model.client import ToolCall
from reachdeck_desktop.agent.text import shorten_middle
from reachdeck_desktop.agent.tools.base import (
    MAX_ACTION_LENGTH,
    MAX_RESULT_LENGTH,
    Action,
    Tool,
    ToolContext,
    ToolError,
    ToolResult,
)
from reachdeck_desktop.errors import ClientError

# ValueError covers a NUL in a path or command, and a file that is not UTF-8.
_TOOL_ERRORS = (ToolError, ClientError, OSError, ValueError)


def _describe_error(error: Exception) -> str:
    if isinstance(error, ValidationError):
        problems = (f"{'.'.join(map(str, e['loc']))}: {e['msg']}" for e in error.errors())
        return f"Invalid arguments. {'; '.join(problems)}"
    return shorten_middle(str(error), MAX_RESULT_LENGTH)


class ToolRunner:
    def __init__(
        self, get_tools: Callable[[], list[Tool[Any]]], context: ToolContext, session: JobSession
    ) -> None:
        self.definitions = [tool.create_definition() for tool in get_tools()]
        self._get_tools = get_tools
        self._context = context
        self._session = session

    async def run_call(self, call: ToolCall) -> ToolResult:
        """A tool's failure is a result too, so that the model can correct itself."""
        tool = next((tool for tool in self._get_tools() if tool.name == call.name), None)
        tool_name = tool.name if tool else None
        try:
            action = await self._prepare_action(tool, call)
        except _TOOL_ERRORS as error:
            self._session.steps.add("action", "", tool=tool_name)
            return self._record_result(ToolResult(_describe_error(error), is_error=True))

        seq = self._session.steps.add(
            "action",
            action.summary,
            tool=tool_name,
            diff=action.diff,
            click_target=action.click_target,
        )
        if action.needs_approval and not self._session.job.allows_everything:
            reply = await self._session.wait_for_decision(seq)
            if reply.decision == "deny":
                self._session.steps.add("output", reply.reason, outcome="denied")
                return ToolResult(f"The user denied this. {reply.reason}".strip(), is_error=True)
        await self._session.wait_until_running()

        start_time = time.monotonic()
        try:
            if tool not in self._get_tools():
                raise ToolError("This tool was turned off while the call waited.")
            result = await action.run()
        except _TOOL_ERRORS as error:
            result = ToolResult(_describe_error(error), is_error=True)
        return self._record_result(result, round((time.monotonic() - start_time) * 1000))

    async def _prepare_action(self, tool: Tool[Any] | None, call: ToolCall) -> Action:
        if tool is None:
            raise ToolError(f"There is no tool named {call.name!r}.")
        if call.arguments is None:
            raise ToolError("The arguments were not a valid JSON object.")
        # Models often write null for an argument that they mean to omit.
        values = {name: value for name, value in call.arguments.items() if value is not None}
        arguments = tool.input_model.model_validate(values)
        action = await asyncio.to_thread(tool.prepare, arguments, self._context)
        if max(len(action.summary), len(action.diff or "")) > MAX_ACTION_LENGTH:
            raise ToolError(f"This is over {MAX_ACTION_LENGTH} characters. Do it in smaller parts.")
        return action

    def _record_result(self, result: ToolResult, duration_ms: int | None = None) -> ToolResult:
        if screenshot := result.screenshot:
            self._session.steps.add(
                "screenshot",
                "",
                image=screenshot.jpeg,
                image_aspect_ratio=screenshot.width / screenshot.height,
            )
        self._session.steps.add(
            "output",
            "" if result.is_only_for_model else result.text,
            outcome="failed" if result.is_error else "succeeded",
            duration_ms=duration_ms,
        )
        return result
