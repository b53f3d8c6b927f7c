"""What every tool is made of."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel

from reachdeck_desktop.agent.model.client import ToolDefinition
from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.screen import AgentScreen, Screenshot
from reachdeck_desktop.agent.workspace import Workspace
from reachdeck_desktop.generated.models import JobClickTarget

# The most that one tool call returns to the model, in characters.
MAX_RESULT_LENGTH = 16_000
# An approval shows a command or diff in full, so each has to fit one step.
MAX_ACTION_LENGTH = 32_000

InputT = TypeVar("InputT", bound=BaseModel)


class ToolError(Exception):
    """A failure that the model can correct. Its message goes back to the model."""


@dataclass(frozen=True)
class ToolResult:
    text: str
    is_error: bool = False
    screenshot: Screenshot | None = None
    # The timeline already holds `text`, or has no use for it.
    is_only_for_model: bool = False


@dataclass(frozen=True)
class Action:
    """A validated tool call that has had no effect yet."""

    # The exact command, path or text that `run` acts on.
    summary: str
    run: Callable[[], Awaitable[ToolResult]]
    needs_approval: bool
    diff: str | None = None
    click_target: JobClickTarget | None = None


@dataclass(frozen=True)
class ToolContext:
    job_id: UUID
    workspace: Workspace
    command_timeout_seconds: float
    report_output: Callable[[str], None]
    wait_for_answer: Callable[[], Awaitable[str]]
    screen: AgentScreen
    redactor: Redactor
    read_paths: set[Path] = field(default_factory=set)


@dataclass(frozen=True)
class Tool(Generic[InputT]):
    name: str
    description: str
    input_model: type[InputT]
    # May read files, so it is called in a worker thread.
    prepare: Callable[[InputT, ToolContext], Action]

    def create_definition(self) -> ToolDefinition:
        schema = self.input_model.model_json_schema()
        # Titles, defaults and bounds would take a large share of a small context.
        properties: dict[str, Any] = {
            name: {key: value[key] for key in ("type", "enum", "description") if key in value}
            for name, value in schema["properties"].items()
        }
        required = schema.get("required", [])
        input_schema = {"type": "object", "properties": properties, "required": required}
        return ToolDefinition(self.name, self.description, input_schema)
